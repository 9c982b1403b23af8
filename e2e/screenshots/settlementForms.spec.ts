import {
  cancelPurchase,
  captureScreen,
  createPurchase,
  expect,
  getDateInDays,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  test,
} from '../support'
import { captureLoading, captureWithText, SERVER_ERROR } from './captureStates'
import { createPurchaseInProgress, LONG_ADDRESS, SETTLEMENT_URL } from './settlementScenarios'

test('create settlement', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  const priceField = page.getByRole('textbox', { name: 'Purchase price' })
  await pressButtons(page, 'Create settlement')
  await captureWithText(page, 'Your role', 'settlement-create')

  await priceField.fill('385,00')
  await pressButtons(page, 'Create settlement')
  await captureWithText(page, 'more than one amount', 'settlement-create-errors')

  await page.getByRole('textbox', { name: 'Property address' }).fill(LONG_ADDRESS)
  await pickDateOrTime(
    page.getByRole('button', { name: 'Target settlement date' }),
    getDateInDays(35),
  )
  await priceField.fill('385.000,50')
  await page.context().setOffline(true)
  await captureWithText(page, 'back online', 'settlement-create-offline')

  await pressButtons(page, 'Currency')
  await captureWithText(page, 'British pound', 'settlement-create-currency')
})

test('edit settlement', async ({ openApp }) => {
  const purchase = await createPurchase()
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Edit settlement')
  await captureWithText(page, 'Not going ahead?', 'settlement-edit')

  await pressButtons(page, 'Cancel settlement')
  await captureWithText(page, 'Cancel this settlement?', 'settlement-edit-cancel-sheet')

  await cancelPurchase(purchase)
  await expect(page.getByText('Not going ahead?')).toBeHidden()
  await page.getByRole('textbox', { name: 'Purchase price' }).fill('390000')
  await pressButtons(page, 'Save changes')
  await captureWithText(page, 'cancelled', 'settlement-edit-refused')
})

test('edit settlement with a failed save', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Edit settlement')
  await page.route(SETTLEMENT_URL, (route) => route.fulfill(SERVER_ERROR))
  await pressButtons(page, 'Save changes')
  await captureWithText(page, SERVER_ERROR.json.message, 'settlement-edit-error')

  await page.route(SETTLEMENT_URL, () => {})
  await pressButtons(page, 'Retry')
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeDisabled()
  await captureScreen(page, 'settlement-edit-saving')
})

test('move settlement date', async ({ openApp }) => {
  const page = await openApp((await createPurchaseInProgress()).agent)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Move date')
  await captureWithText(page, 'Choose the new date', 'settlement-move-empty')

  await pickDateOrTime(page.getByRole('button', { name: 'New settlement date' }), getDateInDays(38))
  await captureWithText(page, 'Ticked deadlines', 'settlement-move')

  await pressButtons(page, 'Continue')
  await captureWithText(page, 'All members are notified', 'settlement-move-reason-sheet')
})

test('move settlement date without a preview', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  const dateField = page.getByRole('button', { name: 'New settlement date' })
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Move date')
  await pickDateOrTime(dateField, getDateInDays(36))
  await captureWithText(page, 'Nothing else for you to move', 'settlement-move-no-deadlines')

  await page.route(/reschedule-preview/, () => {})
  await pickDateOrTime(dateField, getDateInDays(38))
  await captureLoading(page, 'settlement-move')

  await page.route(/reschedule-preview/, (route) => route.fulfill(SERVER_ERROR))
  await pickDateOrTime(dateField, getDateInDays(39))
  await captureWithText(page, 'We couldn’t load this', 'settlement-move-error')

  await page.context().setOffline(true)
  await pickDateOrTime(dateField, getDateInDays(40))
  await captureWithText(page, 'The deadlines that can move', 'settlement-move-offline')
})
