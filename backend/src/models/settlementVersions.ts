import type { Queryable } from '../database/queryable.js'
import type { SettlementVersion } from '../schemas/sync.js'

/**
 * A version hashes the newest event and what can change without one that the user sees: a document
 * or task becomes hidden, a task is seen, a member is renamed, a notification is read. Row-level
 * security limits each part.
 */
export const selectSettlementVersions = (
  client: Queryable,
  settlementIds: string[],
): Promise<SettlementVersion[]> =>
  client.queryRows(
    `SELECT id, left(md5(concat_ws(' ',
       (SELECT id FROM activity_events WHERE settlement_id = settlements.id ORDER BY id DESC LIMIT 1),
       (SELECT count(*) FROM documents WHERE settlement_id = settlements.id),
       (SELECT (count(*), count(seen_at)) FROM tasks WHERE settlement_id = settlements.id),
       (SELECT count(*) FROM notifications WHERE settlement_id = settlements.id AND read_at IS NULL),
       ARRAY(
         SELECT get_display_name(user_id) FROM memberships
         WHERE settlement_id = settlements.id ORDER BY id
       )
     )), 16) AS version
     FROM settlements WHERE id = ANY ($1)`,
    [settlementIds],
  )
