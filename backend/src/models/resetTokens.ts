import type { Queryable } from '../database/queryable.js'

export const insertResetToken = async (
  client: Queryable,
  tokenHash: string,
  userId: string,
  expiresAt: Date,
): Promise<void> => {
  await client.execute(
    'INSERT INTO reset_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  )
}

/** Deletes the token and returns its user, unless it is unknown, used or expired. */
export const consumeResetToken = (
  client: Queryable,
  tokenHash: string,
  now: Date,
): Promise<{ userId: string } | undefined> =>
  client.queryOptionalRow(
    'DELETE FROM reset_tokens WHERE token_hash = $1 AND expires_at > $2 RETURNING user_id',
    [tokenHash, now],
  )

export const deleteResetTokens = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute('DELETE FROM reset_tokens WHERE user_id = $1', [userId])
}
