import type { Page } from '@playwright/test'

import type { Settlement, Task, TaskPage } from '@/types/api'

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
  updateStages,
  type Account,
} from '../support'

const OWN_NOTE = 'The east boundary on the folio is 1.2 m inside the fence.'
const OTHER_NOTE = 'Seller says the map is with the council.'
const BANNER = '1 change wasn’t saved'

const createTeam = async () => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  const getFirstStage = async () =>
    (await sendRequest<Settlement>(buyer, 'GET', `/settlements/${settlement.id}`)).stages[0]

  return { buyer, adviser, settlement, getFirstStage }
}

const getTask = (account: Account, { id }: Task) =>
  sendRequest<Task>(account, 'GET', `/tasks/${id}`)

const getField = (page: Page, name: string) => page.getByRole('textbox', { name })

const openFirstStage = async (page: Page) => {
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Pre-approval')
}

test('keeps a refused offline note through a restart, until it is saved', async ({ openApp }) => {
  const team = await createTeam()
  const page = await openApp(team.adviser, { push: 'denied' })
  await openFirstStage(page)
  await page.context().setOffline(true)
  await pressButtons(page, 'Add note')
  await getField(page, 'Note').fill(OWN_NOTE)
  await pressButtons(page, 'Save note')
  await updateStages(team, { PreApproval: { note: OTHER_NOTE } })
  await page.context().setOffline(false)
  await expect(getVisibleText(page, BANNER)).toBeVisible()

  await page.reload()
  await pressButtons(page, 'Review changes')

  await expect(page.getByRole('heading', { name: 'Note on Pre-approval' })).toBeVisible()
  await expect(getVisibleText(page, '14 Harbour View · Erin changed it first')).toBeVisible()
  await expect(getVisibleText(page, OTHER_NOTE)).toBeVisible()
  await expect(getVisibleText(page, OWN_NOTE)).toBeVisible()

  await pressButtons(page, 'Edit and save', 'Save note')

  await expect(getVisibleText(page, 'Nothing left to decide')).toBeVisible()
  await expect.poll(team.getFirstStage).toMatchObject({ note: OWN_NOTE })
})

test('keeps the sheet open with a block reason that conflicts online', async ({ openApp }) => {
  const team = await createTeam()
  const page = await openApp(team.adviser, { push: 'denied' })
  const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Mark as blocked' })
  await openFirstStage(page)
  await pressButtons(page, 'Mark as blocked')
  await getField(page, 'Reason').fill('The valuation is late')
  await updateStages(team, { PreApproval: { status: 'Blocked', blockedReason: 'No payslips' } })

  await submitButton.click()

  await expect(getVisibleText(page, 'Erin changed the status first')).toBeVisible()
  await expect(getField(page, 'Reason')).toHaveValue('The valuation is late')
  expect(await team.getFirstStage()).toMatchObject({ blockedReason: 'No payslips' })

  await submitButton.click()

  await expect.poll(team.getFirstStage).toMatchObject({ blockedReason: 'The valuation is late' })
})

