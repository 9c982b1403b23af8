import {
  cancelPurchase,
  completeFirstStages,
  createPurchase,
  getDateInDays,
  openFirstSettlement,
  pressButtons,
  test,
  updateStages,
} from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { createPurchaseInProgress, LONG_ADDRESS, SETTLEMENT_URL } from './settlementScenarios'

test('stages', async ({ openApp }) => {
  const page = await openApp((await createPurchaseInProgress()).buyer)
  await openFirstSettlement(page, 'Stages')
  await captureWithText(page, 'Waiting for the boundary map', 'stages')

  await pressButtons(page, 'Finance clearance')
  await captureWithText(page, 'Letter of offer', 'stage-detail')

  await page.getByRole('heading', { name: 'History' }).scrollIntoViewIfNeeded()
  await captureWithText(page, 'History', 'stage-detail-history')

  await pressButtons(page, 'Edit note')
  await captureWithText(page, 'Save note', 'stage-note-sheet')
})

test('stages as a professional', async ({ openApp }) => {
  const purchase = await createPurchaseInProgress()
  const page = await openApp(purchase.agent)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Title search')
  await captureWithText(page, 'Why it is blocked', 'stage-detail-blocked')

  await pressButtons(page, 'Back', 'Offer acceptance')
  await captureWithText(page, 'Reopen stage', 'stage-detail-complete')

  await pressButtons(page, 'Reopen stage')
  await captureWithText(page, 'Reopen Offer acceptance?', 'stage-reopen-dialog')

  await pressButtons(page, 'Cancel', 'Back', 'Inspection', 'Change due date')
  await captureWithText(page, 'Pick a new date', 'stage-due-date-sheet')
})

test('stages of a new settlement', async ({ openApp }) => {
  const page = await openApp((await createPurchase({ address: LONG_ADDRESS })).buyer)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Deposit payment')
  await captureWithText(page, 'Confirm bank details by phone', 'stage-detail-pending')

  await pressButtons(page, 'Mark as complete')
  await captureWithText(page, 'Complete earlier stages first', 'stage-order-dialog')

  await pressButtons(page, 'Open Pre-approval', 'Mark as blocked')
  await page.getByRole('textbox', { name: 'Reason' }).fill('Bank')
  await pressButtons(page, 'Mark as blocked')
  await captureWithText(page, 'Use at least 5 characters', 'stage-block-sheet')
})

test('stage detail before it loads', async ({ openApp }) => {
  const purchase = await createPurchase()
  await updateStages(purchase, { PreApproval: { dueDate: getDateInDays(7) } })
  const page = await openApp(purchase.buyer)
  await page.getByRole('tab', { name: /^My deadlines/ }).click()

  await captureUnloadedStates(
    page,
    'stage-detail',
    SETTLEMENT_URL,
    () => pressButtons(page, 'Pre-approval'),
    'Only part of this is saved',
  )
})

test('stages waiting to sync', async ({ openApp }) => {
  const page = await openApp((await createPurchase()).buyer)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Pre-approval')
  await page.context().setOffline(true)
  await pressButtons(page, 'Start stage')
  await captureWithText(page, 'Will sync', 'stage-detail-waiting-to-sync')

  await pressButtons(page, 'Back$')
  await captureWithText(page, 'Will sync', 'stages-waiting-to-sync')
})

test('release of funds', async ({ openApp }) => {
  const purchase = await createPurchase()
  await completeFirstStages(purchase, 6)
  await updateStages(purchase, {
    Inspection: { status: 'Blocked', blockedReason: 'The seller is abroad' },
    StatementIssued: { status: 'InProgress' },
  })
  const page = await openApp(purchase.buyer)
  await openFirstSettlement(page, 'Stages')
  await pressButtons(page, 'Release of funds', 'Mark as complete')
  await captureWithText(page, 'Have the funds been released?', 'stage-release-dialog')

  await pressButtons(page, 'Not yet')
  await cancelPurchase(purchase)
  await captureWithText(page, 'Read-only', 'stage-detail-read-only')

  await pressButtons(page, 'Back')
  await captureWithText(page, 'Was to settle', 'stages-read-only')
})
