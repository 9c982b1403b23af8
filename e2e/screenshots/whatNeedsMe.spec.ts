import {
  addMember,
  completeFirstStages,
  createPropertyQuery,
  createPurchase,
  createTask,
  expect,
  getSettlementCards,
  getTimestampInHours,
  openFirstSettlement,
  pressButtons,
  requestDocument,
  sendRequest,
  test,
  uploadDocument,
} from '../support'
import { captureLoading, captureWithText, SERVER_ERROR } from './captureStates'
import { markAllRead } from './documentScenarios'
import { createPurchaseInProgress, LONG_ADDRESS } from './settlementScenarios'

const createFollowUps = async () => {
  const purchase = await createPurchaseInProgress()
  const { buyer, adviser, lawyer, agent, settlement } = purchase
  await requestDocument(lawyer, settlement, buyer, {
    title: 'Send your latest payslip',
    description: 'December’s, showing your employer’s name.',
    dueAt: getTimestampInHours(-16),
  })
  const valuation = await createTask(lawyer, settlement, {
    title: 'Send the valuation',
    assigneeId: adviser.id,
    dueAt: getTimestampInHours(-50),
  })
  await sendRequest(adviser, 'POST', `/tasks/${valuation.id}/seen`, { dueAt: valuation.dueAt })
  await sendRequest(adviser, 'POST', `/tasks/${valuation.id}/comments`, {
    body: 'Valuer is booked for today',
  })

  // An owner has nobody to ask for more time.
  await sendRequest(buyer, 'POST', `/settlements/${settlement.id}/transfer-ownership`, {
    userId: agent.id,
  })
  const authority = await createTask(lawyer, settlement, {
    title: 'Return the signed authority',
    assigneeId: buyer.id,
  })
  await sendRequest(buyer, 'POST', `/tasks/${authority.id}/extension-request`, {
    dueAt: getTimestampInHours(300),
    reason: 'My witness is away',
  })

  await uploadDocument(agent, settlement, { type: 'Contract', title: 'Draft contract of sale' })
  await uploadDocument(buyer, settlement, { type: 'TitleDeed', title: 'Land Registry folio' })
  const query = await createPropertyQuery(buyer, settlement)
  await createPropertyQuery(
    adviser,
    settlement,
    'Is any of the deposit a gift?',
    'The lender asks.',
  )
  await markAllRead(buyer, lawyer, agent)
  return { ...purchase, query }
}

test('what needs a lawyer', async ({ openApp }) => {
  const { buyer, lawyer, query } = await createFollowUps()
  const page = await openApp(lawyer)
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await pressButtons(page, 'Not now')
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 10_000 })
  await page.getByRole('radio', { name: 'Waiting on others' }).click()
  await captureWithText(page, 'Erin has not seen it', 'needs-waiting')

  await pressButtons(page, '2 documents to review')
  await captureWithText(page, 'Land Registry folio', 'needs-documents')

  await pressButtons(page, 'Back', '1 query to answer')
  await captureWithText(page, 'garden shed', 'needs-queries')

  await sendRequest(buyer, 'PATCH', `/queries/${query.id}`, { resolved: true })
  await captureWithText(page, 'Nothing to answer', 'needs-queries-empty')

  await pressButtons(page, 'Back to My deadlines', 'Remind Tom')
  await expect(page.getByText('Reminded', { exact: true })).toBeVisible()
  await pressButtons(page, 'Remind both')
  await captureWithText(page, '1 reminded, 1 was reminded recently', 'needs-reminded')
})

test('documents and queries that fail to load', async ({ openApp }) => {
  const page = await openApp((await createPurchaseInProgress()).lawyer)
  await page.route(/pending-items/, (route) => route.fulfill(SERVER_ERROR))
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await captureWithText(page, 'Documents to review', 'needs-links-error')

  await pressButtons(page, 'Documents to review')
  await captureWithText(page, 'We couldn’t load this', 'needs-documents-error')

  await page.route(/pending-items/, () => {})
  await pressButtons(page, 'Back', 'Queries to answer')
  await captureLoading(page, 'needs-queries')
})

test('the next step of each role', async ({ openApp }) => {
  const { buyer, lawyer } = await createFollowUps()
  const page = await openApp(buyer)
  await openFirstSettlement(page)
  await captureWithText(page, 'Need more time', 'next-step-task')

  await pressButtons(page, 'See all')
  await captureWithText(page, 'Your next steps', 'next-step-list')

  const lawyerPage = await openApp(lawyer)
  await openFirstSettlement(lawyerPage)
  await captureWithText(lawyerPage, 'To review', 'next-step-review')
})

test('a professional with nothing to do, until after settlement', async ({ openApp }) => {
  const purchase = await createPurchase({ address: LONG_ADDRESS })
  const agent = await addMember(purchase.buyer, purchase.settlement, 'Agent', 'Jack O’Neill')
  const page = await openApp(agent)
  await openFirstSettlement(page)
  await captureWithText(page, 'Nobody is waiting on you', 'next-step-none')

  await createTask(agent, purchase.settlement, { title: 'Take down the sign' })
  await completeFirstStages(purchase, 9)
  await markAllRead(agent)
  const listPage = await openApp(agent)
  await listPage.getByRole('radio', { name: 'Closed' }).click()
  await expect(getSettlementCards(listPage)).toHaveCount(1)
  await captureWithText(listPage, 'Still open', 'settlements-settled-with-task')
})
