import { addHours } from 'date-fns'

import { RESUBMISSION_HOURS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'

interface PasswordSubmissionRow {
  userId: string
  idHash: string
  revision: number
}

/** Waits for any other attempt of the same form, and then for the lock of its account. */
export const lockPasswordSubmission = async (
  client: Queryable,
  idHash: string,
  now: Date,
): Promise<PasswordSubmissionRow | undefined> => {
  await client.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [idHash])
  await client.execute(
    `SELECT FROM users WHERE id IN (SELECT user_id FROM password_submissions WHERE id_hash = $1)
     FOR NO KEY UPDATE`,
    [idHash],
  )
  return client.queryOptionalRow(
    `SELECT user_id, id_hash, revision FROM password_submissions
     WHERE id_hash = $1 AND expires_at > $2`,
    [idHash, now],
  )
}

export const insertPasswordSubmission = async (
  client: Queryable,
  { userId, idHash, revision }: PasswordSubmissionRow,
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO password_submissions (user_id, id_hash, revision, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [userId, idHash, revision, addHours(now, RESUBMISSION_HOURS)],
  )
}

export const deletePasswordSubmission = async (
  client: Queryable,
  userId: string,
): Promise<void> => {
  await client.execute('DELETE FROM password_submissions WHERE user_id = $1', [userId])
}
