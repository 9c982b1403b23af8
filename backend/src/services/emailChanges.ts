import type { Transaction } from '../database/database.js'
import type { Queryable } from '../database/queryable.js'
import { saveEmailState, type EmailState } from '../models/emailAddresses.js'
import { publishLiveMessage } from '../models/events.js'
import { deleteUnsentResetMail, enqueueAccountMail } from '../models/mailOutbox.js'
import { deleteResetTokens } from '../models/resetTokens.js'
import type { UserRow } from '../models/users.js'
import { getUnconfirmedEmail } from '../rules/accounts.js'

export const revokeResetAccess = async (
  transaction: Transaction,
  userId: string,
): Promise<void> => {
  await deleteResetTokens(transaction, userId)
  await deleteUnsentResetMail(transaction, userId)
}

/** Does nothing unless an address of `user` awaits confirmation. */
export const enqueueConfirmationMail = async (
  client: Queryable,
  user: UserRow,
  now: Date,
): Promise<void> => {
  const recipient = getUnconfirmedEmail(user)
  if (!recipient) return

  await enqueueAccountMail(client, { userId: user.id, kind: 'EmailConfirmation', recipient }, now)
}

/** `user` must be locked. An address that is replaced is told, and its reset tokens end. */
export const changeEmailState = async (
  transaction: Transaction,
  user: UserRow,
  changes: Partial<EmailState>,
  now: Date,
): Promise<UserRow> => {
  const { id: userId, email: oldEmail } = user
  const changedUser = { ...user, ...changes }
  await saveEmailState(transaction, userId, changedUser)

  if (changedUser.email !== oldEmail) {
    await revokeResetAccess(transaction, userId)
    await enqueueAccountMail(
      transaction,
      { userId, kind: 'EmailChanged', recipient: oldEmail },
      now,
    )
  }
  await publishLiveMessage(transaction, [userId], { type: 'AccountChanged' })
  return changedUser
}
