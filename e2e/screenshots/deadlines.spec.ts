import { createPurchase, signIn, test } from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { createBusyPurchase } from './taskScenarios'

const tabOptions = { name: /^My deadlines/ }

test('my deadlines', async ({ openApp }) => {
  const page = await openApp((await createBusyPurchase()).buyer)
  await page.getByRole('tab', tabOptions).click()
  await captureWithText(page, 'Never miss a deadline', 'my-deadlines-alert-prompt')

  await page.getByRole('button', { name: 'Not now' }).click()
  await captureWithText(page, 'Deposit payment', 'my-deadlines')

  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Waiting on others' }).click()
  await captureWithText(page, 'Tom has not seen it', 'my-deadlines-waiting-offline')
})

test('my deadlines with nobody to wait on', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.getByRole('tab', tabOptions).click()
  await page.getByRole('radio', { name: 'Waiting on others' }).click()

  await captureWithText(page, 'not waiting on anyone', 'my-deadlines-empty')
})

test('my deadlines before they load', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const page = await openApp()

  await captureUnloadedStates(page, 'my-deadlines', /\/me\/deadlines\?/, async () => {
    await signIn(page, buyer)
    await page.getByRole('tab', tabOptions).click()
  })
})
