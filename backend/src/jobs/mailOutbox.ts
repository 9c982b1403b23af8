import { addMinutes, addSeconds } from 'date-fns'

import type { Dependencies } from '../context.js'
import { parseMailRefusal, type Mail } from '../mail/mailer.js'
import {
  claimDueMail,
  scheduleMailRetry,
  type MailKind,
  type OutboxRow,
} from '../models/mailOutbox.js'
import { describeError } from '../utils/logger.js'

const CONCURRENT_MAIL_COUNT = 5
const MAX_BATCHES_PER_RUN = 50
/** Longer than an SMTP exchange can last. Mail claimed by a process that died is then sent again. */
const LEASE_MINUTES = 5
const MAX_RETRY_DELAY_SECONDS = 600

/** Resolves also when the SMTP server refuses `mail` permanently, since no retry can deliver it. */
export const sendOrDiscardMail = async (
  { mailer, logger }: Dependencies,
  mail: Mail,
): Promise<void> => {
  try {
    await mailer.sendMail(mail)
  } catch (error) {
    const refusal = parseMailRefusal(error)
    if (!refusal?.isPermanent) throw error
    logger.warn('Mail discarded', { refusal })
  }
}

/** Calls `deliverMail` for each due row of `kind`. One that throws is retried with exponential backoff. */
export const processOutbox = async (
  { database, logger }: Dependencies,
  kind: MailKind,
  now: Date,
  deliverMail: (row: OutboxRow) => Promise<void>,
): Promise<void> => {
  /** Returns false during an outage, when the rest of the queue would fail too. */
  const tryDelivery = async (row: OutboxRow): Promise<boolean> => {
    try {
      await deliverMail(row)
      return true
    } catch (error) {
      const refusal = parseMailRefusal(error)
      logger.warn('Mail delivery failed', { kind, refusal, error: describeError(error) })
      const delaySeconds = Math.min(2 ** row.attemptCount, MAX_RETRY_DELAY_SECONDS)
      await scheduleMailRetry(database.system, row.id, addSeconds(now, delaySeconds))
      return refusal !== undefined
    }
  }

  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
    // Each earlier batch of this run may have taken a whole lease since `now`.
    const leaseEnd = addMinutes(now, LEASE_MINUTES * (batchIndex + 1))
    const claim = { kind, now, leaseEnd, limit: CONCURRENT_MAIL_COUNT }
    const results = await Promise.all((await claimDueMail(database.system, claim)).map(tryDelivery))
    if (!results.includes(true)) return
  }
}
