import {
  addProfessionals,
  cancelPurchase,
  captureScreen,
  completeFirstStages,
  createPurchase,
  expect,
  getDateInDays,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  updateStages,
} from '../support'
import { captureLoading, captureWithText, SERVER_ERROR } from './captureStates'
import { createPurchaseInProgress, LONG_ADDRESS, SETTLEMENT_URL } from './settlementScenarios'

test('settlement home', async ({ openApp }) => {
  const purchase = await createPurchaseInProgress()
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page)
  const acceptButton = page.getByRole('button', { name: 'Turn on alerts' })
  await acceptButton.evaluate((button) => button.scrollIntoView())
  await captureScreen(page, 'settlement-home-alert-prompt')

  await pressButtons(page, 'Not now')
  await page.getByText('Settlement in').scrollIntoViewIfNeeded()
  await captureWithText(page, 'Confirm the valuation', 'settlement-home')

  await cancelPurchase(purchase)
  await captureWithText(page, 'Why it was cancelled', 'settlement-home-cancelled')

  await pressButtons(page, 'Reactivate settlement')
  await captureWithText(page, 'Reactivate this settlement?', 'settlement-home-reactivate-dialog')
})

test('new settlement home', async ({ openApp }) => {
  const page = await openApp((await createPurchase({ address: LONG_ADDRESS, price: null })).buyer)
  await openFirstSettlement(page)
  await captureWithText(page, 'No open tasks', 'settlement-home-new')

  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Move date' }).scrollIntoViewIfNeeded()
  await captureWithText(page, 'Offline – showing saved data', 'settlement-home-property-offline')
})

test('settled home', async ({ openApp }) => {
  const purchase = await createPurchase()
  await completeFirstStages(purchase, 9)
  const page = await openApp(purchase.buyer)
  await page.getByRole('radio', { name: 'Closed' }).click()
  await openFirstSettlement(page)
  await captureWithText(page, 'It’s key day!', 'settlement-home-settled')
})

test('overdue and blocked home', async ({ openApp }) => {
  const purchase = await createPurchase({ targetDate: getDateInDays(-3) })
  await completeFirstStages(purchase, 2)
  await updateStages(purchase, {
    DepositPaid: {
      status: 'Blocked',
      blockedReason: 'The bank has held the transfer',
      dueDate: getDateInDays(-7),
    },
  })
  const page = await openApp(purchase.buyer)
  await page.route(/\/tasks\?/, (route) => route.fulfill(SERVER_ERROR))
  await openFirstSettlement(page)
  await expect(page.getByRole('alert')).toBeHidden()
  await captureWithText(page, 'Deposit payment is blocked', 'settlement-home-overdue')
})

test('settlement not loaded', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.route(SETTLEMENT_URL, (route) => route.fulfill(SERVER_ERROR))
  await openFirstSettlement(page)
  await captureWithText(page, 'We couldn’t load this', 'settlement-home-error')

  await page.getByRole('tab', { name: 'Stages' }).click()
  await captureWithText(page, 'We couldn’t load this', 'stages-error')

  await page.context().setOffline(true)
  await pressButtons(page, 'Back')
  await openFirstSettlement(page)
  await captureWithText(page, 'Only part of this is saved', 'settlement-home-never-loaded')

  await page.route(SETTLEMENT_URL, () => {})
  await page.context().setOffline(false)
  await captureLoading(page, 'settlement-home')

  await page.getByRole('tab', { name: 'Stages' }).click()
  await captureScreen(page, 'stages-loading')
})

test('settlement no longer available', async ({ openApp }) => {
  const { buyer, settlement, lawyer } = await createPurchaseInProgress()
  const page = await openApp(lawyer)
  await openFirstSettlement(page)
  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${lawyer.id}`)
  await captureWithText(page, 'No settlements yet', 'settlement-access-ended')
})

test('members of a settlement that was never opened', async ({ openApp }) => {
  const purchase = await createPurchase()
  await addProfessionals(purchase)
  const page = await openApp(purchase.buyer)
  await pressButtons(page, 'Notifications')
  const notification = page.getByRole('button', { name: /joined/ }).first()
  await expect(notification).toBeVisible()

  await page.context().setOffline(true)
  await notification.click()
  await captureWithText(page, 'Only part of this is saved', 'members-never-loaded')
})
