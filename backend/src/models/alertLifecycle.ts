import type { Queryable } from '../database/queryable.js'
import type { WorkingCalendar } from '../utils/workingDays.js'

export interface LastWorkingDayAlertRow extends WorkingCalendar {
  dueAt: Date
  alertAt: Date | null
}

/** Discards what was sent for each deadline whose due time has changed. */
export const resetMovedAlerts = async (client: Queryable, settlementId: string): Promise<void> => {
  await client.execute('SELECT reset_moved_alerts($1)', [settlementId])
}

/** Opens the alerts of each row of the view `open_deadlines`, and closes all others. */
export const syncAlertRecipients = async (
  client: Queryable,
  settlementId: string,
): Promise<void> => {
  await client.execute('SELECT sync_alert_recipients($1)', [settlementId])
}

/** The stored LastWorkingDay alert time of each open due time after `now`. */
export const selectLastWorkingDayAlerts = (
  client: Queryable,
  settlementId: string,
  now: Date,
): Promise<LastWorkingDayAlertRow[]> =>
  client.queryRows('SELECT * FROM list_last_working_day_alerts($1, $2)', [settlementId, now])

export const saveLastWorkingDayAlerts = async (
  client: Queryable,
  settlementId: string,
  alerts: LastWorkingDayAlertRow[],
): Promise<void> => {
  await client.execute('SELECT save_last_working_day_alerts($1, $2, $3)', [
    settlementId,
    alerts.map(({ dueAt }) => dueAt),
    alerts.map(({ alertAt }) => alertAt),
  ])
}

/** Discards what was sent to the member for each deadline whose newest alert they have not read. */
export const resetUnreadAlerts = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    `DELETE FROM deadline_alerts
     WHERE settlement_id = $1 AND recipient_id = $2 AND deadline_id IN (
       SELECT ref_id FROM notifications
       WHERE settlement_id = $1 AND user_id = $2 AND event_id IN (
         SELECT id FROM activity_events WHERE settlement_id = $1 AND type = 'DeadlineAlert'
       )
       GROUP BY ref_id HAVING max(event_id) = max(event_id) FILTER (WHERE read_at IS NULL)
     )`,
    [settlementId, userId],
  )
}

/** Stops the member's alerts and hides their rows, which still record what was sent. */
export const markAlertsAccessEnded = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    `UPDATE deadline_alerts SET state = 'AccessEnded'
     WHERE settlement_id = $1 AND recipient_id = $2`,
    [settlementId, userId],
  )
}
