import type { Page } from '@playwright/test'

import {
  addMember,
  createPurchase,
  expect,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'

const openDiscardDialog = async (page: Page) => {
  await openFirstSettlement(page, 'Queries')
  await pressButtons(page, 'New query')
  await page.getByRole('textbox', { name: 'Question' }).fill('Is the shed included?')
  await pressButtons(page, 'Back')
  await expect(page.getByRole('alertdialog')).toBeVisible()
}

test('a dialog closes when the session ends', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp(buyer)
  await openDiscardDialog(page)

  await sendRequest(buyer, 'POST', '/me/password', {
    currentPassword: buyer.password,
    newPassword: 'blue door garden',
  })

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible()
  await expect(page.getByRole('alertdialog')).toBeHidden()
})

test('a dialog closes when access to its settlement is revoked', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const agent = await addMember(buyer, settlement, 'Agent', 'Jack O’Neill')
  const page = await openApp(agent)
  await openDiscardDialog(page)

  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${agent.id}`)

  await expect(getVisibleText(page, /You no longer have access/)).toBeVisible()
  await expect(page.getByRole('alertdialog')).toBeHidden()
})
