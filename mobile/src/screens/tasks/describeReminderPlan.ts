import { translate } from '@/lang/i18n'
import type { ReminderPreview, ReminderRecipient } from '@/types/api'
import { formatDate, formatTime } from '@/utils/dateFormat'
import { joinList } from '@/utils/text'

type UpcomingAlerts = NonNullable<ReminderPreview['upcomingAlerts']>

/** A time that the next reminder shares is left out: "on Sat 9 Jan and on Sun 10 Jan at 17:00". */
const listReminderTimes = (alerts: UpcomingAlerts, now: Date): string[] => {
  const reminders = alerts
    .filter(({ threshold }) => threshold !== 'Overdue')
    .map(({ scheduledAt }) => ({
      date: formatDate(scheduledAt, now),
      time: formatTime(scheduledAt),
    }))

  return reminders.map((reminder, index) => {
    const sharesTime = reminder.time === reminders[index + 1]?.time
    return translate(`tasks.reminderPlan.${sharesTime ? 'onDate' : 'onDateAtTime'}`, reminder)
  })
}

/** Returns the sentence without its subject. `alerts` is `null` until a date is chosen. */
const describeAlerts = (
  { hasAlertsOn, isRemindedNow }: ReminderRecipient,
  alerts: UpcomingAlerts | null,
  now: Date,
): string => {
  if (!hasAlertsOn) return translate('tasks.reminderPlan.alertsOff')
  if (!alerts) return translate('tasks.reminderPlan.withoutDate')
  if (alerts.length === 0) {
    return translate(`tasks.reminderPlan.${isRemindedNow ? 'overdueNow' : 'overdueSent'}`)
  }

  const times = listReminderTimes(alerts, now)
  if (isRemindedNow) times.unshift(translate('tasks.reminderPlan.immediately'))

  return times.length > 0
    ? translate('tasks.reminderPlan.reminders', { times: joinList(times) })
    : translate('tasks.reminderPlan.remindersSent')
}

/** Words the server's preview. Recipients who get the same alerts share a sentence. */
export const describeReminderPlan = (
  { recipients, upcomingAlerts }: ReminderPreview,
  userId: string,
  now: Date,
): string => {
  if (recipients.length === 0) return translate('tasks.reminderPlan.done')

  const namesByAlerts = new Map<string, string[]>()
  for (const recipient of recipients) {
    const alerts = describeAlerts(recipient, upcomingAlerts, now)
    const names = namesByAlerts.get(alerts) ?? []
    if (recipient.id === userId) names.unshift(translate('common.you'))
    else names.push(recipient.shortName)
    namesByAlerts.set(alerts, names)
  }

  return [...namesByAlerts]
    .map(([alerts, names]) =>
      translate('tasks.reminderPlan.sentence', { recipients: joinList(names), alerts }),
    )
    .join(' ')
}
