import { randomUUID } from 'node:crypto'

import {
  addMember,
  createPurchase,
  pressButtons,
  sendRequest,
  test,
  uploadDocument,
} from '../support'
import { captureWithText } from './captureStates'

test('uploads in a former settlement', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await uploadDocument(adviser, settlement, { type: 'LoanOffer', title: 'Loan offer' })
  await sendRequest(adviser, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)
  const page = await openApp(adviser)
  await pressButtons(page, 'Account', 'Privacy centre', 'Delete account')
  await page.getByRole('switch', { name: /^Also delete/ }).click()
  await captureWithText(page, '1 personal document', 'delete-account-documents')

  await pressButtons(page, 'Back', 'Earlier uploads')
  await captureWithText(page, 'Loan offer', 'former-uploads-list')

  await pressButtons(page, 'Delete Loan offer')
  await captureWithText(page, 'Delete this upload?', 'former-uploads-dialog')

  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await captureWithText(page, 'No earlier uploads', 'former-uploads-empty')
})

test('changed legal texts', async ({ openApp }) => {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() }
  const fields = { displayName: 'Erin Byrne', legalVersion: '2027-01-08' }
  await sendRequest(null, 'POST', '/auth/register', { ...login, ...fields })

  await captureWithText(await openApp(login), 'Accept and continue', 'legal-update')
})
