import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { parseDate } from '@/utils/dates'

import { createFakeGateways, type FakeGateways } from '../../../dev/createFakeGateways'
import { getDateInDays } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import { selectRadio } from '../../components/selectionControls'
import { SERVER_ERROR } from '../../support/failOperation'

const renderForm = (gateways = createFakeGateways()) =>
  renderApp({ gateways, settlements: [], route: ['CreateSettlement'] })

const fillRequiredFields = async ({ datePicker }: FakeGateways, targetDate = getDateInDays(35)) => {
  await fillField('Property address', ' 8 Mill Lane, Naas ')
  datePicker.queueDate(parseDate(targetDate))
  await pressButton('Target settlement date')
}

const submitAndWaitForHome = async (buttonName = 'Create settlement') => {
  // The tab navigator's mount timer would fire while the async `act` of `userEvent` is exiting.
  fireEvent.press(await screen.findByRole('button', { name: buttonName }))
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SettlementHome'))
}

it('creates a Buyer’s settlement in the device’s currency and time zone from an address and a date', async () => {
  const gateways = createFakeGateways()
  Object.assign(gateways.device, { currencyCode: 'JPY', timeZone: 'Asia/Tokyo' })
  const { server } = await renderForm(gateways)
  await fillRequiredFields(gateways)

  await submitAndWaitForHome()

  expect(server.listRequests('createSettlement')).toMatchObject([
    {
      body: {
        address: '8 Mill Lane, Naas',
        targetDate: getDateInDays(35),
        price: null,
        currency: 'JPY',
        timeZone: 'Asia/Tokyo',
        role: 'Buyer',
      },
    },
  ])
})

it('saves the chosen price, currency and role', async () => {
  const { server, gateways } = await renderForm()
  await fillRequiredFields(gateways)
  await fillField(/^Purchase price/, '£385,000.50')
  await pressButton(/^Currency/)
  await selectRadio('British pound (GBP)')
  await selectRadio('Lawyer')

  await submitAndWaitForHome()

  expect(server.records.settlements).toMatchObject([
    { price: 385_000_50, currency: 'GBP', role: 'Lawyer' },
  ])
})

it('does not autofill the user’s current address', async () => {
  await renderForm()

  expect(screen.getByLabelText('Property address')).toHaveProp('autoComplete', 'off')
})

it('shows the parsed price before saving', async () => {
  await renderForm()

  await fillField(/^Purchase price/, '385.000,50')

  expect(screen.getByText('Will be saved as €385,000.50')).toBeOnTheScreen()
})

it('refuses an ambiguous price beside the field', async () => {
  const { server, gateways } = await renderForm()
  await fillRequiredFields(gateways)
  await fillField(/^Purchase price/, '385,00')

  await pressButton('Create settlement')

  expect(await screen.findByRole('alert', { name: /more than one amount/ })).toBeOnTheScreen()
  expect(server.records.settlements).toEqual([])
})

it('clears a currency mismatch when the currency is changed to match', async () => {
  await renderForm()
  await fillField(/^Purchase price/, '£385,000')
  await pressButton('Create settlement')
  await screen.findByRole('alert', { name: /isn’t in EUR/ })

  await pressButton(/^Currency/)
  await selectRadio('British pound (GBP)')

  expect(await screen.findByText('Will be saved as £385,000')).toBeOnTheScreen()
})

it('requires an address and a date', async () => {
  await renderForm()

  await pressButton('Create settlement')

  expect(
    await screen.findByRole('alert', { name: 'Enter the property’s address' }),
  ).toBeOnTheScreen()
  expect(screen.getByRole('alert', { name: 'Choose a date' })).toBeOnTheScreen()
})

it('refuses a date in the past', async () => {
  const { gateways } = await renderForm()
  await fillRequiredFields(gateways, getDateInDays(-1))

  await pressButton('Create settlement')

  expect(
    await screen.findByRole('alert', { name: 'Choose today or a later date' }),
  ).toBeOnTheScreen()
})

it('creates the settlement on Retry after a failure', async () => {
  const { server, gateways } = await renderForm()
  await fillRequiredFields(gateways)
  server.refuseNext('createSettlement', 500, SERVER_ERROR)
  await pressButton('Create settlement')

  await submitAndWaitForHome('Retry')

  expect(server.records.settlements).toMatchObject([{ address: '8 Mill Lane, Naas' }])
})

it('asks before discarding typed text', async () => {
  await renderForm()
  await fillField('Property address', '8 Mill Lane')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('cannot be submitted offline', async () => {
  const { setOnline } = await renderForm()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Create settlement' })).toBeDisabled()
})
