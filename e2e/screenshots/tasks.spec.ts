import {
  cancelPurchase,
  createPurchase,
  createTask,
  getTimestampInHours,
  openFirstSettlement,
  pressButtons,
  test,
} from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { waitForToastToHide } from './documentScenarios'
import { createBusyPurchase, createLongTextPurchase } from './taskScenarios'

test('task list', async ({ openApp }) => {
  const page = await openApp((await createBusyPurchase()).buyer)
  await openFirstSettlement(page, 'Tasks')
  await captureWithText(page, 'Later · 2', 'tasks-alert-prompt')

  await pressButtons(page, 'Not now')
  await captureWithText(page, 'Later · 2', 'tasks')

  await page.getByRole('checkbox', { name: 'Send your latest payslip' }).click()
  await captureWithText(page, 'Sent another way', 'tasks-request-sheet')

  await page.context().setOffline(true)
  await pressButtons(page, 'Sent another way')
  await captureWithText(page, 'Undo', 'tasks-undo-toast')

  await waitForToastToHide(page)
  await captureWithText(page, 'will sync', 'tasks-waiting-to-sync')

  await page.context().setOffline(false)
  await page.getByRole('radio', { name: 'Done' }).click()
  await captureWithText(page, 'Done · Just now', 'tasks-done')
})

test('empty task list, then a live deadline', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await captureWithText(page, 'Add what needs doing', 'tasks-empty')

  await page.getByRole('radio', { name: 'Mine' }).click()
  await captureWithText(page, 'Nothing for you to do', 'tasks-no-results')

  await createTask(buyer, settlement, { dueAt: getTimestampInHours(23) })
  await captureWithText(page, 'Due in 23 hours', 'tasks-deadline-toast')
})

test('long texts on each task and feed screen', async ({ openApp }) => {
  const page = await openApp((await createLongTextPurchase()).buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Activity')
  await captureWithText(page, '48-hour reminder', 'activity-long')

  await page.getByRole('tab', { name: 'Tasks' }).click()
  await captureWithText(page, 'Due soon · 1', 'tasks-long')

  await pressButtons(page, 'Boundary survey')
  await captureWithText(page, 'Created by', 'task-detail-long')

  await pressButtons(page, 'Edit task')
  await captureWithText(page, 'Save changes', 'task-form-edit-long')

  await pressButtons(page, 'Notifications')
  await captureWithText(page, 'Due in 30 hours', 'notifications-long')

  await page.reload()
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await captureWithText(page, 'Settlement date', 'my-deadlines-long')
})

test('tasks of a cancelled settlement', async ({ openApp }) => {
  const purchase = await createBusyPurchase()
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Tasks')
  await cancelPurchase(purchase)
  await captureWithText(page, 'its tasks can’t be changed', 'tasks-read-only')

  await pressButtons(page, 'Arrange home insurance')
  await captureWithText(page, 'Tom moved the due date', 'task-detail-read-only')
})

test('task list before it loads', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)

  await captureUnloadedStates(page, 'tasks', /\/tasks\?/, () => openFirstSettlement(page, 'Tasks'))
})
