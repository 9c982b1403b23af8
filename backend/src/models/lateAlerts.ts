import { subSeconds } from 'date-fns'

import type { Queryable } from '../database/queryable.js'

const LATE_ALERT_SECONDS = 60

/**
 * A write can add an alert whose time has long passed, such as the 48 h alert of a task due today.
 * So the delay counts from the settlement's last event, if that is later.
 */
export const hasLateAlerts = async (client: Queryable, now: Date): Promise<boolean> => {
  const rowCount = await client.execute(
    `SELECT FROM deadline_alerts AS alerts
     WHERE next_alert_at <= $1 AND $1 >= (
       SELECT created_at FROM activity_events WHERE settlement_id = alerts.settlement_id
       ORDER BY id DESC LIMIT 1
     )
     ORDER BY next_alert_at LIMIT 1`,
    [subSeconds(now, LATE_ALERT_SECONDS)],
  )
  return rowCount > 0
}
