import { hashToken } from '../auth/secrets.js'
import type { PublicContext, UserContext } from '../context.js'
import { enqueueResetMail } from '../models/mailOutbox.js'
import { isResetTokenValid } from '../models/resetTokens.js'
import { lockUserByResetToken } from '../models/users.js'
import type { ChangePasswordBody } from '../schemas/account.js'
import type { ResetConfirmBody } from '../schemas/auth.js'
import { runPasswordTransaction } from '../services/accountChecks.js'
import { changeEmailState } from '../services/emailChanges.js'
import { lockResubmittedAccount, replacePassword } from '../services/passwordChanges.js'
import { checkPropertyAddress } from '../services/propertyAddressCheck.js'
import { ApiError } from '../utils/ApiError.js'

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
  { token, propertyAddress, ...fields }: ResetConfirmBody,
): Promise<void> => {
  const now = getNow()
  const tokenHash = hashToken(token)
  const attempt = { ...fields, namespace: `reset:${tokenHash}`, now }

  const userOrRefusal = await database.runSystemTransaction(async (transaction) => {
    const resubmission = await lockResubmittedAccount(transaction, attempt)
    if (resubmission?.isRevised) await replacePassword(transaction, resubmission.user, attempt)
    if (resubmission) return resubmission.user

    const user = await lockUserByResetToken(transaction, tokenHash)
    // A separate statement, so that it sees a reset that held the lock before.
    const isTokenValid = await isResetTokenValid(transaction, tokenHash, now)
    if (!user || !isTokenValid) throw new ApiError('RESET_TOKEN_INVALID')

    const refusal = await checkPropertyAddress(transaction, user, propertyAddress, now)
    if (refusal) return refusal

    const confirmedUser = await changeEmailState(transaction, user, { isEmailConfirmed: true }, now)
    await replacePassword(transaction, confirmedUser, attempt)
    return user
  })
  if (userOrRefusal instanceof ApiError) throw userOrRefusal

  // The failed logins that led to the reset must not block the new password.
  await rateLimiter.resetCount('failedLoginsPerEmail', userOrRefusal.email)
}

export const changePassword = async (
  context: UserContext,
  { currentPassword, newPassword: password, ...submission }: ChangePasswordBody,
): Promise<void> => {
  const { database, sessionId, getNow } = context
  const attempt = { ...submission, namespace: `change:${sessionId}`, password, now: getNow() }

  try {
    await runPasswordTransaction(context, currentPassword, (transaction, user) =>
      replacePassword(transaction, user, attempt, sessionId),
    )
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'WRONG_PASSWORD')) throw error

    // An attempt whose response was lost may have replaced `currentPassword`.
    await database.runSystemTransaction(async (transaction) => {
      const resubmission = await lockResubmittedAccount(transaction, attempt)
      if (!resubmission) throw error
      if (resubmission.isRevised) {
        await replacePassword(transaction, resubmission.user, attempt, sessionId)
      }
    })
  }
}