test.describe('a title, location and date changed while another member moves the date', () => {
  const fillConflictingEdit = async (openApp: (account: Account) => Promise<Page>) => {
    const { buyer, settlement } = await createPurchase()
    const agent = await addMember(buyer, settlement, 'Agent', 'Jack O’Neill')
    const task = await createTask(agent, settlement, { kind: 'Inspection', title: 'Survey' })
    const page = await openApp(agent)
    await openFirstSettlement(page, 'Tasks')
    await pressButtons(page, 'Survey', 'Edit task')
    await getField(page, 'Title').fill('Roof survey')
    await getField(page, 'Location').fill('Side gate')
    await page.getByRole('radio', { name: 'In 3 days' }).click()

    const dueAt = getTimestampInHours(20 * 24)
    await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { dueAt })
    const expectMergedTask = () =>
      expect
        .poll(() => getTask(buyer, task))
        .toMatchObject({ title: 'Roof survey', location: 'Side gate', dueAt })
    return { page, expectMergedTask }
  }

  test('online, saves the others and speaks of the date only', async ({ openApp }) => {
    const { page, expectMergedTask } = await fillConflictingEdit(openApp)

    await pressButtons(page, 'Save')

    await expect(getVisibleText(page, 'Erin changed the due date first')).toBeVisible()
    await expectMergedTask()
  })

  test('offline, saves the others despite a lost response and a restart', async ({ openApp }) => {
    const { page, expectMergedTask } = await fillConflictingEdit(openApp)
    await page.context().setOffline(true)
    await pressButtons(page, 'Save')
    await expect(getVisibleText(page, '1 to sync')).toBeVisible()
    await page.route('**/tasks/*', async (route) => {
      if (route.request().method() !== 'PATCH') return route.continue()
      const response = await route.fetch()
      await (response.ok() ? route.abort() : route.fulfill({ response }))
    })

    await page.context().setOffline(false)
    await expect(getVisibleText(page, BANNER)).toBeVisible()
    await expectMergedTask()
    await page.unrouteAll({ behavior: 'wait' })
    await page.reload()
    await pressButtons(page, 'Review changes')

    await expect(page.getByRole('heading', { name: / Survey$/ })).toHaveText(['Due date on Survey'])
  })
})

test('keeps a new task whose assignee left, to assign to someone else', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createTeam()
  const title = 'Confirm the offer’s expiry date'
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await getField(page, 'Title').fill(title)
  await page.getByRole('radio', { name: 'Tom', exact: true }).click()
  await page.getByRole('radio', { name: 'Next week' }).click()
  await page.context().setOffline(true)
  await pressButtons(page, 'Create task')
  await sendRequest(adviser, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)
  await page.context().setOffline(false)

  await pressButtons(page, 'Review changes')
  await expect(getVisibleText(page, '14 Harbour View · Tom is no longer a member')).toBeVisible()
  await pressButtons(page, 'Edit and save', 'Create task')

  await expect(getVisibleText(page, 'Nothing left to decide')).toBeVisible()
  await expect
    .poll(() => sendRequest<TaskPage>(buyer, 'GET', `/tasks?settlementId=${settlement.id}`))
    .toMatchObject({ items: [{ title, assigneeId: buyer.id }] })
})

test('keeps another member’s completion after an offline tick and Undo', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createTeam()
  const task = await createTask(adviser, settlement)
  const laterTask = await createTask(adviser, settlement, { title: 'Order the valuation' })
  const page = await openApp(adviser, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(page.getByRole('checkbox', { name: task.title })).toBeVisible()
  await page.context().setOffline(true)
  await page.getByRole('checkbox', { name: task.title }).click()
  await pressButtons(page, 'Undo')
  await page.getByRole('checkbox', { name: laterTask.title }).click()
  await expect(getVisibleText(page, '1 to sync')).toBeVisible()
  await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { done: true })

  await page.context().setOffline(false)

  await expect.poll(() => getTask(buyer, laterTask)).toMatchObject({ done: true })
  expect(await getTask(buyer, task)).toMatchObject({ done: true })
})

test('refuses an offline delete of a task that was changed meanwhile', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createTeam()
  const task = await createTask(adviser, settlement)
  const page = await openApp(adviser, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, task.title, 'Delete task')
  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Delete', exact: true }).click()
  await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { title: 'Insure from 1 March' })

  await page.context().setOffline(false)
  await pressButtons(page, 'Review changes')

  await expect(getVisibleText(page, '14 Harbour View · Erin changed it first')).toBeVisible()
  expect(await getTask(buyer, task)).toMatchObject({ title: 'Insure from 1 March' })

  await pressButtons(page, 'Delete anyway')

  await expect(getVisibleText(page, 'Nothing left to decide')).toBeVisible()
  await expect(getTask(buyer, task)).rejects.toThrow('403')
})
