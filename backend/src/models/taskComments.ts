import type { Queryable } from '../database/queryable.js'
import type { SequencePageQuery } from '../schemas/pagination.js'
import { getSequenceBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'
import type { MessageRow } from './queryMessages.js'

export interface CommentRow extends Omit<MessageRow, 'queryId'> {
  taskId: string
}

/** A comment read as JSON, which has no date type. */
export type CommentJson = Omit<CommentRow, 'sequenceId' | 'createdAt'> & { createdAt: string }

const COMMENT_COLUMNS = `id, sequence_id, task_id, author_id,
  get_display_name(author_id) AS author_name, body, created_at`

/** The newest comment of the row `tasks`, as a `CommentJson`. */
export const LAST_COMMENT = `(
  SELECT json_build_object(
    'id', id, 'taskId', task_id, 'authorId', author_id, 'authorName', get_display_name(author_id),
    'body', body, 'createdAt', created_at
  )
  FROM task_comments WHERE task_id = tasks.id ORDER BY sequence_id DESC LIMIT 1
)`

export const findComment = (
  client: Queryable,
  taskId: string,
  commentId: string,
): Promise<CommentRow | undefined> =>
  client.queryOptionalRow(
    `SELECT ${COMMENT_COLUMNS} FROM task_comments WHERE task_id = $1 AND id = $2`,
    [taskId, commentId],
  )

export const selectComments = (
  client: Queryable,
  taskId: string,
  { cursor, limit }: SequencePageQuery,
): Promise<CommentRow[]> =>
  client.queryRows(
    `SELECT ${COMMENT_COLUMNS} FROM task_comments WHERE task_id = $1 AND sequence_id < $2
     ORDER BY sequence_id DESC LIMIT $3`,
    [taskId, getSequenceBound(cursor), limit + 1],
  )

/** The comments that the user wrote. */
export const selectUserComments = createExportSelect<CommentRow>(
  `SELECT ${COMMENT_COLUMNS} FROM task_comments
   WHERE author_id = $1 AND task_id IN (SELECT id FROM tasks WHERE settlement_id = ANY ($2))`,
)

export const selectCommenterIds = async (client: Queryable, taskId: string): Promise<string[]> => {
  const rows = await client.queryRows<{ authorId: string }>(
    'SELECT DISTINCT author_id FROM task_comments WHERE task_id = $1',
    [taskId],
  )
  return rows.map(({ authorId }) => authorId)
}

export const insertComment = (
  client: Queryable,
  { id, taskId, authorId, body, createdAt }: Omit<CommentRow, 'sequenceId' | 'authorName'>,
): Promise<CommentRow> =>
  client.queryRow(
    `INSERT INTO task_comments (id, task_id, author_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${COMMENT_COLUMNS}`,
    [id, taskId, authorId, body, createdAt],
  )
