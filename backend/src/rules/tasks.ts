import type { TaskRow } from '../models/tasks.js'
import { ROLES, type Role } from '../schemas/common.js'
import type { Task, TaskFields, TaskKind } from '../schemas/tasks.js'
import { ApiError } from '../utils/ApiError.js'
import { getMemberIds, isOwner, isWritable, toVisibleRoles, type Access } from './access.js'
import { getSettlementPermissions } from './settlements.js'

const FIELD_PERMISSIONS: Record<keyof TaskFields, keyof Task['permissions']> = {
  title: 'canEdit',
  dueAt: 'canEdit',
  location: 'canEdit',
  assigneeId: 'canReassign',
  done: 'canComplete',
}

export const getTaskPermissions = (access: Access, task: TaskRow): Task['permissions'] => {
  const canComplete = isWritable(access)
  const canDelete = canComplete && (isOwner(access) || task.creatorId === access.userId)
  const canEdit = canDelete || (canComplete && task.assigneeId === access.userId)
  return {
    canComplete,
    canEdit,
    canReassign: canEdit && task.kind !== 'DocumentRequest',
    canDelete,
  }
}

export const canChangeTask = (access: Access, task: TaskRow, changes: TaskFields): boolean => {
  const permissions = getTaskPermissions(access, task)
  const fields = Object.keys(changes) as (keyof TaskFields)[]
  return fields.every((field) => permissions[FIELD_PERMISSIONS[field]])
}

export const canCreateTask = (access: Access, kind: TaskKind): boolean => {
  const permissions = getSettlementPermissions(access)
  return {
    General: permissions.canCreateTask,
    Inspection: permissions.canCreateInspection,
    DocumentRequest: permissions.canRequestDocument,
  }[kind]
}

export const getTaskVisibleRoles = (
  kind: TaskKind,
  creatorRole: Role,
  assigneeRole: Role,
): Role[] => toVisibleRoles(kind === 'DocumentRequest' ? [creatorRole, assigneeRole] : ROLES)

/** False once the assignee has left, or has returned in a role that cannot see the task. */
export const hasActiveAssignee = (access: Access, task: TaskRow): boolean =>
  getMemberIds(access, task.visibleRoles).includes(task.assigneeId)

/**
 * Returns `changes` such that an open task always has a member to alert: reopening a departed
 * member's task assigns it to the owner. A document request cannot be reassigned, so it is refused.
 */
export const ensureActiveAssignee = (
  access: Access,
  task: TaskRow,
  changes: TaskFields,
): TaskFields => {
  const isAssigning = changes.assigneeId !== undefined || changes.done === false
  if (!isAssigning || hasActiveAssignee(access, { ...task, ...changes })) return changes

  if (changes.assigneeId || task.kind === 'DocumentRequest') throw new ApiError('MEMBER_INACTIVE')
  return { ...changes, assigneeId: access.settlement.ownerId }
}
