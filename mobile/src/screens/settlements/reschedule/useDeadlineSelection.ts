import { useCallback, useState } from 'react'

import type { RescheduleItem } from '@/types/api'

export interface DeadlineSelection {
  isSelected: (deadline: RescheduleItem) => boolean
  /** Keeps its identity between renders. */
  setSelected: (deadlines: RescheduleItem[], isSelected: boolean) => void
}

/**
 * A checklist's deadline starts selected if recounting it from the new settlement date changes it.
 * Of the others, only stages do, because a third party fixes some task dates, such as the expiry of
 * a loan offer.
 */
const isSelectedByDefault = ({ kind, dueRule, dueAt, newDueAt }: RescheduleItem): boolean =>
  dueRule ? dueRule.anchor === 'SettlementDate' && newDueAt !== dueAt : kind === 'Stage'

/** Tracks which deadlines move with the settlement date. */
export const useDeadlineSelection = (): DeadlineSelection => {
  const [overrides, setOverrides] = useState<Record<string, boolean | undefined>>({})

  const setSelected = useCallback((deadlines: RescheduleItem[], isSelected: boolean) => {
    const changes = Object.fromEntries(deadlines.map(({ id }) => [id, isSelected]))
    setOverrides((previousOverrides) => ({ ...previousOverrides, ...changes }))
  }, [])

  return {
    isSelected: (deadline) => overrides[deadline.id] ?? isSelectedByDefault(deadline),
    setSelected,
  }
}
