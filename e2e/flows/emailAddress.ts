import { expect, type Page } from '@playwright/test'

import type { LoginBody } from '@/types/api'

import { createSettlement, pressButtons, registerUnconfirmedAccount, sendRequest } from '../support'
import { followAppLink, openLastMail } from '../support/mail'

/** Starts on Change email, and ends on Confirm email. */
export const submitEmailChange = async (
  page: Page,
  { email, password }: LoginBody,
): Promise<void> => {
  await page.getByRole('textbox', { name: 'New email' }).fill(email)
  await page.getByRole('textbox', { name: 'Password' }).fill(password)
  await pressButtons(page, 'Send confirmation')
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
}

/** Follows the reset link of an unconfirmed Buyer, and submits the password of the returned login. */
export const submitUnconfirmedReset = async (page: Page): Promise<LoginBody> => {
  const account = await registerUnconfirmedAccount('Erin Byrne')
  const login = { email: account.email, password: 'blue door garden' }
  await createSettlement(account)
  await openLastMail(page, login.email, 'Confirm your email')
  await sendRequest(null, 'POST', '/auth/reset-request', { email: login.email })

  await openLastMail(page, login.email, 'Reset your password')
  await page.getByRole('link', { name: 'Choose a new password' }).click()
  await followAppLink(page)
  await page.getByRole('textbox', { name: 'New password' }).fill(login.password)
  await pressButtons(page, 'Save new password')
  return login
}
