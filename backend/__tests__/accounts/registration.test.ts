import { CURRENT_LEGAL_VERSION } from '../../src/config/legal.js'
import { createEmail, PASSWORD } from '../support/accounts.js'
import { postLogin, postRegistration, registerAccount } from '../support/auth.js'
import { readDatabaseText } from '../support/catalog.js'
import { database } from '../support/testServer.js'

it('returns the user, with every notification on and device alerts off', async () => {
  const email = createEmail()

  const response = await postRegistration({ email }).expect(201)

  expect(response.body.user).toEqual({
    id: expect.any(String),
    email,
    isEmailConfirmed: false,
    pendingEmail: null,
    displayName: 'Erin Byrne',
    acceptedLegalVersion: CURRENT_LEGAL_VERSION,
    createdAt: expect.stringContaining('2027-01-08T09:00'),
    pushOptIn: false,
    emailOptIn: true,
    notifPrefs: {
      Deadline: true,
      TaskUpdate: true,
      DocumentRequest: true,
      Approval: true,
      StageChange: true,
      Query: true,
    },
  })
})

it('signs the new user in, with no settlements', async () => {
  const account = await registerAccount()

  await account.get('/settlements').expect(200, { items: [], nextCursor: null })
})

it('trims and lowercases the email', async () => {
  const account = await registerAccount({ email: ' Maeve@Example.com ' })

  expect(account.email).toBe('maeve@example.com')
})

it.each(["sean.o'brien@example.ie", 'erin+keyday@example.co.uk', 'jörg@müller.example'])(
  'accepts the email %s',
  async (email) => {
    await postRegistration({ email }).expect(201)
  },
)

it('refuses an email that is registered in another letter case', async () => {
  const { email } = await registerAccount()

  const response = await postRegistration({ email: email.toUpperCase() }).expect(409)

  expect(response.body.code).toBe('EMAIL_TAKEN')
})

it('creates one account for concurrent registrations of one email', async () => {
  const email = createEmail()

  const responses = await Promise.all([1, 2, 3].map(() => postRegistration({ email })))

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409])
})

it.each([
  ['of 8 characters', 'p'.repeat(8)],
  ['of 128 characters', 'p'.repeat(128)],
  ['of 128 emoji', '🔑'.repeat(128)],
  ['with spaces at both ends', ' passphrase '],
])('accepts a password %s', async (_description, password) => {
  const { email } = await registerAccount({ password })

  await postLogin(email, password).expect(200)
})

it.each([
  { field: 'password', value: 'p'.repeat(7), message: 'must have at least 8 characters' },
  { field: 'password', value: 'p'.repeat(129), message: 'must have at most 128 characters' },
  { field: 'email', value: 'erin@example', message: 'must be an email address' },
  { field: 'displayName', value: '   ', message: 'must not be empty' },
  { field: 'displayName', value: 'n'.repeat(81), message: 'must have at most 80 characters' },
])('answers that $field $message', async ({ field, value, message }) => {
  const response = await postRegistration({ [field]: value }).expect(400)

  expect(response.body.fieldErrors).toEqual([{ field, message }])
})

it('stores neither the password nor the refresh token', async () => {
  const { email, refreshToken } = await registerAccount()

  const databaseText = await readDatabaseText()

  expect(databaseText).toContain(email)
  expect(databaseText).not.toContain(PASSWORD)
  expect(databaseText).not.toContain(refreshToken)
})

it('stores different hashes for two users with the same password', async () => {
  const accounts = [await registerAccount(), await registerAccount()]

  const hashes = await database.system.queryRows(
    'SELECT DISTINCT password_hash FROM users WHERE id = ANY ($1)',
    [accounts.map(({ id }) => id)],
  )

  expect(hashes).toHaveLength(2)
})
