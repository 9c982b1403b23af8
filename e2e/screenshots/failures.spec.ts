import { provokeMoveConflict } from '../flows/moveConflict'
import { createPurchase, createTask, expect, pressButtons, sendRequest, test } from '../support'
import { captureWithText } from './captureStates'

test('rendering failure', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await page.route('**/me/consents*', (route) => route.fulfill({ json: { items: [null] } }))

  await pressButtons(page, 'Account', 'Privacy centre')
  await captureWithText(page, 'Restart Keyday', 'crash')

  await pressButtons(page, 'Restart Keyday')
  await expect(page.getByRole('tab', { name: 'Settlements' })).toBeVisible()
})

test('alert scheduling failure', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const page = await openApp(buyer, { push: 'granted' })
  await page.evaluate(() => {
    globalThis.keydayPush.schedule = () => Promise.reject(new Error('Scheduling failed'))
  })

  await createTask(buyer, settlement)

  await captureWithText(page, 'Deadline alerts aren’t set', 'alert-scheduling-failure')
})

test('move date conflict', async ({ openApp }) => {
  const { page } = await provokeMoveConflict(openApp)

  await captureWithText(page, '20 days earlier', 'move-date-conflict')
})
