import { TEST_LOGINS } from '../../backend/dev/testLogins'
import {
  addMember,
  captureScreen,
  createPurchase,
  createSettlement,
  createTask,
  expect,
  getDateInDays,
  getSettlementCards,
  registerAccount,
  signIn,
  test,
} from '../support'
import { VIEWPORTS } from '../support/deviceProfile'
import { captureLoading, captureWithText, SERVER_ERROR } from './captureStates'
import { markAllRead } from './documentScenarios'
import { LONG_ADDRESS } from './settlementScenarios'

const LIST_URL = /\/settlements\?/

/** The status bar and home indicator of a 390 × 844 iPhone, in points. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 }

test('settlements', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.lawyer)
  await expect(getSettlementCards(page).first()).toBeVisible()
  await expect(page.getByRole('alert')).toBeHidden()
  await captureScreen(page, 'settlements')

  await page.getByRole('radio', { name: 'Closed' }).click()
  await captureWithText(page, '3 Quay Street', 'settlements-closed')

  await page.getByRole('searchbox').fill('Harbour')
  await captureWithText(page, 'No matching settlement', 'settlements-no-results')
})

test('four cards of a professional within the safe area', async ({ openApp }) => {
  const lawyer = await registerAccount('Priya Nair')
  const buyerNames = ['Erin Byrne', 'Daniel Okafor', 'Mei Chen', 'Sofia Rossi']
  for (const [index, buyerName] of buyerNames.entries()) {
    const settlement = await createSettlement(lawyer, {
      role: 'Lawyer',
      address: `${index + 6} Mill Lane, Naas, Co. Kildare`,
      targetDate: getDateInDays(30 + index),
    })
    await addMember(lawyer, settlement, 'Buyer', buyerName)
    await createTask(lawyer, settlement, { title: 'Order the planning search' })
  }
  await markAllRead(lawyer)
  const page = await openApp()
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
  await signIn(page, lawyer)
  await expect(getSettlementCards(page)).toHaveCount(4)
  await captureScreen(page, 'settlements-safe-area')

  const cardBottom = await getSettlementCards(page)
    .last()
    .evaluate((card) => card.getBoundingClientRect().bottom)
  expect(cardBottom).toBeLessThanOrEqual(VIEWPORTS.regular.height - SAFE_AREA_INSETS.bottom)
})

test('settlements with a long address', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase({ address: LONG_ADDRESS })
  await createTask(buyer, settlement, { title: 'Check the planning file. '.repeat(8) })
  const page = await openApp(buyer)
  await page.getByRole('radio', { name: 'Closed' }).click()
  await captureWithText(page, 'No closed settlements', 'settlements-none-closed')

  await page.getByRole('radio', { name: 'Active' }).click()
  await page.context().setOffline(true)
  await captureWithText(page, 'Offline – showing saved data', 'settlements-long-offline')
})

test('no settlements', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await captureWithText(page, 'No settlements yet', 'settlements-empty')
})

test('settlements loading', async ({ openApp }) => {
  const page = await openApp()
  await page.route(LIST_URL, () => {})
  await signIn(page, await registerAccount('Erin Byrne'))
  await captureLoading(page, 'settlements')
})

test('settlements not loaded', async ({ openApp }) => {
  const page = await openApp()
  await page.route(LIST_URL, (route) => route.fulfill(SERVER_ERROR))
  await signIn(page, await registerAccount('Erin Byrne'))
  await captureWithText(page, 'We couldn’t load this', 'settlements-error')

  await page.context().setOffline(true)
  await expect(page.getByText('Offline – showing saved data')).toBeVisible()
  await page.getByRole('button', { name: 'Retry' }).click()
  await captureWithText(page, 'Not saved on this phone yet', 'settlements-never-loaded')
})
