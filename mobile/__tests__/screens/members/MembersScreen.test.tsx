import { screen, waitFor } from '@testing-library/react-native'

import { adviser, lawyer } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { SERVER_ERROR } from '../../support/failOperation'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from '../settlements/renderSettlementRoute'

const renderAsLawyer = () =>
  renderSettlementRoute(
    'Members',
    { role: 'Lawyer', permissions: NON_OWNER_PERMISSIONS },
    { user: lawyer },
  )

const openRevokeConfirmation = async () => {
  await pressButton('Options for Tom Keane')
  await pressButton(/^Revoke access/)
}

it('revokes a member after confirmation', async () => {
  await renderSettlementRoute('Members')
  await openRevokeConfirmation()

  await pressButton('Revoke access')

  expect(await screen.findByText('Tom Keane no longer has access')).toBeOnTheScreen()
  await waitFor(() => expect(screen.queryByText('Tom Keane')).not.toBeOnTheScreen())
})

it('keeps a member when the confirmation is dismissed', async () => {
  const { server } = await renderSettlementRoute('Members')
  await openRevokeConfirmation()

  await pressButton('Close')

  expect(server.listRequests('removeMember')).toEqual([])
})

it('offers Retry and keeps the confirmation open when revoking fails', async () => {
  const { server } = await renderSettlementRoute('Members')
  server.refuseNext('removeMember', 500, SERVER_ERROR)
  await openRevokeConfirmation()

  await pressButton('Revoke access')

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  expect(screen.getByText('Revoke access for Tom Keane?')).toBeOnTheScreen()
})

it('transfers ownership after confirmation', async () => {
  const { server } = await renderSettlementRoute('Members')
  await pressButton('Options for Tom Keane')
  await pressButton(/^Make owner/)

  await pressButton('Make owner')

  await screen.findByText('Tom Keane is now the owner')
  expect(server.records.settlements).toMatchObject([{ ownerId: adviser.id }])
})

it('tells the owner to transfer ownership before leaving', async () => {
  await renderSettlementRoute('Members')

  expect(await screen.findByText('To leave, first make another member the owner')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Leave settlement' })).not.toBeOnTheScreen()
})

it('lets a member leave', async () => {
  await renderAsLawyer()
  await pressButton('Leave settlement')

  await pressButton('Leave')

  expect(await screen.findByRole('heading', { name: 'No settlements yet' })).toBeOnTheScreen()
})

it('says who manages the members when the user cannot', async () => {
  await renderAsLawyer()

  expect(await screen.findByText('Erin can invite and remove members')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Options for|Invite)/ })).not.toBeOnTheScreen()
})

it('says why a member’s options do not open offline', async () => {
  const { setOnline } = await renderSettlementRoute('Members')
  await screen.findByText('Tom Keane')
  await setOnline(false)

  await pressButton('Options for Tom Keane')

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
  expect(screen.queryByText('Revoke access')).not.toBeOnTheScreen()
})

it('names leaving as the only action that a non-owner lacks offline', async () => {
  const { setOnline } = await renderAsLawyer()
  await screen.findByText('Tom Keane')

  await setOnline(false)

  expect(screen.getByText(/back online/)).toHaveTextContent('You can leave when you’re back online')
})
