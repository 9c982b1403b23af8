import { createAccount, createEmail, PASSWORD } from '../support/accounts.js'
import {
  NEW_PASSWORD,
  postLogin,
  postPasswordChange,
  postRegistration,
  postResetConfirmation,
  postResetRequest,
  requestResetToken,
} from '../support/auth.js'
import { database } from '../support/testServer.js'

const OTHER_NETWORK = { 'X-Forwarded-For': '203.0.113.7' }

const repeatRequest = async (requestCount: number, sendRequest: () => PromiseLike<unknown>) => {
  for (let index = 0; index < requestCount; index++) await sendRequest()
}

const sendFailedLogins = (loginCount: number, email: string) =>
  repeatRequest(loginCount, () => postLogin(email, 'wrong password').expect(401))

/** The limiter reads the system clock, so the test moves the windows instead. */
const shiftWindowsBack = (minuteCount: number) =>
  database.system.execute('UPDATE rate_limits SET expire = expire - $1', [minuteCount * 60_000])

beforeEach(() => database.system.execute('DELETE FROM rate_limits'))

describe('failed logins for one email', () => {
  it('refuses the right password after 10, and names the limit', async () => {
    const { email } = await createAccount()
    await sendFailedLogins(10, email)

    await postLogin(email).expect(429, {
      code: 'RATE_LIMITED',
      message: 'Too many failed sign-ins for this email. Try again in 15 minutes.',
      detail: 'The limit is 10 in 15 minutes.',
    })
  })

  it('limits an unknown email like a known one', async () => {
    const email = createEmail()
    await sendFailedLogins(10, email)

    await postLogin(email).expect(429)
  })

  it('counts every letter case and IP address together', async () => {
    const { email } = await createAccount()
    await sendFailedLogins(10, email)

    await postLogin(email.toUpperCase()).set(OTHER_NETWORK).expect(429)
  })

  it('checks no more than 10 of 20 concurrent guesses', async () => {
    const { email } = await createAccount()

    const responses = await Promise.all(Array.from({ length: 20 }, () => postLogin(email, 'wrong')))

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10)
  })

  it('does not count successful logins', async () => {
    const { email } = await createAccount()
    await sendFailedLogins(9, email)
    await postLogin(email).expect(200)

    await postLogin(email).expect(200)
  })

  it('accepts the password again after 15 minutes', async () => {
    const { email } = await createAccount()
    await sendFailedLogins(10, email)

    await shiftWindowsBack(15)

    await postLogin(email).expect(200)
  })

  it('accepts the new password straight after a reset', async () => {
    const account = await createAccount()
    await sendFailedLogins(10, account.email)

    await postResetConfirmation(await requestResetToken(account)).expect(204)

    await postLogin(account.email, NEW_PASSWORD).expect(200)
  })
})

describe('reset requests for one email', () => {
  it.each([
    ['a known', async () => (await createAccount()).email],
    ['an unknown', async () => createEmail()],
  ])('refuses the fourth for %s address', async (_description, getEmail) => {
    const email = await getEmail()
    await repeatRequest(3, () => postResetRequest(email).expect(204))

    const response = await postResetRequest(email).expect(429)

    expect(response.body.detail).toBe('The limit is 3 in 15 minutes.')
  })
})

describe('requests from one IP address', () => {
  it.each([
    ['registration', () => postRegistration(), 201],
    ['failed login', () => postLogin(createEmail()), 401],
    ['reset request', () => postResetRequest(createEmail()), 204],
  ])('refuses the 101st %s, for that address alone', async (_name, sendRequest, normalStatus) => {
    await repeatRequest(100, () => sendRequest().expect(normalStatus))

    await sendRequest().expect(429, /The limit is 100 in 15 minutes/)
    await sendRequest().set(OTHER_NETWORK).expect(normalStatus)
  })
})

describe('wrong passwords within a session', () => {
  it('refuses account deletion after 10', async () => {
    const account = await createAccount()
    await repeatRequest(10, () =>
      postPasswordChange(account, { currentPassword: 'wrong' }).expect(403),
    )

    await account.delete('/me', { password: PASSWORD }).expect(429)
  })
})
