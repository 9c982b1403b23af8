import type { Queryable } from '../database/queryable.js'

/** The current Buyer, or else the most recent one. */
export const findLastBuyer = (
  client: Queryable,
  settlementId: string,
): Promise<{ userId: string; isDeleted: boolean } | undefined> =>
  client.queryOptionalRow(
    `SELECT user_id, get_display_name(user_id) IS NULL AS is_deleted
     FROM memberships WHERE settlement_id = $1 AND role = 'Buyer'
     ORDER BY joined_at DESC, id DESC LIMIT 1`,
    [settlementId],
  )

/**
 * Whether the settlement holds a personal document, an upload by `buyerId`, or their text on a
 * private task or request. Deleted records count too, because their events stay in the feed.
 */
export const hasBuyerRecords = async (
  client: Queryable,
  settlementId: string,
  buyerId: string,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `SELECT FROM documents WHERE settlement_id = $1 AND is_personal
     UNION ALL
     SELECT FROM activity_events
     WHERE settlement_id = $1 AND actor_id = $2 AND (
       type IN ('DocumentUploaded', 'DocumentVersionUploaded')
       OR type IN ('TaskCreated', 'TaskEdited', 'TaskCommented', 'ExtensionRequested')
         AND (SELECT is_private OR kind = 'DocumentRequest' FROM tasks WHERE id = ref_id)
     )
     LIMIT 1`,
    [settlementId, buyerId],
  )
  return rowCount > 0
}
