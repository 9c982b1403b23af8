import { subHours } from 'date-fns'

import { OVERDUE_SUMMARY_DAYS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'
import type { WorkingCalendar } from '../utils/workingDays.js'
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

export const selectOverdueCalendars = (client: Queryable, now: Date): Promise<WorkingCalendar[]> =>
  client.queryRows(
    `SELECT DISTINCT time_zone, holiday_region FROM ${OWN_OVERDUE_DEADLINES}`,
    getOverdueRange(now),
  )

/**
 * A user gets one summary for `date`, however many calendars their settlements have. A deadline
 * counts if its overdue alert was sent by `time`, so that a backdated one starts no summary at noon.
 */
export const insertOverdueSummaries = async (
  client: Queryable,
  { timeZone, holidayRegion }: WorkingCalendar,
  { date, time }: { date: string; time: Date },
): Promise<void> => {
  await client.execute(
    `INSERT INTO overdue_summaries (user_id, summary_date)
     SELECT DISTINCT recipient_id, $3::date FROM ${OWN_OVERDUE_DEADLINES}
       AND time_zone = $4 AND holiday_region IS NOT DISTINCT FROM $5
       AND NOT EXISTS (
         SELECT FROM overdue_summaries WHERE user_id = recipient_id AND summary_date >= $3 OFFSET 0
       )
       AND EXISTS (
         SELECT FROM activity_events AS events
         WHERE ref_id = deadline_id AND threshold = 'Overdue' AND events.created_at <= $2 OFFSET 0
       )
     ORDER BY recipient_id
     ON CONFLICT (user_id) DO UPDATE SET summary_date = $3, is_digest_pending = true
     WHERE overdue_summaries.summary_date < $3`,
    [...getOverdueRange(time), date, timeZone, holidayRegion],
  )
}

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
