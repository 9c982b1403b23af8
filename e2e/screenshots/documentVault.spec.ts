import {
  cancelPurchase,
  chooseDocumentType,
  createPurchase,
  expect,
  getDocumentRow,
  getTimestampInHours,
  openFirstSettlement,
  pressButtons,
  requestDocument,
  test,
  uploadDocument,
} from '../support'
import { captureWithText, SERVER_ERROR } from './captureStates'
import { createVault, LONG_TITLE, waitForToastToHide } from './documentScenarios'

const LIST_URL = '**/documents?*'

test('vault of the Buyer', async ({ openApp }) => {
  const vault = await createVault()
  const page = await openApp(vault.buyer)
  await openFirstSettlement(page, 'Documents')
  await waitForToastToHide(page)
  await captureWithText(page, 'Utility bill', 'vault')

  await page.context().setOffline(true)
  await captureWithText(page, 'Go online to upload', 'vault-offline')

  await page.context().setOffline(false)
  await cancelPurchase(vault)
  await captureWithText(page, 'You can still download', 'vault-read-only')
  await getDocumentRow(page).click()
  await captureWithText(page, 'uploaded version 2', 'document-read-only')
})

test('vault with long titles and many requests', async ({ openApp }) => {
  const { buyer, adviser, lawyer, settlement } = await createVault()
  await uploadDocument(buyer, settlement, { title: LONG_TITLE })
  await requestDocument(lawyer, settlement, adviser, { title: LONG_TITLE })
  await requestDocument(adviser, settlement, buyer, { dueAt: getTimestampInHours(23) })
  await requestDocument(adviser, settlement, lawyer)
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Documents')
  await waitForToastToHide(page)
  await captureWithText(page, '2 more requests', 'vault-long')

  await getDocumentRow(page, 'Boundary survey').click()
  await captureWithText(page, 'uploaded version 1', 'document-long')
})

test('vault without content', async ({ openApp }) => {
  const { buyer: owner, settlement } = await createPurchase({ role: 'Lawyer' })
  const page = await openApp(owner)
  await page.route(LIST_URL, (route) => route.fulfill(SERVER_ERROR))
  await openFirstSettlement(page, 'Documents')
  await captureWithText(page, 'We couldn’t load this', 'vault-error')

  await page.unroute(LIST_URL)
  await pressButtons(page, 'Retry')
  await captureWithText(page, 'No documents yet', 'vault-empty')

  await pressButtons(page, 'Request a document')
  await captureWithText(page, 'For the Buyer, once joined', 'request-document-no-members')

  await pressButtons(page, 'Back')
  await uploadDocument(owner, settlement)
  await page.getByRole('radio', { name: 'Requires Update' }).click()
  await captureWithText(page, 'Nothing matches', 'vault-no-results')

  await pressButtons(page, 'Show all documents', 'Savings statement')
  await captureWithText(page, 'uploaded version 1', 'document-no-verifier')
})

test('vault that has never loaded', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.route(LIST_URL, () => {})
  await openFirstSettlement(page, 'Documents')
  await captureWithText(page, 'Documents', 'vault-loading')

  await page.context().setOffline(true)
  await page.unroute(LIST_URL)
  await captureWithText(page, 'Not saved on this phone yet', 'vault-never-loaded')
})

test('request document', async ({ openApp }) => {
  const page = await openApp((await createVault()).agent)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Request a document', 'Send request')
  await captureWithText(page, 'Choose a type of document', 'request-document-errors')

  await chooseDocumentType(page, 'Proof of deposit')
  await page.getByRole('radio', { name: 'Next week' }).click()
  await captureWithText(page, 'isn’t normally shared', 'request-document')

  await page.context().setOffline(true)
  await pressButtons(page, 'Send request')
  await expect(page.getByRole('alert')).toContainText('Will be sent')
  await waitForToastToHide(page)
  await captureWithText(page, 'Go online to upload', 'vault-waiting-to-sync')
})
