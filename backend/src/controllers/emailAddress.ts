import type { UserContext } from '../context.js'
import { isEmailCodeValid } from '../models/emailAddresses.js'
import { enqueueAccountMail } from '../models/mailOutbox.js'
import { getUnconfirmedEmail } from '../rules/accounts.js'
import type { ChangeEmailBody, User } from '../schemas/account.js'
import { loadAccount, lockAccount, runPasswordTransaction } from '../services/accountChecks.js'
import {
  changeEmailState,
  enqueueConfirmationMail,
  revokeResetAccess,
} from '../services/emailChanges.js'
import { ApiError } from '../utils/ApiError.js'

/**
 * An unconfirmed address may be a stranger's, so it is replaced at once. A confirmed one stays until
 * the new one is confirmed, so that a typing error cannot lose the account.
 */
export const changeEmail = async (
  context: UserContext,
  { email, password }: ChangeEmailBody,
): Promise<User> => {
  const { rateLimiter, userId, getNow } = context
  await rateLimiter.countAttempt({ emailChangesPerUser: userId })

  return runPasswordTransaction(context, password, async (transaction, user) => {
    if (email === (user.pendingEmail ?? user.email)) return user

    const pendingEmail = email === user.email ? null : email
    const changes = user.isEmailConfirmed ? { pendingEmail } : { email }
    const changedUser = await changeEmailState(transaction, user, changes, getNow())
    await enqueueConfirmationMail(transaction, changedUser, getNow())

    if (changedUser.pendingEmail) {
      await revokeResetAccess(transaction, userId)
      const mail = { userId, kind: 'EmailChangeRequested', recipient: user.email } as const
      await enqueueAccountMail(transaction, mail, getNow())
    }
    return changedUser
  })
}

export const cancelEmailChange = ({ database, userId, getNow }: UserContext): Promise<User> =>
  database.runSystemTransaction(async (transaction) => {
    const user = await lockAccount(transaction, userId)
    return changeEmailState(transaction, user, { pendingEmail: null }, getNow())
  })

export const resendEmailConfirmation = async ({
  database,
  rateLimiter,
  userId,
  getNow,
}: UserContext): Promise<void> => {
  await rateLimiter.countAttempt({ confirmationEmailsPerUser: userId })
  const user = await loadAccount(database.system, userId)
  await enqueueConfirmationMail(database.system, user, getNow())
}

/** Needs the account's session, so that the stranger at a mistyped address cannot confirm it. */
export const confirmEmail = (
  { database, rateLimiter, userId, getNow }: UserContext,
  code: string,
): Promise<User> =>
  rateLimiter.limitFailures({ wrongEmailCodesPerUser: userId }, 'EMAIL_CODE_INVALID', () =>
    database.runSystemTransaction(async (transaction) => {
      const user = await lockAccount(transaction, userId)
      const email = getUnconfirmedEmail(user)
      if (!email) return user

      if (!(await isEmailCodeValid(transaction, { userId, email, code }, getNow()))) {
        throw new ApiError('EMAIL_CODE_INVALID')
      }
      const changes = { email, isEmailConfirmed: true, pendingEmail: null }
      return changeEmailState(transaction, user, changes, getNow())
    }),
  )
