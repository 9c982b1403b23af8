import type { Queryable } from '../database/queryable.js'
import { toSearchText } from '../utils/addressSearch.js'

/** The active Buyer's name, which is null without one, if it differs from the stored copy. */
export const findChangedBuyerName = (
  client: Queryable,
  settlementId: string,
): Promise<{ name: string | null } | undefined> =>
  client.queryOptionalRow(
    `SELECT name FROM settlements, get_display_name((
       SELECT user_id FROM memberships WHERE settlement_id = $1 AND active AND role = 'Buyer'
     )) AS name
     WHERE id = $1 AND buyer_name IS DISTINCT FROM name`,
    [settlementId],
  )

export const saveBuyerName = async (
  client: Queryable,
  settlementId: string,
  name: string | null,
): Promise<void> => {
  await client.execute(
    'UPDATE settlements SET buyer_name = $2, buyer_search_text = $3 WHERE id = $1',
    [settlementId, name, toSearchText(name ?? '')],
  )
}

/** Comparing `oldName` skips a settlement whose Buyer changed while this waited for its lock. */
export const renameBuyer = async (
  client: Queryable,
  userId: string,
  oldName: string,
  newName: string,
): Promise<void> => {
  await client.execute(
    `UPDATE settlements SET buyer_name = $3, buyer_search_text = $4
     WHERE buyer_name = $2 AND id = ANY (ARRAY(
       SELECT settlement_id FROM memberships WHERE user_id = $1 AND active AND role = 'Buyer'
     ))`,
    [userId, oldName, newName, toSearchText(newName)],
  )
}
