import { MAX_SCHEDULED_SEND_TIMES } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'
import type { Threshold } from '../schemas/activity.js'
import type { Reminder } from '../schemas/tasks.js'
import { DEADLINE_COLUMNS, type DeadlineRow } from './deadlines.js'

export interface UpcomingAlertRow extends DeadlineRow {
  threshold: Threshold
  sendAt: Date
}

const THRESHOLDS = 'unnest(enum_range(NULL::alert_threshold)) AS threshold'

/** The threshold of the last alert event of a row of `alerts` since its deadline last moved. */
const LAST_RECORDED_THRESHOLD = `(
  SELECT threshold FROM activity_events
  WHERE (ref_id, kind) = (alerts.deadline_id, alerts.deadline_kind)
    AND (threshold IS NOT NULL OR details ? 'dueChange')
  ORDER BY id DESC LIMIT 1
)`

/**
 * Takes the write lock of the settlements that hold the first `alertCount` due alerts. It skips
 * those locked by a request or by another process.
 */
export const lockSettlementsWithDueAlerts = async (
  client: Queryable,
  now: Date,
  alertCount: number,
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    `SELECT DISTINCT id FROM (
       SELECT settlements.id FROM deadline_alerts JOIN settlements ON settlements.id = settlement_id
       WHERE next_alert_at <= $1 ORDER BY next_alert_at, settlement_id LIMIT $2
       FOR NO KEY UPDATE OF settlements SKIP LOCKED
     ) AS locked`,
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
 */
export const insertDueAlerts = (
  client: Queryable,
  settlementIds: string[],
  now: Date,
): Promise<number> =>
  client.execute(
    `WITH sent AS (
       UPDATE deadline_alerts
       SET last_sent_threshold = (
         SELECT max(threshold) FROM ${THRESHOLDS} WHERE get_alert_time(due_at, threshold) <= $2
       )
       WHERE settlement_id = ANY ($1) AND next_alert_at <= $2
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

/** The alerts at the user's next send times. */
export const selectUpcomingAlerts = (
  client: Queryable,
  userId: string,
  now: Date,
): Promise<UpcomingAlertRow[]> =>
  client.queryRows(
    `SELECT ${DEADLINE_COLUMNS}, threshold, send_at
     FROM (
       SELECT deadline_id, deadline_kind, threshold, get_alert_time(due_at, threshold) AS send_at,
         dense_rank() OVER (ORDER BY get_alert_time(due_at, threshold)) AS send_time_rank
       FROM deadline_alerts, ${THRESHOLDS}
       WHERE recipient_id = $1 AND state = 'Open' AND due_at > $2
         AND get_alert_time(due_at, threshold) > $2
         AND get_alert_time(due_at, threshold) >= next_alert_at
     ) AS upcoming, get_deadline(deadline_id, deadline_kind) AS deadlines
     WHERE send_time_rank <= ${MAX_SCHEDULED_SEND_TIMES}
     ORDER BY send_at, threshold DESC, deadlines.id`,
    [userId, now],
  )

/** Each threshold of the task's current due time, and when it was last sent. */
export const selectTaskReminders = (
  client: Queryable,
  task: { id: string; dueAt: Date },
): Promise<Reminder[]> =>
  client.queryRows(
    `WITH history AS (SELECT * FROM activity_events WHERE ref_id = $1 AND kind = 'Task')
     SELECT threshold, get_alert_time($2, threshold) AS scheduled_at, (
       SELECT max(created_at) FROM history
       WHERE history.threshold = threshold.threshold
         AND id > ALL (SELECT id FROM history WHERE type = 'TaskMoved')
     ) AS sent_at
     FROM ${THRESHOLDS} ORDER BY threshold`,
    [task.id, task.dueAt],
  )
