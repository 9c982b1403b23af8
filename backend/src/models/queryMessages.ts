import type { Queryable } from '../database/queryable.js'
import type { SequencePageQuery } from '../schemas/pagination.js'
import { getSequenceBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'

export interface MessageRow {
  id: string
  sequenceId: string
  queryId: string
  authorId: string
  authorName: string | null
  body: string
  createdAt: Date
}

const MESSAGE_COLUMNS = `id, sequence_id, query_id, author_id,
  get_display_name(author_id) AS author_name, body, created_at`

export const findMessage = (
  client: Queryable,
  queryId: string,
  messageId: string,
): Promise<MessageRow | undefined> =>
  client.queryOptionalRow(
    `SELECT ${MESSAGE_COLUMNS} FROM query_messages WHERE query_id = $1 AND id = $2`,
    [queryId, messageId],
  )

export const selectMessages = (
  client: Queryable,
  queryId: string,
  { cursor, limit }: SequencePageQuery,
): Promise<MessageRow[]> =>
  client.queryRows(
    `SELECT ${MESSAGE_COLUMNS} FROM query_messages WHERE query_id = $1 AND sequence_id < $2
     ORDER BY sequence_id DESC LIMIT $3`,
    [queryId, getSequenceBound(cursor), limit + 1],
  )

/** The messages that the user wrote. */
export const selectUserMessages = createExportSelect<MessageRow>(
  `SELECT ${MESSAGE_COLUMNS} FROM query_messages
   WHERE author_id = $1
     AND query_id IN (SELECT id FROM property_queries WHERE settlement_id = ANY ($2))`,
)

export const selectMessageAuthorIds = async (
  client: Queryable,
  queryId: string,
): Promise<string[]> => {
  const rows = await client.queryRows<{ authorId: string }>(
    'SELECT DISTINCT author_id FROM query_messages WHERE query_id = $1',
    [queryId],
  )
  return rows.map(({ authorId }) => authorId)
}

export const insertMessage = (
  client: Queryable,
  { id, queryId, authorId, body, createdAt }: Omit<MessageRow, 'sequenceId' | 'authorName'>,
): Promise<MessageRow> =>
  client.queryRow(
    `WITH query AS (UPDATE property_queries SET last_message_at = $5 WHERE id = $2)
     INSERT INTO query_messages (id, query_id, author_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${MESSAGE_COLUMNS}`,
    [id, queryId, authorId, body, createdAt],
  )
