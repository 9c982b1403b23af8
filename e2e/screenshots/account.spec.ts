import {
  addMember,
  captureScreen,
  createInvite,
  createSettlement,
  expect,
  getVisibleText,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
} from '../support'
import { SERVER_ERROR } from './captureStates'
import { LONG_ADDRESS, LONG_NAME } from './settlementScenarios'

test('account', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await pressButtons(page, 'Account')
  await expect(page.getByText('Erin Byrne')).toBeVisible()
  await captureScreen(page, 'account')

  await pressButtons(page, 'Edit your name')
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(page, 'account-name-sheet')

  await page.getByRole('textbox', { name: 'Your name' }).fill(LONG_NAME)
  await pressButtons(page, 'Save')
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.context().setOffline(true)
  await expect(page.getByText(LONG_NAME)).toBeVisible()
  await captureScreen(page, 'account-long-name-offline')
})

test('change password', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await pressButtons(page, 'Account', 'Change password')
  await expect(page.getByRole('textbox', { name: 'Current password' })).toBeVisible()
  await captureScreen(page, 'change-password')

  await page.getByRole('textbox', { name: 'Current password' }).fill('not the password')
  await page.getByRole('textbox', { name: 'New password' }).fill('blue door garden')
  await pressButtons(page, 'Change password')
  await expect(page.getByText('Wrong password.')).toBeVisible()
  await page.context().setOffline(true)
  await expect(page.getByRole('button', { name: 'Change password' })).toBeDisabled()
  await captureScreen(page, 'change-password-wrong-offline')
})

test('privacy centre', async ({ openApp }) => {
  const account = await registerAccount('Erin Byrne')
  await sendRequest(account, 'PATCH', '/me', { pushOptIn: true })
  const page = await openApp(account, { push: 'granted' })
  await pressButtons(page, 'Account', 'Privacy centre')
  await expect(page.getByRole('button', { name: 'Withdraw consent' })).toBeVisible()
  await captureScreen(page, 'privacy-centre')

  await pressButtons(page, 'Withdraw consent')
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await captureScreen(page, 'privacy-centre-withdraw-dialog')

  await pressButtons(page, 'Stop alerts')
  await expect(page.getByText(/^Withdrawn/)).toBeVisible()
  await captureScreen(page, 'privacy-centre-withdrawn')
})

test('delete account', async ({ openApp }) => {
  const lawyer = await registerAccount('Priya Nair')
  await createSettlement(lawyer, { role: 'Lawyer', address: '8 Mill Lane, Naas, Co. Kildare' })
  const ownedSettlement = await createSettlement(lawyer, { role: 'Lawyer' })
  const buyer = await addMember(lawyer, ownedSettlement, 'Buyer', 'Erin Byrne')
  const joinedSettlement = await createSettlement(buyer, { address: LONG_ADDRESS })
  const { code } = await createInvite(buyer, joinedSettlement, 'Lawyer')
  await sendRequest(lawyer, 'POST', `/invites/${code}/join`)
  await sendRequest(lawyer, 'POST', '/notifications/read', { all: true })
  const page = await openApp(lawyer)
  await pressButtons(page, 'Account', 'Privacy centre', 'Delete account')
  await expect(page.getByRole('heading', { name: 'What stays' })).toBeVisible()
  await captureScreen(page, 'delete-account')

  await pressButtons(page, 'Continue to delete')
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password')
  await pressButtons(page, 'Delete my account')
  await expect(page.getByText('Wrong password.')).toBeVisible()
  await captureScreen(page, 'delete-account-sheet')
})

test('privacy screens while loading', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  const skeleton = page.getByLabel('Loading').filter({ visible: true })
  await page.route(/\/me\/(consents|deletion-preview)/, () => {})
  await pressButtons(page, 'Account', 'Privacy centre')
  await expect(skeleton).toBeVisible()
  await captureScreen(page, 'privacy-centre-loading')

  await pressButtons(page, 'Delete account')
  await expect(skeleton).toBeVisible()
  await captureScreen(page, 'delete-account-loading')
})

test('privacy screens after a server error', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await page.route(/\/me\/(consents|deletion-preview)/, (route) => route.fulfill(SERVER_ERROR))
  await pressButtons(page, 'Account', 'Privacy centre')
  await expect(page.getByText('We couldn’t load this')).toBeVisible()
  await captureScreen(page, 'privacy-centre-error')

  await pressButtons(page, 'Delete account')
  await expect(page.getByRole('heading', { name: 'We couldn’t load this' })).toBeVisible()
  await captureScreen(page, 'delete-account-error')
})

test('privacy screens offline', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await page.context().setOffline(true)
  await pressButtons(page, 'Account', 'Privacy centre')
  await expect(getVisibleText(page, 'Not saved on this phone yet')).toBeVisible()
  await captureScreen(page, 'privacy-centre-offline')

  await pressButtons(page, 'Delete account')
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible()
  await captureScreen(page, 'delete-account-offline')
})
