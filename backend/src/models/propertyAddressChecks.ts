import { addHours } from 'date-fns'

import { PROPERTY_ADDRESS_LOCKOUT_HOURS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'
import { USER_SETTLEMENT_IDS } from './memberships.js'

/** Includes former settlements, because the user's export holds what they wrote and uploaded there. */
export const selectPropertyAddresses = (
  client: Queryable,
  userId: string,
): Promise<{ address: string }[]> =>
  client.queryRows(`SELECT address FROM settlements WHERE id IN (${USER_SETTLEMENT_IDS})`, [userId])

export const countAddressFailures = async (
  client: Queryable,
  userId: string,
  now: Date,
): Promise<number> => {
  const row = await client.queryOptionalRow<{ failureCount: number }>(
    'SELECT failure_count FROM property_address_failures WHERE user_id = $1 AND expires_at > $2',
    [userId, now],
  )
  return row?.failureCount ?? 0
}

export const saveAddressFailureCount = async (
  client: Queryable,
  userId: string,
  failureCount: number,
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO property_address_failures (user_id, failure_count, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET failure_count = $2, expires_at = $3`,
    [userId, failureCount, addHours(now, PROPERTY_ADDRESS_LOCKOUT_HOURS)],
  )
}
