import { minutesToMilliseconds } from 'date-fns'
import nodemailer from 'nodemailer'

import { MAIL_SEND_TIMEOUT_MINUTES } from '../config/durations.js'
import type { MailContent } from './mailContent.js'
import { renderHtml } from './renderHtml.js'
import { renderText } from './renderText.js'

export interface Mailer {
  /** Settles within `MAIL_SEND_TIMEOUT_MINUTES`. */
  sendMail: (to: string, content: MailContent) => Promise<void>
}

const CONNECTION_TIMEOUT_MS = 20_000
/** RFC 5321 allows the reply to a message this long. Giving up earlier would send a second copy. */
const REPLY_TIMEOUT_MS = minutesToMilliseconds(10)

const getHeaders = ({ unsubscribeUrl }: MailContent): Record<string, string> => ({
  'Auto-Submitted': 'auto-generated',
  ...(unsubscribeUrl && {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  }),
})

/** TLS is required unless `smtpUrl` ends in `?requireTLS=false`, as for a relay on the same host. */
export const createMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // nodemailer lets no URL parameter turn off a protection that an option turns on.
    requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  })

  return {
    sendMail: async (to, content) => {
      await transport.sendMail({
        from,
        // An address object is never parsed as a list of recipients.
        to: { name: '', address: to },
        subject: content.subject,
        text: renderText(content),
        html: renderHtml(content),
        headers: getHeaders(content),
        signal: AbortSignal.timeout(minutesToMilliseconds(MAIL_SEND_TIMEOUT_MINUTES)),
      })
    },
  }
}
