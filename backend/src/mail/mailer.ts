import nodemailer, { type NodemailerError } from 'nodemailer'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>
}

/** The SMTP server's refusal of one message, which says nothing about other messages. */
export interface MailRefusal {
  replyCode: number
  isPermanent: boolean
}

const SMTP_TIMEOUT_MS = 20_000

/** Returns undefined for a failure that affects all mail: connection, TLS, login or sender. */
export const parseMailRefusal = (error: unknown): MailRefusal | undefined => {
  const { command, responseCode, permanent = false } = error as NodemailerError
  if (!responseCode || (command !== 'RCPT TO' && command !== 'DATA')) return undefined
  return { replyCode: responseCode, isPermanent: permanent }
}

/** TLS is required unless `smtpUrl` ends in `?requireTLS=false`, as for a relay on the same host. */
export const createMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // nodemailer lets no URL parameter turn off a protection that an option turns on.
    requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })

  return {
    sendMail: async ({ to, subject, text }) => {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
    },
  }
}
