import { screen, waitFor } from '@testing-library/react-native'

import type { Consent } from '@/types/api'

import { buyer } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp'

const buildConsent = (overrides: Partial<Consent>): Consent => ({
  kind: 'Terms',
  version: '2026-11-02',
  acceptedAt: '2026-12-01T12:00:00',
  withdrawnAt: null,
  ...overrides,
})

const renderWithAlertConsent = () => {
  const user = { ...buyer, pushOptIn: true }
  const consents = [buildConsent({ kind: 'DeviceAlerts' })]
  return renderApp({ user, users: [user], consents, route: ['PrivacyCentre'] })
}

it('shows the accepted version and the date of a consent', async () => {
  await renderApp({ consents: [buildConsent({ kind: 'Terms' })], route: ['PrivacyCentre'] })

  expect(
    await screen.findByRole('button', {
      name: /^Terms of use, Version of Nov 2, 2026, Accepted Dec 1, 2026/,
    }),
  ).toBeOnTheScreen()
})

it('shows the newest of several device alert consents', async () => {
  const consents = [
    buildConsent({ kind: 'DeviceAlerts', withdrawnAt: '2026-12-20T12:00:00' }),
    buildConsent({ kind: 'DeviceAlerts', withdrawnAt: '2026-12-05T12:00:00' }),
  ]

  await renderApp({ consents, route: ['PrivacyCentre'] })

  expect(await screen.findByText(/^Withdrawn/)).toHaveTextContent(/Dec 20, 2026/)
})

it('withdraws the device alert consent', async () => {
  const { server } = await renderWithAlertConsent()

  await pressButton('Withdraw consent')
  await pressButton('Stop alerts')

  await waitFor(() => expect(server.records.users[0].pushOptIn).toBe(false))
  expect(screen.queryByRole('button', { name: 'Withdraw consent' })).not.toBeOnTheScreen()
})

it('keeps the device alert consent when the confirmation is cancelled', async () => {
  const { server } = await renderWithAlertConsent()

  await pressButton('Withdraw consent')
  await pressButton('Keep alerts')

  expect(server.listRequests('updateUser')).toEqual([])
})

it('links to Notification settings while device alerts are off', async () => {
  await renderApp({ route: ['PrivacyCentre'] })

  await pressButton('Phone alerts, Not turned on')

  expect(getCurrentRoute()?.name).toBe('NotificationSettings')
})

it('reloads the consents after a failure', async () => {
  const { server } = await renderApp({ consents: [buildConsent({ kind: 'Terms' })] })
  server.refuseNext('listConsents', 400, { code: 'INVALID_INPUT', message: 'Invalid request.' })
  await navigateTo('PrivacyCentre')

  await pressButton('Retry')

  expect(await screen.findByRole('button', { name: /^Terms of use/ })).toBeOnTheScreen()
})

it('passes the export to the share sheet as a JSON file', async () => {
  const { gateways } = await renderApp({ route: ['PrivacyCentre'] })

  await pressButton('Export my data')

  await waitFor(() => expect(gateways.files.sharedFiles).toHaveLength(1))
  const { mimeType, bytes } = gateways.files.sharedFiles[0]
  expect(mimeType).toBe('application/json')
  expect(JSON.parse(Buffer.from(bytes).toString())).toMatchObject({ user: buyer })
})

it('retries a failed export from the toast', async () => {
  const { server, gateways } = await renderApp({ route: ['PrivacyCentre'] })
  server.timeOutNext('exportUserData')
  await pressButton('Export my data')

  await pressButton('Retry')

  await waitFor(() => expect(gateways.files.sharedFiles).toHaveLength(1))
})

it('says how long to wait after too many exports', async () => {
  const { server } = await renderApp({ route: ['PrivacyCentre'] })
  const message = 'Too many data exports. Try again in 12 minutes.'
  server.refuseNext('exportUserData', 429, { code: 'RATE_LIMITED', message })

  await pressButton('Export my data')

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

it('disables the export while offline', async () => {
  const { setOnline } = await renderApp({ route: ['PrivacyCentre'] })

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Export my data' })).toBeDisabled()
})
