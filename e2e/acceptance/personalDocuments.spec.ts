import type { Page } from '@playwright/test'

import type { Document } from '@/types/api'

import {
  addProfessionals,
  createPurchase,
  createUnapprovedLawyer,
  expect,
  getDocumentRow,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  uploadDocument,
} from '../support'

const getRoleSwitch = (page: Page, role: string) =>
  page.getByRole('switch', { name: new RegExp(`^${role}`) })

/** The Adviser has uploaded the Buyer's passport, which the Lawyer can also see. */
const createPassport = async () => {
  const purchase = await createPurchase()
  const { adviser } = await addProfessionals(purchase)
  const { id } = await uploadDocument(adviser, purchase.settlement, {
    type: 'Identity',
    title: 'Passport',
  })
  return { ...purchase, adviser, path: `/documents/${id}` }
}

const openEditForm = async (page: Page, buttonName: string) => {
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page, 'Passport').click()
  await pressButtons(page, buttonName)
}

test('shows a passport to the Agent’s invitee only once the Buyer approves', async ({
  openApp,
}) => {
  const { buyer, lawyer } = await createUnapprovedLawyer()
  const lawyerPage = await openApp(lawyer)
  await openFirstSettlement(lawyerPage, 'Documents')
  await expect(getVisibleText(lawyerPage, 'No documents yet')).toBeVisible()
  const page = await openApp(buyer)
  await openFirstSettlement(page)

  await pressButtons(page, 'Yes, share them')

  await expect(getDocumentRow(lawyerPage, 'Passport')).toBeVisible()
  await expect(getVisibleText(page, 'Is Priya Nair your lawyer?')).toBeHidden()
})

test('saves a new title without restoring a role that was removed meanwhile', async ({
  openApp,
}) => {
  const { buyer, adviser, path } = await createPassport()
  const page = await openApp(adviser)
  await openEditForm(page, 'Edit title')
  await page.getByRole('textbox', { name: 'Title' }).fill('Irish passport')
  // The Buyer's edit arrives after the app has built its request.
  await page.route(`**${path}`, async (route) => {
    if (route.request().method() === 'PATCH') {
      await sendRequest(buyer, 'PATCH', path, { removedRoles: ['Lawyer'] })
    }
    await route.continue()
  })

  await pressButtons(page, 'Save changes')

  await expect(page.getByRole('heading', { name: 'Irish passport' })).toBeVisible()
  const { visibleRoles } = await sendRequest<Document>(buyer, 'GET', path)
  expect(visibleRoles).toEqual(['Buyer', 'Adviser'])
})

test('keeps both changes when two members switch different roles', async ({ openApp }) => {
  const { buyer, adviser } = await createPassport()
  const adviserPage = await openApp(adviser)
  const buyerPage = await openApp(buyer)
  await openEditForm(adviserPage, 'Edit title')
  await openEditForm(buyerPage, 'Change who can see it')
  await getRoleSwitch(adviserPage, 'Lawyer').click()
  await getRoleSwitch(buyerPage, 'Agent').click()
  await buyerPage.getByRole('button', { name: 'Share', exact: true }).click()

  await Promise.all([adviserPage, buyerPage].map((page) => pressButtons(page, 'Save changes')))

  await expect(getVisibleText(adviserPage, 'Visible to Buyer, Adviser and Agent')).toBeVisible()
})
