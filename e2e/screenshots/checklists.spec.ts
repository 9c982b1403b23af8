import { pickContractDate, TARGET_DATE } from '../flows/checklists'
import { selectTab } from '../flows/navigation'
import {
  addMember,
  createPurchase,
  createTask,
  getDateInDays,
  getTimestampInHours,
  getVisibleText,
  NEXT_YEAR,
  openFirstSettlement,
  pickDateOrTime,
  pressButtons,
  sendRequest,
  test,
} from '../support'
import { captureUnloadedStates, captureWithText } from './captureStates'
import { markAllRead, waitForToastToHide } from './documentScenarios'

const createIrishPurchase = (targetDate = TARGET_DATE) =>
  createPurchase({ role: 'Lawyer', holidayRegion: 'IE', targetDate })

test('adding the starter', async ({ openApp }) => {
  const page = await openApp((await createIrishPurchase()).buyer)
  await openFirstSettlement(page)
  await captureWithText(page, 'Set every deadline at once', 'checklist-offer-home')

  await selectTab(page, 'Tasks')
  await captureWithText(page, 'Add what needs doing', 'checklist-offer-tasks')

  await pressButtons(page, 'Add checklist')
  await captureWithText(page, 'Choose the contract date', 'checklist-no-date')

  await pickContractDate(page)
  await page.getByRole('checkbox', { name: 'Proof of address' }).click()
  await captureWithText(page, 'Left out', 'checklist-preview')

  await pressButtons(page, 'Edit Photo ID')
  await captureWithText(page, 'Edit item', 'checklist-edit-item')

  await pressButtons(page, 'Done', 'Add 24 deadlines')
  await captureWithText(page, 'For the Buyer, once joined', 'checklist-added')

  await pressButtons(page, 'Photo ID')
  await captureWithText(page, 'You requested a document', 'checklist-vacant-request')

  await pressButtons(page, 'Back')
  await captureWithText(page, 'Proof of deposit', 'checklist-offer-task-list')

  await pressButtons(page, 'New task')
  await page.getByRole('radio', { name: 'Buyer', exact: true }).click()
  await captureWithText(page, 'Until then it stays with you', 'checklist-vacant-form')

  await pressButtons(page, 'Back', 'Discard')
  await selectTab(page, 'Stages')
  await pressButtons(page, 'Move')
  await pickDateOrTime(
    page.getByRole('button', { name: 'New settlement date' }),
    `${NEXT_YEAR}-03-22`,
  )
  await captureWithText(page, 'Stays on', 'checklist-move-date')
})

test('a saved checklist of 100 items', async ({ openApp }) => {
  const { buyer: owner, settlement } = await createIrishPurchase(getDateInDays(3))
  await addMember(owner, settlement, 'Agent', 'Jack O’Neill')
  await sendRequest(owner, 'POST', '/notifications/read', { all: true })
  const { title } = await createTask(owner, settlement)
  const items = [
    { title: 'Gift letter', offset: 1 },
    { title, offset: 11 },
    { title: 'Title search', kind: 'StageDate', stageKey: 'TitleSearch', offset: 12 },
    {
      title: 'Check the source of funds, and of any gift, against the statements',
      offset: 14,
      role: 'Lawyer',
      isPrivate: true,
    },
    ...Array.from({ length: 96 }, (_, index) => ({
      title: `Item ${index + 5}`,
      offset: index + 15,
    })),
  ].map((item) => ({
    kind: 'General',
    role: 'Buyer',
    anchor: 'ContractDate',
    unit: 'CalendarDays',
    ...item,
  }))
  await sendRequest(owner, 'POST', '/me/checklists', { name: 'My purchase', items })
  const page = await openApp(owner)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Add checklist')
  await pickContractDate(page, getDateInDays(-10))
  await captureWithText(page, 'Already in this settlement', 'checklist-left-out')

  await pressButtons(page, 'Checklist, ')
  await captureWithText(page, 'Saved by you', 'checklist-picker')

  const conflict = {
    status: 409,
    json: { code: 'EDIT_CONFLICT', message: 'Someone else changed this first.' },
  }
  await page.route('**/checklist', (route) => route.fulfill(conflict))
  await pressButtons(page, 'Close', 'Add 97 deadlines')
  await captureWithText(page, 'Not added', 'checklist-conflict')

  const deleteButton = getVisibleText(page, 'Delete this checklist')
  while (await getVisibleText(page, 'Item 100').isHidden())
    await deleteButton.scrollIntoViewIfNeeded()
  await deleteButton.scrollIntoViewIfNeeded()
  await captureWithText(page, 'Item 100', 'checklist-end')

  await pressButtons(page, 'Save as my checklist')
  await captureWithText(page, 'Replaces your checklist', 'checklist-save')

  await pressButtons(page, 'Close', 'Delete this checklist')
  await captureWithText(page, 'stay in their settlements', 'checklist-delete')
})

