import {
  addMember,
  createPurchase,
  createTask,
  expect,
  getTimestampInHours,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'
import { captureWithText } from './captureStates'

const createPurchaseWithTasks = async () => {
  const { buyer, settlement } = await createPurchase()
  const task = await createTask(buyer, settlement, {
    title: 'Book the surveyor',
    dueAt: getTimestampInHours(96),
  })
  await createTask(buyer, settlement)
  return { buyer, settlement, task }
}

test('a queued edit that is later refused', async ({ openApp }) => {
  const { buyer, task } = await createPurchaseWithTasks()
  const page = await openApp(buyer, { push: 'denied' })
  const checkbox = page.getByRole('checkbox', { name: /Book the surveyor/ })
  const undoButton = page.getByRole('button', { name: 'Undo' })
  await openFirstSettlement(page, 'Tasks')
  await expect(checkbox).toBeVisible()

  await page.context().setOffline(true)
  await checkbox.click()
  await expect(undoButton).toBeVisible()
  await expect(undoButton).toBeHidden()
  await captureWithText(page, '1 to sync', 'offline-queued-edit')

  await sendRequest(buyer, 'DELETE', `/tasks/${task.id}`)
  await page.context().setOffline(false)
  await expect(checkbox).toBeHidden()
  await captureWithText(page, /wasn’t saved/, 'offline-refused-edit')
})

test('an edit that keeps failing', async ({ openApp }) => {
  const page = await openApp((await createPurchaseWithTasks()).buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await page.route('**/tasks/*', (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'INTERNAL_ERROR', message: 'Something went wrong' },
    }),
  )

  await page.getByRole('checkbox', { name: /Book the surveyor/ }).click()
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible()
  await expect(getVisibleText(page, 'Something went wrong')).toBeHidden()
  await captureWithText(page, /Couldn’t sync/, 'offline-failed-edit')

  await pressButtons(page, 'Discard')
  await captureWithText(page, 'Discard this change?', 'offline-discard-edit')

  await pressButtons(page, 'Cancel', 'Account', 'Sign out')
  await captureWithText(page, 'Sign out and lose your changes?', 'offline-sign-out')
})

test('lost access', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const page = await openApp(adviser, { push: 'denied' })
  await openFirstSettlement(page)

  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)
  await captureWithText(page, 'No settlements yet', 'offline-access-ended')
})
