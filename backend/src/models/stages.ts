import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { Involvement } from '../schemas/deadlines.js'
import { STAGE_KEYS, type StageKey, type StageStatus } from '../schemas/stages.js'

export interface StageRow {
  id: string
  settlementId: string
  order: number
  key: StageKey
  ownerRole: Role
  status: StageStatus
  blockedReason: string | null
  dueDate: string | null
  dueAt: Date | null
  note: string
  completedAt: Date | null
  completedBy: string | null
  involvement: Involvement | null
}

/** `$2` is the settlement's time zone, and `$3` the user whose involvement is selected. */
const STAGE_COLUMNS = `id, settlement_id, stage_order AS "order", key, owner_role, status,
  blocked_reason, due_date, get_due_time(due_date, $2) AS due_at, note, completed_at, completed_by,
  (
    SELECT get_stage_involvement(settlements.id, key, owner_role, role, owner_id = user_id)
    FROM settlements JOIN memberships ON memberships.settlement_id = settlements.id
    WHERE settlements.id = stages.settlement_id AND user_id = $3 AND active
  ) AS involvement`

export const insertStages = async (
  client: Queryable,
  settlementId: string,
  stagesByKey: Record<StageKey, Pick<StageRow, 'ownerRole'>>,
): Promise<void> => {
  await client.execute(
    `INSERT INTO stages (settlement_id, key, owner_role, stage_order)
     SELECT $1, * FROM unnest($2::text[], $3::text[]) WITH ORDINALITY`,
    [settlementId, STAGE_KEYS, STAGE_KEYS.map((key) => stagesByKey[key].ownerRole)],
  )
}

export const selectStages = (
  client: Queryable,
  settlement: { id: string; timeZone: string },
  userId: string,
): Promise<StageRow[]> =>
  client.queryRows(
    `SELECT ${STAGE_COLUMNS} FROM stages WHERE settlement_id = $1 ORDER BY stage_order`,
    [settlement.id, settlement.timeZone, userId],
  )

/** Returns the stage with its new `dueAt`. */
export const saveStage = (
  client: Queryable,
  { id, status, blockedReason, dueDate, note, completedAt, completedBy }: StageRow,
  timeZone: string,
  userId: string,
): Promise<StageRow> =>
  client.queryRow(
    `UPDATE stages
     SET status = $4, blocked_reason = $5, due_date = $6, note = $7,
       completed_at = $8, completed_by = $9, due_rule = CASE WHEN due_date = $6 THEN due_rule END
     WHERE id = $1 RETURNING ${STAGE_COLUMNS}`,
    [id, timeZone, userId, status, blockedReason, dueDate, note, completedAt, completedBy],
  )
