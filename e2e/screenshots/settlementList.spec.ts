import { TEST_LOGINS } from '../../backend/dev/testLogins'
import {
  captureScreen,
  createPurchase,
  createTask,
  expect,
  getSettlementCards,
  registerAccount,
  signIn,
  test,
} from '../support'
import { captureLoading, captureWithText, SERVER_ERROR } from './captureStates'
import { LONG_ADDRESS } from './settlementScenarios'

const LIST_URL = /\/settlements\?/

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
