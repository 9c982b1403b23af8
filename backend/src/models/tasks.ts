import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { DocumentType } from '../schemas/documents.js'
import type { TaskKind, TaskListQuery } from '../schemas/tasks.js'
import type { ExtensionRequest } from '../schemas/taskUpdates.js'
import { getLowerBound, getUpperBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'
import { getViewerIdsSql } from './recordViewers.js'
import { LAST_COMMENT, type CommentJson } from './taskComments.js'

export interface NewTask {
  id: string
  settlementId: string
  title: string
  description: string | null
  kind: TaskKind
  isPrivate: boolean
  assigneeId: string
  vacantRole: Role | null
  creatorId: string
  dueAt: Date
  location: string | null
  linkedDocType: DocumentType | null
  visibleRoles: Role[]
  createdAt: Date
}

export interface FollowUpRow {
  seenAt: Date | null
  remindedAt: Date | null
  remindedBy: string | null
  remindedByName: string | null
  extensionDueAt: Date | null
  extensionReason: string | null
  lastComment: CommentJson | null
}

export interface TaskRow extends NewTask, FollowUpRow {
  assigneeName: string | null
  creatorName: string | null
  /** The request's document. Only row-level security makes it null for a hidden or deleted one. */
  documentId: string | null
  /** The members who can see a private task. Null for a task that every member can see. */
  privateViewerIds: string[] | null
  done: boolean
  doneAt: Date | null
}

export const FOLLOW_UP_COLUMNS = `seen_at, reminded_at, reminded_by,
  get_display_name(reminded_by) AS reminded_by_name, extension_due_at, extension_reason,
  ${LAST_COMMENT} AS last_comment`

const IS_PRIVATE = `(is_private OR kind = 'DocumentRequest')`
const TASK_COLUMNS = `id, settlement_id, title, description, kind, ${IS_PRIVATE} AS is_private,
  assignee_id, get_display_name(assignee_id) AS assignee_name, vacant_role,
  creator_id, get_display_name(creator_id) AS creator_name,
  CASE WHEN kind = 'DocumentRequest'
    THEN (SELECT document_id FROM request_fulfillments WHERE task_id = tasks.id)
  END AS document_id,
  CASE WHEN ${IS_PRIVATE} THEN ${getViewerIdsSql('tasks')} END AS private_viewer_ids,
  ${FOLLOW_UP_COLUMNS},
  due_at, location, linked_doc_type, visible_roles, created_at, done_at IS NOT NULL AS done, done_at`
const SELECT_TASKS = `SELECT ${TASK_COLUMNS} FROM tasks WHERE deleted_at IS NULL`

export const findTask = (client: Queryable, taskId: string): Promise<TaskRow | undefined> =>
  client.queryOptionalRow(`${SELECT_TASKS} AND id = $1`, [taskId])

export const selectTasksByDueTime = (
  client: Queryable,
  { settlementId, done, cursor, limit }: TaskListQuery,
): Promise<TaskRow[]> =>
  client.queryRows(
    `${SELECT_TASKS} AND settlement_id = $1 AND (due_at, id) > ($2, $3)
       ${done === false ? 'AND done_at IS NULL' : ''}
     ORDER BY due_at, id LIMIT $4`,
    [settlementId, ...getLowerBound(cursor), limit + 1],
  )

export const selectDoneTasks = (
  client: Queryable,
  { settlementId, cursor, limit }: TaskListQuery,
): Promise<(TaskRow & { doneAt: Date })[]> =>
  client.queryRows(
    `${SELECT_TASKS} AND settlement_id = $1 AND done_at IS NOT NULL AND (done_at, id) < ($2, $3)
     ORDER BY done_at DESC, id DESC LIMIT $4`,
    [settlementId, ...getUpperBound(cursor), limit + 1],
  )

/** The open tasks that the member holds or set. */
export const selectOpenMemberTasks = (
  client: Queryable,
  settlementId: string,
  memberId: string,
): Promise<TaskRow[]> =>
  client.queryRows(
    `${SELECT_TASKS} AND settlement_id = $1 AND $2 IN (assignee_id, creator_id) AND done_at IS NULL
     ORDER BY due_at, id`,
    [settlementId, memberId],
  )

/** The tasks that the user created or is assigned. */
export const selectUserTasks = createExportSelect<TaskRow>(
  `${SELECT_TASKS} AND $1 IN (assignee_id, creator_id) AND settlement_id = ANY ($2)`,
)

export const countOpenTasks = async (client: Queryable, settlementId: string): Promise<number> => {
  const { count } = await client.queryRow<{ count: number }>(
    `SELECT count(*)::int FROM tasks
     WHERE settlement_id = $1 AND done_at IS NULL AND deleted_at IS NULL`,
    [settlementId],
  )
  return count
}

/** Returns undefined if the id exists. A task that its creator holds starts as seen. */
export const insertTask = (client: Queryable, task: NewTask): Promise<TaskRow | undefined> =>
  client.queryOptionalRow(
    `INSERT INTO tasks (
       id, settlement_id, title, kind, assignee_id, creator_id, due_at, location,
       linked_doc_type, visible_roles, created_at, description, is_private, seen_at, vacant_role
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT DO NOTHING RETURNING ${TASK_COLUMNS}`,
    [
      task.id,
      task.settlementId,
      task.title,
      task.kind,
      task.assigneeId,
      task.creatorId,
      task.dueAt,
      task.location,
      task.linkedDocType,
      task.visibleRoles,
      task.createdAt,
      task.description,
      task.isPrivate,
      task.assigneeId === task.creatorId ? task.createdAt : null,
      task.vacantRole,
    ],
  )

/** In `assignments`, `values` start at `$2`. */
const updateTask = (
  client: Queryable,
  taskId: string,
  assignments: string,
  values: unknown[],
): Promise<TaskRow> =>
  client.queryRow(`UPDATE tasks SET ${assignments} WHERE id = $1 RETURNING ${TASK_COLUMNS}`, [
    taskId,
    ...values,
  ])

/** A trigger clears `seenAt` and the extension request if the change outdates them. */
export const saveTask = (
  client: Queryable,
  { id, title, description, assigneeId, dueAt, location, doneAt, vacantRole }: TaskRow,
): Promise<TaskRow> =>
  updateTask(
    client,
    id,
    `title = $2, description = $3, assignee_id = $4, due_at = $5, location = $6, done_at = $7,
     vacant_role = $8, due_rule = CASE WHEN due_at = $5 THEN due_rule END`,
    [title, description, assigneeId, dueAt, location, doneAt, vacantRole],
  )

export const saveTaskSeen = (client: Queryable, taskId: string, now: Date): Promise<TaskRow> =>
  updateTask(client, taskId, 'seen_at = coalesce(seen_at, $2)', [now])

export const saveTaskReminder = (
  client: Queryable,
  taskId: string,
  senderId: string,
  now: Date,
): Promise<TaskRow> =>
  updateTask(client, taskId, 'reminded_by = $2, reminded_at = $3', [senderId, now])

/** A null `request` closes the open one. */
export const saveExtensionRequest = (
  client: Queryable,
  taskId: string,
  request: ExtensionRequest | null,
): Promise<TaskRow> =>
  updateTask(client, taskId, 'extension_due_at = $2, extension_reason = $3', [
    request?.dueAt,
    request?.reason,
  ])

/** Those of the task's visible roles that its creator holds or has held. */
export const selectCreatorRoles = async (client: Queryable, task: TaskRow): Promise<Role[]> => {
  const rows = await client.queryRows<{ role: Role }>(
    'SELECT role FROM memberships WHERE settlement_id = $1 AND user_id = $2 AND role = ANY ($3)',
    [task.settlementId, task.creatorId, task.visibleRoles],
  )
  return rows.map(({ role }) => role)
}

export const saveTaskVisibleRoles = async (
  client: Queryable,
  taskId: string,
  visibleRoles: Role[],
): Promise<void> => {
  await client.execute('UPDATE tasks SET visible_roles = $2 WHERE id = $1', [taskId, visibleRoles])
}

export const saveTaskCreator = async (
  client: Queryable,
  taskId: string,
  creatorId: string,
): Promise<void> => {
  await client.execute('UPDATE tasks SET creator_id = $2 WHERE id = $1', [taskId, creatorId])
}

export const markTaskDeleted = async (
  client: Queryable,
  taskId: string,
  now: Date,
): Promise<void> => {
  await client.execute('UPDATE tasks SET deleted_at = $2 WHERE id = $1', [taskId, now])
}
