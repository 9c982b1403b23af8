import { subHours } from 'date-fns'

import { OVERDUE_SUMMARY_DAYS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'
import type { DigestRecordRow } from './digestNotifications.js'

export interface OverdueDeadlineRow extends DigestRecordRow {
  dueAt: Date
}

/** The open deadlines that their recipient must act on, due after `$1` and by `$2`. */
const OWN_OVERDUE_DEADLINES = `deadline_alerts AS alerts
  JOIN settlements ON settlements.id = alerts.settlement_id
  JOIN users ON users.id = recipient_id
  WHERE state = 'Open' AND involvement = 'Responsible' AND due_at > $1 AND due_at <= $2
    AND email_opt_in AND (notif_prefs -> 'Deadline')::boolean`

const getOverdueRange = (time: Date): Date[] => [subHours(time, OVERDUE_SUMMARY_DAYS * 24), time]

export const hasPendingSummary = async (client: Queryable, userId: string): Promise<boolean> => {
  const rowCount = await client.execute(
    'SELECT FROM overdue_summaries WHERE user_id = $1 AND is_digest_pending',
    [userId],
  )
  return rowCount > 0
}

export const selectOverdueDeadlines = (
  client: Queryable,
  userId: string,
  now: Date,
): Promise<OverdueDeadlineRow[]> =>
  client.queryRows(
    `SELECT settlement_id, deadline_kind AS ref_kind, deadline_id AS ref_id, due_at, time_zone,
       involvement, (SELECT task_kind FROM get_deadline(deadline_id, deadline_kind))
     FROM ${OWN_OVERDUE_DEADLINES} AND recipient_id = $3`,
    [...getOverdueRange(now), userId],
  )

export const markSummaryHandled = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(
    'UPDATE overdue_summaries SET is_digest_pending = false WHERE user_id = $1',
    [userId],
  )
}
