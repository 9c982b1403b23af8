import type { Queryable } from '../database/queryable.js'
import { getOrderedLockSql } from './notifications.js'
import type { RecordRef } from './settlements.js'

/** `get_viewer_ids` for the current row of `table`, without a function call for each row. */
export const getViewerIdsSql = (table: 'tasks' | 'documents'): string => `ARRAY(
  SELECT user_id FROM memberships
  WHERE settlement_id = ${table}.settlement_id AND active
    AND can_see_record(role, is_approved, id, visible_roles, approval_cutoff)
  ORDER BY id
)`

/** The active members who can see the record, by the rule of its row-level security policy. */
export const selectViewerIds = async (
  client: Queryable,
  settlementId: string,
  { kind, id }: RecordRef,
): Promise<string[]> => {
  const { viewerIds } = await client.queryRow<{ viewerIds: string[] }>(
    'SELECT get_viewer_ids($1, $2, $3) AS viewer_ids',
    [settlementId, kind, id],
  )
  return viewerIds
}

export const deleteRecordNotifications = async (
  client: Queryable,
  settlementId: string,
  { kind, id }: RecordRef,
  userIds: string[],
): Promise<void> => {
  const condition = `settlement_id = $1 AND user_id = ANY ($4)
    AND event_id IN (SELECT id FROM activity_events WHERE kind = $2 AND ref_id = $3)`
  await client.execute(`DELETE FROM notifications WHERE ${getOrderedLockSql(condition)}`, [
    settlementId,
    kind,
    id,
    userIds,
  ])
}
