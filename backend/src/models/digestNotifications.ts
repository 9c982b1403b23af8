import type { Queryable } from '../database/queryable.js'
import type { AlertResolution, NotificationKind } from '../schemas/notifications.js'
import { ALERT_RESOLUTION, NOTIFICATIONS_WITH_EVENTS } from './notifications.js'

export interface DigestNotificationRow {
  eventId: string
  kind: NotificationKind
  refId: string
  dueAt: Date | null
  timeZone: string
  resolution: AlertResolution | null
}

/** The user's unread notifications that no digest has handled, earliest due time first. */
export const selectDigestNotifications = (
  client: Queryable,
  userId: string,
): Promise<DigestNotificationRow[]> =>
  client.queryRows(
    `SELECT event_id, notifications.kind, events.ref_id, due_at, ${ALERT_RESOLUTION} AS resolution,
       (SELECT time_zone FROM settlements WHERE id = events.settlement_id)
     FROM ${NOTIFICATIONS_WITH_EVENTS}
     WHERE user_id = $1 AND is_digest_pending AND read_at IS NULL ORDER BY due_at`,
    [userId],
  )

export const markDigestHandled = async (
  client: Queryable,
  userId: string,
  eventIds: string[],
): Promise<void> => {
  await client.execute(
    'UPDATE notifications SET is_digest_pending = false WHERE user_id = $1 AND event_id = ANY ($2)',
    [userId, eventIds],
  )
}
