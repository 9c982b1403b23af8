import { useCallback, useState } from 'react'

import type { RescheduleItem } from '@/types/api'

export interface DeadlineSelection {
  isSelected: (deadline: RescheduleItem) => boolean
  /** Keeps its identity between renders. */
  setSelected: (deadlines: RescheduleItem[], isSelected: boolean) => void
}

/**
 * Tracks which deadlines move with the settlement date. Stages start selected. Tasks do not, because
 * a third party fixes some of their dates, such as the expiry of a loan offer.
 */
export const useDeadlineSelection = (): DeadlineSelection => {
  const [overrides, setOverrides] = useState<Record<string, boolean | undefined>>({})

  const setSelected = useCallback((deadlines: RescheduleItem[], isSelected: boolean) => {
    const changes = Object.fromEntries(deadlines.map(({ id }) => [id, isSelected]))
    setOverrides((previousOverrides) => ({ ...previousOverrides, ...changes }))
  }, [])

  return { isSelected: ({ id, kind }) => overrides[id] ?? kind === 'Stage', setSelected }
}
