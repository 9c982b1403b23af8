import { screen } from '@testing-library/react-native'

import { buildSettlement, getTimeInHours } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderStage } from '../stages/renderStage'
import { renderSettlementRoute } from './renderSettlementRoute'

const renderSettledHome = () =>
  renderSettlementRoute('Settlement', {
    status: 'Settled',
    settledDate: '2027-01-05',
    stages: { FundsReleased: { status: 'Complete', completedAt: getTimeInHours(0) } },
    permissions: { canReschedule: false, canCorrectSettledDate: true },
  })

const renderLateRelease = () =>
  renderStage('FundsReleased', {
    targetDate: '2027-01-05',
    stages: Object.fromEntries(
      buildSettlement().stages.map(({ key }) => [key, { status: 'InProgress' }]),
    ),
  })

it('shows the day of settlement, and not the day on which it was recorded', async () => {
  await renderSettledHome()

  expect(await screen.findAllByText(/Jan 5|5 Jan/)).not.toHaveLength(0)
  expect(screen.queryByText('It’s key day!')).toBeNull()
})

it('corrects the day of settlement', async () => {
  const { gateways, server } = await renderSettledHome()
  gateways.datePicker.queueDate(new Date('2027-01-06T00:00'))

  await pressButton('Change settlement date')

  expect(await screen.findByText(/^Recorded as settled on Wed/)).toBeOnTheScreen()
  expect(server.records.settlements).toMatchObject([{ settledDate: '2027-01-06' }])
})

it('says that a late release of funds keeps the settlement date', async () => {
  await renderLateRelease()

  await pressButton('Mark as complete')

  expect(screen.getByText(/The settlement date stays Tue/)).toBeOnTheScreen()
})
