import type { Page } from '@playwright/test'

import {
  addMember,
  createPurchase,
  expect,
  getSettlementCards,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  registerAccount,
  test,
} from '../support'

const submitInviteCode = async (page: Page, code: string) => {
  await pressButtons(page, 'Enter invite code')
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await pressButtons(page, 'Continue')
}

const confirmDialog = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click()

test('check 2: an invite code makes one account the Adviser, and then is used', async ({
  openApp,
}) => {
  const { buyer } = await createPurchase()
  const buyerPage = await openApp(buyer)
  await openFirstSettlement(buyerPage)
  await pressButtons(buyerPage, 'Manage', 'Invite')
  await buyerPage.getByRole('radio', { name: 'Adviser' }).click()
  await pressButtons(buyerPage, 'Create invite code', 'Copy')
  await expect(getVisibleText(buyerPage, 'Code copied')).toBeVisible()
  const code = await buyerPage.evaluate(() => navigator.clipboard.readText())

  const adviserPage = await openApp(await registerAccount('Tom Keane'))
  await submitInviteCode(adviserPage, `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase())
  await expect(adviserPage.getByRole('heading', { name: '14 Harbour View' })).toBeVisible()
  await pressButtons(adviserPage, 'Join settlement')
  await expect(adviserPage.getByRole('tab', { name: 'Stages' })).toBeVisible()
  await pressButtons(adviserPage, 'Back')
  await expect(getSettlementCards(adviserPage)).toHaveAccessibleName(/^14 Harbour View.*, Adviser,/)

  const thirdPage = await openApp(await registerAccount('Sam Doyle'))
  await submitInviteCode(thirdPage, code)
  await expect(thirdPage.getByRole('alert')).toHaveText('Code already used')
})

test('a revoked member’s open app closes the settlement', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const lawyerPage = await openApp(await addMember(buyer, settlement, 'Lawyer', 'Priya Nair'))
  await openFirstSettlement(lawyerPage, 'Stages')
  await pressButtons(lawyerPage, 'Title search')
  const buyerPage = await openApp(buyer)
  await openFirstSettlement(buyerPage)

  await pressButtons(buyerPage, 'Manage', 'Options for Priya Nair', 'Revoke access')
  await buyerPage.getByRole('button', { name: 'Revoke access', exact: true }).click()

  await expect(lawyerPage.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
  await expect(
    getVisibleText(lawyerPage, 'You no longer have access to this settlement'),
  ).toBeVisible()
})

test('an owner leaves after transferring ownership', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  const page = await openApp(buyer)
  await openFirstSettlement(page)

  await pressButtons(page, 'Manage', 'Options for Priya Nair', 'Make owner')
  await confirmDialog(page, 'Make owner')
  await pressButtons(page, 'Leave settlement')
  await page.getByRole('button', { name: 'Leave', exact: true }).click()

  await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
})
