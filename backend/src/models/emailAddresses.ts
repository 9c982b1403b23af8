import { addHours } from 'date-fns'
import pg from 'pg'

import { EMAIL_CODE_LIFETIME_HOURS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'
import type { User } from '../schemas/account.js'
import { ApiError } from '../utils/ApiError.js'

export type EmailState = Pick<User, 'email' | 'isEmailConfirmed' | 'pendingEmail'>

interface EmailCode {
  userId: string
  email: string
  code: string
}

const UNIQUE_VIOLATION = '23505'

/** Throws EMAIL_TAKEN if another account has `email`. */
export const saveEmailState = async (
  client: Queryable,
  userId: string,
  { email, isEmailConfirmed, pendingEmail }: EmailState,
): Promise<void> => {
  try {
    await client.execute(
      'UPDATE users SET email = $2, is_email_confirmed = $3, pending_email = $4 WHERE id = $1',
      [userId, email, isEmailConfirmed, pendingEmail],
    )
  } catch (error) {
    const isTaken = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
    throw isTaken ? new ApiError('EMAIL_TAKEN') : error
  }
}

/** Returns the code to send. A valid one for `email` is renewed, so that earlier mail still works. */
export const upsertEmailCode = (
  client: Queryable,
  { userId, email, code }: EmailCode,
  now: Date,
): Promise<Pick<EmailCode, 'code'>> =>
  client.queryRow(
    `INSERT INTO email_codes AS stored (user_id, email, code, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET email = $2, expires_at = $4,
       code = CASE WHEN stored.email = $2 AND stored.expires_at > $5 THEN stored.code ELSE $3 END
     RETURNING code`,
    [userId, email, code, addHours(now, EMAIL_CODE_LIFETIME_HOURS), now],
  )

export const isEmailCodeValid = async (
  client: Queryable,
  { userId, email, code }: EmailCode,
  now: Date,
): Promise<boolean> => {
  const rowCount = await client.execute(
    'SELECT FROM email_codes WHERE user_id = $1 AND email = $2 AND code = $3 AND expires_at > $4',
    [userId, email, code, now],
  )
  return rowCount > 0
}
