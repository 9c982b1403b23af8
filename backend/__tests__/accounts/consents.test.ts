import { createAccount, type Account } from '../support/accounts.js'
import { registerAccount } from '../support/auth.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { listItems } from '../support/lists.js'

const listConsents = (account: Account) => listItems(account, '/me/consents')

const setPushOptIn = (account: Account, pushOptIn: boolean) =>
  account.patch('/me', { pushOptIn }).expect(200)

it('records the version and time of both texts accepted at registration', async () => {
  const account = await registerAccount({ legalVersion: '2026-11-02' })

  const acceptance = {
    version: '2026-11-02',
    acceptedAt: expect.stringContaining('2027-01-08T09:00'),
    withdrawnAt: null,
  }
  expect(await listConsents(account)).toEqual([
    { kind: 'PrivacyNotice', ...acceptance },
    { kind: 'Terms', ...acceptance },
  ])
})

it('records one consent for a repeated device-alert opt-in', async () => {
  const account = await createAccount()

  await setPushOptIn(account, true)
  await setPushOptIn(account, true)

  expect(await listConsents(account)).toMatchObject([{ kind: 'DeviceAlerts', withdrawnAt: null }])
})

it('records a withdrawal on the device-alert consent alone', async () => {
  const account = await registerAccount()
  await setPushOptIn(account, true)

  await setPushOptIn(account, false)

  expect(await listConsents(account)).toMatchObject([
    { kind: 'DeviceAlerts', withdrawnAt: expect.any(String) },
    { kind: 'PrivacyNotice', withdrawnAt: null },
    { kind: 'Terms', withdrawnAt: null },
  ])
})

it('keeps the time of each withdrawal', async () => {
  const account = await createAccount()

  for (const hourCount of [1, 2]) {
    setClock(getTimeInHours(hourCount))
    await setPushOptIn(account, true)
    await setPushOptIn(account, false)
  }

  expect(await listConsents(account)).toMatchObject([
    { withdrawnAt: expect.stringContaining('T11:00') },
    { withdrawnAt: expect.stringContaining('T10:00') },
  ])
})

describe('accepting changed legal texts', () => {
  const acceptVersion = (account: Account, legalVersion: string) =>
    account.post('/me/consents', { legalVersion }).expect(200)

  it('records both texts once, beside the earlier acceptance', async () => {
    const account = await registerAccount({ legalVersion: '2027-01-08' })

    await acceptVersion(account, '2027-01-08.2')
    await acceptVersion(account, '2027-01-08.2')

    expect(await listConsents(account)).toMatchObject([
      { kind: 'PrivacyNotice', version: '2027-01-08.2' },
      { kind: 'Terms', version: '2027-01-08.2' },
      { kind: 'PrivacyNotice', version: '2027-01-08' },
      { kind: 'Terms', version: '2027-01-08' },
    ])
  })

  it('gives the user the newest version that they have accepted', async () => {
    const account = await registerAccount({ legalVersion: '2027-01-08.2' })

    const { body } = await acceptVersion(account, '2027-01-08')

    expect(body.acceptedLegalVersion).toBe('2027-01-08.2')
  })
})
