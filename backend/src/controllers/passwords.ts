import { hashPassword, hashToken } from '../auth/secrets.js'
import type { PublicContext, UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { deleteUnsentResetMail, enqueueResetMail } from '../models/mailOutbox.js'
import { deleteResetTokens, isResetTokenValid } from '../models/resetTokens.js'
import { deleteUserSessions } from '../models/sessions.js'
import { lockUserByResetToken, savePasswordHash } from '../models/users.js'
import type { ChangePasswordBody } from '../schemas/account.js'
import type { ResetConfirmBody } from '../schemas/auth.js'
import { runPasswordTransaction } from '../services/accountChecks.js'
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
  await deleteUnsentResetMail(transaction, userId)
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
  const tokenHash = hashToken(token)
  const { email } = await database.runSystemTransaction(async (transaction) => {
    const user = await lockUserByResetToken(transaction, tokenHash)
    // A separate statement, so that it sees a reset that held the lock before.
    const isTokenValid = await isResetTokenValid(transaction, tokenHash, getNow())
    if (!user || !isTokenValid) throw new ApiError('RESET_TOKEN_INVALID')

    await replacePassword(transaction, user.id, password)
    return user
  })

  // The failed logins that led to the reset must not block the new password.
  await rateLimiter.resetCount('failedLoginsPerEmail', email)
}

export const changePassword = (
  context: UserContext,
  { currentPassword, newPassword }: ChangePasswordBody,
): Promise<void> =>
  runPasswordTransaction(context, currentPassword, (transaction) =>
    replacePassword(transaction, context.userId, newPassword, context.sessionId),
  )
