import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from '../../alerts/builders'
import { pressButton } from '../../components/pressButton'
import { failOperation } from '../../support/failOperation'
import { renderApp } from '../../support/renderApp'
import type { DeviceOptions } from '../../support/testDevice'

const renderSettings = (options?: DeviceOptions) =>
  renderApp({
    scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    ...options,
    route: ['NotificationSettings'],
  })

const findSwitch = (title: string) =>
  screen.findByRole('switch', { name: new RegExp(`^${title},`) })
const toggleSwitch = async (title: string) => userEvent.press(await findSwitch(title))

it.each([
  ['Stage changes', { notifPrefs: { StageChange: false } }],
  ['Deadlines and updates', { emailOptIn: false }],
  ['Phone alerts', { pushOptIn: true }],
])('saves the %s switch', async (title, expectedBody) => {
  const { server } = await renderSettings()

  await toggleSwitch(title)

  await waitFor(() =>
    expect(server.listRequests('updateUser').map(({ body }) => body)).toEqual([expectedBody]),
  )
})

it.each(['Phone alerts', 'Deadlines'])(
  'cancels scheduled alerts when %s is turned off',
  async (title) => {
    const { gateways } = await renderSettings(buildConsentOptions('granted', true))
    await waitFor(() => expect(gateways.push.scheduledAlerts).toHaveLength(1))

    await toggleSwitch(title)

    await waitFor(() => expect(gateways.push.scheduledAlerts).toEqual([]))
  },
)

it('restores a switch and offers Retry when saving fails', async () => {
  const { server } = await renderSettings()
  failOperation(server, 'updateUser')

  await toggleSwitch('Queries')

  await screen.findByRole('button', { name: 'Retry' })
  expect(await screen.findByRole('switch', { name: /^Queries/, checked: true })).toBeVisible()
})

it('records no opt-in when the system prompt is refused', async () => {
  const { server, gateways } = await renderSettings()
  gateways.push.promptResult = 'denied'

  await toggleSwitch('Phone alerts')

  expect(await screen.findByText('Blocked in your device settings')).toBeVisible()
  expect(server.listRequests('updateUser')).toEqual([])
})

it('links to the device settings while the permission is denied', async () => {
  const { gateways } = await renderSettings(buildConsentOptions('denied', false))
  await screen.findByText('Notifications are off on this phone')

  await pressButton('Open device settings')

  expect(gateways.device.openSettingsCount).toBe(1)
})

it('warns of late alerts on Android only', async () => {
  await renderSettings()

  expect(screen.queryAllByText(/can arrive a little late/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  )
})

it('disables the switches offline and says why', async () => {
  const { setOnline } = await renderSettings()

  await setOnline(false)

  expect(await findSwitch('Queries')).toBeDisabled()
  expect(screen.getByText('You can change these when you’re back online.')).toBeVisible()
})
