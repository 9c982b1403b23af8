import type { Settlement, Stage } from '@/types/api'
import { getUrgency, type Urgency } from '@/utils/urgency'

/** A stage that is Complete, has no date or is in a closed settlement has no open deadline. */
export const getStageUrgency = (
  settlement: Settlement,
  { status, dueAt, lastWorkingDayAlertAt }: Stage,
  now: Date,
): Urgency | undefined =>
  dueAt && status !== 'Complete' && settlement.status === 'Active'
    ? getUrgency({ dueAt, lastWorkingDayAlertAt }, now)
    : undefined
