import { screen } from '@testing-library/react-native'

import {
  buildSettlement,
  getDateInDays,
  getStageId,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import {
  NON_OWNER_PERMISSIONS,
  type SettlementOverrides,
} from '../settlements/renderSettlementRoute'

const overdueStages = { PreApproval: { dueDate: getDateInDays(-3), dueAt: getTimeInHours(-72) } }

const renderStages = (overrides?: SettlementOverrides) =>
  renderApp({
    settlements: [buildSettlement(overrides)],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Stages' }],
  })

it('lists the nine stages', async () => {
  await renderStages()

  expect(await screen.findAllByRole('button', { name: /, Pending, / })).toHaveLength(9)
})

it('opens a stage', async () => {
  await renderStages()

  await pressButton(/^Title search/)

  expect(getCurrentRoute()?.params).toMatchObject({ stageId: getStageId('TitleSearch') })
})

it('shows why a stage is blocked', async () => {
  await renderStages({
    stages: { TitleSearch: { status: 'Blocked', blockedReason: 'No map yet' } },
  })

  expect(
    await screen.findByRole('button', { name: 'Title search, Blocked, Lawyer, No map yet' }),
  ).toBeOnTheScreen()
})

it('marks an overdue stage', async () => {
  await renderStages({ stages: overdueStages })

  expect(await screen.findByText('Overdue by 3 days')).toBeOnTheScreen()
})

it('marks no stage of a cancelled settlement as overdue', async () => {
  await renderStages({ status: 'Cancelled', stages: overdueStages })

  await screen.findByText('Read-only, because the settlement is cancelled')
  expect(screen.queryByText(/^Overdue/)).not.toBeOnTheScreen()
})

it('opens Move date', async () => {
  await renderStages()

  await pressButton('Move date')

  expect(getCurrentRoute()?.name).toBe('MoveSettlementDate')
})

it('says who can move the date when the user cannot', async () => {
  await renderStages({ permissions: NON_OWNER_PERMISSIONS })

  expect(await screen.findByText(/^The agent or the settlement’s owner can move/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Move date' })).not.toBeOnTheScreen()
})
