import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import type { Session } from '../../src/schemas/auth.js'
import { createClient, createEmail, PASSWORD, type Account } from './accounts.js'
import { readClock } from './clock.js'
import { listMail } from './mailbox.js'
import { anonymous, dependencies } from './testServer.js'

export const NEW_PASSWORD = 'a different passphrase'

const toAccount = ({ user, accessToken, refreshToken }: Session) =>
  ({ ...user, accessToken, refreshToken, ...createClient(accessToken) }) as Account

export const postRegistration = (fields = {}) =>
  anonymous
    .post('/auth/register')
    .send({ email: createEmail(), password: PASSWORD, displayName: 'Erin Byrne', ...fields })

/** Unlike `createAccount`, it records consents, and its access token has the real lifetime. */
export const registerAccount = async (fields = {}) =>
  toAccount((await postRegistration(fields).expect(201)).body)

export const postLogin = (email: string, password = PASSWORD) =>
  anonymous.post('/auth/login').send({ email, password })

/** Signs `account` in again, as on a second device. */
export const startSession = async ({ email }: Account) =>
  toAccount((await postLogin(email).expect(200)).body)

export const postRefresh = ({ refreshToken }: { refreshToken: string }) =>
  anonymous.post('/auth/refresh').send({ refreshToken })

export const postResetRequest = (email: string) =>
  anonymous.post('/auth/reset-request').send({ email })

export const postResetConfirmation = (token: string, password = NEW_PASSWORD) =>
  anonymous.post('/auth/reset-confirm').send({ token, password })

/** The token in the link of the last email to `account`. */
export const readResetToken = (account: Account) =>
  /reset-password#token=(\w+)/.exec(listMail(account).at(-1)!.text)![1]!

export const requestResetToken = async (account: Account) => {
  await postResetRequest(account.email).expect(204)
  await sendAccountMail(dependencies, readClock())
  return readResetToken(account)
}

export const postPasswordChange = (account: Account, fields = {}) =>
  account.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields })

export const deleteAccount = (account: Account) =>
  account.delete('/me', { password: PASSWORD }).expect(204)
