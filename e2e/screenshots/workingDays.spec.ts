import {
  addMember,
  createPurchase,
  createTask,
  getVisibleText,
  NEXT_YEAR,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  registerAccount,
  sendRequest,
  test,
  updateStages,
  uploadDocument,
} from '../support'
import { captureWithText } from './captureStates'
import { markAllRead } from './documentScenarios'

const SAINT_PATRICKS_DAY = `${NEXT_YEAR}-03-17`

const createIrishPurchase = () =>
  createPurchase({ holidayRegion: 'IE', targetDate: `${NEXT_YEAR}-03-10` })

test('holiday region', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await pressButtons(page, 'Create settlement')
  await pickDateOrTime(
    page.getByRole('button', { name: 'Target settlement date' }),
    SAINT_PATRICKS_DAY,
  )
  await captureWithText(page, 'Holiday: St. Patrick’s Day', 'working-days-create')

  await pressButtons(page, 'Public holidays')
  await captureWithText(page, 'weekends only', 'working-days-regions')

  await page.getByRole('searchbox').last().fill('kingdom')
  await captureWithText(page, 'Scotland', 'working-days-regions-search')

  await page.getByRole('searchbox').last().fill('Atlantis')
  await captureWithText(page, 'No country or region', 'working-days-regions-no-match')
})

test('flagged task dates', async ({ openApp }) => {
  const { buyer, settlement } = await createIrishPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await sendRequest(adviser, 'PATCH', '/me', { notifPrefs: { Deadline: false } })
  await sendRequest(buyer, 'POST', '/notifications/read', { all: true })
  await createTask(buyer, settlement)
  const page = await openApp(buyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Arrange home insurance', 'Change due date')
  await pickDateOrTime(page.getByRole('button', { name: /^Date/ }), SAINT_PATRICKS_DAY)
  await captureWithText(page, 'Holiday: St. Patrick’s Day', 'working-days-move-sheet')

  await pressButtons(page, 'Save due date')
  await captureWithText(page, 'You moved the due date', 'working-days-task')

  await pressButtons(page, 'Edit task')
  await page.getByRole('radio', { name: 'Tom', exact: true }).click()
  await getVisibleText(page, 'turned deadline alerts off').scrollIntoViewIfNeeded()
  await captureWithText(page, 'turned deadline alerts off', 'working-days-alerts-off')

  await page.context().setOffline(true)
  await getVisibleText(page, 'once this has synced').scrollIntoViewIfNeeded()
  await captureWithText(page, 'once this has synced', 'working-days-reminders-offline')
})

test('flagged stage date', async ({ openApp }) => {
  const purchase = await createIrishPurchase()
  await updateStages(purchase, { PreApproval: { dueDate: SAINT_PATRICKS_DAY } })
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page)
  await captureWithText(page, 'Holiday: St. Patrick’s Day', 'working-days-home')

  await page.getByRole('tab', { name: 'Stages' }).click()
  await captureWithText(page, 'Release of funds', 'working-days-stages')

  await pressButtons(page, 'Pre-approval')
  await captureWithText(page, 'History', 'working-days-stage-detail')

  await pressButtons(page, 'Back', 'Move')
  await pickDateOrTime(
    page.getByRole('button', { name: 'New settlement date' }),
    SAINT_PATRICKS_DAY,
  )
  await captureWithText(page, 'Ticked deadlines', 'working-days-move-date')
})

test('flagged date of an update request', async ({ openApp }) => {
  const { buyer, settlement } = await createIrishPurchase()
  const adviser = await addMember(buyer, settlement, 'Adviser', 'Tom Keane')
  await uploadDocument(buyer, settlement)
  await markAllRead(adviser)
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Documents')
  await pressButtons(page, 'Savings statement')
  await getVisibleText(page, 'uploaded version 1').waitFor()
  await pressButtons(page, 'Requires Update')
  await pickDateOrTime(page.getByRole('button', { name: 'Needed by' }), SAINT_PATRICKS_DAY)
  await captureWithText(page, 'Holiday: St. Patrick’s Day', 'working-days-update-request')
})

test('a Monday task on the Friday before', async ({ openApp }) => {
  const { buyer, settlement } = await createPurchase({ targetDate: '2090-03-10' })
  await createTask(buyer, settlement, { dueAt: '2090-01-16T17:00:00Z' })
  const page = await openApp(buyer)
  await page.clock.setFixedTime('2090-01-13T09:41:00Z')
  await page.reload()
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Arrange home insurance')
  await captureWithText(page, 'Next working day', 'working-days-due-monday')
})
