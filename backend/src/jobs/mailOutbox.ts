import { setTimeout } from 'node:timers/promises'

import { addMinutes, addSeconds, differenceInSeconds } from 'date-fns'

import { MAIL_LEASE_MINUTES } from '../config/durations.js'
import type { Dependencies } from '../context.js'
import type { MailContent } from '../mail/mailContent.js'
import { parseMailRefusal } from '../mail/refusals.js'
import {
  claimDueMail,
  scheduleMailRetry,
  type MailKind,
  type OutboxRow,
} from '../models/mailOutbox.js'
import { describeError } from '../utils/logger.js'

interface MailQueue<Kind extends MailKind> {
  kinds: readonly Kind[]
  /** Sends the mail, and marks `row` sent or deletes it. If it throws, `row` is retried. */
  deliverMail: (dependencies: Dependencies, row: OutboxRow<Kind>, now: Date) => Promise<void>
}

const MAX_WORKER_COUNT = 10
const POLL_INTERVAL_MS = 1000
const MAX_RETRY_DELAY_SECONDS = 600

/** Resolves also when the mailbox `to` is refused permanently, since no retry can deliver to it. */
export const sendOrDiscardMail = async (
  { mailer, logger }: Dependencies,
  { id: mailId, isLastAttempt }: OutboxRow,
  to: string,
  content: MailContent,
): Promise<void> => {
  try {
    await mailer.sendMail(to, content)
  } catch (error) {
    const refusal = parseMailRefusal(error)
    const isUndeliverable =
      refusal?.cause === 'Mailbox' || (refusal?.cause === 'Unknown' && isLastAttempt)
    if (!isUndeliverable || !refusal.isPermanent) throw error
    logger.warn('Mail discarded', { mailId, refusal })
  }
}

/** Returns false after a failure that the rest of the queue may share, such as an outage. */
const tryDelivery = async <Kind extends MailKind>(
  dependencies: Dependencies,
  { deliverMail }: MailQueue<Kind>,
  row: OutboxRow<Kind>,
  getTime: () => Date,
): Promise<boolean> => {
  try {
    await deliverMail(dependencies, row, getTime())
    return true
  } catch (error) {
    const { database, logger } = dependencies
    const refusal = parseMailRefusal(error)
    logger.warn('Mail delivery failed', {
      mailId: row.id,
      kind: row.kind,
      refusal,
      error: describeError(error),
    })

    const failedAt = getTime()
    const retryAt = addSeconds(failedAt, Math.min(2 ** row.attemptCount, MAX_RETRY_DELAY_SECONDS))
    const isAboutMailbox = refusal?.cause === 'Mailbox'
    const isUnknownRefusal = refusal?.cause === 'Unknown' && refusal.isPermanent
    await scheduleMailRetry(database.system, row.id, {
      failedAt,
      retryAt,
      isAboutMailbox,
      isUnknownRefusal,
    })
    return isAboutMailbox
  }
}

/**
 * Delivers the due mail of `queue`, and resolves once none is in flight. Until then it keeps
 * claiming what becomes due, so a slow message occupies only its own worker. The run's clock starts
 * at `now`. Nothing is claimed after `signal` aborts.
 */
export const processOutbox = async <Kind extends MailKind>(
  dependencies: Dependencies,
  queue: MailQueue<Kind>,
  now: Date,
  signal?: AbortSignal,
): Promise<void> => {
  const { database, logger, getNow } = dependencies
  const workers = new Set<Promise<void>>()
  const startedAt = getNow()
  const getTime = (): Date => addSeconds(now, differenceInSeconds(getNow(), startedAt))

  // A database failure must not end the run while mail is in flight. The lease retries its row.
  const logFailure = (error: unknown): void => {
    logger.error('Mail outbox failed', { error: describeError(error) })
  }

  const claimRows = async (limit: number): Promise<OutboxRow<Kind>[]> => {
    if (signal?.aborted) return []
    const claimedAt = getTime()
    const leaseEnd = addMinutes(claimedAt, MAIL_LEASE_MINUTES)
    return claimDueMail(database.system, { kinds: queue.kinds, now: claimedAt, leaseEnd, limit })
  }

  const runWorker = async (firstRow: OutboxRow<Kind>): Promise<void> => {
    let row: OutboxRow<Kind> | undefined = firstRow
    while (row && (await tryDelivery(dependencies, queue, row, getTime))) {
      row = (await claimRows(1))[0]
    }
  }

  const startWorkers = async (): Promise<void> => {
    for (const row of await claimRows(MAX_WORKER_COUNT - workers.size)) {
      const worker = runWorker(row)
        .catch(logFailure)
        .finally(() => workers.delete(worker))
      workers.add(worker)
    }
  }

  await startWorkers()
  while (workers.size > 0) {
    await Promise.race([Promise.all(workers), setTimeout(POLL_INTERVAL_MS, null, { ref: false })])
    if (workers.size > 0) await startWorkers().catch(logFailure)
  }
}
