import type { Queryable } from '../database/queryable.js'
import type { UpdateUserBody, User } from '../schemas/account.js'

export interface UserRow extends User {
  passwordHash: string
}

const USER_COLUMNS = `id, email, is_email_confirmed, pending_email, display_name, password_hash,
  push_opt_in, email_opt_in, notif_prefs, created_at,
  (SELECT max(version COLLATE "C") FROM consents WHERE user_id = users.id AND kind = 'Terms')
    AS accepted_legal_version`
const SELECT_USER = `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`

/** Returns undefined if the email is taken. */
export const insertUser = (
  client: Queryable,
  user: Pick<UserRow, 'email' | 'displayName' | 'passwordHash' | 'createdAt'>,
): Promise<UserRow | undefined> =>
  client.queryOptionalRow(
    `INSERT INTO users (email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${USER_COLUMNS}`,
    [user.email, user.displayName, user.passwordHash, user.createdAt],
  )

export const findUser = (client: Queryable, userId: string): Promise<UserRow | undefined> =>
  client.queryOptionalRow(SELECT_USER, [userId])

/** Serializes the account's changes, so that none follows its deletion or a password reset. */
export const lockUser = (client: Queryable, userId: string): Promise<UserRow | undefined> =>
  client.queryOptionalRow(`${SELECT_USER} FOR NO KEY UPDATE`, [userId])

export const lockUserByResetToken = (
  client: Queryable,
  tokenHash: string,
): Promise<UserRow | undefined> =>
  client.queryOptionalRow(
    `SELECT ${USER_COLUMNS} FROM users
     WHERE id = (SELECT user_id FROM reset_tokens WHERE token_hash = $1) AND deleted_at IS NULL
     FOR NO KEY UPDATE`,
    [tokenHash],
  )

export const findUserByEmail = (client: Queryable, email: string): Promise<UserRow | undefined> =>
  client.queryOptionalRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email])

export const saveUserSettings = (
  client: Queryable,
  userId: string,
  changes: UpdateUserBody,
): Promise<UserRow> =>
  client.queryRow(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
       push_opt_in = coalesce($3, push_opt_in),
       email_opt_in = coalesce($4, email_opt_in),
       notif_prefs = notif_prefs || $5
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, changes.displayName, changes.pushOptIn, changes.emailOptIn, changes.notifPrefs ?? {}],
  )

export const savePasswordHash = async (
  client: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> => {
  await client.execute('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash])
}

/** Leaves only the id, which shared records refer to. */
export const eraseUser = async (client: Queryable, userId: string, now: Date): Promise<void> => {
  for (const table of [
    'sessions',
    'reset_tokens',
    'email_codes',
    'password_submissions',
    'property_address_failures',
    'consents',
    'saved_checklists',
    'checklist_submissions',
    'idempotency_keys',
    'recent_uploads',
    'mail_outbox',
    'overdue_summaries',
  ]) {
    await client.execute(`DELETE FROM ${table} WHERE user_id = $1`, [userId])
  }
  await client.execute(
    `UPDATE users
     SET email = NULL, pending_email = NULL, display_name = NULL, password_hash = NULL,
       push_opt_in = false, email_opt_in = false, notif_prefs = DEFAULT, deleted_at = $2
     WHERE id = $1`,
    [userId, now],
  )
}
