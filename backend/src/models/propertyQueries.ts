import type { Queryable } from '../database/queryable.js'
import type { PropertyQueryListQuery } from '../schemas/propertyQueries.js'
import { getUpperBound } from './cursors.js'

export interface PropertyQueryRow {
  id: string
  settlementId: string
  title: string
  authorId: string
  authorName: string | null
  resolved: boolean
  createdAt: Date
  hasUnread: boolean
  lastMessageId: string
  lastMessageAuthorId: string
  lastMessageAuthorName: string | null
  lastMessageBody: string
  lastMessageAt: Date
}

/** Row-level security limits `notifications` to the caller's. */
const SELECT_QUERIES = `SELECT id, settlement_id, title, author_id,
    get_display_name(author_id) AS author_name, resolved, created_at, last_message_at, last_message.*,
    EXISTS (
      SELECT FROM notifications
      WHERE settlement_id = queries.settlement_id AND ref_id = queries.id AND read_at IS NULL
      OFFSET 0
    ) AS has_unread
  FROM property_queries AS queries, LATERAL (
    SELECT id AS last_message_id, author_id AS last_message_author_id,
      get_display_name(author_id) AS last_message_author_name, body AS last_message_body
    FROM query_messages WHERE query_id = queries.id ORDER BY sequence_id DESC LIMIT 1
  ) AS last_message`

export const findPropertyQuery = (
  client: Queryable,
  queryId: string,
): Promise<PropertyQueryRow | undefined> =>
  client.queryOptionalRow(`${SELECT_QUERIES} WHERE id = $1`, [queryId])

export const selectPropertyQueries = (
  client: Queryable,
  { settlementId, resolved, cursor, limit }: PropertyQueryListQuery,
): Promise<PropertyQueryRow[]> =>
  client.queryRows(
    `${SELECT_QUERIES}
     WHERE settlement_id = $1 AND ($2::boolean IS NULL OR resolved = $2)
       AND (last_message_at, id) < ($3, $4)
     ORDER BY last_message_at DESC, id DESC LIMIT $5`,
    [settlementId, resolved, ...getUpperBound(cursor), limit + 1],
  )

/** Returns false if the id exists. */
export const insertPropertyQuery = async (
  client: Queryable,
  query: Pick<PropertyQueryRow, 'id' | 'settlementId' | 'title' | 'authorId' | 'createdAt'>,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO property_queries (id, settlement_id, title, author_id, created_at, last_message_at)
     VALUES ($1, $2, $3, $4, $5, $5) ON CONFLICT DO NOTHING`,
    [query.id, query.settlementId, query.title, query.authorId, query.createdAt],
  )
  return rowCount > 0
}

export const savePropertyQueryResolved = async (
  client: Queryable,
  queryId: string,
  resolved: boolean,
): Promise<void> => {
  await client.execute('UPDATE property_queries SET resolved = $2 WHERE id = $1', [
    queryId,
    resolved,
  ])
}
