import pg from 'pg'

import type { Queryable } from '../database/queryable.js'
import type { SettlementStatus } from '../schemas/settlements.js'
import { toSearchText } from '../utils/addressSearch.js'

export interface SettlementRow {
  id: string
  ownerId: string
  address: string
  price: number | null
  currency: string
  targetDate: string
  timeZone: string
  holidayRegion: string | null
  status: SettlementStatus
  progress: number
  cancellationReason: string | null
  createdAt: Date
  closedAt: Date | null
  settledDate: string | null
  /** The present and former members who share their first name with another. */
  namesakeIds: string[]
}

/** A settlement, or a record that belongs to one. */
export interface RecordRef {
  kind: 'Settlement' | 'Stage' | 'Task' | 'Document' | 'Query'
  id: string
}

/** For each kind, the SQL for the id of the settlement that holds record `$1`. */
export const SETTLEMENT_ID_SQL: Record<RecordRef['kind'], string> = {
  Settlement: '$1',
  Stage: '(SELECT settlement_id FROM stages WHERE id = $1)',
  Task: '(SELECT settlement_id FROM tasks WHERE id = $1)',
  Document: '(SELECT settlement_id FROM documents WHERE id = $1)',
  Query: '(SELECT settlement_id FROM property_queries WHERE id = $1)',
}

/** pg returns a bigint as a string, and every accepted price is exact as a float8. */
export const SETTLEMENT_COLUMNS = `settlements.id, settlements.owner_id, settlements.address,
  price::float8, currency, target_date, time_zone, holiday_region, settlements.status, progress,
  cancellation_reason, settlements.created_at, closed_at, settled_date, namesake_ids`

const INVALID_PARAMETER_VALUE = '22023'

const getSelectSql = ({ kind }: RecordRef): string =>
  `SELECT ${SETTLEMENT_COLUMNS} FROM settlements WHERE id = ${SETTLEMENT_ID_SQL[kind]}`

export const findSettlement = (
  client: Queryable,
  ref: RecordRef,
): Promise<SettlementRow | undefined> => client.queryOptionalRow(getSelectSql(ref), [ref.id])

export const findSettlementId = async (
  client: Queryable,
  { kind, id }: RecordRef,
): Promise<string | null> => {
  if (kind === 'Settlement') return id

  const sql = `SELECT ${SETTLEMENT_ID_SQL[kind]} AS id`
  return (await client.queryRow<{ id: string | null }>(sql, [id])).id
}

/** Serializes the settlement's writes. FOR UPDATE would also block foreign key checks. */
export const lockSettlement = (
  client: Queryable,
  ref: RecordRef,
): Promise<SettlementRow | undefined> =>
  client.queryOptionalRow(`${getSelectSql(ref)} FOR NO KEY UPDATE`, [ref.id])

/** Returns false if the id exists. */
export const insertSettlement = async (
  client: Queryable,
  settlement: Omit<
    SettlementRow,
    'status' | 'progress' | 'cancellationReason' | 'closedAt' | 'settledDate' | 'namesakeIds'
  >,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO settlements (
       id, owner_id, address, search_text, price, currency, target_date, time_zone, holiday_region,
       created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
    [
      settlement.id,
      settlement.ownerId,
      settlement.address,
      toSearchText(settlement.address),
      settlement.price,
      settlement.currency,
      settlement.targetDate,
      settlement.timeZone,
      settlement.holidayRegion,
      settlement.createdAt,
    ],
  )
  return rowCount > 0
}

/** Writes every mutable column, so `settlement` must come from `lockSettlement`. */
export const saveSettlement = async (
  client: Queryable,
  settlement: SettlementRow,
): Promise<void> => {
  await client.execute(
    `UPDATE settlements
     SET owner_id = $2, address = $3, search_text = $4, price = $5, currency = $6,
       target_date = $7, status = $8, progress = $9, cancellation_reason = $10, closed_at = $11,
       holiday_region = $12, settled_date = $13
     WHERE id = $1`,
    [
      settlement.id,
      settlement.ownerId,
      settlement.address,
      toSearchText(settlement.address),
      settlement.price,
      settlement.currency,
      settlement.targetDate,
      settlement.status,
      settlement.progress,
      settlement.cancellationReason,
      settlement.closedAt,
      settlement.holidayRegion,
      settlement.settledDate,
    ],
  )
}

/** Cascades to every record in it, and schedules the removal of its files. */
export const deleteSettlement = async (client: Queryable, settlementId: string): Promise<void> => {
  await client.execute('DELETE FROM settlements WHERE id = $1', [settlementId])
}

/** An unknown zone raises an error, so `client` must not be in a transaction. */
export const isKnownTimeZone = async (client: Queryable, timeZone: string): Promise<boolean> => {
  try {
    await client.execute('SELECT now() AT TIME ZONE $1', [timeZone])
    return true
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE) return false
    throw error
  }
}
