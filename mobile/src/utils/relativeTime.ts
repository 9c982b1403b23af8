import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants'

import { translate, type TranslationKey } from '@/lang/i18n'
import { parseDate, type DateInput } from '@/utils/dates'
import { DUE_SOON_HOURS, getUrgency } from '@/utils/urgency'

const getElapsedMinutes = (value: DateInput, now: Date): number =>
  (now.getTime() - parseDate(value).getTime()) / millisecondsInMinute

/** Rounds to the nearest unit. Hours are used for the whole "due soon" period. */
const formatDuration = (minutes: number): string => {
  const minuteCount = Math.max(1, Math.round(minutes))
  if (minuteCount < minutesInHour) return translate('time.minutes', { count: minuteCount })

  const hourCount = Math.round(minutes / minutesInHour)
  if (hourCount <= DUE_SOON_HOURS) return translate('time.hours', { count: hourCount })

  return translate('time.days', { count: Math.round(minutes / minutesInDay) })
}

const formatDeadline = (dueAt: DateInput, now: Date, upcomingKey: TranslationKey): string =>
  translate(getUrgency(dueAt, now) === 'overdue' ? 'time.overdueBy' : upcomingKey, {
    duration: formatDuration(Math.abs(getElapsedMinutes(dueAt, now))),
  })

/** "Due in 23 hours" or "Overdue by 16 hours". */
export const formatDueStatus = (dueAt: DateInput, now: Date): string =>
  formatDeadline(dueAt, now, 'time.dueIn')

/** "In 23 hours" or "Overdue by 16 hours". */
export const formatTimeLeft = (dueAt: DateInput, now: Date): string =>
  formatDeadline(dueAt, now, 'time.remaining')

/** "3 days ago". A `value` after `now` is "Just now", since `now` advances only once a minute. */
export const formatTimeAgo = (value: DateInput, now: Date): string => {
  const elapsedMinutes = getElapsedMinutes(value, now)

  return elapsedMinutes < 1
    ? translate('time.justNow')
    : translate('time.ago', { duration: formatDuration(elapsedMinutes) })
}
