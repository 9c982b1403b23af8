import type { Queryable } from '../database/queryable.js'
import type { EventType } from '../schemas/activity.js'
import { getOrderedLockSql } from './notifications.js'

export interface VersionAccessRow {
  type: EventType
  actorId: string
  version: number
}

const ACCESS_EVENT_TYPES: EventType[] = [
  'DocumentViewed',
  'DocumentDownloaded',
  'DocumentVerified',
  'DocumentUpdateRequired',
]

/** Who has viewed, downloaded or reviewed each version, including versions that were cancelled. */
export const selectVersionAccesses = (
  client: Queryable,
  documentId: string,
): Promise<VersionAccessRow[]> =>
  client.queryRows(
    `SELECT DISTINCT type, actor_id, (details ->> 'version')::int AS version FROM activity_events
     WHERE ref_id = $1 AND type = ANY ($2)`,
    [documentId, ACCESS_EVENT_TYPES],
  )

export const deleteVersionNotifications = async (
  client: Queryable,
  document: { id: string; settlementId: string },
  version: number,
): Promise<void> => {
  const condition = `settlement_id = $1 AND event_id IN (
    SELECT id FROM activity_events WHERE ref_id = $2 AND (details ->> 'version')::int = $3
  )`
  await client.execute(`DELETE FROM notifications WHERE ${getOrderedLockSql(condition)}`, [
    document.settlementId,
    document.id,
    version,
  ])
}
