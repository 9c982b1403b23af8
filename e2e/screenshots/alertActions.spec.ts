import { openAppWithTaskAlert } from '../flows/deviceAlerts'
import { addMember, sendRequest, test } from '../support'
import { captureWithText } from './captureStates'

test('Mark as done on an alert', async ({ openApp }) => {
  const { page, buyer, settlement, task, pressMarkDone } = await openAppWithTaskAlert(openApp)
  await pressMarkDone()
  await captureWithText(page, 'Marked as done', 'alert-action-done')

  const adviser = await addMember(buyer, settlement, 'Adviser', 'Sarah Keane')
  await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { done: false, assigneeId: adviser.id })
  await pressMarkDone()
  await captureWithText(page, 'Not marked as done', 'alert-action-reassigned')
})

test('Mark as done on an alert, offline', async ({ openApp }) => {
  const { page, pressMarkDone } = await openAppWithTaskAlert(openApp)
  await page.context().setOffline(true)
  await pressMarkDone()
  await captureWithText(page, 'Marked as done', 'alert-action-offline')
})
