import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import type { Mail } from '../src/mail/mailer.js'

export interface SmtpServer {
  url: string
  close: () => Promise<void>
}

/** Accepts mail on a free loopback port. If `onMail` throws, the message is refused. */
export const startSmtpServer = async (onMail: (mail: Mail) => void): Promise<SmtpServer> => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ')
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => callback(), callback)
    },
  })
  const tcpServer = smtpServer.listen(0, '127.0.0.1').unref()
  await once(tcpServer, 'listening')

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}?requireTLS=false`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  }
}
