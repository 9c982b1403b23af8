import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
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
}

/** `$2` is the settlement's time zone. */
const STAGE_COLUMNS = `id, settlement_id, stage_order AS "order", key, owner_role, status,
  blocked_reason, due_date, get_due_time(due_date, $2) AS due_at, note, completed_at, completed_by`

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
): Promise<StageRow[]> =>
  client.queryRows(
    `SELECT ${STAGE_COLUMNS} FROM stages WHERE settlement_id = $1 ORDER BY stage_order`,
    [settlement.id, settlement.timeZone],
  )

/** Returns the stage with its new `dueAt`. */
export const saveStage = (
  client: Queryable,
  { id, status, blockedReason, dueDate, note, completedAt, completedBy }: StageRow,
  timeZone: string,
): Promise<StageRow> =>
  client.queryRow(
    `UPDATE stages
     SET status = $3, blocked_reason = $4, due_date = $5, note = $6,
       completed_at = $7, completed_by = $8
     WHERE id = $1 RETURNING ${STAGE_COLUMNS}`,
    [id, timeZone, status, blockedReason, dueDate, note, completedAt, completedBy],
  )
