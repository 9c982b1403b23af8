import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { adviser, buyer, lawyer, toMember } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from '../settlements/renderSettlementRoute'

it('creates a code for the chosen role', async () => {
  const { server } = await renderSettlementRoute('InviteMember')
  await selectRadio('Agent')

  await pressButton('Create invite code')

  expect(await screen.findByRole('img', { name: 'Invite code K 7 M 4 X P' })).toBeOnTheScreen()
  expect(server.records.invites).toMatchObject([{ role: 'Agent' }])
})

it.each([
  ['Adviser', 'Proof of deposit, Identity and Loan offer'],
  ['Agent', 'Title deed, Contract and Settlement statement'],
])('says which document types the %s will see', async (role, expectedTypes) => {
  await renderSettlementRoute('InviteMember')

  await selectRadio(role)

  expect(await screen.findByText(expectedTypes)).toBeOnTheScreen()
})

it('announces a created code to screen readers', async () => {
  await renderSettlementRoute('InviteMember')

  await pressButton('Create invite code')

  await screen.findByRole('img', { name: /^Invite code/ })
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('The code is ready')
})

it('starts with the first vacant role', async () => {
  await renderSettlementRoute('InviteMember', {
    members: [toMember(buyer, 'Buyer'), toMember(adviser, 'Adviser')],
  })

  expect(await screen.findByRole('radio', { name: 'Lawyer' })).toBeChecked()
})

it('says why only one Buyer can join', async () => {
  await renderSettlementRoute('InviteMember')

  expect(await screen.findByText(/Only one buyer can join, because/)).toBeOnTheScreen()
})

it('offers no second Buyer', async () => {
  await renderSettlementRoute('InviteMember')

  await screen.findByRole('radio', { name: 'Agent' })
  expect(screen.queryByRole('radio', { name: 'Buyer' })).not.toBeOnTheScreen()
})

it('offers the Buyer role while it is vacant', async () => {
  await renderSettlementRoute(
    'InviteMember',
    { members: [toMember(lawyer, 'Lawyer')] },
    { user: lawyer },
  )

  expect(await screen.findByRole('radio', { name: 'Buyer' })).toBeChecked()
})

it('shows the limit that refuses an invite', async () => {
  const { server } = await renderSettlementRoute('InviteMember')
  const message = 'A settlement can have up to 20 members.'
  server.refuseNext('createInvite', 409, { code: 'MEMBER_LIMIT_REACHED', message })

  await pressButton('Create invite code')

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

it('says who can invite when the user cannot', async () => {
  await renderSettlementRoute('InviteMember', { permissions: NON_OWNER_PERMISSIONS })

  expect(await screen.findByText(/^Only the owner can/)).toBeOnTheScreen()
})

it('cannot create a code offline', async () => {
  const { setOnline } = await renderSettlementRoute('InviteMember')
  const submitButton = await screen.findByRole('button', { name: 'Create invite code' })

  await setOnline(false)

  expect(submitButton).toBeDisabled()
})
