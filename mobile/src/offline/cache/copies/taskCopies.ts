import type { QueryClient } from '@tanstack/react-query'

import { correctDeadlineCopies, listDeadlineCopies } from '@/offline/cache/copies/deadlineCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  listRows,
  removeCachedRecords,
  updateCachedRecords,
  updateCachedRows,
  upsertRows,
  type RowList,
} from '@/offline/cache/rows'
import { findCachedAddress } from '@/offline/cache/settlementCache'
import type { TaskView } from '@/offline/cache/types'
import { toTaskDeadline } from '@/offline/predictions/toDeadline'
import { mergeTask } from '@/offline/predictions/taskPredictions'
import type { Deadline, Task } from '@/types/api'

export const findCachedTask = (
  queryClient: QueryClient,
  settlementId: string,
  taskId: string,
): TaskView | undefined =>
  queryClient.getQueryData<TaskView>(queryKeys.task(settlementId, taskId)) ??
  [queryKeys.openTasks(settlementId), queryKeys.doneTasks(settlementId)]
    .flatMap((queryKey) => listRows(queryClient.getQueryData<RowList<Task>>(queryKey)))
    .find(({ id }) => id === taskId)

export const saveTasks = (
  queryClient: QueryClient,
  settlementId: string,
  taskViews: TaskView[],
): void => {
  const tasks = taskViews.map(({ reminders, ...task }): Task => task)
  const address = findCachedAddress(queryClient, settlementId) ?? ''

  updateCachedRows<Task>(queryClient, queryKeys.openTasks(settlementId), (rows) =>
    upsertRows(rows, tasks).filter(({ done }) => !done),
  )
  updateCachedRows<Task>(queryClient, queryKeys.doneTasks(settlementId), (rows) =>
    upsertRows(rows, tasks).filter(({ done }) => done),
  )
  updateCachedRecords<TaskView>(queryClient, queryKeys.task(settlementId), tasks, mergeTask)
  correctDeadlineCopies(
    queryClient,
    new Map(tasks.map((task) => [task.id, toTaskDeadline(task, address)])),
  )
}

/** `tasks` are all of the settlement's open tasks, so any other is done or deleted. */
export const saveOpenTasks = (
  queryClient: QueryClient,
  settlementId: string,
  tasks: Task[],
): void => {
  const openIds = new Set(tasks.map(({ id }) => id))
  const closedDeadlines = listDeadlineCopies(queryClient).filter(
    (copy) => copy.kind === 'Task' && copy.settlementId === settlementId && !openIds.has(copy.id),
  )

  saveTasks(queryClient, settlementId, tasks)
  removeCachedRecords<Task>(
    queryClient,
    queryKeys.task(settlementId),
    ({ id, done }) => !done && !openIds.has(id),
  )
  correctDeadlineCopies(queryClient, new Map(closedDeadlines.map(({ id }) => [id, null])))
}

export const saveTaskDeadline = (queryClient: QueryClient, deadline: Deadline): void => {
  const { id, settlementId, title, dueAt, lastWorkingDayAlertAt, assignee } = deadline
  const task = findCachedTask(queryClient, settlementId, id)
  if (!task || !assignee) return

  const isCurrent =
    !task.done && task.title === title && task.dueAt === dueAt && task.assigneeId === assignee.id
  if (isCurrent) return

  const fields = { title, dueAt, lastWorkingDayAlertAt, assignee, assigneeId: assignee.id }
  saveTasks(queryClient, settlementId, [{ ...task, ...fields, done: false, doneAt: null }])
}

export const removeTask = (
  queryClient: QueryClient,
  settlementId: string,
  taskId: string,
): void => {
  for (const queryKey of [queryKeys.openTasks(settlementId), queryKeys.doneTasks(settlementId)]) {
    updateCachedRows<Task>(queryClient, queryKey, (rows) => rows.filter(({ id }) => id !== taskId))
  }
  removeCachedRecords<Task>(queryClient, queryKeys.task(settlementId), ({ id }) => id === taskId)
}
