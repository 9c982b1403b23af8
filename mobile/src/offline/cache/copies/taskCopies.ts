import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query'

import { correctDeadlineCopies, listDeadlineCopies } from '@/offline/cache/copies/deadlineCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  listRows,
  removeCachedRecords,
  updateCachedRecords,
  updateCachedRows,
  upsertRows,
  type PagedRows,
  type RowList,
} from '@/offline/cache/rows'
import { findCachedAddress } from '@/offline/cache/settlementCache'
import type { TaskView } from '@/offline/cache/types'
import { toTaskDeadline } from '@/offline/predictions/toDeadline'
import { mergeTask } from '@/offline/predictions/taskPredictions'
import type { Deadline, FollowUp, ScheduledAlert, Task } from '@/types/api'

export const findCachedTask = (
  queryClient: QueryClient,
  settlementId: string,
  taskId: string,
): TaskView | undefined =>
  queryClient.getQueryData<TaskView>(queryKeys.task(settlementId, taskId)) ??
  [queryKeys.openTasks(settlementId), queryKeys.doneTasks(settlementId)]
    .flatMap((queryKey) => listRows(queryClient.getQueryData<RowList<Task>>(queryKey)))
    .find(({ id }) => id === taskId)

type FollowUpFields = Omit<FollowUp, 'assigneeRole'>

/** The fields that both a task and its row of Waiting on others have. */
const getFollowUpFields = (source: FollowUpFields): FollowUpFields => {
  const { seenAt, lastReminder, extensionRequest, lastComment } = source
  return { seenAt, lastReminder, extensionRequest, lastComment }
}

const saveFollowUps = (queryClient: QueryClient, tasks: Task[]): void => {
  const fieldsById = new Map(tasks.map((task) => [task.id, getFollowUpFields(task)]))

  updateCachedRows<Deadline>(queryClient, queryKeys.deadlines('Waiting'), (rows) =>
    rows.map((row) => {
      const fields = fieldsById.get(row.id)
      return fields ? { ...row, followUp: { assigneeRole: null, ...row.followUp, ...fields } } : row
    }),
  )
}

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
  saveFollowUps(queryClient, tasks)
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

/** If `list` has no further page, any other done task is reopened, deleted or hidden. */
export const saveDoneTasks = (
  queryClient: QueryClient,
  settlementId: string,
  list: PagedRows<Task>,
): void => {
  const tasks = listRows(list)
  saveTasks(queryClient, settlementId, tasks)
  if (list.pages.at(-1)?.nextCursor) return

  const doneIds = new Set(tasks.map(({ id }) => id))
  removeCachedRecords<Task>(
    queryClient,
    queryKeys.task(settlementId),
    ({ id, done }) => done && !doneIds.has(id),
  )
}

export const saveTaskDeadline = (queryClient: QueryClient, deadline: Deadline): void => {
  const { id, settlementId, title, dueAt, lastWorkingDayAlertAt, assignee, followUp } = deadline
  const task = findCachedTask(queryClient, settlementId, id)
  if (!task || !assignee) return

  const fields = { title, dueAt, lastWorkingDayAlertAt, assignee, assigneeId: assignee.id }
  const followUpFields = followUp && getFollowUpFields(followUp)
  const newTask = { ...task, ...fields, ...followUpFields, done: false, doneAt: null }
  if (replaceEqualDeep(task, newTask) !== task) saveTasks(queryClient, settlementId, [newTask])
}

/** Gives each cached task the title and due time that `alerts` have for it. */
export const saveAlertedTasks = (queryClient: QueryClient, alerts: ScheduledAlert[]): void => {
  for (const { sendAt, deadlines } of alerts) {
    for (const { id, kind, settlementId, title, dueAt, threshold } of deadlines) {
      const task = kind === 'Task' && findCachedTask(queryClient, settlementId, id)
      if (!task || (task.title === title && task.dueAt === dueAt)) continue

      // The alerts are in time order, and LastWorkingDay is the earliest threshold.
      const lastWorkingDayAlertAt = threshold === 'LastWorkingDay' ? sendAt : null
      const dueFields = task.dueAt !== dueAt && { dueAt, lastWorkingDayAlertAt }
      saveTasks(queryClient, settlementId, [{ ...task, title, ...dueFields }])
    }
  }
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
