import { getDeadlineListTarget } from '@/alerts/getDeadlineListTarget'
import { summarizeNotifications } from '@/alerts/summarizeNotifications'
import type { DeviceAlert } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import type { Notification, ScheduledAlert } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'
import { parseDate, toTimeOnly } from '@/utils/dates'
import { createExcerpt } from '@/utils/excerpt'

const SILENT_START_TIME = '21:00'
const SILENT_END_TIME = '07:00'

const isInSilentHours = (date: Date): boolean => {
  const time = toTimeOnly(date)

  return time >= SILENT_START_TIME || time < SILENT_END_TIME
}

/** Excludes another member's task, and a document request, which an upload completes. */
const isCompletableTask = ({
  taskKind,
  involvement,
}: Pick<Notification, 'taskKind' | 'involvement'>): boolean =>
  taskKind !== null && taskKind !== 'DocumentRequest' && involvement !== 'Waiting'

export const getScheduledAlertId = ({ sendAt }: ScheduledAlert): string => `scheduled:${sendAt}`

/** A closed app cannot know what changed since, so the text never says that a deadline is open. */
export const buildScheduledAlert = (alert: ScheduledAlert): DeviceAlert => {
  const id = getScheduledAlertId(alert)
  const sendAt = parseDate(alert.sendAt)
  const isSilent = isInSilentHours(sendAt)
  const { deadlineCount } = alert
  // An edit can remove the only listed deadline of an alert that counts more.
  const [deadline] = alert.deadlines
  const title = deadline && createExcerpt(deadline.title)

  if (!deadline || deadlineCount > 1) {
    return {
      id,
      sendAt,
      title: translate('notifications.batch.deadlines', { itemCount: deadlineCount }),
      body: title
        ? translate('notifications.batch.titles', { title, otherCount: deadlineCount - 1 })
        : '',
      target: getDeadlineListTarget(alert.deadlines, deadlineCount),
      isSilent,
      canMarkDone: false,
    }
  }

  const { settlementId, kind: refKind, id: refId, dueAt } = deadline
  return {
    id,
    sendAt,
    title: translate('notifications.scheduledAlert.title'),
    body: translate('notifications.scheduledAlert.body', {
      title,
      due: formatDateAndTime(dueAt, sendAt),
    }),
    target: { kind: 'Record', settlementId, refKind, refId },
    isSilent,
    canMarkDone: isCompletableTask(deadline),
  }
}

/** One immediate alert for `notifications`, which are newest first. `undefined` if there are none. */
export const buildLiveAlert = (
  notifications: Notification[],
  now: Date,
): DeviceAlert | undefined => {
  const [newest] = notifications
  const summary = summarizeNotifications(notifications, now)
  if (!newest || !summary) return undefined

  const { title, body, caption, target } = summary
  // `TaskCreated` has no `taskKind`. It goes only to the assignee, and never for a document request.
  const isCompletable = newest.type === 'TaskCreated' || isCompletableTask(newest)
  return {
    id: `live:${newest.id}`,
    sendAt: null,
    title,
    body: [body, caption].filter(Boolean).join('\n'),
    target,
    isSilent: isInSilentHours(now),
    canMarkDone: target.kind === 'Record' && isCompletable,
  }
}
