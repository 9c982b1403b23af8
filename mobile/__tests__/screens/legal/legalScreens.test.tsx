import { screen } from '@testing-library/react-native'

import { createFakeGateways } from '../../../dev/createFakeGateways'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const operator = { name: 'Harbour Homes Ltd', email: 'data@harbour.example' }

const renderSignedOutHub = () =>
  renderApp({ user: null, gateways: { ...createFakeGateways(), operator }, route: ['LegalHub'] })

describe.each(['Terms of use', 'Privacy notice', 'Cookie notice'])('%s', (title) => {
  beforeEach(async () => {
    await renderSignedOutHub()
    await pressButton(new RegExp(`^${title}`))
    await screen.findByRole('heading', { name: title })
  })

  it('names the configured operator and contact', () => {
    expect(screen.getByText(/Harbour Homes Ltd.*data@harbour\.example/)).toBeOnTheScreen()
  })

  it('shows its version', () => {
    expect(screen.getByText(/^Version (of |\d \()\w+ \d+, \d{4}/)).toBeOnTheScreen()
  })

  it('shows no markup or unfilled placeholder', () => {
    expect(screen.queryAllByText(/\*\*|^[#-] |%\{|undefined/)).toHaveLength(0)
  })
})

it('copies the operator’s email address', async () => {
  const { gateways } = await renderSignedOutHub()

  await pressButton('Copy email address')

  expect(gateways.device.copiedTexts).toEqual([operator.email])
})

it('omits the Privacy centre while signed out', async () => {
  await renderSignedOutHub()

  expect(screen.queryByRole('button', { name: /^Privacy centre/ })).not.toBeOnTheScreen()
})

it('links to the Privacy centre while signed in', async () => {
  await renderApp({ route: ['LegalHub'] })

  await pressButton(/^Privacy centre/)

  expect(getCurrentRoute()?.name).toBe('PrivacyCentre')
})
