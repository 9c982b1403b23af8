import { randomInt } from 'node:crypto'

import { EMAIL_CODE_LIFETIME_HOURS } from '../config/durations.js'
import type { Dependencies } from '../context.js'
import { translate } from '../lang/i18n.js'
import { upsertEmailCode } from '../models/emailAddresses.js'
import type { OutboxRow } from '../models/mailOutbox.js'
import { findUser } from '../models/users.js'
import { getUnconfirmedEmail } from '../rules/accounts.js'
import type { MailContent } from './mailContent.js'

const CODE_LENGTH = 8

const generateCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

/** The text names no person and no other address, because its reader may be a stranger. */
export const buildAddressMail = (
  name: 'confirmation' | 'emailChangeRequested' | 'emailChanged',
): MailContent => ({
  subject: translate(`mail.${name}.subject`),
  heading: translate(`mail.${name}.heading`),
  introduction: translate(`mail.${name}.introduction`, { hours: EMAIL_CODE_LIFETIME_HOURS }),
  footnote: translate(`mail.${name}.footnote`),
})

export const prepareConfirmationMail = async (
  { database, links }: Dependencies,
  { userId, recipient }: OutboxRow,
  now: Date,
): Promise<MailContent | undefined> => {
  const user = await findUser(database.system, userId)
  const email = user && getUnconfirmedEmail(user)
  if (!email || email !== recipient) return undefined

  const { code } = await upsertEmailCode(
    database.system,
    { userId, email, code: generateCode() },
    now,
  )
  return {
    ...buildAddressMail('confirmation'),
    button: {
      label: translate('mail.confirmation.button'),
      url: links.getAppUrl({ path: 'confirm-email', code }),
    },
    code: { label: translate('mail.confirmation.codeLabel'), value: code },
  }
}
