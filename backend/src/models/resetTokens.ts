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

/** Returns false for a token that is unknown, used or expired. */
export const isResetTokenValid = async (
  client: Queryable,
  tokenHash: string,
  now: Date,
): Promise<boolean> => {
  const rowCount = await client.execute(
    'SELECT FROM reset_tokens WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  )
  return rowCount > 0
}

export const deleteResetTokens = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute('DELETE FROM reset_tokens WHERE user_id = $1', [userId])
}
