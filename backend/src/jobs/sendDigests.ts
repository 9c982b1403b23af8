import type { Dependencies } from '../context.js'
import { composeDigest } from '../mail/digest.js'
import { listDigestLines } from '../mail/digestLines.js'
import { markDigestHandled, selectDigestNotifications } from '../models/digestNotifications.js'
import { deleteMail, markMailSent, type OutboxRow } from '../models/mailOutbox.js'
import {
  hasPendingSummary,
  markSummaryHandled,
  selectOverdueDeadlines,
} from '../models/overdueSummaries.js'
import { findUser } from '../models/users.js'
import { processOutbox, sendOrDiscardMail } from './mailOutbox.js'

const deliverMail = async (
  dependencies: Dependencies,
  row: OutboxRow,
  now: Date,
): Promise<void> => {
  const { database, links } = dependencies
  const { id, userId, isExpedited } = row
  const notifications = await selectDigestNotifications(database.system, userId)
  const hasSummary = await hasPendingSummary(database.system, userId)

  // What was urgent has been read or resolved, so the rest is enqueued again under the hourly limit.
  if (isExpedited && !hasSummary && !notifications.some(({ isUrgent }) => isUrgent)) {
    return deleteMail(database.system, id)
  }

  const overdueDeadlines = hasSummary
    ? await selectOverdueDeadlines(database.system, userId, now)
    : []
  const lines = listDigestLines(notifications, overdueDeadlines, now)
  const user = await findUser(database.system, userId)
  const content = user && composeDigest(links, user, lines)
  if (content) await sendOrDiscardMail(dependencies, row, user.email, content)

  await database.runSystemTransaction(async (transaction) => {
    const eventIds = notifications.map(({ eventId }) => eventId)
    await markDigestHandled(transaction, userId, eventIds)
    // A digest with nothing to send must not count as this hour's email.
    await (content ? markMailSent(transaction, id, now) : deleteMail(transaction, id))
    if (hasSummary) await markSummaryHandled(transaction, userId)
  })
}

/** Sends the digests that are due, each with what is still unread and unresolved by then. */
export const sendDigests = (
  dependencies: Dependencies,
  now: Date,
  signal?: AbortSignal,
): Promise<void> => processOutbox(dependencies, { kinds: ['Digest'], deliverMail }, now, signal)
