import { MAX_UNREAD_COUNT } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'
import type { Involvement } from '../schemas/deadlines.js'
import type { LiveMessage } from '../schemas/liveMessages.js'
import type {
  AlertResolution,
  MarkReadBody,
  NotificationKind,
  NotificationListQuery,
} from '../schemas/notifications.js'
import { getSequenceBound } from './cursors.js'
import { EVENT_COLUMNS, type EventRow } from './events.js'
import { createExportSelect } from './exportPaging.js'

export interface NotificationRow extends EventRow {
  kind: NotificationKind
  settlementAddress: string
  resolution: AlertResolution | null
  involvement: Involvement | null
  readAt: Date | null
}

export const NOTIFICATIONS_WITH_EVENTS = `notifications
  JOIN activity_events AS events
    ON (events.settlement_id, events.id) = (notifications.settlement_id, event_id)`

/** A threshold's alert, or a member's reminder. */
const IS_ALERT = `notifications.kind = 'Deadline'`

/** The row that an alert notification was sent for. Moving the deadline deletes it. */
const ALERT_ROW = `deadline_alerts
  WHERE (deadline_id, deadline_kind, recipient_id)
      = (events.ref_id, events.kind, notifications.user_id)
    AND preceding_event_id < events.id`

export const ALERT_RESOLUTION = `CASE WHEN ${IS_ALERT}
  THEN nullif(coalesce((SELECT state FROM ${ALERT_ROW}), 'Moved'), 'Open')
END`

const NOTIFICATION_COLUMNS = `${EVENT_COLUMNS}, notifications.kind, read_at,
  ${ALERT_RESOLUTION} AS resolution,
  CASE WHEN ${IS_ALERT} THEN (SELECT involvement FROM ${ALERT_ROW}) END AS involvement,
  (SELECT address FROM settlements WHERE id = events.settlement_id) AS settlement_address`

export const selectNotifications = (
  client: Queryable,
  userId: string,
  { kind, unread, cursor, limit }: NotificationListQuery,
): Promise<NotificationRow[]> =>
  client.queryRows(
    `SELECT ${NOTIFICATION_COLUMNS} FROM ${NOTIFICATIONS_WITH_EVENTS}
     WHERE user_id = $1 AND event_id < $2 AND ($3::text IS NULL OR notifications.kind = $3)
       ${unread ? 'AND read_at IS NULL' : ''}
     ORDER BY event_id DESC LIMIT $4`,
    [userId, getSequenceBound(cursor), kind, limit + 1],
  )

/** Returns up to `limit + 1` rows, newest first. */
export const selectRecordNotifications = (
  client: Queryable,
  userId: string,
  { settlementId, refId, limit }: { settlementId: string; refId: string; limit: number },
): Promise<NotificationRow[]> =>
  client.queryRows(
    `SELECT ${NOTIFICATION_COLUMNS} FROM ${NOTIFICATIONS_WITH_EVENTS}
     WHERE notifications.settlement_id = $2 AND user_id = $1 AND notifications.ref_id = $3
     ORDER BY event_id DESC LIMIT $4`,
    [userId, settlementId, refId, limit + 1],
  )

export const selectUserNotifications = createExportSelect<NotificationRow>(
  `SELECT ${NOTIFICATION_COLUMNS} FROM ${NOTIFICATIONS_WITH_EVENTS}
   WHERE user_id = $1 AND notifications.settlement_id = ANY ($2)`,
)

/** The unread notifications of user `$1`, without the kinds that they have switched off. */
export const COUNTED_NOTIFICATIONS = `notifications
  WHERE user_id = $1 AND read_at IS NULL AND kind <> ALL ((SELECT get_muted_kinds($1))::text[])`

export const countUnreadNotifications = (
  client: Queryable,
  userId: string,
): Promise<{ count: number }> =>
  client.queryRow(
    `SELECT count(*)::int FROM (
       SELECT FROM ${COUNTED_NOTIFICATIONS} LIMIT ${MAX_UNREAD_COUNT}
     ) AS unread`,
    [userId],
  )

/** Those of `userIds` who have switched `kind` off. */
export const selectMutedUserIds = async (
  client: Queryable,
  userIds: string[],
  kind: NotificationKind,
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    'SELECT id FROM unnest($1::uuid[]) AS id WHERE $2 = ANY (get_muted_kinds(id))',
    [userIds, kind],
  )
  return rows.map(({ id }) => id)
}

/**
 * A condition for an UPDATE or DELETE of the notifications that match `condition`. It locks them
 * in one order, so that two such statements cannot deadlock.
 */
export const getOrderedLockSql = (condition: string): string => `(user_id, event_id) IN (
  SELECT user_id, event_id FROM notifications WHERE ${condition}
  ORDER BY settlement_id, user_id, event_id FOR UPDATE
)`

/** If any was unread, the same statement tells the user's other devices. */
export const saveNotificationsRead = async (
  client: Queryable,
  userId: string,
  { ids, refId }: MarkReadBody,
  now: Date,
): Promise<void> => {
  const message: LiveMessage = { type: 'NotificationsRead', refId }
  const values = [userId, now, message]
  const getUpdateSql = (filter = ''): string =>
    `WITH updated AS (
       UPDATE notifications SET read_at = $2
       WHERE ${getOrderedLockSql(`user_id = $1 AND read_at IS NULL ${filter}`)} RETURNING event_id
     )
     SELECT publish_live_message(ARRAY[$1::uuid], $3) WHERE EXISTS (SELECT FROM updated)`

  if (ids) {
    await client.execute(getUpdateSql('AND event_id = ANY ($4)'), [...values, ids])
  } else if (refId) {
    await client.execute(getUpdateSql('AND ref_id = $4'), [...values, refId])
  } else {
    await client.execute(getUpdateSql(), values)
  }
}

export const deleteMemberNotifications = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    `DELETE FROM notifications WHERE ${getOrderedLockSql('settlement_id = $1 AND user_id = $2')}`,
    [settlementId, userId],
  )
}
