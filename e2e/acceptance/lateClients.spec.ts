import type { Page } from '@playwright/test'

import type { TaskDetail } from '@/types/api'

import {
  addMember,
  createSettlement,
  createTask,
  expect,
  getTimestampInHours,
  getVisibleText,
  listScheduledAlerts,
  openFirstSettlement,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
  type Account,
} from '../support'

const SETTLEMENT_COUNT = 40
const TITLE = 'Return the signed authority'
const HOUR_MS = 60 * 60 * 1000

const createLawyerSettlement = (lawyer: Account, houseNumber: number) =>
  createSettlement(lawyer, { role: 'Lawyer', address: `${houseNumber} Mill Lane, Dublin 6` })

const addClient = async (lawyer: Account, houseNumber: number, name: string, dueHour: number) => {
  const settlement = await createLawyerSettlement(lawyer, houseNumber)
  const buyer = await addMember(lawyer, settlement, 'Buyer', name)
  const fields = { title: TITLE, assigneeId: buyer.id, dueAt: getTimestampInHours(dueHour) }
  return { buyer, task: await createTask(lawyer, settlement, fields) }
}

const countReminders = async (user: Account) => {
  const inbox = await sendRequest<{ items: { type: string }[] }>(user, 'GET', '/notifications')
  return inbox.items.filter(({ type }) => type === 'TaskReminded').length
}

const listAlertTimes = async (page: Page) =>
  (await listScheduledAlerts(page))
    .filter(({ body }) => body.includes(TITLE))
    .map(({ sendAt }) => new Date(sendAt!).getTime())

test('a lawyer reminds every late client, and gives one of them more time', async ({ openApp }) => {
  test.slow()
  const lawyer = await registerAccount('Priya Nair')
  const erin = await addClient(lawyer, 1, 'Erin Byrne', -16)
  const clients = [
    erin,
    await addClient(lawyer, 2, 'Daniel Okafor', -50),
    await addClient(lawyer, 3, 'Marta Kowalska', -2),
    await addClient(lawyer, 4, 'Siobhán Walsh', 240),
  ]
  for (let houseNumber = clients.length + 1; houseNumber <= SETTLEMENT_COUNT; houseNumber += 1) {
    await createLawyerSettlement(lawyer, houseNumber)
  }
  const lawyerPage = await openApp(lawyer)

  await test.step('three taps from launch remind the late clients, and no other', async () => {
    await lawyerPage.getByRole('tab', { name: /^My deadlines/ }).click()
    await lawyerPage.getByRole('radio', { name: 'Waiting on others · 3 overdue' }).click()
    await pressButtons(lawyerPage, 'Remind all')

    await expect(lawyerPage.getByRole('alert')).toContainText('3 reminded')
    await expect(lawyerPage.getByText('Reminded', { exact: true })).toHaveCount(3)
    const reminderCounts = await Promise.all(clients.map(({ buyer }) => countReminders(buyer)))
    expect(reminderCounts).toEqual([1, 1, 1, 0])
  })

  await sendRequest(erin.buyer, 'POST', '/notifications/read', { all: true })
  const buyerPage = await openApp(erin.buyer)

  await test.step('a buyer comments and asks for more time', async () => {
    await openFirstSettlement(buyerPage)
    await pressButtons(buyerPage, 'Turn on alerts', 'Your next step', 'Comment')
    await buyerPage.getByRole('textbox', { name: 'Write a comment' }).fill('Can a neighbour sign?')
    await pressButtons(buyerPage, 'Send')
    await expect(lawyerPage.getByText('Erin: “Can a neighbour sign?”')).toBeVisible()

    await pressButtons(buyerPage, 'Back', 'Need more time')
    await buyerPage.getByRole('radio', { name: 'Next week' }).click()
    await buyerPage.getByRole('textbox', { name: 'Reason' }).fill('My witness is away')
    await pressButtons(buyerPage, 'Ask for more time')

    await expect(getVisibleText(buyerPage, 'You asked for more time')).toBeVisible()
    expect(await listAlertTimes(buyerPage)).toEqual([])
  })

  await test.step('the lawyer accepts', async () => {
    await pressButtons(lawyerPage, `${TITLE}, 1 Mill Lane.*Erin asks for more time`, 'Accept')
    await expect(lawyerPage.getByRole('button', { name: 'Accept' })).toBeHidden()
    await pressButtons(lawyerPage, 'Back')

    await expect(lawyerPage.getByRole('radio', { name: '2 overdue' })).toBeVisible()
  })

  await test.step('the alerts follow the new date', async () => {
    const task = await sendRequest<TaskDetail>(lawyer, 'GET', `/tasks/${erin.task.id}`)
    const expectedTimes = [48, 24, 0].map((hours) => Date.parse(task.dueAt) - hours * HOUR_MS)
    const unsentReminders = task.reminders.filter(({ sentAt }) => !sentAt)

    expect(unsentReminders.map(({ scheduledAt }) => Date.parse(scheduledAt))).toEqual(
      expect.arrayContaining(expectedTimes),
    )
    await expect
      .poll(() => listAlertTimes(buyerPage))
      .toEqual(expect.arrayContaining(expectedTimes))
  })
})
