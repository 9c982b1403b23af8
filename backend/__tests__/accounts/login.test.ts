import { createAccount, createEmail, PASSWORD } from '../support/accounts.js'
import { postLogin, registerAccount, startSession } from '../support/auth.js'

it('starts a session for the account', async () => {
  const account = await createAccount()

  const session = await startSession(account)

  expect((await session.get('/me').expect(200)).body.id).toBe(account.id)
})

it('accepts " Erin@Example.com " for erin@example.com', async () => {
  await registerAccount({ email: 'erin@example.com' })

  await postLogin(' Erin@Example.com ').expect(200)
})

it('accepts a password whose accents are in another Unicode normal form', async () => {
  const { email } = await registerAccount({ password: 'crème brûlée'.normalize('NFC') })

  await postLogin(email, 'crème brûlée'.normalize('NFD')).expect(200)
})

it('refuses a password in another letter case', async () => {
  const { email } = await createAccount()

  const response = await postLogin(email, PASSWORD.toUpperCase()).expect(401)

  expect(response.body.code).toBe('INVALID_CREDENTIALS')
})

it('answers the same for an unknown email and a wrong password', async () => {
  const { email } = await createAccount()

  const wrongPasswordResponse = await postLogin(email, 'wrong password')

  await postLogin(createEmail()).expect(wrongPasswordResponse.status, wrongPasswordResponse.body)
})
