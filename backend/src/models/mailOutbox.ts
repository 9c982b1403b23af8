import { subMinutes } from 'date-fns'

import { LATE_MAIL_MINUTES, REFUSED_MAIL_RETRY_HOURS } from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'

export const ACCOUNT_MAIL_KINDS = [
  'PasswordReset',
  'EmailConfirmation',
  'EmailChangeRequested',
  'EmailChanged',
] as const
export type AccountMailKind = (typeof ACCOUNT_MAIL_KINDS)[number]
export type MailKind = AccountMailKind | 'Digest'

export interface OutboxRow<Kind extends MailKind = MailKind> {
  id: string
  userId: string
  kind: Kind
  /** Null for the address that the account has at send time. */
  recipient: string | null
  attemptCount: number
  isExpedited: boolean
  /** The server has refused it for `REFUSED_MAIL_RETRY_HOURS`, and has since accepted other mail. */
  isLastAttempt: boolean
}

interface MailFailure {
  failedAt: Date
  retryAt: Date
  isAboutMailbox: boolean
  isUnknownRefusal: boolean
}

const LAST_SENT_AT = '(SELECT max(sent_at) FROM mail_outbox)'

export const enqueueAccountMail = async (
  client: Queryable,
  { userId, kind, recipient }: { userId: string; kind: AccountMailKind; recipient: string },
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO mail_outbox (user_id, kind, recipient, next_attempt_at, created_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [userId, kind, recipient, now],
  )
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

/** Leases due rows until `leaseEnd`, so that no transaction stays open during SMTP. */
export const claimDueMail = <Kind extends MailKind>(
  client: Queryable,
  claim: { kinds: readonly Kind[]; now: Date; leaseEnd: Date; limit: number },
): Promise<OutboxRow<Kind>[]> =>
  client.queryRows(
    `UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = $3
     WHERE id = ANY (ARRAY(
       SELECT id FROM mail_outbox
       WHERE kind = ANY ($1) AND sent_at IS NULL AND next_attempt_at <= $2
       ORDER BY kind, next_attempt_at LIMIT $4 FOR UPDATE SKIP LOCKED
     ))
     RETURNING id, user_id, kind, recipient, attempt_count, is_expedited,
       (refused_since + interval '${REFUSED_MAIL_RETRY_HOURS} hours' < ${LAST_SENT_AT}) IS TRUE
         AS is_last_attempt`,
    [claim.kinds, claim.now, claim.leaseEnd, claim.limit],
  )

export const markMailSent = async (client: Queryable, id: string, now: Date): Promise<void> => {
  await client.execute('UPDATE mail_outbox SET sent_at = $2 WHERE id = $1', [id, now])
}

export const scheduleMailRetry = async (
  client: Queryable,
  id: string,
  { failedAt, retryAt, isAboutMailbox, isUnknownRefusal }: MailFailure,
): Promise<void> => {
  await client.execute(
    `UPDATE mail_outbox
     SET next_attempt_at = $3,
       failing_since = CASE WHEN NOT $4 THEN coalesce(failing_since, $2) END,
       refused_since = CASE WHEN $5 THEN coalesce(refused_since, $2) END
     WHERE id = $1`,
    [id, failedAt, retryAt, isAboutMailbox, isUnknownRefusal],
  )
}

export const deleteMail = async (client: Queryable, id: string): Promise<void> => {
  await client.execute('DELETE FROM mail_outbox WHERE id = $1', [id])
}

/**
 * Whether mail has been due, or failing, for `LATE_MAIL_MINUTES`. A full mailbox does not count, and
 * neither does a refusal of unknown cause once the server has accepted other mail.
 */
export const hasLateMail = async (client: Queryable, now: Date): Promise<boolean> => {
  const rowCount = await client.execute(
    `SELECT FROM mail_outbox
     WHERE sent_at IS NULL AND least(next_attempt_at, failing_since) <= $1
       AND (refused_since < ${LAST_SENT_AT}) IS NOT TRUE
     LIMIT 1`,
    [subMinutes(now, LATE_MAIL_MINUTES)],
  )
  return rowCount > 0
}
