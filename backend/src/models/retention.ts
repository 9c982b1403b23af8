import { subDays, subHours } from 'date-fns'

import {
  EXPIRED_INVITE_RETENTION_DAYS,
  IDEMPOTENCY_KEY_RETENTION_DAYS,
  MAIL_RETENTION_DAYS,
} from '../config/durations.js'
import { RECENT_UPLOAD_HOURS } from '../config/transfers.js'
import type { Queryable } from '../database/queryable.js'

const EXPIRING_TABLES = [
  'sessions',
  'reset_tokens',
  'email_codes',
  'password_submissions',
  'property_address_failures',
]

export const deleteExpiredRows = async (client: Queryable, now: Date): Promise<void> => {
  for (const table of EXPIRING_TABLES) {
    await client.execute(`DELETE FROM ${table} WHERE expires_at <= $1`, [now])
  }
  await client.execute('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()])
  await client.execute('DELETE FROM invites WHERE expires_at <= $1', [
    subDays(now, EXPIRED_INVITE_RETENTION_DAYS),
  ])
  await client.execute('DELETE FROM mail_outbox WHERE coalesce(sent_at, created_at) <= $1', [
    subDays(now, MAIL_RETENTION_DAYS),
  ])
  await client.execute('DELETE FROM recent_uploads WHERE updated_at <= $1', [
    subHours(now, RECENT_UPLOAD_HOURS),
  ])
  await client.execute('DELETE FROM overdue_summaries WHERE summary_date <= $1::timestamptz', [
    subDays(now, MAIL_RETENTION_DAYS),
  ])
  await client.execute('DELETE FROM idempotency_keys WHERE created_at <= $1', [
    subDays(now, IDEMPOTENCY_KEY_RETENTION_DAYS),
  ])
}
