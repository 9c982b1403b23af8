import { subHours } from 'date-fns/subHours'

import type { Threshold } from '@/types/api'
import { parseDate, type DateInput } from '@/utils/dates'

/** Least urgent first. */
export const THRESHOLDS: readonly Threshold[] = ['Due48h', 'Due24h', 'Overdue']

const leadHours: Record<Threshold, number> = { Due48h: 48, Due24h: 24, Overdue: 0 }

export const getAlertTime = (dueAt: DateInput, threshold: Threshold): Date =>
  subHours(parseDate(dueAt), leadHours[threshold])

/** Whether `now` has crossed a threshold that is more urgent than `threshold`. */
export const isSuperseded = (threshold: Threshold, dueAt: DateInput, now: Date): boolean =>
  THRESHOLDS.slice(THRESHOLDS.indexOf(threshold) + 1).some(
    (laterThreshold) => getAlertTime(dueAt, laterThreshold) <= now,
  )
