import { addMinutes, addSeconds } from 'date-fns'

import type { Dependencies } from '../context.js'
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

/** Calls `deliver` for each due row of `kind`. One that throws is retried with exponential backoff. */
export const processOutbox = async (
  { database, logger }: Dependencies,
  kind: MailKind,
  now: Date,
  deliver: (row: OutboxRow) => Promise<void>,
): Promise<void> => {
  const tryDelivery = async (row: OutboxRow): Promise<boolean> => {
    try {
      await deliver(row)
      return true
    } catch (error) {
      logger.warn('Mail delivery failed', { kind, error: describeError(error) })
      const delaySeconds = Math.min(2 ** row.attemptCount, MAX_RETRY_DELAY_SECONDS)
      await scheduleMailRetry(database.system, row.id, addSeconds(now, delaySeconds))
      return false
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
