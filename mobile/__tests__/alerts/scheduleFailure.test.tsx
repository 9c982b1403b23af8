import { screen } from '@testing-library/react-native'

import { getTimeInHours, SETTLEMENT_ID } from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from './builders'
import { flushAlerts, renderLiveApp } from './liveApp'

const BANNER_TITLE = 'Deadline alerts aren’t set'

const renderWithFailure = async () => {
  const { push, server } = await renderLiveApp(buildConsentOptions('granted', true))
  const scheduleSpy = jest.spyOn(push, 'schedule').mockRejectedValue(new Error('Scheduling failed'))

  server.records.scheduledAlerts = [toScheduledAlert([buildDeadlineAlert()], getTimeInHours(5))]
  server.emitChange('Settlement', { id: SETTLEMENT_ID })
  await flushAlerts()
  return { push, scheduleSpy }
}

it('tells the user when the device refuses an alert', async () => {
  await renderWithFailure()

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen()
})

it('schedules the alert and removes the banner on Retry', async () => {
  const { push, scheduleSpy } = await renderWithFailure()
  scheduleSpy.mockRestore()

  await pressButton('Retry')
  await flushAlerts()

  expect(push.scheduledAlerts).toHaveLength(1)
  expect(screen.queryByText(BANNER_TITLE)).toBeNull()
})
