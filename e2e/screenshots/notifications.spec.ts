import {
  createTask,
  getTimestampInHours,
  pressButtons,
  registerAccount,
  test,
  updateStages,
} from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { waitForToastToHide } from './documentScenarios'
import { createBusyPurchase, updateTask, waitForDeadlineAlert } from './taskScenarios'

test('notifications', async ({ openApp }) => {
  const { buyer, adviser, lawyer, settlement, insuranceTask } = await createBusyPurchase()
  await updateTask(buyer, insuranceTask, { done: true })
  await updateStages(
    { buyer: lawyer, settlement },
    { TitleSearch: { status: 'Blocked', blockedReason: 'Waiting for the boundary map' } },
  )
  const task = await createTask(adviser, settlement, {
    title: 'Sign the loan offer',
    assigneeId: buyer.id,
    dueAt: getTimestampInHours(23),
  })
  await waitForDeadlineAlert(buyer, task)
  const page = await openApp(buyer)
  await captureWithText(page, '2 new updates', 'notifications-summary-toast')

  await pressButtons(page, 'Notifications')
  await waitForToastToHide(page)
  await captureWithText(page, 'Title search is blocked', 'notifications')

  await page.getByRole('radio', { name: 'Unread' }).click()
  await pressButtons(page, 'Mark all read')
  await captureWithText(page, 'all caught up', 'notifications-no-results')

  await page.context().setOffline(true)
  await pressButtons(page, 'Show all')
  await captureWithText(page, 'showing saved data', 'notifications-offline')
})

test('notification settings', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await pressButtons(page, 'Notifications')
  await captureWithText(page, 'No notifications yet', 'notifications-empty')

  await pressButtons(page, 'Notification settings')
  await page.getByRole('switch', { name: /^Phone alerts/ }).click()
  await page.getByRole('switch', { name: /^Stage changes/ }).click()
  await captureWithText(page, 'Tell me about', 'notification-settings')

  await page.context().setOffline(true)
  await captureWithText(page, 'back online', 'notification-settings-offline')
})

test('notification settings with the permission denied', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'), { push: 'denied' })
  await pressButtons(page, 'Notifications', 'Notification settings')

  await captureWithText(page, 'Notifications are off', 'notification-settings-denied')
})

test('notifications before they load', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))

  await captureUnloadedStates(page, 'notifications', /\/notifications$/, () =>
    pressButtons(page, 'Notifications'),
  )
})
