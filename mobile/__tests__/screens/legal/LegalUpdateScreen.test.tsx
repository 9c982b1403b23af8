import { screen, waitFor } from '@testing-library/react-native'

import { LEGAL_VERSION } from '@/config/legal'

import { buyer } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const HEADING = 'Our terms and notices have changed'

const renderWithAcceptedVersion = (acceptedLegalVersion: string) =>
  renderApp({ users: [{ ...buyer, acceptedLegalVersion }] })

const acceptUpdate = async () => {
  await screen.findByText(HEADING)
  await pressButton('Accept and continue')
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'))
}

it('opens for a user who accepted earlier texts', async () => {
  await renderWithAcceptedVersion('2027-01-08')

  expect(await screen.findByText(HEADING)).toBeOnTheScreen()
})

it.each([LEGAL_VERSION, '2030-01-01'])(
  'stays closed for a user who accepted %s',
  async (version) => {
    await renderWithAcceptedVersion(version)

    await screen.findByText('14 Harbour View')

    expect(getCurrentRoute()?.name).toBe('Home')
  },
)

it('records the acceptance of the bundled version', async () => {
  const { server } = await renderWithAcceptedVersion('2027-01-08')

  await acceptUpdate()

  expect(server.records.users[0]?.acceptedLegalVersion).toBe(LEGAL_VERSION)
})

it('stays closed at the launch after an acceptance', async () => {
  const { restartApp } = await renderWithAcceptedVersion('2027-01-08')
  await acceptUpdate()

  await restartApp()
  await screen.findByText('14 Harbour View')

  expect(getCurrentRoute()?.name).toBe('Home')
})
