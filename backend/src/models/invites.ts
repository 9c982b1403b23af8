import { MAX_PAGE_SIZE } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'
import type { Invite } from '../schemas/invites.js'

export interface InviteRow extends Invite {
  createdBy: string
  creatorName: string | null
  usedBy: string | null
}

const INVITE_COLUMNS = `code, settlement_id, role, expires_at, created_by,
  get_display_name(created_by) AS creator_name, used_by`

/** Returns false if the code exists. */
export const insertInvite = async (
  client: Queryable,
  { code, settlementId, role, expiresAt }: Invite,
  createdBy: string,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO invites (code, settlement_id, role, expires_at, created_by, disclosed_to)
     VALUES ($1, $2, $3, $4, $5, ARRAY[$5::uuid]) ON CONFLICT DO NOTHING`,
    [code, settlementId, role, expiresAt, createdBy],
  )
  return rowCount > 0
}

export const findInvite = (client: Queryable, code: string): Promise<InviteRow | undefined> =>
  client.queryOptionalRow(`SELECT ${INVITE_COLUMNS} FROM invites WHERE code = $1`, [code])

export const selectOpenInvites = (
  client: Queryable,
  settlementId: string,
  now: Date,
): Promise<InviteRow[]> =>
  client.queryRows(
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE settlement_id = $1 AND expires_at > $2 AND used_by IS NULL
     ORDER BY expires_at DESC LIMIT ${MAX_PAGE_SIZE}`,
    [settlementId, now],
  )

export const markInviteUsed = async (
  client: Queryable,
  code: string,
  userId: string,
): Promise<void> => {
  await client.execute('UPDATE invites SET used_by = $2 WHERE code = $1', [code, userId])
}

/** Returns false if the invite is used or already deleted. */
export const deleteUnusedInvite = async (client: Queryable, code: string): Promise<boolean> =>
  (await client.execute('DELETE FROM invites WHERE code = $1 AND used_by IS NULL', [code])) > 0

export const markInvitesDisclosed = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    `UPDATE invites SET disclosed_to = disclosed_to || $2::uuid
     WHERE settlement_id = $1 AND used_by IS NULL AND $2 <> ALL (disclosed_to)`,
    [settlementId, userId],
  )
}

export const deleteDisclosedInvites = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  await client.execute(
    'DELETE FROM invites WHERE settlement_id = $1 AND used_by IS NULL AND $2 = ANY (disclosed_to)',
    [settlementId, userId],
  )
}
