import type { SMTPServerOptions } from 'smtp-server'

import { startSmtpServer } from '../../dev/smtpServer.js'
import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createMailer } from '../../src/mail/mailer.js'
import { hasLateMail } from '../../src/models/mailOutbox.js'
import { createAccount } from '../support/accounts.js'
import { postResetRequest } from '../support/auth.js'
import { getTimeInHours } from '../support/clock.js'
import { sendDigestsAtMinutes } from '../support/digests.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database, dependencies, logLines } from '../support/testServer.js'

const SENDER = 'no-reply@keyday.test'
const MAILBOX_UNKNOWN = '550 5.1.1 <ADDRESS>: Recipient address rejected'
const MAILBOX_FULL = '452 4.2.2 The inbox is out of storage space'
const SENDER_QUOTA = '550 5.4.5 Daily user sending limit exceeded'

/** The reply that refuses each sender or recipient address, or every message under `DATA`. */
const refusals = new Map<string, string>()
const attemptedAddresses: string[] = []
const deliveredAddresses: string[] = []

const findRefusalError = (key: string) => {
  const reply = refusals.get(key)?.replace('ADDRESS', key)
  return reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null
}

const checkAddress: SMTPServerOptions['onRcptTo'] = ({ address }, _session, callback) => {
  attemptedAddresses.push(address)
  callback(findRefusalError(address))
}

const smtpServer = await startSmtpServer(
  ({ to }) => {
    if (refusals.has('DATA')) throw findRefusalError('DATA')
    deliveredAddresses.push(to)
  },
  { onMailFrom: checkAddress, onRcptTo: checkAddress },
)
const mailer = createMailer(smtpServer.url, SENDER)

const countAttempts = (email: string) =>
  attemptedAddresses.filter((address) => address === email).length

const enqueueResetMail = async (reply?: string) => {
  const { email } = await createAccount()
  if (reply) refusals.set(email, reply)
  await postResetRequest(email).expect(204)
  return email
}

const notifyLawyer = async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await createTask(buyer, settlement, { assigneeId: lawyer.id })
  return lawyer.email
}

const sendAccountMailAtHour = (hourCount: number) =>
  sendAccountMail({ ...dependencies, mailer }, getTimeInHours(hourCount))

beforeEach(async () => {
  refusals.clear()
  attemptedAddresses.length = 0
  deliveredAddresses.length = 0
  await database.system.execute('DELETE FROM mail_outbox')
})

afterAll(() => smtpServer.close())

describe('a refusal of the mailbox', () => {
  it.each([MAILBOX_UNKNOWN, '550 5.2.1 Account disabled', '550 No such user here'])(
    'is not retried after "%s"',
    async (reply) => {
      const email = await enqueueResetMail(reply)

      await sendAccountMailAtHour(1)
      await sendAccountMailAtHour(2)

      expect(countAttempts(email)).toBe(1)
    },
  )

  it('discards a digest, before and after cleanup', async () => {
    const email = await notifyLawyer()
    refusals.set(email, MAILBOX_UNKNOWN)

    await sendDigestsAtMinutes([0, 2, 70, 72], { mailer })
    await removeExpiredData(dependencies, getTimeInHours(200))
    await sendDigestsAtMinutes([200 * 60, 201 * 60], { mailer })

    expect(countAttempts(email)).toBe(1)
  })

  it('is retried if it is temporary', async () => {
    const email = await enqueueResetMail(MAILBOX_FULL)

    await sendAccountMailAtHour(1)
    await sendAccountMailAtHour(2)

    expect(countAttempts(email)).toBe(2)
  })

  it.each([MAILBOX_UNKNOWN, MAILBOX_FULL])(
    'does not delay the mail queued behind 10 replies of "%s"',
    async (reply) => {
      for (let index = 0; index < 10; index++) await enqueueResetMail(reply)
      const email = await enqueueResetMail()

      await sendAccountMailAtHour(1)

      expect(deliveredAddresses).toEqual([email])
    },
  )

  it('is logged with its codes and without the address', async () => {
    const email = await enqueueResetMail(MAILBOX_UNKNOWN)

    await sendAccountMailAtHour(1)

    expect(JSON.parse(logLines.at(-1)!).refusal).toMatchObject({
      replyCode: 550,
      statusCode: '5.1.1',
    })
    expect(logLines.join()).not.toContain(email)
  })
})

