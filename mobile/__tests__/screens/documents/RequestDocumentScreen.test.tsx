import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { combineDateAndTime } from '@/utils/dates'

import {
  adviser,
  buildSettlement,
  buyer,
  getDateInDays,
  SETTLEMENT_ID,
  toMember,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { renderApp } from '../../support/renderApp'
import { chooseType } from './fixtures'

const renderRequestForm = async (overrides: Parameters<typeof buildSettlement>[0] = {}) => {
  const app = await renderApp({
    user: adviser,
    settlements: [
      buildSettlement({ role: 'Adviser', permissions: { canRequestDocument: true }, ...overrides }),
    ],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Documents' }],
  })
  await pressButton('Request a document')
  return app
}

const fillForm = async () => {
  await chooseType('Identity')
  await selectRadio('In 3 days')
}

it('creates a document request for the Buyer', async () => {
  const { server } = await renderRequestForm()
  await fillForm()

  await pressButton('Send request')

  await waitFor(() => expect(server.records.tasks).toHaveLength(1))
  expect(server.records.tasks[0]).toMatchObject({
    kind: 'DocumentRequest',
    linkedDocType: 'Identity',
    title: 'Proof of identity',
    assigneeId: buyer.id,
    dueAt: combineDateAndTime(getDateInDays(3), '17:00').toISOString(),
  })
})

it('replaces a suggested title when the type changes', async () => {
  await renderRequestForm()
  await chooseType('Identity')

  await chooseType('Loan offer')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loan offer')
})

it('keeps a typed title when the type changes', async () => {
  await renderRequestForm()
  await userEvent.paste(await screen.findByLabelText('Title'), 'Send your passport')

  await chooseType('Identity')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send your passport')
})

it('names each missing value beside its field', async () => {
  await renderRequestForm()

  await pressButton('Send request')

  expect(await screen.findByText('Choose a type of document')).toBeOnTheScreen()
  expect(screen.getByText('Choose a due date')).toBeOnTheScreen()
})

it('points to the due date beside the button when only that is missing', async () => {
  await renderRequestForm()
  await chooseType('Identity')

  await pressButton('Send request')

  expect(await screen.findByText('Check the due date and time')).toBeOnTheScreen()
})

it('does not warn an Adviser, whom the upload form includes for any type', async () => {
  await renderRequestForm()

  await chooseType('Title deed')

  expect(screen.queryByText(/isn’t normally shared/)).not.toBeOnTheScreen()
})

it('queues the request offline and shows it in the vault', async () => {
  const { setOnline } = await renderRequestForm()
  await fillForm()
  await setOnline(false)

  await pressButton('Send request')

  expect(
    await screen.findByRole('button', {
      name: 'Proof of identity, Will be sent to Erin when you’re online',
    }),
  ).toBeOnTheScreen()
})

it('asks a Buyer who has not joined yet by default', async () => {
  await renderRequestForm({ members: [toMember(adviser, 'Adviser')] })

  expect(await screen.findByRole('radio', { name: 'Buyer' })).toBeChecked()
})
