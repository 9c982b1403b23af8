import {
  createPdf,
  getDocumentRow,
  MEGABYTE,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  uploadVersion,
} from '../support'
import { captureWithText } from './captureStates'
import { createVault, waitForToastToHide } from './documentScenarios'

test('document, as its verifier', async ({ openApp }) => {
  const { buyer, adviser, statement } = await createVault()
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page).click()
  await waitForToastToHide(page)
  await captureWithText(page, 'uploaded version 2', 'document-verifier')

  await pressButtons(page, 'Requires Update', 'Ask for update')
  await captureWithText(page, 'Say what needs to change', 'document-update-sheet')

  await pressButtons(page, 'Close')
  await uploadVersion(buyer, statement, createPdf(MEGABYTE))
  await captureWithText(page, 'Version 3 has arrived', 'document-newer-version')

  await sendRequest(buyer, 'DELETE', `/documents/${statement.id}`)
  await captureWithText(page, 'No longer available', 'document-unavailable')
})

test('document, as its uploader', async ({ openApp }) => {
  const page = await openApp((await createVault()).buyer)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page, 'Passport').click()
  await waitForToastToHide(page)
  await captureWithText(page, 'uploaded version 1', 'document-requires-update')

  await pressButtons(page, 'Back', 'Savings statement')
  await captureWithText(page, 'uploaded version 2', 'document-uploader')

  await pressButtons(page, 'Delete document')
  await captureWithText(page, 'Delete this document?', 'document-delete-dialog')

  await pressButtons(page, 'Cancel', 'Edit title')
  await captureWithText(page, 'Who can see this', 'document-edit')

  await page.context().setOffline(true)
  await pressButtons(page, 'Back', 'Back', 'Utility bill')
  await captureWithText(page, 'Not saved on this phone', 'document-offline')
})
