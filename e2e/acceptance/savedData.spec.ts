import type { Page } from '@playwright/test'

import { selectTab } from '../flows/navigation'
import { setStageDueDate } from '../flows/stages'
import {
  addMember,
  completeFirstStages,
  createInvite,
  createPurchase,
  createTask,
  expect,
  getDateInDays,
  getSettlementCards,
  getTimestampInHours,
  getVisibleText,
  listScheduledAlerts,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  splitTimestamp,
  test,
} from '../support'
import { recordTraffic, waitUntilApiIdle } from '../support/traffic'

const TASK_TITLE = 'Arrange home insurance'

/** The Adviser has given the Buyer a task, and the Buyer has device alerts on. */
const createAssignedTask = async () => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await sendRequest(buyer, 'POST', '/notifications/read', { all: true })
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const task = await createTask(adviser, settlement, {
    assigneeId: buyer.id,
    dueAt: getTimestampInHours(14 * 24),
  })
  return { buyer, adviser, settlement, task }
}

const listAlertDates = async (page: Page, title: string) =>
  (await listScheduledAlerts(page))
    .filter((alert) => `${alert.title} ${alert.body}`.includes(title))
    .map(({ sendAt }) => sendAt && splitTimestamp(sendAt.toISOString()).date)

const getBell = (page: Page) => page.getByRole('button', { name: /^Notifications/ })

test('renaming offline a task that was moved off screen keeps its alerts on the new date', async ({
  openApp,
}) => {
  const { buyer, adviser, task } = await createAssignedTask()
  const dueAt = getTimestampInHours(6 * 24 + 1)
  const { date: dueDate } = splitTimestamp(dueAt)
  const page = await openApp(buyer, { push: 'granted' })
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, TASK_TITLE)
  await expect(getVisibleText(page, 'Tom created a task')).toBeVisible()
  await pressButtons(page, 'Back')
  await sendRequest(adviser, 'PATCH', `/tasks/${task.id}`, { dueAt })
  await expect.poll(async () => (await listAlertDates(page, TASK_TITLE)).at(-1)).toBe(dueDate)

  await page.context().setOffline(true)
  await pressButtons(page, TASK_TITLE)
  await expect(getVisibleText(page, /Due in [67] days/)).toBeVisible()
  await pressButtons(page, 'Edit task')
  await page.getByLabel('Title', { exact: true }).fill('Call the insurer')
  await pressButtons(page, 'Save changes')

  await expect
    .poll(async () => (await listAlertDates(page, 'Call the insurer')).at(-1))
    .toBe(dueDate)
})

for (const isAppClosed of [false, true]) {
  test(`Home agrees offline with the card after a change while ${isAppClosed ? 'the app was closed' : 'it was off screen'}`, async ({
    openApp,
  }) => {
    const purchase = await createPurchase()
    const page = await openApp(purchase.buyer, { push: 'denied' })
    const appUrl = page.url()
    await openFirstSettlement(page, 'Tasks')
    await expect(page.getByRole('heading', { name: 'No open tasks' })).toBeVisible()
    await pressButtons(page, 'Back')
    await waitUntilApiIdle(page)

    if (isAppClosed) await page.goto('about:blank')
    await createTask(purchase.buyer, purchase.settlement)
    await completeFirstStages(purchase, 2)
    if (isAppClosed) await page.goto(appUrl)
    await expect(getSettlementCards(page)).toHaveAccessibleName(/22%/)
    await waitUntilApiIdle(page)
    await page.context().setOffline(true)
    await openFirstSettlement(page)

    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '22')
    await expect(page.getByRole('button', { name: `Your next step, ${TASK_TITLE}` })).toBeVisible()
  })
}

test('All lists offline the notification that the bell counts', async ({ openApp }) => {
  const page = await openApp((await createAssignedTask()).buyer)
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread')
  await waitUntilApiIdle(page)

  await page.context().setOffline(true)
  await getBell(page).click()

  await expect(page.getByRole('button', { name: /New task from Tom.*Unread/ })).toBeVisible()
})

test('a deadline of a settlement that was never opened opens and completes offline', async ({
  openApp,
}) => {
  const { buyer, task } = await createAssignedTask()
  const page = await openApp(buyer)
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await expect(page.getByRole('checkbox', { name: TASK_TITLE })).toBeVisible()

  await page.context().setOffline(true)
  await pressButtons(page, TASK_TITLE)
  await expect(page.getByRole('heading', { name: TASK_TITLE })).toBeVisible()
  await pressButtons(page, 'Mark as done')
  await page.context().setOffline(false)

  await expect
    .poll(() => sendRequest(buyer, 'GET', `/tasks/${task.id}`))
    .toMatchObject({ done: true })
})

test('a lone Buyer who dates a stage offline gets its device alerts', async ({ openApp }) => {
  const { buyer } = await createPurchase()
  const dueDate = getDateInDays(10)
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const page = await openApp(buyer, { push: 'granted' })
  await openFirstSettlement(page, 'Stages')
  await expect(getVisibleText(page, 'Title search')).toBeVisible()

  await page.context().setOffline(true)
  await setStageDueDate(page, 'Title search', dueDate)

  await expect.poll(() => listAlertDates(page, 'Title search')).toContain(dueDate)
})

test('read state, settings and a rename follow on a second device', async ({ openApp }) => {
  const { buyer, adviser, task } = await createAssignedTask()
  const page = await openApp(buyer)
  await openFirstSettlement(page)
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread')

  await sendRequest(buyer, 'POST', '/notifications/read', { refId: task.id })
  await expect(getBell(page)).toHaveAccessibleName('Notifications')

  await sendRequest(adviser, 'PATCH', '/me', { displayName: 'Thomas Keane' })
  await expect(getVisibleText(page, /^Thomas$/)).toBeVisible()

  await pressButtons(page, 'Notifications', 'Settings')
  await sendRequest(buyer, 'PATCH', '/me', { notifPrefs: { StageChange: false } })
  await expect(page.getByRole('switch', { name: /^Stage changes/ })).not.toBeChecked()
})

test('“You no longer have access” clears on rejoining', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createAssignedTask()
  const page = await openApp(adviser)
  const notice = getVisibleText(page, 'You no longer have access')
  await openFirstSettlement(page)
  await sendRequest(buyer, 'DELETE', `/settlements/${settlement.id}/members/${adviser.id}`)
  await expect(notice).toBeVisible()

  const { code } = await createInvite(buyer, settlement, 'Adviser')
  await sendRequest(adviser, 'POST', `/invites/${code}/join`)

  await expect(getSettlementCards(page)).toBeVisible()
  await expect(notice).toBeHidden()
})

test('a change to a task of no concern to the user costs one request', async ({ openApp }) => {
  const { buyer, adviser, settlement } = await createAssignedTask()
  const task = await createTask(buyer, settlement, { title: 'Book the surveyor' })
  const page = await openApp(adviser)
  await openFirstSettlement(page)
  await selectTab(page, 'Tasks')
  await expect(page.getByRole('checkbox', { name: 'Book the surveyor' })).toBeVisible()
  await waitUntilApiIdle(page)

  const responses = await recordTraffic(page, async () => {
    await sendRequest(buyer, 'PATCH', `/tasks/${task.id}`, { title: 'Pay the surveyor' })
    await expect(page.getByRole('checkbox', { name: 'Pay the surveyor' })).toBeVisible()
  })

  expect(responses.map(({ path }) => path)).toEqual([
    `/settlements/${settlement.id}/records/${task.id}`,
  ])
})
