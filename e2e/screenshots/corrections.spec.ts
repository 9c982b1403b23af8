import {
  completeFirstStages,
  createPurchase,
  getDateInDays,
  openFirstSettlement,
  pressButtons,
  test,
} from '../support'
import { captureWithText } from './captureStates'

test('a release of funds that is recorded late', async ({ openApp }) => {
  const purchase = await createPurchase({ targetDate: getDateInDays(-3) })
  await completeFirstStages(purchase, 8)
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Release of funds', 'Start stage')
  await captureWithText(page, 'Back to Pending', 'stage-detail-started')

  await pressButtons(page, 'Mark as complete')
  await captureWithText(page, 'The settlement date stays', 'stage-late-release-dialog')

  await pressButtons(page, 'Yes, mark as settled', 'Change settlement date')
  await captureWithText(page, 'When did it settle?', 'settled-date-picker')

  await page.getByLabel('Selected date').fill(getDateInDays(-2))
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click()
  await captureWithText(page, 'Recorded as settled', 'settled-date-corrected')
})
