import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows, updateCachedRows } from '@/offline/cache/rows'
import type { Edit } from '@/offline/edits/types'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import {
  applyEditsToDeadlinePages,
  type DeadlinePages,
} from '@/offline/predictions/deadlinePredictions'
import {
  applyEditsToCards,
  applyEditsToSettlement,
} from '@/offline/predictions/settlementPredictions'
import {
  applyEditsToDoneTasks,
  applyEditsToOpenTasks,
  applyEditsToTask,
  type TaskView,
} from '@/offline/predictions/taskPredictions'
import type { Deadline, ScheduledAlert, Settlement, SettlementSummary, Task } from '@/types/api'

const writeTaskDetail = (queryClient: QueryClient, edit: Edit): void => {
  const queryKey = queryKeys.task(edit.settlementId, edit.recordId)

  if (edit.kind === 'deleteTask') queryClient.removeQueries({ queryKey })
  else
    queryClient.setQueryData<TaskView>(queryKey, (task) => task && applyEditsToTask(task, [edit]))
}

/** Makes an accepted edit part of the cached data, so that no row reverts before the refetch. */
export const writeEditToCache = (queryClient: QueryClient, edit: Edit): void => {
  const { settlementId } = edit
  const edits = [edit]

  if (edit.kind === 'updateStage') {
    queryClient.setQueryData<Settlement>(
      queryKeys.settlement(settlementId),
      (settlement) => settlement && applyEditsToSettlement(settlement, edits),
    )
  } else {
    updateCachedRows<Task>(queryClient, queryKeys.openTasks(settlementId), (tasks) =>
      applyEditsToOpenTasks(tasks, edits),
    )
    updateCachedRows<Task>(queryClient, queryKeys.doneTasks(settlementId), (tasks) =>
      applyEditsToDoneTasks(tasks, edits),
    )
    writeTaskDetail(queryClient, edit)
  }

  const deadlines = listCachedRows<Deadline>(queryClient, queryKeys.deadlines('Responsible'))
  updateCachedRows<SettlementSummary>(queryClient, queryKeys.settlements(), (cards) =>
    applyEditsToCards(cards, edits, deadlines),
  )
  updateCachedRows<ScheduledAlert>(queryClient, queryKeys.scheduledAlerts(), (alerts) =>
    applyEditsToAlerts(alerts, edits),
  )
  for (const involvement of ['Responsible', 'Waiting'] as const) {
    queryClient.setQueryData<DeadlinePages>(
      queryKeys.deadlines(involvement),
      (pages) => pages && applyEditsToDeadlinePages(pages, edits, involvement, new Date()),
    )
  }
}
