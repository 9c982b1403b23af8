import { millisecondsInHour } from 'date-fns/constants'

import type { Tone } from '@/config/theme'
import type { IconName } from '@/types/ui'
import { parseDate, type DateInput } from '@/utils/dates'

export type Urgency = 'overdue' | 'dueSoon' | 'later'

export const DUE_SOON_HOURS = 48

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

/** A deadline is overdue from `dueAt` itself, and due soon from exactly 48 hours before. */
export const getUrgency = (dueAt: DateInput, now: Date): Urgency => {
  const remainingHours = (parseDate(dueAt).getTime() - now.getTime()) / millisecondsInHour
  if (remainingHours <= 0) return 'overdue'

  return remainingHours <= DUE_SOON_HOURS ? 'dueSoon' : 'later'
}
