import { addMinutes } from 'date-fns'

import { createSecretToken, hashToken } from '../auth/secrets.js'
import { RESET_TOKEN_LIFETIME_MINUTES } from '../config/durations.js'
import type { Dependencies } from '../context.js'
import { translate } from '../lang/i18n.js'
import type { OutboxRow } from '../models/mailOutbox.js'
import { insertResetToken } from '../models/resetTokens.js'
import type { MailContent } from './mailContent.js'

/** Creates the token at send time, so that a mail outage does not use up its lifetime. */
export const prepareResetMail = async (
  { database, links }: Dependencies,
  { userId }: OutboxRow,
  now: Date,
): Promise<MailContent> => {
  const token = createSecretToken()
  const expiresAt = addMinutes(now, RESET_TOKEN_LIFETIME_MINUTES)
  await insertResetToken(database.system, hashToken(token), userId, expiresAt)

  return {
    subject: translate('mail.reset.subject'),
    heading: translate('mail.reset.heading'),
    introduction: translate('mail.reset.introduction', { minutes: RESET_TOKEN_LIFETIME_MINUTES }),
    button: {
      label: translate('mail.reset.button'),
      url: links.getAppUrl({ path: 'reset-password', token }),
    },
    code: { label: translate('mail.codeLabel'), value: token },
    footnote: translate('mail.reset.footnote'),
  }
}
