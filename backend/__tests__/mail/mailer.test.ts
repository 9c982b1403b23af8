import { createMailer } from '../../src/mail/mailer.js'
import { listMail, smtpServer } from '../support/mailbox.js'

const sendTestMail = (smtpUrl: string, to: string) =>
  createMailer(smtpUrl, 'no-reply@keyday.test').sendMail({ to, subject: 'Subject', text: 'Text' })

it('sends nothing to an SMTP server without TLS by default', async () => {
  const smtpUrl = smtpServer.url.replace('?requireTLS=false', '')

  await expect(sendTestMail(smtpUrl, 'erin@example.com')).rejects.toMatchObject({ code: 'ETLS' })

  expect(listMail({ email: 'erin@example.com' })).toEqual([])
})

it('sends without TLS if SMTP_URL has requireTLS=false', async () => {
  await sendTestMail(smtpServer.url, 'tom@example.com')

  expect(listMail({ email: 'tom@example.com' })).toHaveLength(1)
})
