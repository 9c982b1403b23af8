import { randomUUID } from 'node:crypto'

import type { UserContext } from '../context.js'
import {
  findTask,
  insertTask,
  selectDoneTasks,
  selectTasksByDueTime,
  type TaskRow,
} from '../models/tasks.js'
import { presentTask } from '../presenters/tasks.js'
import { assertWritePermitted, requireMember } from '../rules/access.js'
import { listDifferingFields, resolveEdit } from '../rules/edits.js'
import {
  assertChangesPermitted,
  canCreateTask,
  ensureActiveAssignee,
  getRoleAssignment,
  getTaskPermissions,
  getTaskVisibleRoles,
} from '../rules/tasks.js'
import { createPage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import type {
  CreateTaskBody,
  Task,
  TaskDetail,
  TaskFields,
  TaskListQuery,
  UpdateTaskBody,
} from '../schemas/tasks.js'
import { assertNoConflict } from '../services/editConflicts.js'
import { claimRequestKeys } from '../services/idempotency.js'
import { assertTaskCapacity } from '../services/recordLimits.js'
import { loadReminders } from '../services/reminders.js'
import { readSettlement, writeSettlement } from '../services/settlementScope.js'
import { changeTask, recordTaskCreation, removeTask } from '../services/taskChanges.js'
import { readTask, writeTask } from '../services/taskScope.js'
import { requireRecord } from '../utils/ApiError.js'

export const listTasks = (context: UserContext, query: TaskListQuery): Promise<Page<Task>> =>
  readSettlement(context, { kind: 'Settlement', id: query.settlementId }, async (scope) => {
    const toTask = (row: TaskRow): Task => presentTask(scope, row)
    if (query.done) {
      const rows = await selectDoneTasks(scope.transaction, query)
      return createPage(rows, query.limit, ({ doneAt, id }) => encodeTimeCursor(doneAt, id), toTask)
    }
    const rows = await selectTasksByDueTime(scope.transaction, query)
    return createPage(rows, query.limit, ({ dueAt, id }) => encodeTimeCursor(dueAt, id), toTask)
  })

export const getTask = (context: UserContext, id: string): Promise<TaskDetail> =>
  readTask(context, id, async (scope, task) => {
    const reminders = await loadReminders(scope, task)
    return { ...presentTask(scope, task), reminders }
  })

export const createTask = (context: UserContext, body: CreateTaskBody): Promise<Task> =>
  writeSettlement(context, { kind: 'Settlement', id: body.settlementId }, async (scope) => {
    const existingTask = body.id ? await findTask(scope.transaction, body.id) : undefined
    if (existingTask?.settlementId === body.settlementId) return presentTask(scope, existingTask)

    assertWritePermitted(scope, canCreateTask(scope, body.kind))
    const assigneeRole = body.vacantRole ?? requireMember(scope, body.assigneeId).role
    await assertTaskCapacity(scope)

    const task = requireRecord(
      await insertTask(scope.transaction, {
        ...body,
        ...(body.vacantRole ? getRoleAssignment(scope, body.vacantRole) : { vacantRole: null }),
        id: body.id ?? randomUUID(),
        creatorId: scope.userId,
        description: body.description ?? null,
        isPrivate: body.isPrivate ?? false,
        location: body.location ?? null,
        linkedDocType: body.linkedDocType ?? null,
        visibleRoles: getTaskVisibleRoles(body, scope.role, assigneeRole),
        createdAt: scope.now,
      }),
    )
    await recordTaskCreation(scope, task)
    return presentTask(scope, task)
  })

export const updateTask = (
  context: UserContext,
  id: string,
  { expected, undoneKey, ...fields }: UpdateTaskBody,
  idempotencyKey?: string,
): Promise<Task> =>
  writeTask(context, id, async (scope, task) => {
    const currentRecord = presentTask(scope, task)

    const { changes, hasChanges, conflictingFields } = resolveEdit(task, fields, expected)
    const shouldApply = await claimRequestKeys(scope, id, { idempotencyKey, undoneKey, hasChanges })
    if (!shouldApply || !hasChanges) return currentRecord

    assertChangesPermitted(scope, task, changes)
    await assertNoConflict(scope, currentRecord, conflictingFields)
    if (changes.done === false) await assertTaskCapacity(scope)

    const finalChanges = ensureActiveAssignee(scope, task, changes)
    const vacantRole = changes.assigneeId ? null : task.vacantRole
    const saveChanges = (): Promise<TaskRow> =>
      changeTask(scope, { ...task, vacantRole }, finalChanges)
    // Reassigning a private task changes who can see it, and may hide it from the caller.
    const changedTask = await (task.isPrivate && finalChanges.assigneeId
      ? scope.transaction.bypassRowSecurity(saveChanges)
      : saveChanges())
    return presentTask(scope, changedTask)
  })

export const deleteTask = (
  context: UserContext,
  id: string,
  expected?: TaskFields,
): Promise<void> =>
  writeSettlement(context, { kind: 'Task', id }, async (scope) => {
    const task = await findTask(scope.transaction, id)
    // The scope exists, so a missing task is one that is already deleted.
    if (!task) return

    assertWritePermitted(scope, getTaskPermissions(scope, task).canDelete)
    await assertNoConflict(scope, presentTask(scope, task), listDifferingFields(task, expected))
    await removeTask(scope, task)
  })
