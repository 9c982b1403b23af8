import { PDFDocument } from '@cantoo/pdf-lib'
import type { Page } from '@playwright/test'

import type { Document, DocumentDetail, Settlement } from '@/types/api'

import {
  addMember,
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createPurchase,
  downloadFile,
  expect,
  getDocumentRow,
  getVisibleText,
  openFirstSettlement,
  pickFile,
  pressButtons,
  requestDocument,
  sendRequest,
  test,
  uploadDocument,
  type Account,
} from '../support'

const listDocuments = async (member: Account, { id }: Settlement) =>
  (await sendRequest<{ items: Document[] }>(member, 'GET', `/documents?settlementId=${id}`)).items

/**
 * Lets the next upload reach the server, and withholds its response. `page.route` cannot do this,
 * because it forwards a form without its file.
 */
const withholdUploadResponse = async (page: Page, submitLabel: string) => {
  const session = await page.context().newCDPSession(page)
  const patterns = ['*/documents', '*/versions'].map((urlPattern) => ({
    urlPattern,
    requestStage: 'Response' as const,
  }))
  await session.send('Fetch.enable', { patterns })
  const pausedUpload = new Promise<string>((resolve) =>
    session.on('Fetch.requestPaused', ({ request, requestId }) =>
      request.method === 'POST'
        ? resolve(requestId)
        : session.send('Fetch.continueRequest', { requestId }),
    ),
  )
  await pressButtons(page, submitLabel)
  const requestId = await pausedUpload

  const loseResponse = async () => {
    await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
    await session.detach()
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible()
  }
  return { loseResponse }
}

test('three pages reach the requester as one document in 8 taps, with no typing', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  await requestDocument(lawyer, settlement, buyer, { title: 'Bank statement' })
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  const shutterTaps = Array<string>(3).fill('Capture photo')
  const taps = ['Upload for', 'Take photo', ...shutterTaps, 'Use 3 pages', 'Send to Priya']

  await pressButtons(page, ...taps)

  const lawyerPage = await openApp(lawyer)
  await openFirstSettlement(lawyerPage, 'Documents')
  const download = lawyerPage.getByRole('button', { name: 'Download Bank statement' })
  const pdf = await PDFDocument.load((await downloadFile(download)).buffer)
  expect(pdf.getPageCount()).toBe(3)
  expect(await listDocuments(lawyer, settlement)).toHaveLength(1)
  expect(taps.length).toBeLessThanOrEqual(8)
})

test('Cancel at 100% removes the document that the server has stored', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  await chooseUploadFile(page, createPdf(2048))
  await chooseDocumentType(page, 'Proof of deposit')
  await withholdUploadResponse(page, 'Upload document')
  expect(await listDocuments(buyer, settlement)).toHaveLength(1)

  await pressButtons(page, 'Cancel upload')

  await expect(getVisibleText(page, 'Upload cancelled')).toBeVisible()
  expect(await listDocuments(buyer, settlement)).toEqual([])
  await pressButtons(page, 'Back', 'Discard')
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible()
})

test('a cancel that cannot reach the server finishes after a restart', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await uploadDocument(buyer, settlement)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page).click()
  await pressButtons(page, 'Upload new version')
  await chooseUploadFile(page, createPdf(2048))
  await withholdUploadResponse(page, 'Upload version')
  await page.route('**/uploads/*', (route) => route.abort())
  await pressButtons(page, 'Cancel upload')
  await expect(getVisibleText(page, 'The file may have arrived')).toBeVisible()
  const appUrl = page.url()
  await page.goto('about:blank')
  await page.unrouteAll()
  expect(await listDocuments(buyer, settlement)).toMatchObject([{ version: 2 }])

  await page.goto(appUrl)

  await expect.poll(() => listDocuments(buyer, settlement)).toMatchObject([{ version: 1 }])
})

test('switching Agent off after a lost response leaves one document, hidden from the Agent', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const agent = await addMember(buyer, settlement, 'Agent', 'Jack O’Brien')
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  await chooseUploadFile(page, createPdf(2048))
  await chooseDocumentType(page, 'Contract')
  await (await withholdUploadResponse(page, 'Upload document')).loseResponse()

  await page.getByRole('switch', { name: /^Agent/ }).click()
  await pressButtons(page, 'Upload document')

  await expect(getVisibleText(page, 'Document uploaded')).toBeVisible()
  await expect(getDocumentRow(page)).toHaveCount(1)
  expect(await listDocuments(buyer, settlement)).toHaveLength(1)
  expect(await listDocuments(agent, settlement)).toEqual([])
})

test('changing the file after a lost response leaves one new version', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const { id } = await uploadDocument(buyer, settlement)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page).click()
  await pressButtons(page, 'Upload new version')
  await chooseUploadFile(page, createPdf(2048, 'Wrong.pdf'))
  await (await withholdUploadResponse(page, 'Upload version')).loseResponse()

  await pressButtons(page, 'Remove file')
  await chooseUploadFile(page, createPdf(2048, 'Right.pdf'))
  await pressButtons(page, 'Upload version')

  await expect(getVisibleText(page, 'Version 2 uploaded')).toBeVisible()
  const { versions } = await sendRequest<DocumentDetail>(buyer, 'GET', `/documents/${id}`)
  expect(versions).toMatchObject([{ fileName: 'Right.pdf' }, { version: 1 }])
})

test('a library photo arrives as a JPEG that its verifier views in place', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  const photo = {
    name: 'IMG_1.png',
    mimeType: 'image/png',
    buffer: Buffer.from(await page.screenshot()),
  }
  await pickFile(page.getByRole('button', { name: 'Photo library' }), photo)
  await chooseDocumentType(page, 'Identity')
  await page.getByRole('textbox', { name: 'Title' }).fill('Passport')
  await pressButtons(page, 'Upload document')
  const adviserPage = await openApp(adviser)
  await openFirstSettlement(adviserPage, 'Documents')

  await getDocumentRow(adviserPage, 'Passport').filter({ hasText: 'JPEG' }).click()
  await pressButtons(adviserPage, 'View full screen')
  await adviserPage.getByRole('img', { name: 'Image of Passport' }).first().dblclick()

  await expect(getVisibleText(adviserPage, '300%')).toBeVisible()
  const feed = await sendRequest(buyer, 'GET', `/activity?settlementId=${settlement.id}&limit=1`)
  expect(feed).toMatchObject({ items: [{ summary: 'Tom viewed version 1' }] })
})

test('a PDF uploaded without an extension downloads with one', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await uploadDocument(buyer, settlement, { file: createPdf(2048, 'Loan offer') })
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')

  const { name } = await downloadFile(page.getByRole('button', { name: /^Download / }))

  expect(name).toBe('Loan offer.pdf')
})
