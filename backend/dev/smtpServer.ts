import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'

export interface ReceivedMail {
  to: string
  subject: string
  text: string
  html: string
  /** Unfolded values by lowercase name. */
  headers: Record<string, string>
}

export interface SmtpServer {
  url: string
  close: () => Promise<void>
}

const toReceivedMail = (to: string, parsedMail: ParsedMail): ReceivedMail => {
  const { subject = '', text = '', html, headerLines } = parsedMail
  const headers = headerLines.map(({ key, line }) => [
    key,
    line
      .slice(key.length + 1)
      .replace(/\s+/g, ' ')
      .trim(),
  ])
  return { to, subject, text, html: html || '', headers: Object.fromEntries(headers) }
}

/**
 * Accepts mail on a free loopback port. A message is acknowledged when `onMail` resolves, and
 * refused if it throws.
 */
export const startSmtpServer = async (
  onMail: (mail: ReceivedMail) => unknown,
  options: SMTPServerOptions = {},
): Promise<SmtpServer> => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ')
      simpleParser(stream)
        .then((parsedMail) => onMail(toReceivedMail(to, parsedMail)))
        .then(() => callback(), callback)
    },
    ...options,
  })
  const tcpServer = smtpServer.listen(0, '127.0.0.1').unref()
  await once(tcpServer, 'listening')

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}?requireTLS=false`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  }
}
