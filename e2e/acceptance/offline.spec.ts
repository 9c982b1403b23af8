import type { Page } from '@playwright/test'

import type { ActivityPage, Settlement } from '@/types/api'

import {
  addMember,
  createPurchase,
  createTask,
  expect,
  getDateInDays,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
  updateStages,
  type Account,
} from '../support'
import { getApiUrl } from '../support/serverUrls'

const OFFLINE_MESSAGE = 'Offline – showing saved data'

const getTaskCheckbox = (page: Page) =>
  page.getByRole('checkbox', { name: /Arrange home insurance/ })

const listTaskEventTypes = async (account: Account, settlement: Settlement) => {
  const path = `/activity?settlementId=${settlement.id}&kind=Task`
  const { items } = await sendRequest<ActivityPage>(account, 'GET', path)
  return items.map(({ type }) => type)
}

test('check 11: a task marked done offline syncs on reconnecting', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement)
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(getTaskCheckbox(page)).toBeVisible()

  await page.context().setOffline(true)
  await getTaskCheckbox(page).click()

  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible()
  await expect(getTaskCheckbox(page)).toBeChecked()
  expect(await listTaskEventTypes(buyer, settlement)).toEqual(['TaskCreated'])

  await page.context().setOffline(false)
  await page.getByRole('tab', { name: 'Activity' }).click()

  await expect(getVisibleText(page, 'You completed a task')).toBeVisible()
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeHidden()
})

test('keeps an edit through a restart while the server is unreachable', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement)
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(getTaskCheckbox(page)).toBeVisible()
  await page.route(`${getApiUrl()}/**`, (route) => route.abort())
  await getTaskCheckbox(page).click()
  await expect(getVisibleText(page, '1 to sync')).toBeVisible()

  await page.reload()

  await expect(getVisibleText(page, '1 to sync')).toBeVisible()
  await expect(getVisibleText(page, '14 Harbour View')).toBeVisible()
  await page.unrouteAll()
  await expect
    .poll(() => listTaskEventTypes(buyer, settlement))
    .toEqual(['TaskCompleted', 'TaskCreated'])
})

test('writes one event for each edit when a replayed response is lost', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(page.getByRole('heading', { name: 'No open tasks' })).toBeVisible()
  await page.context().setOffline(true)
  await pressButtons(page, 'New task')
  await page.getByLabel('Title', { exact: true }).fill('Arrange home insurance')
  await page.getByRole('radio', { name: 'Next week' }).click()
  await pressButtons(page, 'Create task')
  await getTaskCheckbox(page).click()
  await expect(getVisibleText(page, '2 to sync')).toBeVisible()
  await page.route('**/tasks', (route) => route.fetch().then(() => route.abort()), { times: 1 })

  await page.context().setOffline(false)

  await expect
    .poll(() => listTaskEventTypes(buyer, settlement))
    .toEqual(['TaskCompleted', 'TaskCreated'])
})

test('keeps a stage Blocked that was completed offline, and says so', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const page = await openApp(adviser, { push: 'denied' })
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Pre-approval')
  await page.context().setOffline(true)
  await pressButtons(page, 'Mark as complete')
  await updateStages(
    { buyer, settlement },
    { PreApproval: { status: 'Blocked', blockedReason: 'Payslips are missing' } },
  )

  await page.context().setOffline(false)

  await expect(getVisibleText(page, '1 change wasn’t saved')).toBeVisible()
  await pressButtons(page, 'Back')
  await expect(page.getByRole('button', { name: /^Pre-approval, Blocked/ })).toBeVisible()
})

test('keeps both a status changed offline and the date that the Agent moved', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const agent = await addMember(buyer, settlement, 'Agent', 'Jack O’Neill')
  const dueDate = getDateInDays(10)
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Pre-approval')
  await page.context().setOffline(true)
  await pressButtons(page, 'Start stage')
  await sendRequest(agent, 'PATCH', `/stages/${settlement.stages[0]?.id}`, { dueDate })

  await page.context().setOffline(false)

  await expect
    .poll(
      async () =>
        (await sendRequest<Settlement>(buyer, 'GET', `/settlements/${settlement.id}`)).stages[0],
    )
    .toMatchObject({ status: 'InProgress', dueDate })
})

test('removes the settlement and its edits from a member revoked while offline', async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await createTask(adviser, settlement)
  const page = await openApp(adviser, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(getTaskCheckbox(page)).toBeVisible()
  await page.context().setOffline(true)
  await getTaskCheckbox(page).click()
  await expect(getVisibleText(page, '1 to sync')).toBeVisible()
  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)

  await page.context().setOffline(false)

  await expect(getVisibleText(page, '1 change that hadn’t synced was discarded.')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'No settlements yet' })).toBeVisible()
})
