import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useHttp } from '@/context/SessionContext'
import {
  toPagedQueryState,
  toQueryState,
  type PagedQueryState,
  type QueryState,
} from '@/hooks/queryState'
import { usePendingEdits } from '@/hooks/useEdits'
import { findCachedTask } from '@/offline/cache/copies/taskCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listUniqueRows, type PagedRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { TaskView } from '@/offline/cache/types'
import type { Syncable } from '@/offline/edits/types'
import { markWaitingRow, markWaitingRows } from '@/offline/predictions/markWaitingRows'
import {
  applyEditsToDoneTasks,
  applyEditsToOpenTasks,
  applyEditsToTask,
} from '@/offline/predictions/taskPredictions'
import { getTask } from '@/services/taskService'
import type { Task } from '@/types/api'

/** Returns every open task, earliest due time first. */
export const useOpenTasks = (settlementId: string): QueryState<Syncable<Task>[]> => {
  const http = useHttp()
  const edits = usePendingEdits(settlementId)
  const select = useCallback(
    (tasks: Task[]) => markWaitingRows(applyEditsToOpenTasks(tasks, edits), edits),
    [edits],
  )

  return toQueryState(useQuery({ ...savedQueries.openTasks(http, settlementId), select }))
}

/** Returns done tasks, last completed first. */
export const useDoneTasks = (settlementId: string): PagedQueryState<Syncable<Task>> => {
  const http = useHttp()
  const edits = usePendingEdits(settlementId)
  const select = useCallback(
    (list: PagedRows<Task>) =>
      markWaitingRows(applyEditsToDoneTasks(listUniqueRows(list), edits), edits),
    [edits],
  )

  return toPagedQueryState(
    useInfiniteQuery({ ...savedQueries.doneTasks(http, settlementId), select }),
  )
}

/** Until the server responds, and offline, the task comes from a list and has no `reminders`. */
export const useTask = (settlementId: string, taskId: string): QueryState<Syncable<TaskView>> => {
  const http = useHttp()
  const queryClient = useQueryClient()
  const edits = usePendingEdits().filter(({ recordId }) => recordId === taskId)
  const creation = edits.find((edit) => edit.kind === 'createTask')

  const state = toQueryState(
    useQuery({
      queryKey: queryKeys.task(settlementId, taskId),
      queryFn: (): Promise<TaskView> => getTask(http, taskId),
      enabled: !creation,
      placeholderData: () => creation?.task ?? findCachedTask(queryClient, settlementId, taskId),
      select: (task) => markWaitingRow(applyEditsToTask(task, edits), edits),
    }),
  )

  const isDeleted = edits.some(({ kind }) => kind === 'deleteTask')
  return isDeleted ? { ...state, status: 'unavailable', data: undefined } : state
}
