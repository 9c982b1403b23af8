import { addHours } from 'date-fns'

import { REMINDER_INTERVAL_HOURS } from '../config/durations.js'
import { translate } from '../lang/i18n.js'
import type { TaskRow } from '../models/tasks.js'
import { ROLES, type Role } from '../schemas/common.js'
import type { Task, TaskFields, TaskKind } from '../schemas/tasks.js'
import { ApiError } from '../utils/ApiError.js'
import {
  assertWritePermitted,
  getMemberIds,
  isOwner,
  isWritable,
  requireMember,
  toVisibleRoles,
  type Access,
} from './access.js'
import { getSettlementPermissions } from './settlements.js'

const FIELD_PERMISSIONS: Record<keyof TaskFields, keyof Task['permissions']> = {
  title: 'canEdit',
  description: 'canEdit',
  dueAt: 'canMove',
  location: 'canEdit',
  assigneeId: 'canReassign',
  done: 'canComplete',
}

export const getTaskViewerIds = (access: Access, task: TaskRow): string[] =>
  task.privateViewerIds ?? getMemberIds(access)

/** The member and their colleagues in the same role. Empty unless the member can see the task. */
const getRoleMemberIds = (access: Access, task: TaskRow, memberId: string): string[] => {
  const role = access.members.find(({ userId }) => userId === memberId)?.role
  const isViewer = getTaskViewerIds(access, task).includes(memberId)
  return role && isViewer ? getMemberIds(access, [role]) : []
}

/** The viewers who decide the due time: the creator, the creator's colleagues and the owner. */
export const getManagerIds = (access: Access, task: TaskRow): string[] => {
  const ids = [access.settlement.ownerId, ...getRoleMemberIds(access, task, task.creatorId)]
  return getTaskViewerIds(access, task).filter((id) => ids.includes(id))
}

export const getTaskPermissions = (access: Access, task: TaskRow): Task['permissions'] => {
  const { userId } = access
  const canWrite = isWritable(access)
  const managerIds = getManagerIds(access, task)
  const isManager = managerIds.includes(userId)
  const isAssignee = task.assigneeId === userId
  const hasAssigneeRole = getRoleMemberIds(access, task, task.assigneeId).includes(userId)

  const canEdit = canWrite && (isManager || hasAssigneeRole)
  // Without a manager, nobody could answer an extension request.
  const canMove = canEdit && (isManager || managerIds.length === 0)
  return {
    canComplete: canWrite,
    canEdit,
    canMove,
    // Reassigning a private task shows it to another role.
    canReassign: task.kind !== 'DocumentRequest' && (task.isPrivate ? canMove : canEdit),
    canDelete: canWrite && (isOwner(access) || task.creatorId === userId),
    canComment: canWrite,
    canRemind: canWrite && !task.done && !isAssignee,
    canRequestExtension: canWrite && !task.done && isAssignee && !canMove,
  }
}

/** If only `dueAt` is forbidden, the error names it, so that a client can resend the other fields. */
export const assertChangesPermitted = (
  access: Access,
  task: TaskRow,
  changes: TaskFields,
): void => {
  const permissions = getTaskPermissions(access, task)
  const fields = Object.keys(changes) as (keyof TaskFields)[]
  const forbiddenFields = fields.filter((field) => !permissions[FIELD_PERMISSIONS[field]])

  if (permissions.canEdit && forbiddenFields.length === 1 && forbiddenFields[0] === 'dueAt') {
    const detail = translate('errorDetails.taskMove')
    const fieldErrors = [{ field: 'dueAt', message: detail }]
    throw new ApiError('ACTION_FORBIDDEN', { detail, fieldErrors })
  }
  assertWritePermitted(access, forbiddenFields.length === 0)
}

export const getNextReminderTime = (remindedAt: Date): Date =>
  addHours(remindedAt, REMINDER_INTERVAL_HOURS)

export const isRecentlyReminded = ({ remindedAt }: TaskRow, now: Date): boolean =>
  remindedAt !== null && now < getNextReminderTime(remindedAt)

export const canCreateTask = (access: Access, kind: TaskKind): boolean => {
  const permissions = getSettlementPermissions(access)
  return {
    General: permissions.canCreateTask,
    Inspection: permissions.canCreateInspection,
    DocumentRequest: permissions.canRequestDocument,
  }[kind]
}

/**
 * Who holds a new task for `role`: the user if it is theirs, or else its longest-standing member.
 * While the role is vacant, the user holds the task for it.
 */
export const getRoleAssignment = (
  access: Access,
  role: Role,
): Pick<TaskRow, 'assigneeId' | 'vacantRole'> => {
  const memberId = role === access.role ? access.userId : getMemberIds(access, [role])[0]
  return { assigneeId: memberId ?? access.userId, vacantRole: memberId ? null : role }
}

export const getTaskVisibleRoles = (
  { kind, isPrivate }: { kind: TaskKind; isPrivate?: boolean },
  creatorRole: Role,
  assigneeRole: Role,
): Role[] =>
  toVisibleRoles(isPrivate || kind === 'DocumentRequest' ? [creatorRole, assigneeRole] : ROLES)

/**
 * Returns `changes` such that an open task always has a member to alert: reopening a departed
 * member's task assigns it to the owner, or to the caller if it is hidden from the owner. A
 * document request cannot be reassigned, so it is refused.
 */
export const ensureActiveAssignee = (
  access: Access,
  task: TaskRow,
  changes: TaskFields,
): TaskFields => {
  if (changes.assigneeId) {
    requireMember(access, changes.assigneeId)
    return changes
  }

  const viewerIds = getTaskViewerIds(access, task)
  if (changes.done !== false || viewerIds.includes(task.assigneeId)) return changes
  if (task.kind === 'DocumentRequest') throw new ApiError('MEMBER_INACTIVE')

  const { ownerId } = access.settlement
  return { ...changes, assigneeId: viewerIds.includes(ownerId) ? ownerId : access.userId }
}
