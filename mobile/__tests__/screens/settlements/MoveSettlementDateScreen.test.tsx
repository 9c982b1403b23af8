import { screen } from '@testing-library/react-native'

import type { RescheduleItem } from '@/types/api'
import { parseDate } from '@/utils/dates'

import { agent, createId, getTimeInHours } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { pressCheckbox } from '../../components/selectionControls'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from './renderSettlementRoute'

const CURRENT_DATE = '2090-02-10'
const NEXT_FRIDAY = '2090-02-17'
const NEXT_SATURDAY = '2090-02-18'

const stageItem: RescheduleItem = {
  id: createId(),
  kind: 'Stage',
  title: 'Title search',
  dueAt: '2090-01-13T17:00:00Z',
  newDueAt: '2090-01-20T17:00:00Z',
  dueDate: '2090-01-13',
  newDueDate: '2090-01-20',
  isWeekend: false,
  dueRule: null,
}
const taskItem: RescheduleItem = {
  ...stageItem,
  id: createId(),
  kind: 'Task',
  title: 'Loan offer expires',
}

const renderWithNewDate = async (newDate = NEXT_FRIDAY, items = [stageItem, taskItem]) => {
  const app = await renderSettlementRoute(
    'MoveSettlementDate',
    { targetDate: CURRENT_DATE },
    { reschedulePreview: { dayOffset: 7, items } },
  )
  app.gateways.datePicker.queueDate(parseDate(newDate))
  await pressButton('New settlement date')
  return app
}

const submitMove = async () => {
  await screen.findByText(/^Ticked deadlines move/)
  await pressButton('Continue')
  await fillField('Reason', 'The seller needs a week')
  await pressButton('Move settlement date')
}

it('lists each deadline with its old and new date', async () => {
  await renderWithNewDate()

  expect(await screen.findByText('Fri Jan 13, 2090 → Fri Jan 20, 2090')).toBeOnTheScreen()
})

it.each([
  ['Falls on a weekend', { newDueDate: '2090-01-14' }],
  [/^After the settlement date/, { newDueDate: '2091-01-19' }],
  ['Would already be overdue', { newDueAt: getTimeInHours(-1) }],
])('flags a deadline with "%s"', async (warning, fields) => {
  await renderWithNewDate(NEXT_FRIDAY, [{ ...stageItem, ...fields }])

  expect(await screen.findByText(warning)).toBeOnTheScreen()
})

it('warns of a settlement date on a weekend', async () => {
  await renderWithNewDate(NEXT_SATURDAY)

  expect(await screen.findByText(/^Banks usually release funds/)).toBeOnTheScreen()
})

it('moves the date with its stages, but not its tasks, by default', async () => {
  const { server } = await renderWithNewDate()

  await submitMove()

  await screen.findByText(/^Settlement moved to/)
  expect(server.listRequests('rescheduleSettlement')[0]?.body).toEqual({
    targetDate: NEXT_FRIDAY,
    expectedTargetDate: CURRENT_DATE,
    deadlineIds: [stageItem.id],
    expectedDeadlines: [{ id: stageItem.id, dueAt: stageItem.dueAt }],
    reason: 'The seller needs a week',
  })
})

it.each([
  ['Task', 'SettlementDate', true],
  ['Stage', 'ContractDate', false],
] as const)(
  'starts a %s that is counted from the %s as ticked: %s',
  async (kind, anchor, checked) => {
    const dueRule = { anchor, offset: -5, unit: 'WorkingDays' } as const

    await renderWithNewDate(NEXT_FRIDAY, [{ ...stageItem, kind, dueRule }])

    expect(await screen.findByRole('checkbox', { checked })).toBeOnTheScreen()
  },
)

it('says that a deadline stays if its recounted date is the same', async () => {
  const dueRule = { anchor: 'SettlementDate', offset: 5, unit: 'WorkingDays' } as const
  const { dueAt: newDueAt, dueDate: newDueDate } = stageItem

  await renderWithNewDate(NEXT_SATURDAY, [{ ...stageItem, dueRule, newDueAt, newDueDate }])

  expect(await screen.findByText('Stays on Fri Jan 13, 2090')).toBeOnTheScreen()
})

it('shows no new date on an unticked row', async () => {
  await renderWithNewDate()

  await pressCheckbox(/^Title search/)

  expect(screen.getByLabelText('Title search, Stays on Fri Jan 13, 2090')).toBeOnTheScreen()
})

it('tells a professional that hidden deadlines may exist', async () => {
  const { gateways } = await renderSettlementRoute(
    'MoveSettlementDate',
    { role: 'Agent' },
    { user: agent },
  )
  gateways.datePicker.queueDate(parseDate(NEXT_FRIDAY))

  await pressButton('New settlement date')

  expect(await screen.findByText(/^Any private deadlines that you can’t see/)).toBeOnTheScreen()
})

it('moves only the ticked deadlines', async () => {
  const { server } = await renderWithNewDate()
  await pressCheckbox(/^Title search/)
  await pressButton('Tick all tasks')

  await submitMove()

  await screen.findByText(/^Settlement moved to/)
  expect(server.listRequests('rescheduleSettlement')).toMatchObject([
    { body: { deadlineIds: [taskItem.id] } },
  ])
})

it('refuses the current date beside the field', async () => {
  await renderWithNewDate(CURRENT_DATE)

  expect(
    await screen.findByRole('alert', { name: 'This is already the settlement date' }),
  ).toBeOnTheScreen()
})

it('shows a conflict and keeps the reason', async () => {
  const { server } = await renderWithNewDate()
  const message = 'Someone else changed this first.'
  server.refuseNext('rescheduleSettlement', 409, { code: 'EDIT_CONFLICT', message })

  await submitMove()

  await screen.findByText('Not moved: a date just changed')
  await pressButton('Continue')
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('The seller needs a week')
})

it('says who can move the date when the user cannot', async () => {
  await renderSettlementRoute('MoveSettlementDate', { permissions: NON_OWNER_PERMISSIONS })

  expect(await screen.findByText(/^The agent or the settlement’s owner can/)).toBeOnTheScreen()
})

it('cannot be continued offline', async () => {
  const { setOnline } = await renderWithNewDate()
  await screen.findByText('Title search')

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
})

it('says why a date chosen offline has no preview', async () => {
  const { gateways, setOnline } = await renderWithNewDate()
  await setOnline(false)
  gateways.datePicker.queueDate(parseDate(NEXT_SATURDAY))

  await pressButton(/^New settlement date/)

  expect(await screen.findByText(/^The deadlines that can move will show/)).toBeOnTheScreen()
})
