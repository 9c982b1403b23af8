import {
  addMember,
  createPurchase,
  createTask,
  expect,
  openFirstSettlement,
  pressButtons,
  test,
} from '../support'
import { waitUntilApiIdle } from '../support/traffic'
import { captureWithText } from './captureStates'
import { waitForToastToHide } from './documentScenarios'

test('a settlement that only the lists have saved', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const task = await createTask(adviser, settlement, { assigneeId: buyer.id })
  const page = await openApp(buyer, { push: 'denied' })
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await expect(page.getByRole('checkbox', { name: task.title })).toBeVisible()
  await waitUntilApiIdle(page)
  await waitForToastToHide(page)

  await page.context().setOffline(true)
  await pressButtons(page, task.title)
  await captureWithText(page, 'Only part of this is saved', 'partial-task')

  await pressButtons(page, 'Back')
  await page.getByRole('tab', { name: 'Settlements' }).click()
  await openFirstSettlement(page)
  await captureWithText(page, 'Only part of this is saved', 'partial-settlement')
})
