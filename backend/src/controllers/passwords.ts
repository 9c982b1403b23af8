import { hashPassword, hashToken } from '../auth/secrets.js'
import type { PublicContext, UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { enqueueResetMail } from '../models/mailOutbox.js'
import { consumeResetToken, deleteResetTokens } from '../models/resetTokens.js'
import { deleteUserSessions } from '../models/sessions.js'
import { savePasswordHash } from '../models/users.js'
import type { ChangePasswordBody } from '../schemas/account.js'
import type { ResetConfirmBody } from '../schemas/auth.js'
import { assertCurrentPassword, lockAccount } from '../services/accountChecks.js'
import { ApiError } from '../utils/ApiError.js'

/** Also ends what the old password or mailbox gave access to. */
const replacePassword = async (
  transaction: Transaction,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> => {
  await savePasswordHash(transaction, userId, await hashPassword(password))
  await deleteUserSessions(transaction, userId, keptSessionId)
  await deleteResetTokens(transaction, userId)
}

export const requestPasswordReset = async (
  { database, rateLimiter, ipAddress, getNow }: PublicContext,
  email: string,
): Promise<void> => {
  await rateLimiter.countAttempt({
    resetRequestsPerIpAddress: ipAddress,
    resetRequestsPerEmail: email,
  })
  await enqueueResetMail(database.system, email, getNow())
}

export const confirmPasswordReset = async (
  { database, rateLimiter, getNow }: PublicContext,
  { token, password }: ResetConfirmBody,
): Promise<void> => {
  const { email } = await database.runSystemTransaction(async (transaction) => {
    const reset = await consumeResetToken(transaction, hashToken(token), getNow())
    if (!reset) throw new ApiError('RESET_TOKEN_INVALID')

    const user = await lockAccount(transaction, reset.userId)
    await replacePassword(transaction, user.id, password)
    return user
  })

  // The failed logins that led to the reset must not block the new password.
  await rateLimiter.resetCount('failedLoginsPerEmail', email)
}

export const changePassword = async (
  context: UserContext,
  { currentPassword, newPassword }: ChangePasswordBody,
): Promise<void> => {
  await assertCurrentPassword(context, currentPassword)

  await context.database.runSystemTransaction(async (transaction) => {
    await lockAccount(transaction, context.userId)
    await replacePassword(transaction, context.userId, newPassword, context.sessionId)
  })
}
