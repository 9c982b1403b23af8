import type { Dependencies } from '../context.js'
import { composeDigest } from '../mail/digest.js'
import { markDigestHandled, selectDigestNotifications } from '../models/digestNotifications.js'
import { deleteMail, enqueueDigests, markMailSent } from '../models/mailOutbox.js'
import { findUser } from '../models/users.js'
import { processOutbox, sendOrDiscardMail } from './mailOutbox.js'

/** Enqueues a digest for each user with new notifications, and sends the digests that are due. */
export const sendDigests = async (dependencies: Dependencies, now: Date): Promise<void> => {
  const { database } = dependencies
  await enqueueDigests(database.system, now)

  await processOutbox(dependencies, 'Digest', now, async ({ id, userId }) => {
    const user = await findUser(database.system, userId)
    const notifications = await selectDigestNotifications(database.system, userId)
    const mail = user && composeDigest(user, notifications, now)
    if (mail) await sendOrDiscardMail(dependencies, mail)

    await database.runSystemTransaction(async (transaction) => {
      const eventIds = notifications.map(({ eventId }) => eventId)
      await markDigestHandled(transaction, userId, eventIds)
      // A digest with nothing to send must not count as this hour's email.
      await (mail ? markMailSent(transaction, id, now) : deleteMail(transaction, id))
    })
  })
}
