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
  const [deadline, ...otherDeadlines] = alert.deadlines
  if (!deadline) throw new Error(`The alert with sendAt ${alert.sendAt} has no deadlines`)
  const title = createExcerpt(deadline.title)

  if (otherDeadlines.length > 0) {
    return {
      id,
      sendAt,
      title: translate('notifications.batch.deadlines', { itemCount: alert.deadlines.length }),
      body: translate('notifications.batch.titles', { title, otherCount: otherDeadlines.length }),
      target: { kind: 'MyDeadlines' },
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