describe('a refusal that concerns the sender or the server', () => {
  it.each([
    ['MAIL FROM', '530 5.7.0 Authentication required'],
    ['RCPT TO', SENDER_QUOTA],
    ['RCPT TO', '554 5.7.1 <ADDRESS>: Relay access denied'],
    ['RCPT TO', '550 5.1.1 Sender address rejected: User unknown'],
    ['RCPT TO', '550 5.1.8 Bad outbound address'],
    ['RCPT TO', '550 relay not permitted'],
    ['DATA', SENDER_QUOTA],
    ['DATA', '554 5.2.2 mailbox full; submission quota exceeded'],
  ])('keeps the mail when %s is answered with "%s"', async (command, reply) => {
    const email = await enqueueResetMail()
    refusals.set({ 'MAIL FROM': SENDER, 'RCPT TO': email }[command] ?? command, reply)
    await sendAccountMailAtHour(1)
    expect(deliveredAddresses).toEqual([])

    refusals.clear()
    await sendAccountMailAtHour(2)

    expect(deliveredAddresses).toEqual([email])
  })

  it('keeps a digest through a day of exhausted quota', async () => {
    const email = await notifyLawyer()
    refusals.set('DATA', SENDER_QUOTA)
    await sendDigestsAtMinutes([0, 2, 720, 1440], { mailer })

    refusals.clear()
    await sendDigestsAtMinutes([1450], { mailer })

    expect(deliveredAddresses).toEqual([email])
  })
})

describe('a permanent refusal of unknown cause', () => {
  const refuseMail = async (reply = '550 5.4.1 Access denied') => {
    const email = await enqueueResetMail(reply)
    await sendAccountMailAtHour(1)
    return email
  }

  const deliverOtherMailAtHour = async (hourCount: number) => {
    await enqueueResetMail()
    await sendAccountMailAtHour(hourCount)
  }

  const countUnsentMail = () =>
    database.system.execute('SELECT FROM mail_outbox WHERE sent_at IS NULL')

  it('counts as late mail only until the server accepts other mail', async () => {
    await refuseMail()
    await sendAccountMailAtHour(2)
    expect(await hasLateMail(database.system, getTimeInHours(2))).toBe(true)

    await deliverOtherMailAtHour(3)

    expect(await hasLateMail(database.system, getTimeInHours(3))).toBe(false)
  })

  it.each([
    [47, 1],
    [49, 0],
  ])(
    'after other mail is accepted %i hours later, leaves %i unsent',
    async (hourCount, expectedCount) => {
      await refuseMail()
      await deliverOtherMailAtHour(1 + hourCount)

      await sendAccountMailAtHour(60)

      expect(await countUnsentMail()).toBe(expectedCount)
    },
  )

  it('is retried for as long as the server accepts no mail', async () => {
    const email = await refuseMail()
    await sendAccountMailAtHour(100)

    refusals.clear()
    await sendAccountMailAtHour(101)

    expect(deliveredAddresses).toEqual([email])
  })

  it('is not confused with a quota that other mail uses up', async () => {
    await refuseMail(SENDER_QUOTA)
    await deliverOtherMailAtHour(50)

    await sendAccountMailAtHour(60)

    expect(await countUnsentMail()).toBe(1)
  })
})

it.each([
  [true, SENDER_QUOTA],
  [false, MAILBOX_FULL],
])('hasLateMail is %s after an hour of "%s"', async (isLate, reply) => {
  await enqueueResetMail(reply)

  await sendAccountMailAtHour(1)
  await sendAccountMailAtHour(2)

  expect(await hasLateMail(database.system, getTimeInHours(2))).toBe(isLate)
})
