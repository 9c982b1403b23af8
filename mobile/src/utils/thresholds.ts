import { subHours } from 'date-fns/subHours'

import type { Deadline, Threshold } from '@/types/api'
import { parseDate, type DateInput } from '@/utils/dates'

/** What a task, a dated stage and a deadline know about when they are due and alerted. */
export type DueTime = Pick<Deadline, 'dueAt' | 'lastWorkingDayAlertAt'>

export interface AlertTime {
  threshold: Threshold
  sendAt: Date
}

/** A threshold at a fixed time before the due time. Only the server can time `LastWorkingDay`. */
type FixedThreshold = Exclude<Threshold, 'LastWorkingDay'>

/** Least urgent first. */
const FIXED_THRESHOLDS: readonly FixedThreshold[] = ['Due48h', 'Due24h', 'Overdue']

const leadHours: Record<FixedThreshold, number> = { Due48h: 48, Due24h: 24, Overdue: 0 }

export const isFixedThreshold = (threshold: Threshold): threshold is FixedThreshold =>
  threshold !== 'LastWorkingDay'

export const getAlertTime = (dueAt: DateInput, threshold: FixedThreshold): Date =>
  subHours(parseDate(dueAt), leadHours[threshold])

/** Earliest first. */
export const listAlertTimes = ({ dueAt, lastWorkingDayAlertAt }: DueTime): AlertTime[] => {
  const fixedTimes = FIXED_THRESHOLDS.map((threshold) => ({
    threshold,
    sendAt: getAlertTime(dueAt, threshold),
  }))

  return lastWorkingDayAlertAt
    ? [{ threshold: 'LastWorkingDay', sendAt: parseDate(lastWorkingDayAlertAt) }, ...fixedTimes]
    : fixedTimes
}

/** Whether `now` has crossed a threshold that is more urgent than `threshold`. */
export const isSuperseded = (threshold: Threshold, dueAt: DateInput, now: Date): boolean =>
  FIXED_THRESHOLDS.filter(
    (candidate) => !isFixedThreshold(threshold) || leadHours[candidate] < leadHours[threshold],
  ).some((laterThreshold) => getAlertTime(dueAt, laterThreshold) <= now)
