import { isEqual, max } from 'date-fns'

import type { UserContext } from '../context.js'
import { saveExtensionRequest, saveTaskSeen, type TaskRow } from '../models/tasks.js'
import { presentTask } from '../presenters/tasks.js'
import { assertWritePermitted } from '../rules/access.js'
import { getManagerIds, getTaskPermissions } from '../rules/tasks.js'
import type { Task } from '../schemas/tasks.js'
import type { ExtensionRequest } from '../schemas/taskUpdates.js'
import { claimRequestKeys } from '../services/idempotency.js'
import { markRecordRead } from '../services/recordEvent.js'
import type { SettlementScope } from '../services/settlementScope.js'
import { changeTask, createDueChange, recordTaskEvent } from '../services/taskChanges.js'
import { assertTaskOpen, writeTask } from '../services/taskScope.js'
import { ApiError, createInputError } from '../utils/ApiError.js'

const isRequested = ({ extensionDueAt }: TaskRow, dueAt: Date): boolean =>
  extensionDueAt !== null && isEqual(extensionDueAt, dueAt)

const createOutdatedError = (scope: SettlementScope, task: TaskRow): ApiError =>
  new ApiError(task.extensionDueAt ? 'EXTENSION_REQUEST_CHANGED' : 'EXTENSION_REQUEST_CLOSED', {
    currentRecord: presentTask(scope, task),
  })

/** Replaces the open request, if there is one. */
export const requestExtension = (
  context: UserContext,
  taskId: string,
  { dueAt, reason }: ExtensionRequest,
  idempotencyKey?: string,
): Promise<Task> =>
  writeTask(context, taskId, async (scope, task) => {
    const shouldApply = await claimRequestKeys(scope, taskId, { idempotencyKey })
    if (!shouldApply) return presentTask(scope, task)

    assertTaskOpen(scope, task)
    assertWritePermitted(scope, getTaskPermissions(scope, task).canRequestExtension)
    if (isRequested(task, dueAt) && task.extensionReason === reason) return presentTask(scope, task)
    if (dueAt <= max([task.dueAt, scope.now])) {
      throw createInputError({
        field: 'dueAt',
        message: 'must be in the future, and later than the current due time',
      })
    }

    await saveTaskSeen(scope.transaction, taskId, scope.now)
    const changedTask = await saveExtensionRequest(scope.transaction, taskId, { dueAt, reason })
    await recordTaskEvent(scope, task, {
      type: 'ExtensionRequested',
      details: { note: reason, dueChange: createDueChange(task.dueAt, dueAt) },
      notify: { kind: 'TaskUpdate', recipientIds: getManagerIds(scope, task) },
    })
    return presentTask(scope, changedTask)
  })

export const acceptExtension = (context: UserContext, taskId: string, dueAt: Date): Promise<Task> =>
  writeTask(context, taskId, async (scope, task) => {
    assertWritePermitted(scope, getTaskPermissions(scope, task).canMove)
    if (isEqual(task.dueAt, dueAt)) return presentTask(scope, task)
    if (!isRequested(task, dueAt)) throw createOutdatedError(scope, task)

    const changedTask = await changeTask(scope, task, { dueAt }, { isExtension: true })
    await markRecordRead(scope, taskId)
    return presentTask(scope, changedTask)
  })

/** Succeeds if no request is open, unless the request for `dueAt` was accepted. */
export const declineExtension = (
  context: UserContext,
  taskId: string,
  dueAt?: Date,
): Promise<Task> =>
  writeTask(context, taskId, async (scope, task) => {
    assertWritePermitted(scope, getTaskPermissions(scope, task).canMove)
    if (dueAt && isEqual(task.dueAt, dueAt)) throw createOutdatedError(scope, task)
    if (!task.extensionDueAt) return presentTask(scope, task)
    if (dueAt && !isRequested(task, dueAt)) throw createOutdatedError(scope, task)

    const changedTask = await saveExtensionRequest(scope.transaction, taskId, null)
    await recordTaskEvent(scope, task, {
      type: 'ExtensionDeclined',
      notify: { kind: 'TaskUpdate', recipientIds: [task.assigneeId, task.creatorId] },
    })
    await markRecordRead(scope, taskId)
    return presentTask(scope, changedTask)
  })
