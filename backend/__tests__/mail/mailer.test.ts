import { createMailer } from '../../src/mail/mailer.js'
import { listMail, smtpServer } from '../support/mailbox.js'

const sendTestMail = (smtpUrl: string, to: string, heading = 'Heading') =>
  createMailer(smtpUrl, 'no-reply@keyday.test').sendMail(to, {
    subject: 'Subject',
    heading,
    button: { label: 'Open', url: 'https://keyday.test/open/deadlines' },
    footnote: 'Footnote',
  })

it('sends nothing to an SMTP server without TLS by default', async () => {
  const smtpUrl = smtpServer.url.replace('?requireTLS=false', '')

  await expect(sendTestMail(smtpUrl, 'erin@example.com')).rejects.toMatchObject({ code: 'ETLS' })

  expect(listMail({ email: 'erin@example.com' })).toEqual([])
})

it('sends without TLS if SMTP_URL has requireTLS=false', async () => {
  await sendTestMail(smtpServer.url, 'tom@example.com')

  expect(listMail({ email: 'tom@example.com' })).toHaveLength(1)
})

it('escapes markup in the content', async () => {
  await sendTestMail(smtpServer.url, 'priya@example.com', '"<b>&')

  expect(listMail({ email: 'priya@example.com' })[0]!.html).toContain('&quot;&lt;b&gt;&amp;')
})
