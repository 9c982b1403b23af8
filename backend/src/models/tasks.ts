import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { DocumentType } from '../schemas/documents.js'
import type { TaskKind, TaskListQuery } from '../schemas/tasks.js'
import { getLowerBound, getUpperBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'

export interface TaskRow {
  id: string
  settlementId: string
  title: string
  kind: TaskKind
  assigneeId: string
  assigneeName: string | null
  creatorId: string
  creatorName: string | null
  dueAt: Date
  location: string | null
  linkedDocType: DocumentType | null
  /** The request's document. Only row-level security makes it null for a hidden or deleted one. */
  documentId: string | null
  visibleRoles: Role[]
  createdAt: Date
  done: boolean
  doneAt: Date | null
}

const TASK_COLUMNS = `id, settlement_id, title, kind,
  assignee_id, get_display_name(assignee_id) AS assignee_name,
  creator_id, get_display_name(creator_id) AS creator_name,
  CASE WHEN kind = 'DocumentRequest'
    THEN (SELECT document_id FROM request_fulfillments WHERE task_id = tasks.id)
  END AS document_id,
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

/** Returns undefined if the id exists. */
export const insertTask = (
  client: Queryable,
  task: Omit<TaskRow, 'assigneeName' | 'creatorName' | 'documentId' | 'done' | 'doneAt'>,
): Promise<TaskRow | undefined> =>
  client.queryOptionalRow(
    `INSERT INTO tasks (
       id, settlement_id, title, kind, assignee_id, creator_id, due_at, location,
       linked_doc_type, visible_roles, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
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
    ],
  )

export const saveTask = (
  client: Queryable,
  { id, title, assigneeId, dueAt, location, doneAt }: TaskRow,
): Promise<TaskRow> =>
  client.queryRow(
    `UPDATE tasks SET title = $2, assignee_id = $3, due_at = $4, location = $5, done_at = $6
     WHERE id = $1 RETURNING ${TASK_COLUMNS}`,
    [id, title, assigneeId, dueAt, location, doneAt],
  )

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
