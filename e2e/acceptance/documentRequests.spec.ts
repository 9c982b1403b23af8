import type { Document, Task } from '@/types/api'

import {
  addMember,
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createPurchase,
  expect,
  getDateInDays,
  getDocumentRow,
  getVisibleText,
  MEGABYTE,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  requestDocument,
  reviewDocument,
  sendRequest,
  splitTimestamp,
  test,
  uploadDocument,
} from '../support'

test('completes a request with the upload that it opens', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviserPage = await openApp(await addMember(buyer, settlement, 'Adviser', 'Tom Keane'))
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await openFirstSettlement(adviserPage, 'Documents')
  await pressButtons(adviserPage, 'Request a document')
  await chooseDocumentType(adviserPage, 'Proof of deposit')
  await adviserPage.getByRole('radio', { name: 'Next week' }).click()
  await pressButtons(adviserPage, 'Send request')
  await expect(getVisibleText(adviserPage, 'Waiting for Erin')).toBeVisible()

  await pressButtons(page, 'Upload for “Proof of deposit”')
  await chooseUploadFile(page, createPdf(MEGABYTE))
  await pressButtons(page, 'Send to Tom')

  await expect(getDocumentRow(adviserPage, 'Proof of deposit')).toBeVisible()
  await expect(getVisibleText(adviserPage, 'Waiting for Erin')).toBeHidden()
  await expect(page.getByRole('button', { name: /^Upload for/ })).toBeHidden()
})

test('reopens a request on the due date that Requires Update sets', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const { id, title } = await requestDocument(adviser, settlement, buyer)
  const buyerPage = await openApp(buyer)
  await openFirstSettlement(buyerPage, 'Documents')
  await pressButtons(buyerPage, 'Upload for')
  await chooseUploadFile(buyerPage, createPdf(MEGABYTE))
  await pressButtons(buyerPage, 'Send to Tom')
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page, title).click()
  const dueDate = getDateInDays(10)

  await pressButtons(page, 'Requires Update')
  await page.getByRole('textbox', { name: 'What needs to change' }).fill('Page 2 is missing.')
  await pickDateOrTime(page.getByRole('button', { name: /^Needed by/ }), dueDate)
  await pressButtons(page, 'Ask for update')

  await expect(buyerPage.getByRole('button', { name: /^Upload for/ })).toBeVisible()
  const { dueAt } = await sendRequest<Task>(buyer, 'GET', `/tasks/${id}`)
  expect(splitTimestamp(dueAt)).toEqual({ date: dueDate, time: '17:00' })
})

test('makes the next version of the document that an update request is for', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  for (const title of ['Gift letter', 'Savings statement']) {
    const document = await uploadDocument(buyer, settlement, { title })
    await reviewDocument(adviser, document, {
      status: 'RequiresUpdate',
      comment: `${title} is unsigned.`,
    })
  }
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')

  await pressButtons(page, 'Upload for “Gift letter”')
  await expect(getVisibleText(page, /^Gift letter is unsigned/)).toBeVisible()
  await chooseUploadFile(page, createPdf(MEGABYTE))
  await pressButtons(page, 'Send to Tom')

  await expect(getDocumentRow(page, 'Gift letter')).toContainText('Under Review')
  const { items } = await sendRequest<{ items: Document[] }>(
    buyer,
    'GET',
    `/documents?settlementId=${settlement.id}`,
  )
  expect(items).toMatchObject([
    { title: 'Savings statement', version: 1 },
    { title: 'Gift letter', version: 2 },
  ])
})
