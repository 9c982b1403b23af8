import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type {
  DeadlineCounts,
  DeadlineKind,
  DeadlineListQuery,
  Involvement,
} from '../schemas/deadlines.js'
import type { TimePageQuery } from '../schemas/pagination.js'
import type { StageKey } from '../schemas/stages.js'
import type { TaskKind } from '../schemas/tasks.js'
import { getLowerBound } from './cursors.js'
import { FOLLOW_UP_COLUMNS, type FollowUpRow } from './tasks.js'

export interface DeadlineRow {
  deadlineId: string
  kind: DeadlineKind
  settlementId: string
  settlementAddress: string
  dueAt: Date
  lastWorkingDayAlertAt: Date | null
  dueDate: string | null
  taskTitle: string | null
  taskKind: TaskKind | null
  assigneeId: string | null
  assigneeName: string | null
  namesakeIds: string[]
  stageKey: StageKey | null
}

/**
 * For a row of `deadlines` and its row of `deadline_alerts`, named `alerts`. The times are the stored
 * ones, because computing them throws for a settlement whose time zone is unknown.
 */
export const DEADLINE_COLUMNS = `deadlines.id AS deadline_id, deadlines.kind,
  deadlines.settlement_id, deadlines.address AS settlement_address,
  alerts.due_at, alerts.last_working_day_alert_at, due_date,
  task_title, task_kind, assignee_id, get_display_name(assignee_id) AS assignee_name, stage_key,
  (SELECT namesake_ids FROM settlements WHERE id = deadlines.settlement_id)`

export type DeadlineKeyRow = Pick<DeadlineRow, 'deadlineId' | 'kind' | 'settlementId' | 'dueAt'>

export interface UserDeadlineRow extends DeadlineRow, FollowUpRow {
  involvement: Involvement
  /** True for a task that the user waits on. Otherwise the follow-up columns are null. */
  hasFollowUp: true | null
  assigneeRole: Role | null
  vacantRole: Role | null
}

/** `$1` is the user's id. */
const SELECT_USER_DEADLINES = `SELECT ${DEADLINE_COLUMNS}, involvement, follow_ups.*,
    (
      SELECT vacant_role FROM tasks
      WHERE id = deadline_id AND deadline_kind = 'Task' AND vacant_role IS NOT NULL
    )
  FROM deadline_alerts AS alerts
  CROSS JOIN get_deadline(deadline_id, deadline_kind) AS deadlines
  LEFT JOIN LATERAL (
    SELECT true AS has_follow_up, ${FOLLOW_UP_COLUMNS}, (
      SELECT role FROM memberships
      WHERE (user_id, settlement_id) = (tasks.assignee_id, tasks.settlement_id) AND active
    ) AS assignee_role
    FROM tasks WHERE id = deadline_id AND deadline_kind = 'Task' AND involvement = 'Waiting'
    LIMIT 1
  ) AS follow_ups ON true
  WHERE recipient_id = $1 AND alerts.state = 'Open'`

export const selectDeadlines = (
  client: Queryable,
  userId: string,
  { involvement, cursor, limit }: DeadlineListQuery,
): Promise<UserDeadlineRow[]> =>
  client.queryRows(
    `${SELECT_USER_DEADLINES} AND involvement = $2
       AND (alerts.due_at, alerts.deadline_id) > ($3, $4)
     ORDER BY alerts.due_at, alerts.deadline_id LIMIT $5`,
    [userId, involvement, ...getLowerBound(cursor), limit + 1],
  )

/** The deadline, while it is open and involves the user. */
export const findUserDeadline = (
  client: Queryable,
  userId: string,
  settlementId: string,
  deadlineId: string,
): Promise<UserDeadlineRow | undefined> =>
  client.queryOptionalRow(
    `${SELECT_USER_DEADLINES} AND alerts.settlement_id = $2 AND alerts.deadline_id = $3`,
    [userId, settlementId, deadlineId],
  )

export const selectOverdueWaitingDeadlines = (
  client: Queryable,
  userId: string,
  { cursor, limit }: TimePageQuery,
  now: Date,
): Promise<DeadlineKeyRow[]> =>
  client.queryRows(
    `SELECT deadline_id, deadline_kind AS kind, settlement_id, due_at FROM deadline_alerts
     WHERE recipient_id = $1 AND state = 'Open' AND involvement = 'Waiting'
       AND (due_at, deadline_id) > ($2, $3) AND due_at <= $4
     ORDER BY due_at, deadline_id LIMIT $5`,
    [userId, ...getLowerBound(cursor), now, limit + 1],
  )

/** A deadline is due soon from its first alert. */
export const countDeadlines = (
  client: Queryable,
  userId: string,
  involvement: Involvement,
  now: Date,
): Promise<DeadlineCounts> =>
  client.queryRow(
    `SELECT count(*) FILTER (WHERE due_at <= $3)::int AS overdue,
       count(*) FILTER (WHERE due_at > $3 AND first_alert_at <= $3)::int AS due_soon,
       count(*) FILTER (WHERE first_alert_at > $3)::int AS later
     FROM deadline_alerts, LATERAL (
       SELECT coalesce(last_working_day_alert_at, get_alert_time(due_at, NULL, 'Due48h'))
     ) AS first_alerts (first_alert_at)
     WHERE recipient_id = $1 AND state = 'Open' AND involvement = $2`,
    [userId, involvement, now],
  )
