import { MAX_PAGE_SIZE } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'
import type { Invite } from '../schemas/invites.js'

export type NewInvite = Omit<Invite, 'url'>

export interface InviteRow extends NewInvite {
  createdBy: string
  creatorName: string | null
  /** The creator and each later owner, all of whom could read the code. */
  disclosedTo: string[]
  usedBy: string | null
  cancelledAt: Date | null
  revokedUserIds: string[]
}

const INVITE_COLUMNS = `code, settlement_id, role, expires_at, created_by,
  get_display_name(created_by) AS creator_name, disclosed_to, used_by, cancelled_at, revoked_user_ids`

/** Matches the open invites of the settlement $1 at the time $2. */
const OPEN_INVITES_SQL =
  'settlement_id = $1 AND expires_at > $2 AND used_by IS NULL AND cancelled_at IS NULL'

/** Returns false if the code exists. */
export const insertInvite = async (
  client: Queryable,
  { code, settlementId, role, expiresAt }: NewInvite,
  createdBy: string,
  submissionId: string,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO invites
       (code, settlement_id, role, expires_at, created_by, disclosed_to, submission_id)
     VALUES ($1, $2, $3, $4, $5, ARRAY[$5::uuid], $6) ON CONFLICT DO NOTHING`,
    [code, settlementId, role, expiresAt, createdBy, submissionId],
  )
  return rowCount > 0
}

export const findInvite = (client: Queryable, code: string): Promise<InviteRow | undefined> =>
  client.queryOptionalRow(`SELECT ${INVITE_COLUMNS} FROM invites WHERE code = $1`, [code])

/** The newest invite that the form `submissionId` created. */
export const findSubmittedInvite = (
  client: Queryable,
  settlementId: string,
  submissionId: string,
): Promise<InviteRow | undefined> =>
  client.queryOptionalRow(
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE settlement_id = $1 AND submission_id = $2
     ORDER BY cancelled_at DESC NULLS FIRST LIMIT 1`,
    [settlementId, submissionId],
  )

export const selectOpenInvites = (
  client: Queryable,
  settlementId: string,
  now: Date,
): Promise<InviteRow[]> =>
  client.queryRows(
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE ${OPEN_INVITES_SQL}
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

export const markInviteCancelled = async (
  client: Queryable,
  code: string,
  now: Date,
): Promise<void> => {
  await client.execute('UPDATE invites SET cancelled_at = $2 WHERE code = $1', [code, now])
}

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

/** Cancels the open invites whose codes the user has seen as an owner, and returns them. */
export const cancelDisclosedInvites = (
  client: Queryable,
  settlementId: string,
  userId: string,
  now: Date,
): Promise<InviteRow[]> =>
  client.queryRows(
    `UPDATE invites SET cancelled_at = $2 WHERE ${OPEN_INVITES_SQL} AND $3 = ANY (disclosed_to)
     RETURNING ${INVITE_COLUMNS}`,
    [settlementId, now, userId],
  )

/** Makes the open invites refuse `userId`, who is a current or former member. */
export const excludeFromOpenInvites = async (
  client: Queryable,
  settlementId: string,
  userId: string,
  now: Date,
): Promise<void> => {
  await client.execute(
    `UPDATE invites SET revoked_user_ids = revoked_user_ids || $3::uuid
     WHERE ${OPEN_INVITES_SQL} AND $3 <> ALL (revoked_user_ids)
       AND EXISTS (SELECT FROM memberships WHERE settlement_id = $1 AND user_id = $3)`,
    [settlementId, now, userId],
  )
}
