import { translate } from '../lang/i18n.js'
import type { DigestNotificationRow, DigestRecordRow } from '../models/digestNotifications.js'
import type { OverdueDeadlineRow } from '../models/overdueSummaries.js'
import type { AppLink } from '../schemas/appLinks.js'
import { formatDay, formatDueTime, formatWeekday } from './formatTime.js'

/** Most urgent first. */
export const LINE_CATEGORIES = ['Overdue', 'Urgent', 'DueSoon', 'MovedEarlier', 'Update'] as const
export type LineCategory = (typeof LINE_CATEGORIES)[number]

interface LineText {
  category: LineCategory
  headline: string
  detail?: string
}

export interface DigestLine extends LineText {
  /** Lines with the same key are merged. */
  key: string
  link: AppLink
  dueAt: Date | null
  dueWeekday: string | null
  /** The reader must act on it, so My deadlines lists it. */
  isOwnDeadline: boolean
}

const getItemName = ({ refKind, taskKind }: DigestRecordRow): string =>
  translate(taskKind ? `mail.digest.taskKinds.${taskKind}` : `mail.digest.recordKinds.${refKind}`)

const describeOverdue = (row: DigestRecordRow, dueAt: Date): LineText => ({
  category: 'Overdue',
  headline: translate('mail.digest.overdue', { item: getItemName(row) }),
  detail: translate('mail.digest.wasDue', { time: formatDueTime(dueAt, row.timeZone) }),
})

const isLastWorkingDay = (
  { lastWorkingDayAlertAt, timeZone }: DigestNotificationRow,
  now: Date,
): boolean =>
  lastWorkingDayAlertAt !== null &&
  formatDay(lastWorkingDayAlertAt, timeZone) === formatDay(now, timeZone)

const describeAlert = (row: DigestNotificationRow, dueAt: Date, now: Date): LineText => {
  const { threshold, timeZone } = row
  if (dueAt <= now || !threshold || threshold === 'Overdue') return describeOverdue(row, dueAt)

  const time = formatDueTime(dueAt, timeZone)
  return {
    category: 'DueSoon',
    headline: translate('mail.digest.dueSoon', { item: getItemName(row), time }),
    detail: isLastWorkingDay(row, now)
      ? translate('mail.digest.lastWorkingDayToday')
      : translate(`mail.digest.thresholds.${threshold}`),
  }
}

/** Returns undefined for an alert whose deadline is no longer open. */
const describeNotification = (row: DigestNotificationRow, now: Date): LineText | undefined => {
  const { type, dueAt } = row
  if (type === 'DeadlineAlert') return dueAt ? describeAlert(row, dueAt, now) : undefined

  const values = { item: getItemName(row), time: dueAt && formatDueTime(dueAt, row.timeZone) }
  if (row.isMovedEarlier) {
    return {
      category: 'MovedEarlier',
      headline: translate('mail.digest.movedEarlier', values),
      detail: translate('mail.digest.nowDue', values),
    }
  }

  if (row.isUnshared) return { category: 'Update', headline: translate('mail.digest.unshared') }

  const isNewAssignee = type === 'TaskReassigned' && row.involvement === 'Responsible'
  // Under "Deadlines were added", the settlement date would read as the date of those deadlines.
  const hasDueTime = dueAt && (row.refKind !== 'Settlement' || type === 'SettlementRescheduled')
  return {
    category: row.isUrgent ? 'Urgent' : 'Update',
    headline: translate(isNewAssignee ? 'mail.digest.assigned' : `mail.events.${type}`, values),
    detail: hasDueTime
      ? translate(`mail.digest.${dueAt <= now ? 'wasDue' : 'due'}`, values)
      : undefined,
  }
}

const createLine = (row: DigestRecordRow, text: LineText): DigestLine => {
  const { refKind, settlementId, refId, dueAt, timeZone } = row
  return {
    ...text,
    key: `${refKind} ${refId}`,
    link: { path: 'record', refKind, settlementId, refId },
    dueAt,
    dueWeekday: dueAt && formatWeekday(dueAt, timeZone),
    isOwnDeadline: row.involvement === 'Responsible' && text.category !== 'Update',
  }
}

const createNotificationLine = (row: DigestNotificationRow, now: Date): DigestLine | undefined => {
  const text = row.isEmailed && describeNotification(row, now)
  if (!text) return undefined

  const line = createLine(row, text)
  // Critical changes all refer to the settlement, and none may hide another.
  if (row.kind === 'Critical') line.key += ` ${row.type}`
  if (row.isDeleted) line.link = { path: 'notifications' }
  if (row.involvement === 'Waiting' && line.detail) {
    line.detail = translate('mail.digest.waiting', { detail: line.detail })
  }
  return line
}

const getRank = ({ category }: DigestLine): number => LINE_CATEGORIES.indexOf(category)

const getSortTime = ({ category, dueAt }: DigestLine): number =>
  category === 'Update' ? 0 : (dueAt?.getTime() ?? 0)

/**
 * One line for each record: its most urgent, and of those the newest. Deadlines are ordered by due
 * time, and other updates newest first. `notifications` must be oldest first.
 */
export const listDigestLines = (
  notifications: DigestNotificationRow[],
  overdueDeadlines: OverdueDeadlineRow[],
  now: Date,
): DigestLine[] => {
  const lines = [
    ...notifications.toReversed().flatMap((row) => createNotificationLine(row, now) ?? []),
    ...overdueDeadlines.map((row) => createLine(row, describeOverdue(row, row.dueAt))),
  ].sort(
    (first, second) => getRank(first) - getRank(second) || getSortTime(first) - getSortTime(second),
  )

  const linesByKey = new Map<string, DigestLine>()
  for (const line of lines) {
    if (!linesByKey.has(line.key)) linesByKey.set(line.key, line)
  }
  return [...linesByKey.values()]
}
