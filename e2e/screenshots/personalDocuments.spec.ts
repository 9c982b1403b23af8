import {
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createUnapprovedLawyer,
  getDocumentRow,
  getTimestampInHours,
  MEGABYTE,
  openFirstSettlement,
  pressButtons,
  requestDocument,
  test,
  uploadDocument,
} from '../support'
import { captureWithText } from './captureStates'
import { createVault, markAllRead, waitForToastToHide } from './documentScenarios'

test('approval of a member', async ({ openApp }) => {
  const { buyer } = await createUnapprovedLawyer()
  await markAllRead(buyer)
  const page = await openApp(buyer)
  await openFirstSettlement(page)
  await captureWithText(page, 'Is Priya Nair your lawyer?', 'approval-home')

  await page.getByRole('tab', { name: 'Documents' }).click()
  await getDocumentRow(page, 'Passport').click()
  await pressButtons(page, 'Edit title')
  await captureWithText(page, 'Hidden from Priya Nair', 'approval-document-edit')

  await page.getByRole('switch', { name: /^Agent/ }).click()
  await captureWithText(page, 'Share with the Agent?', 'document-agent-dialog')
})

test('visibility of a personal document that the Adviser uploaded', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createVault()
  await uploadDocument(adviser, settlement, { type: 'LoanOffer', title: 'Letter of offer' })
  await markAllRead(buyer)

  for (const [member, buttonName, captureName] of [
    [adviser, 'Edit title', 'document-edit-adviser'],
    [buyer, 'Change who can see it', 'document-edit-visibility'],
  ] as const) {
    const page = await openApp(member)
    await openFirstSettlement(page, 'Documents')
    await getDocumentRow(page, 'Letter of offer').click()
    await pressButtons(page, buttonName)
    await waitForToastToHide(page)
    await captureWithText(page, 'Who can see this', captureName)
  }
})

test('upload for a request', async ({ openApp }) => {
  const { buyer, lawyer, settlement } = await createVault()
  const dueAt = getTimestampInHours(60)
  await requestDocument(lawyer, settlement, buyer, { title: 'Bank statement', dueAt })
  await markAllRead(buyer)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload for “Bank statement”')
  await chooseUploadFile(page, createPdf(MEGABYTE))
  await waitForToastToHide(page)
  await captureWithText(page, 'Send to Priya and Tom', 'upload-request')

  await page.getByRole('switch', { name: /^Lawyer/ }).click()
  await captureWithText(page, 'won’t see it', 'upload-request-excluded')

  await page.context().setOffline(true)
  await page.getByText('Encrypted when sent').scrollIntoViewIfNeeded()
  await captureWithText(page, 'You can upload when', 'upload-offline')
})

test('upload with a ticked request', async ({ openApp }) => {
  const page = await openApp((await createVault()).buyer)
  await openFirstSettlement(page, 'Documents')
  await page.getByRole('button', { name: 'Upload', exact: true }).click()
  await chooseUploadFile(page, createPdf(MEGABYTE))
  await chooseDocumentType(page, 'Other')
  await page.getByRole('checkbox', { name: /payslip/ }).click()
  await captureWithText(page, 'Set by the request', 'upload-type-locked')
})

test('update request', async ({ openApp }) => {
  const page = await openApp((await createVault()).buyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Passport')
  await waitForToastToHide(page)
  await captureWithText(page, 'The expiry date is cut off', 'update-request')

  await page.getByRole('button', { name: 'Upload', exact: true }).click()
  await captureWithText(page, 'Send to Tom and Priya', 'update-request-upload')
})
