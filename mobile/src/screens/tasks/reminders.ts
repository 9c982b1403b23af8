import { translate } from '@/lang/i18n'
import type { TaskView } from '@/offline/cache/types'
import type { Threshold } from '@/types/api'
import { formatDayAndTime, formatShortDate, formatTime } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'
import { isSuperseded, listAlertTimes } from '@/utils/thresholds'

export interface ReminderStep {
  threshold: Threshold
  status: 'sent' | 'pending' | 'omitted'
  /** Absent when the time has passed and the server has not said what it sent. */
  text?: string
}

const formatSentTime = (sentAt: string, now: Date): string => {
  const dayCount = countDaysUntil(sentAt, now)
  if (dayCount === -1) return translate('tasks.reminders.sentYesterday')

  const time = dayCount === 0 ? formatTime(sentAt) : formatShortDate(sentAt, now)
  return translate('tasks.reminders.sent', { time })
}

const describeStep = (
  { dueAt, done, permissions, reminders }: TaskView,
  threshold: Threshold,
  alertTime: Date,
  now: Date,
): Omit<ReminderStep, 'threshold'> => {
  const sentAt = reminders?.find((reminder) => reminder.threshold === threshold)?.sentAt

  if (sentAt) return { status: 'sent', text: formatSentTime(sentAt, now) }
  if (!reminders && alertTime <= now) return { status: 'pending' }
  if (done || !permissions.canComplete || isSuperseded(threshold, dueAt, now)) {
    return { status: 'omitted', text: translate('tasks.reminders.omitted') }
  }
  if (alertTime > now) return { status: 'pending', text: formatDayAndTime(alertTime, now) }

  return { status: 'pending', text: translate('tasks.reminders.sending') }
}

export const listReminderSteps = (task: TaskView, now: Date): ReminderStep[] =>
  listAlertTimes(task).map(({ threshold, sendAt }) => ({
    threshold,
    ...describeStep(task, threshold, sendAt, now),
  }))
