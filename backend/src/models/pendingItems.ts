import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { PendingItem, PendingItemListQuery, PendingKind } from '../schemas/pendingItems.js'
import { getLowerBound } from './cursors.js'

export interface PendingItemRow extends Omit<PendingItem, 'author'> {
  authorId: string
  authorName: string | null
  namesakeIds: string[]
}

/** For each kind, the title, author and last message of the record `record_id`. */
const RECORD_SQL: Record<PendingKind, string> = {
  Document: `SELECT title, versions.uploader_id, NULL FROM documents
    JOIN document_versions AS versions ON (document_id, versions.version) = (id, documents.version)
    WHERE id = record_id LIMIT 1`,
  Query: `SELECT (SELECT title FROM property_queries WHERE id = record_id), author_id, body
    FROM query_messages WHERE query_id = record_id ORDER BY sequence_id DESC LIMIT 1`,
}

export const selectPendingItems = (
  client: Queryable,
  userId: string,
  { kind, cursor, limit }: PendingItemListQuery,
): Promise<PendingItemRow[]> =>
  client.queryRows(
    `SELECT record_id AS id, kind, settlement_id, address AS settlement_address, namesake_ids,
       waiting_since, records.*, get_display_name(author_id) AS author_name
     FROM pending_items,
       LATERAL (SELECT address, namesake_ids FROM settlements WHERE id = settlement_id LIMIT 1)
         AS settlements,
       LATERAL (${RECORD_SQL[kind]}) AS records (title, author_id, last_message_body)
     WHERE user_id = $1 AND kind = $2 AND (waiting_since, record_id) > ($3, $4)
     ORDER BY waiting_since, record_id LIMIT $5`,
    [userId, kind, ...getLowerBound(cursor), limit + 1],
  )

export const countPendingItems = async (
  client: Queryable,
  userId: string,
  kind: PendingKind,
): Promise<number> => {
  const { count } = await client.queryRow<{ count: number }>(
    'SELECT count(*)::int FROM pending_items WHERE user_id = $1 AND kind = $2',
    [userId, kind],
  )
  return count
}

/** Recomputes every member's items in the settlement. `verifierRoles` is keyed by document type. */
export const syncPendingItems = async (
  client: Queryable,
  settlementId: string,
  verifierRoles: Record<string, Role[]>,
): Promise<void> => {
  await client.execute('SELECT sync_pending_items($1, $2)', [settlementId, verifierRoles])
}
