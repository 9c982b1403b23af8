import { getDeadlineListTarget } from '@/alerts/getDeadlineListTarget'
import type { AlertSummary } from '@/alerts/summarizeNotifications'
import type { DeviceAlert } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import type { ScheduledAlert } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'
import { parseDate } from '@/utils/dates'
import { createExcerpt } from '@/utils/excerpt'

export const getScheduledAlertId = ({ sendAt }: ScheduledAlert): string => `scheduled:${sendAt}`

/** A closed app cannot know what changed since, so the text never says that a deadline is open. */
export const buildScheduledAlert = (alert: ScheduledAlert): DeviceAlert => {
  const id = getScheduledAlertId(alert)
  const sendAt = parseDate(alert.sendAt)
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
  }
}

export const buildLiveAlert = (
  notificationId: string,
  { title, body, caption, target }: AlertSummary,
): DeviceAlert => ({
  id: `live:${notificationId}`,
  sendAt: null,
  title,
  body: [body, caption].filter(Boolean).join('\n'),
  target,
})
