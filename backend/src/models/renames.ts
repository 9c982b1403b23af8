import type { Queryable } from '../database/queryable.js'
import { USER_SETTLEMENT_IDS } from './memberships.js'

const getNamesakeUpdateSql = (idsSql: string): string =>
  `UPDATE settlements SET namesake_ids = get_namesake_ids(id)
   WHERE id = ANY (${idsSql}) AND namesake_ids <> get_namesake_ids(id)`

export const saveSettlementNamesakes = async (
  client: Queryable,
  settlementId: string,
): Promise<void> => {
  await client.execute(getNamesakeUpdateSql('$1'), [[settlementId]])
}

export const saveUserNamesakes = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(getNamesakeUpdateSql(`ARRAY(${USER_SETTLEMENT_IDS})`), [userId])
}

/** Tells the members of each settlement that shows the user's name to refetch it. */
export const publishRename = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(
    `SELECT publish_live_message(array_agg(user_id), json_build_object(
       'type', 'RecordChanged', 'settlementId', settlement_id,
       'refKind', 'Member', 'refId', settlement_id
     ))
     FROM memberships
     WHERE active AND settlement_id IN (${USER_SETTLEMENT_IDS})
     GROUP BY settlement_id`,
    [userId],
  )
}
