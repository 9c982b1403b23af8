import {
  addMember,
  addProfessionals,
  chooseDocumentType,
  chooseUploadFile,
  createPdf,
  createPurchase,
  downloadFile,
  expect,
  getDocumentRow,
  getVisibleText,
  listDeliveredAlerts,
  MEGABYTE,
  openFirstSettlement,
  pressButtons,
  reviewDocument,
  sendRequest,
  test,
  uploadDocument,
} from '../support'

test('check 5: an uploaded PDF is Under Review, and the Adviser is alerted', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await sendRequest(adviser, 'PATCH', '/me', { pushOptIn: true })
  const adviserPage = await openApp(adviser, { push: 'granted' })
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')

  await pressButtons(page, 'Upload a document')
  await chooseUploadFile(page, createPdf(2 * MEGABYTE))
  await chooseDocumentType(page, 'Proof of deposit')
  await pressButtons(page, 'Upload document')

  await expect(adviserPage.getByRole('alert')).toContainText('Proof of deposit to review')
  await expect
    .poll(() => listDeliveredAlerts(adviserPage))
    .toMatchObject([{ target: { refKind: 'Document' } }])
  await expect(getDocumentRow(page)).toHaveAccessibleName(
    'Savings statement, PDF · 2.0 MB, Under Review',
  )
})

test('check 6: the Agent can neither list nor fetch a proof of deposit', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const { agent } = await addProfessionals({ buyer, settlement })
  const { id } = await uploadDocument(buyer, settlement)
  await uploadDocument(buyer, settlement, { type: 'Contract', title: 'Draft contract' })
  const page = await openApp(agent)

  await openFirstSettlement(page, 'Documents')

  await expect(getDocumentRow(page, 'Draft contract')).toBeVisible()
  await expect(page.getByText('Savings statement')).toHaveCount(0)
  await expect(sendRequest(agent, 'GET', `/documents/${id}`)).rejects.toThrow('returned 403')
  await expect(sendRequest(agent, 'GET', `/documents/${id}/file`)).rejects.toThrow('returned 403')
})

test('check 7: Requires Update needs a comment, and the Buyer gets a toast', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await uploadDocument(buyer, settlement)
  const buyerPage = await openApp(buyer)
  await openFirstSettlement(buyerPage, 'Documents')
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page).click()

  await pressButtons(page, 'Requires Update', 'Ask for update')

  await expect(page.getByText('Say what needs to change')).toBeVisible()
  await expect(getDocumentRow(buyerPage)).toContainText('Under Review')

  await page.getByRole('textbox', { name: 'What needs to change' }).fill('Page 2 is missing.')
  await pressButtons(page, 'Ask for update')

  await expect(buyerPage.getByRole('alert')).toContainText('Proof of deposit needs an update')
  await expect(getDocumentRow(buyerPage)).toContainText('Requires Update')
})

test('check 8: a new version of a Verified document is version 2, Under Review', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await reviewDocument(adviser, await uploadDocument(buyer, settlement), { status: 'Verified' })
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await getDocumentRow(page).filter({ hasText: 'Verified' }).click()

  await pressButtons(page, 'Upload new version')
  await chooseUploadFile(page, createPdf(2 * MEGABYTE))
  await pressButtons(page, 'Upload version 2')

  await expect(getVisibleText(page, 'PDF · 2.0 MB · Version 2')).toBeVisible()
  await expect(getVisibleText(page, /^Under Review$/)).toBeVisible()
})

test('check 10: a 25 MB file shows a size error, and nothing is uploaded', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp(buyer)
  const postedUrls: string[] = []
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()))
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  await chooseDocumentType(page, 'Proof of deposit')
  await page.getByRole('textbox', { name: 'Title' }).fill('Savings statement')

  await chooseUploadFile(page, createPdf(25 * MEGABYTE))

  await expect(page.getByText('is 25.0 MB, and the limit is 20 MB')).toBeVisible()

  await pressButtons(page, 'Upload document')

  await expect(page.getByText('Choose a file or take a photo')).toBeVisible()
  expect(postedUrls.filter((url) => url.endsWith('/documents'))).toEqual([])
})

test('downloads the uploaded name and bytes in one tap', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const file = createPdf(MEGABYTE, 'Договор Müller #2 (10%).PDF')
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Upload a document')
  await chooseUploadFile(page, file)
  await chooseDocumentType(page, 'Contract')
  await pressButtons(page, 'Upload document')

  const { name, buffer } = await downloadFile(page.getByRole('button', { name: /^Download / }))

  expect(name).toBe(file.name)
  expect(buffer.equals(file.buffer)).toBe(true)
})

test('uploads a photo from the camera', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Documents')

  await pressButtons(page, 'Upload a document', 'Take photo', 'Capture photo', 'Use photo')
  await chooseDocumentType(page, 'Identity')
  await page.getByRole('textbox', { name: 'Title' }).fill('Passport')
  await pressButtons(page, 'Upload document')

  await expect(getDocumentRow(page, 'Passport')).toContainText('JPEG')
})
