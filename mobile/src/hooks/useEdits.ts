import { useMemo } from 'react'

import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { isMessage, isRecordEdit } from '@/offline/edits/changedFields'
import type { EditActions } from '@/offline/edits/createEditActions'
import type { Edit, MessageEdit } from '@/offline/edits/types'

/** Returns the queued writes. The object and its functions keep their identity. */
export const useEditActions = (): EditActions => useSyncEngine().editActions

/** Returns the queued task and stage edits, oldest first: those of one settlement, or all. */
export const usePendingEdits = (settlementId?: string): Edit[] => {
  const edits = useStore(useSyncEngine().queue.edits)

  return useMemo(
    () =>
      edits
        .filter(isRecordEdit)
        .filter((edit) => !settlementId || edit.settlementId === settlementId),
    [edits, settlementId],
  )
}

/**
 * Returns the queued messages of the record `recordId`, newest first. It leaves out those in
 * `sentMessages`, where a refetch puts a message whose response was lost.
 */
export const useUnsentMessages = (
  recordId: string,
  sentMessages: readonly { id: string }[],
): MessageEdit[] =>
  useStore(useSyncEngine().queue.edits)
    .filter(isMessage)
    .filter((edit) => edit.recordId === recordId && !sentMessages.some(({ id }) => id === edit.id))
    .reverse()

/** Returns the ids of the queries that have a queued reply. */
export const useRepliedQueryIds = (): Set<string> => {
  const edits = useStore(useSyncEngine().queue.edits)

  return useMemo(() => {
    const replies = edits.filter(({ kind }) => kind === 'createQueryMessage')
    return new Set(replies.map(({ recordId }) => recordId))
  }, [edits])
}
