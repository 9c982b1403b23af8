import {
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createPurchase,
  MEGABYTE,
  openFirstSettlement,
  pressButtons,
  test,
} from '../support'
import { captureWithText, SERVER_ERROR } from './captureStates'
import { createVault, waitForToastToHide } from './documentScenarios'

test('upload of a file', async ({ openApp }) => {
  const page = await openApp((await createVault()).buyer)
  await openFirstSettlement(page, 'Documents')
  await page.getByRole('button', { name: 'Upload', exact: true }).click()
  await waitForToastToHide(page)
  await captureWithText(page, 'Add your document', 'upload-empty')

  await pressButtons(page, 'Upload document')
  await chooseUploadFile(page, createPdf(25 * MEGABYTE, 'Survey.pdf'))
  await captureWithText(page, 'the limit is 20 MB', 'upload-errors')

  await chooseUploadFile(page, createPdf(2 * MEGABYTE))
  await pressButtons(page, 'Type')
  await captureWithText(page, 'A bank statement', 'upload-type-sheet')

  await page.getByRole('radio', { name: 'Proof of deposit' }).click()
  await captureWithText(page, 'Who can see this', 'upload-filled')

  const session = await page.context().newCDPSession(page)
  const conditions = {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 40_000,
  }
  await session.send('Network.emulateNetworkConditions', conditions)
  await pressButtons(page, 'Upload document')
  await captureWithText(page, /^[1-9]\d%$/, 'upload-progress')

  await pressButtons(page, 'Cancel upload')
  await page.route('**/settlements/*/documents', (route) => route.fulfill(SERVER_ERROR))
  await pressButtons(page, 'Upload document')
  await captureWithText(page, 'Something went wrong', 'upload-failed')
})

test('upload of a photo', async ({ openApp }) => {
  const page = await openApp((await createVault()).buyer)
  await openFirstSettlement(page, 'Documents')
  await page.getByRole('button', { name: 'Upload', exact: true }).click()
  await pressButtons(page, 'Take photo')
  await waitForToastToHide(page)

  await pressButtons(page, 'Capture photo')

  await pressButtons(page, 'Use photo')
  await chooseDocumentType(page, 'Identity')
  await captureWithText(page, 'Does this file replace it?', 'upload-photo')

  await pressButtons(page, 'Upload as a new version')
  await captureWithText(page, 'Upload version 2', 'upload-version')
})

test('upload without permissions', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer, { camera: 'denied', files: 'denied' })
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document', 'Take photo')
  await captureWithText(page, 'Camera access is off', 'upload-camera-denied')

  await pressButtons(page, 'Choose file')
  await captureWithText(page, 'File access is off', 'upload-files-denied')
})
