import { submitEmailChange, submitUnconfirmedReset } from '../flows/emailAddress'
import {
  captureScreen,
  createSettlement,
  pressButtons,
  registerAccount,
  registerUnconfirmedAccount,
  test,
} from '../support'
import { followAppLink, openLastMail } from '../support/mail'
import { captureWithText } from './captureStates'

test('unconfirmed email', async ({ openApp }) => {
  const account = await registerUnconfirmedAccount('Erin Byrne')
  const page = await openApp(account)
  await captureWithText(page, 'No settlements yet', 'email-notice-empty')

  await createSettlement(account)
  await captureWithText(page, '14 Harbour View', 'email-notice-list')

  await pressButtons(page, 'Change this address')
  await captureWithText(page, 'Send confirmation', 'email-change-unconfirmed')
})

test('email change', async ({ openApp }) => {
  const account = await registerAccount('Erin Byrne')
  const email = `erin.byrne.conveyancing.${account.email}`
  const page = await openApp(account)
  await pressButtons(page, 'Account', 'Change email')
  await submitEmailChange(page, { ...account, email })
  await captureScreen(page, 'email-confirm')

  await pressButtons(page, 'Back')
  await captureWithText(page, 'Confirm your new email', 'email-notice-account')

  await openLastMail(page, account.email, 'Your email is being changed')
  await captureScreen(page, 'email-mail-change-requested')
  await openLastMail(page, email, 'Confirm your email')
  await captureScreen(page, 'email-mail-confirmation')

  await page.getByRole('link', { name: 'Confirm my email' }).click()
  await followAppLink(page)
  await captureWithText(page, 'Your email is confirmed', 'email-confirmed')

  await openLastMail(page, account.email, 'This address was removed')
  await captureScreen(page, 'email-mail-changed')
})

test('reset of an unconfirmed account', async ({ openApp }) => {
  const page = await openApp()
  await submitUnconfirmedReset(page)
  await captureWithText(page, 'One more check', 'email-reset-check')

  await page.getByRole('textbox', { name: 'First line of the address' }).fill('1 Mill Lane')
  await pressButtons(page, 'Save new password')
  await captureWithText(page, '4 tries left', 'email-reset-wrong')
})
