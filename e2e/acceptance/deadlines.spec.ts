import type { Page } from '@playwright/test'

import {
  addMember,
  createPurchase,
  createTask,
  expect,
  getTimestampInHours,
  getVisibleText,
  listDeliveredAlerts,
  listScheduledAlerts,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  sendRequest,
  splitTimestamp,
  test,
  updateStages,
} from '../support'

const TITLE = 'Arrange home insurance'

const createSharedPurchase = async () => {
  const { buyer, settlement } = await createPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await sendRequest(buyer, 'POST', '/notifications/read', { all: true })
  return { buyer, adviser, settlement }
}

const assignTaskDueIn47Hours = async (page: Page) => {
  const { date, time } = splitTimestamp(getTimestampInHours(47))
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE)
  await page.getByRole('radio', { name: 'Erin' }).click()
  await pickDateOrTime(page.getByRole('button', { name: /^Date/ }), date)
  await pickDateOrTime(page.getByRole('button', { name: /^Time/ }), time)
  await pressButtons(page, 'Create task')
}

const enableDeviceAlerts = async (page: Page) => {
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await pressButtons(page, 'Turn on alerts')
  await expect.poll(() => listScheduledAlerts(page)).not.toEqual([])
}

const listScheduledTaskAlerts = async (page: Page) =>
  (await listScheduledAlerts(page)).filter(({ body }) => body.startsWith(TITLE))

test('check 9: a task due in 47 hours sends its assignee a push alert', async ({ openApp }) => {
  const { buyer, adviser } = await createSharedPurchase()
  const page = await openApp(buyer)
  await enableDeviceAlerts(page)

  await assignTaskDueIn47Hours(await openApp(adviser))

  await expect
    .poll(() => listDeliveredAlerts(page))
    .toContainEqual(
      expect.objectContaining({ title: 'Due in 47 hours', body: `${TITLE}\n14 Harbour View` }),
    )
})

test('shows an assigned task, its toast, the badge and the feed entry with no refresh', async ({
  openApp,
}) => {
  const { buyer, adviser } = await createSharedPurchase()
  const page = await openApp(buyer, { push: 'denied' })
  await openFirstSettlement(page, 'Tasks')
  await expect(getVisibleText(page, 'No open tasks').last()).toBeVisible()

  await assignTaskDueIn47Hours(await openApp(adviser))

  await expect(page.getByRole('alert')).toContainText(`Due in 47 hours${TITLE}`)
  await expect(page.getByRole('checkbox', { name: TITLE })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible()
  await page.getByRole('tab', { name: 'Activity' }).click()
  await expect(page.getByRole('button', { name: `48-hour reminder, ${TITLE}` })).toBeVisible()
})

test('completing a task from My deadlines cancels its device alerts', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement)
  const page = await openApp(buyer)
  await enableDeviceAlerts(page)
  await expect.poll(() => listScheduledTaskAlerts(page)).toHaveLength(3)

  await page.getByRole('checkbox', { name: TITLE }).click()

  await expect.poll(() => listScheduledTaskAlerts(page)).toEqual([])
})

test('moving a task from its notification resolves that alert', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement, { dueAt: getTimestampInHours(23) })
  const page = await openApp(buyer)
  await pressButtons(page, 'Notifications, 1 unread')
  await page.getByRole('button', { name: /, Due in 23 hours.*Unread$/ }).click()

  await pressButtons(page, 'Change due date')
  await page.getByRole('radio', { name: 'Next week' }).click()
  await pressButtons(page, 'Save due date', 'Back')

  await expect(page.getByRole('button', { name: /, 24-hour reminder.*Moved$/ })).toBeVisible()
})

for (const timeZone of ['America/Los_Angeles', 'Australia/Sydney']) {
  test(`My deadlines lists a New York stage on its own date in ${timeZone}`, async ({
    openApp,
  }) => {
    const purchase = await createPurchase({ timeZone: 'America/New_York' })
    const dueDate = `${new Date().getFullYear() + 1}-07-20`
    await updateStages(purchase, { TitleSearch: { dueDate } })
    const page = await openApp(purchase.buyer, { timeZone })

    await page.getByRole('tab', { name: /^My deadlines/ }).click()

    await expect(page.getByRole('heading', { name: /20 Jul/ })).toBeVisible()
  })
}
