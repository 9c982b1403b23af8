import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createAccount, createEmail, PASSWORD, type Account } from '../support/accounts.js'
import {
  deleteAccount,
  postLogin,
  postPasswordChange,
  postRegistration,
  postResetConfirmation,
  registerAccount,
  requestResetToken,
} from '../support/auth.js'
import { getTimeInHours, readClock, setClock } from '../support/clock.js'
import { listMail } from '../support/mailbox.js'
import { database, dependencies } from '../support/testServer.js'

const receiveMail = async (email: string) => {
  await sendAccountMail(dependencies, readClock())
  return listMail({ email })
}
const receiveSubjects = async (email: string) =>
  (await receiveMail(email)).map(({ subject }) => subject)
const receiveCode = async (email: string) =>
  /confirm-email#code=(\d{8})/.exec((await receiveMail(email)).at(-1)!.text)![1]!

const postCode = (account: Account, code: string) => account.post('/me/email/confirm', { code })
const postEmail = (account: Account, email: string, password = PASSWORD) =>
  account.post('/me/email', { email, password })
const getUser = async (account: Account) => (await account.get('/me').expect(200)).body

const requestChange = async (account: Account) => {
  const newEmail = createEmail()
  await postEmail(account, newEmail).expect(200)
  return { account, newEmail, code: await receiveCode(newEmail) }
}

describe('a new account', () => {
  it('is unconfirmed until it sends the emailed code', async () => {
    const account = await registerAccount()
    expect(await getUser(account)).toMatchObject({ isEmailConfirmed: false })

    await postCode(account, await receiveCode(account.email)).expect(200)

    expect(await getUser(account)).toMatchObject({ isEmailConfirmed: true })
  })

  it('cannot be confirmed from the account of whoever received the code', async () => {
    const account = await registerAccount()

    const { body } = await postCode(await registerAccount(), await receiveCode(account.email))

    expect(body.code).toBe('EMAIL_CODE_INVALID')
    expect(await getUser(account)).toMatchObject({ isEmailConfirmed: false })
  })

  it('gets the same code again on Resend', async () => {
    const account = await registerAccount()
    const code = await receiveCode(account.email)

    await account.post('/me/email/resend').expect(204)

    expect(await receiveCode(account.email)).toBe(code)
    expect(listMail(account)).toHaveLength(2)
  })

  it('is refused the right code after 10 wrong ones', async () => {
    const account = await registerAccount()
    for (let index = 0; index < 10; index++) await postCode(account, '1').expect(400)

    await postCode(account, await receiveCode(account.email)).expect(429)
  })

  it('signs in with a corrected address at once', async () => {
    const { account, newEmail } = await requestChange(await registerAccount())

    await postLogin(newEmail).expect(200)
    await postLogin(account.email).expect(401)
  })

  it('cannot confirm a corrected address with the code sent to the old one', async () => {
    const account = await registerAccount()
    const oldCode = await receiveCode(account.email)
    await postEmail(account, createEmail()).expect(200)

    await postCode(account, oldCode).expect(400)
  })

  it("cannot take another account's address", async () => {
    const { body } = await postEmail(await registerAccount(), (await createAccount()).email)

    expect(body.code).toBe('EMAIL_TAKEN')
  })
})

describe('changing a confirmed address', () => {
  it('needs the password', async () => {
    const { body } = await postEmail(await createAccount(), createEmail(), 'not the password')

    expect(body.code).toBe('WRONG_PASSWORD')
  })

  it('keeps the old address until the new one is confirmed', async () => {
    const { account, newEmail, code } = await requestChange(await createAccount())
    expect(await getUser(account)).toMatchObject({ email: account.email, pendingEmail: newEmail })

    await postCode(account, code).expect(200)

    expect(await getUser(account)).toMatchObject({ email: newEmail, pendingEmail: null })
  })

  it('tells the old address of the request and the change, without naming the new one', async () => {
    const { account, newEmail, code } = await requestChange(await createAccount())

    await postCode(account, code).expect(200)

    expect(await receiveSubjects(account.email)).toEqual([
      'Your Keyday email is being changed',
      'This address was removed from a Keyday account',
    ])
    expect(JSON.stringify(listMail(account))).not.toContain(newEmail)
  })

  it('ends a reset token that was issued while the change was pending', async () => {
    const { account, code } = await requestChange(await createAccount())
    const token = await requestResetToken(account)

    await postCode(account, code).expect(200)

    await postResetConfirmation(token).expect(400)
  })

  it('reveals that an address is taken only to whoever has its code', async () => {
    const [account, { email }] = [await createAccount(), await createAccount()]
    await postEmail(account, email).expect(200)

    expect((await postCode(account, await receiveCode(email))).body.code).toBe('EMAIL_TAKEN')
  })

  it('refuses a code that is 24 hours old', async () => {
    const { account, code } = await requestChange(await createAccount())
    setClock(getTimeInHours(24.1))

    await postCode(account, code).expect(400)
  })

  it.each([
    ['cancelling it', (account: Account) => account.delete('/me/email/pending').expect(200)],
    ['a password change', (account: Account) => postPasswordChange(account).expect(204)],
  ])('is stopped by %s', async (_name, stopChange) => {
    const { account, code } = await requestChange(await createAccount())

    await stopChange(account)
    await postCode(account, code)

    expect(await getUser(account)).toMatchObject({ email: account.email, pendingEmail: null })
  })

  it('leaves no copy of the new address once the account is deleted', async () => {
    const { account, newEmail } = await requestChange(await createAccount())

    await deleteAccount(account)

    const sql = `SELECT FROM users WHERE pending_email = $1
      UNION ALL SELECT FROM email_codes WHERE email = $1
      UNION ALL SELECT FROM mail_outbox WHERE recipient = $1`
    expect(await database.system.execute(sql, [newEmail])).toBe(0)
  })
})

it.each([
  ['a confirmed', createAccount],
  ['an unconfirmed', registerAccount],
])('ends the reset tokens of %s address when a change is requested', async (_name, createUser) => {
  const account = await createUser()
  await receiveMail(account.email)
  const token = await requestResetToken(account)

  await requestChange(account)

  expect((await postResetConfirmation(token)).body.code).toBe('RESET_TOKEN_INVALID')
})

describe.each(['200B', '200E', '202A', '2060', '00AD', '3164'])(
  'the invisible U+%s',
  (codePoint) => {
    const character = String.fromCodePoint(parseInt(codePoint, 16))

    it('is no part of an address', async () => {
      const email = createEmail()
      await postRegistration({ email: `${character} ${email}${character}` }).expect(201)

      await postLogin(email).expect(200)
    })

    it('is an empty name', async () => {
      const { body } = await postRegistration({ displayName: `${character} ${character}` })

      expect(body.fieldErrors).toEqual([{ field: 'displayName', message: 'must not be empty' }])
    })
  },
)

it('keeps a zero-width joiner inside a name', async () => {
  const displayName = 'Priya 👩\u200d⚖\ufe0f'

  expect(await registerAccount({ displayName })).toMatchObject({ displayName })
})
