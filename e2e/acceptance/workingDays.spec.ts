import type { SettlementPage } from '@/types/api'

import {
  addMember,
  createPurchase,
  createTask,
  expect,
  getTimestampInHours,
  getVisibleText,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
} from '../support'

// Fixed dates give the same result on every day of the week. Monday is a holiday in Ireland.
const HOLIDAY_MONDAY = '2090-06-05'
const TUESDAY = '2090-06-06'

test("a new settlement takes the device's region, and accepts a flagged date", async ({
  openApp,
}) => {
  const buyer = await registerAccount('Erin Byrne')
  const page = await openApp(buyer)
  await pressButtons(page, 'Create settlement')
  await page.getByRole('textbox', { name: 'Property address' }).fill('8 Mill Lane')
  await pickDateOrTime(page.getByRole('button', { name: 'Target settlement date' }), HOLIDAY_MONDAY)
  await expect(getVisibleText(page, 'Holiday: First Monday in June')).toBeVisible()

  await pressButtons(page, 'Create settlement')

  await expect
    .poll(async () => (await sendRequest<SettlementPage>(buyer, 'GET', '/settlements')).items)
    .toMatchObject([{ holidayRegion: 'IE', targetDate: HOLIDAY_MONDAY }])
})

test('choosing a region adds a reminder before a holiday weekend', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase()
  await createTask(buyer, settlement, { dueAt: `${TUESDAY}T16:00:00Z` })
  const page = await openApp(buyer)
  await openFirstSettlement(page)

  await pressButtons(page, 'Edit settlement', 'Public holidays')
  await page.getByRole('radio', { name: 'Ireland' }).click()
  await pressButtons(page, 'Save changes')

  await page.getByRole('tab', { name: 'Tasks' }).click()
  await pressButtons(page, 'Arrange home insurance')
  await expect(getVisibleText(page, 'Last working day before')).toBeVisible()
  await expect(getVisibleText(page, 'Fri 2 Jun 2090, 09:00')).toBeVisible()
})

test("the owner's toast about a lawyer's overdue tasks opens Waiting on others", async ({
  openApp,
}) => {
  const { buyer, settlement } = await createPurchase()
  const lawyer = await addMember(buyer, settlement, 'Lawyer', 'Priya Nair')
  await sendRequest(buyer, 'POST', '/notifications/read', { all: true })
  for (const title of ['Order the title search', 'Raise enquiries']) {
    await createTask(lawyer, settlement, { title, dueAt: getTimestampInHours(-1) })
  }
  await expect
    .poll(() => sendRequest(buyer, 'GET', '/notifications/unread-count'))
    .toEqual({ count: 2 })
  const page = await openApp(buyer)

  await getVisibleText(page, '2 deadlines to check').click()

  await expect(
    page.getByRole('button', { name: 'Remind Priya about Raise enquiries' }),
  ).toBeVisible()
})
