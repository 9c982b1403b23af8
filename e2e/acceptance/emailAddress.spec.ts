import { randomUUID } from 'node:crypto'

import { submitEmailChange, submitUnconfirmedReset } from '../flows/emailAddress'
import {
  expect,
  getVisibleText,
  logInAccount,
  pressButtons,
  registerAccount,
  registerUnconfirmedAccount,
  signIn,
  test,
} from '../support'
import { followAppLink, openLastMail } from '../support/mail'

test('a mistyped address is corrected from its notice, and confirmed by its link', async ({
  openApp,
}) => {
  const account = await registerUnconfirmedAccount('Erin Byrne')
  const email = `${randomUUID()}@example.com`
  const page = await openApp(account)
  await expect(getVisibleText(page, account.email)).toBeVisible()

  await pressButtons(page, 'Change this address')
  await submitEmailChange(page, { ...account, email: `\u200b${email}` })
  await openLastMail(page, email, 'Confirm your email')
  await page.getByRole('link', { name: 'Confirm my email' }).click()
  await followAppLink(page)

  await expect(page.getByRole('heading', { name: 'Your email is confirmed' })).toBeVisible()
  await pressButtons(page, 'Done')
  await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
  await expect(getVisibleText(page, 'Confirm your email')).toBeHidden()
})

test('Account changes the address with a code that was read on another device', async ({
  openApp,
}) => {
  const account = await registerAccount('Erin Byrne')
  const login = { ...account, email: `${randomUUID()}@example.com` }
  const [page, mailPage] = [await openApp(account), await openApp()]

  await pressButtons(page, 'Account', 'Change email')
  await submitEmailChange(page, login)
  await openLastMail(mailPage, login.email, 'Confirm your email')
  const code = await mailPage.getByText(/^\d{8}$/).innerText()
  await page.getByRole('textbox', { name: 'Confirmation code' }).fill(code)
  await pressButtons(page, 'Confirm email', 'Done', 'Sign out')

  await signIn(page, login)
  await openLastMail(mailPage, account.email, 'This address was removed')
})

test('resetting an unconfirmed member needs the first line of the address', async ({ openApp }) => {
  const page = await openApp()
  const login = await submitUnconfirmedReset(page)
  const addressField = page.getByRole('textbox', { name: 'First line of the address' })

  await addressField.fill('1 Mill Lane')
  await pressButtons(page, 'Save new password')
  await expect(getVisibleText(page, 'You have 4 tries left.')).toBeVisible()
  await addressField.fill('14 harbour view')
  await pressButtons(page, 'Save new password')

  await expect(getVisibleText(page, 'Password changed')).toBeVisible()
  await logInAccount(login)
})
