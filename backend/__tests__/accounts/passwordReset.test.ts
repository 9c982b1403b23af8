import { addMinutes } from 'date-fns'

import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createAccount, createEmail } from '../support/accounts.js'
import {
  NEW_PASSWORD,
  postLogin,
  postRefresh,
  postResetConfirmation,
  postResetRequest,
  readResetToken,
  requestResetToken,
} from '../support/auth.js'
import { readDatabaseText } from '../support/catalog.js'
import { getTimeInHours, readClock, setClock, START_TIME } from '../support/clock.js'
import { listMail, setSmtpAvailable } from '../support/mailbox.js'
import { dependencies } from '../support/testServer.js'

const runMailJob = () => sendAccountMail(dependencies, readClock())

describe('a reset request', () => {
  it('emails the token as a link and on a line of its own', async () => {
    const account = await createAccount()

    const token = await requestResetToken(account)

    expect(listMail(account)[0]!.text.split('\n')).toEqual(
      expect.arrayContaining([`https://keyday.test/open/reset-password#token=${token}`, token]),
    )
  })

  it('sends one email when two processes run the job', async () => {
    const account = await createAccount()
    await postResetRequest(account.email).expect(204)

    await Promise.all([runMailJob(), runMailJob()])

    expect(listMail(account)).toHaveLength(1)
  })

  it('finds the account by an email with spaces and capitals', async () => {
    const account = await createAccount()

    await postResetRequest(` ${account.email.toUpperCase()} `).expect(204)
    await runMailJob()

    expect(listMail(account)).toHaveLength(1)
  })

  it('answers the same for an unknown email, and sends nothing', async () => {
    const email = createEmail()

    await postResetRequest(email).expect(204)
    await runMailJob()

    expect(listMail({ email })).toEqual([])
  })

  it('is emailed although notification emails are off', async () => {
    const account = await createAccount()
    await account.patch('/me', { emailOptIn: false }).expect(200)

    await requestResetToken(account)

    expect(listMail(account)).toHaveLength(1)
  })

  it('leaves the password and the sessions valid', async () => {
    const account = await createAccount()

    await requestResetToken(account)

    await postLogin(account.email).expect(200)
    await account.get('/me').expect(200)
  })

  it('delivers a valid token after an SMTP outage of an hour', async () => {
    const account = await createAccount()
    setSmtpAvailable(false)
    await postResetRequest(account.email).expect(204)
    await runMailJob()

    setSmtpAvailable(true)
    setClock(getTimeInHours(1))
    await runMailJob()

    await postResetConfirmation(readResetToken(account)).expect(204)
  })

  it('is not emailed once the password has been replaced', async () => {
    const account = await createAccount()
    const token = await requestResetToken(account)
    await postResetRequest(account.email).expect(204)
    await postResetConfirmation(token).expect(204)

    await runMailJob()

    expect(listMail(account)).toHaveLength(1)
  })
})

describe('a reset token', () => {
  it('replaces the password', async () => {
    const account = await createAccount()

    await postResetConfirmation(await requestResetToken(account)).expect(204)

    await postLogin(account.email).expect(401)
    await postLogin(account.email, NEW_PASSWORD).expect(200)
  })

  it('ends every session', async () => {
    const account = await createAccount()

    await postResetConfirmation(await requestResetToken(account)).expect(204)

    await account.get('/me').expect(401)
    await postRefresh(account).expect(401)
  })

  it('works once', async () => {
    const token = await requestResetToken(await createAccount())
    await postResetConfirmation(token).expect(204)

    const response = await postResetConfirmation(token).expect(400)

    expect(response.body.code).toBe('RESET_TOKEN_INVALID')
  })

  it.each([
    [29, 204],
    [31, 400],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const token = await requestResetToken(await createAccount())

    setClock(addMinutes(START_TIME, minuteCount))

    await postResetConfirmation(token).expect(expectedStatus)
  })

  it('is accepted in capitals and with white space around it', async () => {
    const token = await requestResetToken(await createAccount())

    await postResetConfirmation(` ${token.toUpperCase()}\n`).expect(204)
  })

  it('stays valid after a password that is too short', async () => {
    const token = await requestResetToken(await createAccount())
    await postResetConfirmation(token, 'short').expect(400)

    await postResetConfirmation(token).expect(204)
  })

  it('ends the account’s other token, also when both are sent concurrently', async () => {
    const account = await createAccount()
    const tokens = [await requestResetToken(account), await requestResetToken(account)]

    const responses = await Promise.all(tokens.map((token) => postResetConfirmation(token)))

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400])
  })

  it('is not stored', async () => {
    const token = await requestResetToken(await createAccount())

    expect(await readDatabaseText()).not.toContain(token)
  })
})
