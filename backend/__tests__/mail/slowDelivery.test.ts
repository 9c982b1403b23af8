import { EventEmitter, once } from 'node:events'
import { Socket } from 'node:net'

import { jest } from '@jest/globals'
import { addMinutes, minutesToMilliseconds } from 'date-fns'

import { startSmtpServer } from '../../dev/smtpServer.js'
import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createMailer } from '../../src/mail/mailer.js'
import { createAccount } from '../support/accounts.js'
import { postResetRequest } from '../support/auth.js'
import { setClock, START_TIME } from '../support/clock.js'
import { pollUntil } from '../support/polling.js'
import { database, dependencies } from '../support/testServer.js'

/** The SMTP server stores a message to these addresses, and replies only on `acknowledge`. */
const slowAddresses = new Set<string>()
const storedAddresses: string[] = []
const smtpEvents = new EventEmitter()

const smtpServer = await startSmtpServer(async ({ to }) => {
  storedAddresses.push(to)
  if (slowAddresses.delete(to)) await once(smtpEvents, 'acknowledge')
})
const mailer = createMailer(smtpServer.url, 'no-reply@keyday.test')

const runs: Promise<void>[] = []

const runJobAtMinute = (minuteCount: number, signal?: AbortSignal) => {
  const run = sendAccountMail(
    { ...dependencies, mailer },
    addMinutes(START_TIME, minuteCount),
    signal,
  )
  runs.push(run)
  return run
}

const finishRuns = async () => {
  smtpEvents.emit('acknowledge')
  await Promise.all(runs.splice(0))
}

const enqueueMail = async ({ isSlow = false } = {}) => {
  const { email } = await createAccount()
  if (isSlow) slowAddresses.add(email)
  await postResetRequest(email).expect(204)
  return email
}

const waitUntilStored = (email: string) => pollUntil(() => storedAddresses.includes(email))

/** Starts a run at minute 1, which then waits for the acknowledgement of one message. */
const startSlowRun = async (signal?: AbortSignal) => {
  const email = await enqueueMail({ isSlow: true })
  void runJobAtMinute(1, signal)
  await waitUntilStored(email)
  return email
}

afterEach(async () => {
  jest.restoreAllMocks()
  await finishRuns()
  storedAddresses.length = 0
  await database.system.execute('DELETE FROM mail_outbox')
})

afterAll(() => smtpServer.close())

it('allows a reply 10 minutes', async () => {
  const setSocketTimeout = jest.spyOn(Socket.prototype, 'setTimeout')

  await startSlowRun()

  expect(setSocketTimeout).toHaveBeenCalledWith(minutesToMilliseconds(10))
})

it('sends one copy of a message that is acknowledged after 10 minutes', async () => {
  const email = await startSlowRun()

  await runJobAtMinute(11)
  await finishRuns()
  await runJobAtMinute(60)

  expect(storedAddresses).toEqual([email])
})

it('sends new mail while an earlier message is unacknowledged', async () => {
  const slowEmail = await startSlowRun()

  const email = await enqueueMail()
  await waitUntilStored(email)

  expect(storedAddresses).toEqual([slowEmail, email])
})

it('retries within 15 minutes a message that another process claimed late in its run', async () => {
  await startSlowRun()
  setClock(addMinutes(START_TIME, 9))
  const email = await enqueueMail({ isSlow: true })
  await waitUntilStored(email)
  const countCopies = () => storedAddresses.filter((address) => address === email).length

  await runJobAtMinute(10 + 12)
  expect(countCopies()).toBe(1)

  await runJobAtMinute(10 + 15)
  expect(countCopies()).toBe(2)
})

it('retries within 15 minutes after the database fails during a delivery', async () => {
  const email = await enqueueMail()
  const execute = jest.spyOn(database.system, 'execute').mockRejectedValue(new Error('Outage'))
  await runJobAtMinute(1)
  execute.mockRestore()

  await runJobAtMinute(16)

  expect(storedAddresses).toEqual([email])
})

it('claims no more mail after shutdown starts', async () => {
  const controller = new AbortController()
  const slowEmail = await startSlowRun(controller.signal)

  controller.abort()
  await enqueueMail()
  await finishRuns()

  expect(storedAddresses).toEqual([slowEmail])
})
