import { useMemo } from 'react'

import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import type { EditActions } from '@/offline/edits/createEditActions'
import type { Edit } from '@/offline/edits/types'

/** Returns the task and stage writes. The object and its functions keep their identity. */
export const useEditActions = (): EditActions => useSyncEngine().editActions

/** Returns the queued edits, oldest first: those of one settlement, or all of them. */
export const usePendingEdits = (settlementId?: string): Edit[] => {
  const edits = useStore(useSyncEngine().queue.edits)

  return useMemo(
    () => (settlementId ? edits.filter((edit) => edit.settlementId === settlementId) : edits),
    [edits, settlementId],
  )
}
