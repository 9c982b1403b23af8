import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants'

import { translate, type TranslationKey } from '@/lang/i18n'
import { formatDay } from '@/utils/dateFormat'
import { parseDate, type DateInput } from '@/utils/dates'
import type { DueTime } from '@/utils/thresholds'
import { getUrgency, isOverdue } from '@/utils/urgency'

/** A longer duration is shown in days. */
const MAX_HOUR_COUNT = 48

const getElapsedMinutes = (value: DateInput, now: Date): number =>
  (now.getTime() - parseDate(value).getTime()) / millisecondsInMinute

/** Rounds to the nearest unit. */
const formatDuration = (minutes: number): string => {
  const minuteCount = Math.max(1, Math.round(minutes))
  if (minuteCount < minutesInHour) return translate('time.minutes', { count: minuteCount })

  const hourCount = Math.round(minutes / minutesInHour)
  if (hourCount <= MAX_HOUR_COUNT) return translate('time.hours', { count: hourCount })

  return translate('time.days', { count: Math.round(minutes / minutesInDay) })
}

const formatDeadline = (dueAt: DateInput, now: Date, upcomingKey: TranslationKey): string =>
  translate(isOverdue(dueAt, now) ? 'time.overdueBy' : upcomingKey, {
    duration: formatDuration(Math.abs(getElapsedMinutes(dueAt, now))),
  })

/** "Due in 23 hours", "Overdue by 16 hours" or, if it is due soon but days away, "Due Monday". */
export const formatDueStatus = (due: DueTime & { dueDate?: string | null }, now: Date): string => {
  const isDaysAway = -getElapsedMinutes(due.dueAt, now) > MAX_HOUR_COUNT * minutesInHour

  return isDaysAway && getUrgency(due, now) === 'dueSoon'
    ? translate('time.dueOn', { day: formatDay(due.dueDate ?? due.dueAt, now) })
    : formatDeadline(due.dueAt, now, 'time.dueIn')
}

/** "In 23 hours" or "Overdue by 16 hours". */
export const formatTimeLeft = (dueAt: DateInput, now: Date): string =>
  formatDeadline(dueAt, now, 'time.remaining')

/** "16 hours" or "3 days". */
export const formatElapsedTime = (since: DateInput, now: Date): string =>
  formatDuration(getElapsedMinutes(since, now))

/** "3 days ago". A `value` after `now` is "Just now", since `now` advances only once a minute. */
export const formatTimeAgo = (value: DateInput, now: Date): string => {
  const elapsedMinutes = getElapsedMinutes(value, now)

  return elapsedMinutes < 1
    ? translate('time.justNow')
    : translate('time.ago', { duration: formatDuration(elapsedMinutes) })
}
