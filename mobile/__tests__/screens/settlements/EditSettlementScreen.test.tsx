import { act, screen, waitFor } from '@testing-library/react-native'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { getCurrentRoute } from '../../support/renderApp'
import { SERVER_ERROR } from '../../support/failOperation'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from './renderSettlementRoute'

const submitCancellation = async (reason: string) => {
  await pressButton(/^Cancel settlement/)
  await fillField('Reason', reason)
  await pressButton('Cancel settlement')
}

it('saves a new address and keeps the price', async () => {
  const { server } = await renderSettlementRoute('EditSettlement', { price: 385_000_50 })
  await fillField('Property address', '16 Harbour View')

  await pressButton('Save changes')

  await screen.findByText('Settlement updated')
  expect(server.records.settlements).toMatchObject([
    { address: '16 Harbour View', price: 385_000_50 },
  ])
})

it('sends only the changed field', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')
  await fillField('Property address', '16 Harbour View')

  await pressButton('Save changes')

  await screen.findByText('Settlement updated')
  expect(server.listRequests('updateSettlement')[0].body).toEqual({ address: '16 Harbour View' })
})

describe('when the price changes on another device during an edit', () => {
  beforeEach(async () => {
    const { server } = await renderSettlementRoute('EditSettlement')
    await fillField('Property address', '16 Harbour View')

    const { id } = Object.assign(server.records.settlements[0], { price: 390_000_00 })
    await act(async () => server.emitChange('Settlement', { id, settlementId: id }))
    await screen.findByText('Will be saved as €390,000')
  })

  it('keeps the typed address', () => {
    expect(screen.getByLabelText('Property address')).toHaveDisplayValue('16 Harbour View')
  })

  it('still asks before discarding the typed address', async () => {
    await pressButton('Back')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

it('removes the price when its field is emptied', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')
  await fillField(/^Purchase price/, '')

  await pressButton('Save changes')

  await screen.findByText('Settlement updated')
  expect(server.records.settlements).toMatchObject([{ price: null }])
})

it('cancels the settlement with a reason, and closes', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')

  await submitCancellation('The seller withdrew')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'))
  expect(server.records.settlements).toMatchObject([
    { status: 'Cancelled', cancellationReason: 'The seller withdrew' },
  ])
})

it('does not cancel without a reason', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')

  await submitCancellation(' ')

  expect(
    await screen.findByRole('alert', { name: 'Write a few words to continue' }),
  ).toBeOnTheScreen()
  expect(server.listRequests('cancelSettlement')).toEqual([])
})

it('keeps the reason when the cancellation fails', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')
  server.refuseNext('cancelSettlement', 500, SERVER_ERROR)

  await submitCancellation('The seller withdrew')

  await screen.findByText(SERVER_ERROR.message)
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The seller withdrew')
})

it('says who can edit when the user cannot', async () => {
  await renderSettlementRoute('EditSettlement', { permissions: NON_OWNER_PERMISSIONS })

  expect(await screen.findByText(/^Only its owner can/)).toBeOnTheScreen()
})

it('disables saving and cancelling offline', async () => {
  const { setOnline } = await renderSettlementRoute('EditSettlement')
  const saveButton = await screen.findByRole('button', { name: 'Save changes' })

  await setOnline(false)

  expect(saveButton).toBeDisabled()
  expect(screen.getByRole('button', { name: /^Cancel settlement/ })).toBeDisabled()
})

it('saves a holiday region that a search finds', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')
  await pressButton(/^Public holidays/)
  await fillField('Search by country or region', 'scotland')
  await selectRadio('Scotland, United Kingdom')

  await pressButton('Save changes')

  await screen.findByText('Settlement updated')
  expect(server.records.settlements).toMatchObject([{ holidayRegion: 'GB-SCT' }])
})

it('keeps the typed address when the permission to edit ends meanwhile', async () => {
  const { server } = await renderSettlementRoute('EditSettlement')
  await fillField('Property address', '16 Harbour View')

  const changes = { price: 390_000_00, permissions: NON_OWNER_PERMISSIONS }
  const settlement = Object.assign(server.records.settlements[0], changes)
  await act(async () => server.emitChange('Settlement', settlement))
  await screen.findByText('Will be saved as €390,000')

  expect(screen.getByLabelText('Property address')).toHaveDisplayValue('16 Harbour View')
})
