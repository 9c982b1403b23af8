import type { Dependencies } from '../context.js'
import { buildAddressMail, prepareConfirmationMail } from '../mail/addressMail.js'
import type { MailContent } from '../mail/mailContent.js'
import { prepareResetMail } from '../mail/resetMail.js'
import {
  ACCOUNT_MAIL_KINDS,
  deleteMail,
  markMailSent,
  type AccountMailKind,
  type OutboxRow,
} from '../models/mailOutbox.js'
import { findUser } from '../models/users.js'
import { processOutbox, sendOrDiscardMail } from './mailOutbox.js'

/** Resolves to undefined if the mail no longer applies. It runs again for each attempt. */
type PrepareMail = (
  dependencies: Dependencies,
  row: OutboxRow,
  now: Date,
) => Promise<MailContent | undefined>

const MAIL_PREPARERS: Record<AccountMailKind, PrepareMail> = {
  PasswordReset: prepareResetMail,
  EmailConfirmation: prepareConfirmationMail,
  EmailChangeRequested: async () => buildAddressMail('emailChangeRequested'),
  EmailChanged: async () => buildAddressMail('emailChanged'),
}

const deliverMail = async (
  dependencies: Dependencies,
  row: OutboxRow<AccountMailKind>,
  now: Date,
): Promise<void> => {
  const { database } = dependencies
  const content = await MAIL_PREPARERS[row.kind](dependencies, row, now)
  // Read last, so that a token created during a change of address never goes to the old one.
  const user = await findUser(database.system, row.userId)
  if (!content || !user) return deleteMail(database.system, row.id)

  await sendOrDiscardMail(dependencies, row, row.recipient ?? user.email, content)
  await markMailSent(database.system, row.id, now)
}

/** Sends the due mail about accounts, which no setting or frequency limit holds back. */
export const sendAccountMail = (
  dependencies: Dependencies,
  now: Date,
  signal?: AbortSignal,
): Promise<void> =>
  processOutbox(dependencies, { kinds: ACCOUNT_MAIL_KINDS, deliverMail }, now, signal)
