import type { QueryClient } from '@tanstack/react-query'

import { saveDeadlineChanges } from '@/offline/cache/copies/deadlineCopies'
import { removeTask, saveTasks } from '@/offline/cache/copies/taskCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import type { Edit } from '@/offline/edits/types'
import { applyEditsToSettlement } from '@/offline/predictions/settlementPredictions'
import type { Settlement } from '@/types/api'

/**
 * Makes an accepted edit part of the cached data, so that no row reverts before the refetch. The
 * server's record, in `edit.task` or `edit.patch`, is written last and corrects the prediction.
 */
export const writeEditToCache = (queryClient: QueryClient, edit: Edit): void => {
  const { settlementId, recordId } = edit
  saveDeadlineChanges(queryClient, [edit])

  switch (edit.kind) {
    case 'createTask':
    case 'updateTask':
      return saveTasks(queryClient, settlementId, [edit.task])
    case 'deleteTask':
      queryClient.removeQueries({ queryKey: queryKeys.task(settlementId, recordId) })
      return removeTask(queryClient, settlementId, recordId)
    case 'updateStage':
      queryClient.setQueryData<Settlement>(
        queryKeys.settlement(settlementId),
        (settlement) => settlement && applyEditsToSettlement(settlement, [edit]),
      )
  }
}
