import type { Page } from '@playwright/test'

import type { Settlement, TaskPage } from '@/types/api'

import { pickContractDate, TARGET_DATE } from '../flows/checklists'
import {
  addMember,
  createPurchase,
  expect,
  getVisibleText,
  listScheduledAlerts,
  NEXT_YEAR,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
  type Account,
} from '../support'
import { recordTraffic, waitUntilApiIdle } from '../support/traffic'

/** The preview types a date. A phone's calendar takes two taps to change month, and one on the day. */
const TAPS_PER_DATE = 3

/** Counts the taps and fields that the page receives from now on. Focusing a text field is a tap. */
const countInputs = (page: Page) =>
  page.evaluateHandle((tapsPerDate) => {
    const counts = { tapCount: 0, fieldCount: 0 }
    document.addEventListener('pointerdown', () => (counts.tapCount += 1), true)
    document.addEventListener(
      'input',
      ({ target }) => {
        counts.fieldCount += 1
        counts.tapCount += (target as HTMLInputElement).type === 'date' ? tapsPerDate : 1
      },
      true,
    )
    return counts
  }, TAPS_PER_DATE)

const listTasks = async (account: Account, { id }: { id: string }) =>
  (await sendRequest<TaskPage>(account, 'GET', `/tasks?settlementId=${id}`)).items

const createLawyerPurchase = async () => {
  const { buyer: lawyer, settlement } = await createPurchase({
    role: 'Lawyer',
    targetDate: TARGET_DATE,
  })
  return { lawyer, settlement }
}

test('a lawyer sets up a whole purchase in at most 20 taps and 3 fields', async ({ openApp }) => {
  const lawyer = await registerAccount('Priya Nair')
  const page = await openApp(lawyer)
  const sharedTexts: string[] = []
  page.on('dialog', (dialog) => {
    sharedTexts.push(dialog.message())
    return dialog.dismiss()
  })
  const counts = await countInputs(page)

  await pressButtons(page, 'Create settlement')
  await page.getByRole('textbox', { name: 'Property address' }).fill('14 Harbour View, Howth')
  await pickDateOrTime(page.getByRole('button', { name: 'Target settlement date' }), TARGET_DATE)
  await page.getByRole('radio', { name: 'Lawyer' }).click()
  await pressButtons(page, 'Create settlement', 'Add checklist')
  await pickContractDate(page)
  await pressButtons(page, 'Add 25 deadlines', 'Invite, Buyer', 'Create invite code', 'Share')

  await expect.poll(() => sharedTexts).toHaveLength(1)
  const { tapCount, fieldCount } = await counts.jsonValue()
  test
    .info()
    .annotations.push({ type: 'inputs', description: `${tapCount} taps, ${fieldCount} fields` })
  expect(tapCount).toBeLessThanOrEqual(20)
  expect(fieldCount).toBe(3)

  const { items } = await sendRequest<{ items: Settlement[] }>(lawyer, 'GET', '/settlements')
  const settlement = await sendRequest<Settlement>(lawyer, 'GET', `/settlements/${items[0]?.id}`)
  const kinds = (await listTasks(lawyer, settlement)).map(({ kind }) => kind)
  expect(kinds.filter((kind) => kind === 'General')).toHaveLength(15)
  expect(kinds.filter((kind) => kind === 'DocumentRequest')).toHaveLength(5)
  expect(settlement.stages.filter(({ dueDate }) => dueDate)).toHaveLength(5)
})

test('a checklist reaches an open app and its device alerts without a request for each task', async ({
  openApp,
}) => {
  const { lawyer, settlement } = await createLawyerPurchase()
  const buyer = await addMember(lawyer, settlement, 'Buyer', 'Daniel Okafor')
  await sendRequest(buyer, 'PATCH', '/me', { pushOptIn: true })
  const buyerPage = await openApp(buyer, { push: 'granted' })
  const lawyerPage = await openApp(lawyer)
  await openFirstSettlement(buyerPage, 'Tasks')
  await openFirstSettlement(lawyerPage, 'Tasks')
  await pressButtons(lawyerPage, 'Add checklist')
  await pickContractDate(lawyerPage)
  await waitUntilApiIdle(buyerPage)

  const responses = await recordTraffic(buyerPage, async () => {
    await pressButtons(lawyerPage, 'Add 25 deadlines')
    await expect(buyerPage.getByRole('button', { name: /^Photo ID/ })).toBeVisible()
  })

  expect(responses.length).toBeLessThan(20)
  const alerts = await listScheduledAlerts(buyerPage)
  expect(alerts.map(({ body }) => body).join()).toContain('Survey report')
})

test('a list that is changed after a lost response is added once', async ({ openApp }) => {
  const { lawyer, settlement } = await createLawyerPurchase()
  const page = await openApp(lawyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Add checklist')
  await pickContractDate(page)
  await page.route('**/checklist', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await pressButtons(page, 'Add 25 deadlines')
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()

  await page.getByRole('checkbox', { name: 'Photo ID' }).click()
  await pressButtons(page, 'Add 24 deadlines')

  await expect(getVisibleText(page, '24 deadlines added')).toBeVisible()
  const titles = (await listTasks(lawyer, settlement)).map(({ title }) => title)
  expect(titles).toHaveLength(19)
  expect(titles).not.toContain('Photo ID')
})

test('a task for a vacant role passes to the member who joins', async ({ openApp }) => {
  const { lawyer, settlement } = await createLawyerPurchase()
  const page = await openApp(lawyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'New task')
  await page.getByRole('textbox', { name: 'Title' }).fill('Sign the authority')
  await page.getByRole('radio', { name: 'Buyer', exact: true }).click()
  await pickDateOrTime(page.getByRole('button', { name: /^Date/ }), `${NEXT_YEAR}-02-10`)
  await pressButtons(page, 'Create task')
  const row = page.getByRole('button', { name: /^Sign the authority/ })
  await expect(row).toContainText('For the Buyer, once joined')

  await addMember(lawyer, settlement, 'Buyer', 'Daniel Okafor')

  await expect(row).toHaveAccessibleName(/Assigned to Daniel Okafor$/)
})
