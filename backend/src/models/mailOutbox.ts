import { addSeconds } from 'date-fns'

import { DIGEST_DELAY_SECONDS, DIGEST_INTERVAL_MINUTES } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'

export type MailKind = 'PasswordReset' | 'Digest'

export interface OutboxRow {
  id: string
  userId: string
  attemptCount: number
}

/** One statement for known and unknown emails, so that timing does not tell them apart. */
export const enqueueResetMail = async (
  client: Queryable,
  email: string,
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO mail_outbox (user_id, kind, next_attempt_at, created_at)
     SELECT id, 'PasswordReset', $2, $2 FROM users WHERE email = $1`,
    [email, now],
  )
}

export const deleteUnsentResetMail = async (client: Queryable, userId: string): Promise<void> => {
  await client.execute(
    "DELETE FROM mail_outbox WHERE user_id = $1 AND kind = 'PasswordReset' AND sent_at IS NULL",
    [userId],
  )
}

/**
 * Enqueues a digest for each user who has pending notifications and no unsent digest. It groups
 * instead of joining: a join planned while the outbox is empty would rescan it for every user.
 */
export const enqueueDigests = async (client: Queryable, now: Date): Promise<void> => {
  await client.execute(
    `INSERT INTO mail_outbox (user_id, kind, created_at, next_attempt_at)
     SELECT user_id, 'Digest', $1, greatest($2, max(sent_at) + make_interval(mins => $3))
     FROM (
       SELECT user_id, 'Notification' AS source, NULL AS sent_at FROM notifications
       WHERE is_digest_pending AND read_at IS NULL
       UNION ALL
       SELECT user_id, 'Digest', sent_at FROM mail_outbox
       WHERE kind = 'Digest'
         AND (sent_at IS NULL OR sent_at > $1::timestamptz - make_interval(mins => $3))
     ) AS candidates
     GROUP BY user_id
     HAVING bool_or(source = 'Notification') AND NOT bool_or(source = 'Digest' AND sent_at IS NULL)
     ORDER BY user_id
     ON CONFLICT DO NOTHING`,
    [now, addSeconds(now, DIGEST_DELAY_SECONDS), DIGEST_INTERVAL_MINUTES],
  )
}

/** Leases due rows until `leaseEnd`, so that no transaction stays open during SMTP. */
export const claimDueMail = (
  client: Queryable,
  claim: { kind: MailKind; now: Date; leaseEnd: Date; limit: number },
): Promise<OutboxRow[]> =>
  client.queryRows(
    `UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = $3
     WHERE id = ANY (ARRAY(
       SELECT id FROM mail_outbox WHERE kind = $1 AND sent_at IS NULL AND next_attempt_at <= $2
       ORDER BY next_attempt_at LIMIT $4 FOR UPDATE SKIP LOCKED
     ))
     RETURNING id, user_id, attempt_count`,
    [claim.kind, claim.now, claim.leaseEnd, claim.limit],
  )

export const markMailSent = async (client: Queryable, id: string, now: Date): Promise<void> => {
  await client.execute('UPDATE mail_outbox SET sent_at = $2 WHERE id = $1', [id, now])
}

export const scheduleMailRetry = async (
  client: Queryable,
  id: string,
  retryAt: Date,
): Promise<void> => {
  await client.execute('UPDATE mail_outbox SET next_attempt_at = $2 WHERE id = $1', [id, retryAt])
}

export const deleteMail = async (client: Queryable, id: string): Promise<void> => {
  await client.execute('DELETE FROM mail_outbox WHERE id = $1', [id])
}
