import { translate } from '../lang/i18n.js'
import type { DigestNotificationRow } from '../models/digestNotifications.js'
import type { User } from '../schemas/account.js'
import type { Mail } from './mailer.js'

const EMAILED_KINDS = ['Deadline', 'DocumentRequest', 'TaskUpdate', 'Critical'] as const

const formatDueTime = (dueAt: Date, timeZone: string): string =>
  dueAt.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  })

const listDueTimeLines = (notifications: DigestNotificationRow[], now: Date): string[] => {
  const dueTimes = new Map<number, { dueAt: Date; timeZone: string; count: number }>()
  for (const { dueAt, timeZone } of notifications) {
    if (!dueAt) continue
    const count = (dueTimes.get(dueAt.getTime())?.count ?? 0) + 1
    dueTimes.set(dueAt.getTime(), { dueAt, timeZone, count })
  }

  return [...dueTimes.values()].map(({ dueAt, timeZone, count }) =>
    translate(dueAt <= now ? 'mail.digest.overdueTime' : 'mail.digest.dueTime', {
      count,
      time: formatDueTime(dueAt, timeZone),
    }),
  )
}

/** Several alerts for one deadline count as one. */
const mergeAlerts = (notifications: DigestNotificationRow[]): DigestNotificationRow[] => [
  ...new Map(
    notifications.map((row) => [row.kind === 'Deadline' ? row.refId : row.eventId, row]),
  ).values(),
]

/**
 * Returns undefined if nothing is to be emailed. Payment fraud starts with a compromised mailbox,
 * so the text has counts and due times only: no address, amount, name or title.
 */
export const composeDigest = (
  user: User,
  notifications: DigestNotificationRow[],
  now: Date,
): Mail | undefined => {
  const unresolved = mergeAlerts(notifications.filter(({ resolution }) => resolution === null))
  const groups = EMAILED_KINDS.filter((kind) => kind === 'Critical' || user.notifPrefs[kind])
    .map((kind) => ({ kind, rows: unresolved.filter((row) => row.kind === kind) }))
    .filter(({ rows }) => rows.length > 0)
  if (!user.emailOptIn || groups.length === 0) return undefined

  const lines = groups.flatMap(({ kind, rows }) => [
    translate(`mail.digest.kinds.${kind}`, { count: rows.length }),
    ...listDueTimeLines(rows, now),
  ])
  return {
    to: user.email,
    subject: translate('mail.digest.subject', { count: groups.flatMap(({ rows }) => rows).length }),
    text: translate('mail.digest.body', { lines: lines.join('\n') }),
  }
}
