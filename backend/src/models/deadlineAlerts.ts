import { MAX_SCHEDULED_SEND_TIMES } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'
import type { Threshold } from '../schemas/activity.js'
import type { Involvement } from '../schemas/deadlines.js'
import type { DeadlineRow } from './deadlines.js'

export interface UpcomingAlertRow extends Pick<
  DeadlineRow,
  'deadlineId' | 'kind' | 'settlementId' | 'dueAt' | 'taskTitle' | 'taskKind' | 'stageKey'
> {
  threshold: Threshold
  sendAt: Date
  involvement: Involvement
  /** Counts every deadline with this `sendAt`, also those that have no row. */
  deadlineCount: number
}

export interface SentAlertRow {
  recipientId: string
  threshold: Threshold
  sentAt: Date
}

/** More than a response of GET /me/scheduled-alerts can hold. */
const MAX_UPCOMING_ROW_COUNT = 500

const THRESHOLDS = 'unnest(enum_range(NULL::alert_threshold)) AS threshold'

/** For a row of `deadline_alerts` and one of `THRESHOLDS`. Null if the deadline has no such alert. */
const ALERT_TIME = 'get_alert_time(due_at, last_working_day_alert_at, threshold)'

/** The threshold of the last alert event of a row of `alerts` since its deadline last moved. */
const LAST_RECORDED_THRESHOLD = `(
  SELECT threshold FROM activity_events
  WHERE (ref_id, kind) = (alerts.deadline_id, alerts.deadline_kind)
    AND (threshold IS NOT NULL OR details ? 'dueChange' AND type <> 'ExtensionRequested')
  ORDER BY id DESC LIMIT 1
)`

export const postponeAlerts = async (
  client: Queryable,
  settlementId: string,
  retryAt: Date,
): Promise<void> => {
  await client.execute('UPDATE settlements SET alerts_retry_at = $2 WHERE id = $1', [
    settlementId,
    retryAt,
  ])
}

/**
 * The settlements that hold the first `alertCount` due alerts. It skips those that wait for a retry,
 * and those that a request or another batch has locked.
 */
export const selectDueSettlementIds = async (
  client: Queryable,
  now: Date,
  alertCount: number,
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    `SELECT DISTINCT id FROM (
       SELECT settlements.id FROM deadline_alerts JOIN settlements ON settlements.id = settlement_id
       WHERE next_alert_at <= $1 AND alerts_retry_at <= $1
       ORDER BY next_alert_at, settlement_id LIMIT $2
       FOR NO KEY UPDATE OF settlements SKIP LOCKED
     ) AS due`,
    [now, alertCount],
  )
  return rows.map(({ id }) => id)
}

/**
 * Sends each due recipient the most urgent threshold that `now` has crossed: one event for each
 * deadline, and one notification for each recipient. Returns the number of notifications.
 *
 * An inbox is in event order, so a recipient who is added after an alert gets a new event for it.
 * That event has `isRedelivery`, and the feed leaves it out.
 *
 * The statement takes the settlements' write locks itself, and skips a settlement that is locked.
 */
export const insertDueAlerts = (
  client: Queryable,
  settlementIds: string[],
  now: Date,
): Promise<number> =>
  client.execute(
    `WITH sent AS (
       UPDATE deadline_alerts
       SET (last_sent_threshold, sent_times) = (
         SELECT max(threshold), sent_times || jsonb_build_object(max(threshold), $2::timestamptz)
         FROM ${THRESHOLDS} WHERE ${ALERT_TIME} <= $2
       )
       WHERE next_alert_at <= $2 AND settlement_id = ANY (ARRAY(
         SELECT id FROM settlements WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED
       ))
       RETURNING deadline_id, deadline_kind, recipient_id, last_sent_threshold AS threshold
     ), events AS (
       INSERT INTO activity_events
         (settlement_id, kind, ref_id, type, threshold, due_at, created_at, details)
       SELECT settlement_id, kind, id, 'DeadlineAlert', threshold, due_at, $2, jsonb_strip_nulls(
         jsonb_build_object(
           'title', task_title, 'taskKind', task_kind, 'stageKey', stage_key,
           'isRedelivery', threshold = ${LAST_RECORDED_THRESHOLD}
         )
       )
       FROM (SELECT DISTINCT deadline_id, deadline_kind, threshold FROM sent) AS alerts,
         get_deadline(deadline_id, deadline_kind)
       RETURNING id, settlement_id, kind, ref_id
     )
     INSERT INTO notifications (user_id, event_id, settlement_id, ref_id, kind)
     SELECT recipient_id, id, settlement_id, ref_id, 'Deadline'
     FROM sent JOIN events ON (ref_id, kind) = (deadline_id, deadline_kind)`,
    [settlementIds, now],
  )

/** The earliest alerts at the user's next send times, and at least one for each send time. */
export const selectUpcomingAlerts = (
  client: Queryable,
  userId: string,
  now: Date,
): Promise<UpcomingAlertRow[]> =>
  client.queryRows(
    `WITH upcoming AS (
       SELECT deadline_id, deadline_kind, due_at, involvement, threshold, ${ALERT_TIME} AS send_at
       FROM deadline_alerts, ${THRESHOLDS}
       WHERE recipient_id = $1 AND state = 'Open' AND due_at > $2
         AND ${ALERT_TIME} > $2 AND ${ALERT_TIME} >= next_alert_at
     ), send_times AS (
       SELECT send_at, count(*)::int AS deadline_count
       FROM upcoming GROUP BY send_at ORDER BY send_at LIMIT ${MAX_SCHEDULED_SEND_TIMES}
     ), ranked AS (
       SELECT *, row_number() OVER send_order,
         send_at IS DISTINCT FROM lag(send_at) OVER send_order AS is_first_of_send_time
       FROM upcoming JOIN send_times USING (send_at)
       WINDOW send_order AS (ORDER BY send_at, threshold DESC, deadline_id)
     )
     SELECT deadline_id, kind, settlement_id, ranked.due_at, task_title, task_kind, stage_key, threshold,
       send_at, involvement, deadline_count
     FROM ranked, get_deadline(deadline_id, deadline_kind)
     WHERE row_number <= ${MAX_UPCOMING_ROW_COUNT} OR is_first_of_send_time
     ORDER BY row_number`,
    [userId, now],
  )

/** What each recipient was sent for the task's current due time. The caller has checked access. */
export const selectSentAlerts = (client: Queryable, taskId: string): Promise<SentAlertRow[]> =>
  client.queryRows('SELECT * FROM list_sent_alerts($1)', [taskId])
