import type { Page } from '@playwright/test'

import { captureScreen, expect, pressButtons, registerAccount, sendRequest, test } from '../support'
import { getAppUrl } from '../support/serverUrls'

const UNKNOWN_TOKEN = '3f9a0c7e'.repeat(5)

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text)

test('sign in', async ({ openApp }) => {
  const { email } = await registerAccount('Erin Byrne')
  const page = await openApp()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await captureScreen(page, 'sign-in')

  await pressButtons(page, 'Sign in')
  await expect(page.getByText('Enter your password')).toBeVisible()
  await captureScreen(page, 'sign-in-validation')

  await fillField(page, 'Email', email)
  await fillField(page, 'Password', 'not the password')
  await pressButtons(page, 'Sign in')
  await expect(page.getByText('Wrong email or password.')).toBeVisible()
  await captureScreen(page, 'sign-in-wrong-password')

  await page.context().setOffline(true)
  await pressButtons(page, 'Sign in')
  await expect(page.getByText('No response from Keyday')).toBeVisible()
  await captureScreen(page, 'sign-in-offline')
})

test('register', async ({ openApp }) => {
  const { email } = await registerAccount('Erin Byrne')
  const page = await openApp()
  await pressButtons(page, 'Create an account')
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible()
  await captureScreen(page, 'register')

  await pressButtons(page, 'Create account')
  await expect(page.getByText('Choose a password')).toBeVisible()
  await captureScreen(page, 'register-validation')

  await fillField(page, 'Your name', 'Erin Byrne')
  await fillField(page, 'Email', email)
  await fillField(page, 'Password', 'blue door garden')
  await page.getByRole('checkbox', { name: /terms/ }).click()
  await page.getByRole('checkbox', { name: /privacy/ }).click()
  await pressButtons(page, 'Create account')
  await expect(page.getByText(/already exists/)).toBeVisible()
  await captureScreen(page, 'register-email-taken')

  await page.route('**/auth/register', () => {})
  await pressButtons(page, 'Create account')
  await expect(page.getByRole('button', { name: 'Create account' })).toBeDisabled()
  await captureScreen(page, 'register-submitting')
})

test('reset by code', async ({ openApp }) => {
  const { email } = await registerAccount('Erin Byrne')
  const page = await openApp()
  await fillField(page, 'Email', email)
  await pressButtons(page, 'Forgot password')
  await expect(page.getByRole('button', { name: 'Send reset email' })).toBeVisible()
  await captureScreen(page, 'forgot-password')

  await pressButtons(page, 'Send reset email')
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
  await captureScreen(page, 'reset-password')

  await fillField(page, 'Reset code', UNKNOWN_TOKEN)
  await fillField(page, 'New password', 'blue door garden')
  await pressButtons(page, 'Save new password')
  await expect(page.getByText(/wrong, used or expired/)).toBeVisible()
  await captureScreen(page, 'reset-password-expired')

  await sendRequest(null, 'POST', '/auth/reset-request', { email })
  await sendRequest(null, 'POST', '/auth/reset-request', { email })
  await pressButtons(page, 'Get a new code')
  await pressButtons(page, 'Send reset email')
  await expect(page.getByText(/^Too many reset emails/)).toBeVisible()
  await captureScreen(page, 'forgot-password-rate-limited')
})

test('reset by link', async ({ openApp }) => {
  const page = await openApp()
  await page.goto(`${getAppUrl()}/?/reset-password?token=${UNKNOWN_TOKEN}`)
  await expect(page.getByRole('heading', { name: 'Choose a new password' })).toBeVisible()
  await captureScreen(page, 'reset-password-link')
})
