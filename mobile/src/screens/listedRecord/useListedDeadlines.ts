import { useDeadlines } from '@/hooks/useDeadlines'
import type { Syncable } from '@/offline/edits/types'
import { compareByDueTime } from '@/offline/predictions/deadlinePredictions'
import type { Deadline } from '@/types/api'

/** Returns the settlement's rows in both lists of My deadlines, earliest first. */
export const useListedDeadlines = (settlementId: string): Syncable<Deadline>[] => {
  const { data: ownDeadlines = [] } = useDeadlines('Responsible')
  const { data: otherDeadlines = [] } = useDeadlines('Waiting')

  return [...ownDeadlines, ...otherDeadlines]
    .filter((deadline) => deadline.settlementId === settlementId)
    .sort(compareByDueTime)
}
