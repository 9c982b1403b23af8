import { hashPassword, hashToken } from '../auth/secrets.js'
import type { Transaction } from '../database/database.js'
import {
  deletePasswordSubmission,
  insertPasswordSubmission,
  lockPasswordSubmission,
} from '../models/passwordSubmissions.js'
import { deleteUserSessions } from '../models/sessions.js'
import { savePasswordHash, type UserRow } from '../models/users.js'
import type { PasswordSubmission } from '../schemas/submissions.js'
import { loadAccount } from './accountChecks.js'
import { changeEmailState, revokeResetAccess } from './emailChanges.js'

/** One attempt of a form that sets a password. */
export interface PasswordAttempt extends PasswordSubmission {
  /** Limits `submissionId` to one operation, and for a signed-in one to its session. */
  namespace: string
  password: string
  now: Date
}

const hashSubmissionId = ({ namespace, submissionId }: PasswordAttempt): string | undefined =>
  submissionId && hashToken(`${namespace}:${submissionId}`)

/** Locks the account whose current password was set by another attempt of the same form. */
export const lockResubmittedAccount = async (
  transaction: Transaction,
  attempt: PasswordAttempt,
): Promise<{ user: UserRow; isRevised: boolean } | undefined> => {
  const idHash = hashSubmissionId(attempt)
  const submission = idHash && (await lockPasswordSubmission(transaction, idHash, attempt.now))
  if (!submission) return undefined

  const user = await loadAccount(transaction, submission.userId)
  return { user, isRevised: attempt.revision > submission.revision }
}

export const recordPasswordAttempt = async (
  transaction: Transaction,
  userId: string,
  attempt: PasswordAttempt,
): Promise<void> => {
  const { revision, now } = attempt
  const idHash = hashSubmissionId(attempt)
  if (idHash) await insertPasswordSubmission(transaction, { userId, idHash, revision }, now)
}

/** Also ends what the old password or mailbox gave access to, such as a change of email. */
export const replacePassword = async (
  transaction: Transaction,
  user: UserRow,
  attempt: PasswordAttempt,
  keptSessionId?: string,
): Promise<void> => {
  await savePasswordHash(transaction, user.id, await hashPassword(attempt.password))
  await deleteUserSessions(transaction, user.id, keptSessionId)
  await revokeResetAccess(transaction, user.id)
  if (user.pendingEmail)
    await changeEmailState(transaction, user, { pendingEmail: null }, attempt.now)

  await deletePasswordSubmission(transaction, user.id)
  await recordPasswordAttempt(transaction, user.id, attempt)
}
