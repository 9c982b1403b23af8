import { listNamesByUrgency } from '../config/mailUrgency.js'
import type { Queryable } from '../database/queryable.js'
import type { EventType, Threshold } from '../schemas/activity.js'
import type { RecordKind } from '../schemas/common.js'
import type { Involvement } from '../schemas/deadlines.js'
import type { NotificationKind } from '../schemas/notifications.js'
import type { TaskKind } from '../schemas/tasks.js'
import { ALERT_RESOLUTION, getOrderedLockSql, NOTIFICATIONS_WITH_EVENTS } from './notifications.js'

/** All that an email may know of a record. */
export interface DigestRecordRow {
  settlementId: string
  refKind: RecordKind
  refId: string
  taskKind: TaskKind | null
  timeZone: string
  /** The record's current due time, while it is an open deadline. */
  dueAt: Date | null
  involvement: Involvement | null
}

export interface DigestNotificationRow extends DigestRecordRow {
  eventId: string
  kind: NotificationKind
  type: EventType
  threshold: Threshold | null
  lastWorkingDayAlertAt: Date | null
  isDeleted: boolean
  /** False for a resolved alert, and for what the user has turned off. */
  isEmailed: boolean
  /** The deadline is still due earlier than it was before this move. */
  isMovedEarlier: boolean
  isUrgent: boolean
  /** A request was completed with a document that the recipient cannot see. */
  isUnshared: boolean
}

/** The values of `$1` and `$2` in `DIGEST_NOTIFICATIONS`. */
export const URGENCY_VALUES = [
  listNamesByUrgency('Urgent'),
  listNamesByUrgency('UrgentIfMovedEarlier'),
]

/**
 * The unread notifications that no digest has handled. The caller filters by `user_id`. It reads the
 * stored due time, because `deadlines.due_at` throws for a time zone that PostgreSQL does not know.
 */
export const DIGEST_NOTIFICATIONS = `(
  SELECT user_id, event_id, pending.kind, type, threshold, pending.settlement_id,
    ref_kind, ref_id, task_kind, open_alert.due_at, open_alert.last_working_day_alert_at,
    (state = 'Deleted') IS TRUE AS is_deleted, is_emailed, is_unshared, is_moved_earlier,
    is_emailed AND (is_moved_earlier OR has_urgent_type) AS is_urgent
  FROM (
    SELECT user_id, event_id, notifications.kind, type, threshold,
      events.settlement_id, events.kind AS ref_kind, events.ref_id,
      coalesce(threshold::text, type) = ANY ($1) AS has_urgent_type,
      CASE WHEN type = ANY ($2) THEN details -> 'dueChange' END AS due_change,
      details @> '{"isUnshared": true}' AND subject_id = user_id AS is_unshared,
      ${ALERT_RESOLUTION} IS NULL AND (
        SELECT email_opt_in AND (notif_prefs -> notifications.kind)::boolean IS NOT FALSE
        FROM users WHERE id = notifications.user_id
      ) AS is_emailed
    FROM ${NOTIFICATIONS_WITH_EVENTS}
    WHERE is_digest_pending AND read_at IS NULL
  ) AS pending
  LEFT JOIN get_deadline(ref_id, ref_kind) AS deadlines ON true
  LEFT JOIN LATERAL (
    SELECT due_at, last_working_day_alert_at FROM deadline_alerts
    WHERE (deadline_id, deadline_kind, state) = (ref_id, ref_kind, 'Open') LIMIT 1
  ) AS open_alert ON true
  CROSS JOIN LATERAL (
    SELECT (state = 'Open' AND CASE due_change ->> 'unit'
      WHEN 'date' THEN due_date < (due_change ->> 'from')::date
      WHEN 'time' THEN open_alert.due_at < (due_change ->> 'from')::timestamptz
    END) IS TRUE AS is_moved_earlier
  ) AS moves
) AS digest_notifications`

/** Oldest first. */
export const selectDigestNotifications = (
  client: Queryable,
  userId: string,
): Promise<DigestNotificationRow[]> =>
  client.queryRows(
    `SELECT *, (SELECT time_zone FROM settlements WHERE id = settlement_id), (
       SELECT involvement FROM deadline_alerts
       WHERE (deadline_id, deadline_kind, recipient_id, state) = (ref_id, ref_kind, user_id, 'Open')
     )
     FROM ${DIGEST_NOTIFICATIONS} WHERE user_id = $3 ORDER BY event_id`,
    [...URGENCY_VALUES, userId],
  )

export const markDigestHandled = async (
  client: Queryable,
  userId: string,
  eventIds: string[],
): Promise<void> => {
  await client.execute(
    `UPDATE notifications SET is_digest_pending = false
     WHERE ${getOrderedLockSql('user_id = $1 AND event_id = ANY ($2)')}`,
    [userId, eventIds],
  )
}
