import { jest } from '@jest/globals'

import { createAccount, PASSWORD, type Account } from '../support/accounts.js'
import {
  NEW_PASSWORD,
  postLogin,
  postPasswordChange,
  postRefresh,
  postResetConfirmation,
  requestResetToken,
  startSession,
} from '../support/auth.js'
import { database } from '../support/testServer.js'

it('replaces the password', async () => {
  const account = await createAccount()

  await postPasswordChange(account).expect(204)

  await postLogin(account.email).expect(401)
  await postLogin(account.email, NEW_PASSWORD).expect(200)
})

it('keeps the current session', async () => {
  const account = await createAccount()

  await postPasswordChange(account).expect(204)

  await account.get('/me').expect(200)
})

it('ends the other sessions', async () => {
  const account = await createAccount()
  const otherSession = await startSession(account)

  await postPasswordChange(account).expect(204)

  await otherSession.get('/me').expect(401)
  await postRefresh(otherSession).expect(401)
})

it('ends a reset token that was sent before', async () => {
  const account = await createAccount()
  const token = await requestResetToken(account)

  await postPasswordChange(account).expect(204)

  await postResetConfirmation(token).expect(400)
})

it('refuses a wrong current password with 403, which does not sign the app out', async () => {
  const account = await createAccount()

  const response = await postPasswordChange(account, { currentPassword: 'wrong' }).expect(403)

  expect(response.body.code).toBe('WRONG_PASSWORD')
})

it('refuses a new password of 7 characters', async () => {
  const account = await createAccount()

  const response = await postPasswordChange(account, { newPassword: '1234567' }).expect(400)

  expect(response.body.fieldErrors).toMatchObject([{ field: 'newPassword' }])
})

describe('a password that is reset just after it was verified', () => {
  let account: Account

  beforeEach(async () => {
    account = await createAccount()
    const token = await requestResetToken(account)
    jest.spyOn(database, 'limitToCaller').mockReturnValueOnce(database)
    jest.spyOn(database, 'runSystemTransaction').mockImplementationOnce(async (callback) => {
      await postResetConfirmation(token, 'chosen in the reset').expect(204)
      return database.runSystemTransaction(callback)
    })
  })

  it('starts no session', async () => {
    await postLogin(account.email).expect(401)
  })

  it('does not authorize a password change', async () => {
    await postPasswordChange(account).expect(403)
  })

  it('does not authorize account deletion', async () => {
    await account.delete('/me', { password: PASSWORD }).expect(403)
  })
})
