import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { createAccount, type Account } from '../support/accounts.js'
import {
  deleteAccount,
  postPasswordChange,
  postResetConfirmation,
  registerAccount,
  requestResetToken,
  startSession,
} from '../support/auth.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { createSettlement } from '../support/settlements.js'
import { collectLiveMessages, connectSocket, waitForSocketEvent } from '../support/sockets.js'
import { dependencies } from '../support/testServer.js'

const SESSION_ENDINGS: Record<string, (account: Account) => PromiseLike<unknown>> = {
  'signing out': (account) => account.post('/auth/logout'),
  'a password reset': async (account) => postResetConfirmation(await requestResetToken(account)),
  'a password change on another device': async (account) =>
    postPasswordChange(await startSession(account)),
  'account deletion': deleteAccount,
  'session expiry': () => removeExpiredData(dependencies, getTimeInHours(31 * 24)),
}

describe.each(Object.entries(SESSION_ENDINGS))('after %s', (_description, endSession) => {
  it('closes the open socket', async () => {
    const account = await createAccount()
    const disconnection = waitForSocketEvent(await connectSocket(account.accessToken), 'disconnect')

    await endSession(account)

    expect(await disconnection).toBe('io server disconnect')
  })

  it('refuses a new socket', async () => {
    const account = await createAccount()

    await endSession(account)

    await expect(connectSocket(account.accessToken)).rejects.toThrow('UNAUTHENTICATED')
  })
})

it('refuses a socket with an expired access token', async () => {
  const { accessToken } = await registerAccount()

  setClock(getTimeInHours(1))

  await expect(connectSocket(accessToken)).rejects.toThrow('UNAUTHENTICATED')
})

it('keeps a socket open when another device signs out', async () => {
  const account = await createAccount()
  const otherSession = await startSession(account)

  const messages = await collectLiveMessages(account, async () => {
    await otherSession.post('/auth/logout').expect(204)
    await createSettlement(account)
  })

  expect(messages).toMatchObject([{ type: 'RecordChanged', refKind: 'Settlement' }])
})
