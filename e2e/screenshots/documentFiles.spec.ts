import {
  addProfessionals,
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createPurchase,
  getDocumentRow,
  MEGABYTE,
  openFirstSettlement,
  pressButtons,
  requestDocument,
  test,
  uploadDocument,
} from '../support'
import { captureLoading, captureWithText } from './captureStates'
import { markAllRead, waitForToastToHide } from './documentScenarios'

const FILE_MISSING = {
  status: 410,
  json: {
    code: 'FILE_MISSING',
    message: 'This file is missing from Keyday’s storage. Ask for it to be uploaded again.',
  },
}

/** A JPEG's markers with no image between them. */
const DAMAGED_JPEG = {
  name: 'Scan.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex'),
}

test('several pages for a request', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const { lawyer } = await addProfessionals({ buyer, settlement })
  await requestDocument(lawyer, settlement, buyer, {
    title: 'Bank statement',
    description: 'The last three months, every page',
  })
  await markAllRead(buyer)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload for')
  await captureWithText(page, 'Add your document', 'pages-sources')

  await pressButtons(page, 'Take photo')
  await captureWithText(page, 'Lay the page flat', 'camera')

  await pressButtons(page, 'Capture photo', 'Capture photo', 'Capture photo')
  await captureWithText(page, 'Use 3 pages', 'pages-camera')

  await pressButtons(page, 'Use 3 pages')
  await captureWithText(page, 'sent as one PDF', 'pages-form')

  await pressButtons(page, 'Page 2 of 3')
  await captureWithText(page, 'Move earlier', 'pages-sheet')

  await pressButtons(page, 'Close', 'Add page')
  await captureWithText(page, 'Photo library', 'pages-add')
})

test('an image in view', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document', 'Take photo', 'Capture photo', 'Use photo')
  await chooseDocumentType(page, 'Identity')
  await page.getByRole('textbox', { name: 'Title' }).fill('Utility bill')
  await pressButtons(page, 'Upload document')
  await getDocumentRow(page, 'Utility bill').click()
  await waitForToastToHide(page)
  await captureWithText(page, 'uploaded version 1', 'image-detail')

  await pressButtons(page, 'View full screen', 'Zoom in')
  await captureWithText(page, '200%', 'image-zoomed')
})

test('an image that cannot be shown', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  for (const title of ['Passport', 'Licence', 'Utility bill']) {
    await uploadDocument(buyer, settlement, { type: 'Identity', title, file: DAMAGED_JPEG })
  }
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page, 'Passport').click()
  await captureWithText(page, 'This image can’t be shown', 'image-damaged')

  let refuseRequest = () => {}
  const refusal = new Promise<void>((resolve) => (refuseRequest = resolve))
  await page.route(/file-info/, (route) => refusal.then(() => route.fulfill(FILE_MISSING)))
  await pressButtons(page, 'Back', 'Licence')
  await captureLoading(page, 'image')

  refuseRequest()
  await captureWithText(page, 'This file is missing', 'image-missing')

  await page.context().setOffline(true)
  await pressButtons(page, 'Back', 'Utility bill')
  await captureWithText(page, 'The file will load', 'image-offline')
})

test('a cancel that waits for the network', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  await chooseUploadFile(page, createPdf(MEGABYTE))
  await chooseDocumentType(page, 'Identity')
  await page.route('**/settlements/*/documents', () => {})
  await page.route('**/uploads/*', (route) => route.abort())
  await pressButtons(page, 'Upload document', 'Cancel upload')
  await captureWithText(page, 'The file may have arrived', 'upload-cancel-pending')
})
