import { screen } from '@testing-library/react-native'

import {
  buildNotification,
  buildSettlement,
  buildTask,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { advanceClock } from '../support/deviceState'
import { navigateTo, renderApp } from '../support/renderApp'

/** Goes offline with the lists saved, and no settlement opened. */
const renderOffline = async (records: Parameters<typeof renderApp>[0]) => {
  const { setOnline } = await renderApp(records)
  await advanceClock(2000)
  await setOnline(false)
}

it('opens Members with the notifications about them', async () => {
  const summary = 'Priya joined as Lawyer'
  await renderOffline({
    notifications: [
      buildNotification({
        type: 'MemberJoined',
        refKind: 'Member',
        refId: SETTLEMENT_ID,
        title: null,
        summary,
      }),
    ],
  })

  await navigateTo('Members', { settlementId: SETTLEMENT_ID })

  expect(await screen.findByText('Only part of this is saved on this phone')).toBeOnTheScreen()
  expect(screen.getByText(summary)).toBeOnTheScreen()
})

it('lists a deadline under its day', async () => {
  await renderOffline({ tasks: [buildTask({ dueAt: '2027-01-20T12:00:00.000Z' })] })

  await navigateTo('Settlement', { settlementId: SETTLEMENT_ID })

  expect(await screen.findByRole('heading', { name: 'Wed Jan 20' })).toBeOnTheScreen()
})

it('shows the date on which a settled purchase settled', async () => {
  await renderOffline({
    settlements: [
      buildSettlement({ status: 'Settled', targetDate: '2027-01-29', settledDate: '2027-01-04' }),
    ],
  })

  await navigateTo('Settlement', { settlementId: SETTLEMENT_ID })

  expect(await screen.findByText(/Mon Jan 4/)).toBeOnTheScreen()
})
