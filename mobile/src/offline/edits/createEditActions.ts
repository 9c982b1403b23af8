import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow } from '@/offline/cache/rows'
import { findCachedAddress, findCachedSettlement } from '@/offline/cache/settlementCache'
import type { EditQueue } from '@/offline/edits/EditQueue'
import { buildUpdateStageEdit, type StageChanges } from '@/offline/edits/stageEdits'
import {
  buildCreateTaskEdit,
  buildDeleteTaskEdit,
  buildTaskFromDeadline,
  buildUpdateTaskEdit,
  type TaskEditContext,
} from '@/offline/edits/taskEdits'
import type { Syncable } from '@/offline/edits/types'
import { applyEditsToSettlement } from '@/offline/predictions/settlementPredictions'
import type { CreateTaskBody, Deadline, Stage, Task, TaskFields, User } from '@/types/api'

/** Each action shows on every screen at once, and reaches the server through the edit queue. */
export interface EditActions {
  createTask(fields: Omit<CreateTaskBody, 'id'>): Task
  /** Sends the `fields` that differ from `seenTask`, the record that the user was looking at. */
  updateTask(seenTask: Task, fields: TaskFields): void
  /** Ignores the row's own `done`, so Undo can pass the same row again. */
  setTaskDone(row: Task | Deadline, done: boolean): void
  deleteTask(task: Task): void
  /** Sends the `fields` that differ from `seenStage`, the record that the user was looking at. */
  updateStage(seenStage: Stage, fields: StageChanges): void
}

interface Dependencies {
  queryClient: QueryClient
  queue: EditQueue
  user: User
  createId: () => string
}

export const createEditActions = ({
  queryClient,
  queue,
  user,
  createId,
}: Dependencies): EditActions => {
  const createTaskContext = (settlementId: string): TaskEditContext => ({
    editId: createId(),
    now: new Date(),
    user,
    settlementAddress: findCachedAddress(queryClient, settlementId) ?? '',
    members: findCachedSettlement(queryClient, settlementId)?.members ?? [],
  })

  const resolveTask = (row: Task | Deadline): Task => {
    if ('done' in row) return row
    const cachedTask = findCachedRow<Task>(
      queryClient,
      queryKeys.openTasks(row.settlementId),
      row.id,
    )

    return cachedTask
      ? { ...cachedTask, title: row.title, dueAt: row.dueAt }
      : buildTaskFromDeadline(createTaskContext(row.settlementId), row)
  }

  const updateTask = (
    { isWaitingToSync, ...seenTask }: Syncable<Task>,
    fields: TaskFields,
  ): void => {
    const edit = buildUpdateTaskEdit(createTaskContext(seenTask.settlementId), seenTask, fields)
    if (edit) queue.enqueue(edit)
  }

  return {
    createTask: (fields) => {
      const edit = buildCreateTaskEdit(createTaskContext(fields.settlementId), fields)
      queue.enqueue(edit)
      return edit.task
    },

    updateTask,

    setTaskDone: (row, done) => updateTask({ ...resolveTask(row), done: !done }, { done }),

    deleteTask: (task) =>
      queue.enqueue(buildDeleteTaskEdit(createTaskContext(task.settlementId), task)),

    updateStage: (seenStage, fields) => {
      const cachedSettlement = findCachedSettlement(queryClient, seenStage.settlementId)
      // Stages are read from this entry, so it is missing only after access has ended.
      if (!cachedSettlement) return

      const settlement = applyEditsToSettlement(cachedSettlement, queue.edits.getState())
      const context = { editId: createId(), now: new Date(), userId: user.id, settlement }
      const edit = buildUpdateStageEdit(context, seenStage, fields)
      if (edit) queue.enqueue(edit)
    },
  }
}
