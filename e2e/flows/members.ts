import { randomUUID } from 'node:crypto'

import { expect, type Page } from '@playwright/test'

import type { Role } from '@/types/api'

import { getVisibleText, pressButtons } from '../support'

/** Starts on Sign in. */
export const fillRegistration = async (page: Page, displayName: string): Promise<void> => {
  await pressButtons(page, 'Create an account')
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName)
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`)
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID())
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click()
  await page.getByRole('checkbox', { name: 'I’ve read the privacy notice' }).click()
}

/** Starts on Sign in, and ends on the empty Settlements list. */
export const submitRegistration = async (page: Page, displayName: string): Promise<void> => {
  await fillRegistration(page, displayName)
  await pressButtons(page, 'Create account')
  await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
}

/** The owner invites the vacant `role` from Settlement home, where both pages end. */
export const inviteMember = async (
  ownerPage: Page,
  role: Role,
  inviteePage: Page,
): Promise<void> => {
  await pressButtons(ownerPage, `Invite, ${role}`, 'Create invite code', 'Copy')
  await expect(getVisibleText(ownerPage, 'Code copied')).toBeVisible()
  const code = await ownerPage.evaluate(() => navigator.clipboard.readText())
  await pressButtons(ownerPage, 'Done')

  await pressButtons(inviteePage, 'Enter invite code')
  await inviteePage.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await pressButtons(inviteePage, 'Continue', 'Join settlement')

  await expect(inviteePage.getByRole('tab', { name: 'Stages' })).toBeVisible()
  await expect(ownerPage.getByRole('button', { name: `Invite, ${role}` })).toBeHidden()
}

/** Starts and ends on the owner's Settlement home. */
export const revokeMember = async (ownerPage: Page, displayName: string): Promise<void> => {
  await pressButtons(ownerPage, 'Manage', `Options for ${displayName}`, 'Revoke access')
  await ownerPage.getByRole('button', { name: 'Revoke access', exact: true }).click()
  await pressButtons(ownerPage, 'Back')
}
