import {
  addProfessionals,
  cancelPurchase,
  createPropertyQuery,
  createPurchase,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'
import { captureWithText, SERVER_ERROR } from './captureStates'
import { LONG_TITLE, markAllRead, waitForToastToHide } from './documentScenarios'

const LIST_URL = '**/queries?*'
const MESSAGES_URL = '**/queries/*/messages*'

const createQueries = async () => {
  const purchase = await createPurchase()
  const { buyer, settlement } = purchase
  const { agent, lawyer } = await addProfessionals(purchase)
  await createPropertyQuery(lawyer, settlement, LONG_TITLE, LONG_TITLE.repeat(2))
  await createPropertyQuery(
    buyer,
    settlement,
    'How old is the boiler?',
    'The survey gives no date.',
  )
  await markAllRead(buyer)

  const { id } = await createPropertyQuery(buyer, settlement)
  const path = `/queries/${id}/messages`
  await sendRequest(agent, 'POST', path, {
    body: 'Yes, the seller is leaving the shed and the water butt.',
  })
  await sendRequest(lawyer, 'POST', path, {
    body: 'Thanks. I’ll have both added to the contract before you sign.',
  })
  await markAllRead(agent)
  return { ...purchase, agent }
}

test('queries and a thread', async ({ openApp }) => {
  const page = await openApp((await createQueries()).buyer)
  const replyField = page.getByRole('textbox', { name: 'Write a reply' })
  await openFirstSettlement(page, 'Queries')
  await waitForToastToHide(page)
  await captureWithText(page, 'How old is the boiler?', 'queries')

  await pressButtons(page, 'Is the garden shed')
  await captureWithText(page, 'Jack · Agent', 'query-thread')

  await replyField.fill(LONG_TITLE.repeat(11))
  await captureWithText(page, 'characters or fewer', 'query-thread-too-long')

  await page.route(MESSAGES_URL, (route) => route.fulfill(SERVER_ERROR))
  await replyField.fill('Great, thank you both.')
  await pressButtons(page, 'Send')
  await captureWithText(page, 'Not sent', 'query-thread-failed')

  await page.context().setOffline(true)
  await waitForToastToHide(page)
  await captureWithText(page, 'Sends when you’re back online', 'query-thread-offline')
})

test('thread that is long, unloaded or read-only', async ({ openApp }) => {
  const purchase = await createQueries()
  const page = await openApp(purchase.agent)
  await openFirstSettlement(page, 'Queries')
  await page.route(MESSAGES_URL, () => {}, { times: 1 })
  await pressButtons(page, 'How old is the boiler')
  await captureWithText(page, 'All members can see this', 'query-thread-loading')

  await page.context().setOffline(true)
  await pressButtons(page, 'Back', 'Boundary survey')
  await captureWithText(page, 'Any earlier messages will load', 'query-thread-never-loaded')

  await page.context().setOffline(false)
  await captureWithText(page, 'Priya · Lawyer', 'query-thread-long')

  await cancelPurchase(purchase)
  await captureWithText(page, 'you can’t reply', 'query-thread-read-only')
  await pressButtons(page, 'Back')
  await waitForToastToHide(page)
  await captureWithText(page, 'read-only', 'queries-read-only')
})

test('queries without content', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.route(LIST_URL, (route) => route.fulfill(SERVER_ERROR))
  await openFirstSettlement(page, 'Queries')
  await captureWithText(page, 'We couldn’t load this', 'queries-error')

  await page.unroute(LIST_URL)
  await pressButtons(page, 'Retry')
  await captureWithText(page, 'No open queries', 'queries-empty')

  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Resolved' }).click()
  await captureWithText(page, 'Not saved on this phone yet', 'queries-never-loaded')

  await page.route(LIST_URL, () => {})
  await page.context().setOffline(false)
  await page.getByLabel('Loading').waitFor()
  await captureWithText(page, 'Resolved', 'queries-loading')

  await page.unroute(LIST_URL)
  await captureWithText(page, 'No resolved queries', 'queries-resolved-empty')
})

test('new query', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page, 'Queries')
  await pressButtons(page, 'New query')
  await captureWithText(page, 'All members can see this query', 'query-form')

  await pressButtons(page, 'Post query')
  await captureWithText(page, 'Write your question', 'query-form-errors')
})
