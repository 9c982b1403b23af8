import { createSecretToken, hashPassword, hashToken, verifyPassword } from '../auth/secrets.js'
import type { PublicContext, UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { insertLegalConsents } from '../models/consents.js'
import {
  deleteSession,
  deleteSessionsOverLimit,
  extendSession,
  insertSession,
} from '../models/sessions.js'
import {
  findUserByEmail,
  insertUser,
  lockUser,
  saveUserSettings,
  type UserRow,
} from '../models/users.js'
import type { LoginBody, RegisterBody, Session } from '../schemas/auth.js'
import { loadAccount } from '../services/accountChecks.js'
import { changeEmailState, enqueueConfirmationMail } from '../services/emailChanges.js'
import {
  lockResubmittedAccount,
  recordPasswordAttempt,
  replacePassword,
  type PasswordAttempt,
} from '../services/passwordChanges.js'
import { ApiError } from '../utils/ApiError.js'

const startSession = async (
  { accessTokens, getNow }: PublicContext,
  transaction: Transaction,
  user: UserRow,
): Promise<Session> => {
  const refreshToken = createSecretToken()
  const identity = await insertSession(transaction, user.id, hashToken(refreshToken), getNow())
  await deleteSessionsOverLimit(transaction, user.id)
  return { user, refreshToken, accessToken: await accessTokens.sign(identity, getNow()) }
}

/** Applies a registration form's corrected values to the account that it has already created. */
const reviseAccount = async (
  transaction: Transaction,
  user: UserRow,
  { email, displayName }: Pick<RegisterBody, 'email' | 'displayName'>,
  attempt: PasswordAttempt,
): Promise<UserRow> => {
  if (user.isEmailConfirmed) throw new ApiError('ALREADY_SAVED')

  await replacePassword(transaction, user, attempt)
  if (email !== user.email) {
    const changedUser = await changeEmailState(transaction, user, { email }, attempt.now)
    await enqueueConfirmationMail(transaction, changedUser, attempt.now)
  }
  return saveUserSettings(transaction, user.id, { displayName })
}

export const registerUser = async (
  context: PublicContext,
  { email, password, displayName, legalVersion, ...submission }: RegisterBody,
): Promise<Session> => {
  await context.rateLimiter.countAttempt({ registrationsPerIpAddress: context.ipAddress })
  const passwordHash = await hashPassword(password)
  const now = context.getNow()
  const attempt = { ...submission, namespace: 'registration', password, now }

  return context.database.runSystemTransaction(async (transaction) => {
    const resubmission = await lockResubmittedAccount(transaction, attempt)
    if (resubmission?.isRevised) {
      const revisedUser = await reviseAccount(
        transaction,
        resubmission.user,
        { email, displayName },
        attempt,
      )
      return startSession(context, transaction, revisedUser)
    }
    if (resubmission) return startSession(context, transaction, resubmission.user)

    const user = await insertUser(transaction, { email, displayName, passwordHash, createdAt: now })
    if (!user) throw new ApiError('EMAIL_TAKEN')

    await insertLegalConsents(transaction, user.id, legalVersion, now)
    await recordPasswordAttempt(transaction, user.id, attempt)
    await enqueueConfirmationMail(transaction, user, now)
    return startSession(context, transaction, { ...user, acceptedLegalVersion: legalVersion })
  })
}

export const logIn = (context: PublicContext, { email, password }: LoginBody): Promise<Session> => {
  const { database, rateLimiter, ipAddress } = context
  const limitKeys = { failedLoginsPerIpAddress: ipAddress, failedLoginsPerEmail: email }

  return rateLimiter.limitFailures(limitKeys, 'INVALID_CREDENTIALS', async () => {
    const user = await findUserByEmail(database.system, email)
    const isPasswordValid = await verifyPassword(user?.passwordHash, password)
    if (!user || !isPasswordValid) throw new ApiError('INVALID_CREDENTIALS')

    return database.runSystemTransaction(async (transaction) => {
      // The password may have been reset while it was being verified.
      const lockedUser = await lockUser(transaction, user.id)
      if (lockedUser?.passwordHash !== user.passwordHash) throw new ApiError('INVALID_CREDENTIALS')
      return startSession(context, transaction, user)
    })
  })
}

/** Keeps the refresh token, so that a lost response cannot sign the user out. */
export const refreshSession = async (
  { accessTokens, database, getNow }: PublicContext,
  refreshToken: string,
): Promise<Session> => {
  const identity = await extendSession(database.system, hashToken(refreshToken), getNow())
  if (!identity) throw new ApiError('UNAUTHENTICATED')

  const user = await loadAccount(database.system, identity.userId)
  return { user, refreshToken, accessToken: await accessTokens.sign(identity, getNow()) }
}

export const logOut = ({ database, sessionId }: UserContext): Promise<void> =>
  deleteSession(database.system, sessionId)
