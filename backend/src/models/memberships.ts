import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import { SETTLEMENT_ID_SQL, type RecordRef } from './settlements.js'

export interface MemberRow {
  userId: string
  displayName: string
  role: Role
  joinedAt: Date
  invitedBy: string | null
  isApproved: boolean
}

/** The defaults describe the settlement's creator. */
type NewMembership = Pick<MemberRow, 'userId' | 'role' | 'joinedAt'> &
  Partial<Pick<MemberRow, 'invitedBy' | 'isApproved'>>

/** Every settlement that user `$1` is or was in, once. Each half uses a partial index. */
export const USER_SETTLEMENT_IDS = `SELECT settlement_id FROM memberships WHERE user_id = $1 AND active
  UNION
  SELECT settlement_id FROM memberships WHERE user_id = $1 AND NOT active`

/** The active members of the settlement that holds `ref`, longest-standing first. */
export const selectMembers = (client: Queryable, ref: RecordRef): Promise<MemberRow[]> =>
  client.queryRows(
    `SELECT user_id, get_display_name(user_id) AS display_name, role, joined_at, invited_by,
       is_approved
     FROM memberships
     WHERE settlement_id = ${SETTLEMENT_ID_SQL[ref.kind]} AND active ORDER BY id`,
    [ref.id],
  )

/** The user's current and former settlements, in id order so that callers lock in one order. */
export const selectUserSettlementIds = async (
  client: Queryable,
  userId: string,
): Promise<string[]> => {
  const rows = await client.queryRows<{ settlementId: string }>(
    `${USER_SETTLEMENT_IDS} ORDER BY settlement_id`,
    [userId],
  )
  return rows.map(({ settlementId }) => settlementId)
}

export const insertMembership = async (
  client: Queryable,
  settlementId: string,
  { userId, role, joinedAt, invitedBy = null, isApproved = true }: NewMembership,
): Promise<void> => {
  await client.execute(
    `INSERT INTO memberships (settlement_id, user_id, role, joined_at, invited_by, is_approved)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [settlementId, userId, role, joinedAt, invitedBy, isApproved],
  )
}

export const markMembershipApproved = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    'UPDATE memberships SET is_approved = true WHERE settlement_id = $1 AND user_id = $2 AND active',
    [settlementId, userId],
  )
}

export const deactivateMembership = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    'UPDATE memberships SET active = false WHERE settlement_id = $1 AND user_id = $2 AND active',
    [settlementId, userId],
  )
}

export const isFormerMember = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<boolean> => {
  const rowCount = await client.execute(
    'SELECT FROM memberships WHERE settlement_id = $1 AND user_id = $2 HAVING every(NOT active)',
    [settlementId, userId],
  )
  return rowCount > 0
}

/** The role of the user's current or most recent membership of the settlement that holds `ref`. */
export const findLastRole = async (
  client: Queryable,
  ref: RecordRef,
  userId: string,
): Promise<Role | undefined> => {
  const membership = await client.queryOptionalRow<{ role: Role }>(
    `SELECT role FROM memberships WHERE settlement_id = ${SETTLEMENT_ID_SQL[ref.kind]} AND user_id = $2
     ORDER BY joined_at DESC, id DESC LIMIT 1`,
    [ref.id, userId],
  )
  return membership?.role
}
