import type { Tone } from '@/config/theme'
import type { IconName } from '@/types/ui'
import { parseDate, type DateInput } from '@/utils/dates'
import { getAlertTime, type DueTime } from '@/utils/thresholds'

export type Urgency = 'overdue' | 'dueSoon' | 'later'

export const urgencyTones: Record<Urgency, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  later: 'neutral',
}

export const urgencyIcons: Record<Urgency, IconName> = {
  overdue: 'error',
  dueSoon: 'alarm',
  later: 'event',
}

/** A deadline is overdue from `dueAt` itself. */
export const isOverdue = (dueAt: DateInput, now: Date): boolean => parseDate(dueAt) <= now

/** A deadline is due soon from its first alert. */
export const getUrgency = ({ dueAt, lastWorkingDayAlertAt }: DueTime, now: Date): Urgency => {
  if (isOverdue(dueAt, now)) return 'overdue'

  const firstAlertAt = parseDate(lastWorkingDayAlertAt ?? getAlertTime(dueAt, 'Due48h'))
  return firstAlertAt <= now ? 'dueSoon' : 'later'
}
