import type { Page } from '@playwright/test'

import {
  addMember,
  createSettlement,
  createTask,
  downloadFile,
  expect,
  registerAccount,
  test,
  uploadDocument,
} from '../support'

const openPrivacyCentre = async (page: Page) => {
  await page.getByRole('button', { name: 'Account', exact: true }).click()
  await page.getByRole('button', { name: /^Privacy centre/ }).click()
}

test('check 12: exports the user, memberships and document metadata as JSON', async ({
  openApp,
}) => {
  const buyer = await registerAccount('Erin Byrne')
  const settlement = await createSettlement(buyer)
  const document = await uploadDocument(buyer, settlement)
  const page = await openApp(buyer)
  await openPrivacyCentre(page)

  const { name, buffer } = await downloadFile(page.getByRole('button', { name: 'Export my data' }))

  expect(name).toBe('keyday-data.json')
  expect(JSON.parse(buffer.toString())).toMatchObject({
    user: { id: buyer.id, displayName: 'Erin Byrne', email: buyer.email },
    memberships: [{ settlementId: settlement.id, role: 'Buyer', active: true }],
    documents: [{ id: document.id, title: 'Savings statement', type: 'DepositProof' }],
  })
})

test('shows a deleted account as "Former member" in another member’s feed', async ({ openApp }) => {
  const buyer = await registerAccount('Erin Byrne')
  const settlement = await createSettlement(buyer)
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await createTask(adviser, settlement)
  const buyerPage = await openApp(buyer)
  await buyerPage.getByRole('button', { name: /^14 Harbour View/ }).click()
  await buyerPage.getByRole('tab', { name: 'Activity' }).click()
  const feedEntry = buyerPage.getByRole('button', { name: /joined as Adviser, \d\d:\d\d$/ })
  await expect(feedEntry).toContainText('Tom joined')
  const adviserPage = await openApp(adviser)
  await openPrivacyCentre(adviserPage)

  await adviserPage.getByRole('button', { name: /^Delete account/ }).click()
  await adviserPage.getByRole('button', { name: 'Continue to delete' }).click()
  await adviserPage.getByRole('textbox', { name: 'Password' }).fill(adviser.password)
  await adviserPage.getByRole('button', { name: 'Delete my account' }).click()

  await expect(adviserPage.getByRole('alert')).toContainText('Your account has been deleted')
  await expect(feedEntry).toContainText('Former member joined')
  await expect(buyerPage.getByRole('button', { name: /\bTom\b/ })).toHaveCount(0)
})

test('opens a legal text from the header while signed out', async ({ openApp }) => {
  const page = await openApp()

  await page.getByRole('button', { name: 'Legal hub' }).click()
  await page.getByRole('button', { name: /^Privacy notice/ }).click()

  await expect(page.getByRole('heading', { name: 'Who is responsible' })).toBeVisible()
})

test('opens a legal text from the header while signed in and offline', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await page.context().setOffline(true)

  await page.getByRole('button', { name: 'Legal hub' }).click()
  await page.getByRole('button', { name: /^Terms of use/ }).click()

  await expect(page.getByRole('heading', { name: 'What Keyday does' })).toBeVisible()
})
