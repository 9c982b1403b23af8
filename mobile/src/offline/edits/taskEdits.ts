import { pickChangedFields, pickExpectedValues } from '@/offline/edits/changedFields'
import type { CreateTaskEdit, DeleteTaskEdit, UpdateTaskEdit } from '@/offline/edits/types'
import { toTaskDeadline } from '@/offline/predictions/toDeadline'
import type {
  CreateTaskBody,
  Deadline,
  Involvement,
  Member,
  Person,
  Task,
  TaskFields,
  User,
} from '@/types/api'

export interface TaskEditContext {
  editId: string
  now: Date
  user: User
  settlementAddress: string
  /** Empty when the settlement is not cached. */
  members: Member[]
  /** Absent when the settlement is not cached. */
  ownerId?: string
}

const VIEWER_PERMISSIONS: Task['permissions'] = {
  canComplete: true,
  canEdit: false,
  canMove: false,
  canReassign: false,
  canDelete: false,
  canComment: true,
  canRemind: false,
  canRequestExtension: false,
}

const getPerson = ({ members, user }: TaskEditContext, id: string): Person => {
  const member = members.find(({ userId }) => userId === id)
  if (member) return { id, displayName: member.displayName, shortName: member.shortName }

  const displayName = id === user.id ? user.displayName : ''
  return { id, displayName, shortName: displayName }
}

/** Matches what the server stores, or a later edit's `expected` values would conflict with it. */
const normalizeFields = <Fields extends TaskFields>(fields: Fields): Fields => ({
  ...fields,
  ...(fields.title && { title: fields.title.trim().replace(/\s+/g, ' ') }),
  ...(fields.dueAt && { dueAt: new Date(fields.dueAt).toISOString() }),
  ...(fields.description !== undefined && { description: fields.description?.trim() || null }),
  ...(fields.location !== undefined && { location: fields.location?.trim() || null }),
})

const getInvolvement = ({ user, ownerId }: TaskEditContext, task: Task): Involvement | null => {
  if (task.assigneeId === user.id) return 'Responsible'
  return [task.creator.id, ownerId].includes(user.id) ? 'Waiting' : null
}

const buildBaseEdit = (
  context: TaskEditContext,
  task: Task,
): Omit<DeleteTaskEdit, 'kind' | 'body'> => ({
  id: context.editId,
  settlementId: task.settlementId,
  settlementAddress: context.settlementAddress,
  recordId: task.id,
  createdAt: context.now.toISOString(),
  title: task.title,
  deadline: toTaskDeadline(task, context.settlementAddress),
  involvement: getInvolvement(context, task),
  isCreator: task.creator.id === context.user.id,
})

/** An assignee who sets the due time has seen it. */
const getSeenAt = ({ user, now }: TaskEditContext, assigneeId: string): string | null =>
  assigneeId === user.id ? now.toISOString() : null

/** Builds the task that screens show until the server's record replaces it. */
const buildProvisionalTask = (
  context: TaskEditContext,
  body: CreateTaskBody & { id: string },
): Task => ({
  ...body,
  kind: body.kind ?? 'General',
  description: body.description ?? null,
  isPrivate: body.isPrivate || body.kind === 'DocumentRequest',
  location: body.location ?? null,
  linkedDocType: body.linkedDocType ?? null,
  assignee: getPerson(context, body.assigneeId),
  vacantRole: body.vacantRole ?? null,
  creator: getPerson(context, context.user.id),
  lastWorkingDayAlertAt: null,
  done: false,
  doneAt: null,
  visibleRoles: [],
  createdAt: context.now.toISOString(),
  seenAt: getSeenAt(context, body.assigneeId),
  lastReminder: null,
  extensionRequest: null,
  lastComment: null,
  permissions: {
    ...VIEWER_PERMISSIONS,
    canEdit: true,
    canMove: true,
    canReassign: body.kind !== 'DocumentRequest',
    canDelete: true,
  },
})

/** For completing a task from My deadlines when its settlement's tasks are not cached. */
export const buildTaskFromDeadline = (context: TaskEditContext, deadline: Deadline): Task => {
  const { id, settlementId, title, dueAt, taskKind } = deadline
  const assignee = deadline.assignee ?? getPerson(context, context.user.id)
  const body = {
    id,
    settlementId,
    title,
    dueAt,
    assigneeId: assignee.id,
    kind: taskKind ?? undefined,
  }

  return {
    ...buildProvisionalTask(context, body),
    lastWorkingDayAlertAt: deadline.lastWorkingDayAlertAt,
    assignee,
    permissions: VIEWER_PERMISSIONS,
  }
}

/** The task takes `context.editId` as its id, which makes a repeated request harmless. */
export const buildCreateTaskEdit = (
  context: TaskEditContext,
  fields: Omit<CreateTaskBody, 'id'>,
): CreateTaskEdit => {
  const body = { ...normalizeFields(fields), id: context.editId }
  const task = buildProvisionalTask(context, body)

  return { ...buildBaseEdit(context, task), kind: 'createTask', body, task }
}

/** Returns `null` when `fields` changes nothing in `baseTask`. */
export const buildUpdateTaskEdit = (
  context: TaskEditContext,
  baseTask: Task,
  fields: TaskFields,
): UpdateTaskEdit | null => {
  const changes = pickChangedFields(baseTask, normalizeFields(fields))
  if (Object.keys(changes).length === 0) return null

  const patch: Partial<Task> = { ...changes }
  if (changes.assigneeId) {
    patch.assignee = getPerson(context, changes.assigneeId)
    patch.seenAt = null
  }
  if (changes.dueAt) {
    patch.lastWorkingDayAlertAt = null
    patch.seenAt = getSeenAt(context, changes.assigneeId ?? baseTask.assigneeId)
  }
  if (baseTask.vacantRole && changes.assigneeId) patch.vacantRole = null
  if (baseTask.extensionRequest && (changes.dueAt || changes.assigneeId)) {
    patch.extensionRequest = null
  }
  if (changes.done !== undefined) patch.doneAt = changes.done ? context.now.toISOString() : null

  const task = { ...baseTask, ...patch }
  const body = { ...changes, expected: pickExpectedValues(baseTask, changes) }
  return {
    ...buildBaseEdit(context, task),
    title: baseTask.title,
    kind: 'updateTask',
    body,
    patch,
    task,
  }
}

/** The server refuses the deletion if any field of `baseTask` has changed. */
export const buildDeleteTaskEdit = (context: TaskEditContext, baseTask: Task): DeleteTaskEdit => {
  const { title, description, assigneeId, dueAt, location, done } = baseTask
  const expected: Required<TaskFields> = { title, description, assigneeId, dueAt, location, done }

  return {
    ...buildBaseEdit(context, baseTask),
    kind: 'deleteTask',
    body: { expected },
    deadline: null,
  }
}
