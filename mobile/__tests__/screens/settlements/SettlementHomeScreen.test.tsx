import { screen, waitFor } from '@testing-library/react-native'

import { parseDate } from '@/utils/dates'

import {
  buildDeadline,
  buildSettlement,
  buildTask,
  buyer,
  getDateInDays,
  getStageId,
  getTimeInHours,
  lawyer,
  toMember,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from './renderSettlementRoute'

const cancellation = { status: 'Cancelled', cancellationReason: 'The seller withdrew' } as const

it('shows the days to go and the progress', async () => {
  await renderSettlementRoute('Settlement', { progress: 33 })

  expect(await screen.findByText('35 days')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 })
})

it('opens the first stage that is not Complete', async () => {
  await renderSettlementRoute('Settlement', { stages: { PreApproval: { status: 'Complete' } } })

  await pressButton(/^Now: Offer acceptance, with Jack/)

  expect(getCurrentRoute()?.params).toMatchObject({ stageId: getStageId('OfferAccepted') })
})

it('opens Stages from the stepper', async () => {
  await renderSettlementRoute('Settlement')

  await pressButton('All stages, 0 of 9 complete')

  expect(getCurrentRoute()?.name).toBe('Stages')
})

it('counts the blocked stages in the stepper’s label', async () => {
  await renderSettlementRoute('Settlement', { stages: { TitleSearch: { status: 'Blocked' } } })

  expect(
    await screen.findByRole('button', { name: 'All stages, 0 of 9 complete, 1 blocked' }),
  ).toBeOnTheScreen()
})

it('sets the current stage’s missing date from its prompt', async () => {
  const { server, gateways } = await renderSettlementRoute('Settlement')
  const dueDate = getDateInDays(7)
  gateways.datePicker.queueDate(parseDate(dueDate))

  await pressButton(/^Set a due date/)

  await waitFor(() => expect(server.records.settlements[0]?.stages[0]?.dueDate).toBe(dueDate))
})

it('starts an invite for the current stage’s vacant role from its prompt', async () => {
  await renderSettlementRoute('Settlement', {
    members: [toMember(buyer, 'Buyer')],
    stages: { PreApproval: { status: 'Complete' } },
  })

  await pressButton(/^Invite the agent/)

  expect(await screen.findByRole('radio', { name: 'Agent' })).toBeChecked()
})

it('shows no prompt to a member who cannot act on it', async () => {
  await renderSettlementRoute('Settlement', {
    members: [toMember(buyer, 'Buyer')],
    permissions: NON_OWNER_PERMISSIONS,
    stages: { PreApproval: { permissions: { canEdit: false, canSetDueDate: false } } },
  })

  await screen.findByText('35 days')
  expect(screen.queryByText('Keep things moving')).not.toBeOnTheScreen()
})

it('lists the three earliest open tasks, with a link to all of them', async () => {
  const tasks = [1, 2, 3, 4].map((dayCount) =>
    buildTask({
      title: `Task ${dayCount}`,
      assignee: toPerson(lawyer),
      dueAt: getTimeInHours(dayCount * 24),
    }),
  )

  await renderSettlementRoute('Settlement', {}, { tasks })

  expect(await screen.findByRole('button', { name: 'All tasks' })).toBeOnTheScreen()
  expect(screen.getAllByText(/^Task [123]$/)).toHaveLength(3)
  expect(screen.queryByText('Task 4')).not.toBeOnTheScreen()
})

const stageDeadline = buildDeadline()
const datedSettlement = buildSettlement({
  stages: { DepositPaid: { dueDate: stageDeadline.dueDate, dueAt: stageDeadline.dueAt } },
})

it.each([
  ['task', { tasks: [buildTask()] }],
  ['dated stage', { deadlines: [stageDeadline], settlements: [datedSettlement] }],
])('offers device alerts to a user with an open %s', async (_description, records) => {
  await renderSettlementRoute('Settlement', {}, records)

  expect(await screen.findByRole('button', { name: 'Turn on alerts' })).toBeOnTheScreen()
})

it('stops offering device alerts when only the settlement date is left', async () => {
  const records = { tasks: [buildTask()], deadlines: [buildDeadline({ kind: 'Settlement' })] }
  await renderSettlementRoute('Settlement', {}, records)
  const acceptButton = await screen.findByRole('button', { name: 'Turn on alerts' })

  await pressButton('Mark as done')

  await waitFor(() => expect(acceptButton).not.toBeOnTheScreen())
})

it('starts an invite for any vacant role from the members card', async () => {
  await renderSettlementRoute('Settlement', { members: [toMember(buyer, 'Buyer')] })

  await pressButton('Invite, Lawyer')

  expect(await screen.findByRole('radio', { name: 'Lawyer' })).toBeChecked()
})

it('opens Members', async () => {
  await renderSettlementRoute('Settlement')

  await pressButton('Manage')

  expect(getCurrentRoute()?.name).toBe('Members')
})

it('shows the key day heading on the day that the funds are released', async () => {
  await renderSettlementRoute('Settlement', {
    status: 'Settled',
    settledDate: '2027-01-08',
    stages: { FundsReleased: { status: 'Complete', completedAt: getTimeInHours(0) } },
  })

  expect(await screen.findByRole('heading', { name: 'It’s key day!' })).toBeOnTheScreen()
})

it('says why a cancelled settlement is read-only, and who can reactivate it', async () => {
  await renderSettlementRoute('Settlement', cancellation, { user: lawyer })

  expect(await screen.findByText('The seller withdrew')).toBeOnTheScreen()
  expect(screen.getByText('Erin can reactivate it.')).toBeOnTheScreen()
})

it('reactivates a cancelled settlement after confirmation', async () => {
  await renderSettlementRoute('Settlement', {
    ...cancellation,
    permissions: { canReactivate: true },
  })

  await pressButton('Reactivate settlement')
  await pressButton('Reactivate')

  expect(await screen.findByText('35 days')).toBeOnTheScreen()
})

it('shows no target date beside the price of a cancelled settlement', async () => {
  await renderSettlementRoute('Settlement', cancellation)

  await screen.findByText('This purchase is')
  expect(screen.queryByText(/ · €385,000$/)).not.toBeOnTheScreen()
})
