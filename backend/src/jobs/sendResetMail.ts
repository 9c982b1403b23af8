import { addMinutes } from 'date-fns'

import { createSecretToken, hashToken } from '../auth/secrets.js'
import { RESET_TOKEN_LIFETIME_MINUTES } from '../config/durations.js'
import type { Dependencies } from '../context.js'
import { translate } from '../lang/i18n.js'
import { deleteMail, markMailSent } from '../models/mailOutbox.js'
import { insertResetToken } from '../models/resetTokens.js'
import { findUser } from '../models/users.js'
import { processOutbox, sendOrDiscardMail } from './mailOutbox.js'

/** Creates each token as its email is sent, so that a mail outage does not use up its lifetime. */
export const sendResetMail = (dependencies: Dependencies, now: Date): Promise<void> =>
  processOutbox(dependencies, 'PasswordReset', now, async ({ id, userId }) => {
    const { database } = dependencies
    const user = await findUser(database.system, userId)
    if (!user) return deleteMail(database.system, id)

    const token = createSecretToken()
    const expiresAt = addMinutes(now, RESET_TOKEN_LIFETIME_MINUTES)
    await insertResetToken(database.system, hashToken(token), userId, expiresAt)
    await sendOrDiscardMail(dependencies, {
      to: user.email,
      subject: translate('mail.reset.subject'),
      text: translate('mail.reset.body', { token, minutes: RESET_TOKEN_LIFETIME_MINUTES }),
    })
    await markMailSent(database.system, id, now)
  })
