import type { Queryable } from '../database/queryable.js'
import type { RescheduleItem } from '../schemas/reschedule.js'
import type { DeadlineRow } from './deadlines.js'

export type ShiftedDeadlineRow = Omit<RescheduleItem, 'title'> &
  Pick<DeadlineRow, 'taskTitle' | 'stageKey'>

/** The open tasks and stages, each moved by `dayOffset` calendar days at the same local time. */
export const selectShiftedDeadlines = (
  client: Queryable,
  settlement: { id: string; timeZone: string },
  dayOffset: number,
): Promise<ShiftedDeadlineRow[]> =>
  client.queryRows(
    `SELECT id, kind, task_title, stage_key, due_at, (due_at AT TIME ZONE $2)::date AS due_date,
       new_local_time AT TIME ZONE $2 AS new_due_at, new_local_time::date AS new_due_date,
       extract(isodow FROM new_local_time) >= 6 AS is_weekend,
       CASE kind
         WHEN 'Task' THEN (SELECT due_rule FROM tasks WHERE id = deadlines.id)
         ELSE (SELECT due_rule FROM stages WHERE id = deadlines.id)
       END AS due_rule
     FROM deadlines, LATERAL (
       SELECT due_at AT TIME ZONE $2 + make_interval(days => $3) AS new_local_time
     ) AS shifted
     WHERE settlement_id = $1 AND state = 'Open' AND kind <> 'Settlement'
     ORDER BY due_at, id`,
    [settlement.id, settlement.timeZone, dayOffset],
  )

/** A deadline that was counted from the contract date no longer follows its rule. */
export const saveShiftedDeadline = async (
  client: Queryable,
  { id, kind, newDueAt, newDueDate, dueRule }: ShiftedDeadlineRow,
): Promise<void> => {
  const newRule = dueRule?.anchor === 'SettlementDate' ? dueRule : null
  if (kind === 'Task') {
    await client.execute('UPDATE tasks SET due_at = $2, due_rule = $3 WHERE id = $1', [
      id,
      newDueAt,
      newRule,
    ])
  } else {
    await client.execute('UPDATE stages SET due_date = $2, due_rule = $3 WHERE id = $1', [
      id,
      newDueDate,
      newRule,
    ])
  }
}

/**
 * For the open tasks that `userId` cannot see: each creator, or the assignee if the creator no
 * longer can. `client` must bypass row-level security.
 */
export const selectHiddenTaskContacts = (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<{ contactId: string }[]> =>
  client.queryRows(
    `SELECT DISTINCT
       CASE WHEN creator_id = ANY (viewer_ids) THEN creator_id ELSE assignee_id END AS contact_id
     FROM tasks, get_viewer_ids($1, 'Task', id) AS viewer_ids
     WHERE settlement_id = $1 AND done_at IS NULL AND deleted_at IS NULL
       AND (is_private OR kind = 'DocumentRequest') AND $2 <> ALL (viewer_ids)`,
    [settlementId, userId],
  )

/** The actor and reason of the last move of the settlement date. */
export const findLastReschedule = (
  client: Queryable,
  settlementId: string,
): Promise<{ actorId: string; reason: string | null } | undefined> =>
  client.queryOptionalRow(
    `SELECT actor_id, details ->> 'note' AS reason FROM activity_events
     WHERE ref_id = $1 AND type = 'SettlementRescheduled'
     ORDER BY id DESC LIMIT 1`,
    [settlementId],
  )
