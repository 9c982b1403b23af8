import type { Queryable } from '../database/queryable.js'

/** Tells the members of each settlement that shows the user's name to refetch it. */
export const publishRename = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(
    `SELECT publish_live_message(array_agg(user_id), json_build_object(
       'type', 'RecordChanged', 'settlementId', settlement_id,
       'refKind', 'Member', 'refId', settlement_id
     ))
     FROM memberships
     WHERE active AND settlement_id IN (
       SELECT settlement_id FROM memberships WHERE user_id = $1 AND active
       UNION ALL
       SELECT settlement_id FROM memberships WHERE user_id = $1 AND NOT active
     )
     GROUP BY settlement_id`,
    [userId],
  )
}
