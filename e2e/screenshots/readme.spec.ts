import { TEST_LOGINS } from '../../backend/dev/testLogins'
import { selectTab } from '../flows/navigation'
import { getSettlementCards, pressButtons, test } from '../support'
import { captureWithText } from './captureStates'
import { waitForToastToHide } from './documentScenarios'

test('the seeded screens of docs/images/screens.png', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.lawyer)
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await pressButtons(page, 'Not now')
  await page.getByRole('radio', { name: 'Waiting on others' }).click()
  await waitForToastToHide(page)
  await captureWithText(page, 'The survey is booked', 'readme-deadlines')

  await page.getByRole('tab', { name: 'Settlements' }).click()
  await captureWithText(page, '14 Harbour View', 'readme-settlements')

  await getSettlementCards(page).filter({ hasText: '14 Harbour View' }).click()
  await selectTab(page, 'Tasks')
  await pressButtons(page, 'Return the signed authority')
  await captureWithText(page, 'Can my neighbour', 'readme-task')

  const buyerPage = await openApp(TEST_LOGINS.buyer)
  await getSettlementCards(buyerPage).filter({ hasText: '14 Harbour View' }).click()
  await waitForToastToHide(buyerPage)
  await captureWithText(buyerPage, 'Your next step', 'readme-home')
})