test('deadlines of a vacant role', async ({ openApp }) => {
  const { buyer: lawyer, settlement } = await createIrishPurchase()
  await createTask(lawyer, settlement, {
    title: 'Proof of deposit',
    kind: 'DocumentRequest',
    linkedDocType: 'DepositProof',
    vacantRole: 'Buyer',
    dueAt: getTimestampInHours(20),
  })
  const page = await openApp(lawyer)
  await openFirstSettlement(page)
  await waitForToastToHide(page)
  await captureWithText(page, 'Until then it stays with you', 'vacant-role-next-step')

  await selectTab(page, 'Documents')
  await captureWithText(page, 'Proof of deposit', 'vacant-role-vault')

  await pressButtons(page, 'Back')
  await page.getByRole('tab', { name: /^My deadlines/ }).click()
  await pressButtons(page, 'Not now')
  await captureWithText(page, 'once joined', 'vacant-role-deadlines')
})

test('results of adding', async ({ openApp }) => {
  const { buyer: lawyer, settlement } = await createIrishPurchase()
  const buyer = await addMember(lawyer, settlement, 'Buyer', 'Daniel Okafor')
  const agent = await addMember(lawyer, settlement, 'Agent', 'Jack O’Neill')
  await markAllRead(lawyer)
  const page = await openApp(lawyer)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, 'Add checklist')
  await pickContractDate(page)
  const addButton = page.getByRole('button', { name: /^Add \d+ deadlines/ })
  const refusal = { status: 409, json: { code: 'ALREADY_SAVED', message: 'Already saved.' } }
  await page.route('**/checklist', (route) => route.fulfill(refusal), { times: 1 })
  await addButton.click()
  await captureWithText(page, 'Your first attempt was added', 'checklist-already-saved')

  await page.route('**/checklist', async (route) => {
    await createTask(lawyer, settlement, { title: 'Survey report', assigneeId: buyer.id })
    await route.continue()
  })
  await addButton.click()
  await captureWithText(page, 'was left out', 'checklist-left-out-toast')

  const buyerPage = await openApp(buyer)
  await pressButtons(buyerPage, 'Notifications')
  await captureWithText(buyerPage, 'added a checklist', 'checklist-inbox')

  await sendRequest(agent, 'POST', `/settlements/${settlement.id}/reschedule`, {
    targetDate: `${NEXT_YEAR}-03-22`,
    reason: 'Lender delay',
    deadlineIds: [],
  })
  await captureWithText(page, 'View', 'checklist-private-toast')

  await pressButtons(page, 'Notifications')
  await captureWithText(page, 'check your private deadlines', 'checklist-private-inbox')
})

test('a new item', async ({ openApp }) => {
  const page = await openApp((await createPurchase({ targetDate: TARGET_DATE })).buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Add checklist')
  await pickContractDate(page)
  await getVisibleText(page, 'Save as my checklist').scrollIntoViewIfNeeded()
  await captureWithText(page, 'From settlement day', 'checklist-buyer')

  await page.getByRole('button', { name: 'Add item' }).first().click()
  await pressButtons(page, 'Done')
  await captureWithText(page, 'Counted in', 'checklist-new-item')

  await page.getByRole('radio', { name: 'Stage date' }).click()
  await pressButtons(page, 'Done')
  await captureWithText(page, 'Choose a stage', 'checklist-new-stage-date')
})

test('unloaded preview', async ({ openApp }) => {
  const page = await openApp((await createIrishPurchase()).buyer)
  await openFirstSettlement(page)
  await pressButtons(page, 'Add checklist')

  await captureUnloadedStates(
    page,
    'checklist',
    /checklist-preview/,
    () => pickDateOrTime(page.getByRole('button', { name: 'Contract date' }), getDateInDays(0)),
    'The dates will show',
  )
})
