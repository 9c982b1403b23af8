import type { Queryable } from '../database/queryable.js'
import type { ChecklistResult } from '../schemas/checklists.js'
import type { Role } from '../schemas/common.js'

interface SubmissionKey {
  settlementId: string
  userId: string
  id: string
}

interface SubmissionOutcome {
  recordIds: string[]
  /** The roles that can see at least one of the records. */
  visibleRoles: Role[]
  result: ChecklistResult
}

export interface SubmissionRow extends SubmissionOutcome {
  /** False once a member has acted in the settlement since. */
  isReplaceable: boolean
}

export const findSubmission = (
  client: Queryable,
  { settlementId, userId, id }: SubmissionKey,
): Promise<SubmissionRow | undefined> =>
  client.queryOptionalRow(
    `SELECT record_ids, visible_roles, result, NOT EXISTS (
       SELECT FROM activity_events AS events
       WHERE events.settlement_id = $1 AND events.id > last_event_id AND actor_id IS NOT NULL
     ) AS is_replaceable
     FROM checklist_submissions WHERE (settlement_id, user_id, id) = ($1, $2, $3)`,
    [settlementId, userId, id],
  )

/** Call it after the submission's last event. */
export const upsertSubmission = async (
  client: Queryable,
  { settlementId, userId, id }: SubmissionKey,
  { recordIds, visibleRoles, result }: SubmissionOutcome,
): Promise<void> => {
  await client.execute(
    `INSERT INTO checklist_submissions
       (settlement_id, user_id, id, record_ids, visible_roles, result, last_event_id)
     VALUES ($1, $2, $3, $4, $5, $6,
       (SELECT id FROM activity_events WHERE settlement_id = $1 ORDER BY id DESC LIMIT 1))
     ON CONFLICT (settlement_id, user_id, id) DO UPDATE
     SET record_ids = $4, visible_roles = $5, result = $6, last_event_id = excluded.last_event_id`,
    [settlementId, userId, id, recordIds, visibleRoles, result],
  )
}
