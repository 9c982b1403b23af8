import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow } from '@/offline/cache/rows'
import { findCachedAddress, findCachedSettlement } from '@/offline/cache/settlementCache'
import { isRecordEdit } from '@/offline/edits/changedFields'
import { refusalToastListener } from '@/offline/edits/describeRefusal'
import type { EditQueue } from '@/offline/edits/EditQueue'
import { buildUpdateStageEdit, type StageChanges } from '@/offline/edits/stageEdits'
import {
  buildCreateTaskEdit,
  buildDeleteTaskEdit,
  buildTaskFromDeadline,
  buildUpdateTaskEdit,
  type TaskEditContext,
} from '@/offline/edits/taskEdits'
import type { Edit, EditListener, MessageEdit, Syncable } from '@/offline/edits/types'
import { applyEditsToSettlement } from '@/offline/predictions/settlementPredictions'
import type { CreateTaskBody, Deadline, Stage, Task, TaskFields, User } from '@/types/api'

/** The record that a message belongs to. */
type Thread = Pick<Task, 'id' | 'settlementId' | 'title'>

/**
 * Each action shows on every screen at once, and reaches the server through the edit queue. Without
 * a `listener`, a task or stage edit that is refused before it had to wait gets a toast.
 */
export interface EditActions {
  createTask(fields: Omit<CreateTaskBody, 'id'>, listener?: EditListener): Task
  /** Sends the `fields` that differ from `baseTask`, the record that the user was looking at. */
  updateTask(baseTask: Task, fields: TaskFields, listener?: EditListener): void
  /** Ignores the row's own `done`, so Undo can pass the same row again. */
  setTaskDone(row: Task | Deadline, done: boolean): void
  deleteTask(baseTask: Task, listener?: EditListener): void
  /** Sends the `fields` that differ from `baseStage`, the record that the user was looking at. */
  updateStage(baseStage: Stage, fields: StageChanges, listener?: EditListener): void
  sendMessage(
    kind: MessageEdit['kind'],
    thread: Thread,
    text: string,
    listener?: EditListener,
  ): void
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
  const createContext = (settlementId: string): TaskEditContext => ({
    editId: createId(),
    now: new Date(),
    user,
    settlementAddress: findCachedAddress(queryClient, settlementId) ?? '',
    members: findCachedSettlement(queryClient, settlementId)?.members ?? [],
    ownerId: findCachedSettlement(queryClient, settlementId)?.ownerId,
  })

  /** `edit` is `null` when it would change nothing. */
  const enqueueEdit = (edit: Edit | null, listener = refusalToastListener): void => {
    if (edit) queue.enqueue(edit, listener)
    else listener.onAccepted?.({ isSaved: true })
  }

  const resolveTask = (row: Task | Deadline): Task => {
    if ('done' in row) return row
    const cachedTask = findCachedRow<Task>(
      queryClient,
      queryKeys.openTasks(row.settlementId),
      row.id,
    )

    return cachedTask
      ? { ...cachedTask, title: row.title, dueAt: row.dueAt }
      : buildTaskFromDeadline(createContext(row.settlementId), row)
  }

  const updateTask = (
    { isWaitingToSync, ...baseTask }: Syncable<Task>,
    fields: TaskFields,
    listener?: EditListener,
  ): void => {
    const edit = buildUpdateTaskEdit(createContext(baseTask.settlementId), baseTask, fields)
    enqueueEdit(edit, listener)
  }

  return {
    createTask: (fields, listener) => {
      const edit = buildCreateTaskEdit(createContext(fields.settlementId), fields)
      enqueueEdit(edit, listener)
      return edit.task
    },

    updateTask,

    setTaskDone: (row, done) => updateTask({ ...resolveTask(row), done: !done }, { done }),

    deleteTask: (baseTask, listener) =>
      enqueueEdit(buildDeleteTaskEdit(createContext(baseTask.settlementId), baseTask), listener),

    updateStage: (baseStage, fields, listener) => {
      const cachedSettlement = findCachedSettlement(queryClient, baseStage.settlementId)
      // Stages are read from this entry, so it is missing only after access has ended.
      if (!cachedSettlement) return

      const settlement = applyEditsToSettlement(
        cachedSettlement,
        queue.edits.getState().filter(isRecordEdit),
      )
      const context = { editId: createId(), now: new Date(), userId: user.id, settlement }
      const edit = buildUpdateStageEdit(context, baseStage, fields)
      enqueueEdit(edit, listener)
    },

    sendMessage: (kind, { id: recordId, settlementId, title }, text, listener) => {
      const { editId: id, now, settlementAddress } = createContext(settlementId)
      const createdAt = now.toISOString()
      queue.enqueue(
        { id, kind, settlementId, settlementAddress, recordId, createdAt, title, text },
        listener,
      )
    },
  }
}
