import {
  createPurchase,
  createTask,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'
import { captureUnloadedStates, captureWithText, SERVER_ERROR } from './captureStates'
import { waitForToastToHide } from './documentScenarios'
import { createBusyPurchase } from './taskScenarios'

test('task detail', async ({ openApp }) => {
  const { buyer, insuranceTask } = await createBusyPurchase()
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Arrange home insurance')
  await captureWithText(page, 'Tom moved the due date', 'task-detail')

  await pressButtons(page, 'Change due date')
  await page.getByRole('radio', { name: 'Next week' }).click()
  await captureWithText(page, 'will be reminded', 'task-detail-move-sheet')

  await pressButtons(page, 'Close', 'Reassign')
  await captureWithText(page, 'Reassign to', 'task-detail-reassign-sheet')

  await pressButtons(page, 'Close', 'Delete task')
  await captureWithText(page, 'Delete this task?', 'task-detail-delete-dialog')

  await pressButtons(page, 'Cancel', 'Mark as done')
  await captureWithText(page, 'Undo', 'task-detail-undo-toast')

  await waitForToastToHide(page)
  await captureWithText(page, 'You completed a task', 'task-detail-done')

  await sendRequest(buyer, 'DELETE', `/tasks/${insuranceTask.id}`)
  await captureWithText(page, 'No longer available', 'task-detail-unavailable')
})

test('detail of a document request', async ({ openApp }) => {
  const page = await openApp((await createBusyPurchase()).buyer)
  await openFirstSettlement(page, 'Tasks')
  await page.getByRole('heading', { name: 'Overdue · 1' }).waitFor()
  await page.context().setOffline(true)
  await pressButtons(page, 'Send your latest payslip', 'Change due date')
  await page.getByRole('radio', { name: 'In 3 days' }).click()
  await pressButtons(page, 'Save due date')
  await captureWithText(page, 'Will sync', 'task-detail-waiting-to-sync')

  await page.context().setOffline(false)
  await captureWithText(page, 'You moved the due date', 'task-detail-request')
})

test('detail of another member’s inspection', async ({ openApp }) => {
  const page = await openApp((await createBusyPurchase()).lawyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Final inspection')

  await captureWithText(page, 'Jack created a task', 'task-detail-inspection')
})

test('task detail before it loads', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement)
  const page = await openApp(buyer)
  await page.getByRole('tab', { name: /^My deadlines/ }).click()

  await captureUnloadedStates(
    page,
    'task-detail',
    /\/tasks\//,
    () => pressButtons(page, 'Arrange home insurance'),
    'Only part of this is saved',
  )
})

test('task form', async ({ openApp }) => {
  const page = await openApp((await createBusyPurchase()).agent)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await captureWithText(page, 'Assign to', 'task-form')

  await pressButtons(page, 'Create task')
  await captureWithText(page, 'Choose a due date', 'task-form-errors')

  await page.getByRole('radio', { name: 'Confirm deposit received' }).click()
  await captureWithText(page, 'Check the due date', 'task-form-due-error')

  for (const name of ['Inspection', 'Final inspection', 'Erin', 'Next week']) {
    await page.getByRole('radio', { name, exact: true }).click()
  }
  await page.getByRole('textbox', { name: 'Location note' }).fill('Meet at the side gate')
  await captureWithText(page, 'You and Erin', 'task-form-inspection')

  await pressButtons(page, 'Back')
  await captureWithText(page, 'Discard your changes?', 'task-form-discard-dialog')
})

test('a failed save while Undo is offered', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const task = await createTask(buyer, settlement)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, task.title)
  await page.route(`**/tasks/${task.id}`, (route) =>
    route.request().method() === 'PATCH' ? route.fulfill(SERVER_ERROR) : route.continue(),
  )
  await pressButtons(page, 'Mark as done')

  await captureWithText(page, SERVER_ERROR.json.message, 'task-detail-undo-and-error')
})
