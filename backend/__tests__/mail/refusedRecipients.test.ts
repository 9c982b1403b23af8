import { once } from 'node:events'
import type { AddressInfo } from 'node:net'

import { SMTPServer } from 'smtp-server'

import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { sendResetMail } from '../../src/jobs/sendResetMail.js'
import { createMailer } from '../../src/mail/mailer.js'
import { createAccount, type Account } from '../support/accounts.js'
import { postResetRequest } from '../support/auth.js'
import { getTimeInHours } from '../support/clock.js'
import { sendDigestsAtMinutes } from '../support/digests.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database, dependencies, logLines } from '../support/testServer.js'

const SENDER = 'no-reply@keyday.test'
const MAILBOX_UNKNOWN = 550
const MAILBOX_FULL = 452
const AUTHENTICATION_REQUIRED = 530

/** The SMTP reply code with which each sender or recipient address is refused. */
const refusalCodes = new Map<string, number>()
const attemptedAddresses: string[] = []

const checkAddress: SMTPServer['onRcptTo'] = ({ address }, _session, callback) => {
  attemptedAddresses.push(address)
  const responseCode = refusalCodes.get(address)
  callback(responseCode ? Object.assign(new Error(`Refused ${address}`), { responseCode }) : null)
}

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onMailFrom: checkAddress,
  onRcptTo: checkAddress,
})
const tcpServer = smtpServer.listen(0, '127.0.0.1')
await once(tcpServer, 'listening')
const { port } = tcpServer.address() as AddressInfo
const mailer = createMailer(`smtp://127.0.0.1:${port}?requireTLS=false`, SENDER)

const countAttempts = (email: string) =>
  attemptedAddresses.filter((address) => address === email).length

const enqueueResetMail = async (refusalCode?: number): Promise<Account> => {
  const account = await createAccount()
  if (refusalCode) refusalCodes.set(account.email, refusalCode)
  await postResetRequest(account.email).expect(204)
  return account
}

const sendResetMailAtHour = (hourCount: number) =>
  sendResetMail({ ...dependencies, mailer }, getTimeInHours(hourCount))

beforeEach(async () => {
  refusalCodes.clear()
  attemptedAddresses.length = 0
  await database.system.execute('DELETE FROM mail_outbox')
})

afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)))

it('does not retry a reset email to a permanently refused recipient', async () => {
  const { email } = await enqueueResetMail(MAILBOX_UNKNOWN)

  await sendResetMailAtHour(1)
  await sendResetMailAtHour(2)

  expect(countAttempts(email)).toBe(1)
})

it('does not retry a permanently refused digest, before or after cleanup', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  refusalCodes.set(lawyer.email, MAILBOX_UNKNOWN)
  await createTask(buyer, settlement, { assigneeId: lawyer.id })

  await sendDigestsAtMinutes([0, 2, 70, 72], { mailer })
  await removeExpiredData(dependencies, getTimeInHours(200))
  await sendDigestsAtMinutes([200 * 60, 201 * 60], { mailer })

  expect(countAttempts(lawyer.email)).toBe(1)
})

it('retries a temporarily refused recipient', async () => {
  const { email } = await enqueueResetMail(MAILBOX_FULL)

  await sendResetMailAtHour(1)
  await sendResetMailAtHour(2)

  expect(countAttempts(email)).toBe(2)
})

it.each([MAILBOX_UNKNOWN, MAILBOX_FULL])(
  'sends the mail queued behind 10 recipients refused with %i in the same run',
  async (refusalCode) => {
    for (let index = 0; index < 10; index++) await enqueueResetMail(refusalCode)
    const { email } = await enqueueResetMail()

    await sendResetMailAtHour(1)

    expect(countAttempts(email)).toBe(1)
  },
)

it('keeps the mail while the SMTP server refuses the sender', async () => {
  const { email } = await enqueueResetMail()
  refusalCodes.set(SENDER, AUTHENTICATION_REQUIRED)
  await sendResetMailAtHour(1)

  refusalCodes.clear()
  await sendResetMailAtHour(2)

  expect(countAttempts(email)).toBe(1)
})

it('does not try the whole queue while the SMTP server refuses the sender', async () => {
  for (let index = 0; index < 10; index++) await enqueueResetMail()
  refusalCodes.set(SENDER, AUTHENTICATION_REQUIRED)

  await sendResetMailAtHour(1)

  expect(countAttempts(SENDER)).toBeLessThan(10)
})

it('logs a refusal with its reply code and without the address', async () => {
  const { email } = await enqueueResetMail(MAILBOX_UNKNOWN)

  await sendResetMailAtHour(1)

  expect(logLines.at(-1)).toContain('"replyCode":550')
  expect(logLines.join()).not.toContain(email)
})
