import { randomUUID } from 'node:crypto'

import { expect, logInAccount, registerAccount, signIn, test } from '../support'

test('registers an account and records both consents', async ({ openApp }) => {
  const page = await openApp()
  await page.getByRole('button', { name: 'Create an account' }).click()

  await page.getByRole('textbox', { name: 'Your name' }).fill('Erin Byrne')
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`)
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID())
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click()
  await page.getByRole('checkbox', { name: 'I’ve read the privacy notice' }).click()
  await page.getByRole('button', { name: 'Create account' }).click()

  await page.getByRole('button', { name: 'Account', exact: true }).click()
  await page.getByRole('button', { name: /^Privacy centre/ }).click()
  await expect(page.getByRole('button', { name: /^Terms of use.*Accepted/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Privacy notice.*Accepted/ })).toBeVisible()
})

test('signs in with an email that has capitals and surrounding spaces', async ({ openApp }) => {
  const { email, password } = await registerAccount('Erin Byrne')
  const page = await openApp()

  await signIn(page, { email: ` ${email.toUpperCase()} `, password })

  await page.getByRole('button', { name: 'Account', exact: true }).click()
  await expect(page.getByText(email, { exact: true })).toBeVisible()
})

test('refuses a wrong password', async ({ openApp }) => {
  const { email } = await registerAccount('Erin Byrne')
  const page = await openApp()

  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password')
  await page.getByRole('button', { name: 'Sign in' }).click()

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.')
})

test('stays signed out after a restart', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await page.getByRole('button', { name: 'Account', exact: true }).click()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()

  await page.reload()

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
})

test('signs out only the other device when the password changes', async ({ openApp }) => {
  const account = await registerAccount('Erin Byrne')
  const newPassword = randomUUID()
  const otherPage = await openApp(account)
  const page = await openApp(account)
  await page.getByRole('button', { name: 'Account', exact: true }).click()
  await page.getByRole('button', { name: /^Change password/ }).click()

  await page.getByRole('textbox', { name: 'Current password' }).fill(account.password)
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword)
  await page.getByRole('button', { name: 'Change password', exact: true }).click()

  await expect(otherPage.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Sign out', exact: true })).toBeVisible()
  expect(await logInAccount({ ...account, password: newPassword })).toMatchObject({
    id: account.id,
  })
})
