import { addHours } from 'date-fns'

import { SESSION_IDLE_DAYS, SESSION_LIFETIME_DAYS } from '../config/durations.js'
import { MAX_SESSIONS_PER_USER } from '../config/limits.js'
import type { Queryable } from '../database/queryable.js'

export interface Identity {
  userId: string
  sessionId: string
}

const getIdleExpiry = (now: Date): Date => addHours(now, SESSION_IDLE_DAYS * 24)

export const insertSession = (
  client: Queryable,
  userId: string,
  refreshTokenHash: string,
  now: Date,
): Promise<Identity> =>
  client.queryRow(
    `INSERT INTO sessions (user_id, refresh_token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING id AS session_id, user_id`,
    [userId, refreshTokenHash, now, getIdleExpiry(now)],
  )

/** Restarts the idle period. Returns undefined if the session has ended. */
export const extendSession = (
  client: Queryable,
  refreshTokenHash: string,
  now: Date,
): Promise<Identity | undefined> =>
  client.queryOptionalRow(
    `UPDATE sessions SET expires_at = least($3, created_at + make_interval(hours => $4))
     WHERE refresh_token_hash = $1 AND expires_at > $2 RETURNING id AS session_id, user_id`,
    [refreshTokenHash, now, getIdleExpiry(now), SESSION_LIFETIME_DAYS * 24],
  )

export const isSessionLive = async (
  client: Queryable,
  sessionId: string,
  now: Date,
): Promise<boolean> => {
  const rowCount = await client.execute('SELECT FROM sessions WHERE id = $1 AND expires_at > $2', [
    sessionId,
    now,
  ])
  return rowCount > 0
}

export const selectEndedSessionIds = async (
  client: Queryable,
  sessionIds: string[],
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM sessions WHERE id = ANY ($1)',
    [sessionIds],
  )
  return rows.map(({ id }) => id)
}

export const deleteSession = async (client: Queryable, sessionId: string): Promise<void> => {
  await client.execute('DELETE FROM sessions WHERE id = $1', [sessionId])
}

/** Ends the least recently used sessions. Refusing the new one would lock the user out. */
export const deleteSessionsOverLimit = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(
    `DELETE FROM sessions WHERE id = ANY (ARRAY(
       SELECT id FROM sessions WHERE user_id = $1
       ORDER BY expires_at DESC OFFSET ${MAX_SESSIONS_PER_USER}
     ))`,
    [userId],
  )
}

export const deleteUserSessions = async (
  client: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> => {
  await client.execute('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    keptSessionId,
  ])
}
