import { screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildInvite, buildSettlement, buyer, lawyer, toMember } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const renderJoin = () =>
  renderApp({
    user: lawyer,
    settlements: [buildSettlement({ members: [toMember(buyer, 'Buyer')] })],
    invites: [buildInvite()],
    route: ['JoinSettlement'],
  })

const submitCode = async (text = 'k7m-4xp') => {
  await fillField('Invite code', text)
  await pressButton('Continue')
}

it('previews the property and the role without joining', async () => {
  const { server } = await renderJoin()

  await submitCode()

  expect(await screen.findByRole('heading', { name: '14 Harbour View' })).toBeOnTheScreen()
  expect(screen.getByText('Lawyer')).toBeOnTheScreen()
  expect(server.listRequests('joinSettlement')).toEqual([])
})

it('announces the preview to screen readers', async () => {
  await renderJoin()

  await submitCode()

  await screen.findByRole('button', { name: 'Join settlement' })
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '14 Harbour View, Erin Byrne invited you as, Lawyer',
  )
})

it('opens the settlement after confirmation', async () => {
  await renderJoin()
  await submitCode()

  await pressButton('Join settlement')

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SettlementHome'))
})

it('drops the preview when the code is edited', async () => {
  await renderJoin()
  await submitCode()
  await screen.findByRole('button', { name: 'Join settlement' })

  await fillField('Invite code', 'K7M4XQ')

  expect(screen.queryByRole('button', { name: 'Join settlement' })).not.toBeOnTheScreen()
})

it('refuses a short code without spending a rate-limited attempt', async () => {
  const { server } = await renderJoin()

  await submitCode('K7M4')

  expect(await screen.findByRole('alert', { name: /exactly 6/ })).toBeOnTheScreen()
  expect(server.listRequests('previewInvite')).toEqual([])
})

it.each([
  ['INVITE_NOT_FOUND', 403, 'Code not found'],
  ['INVITE_USED', 409, 'Code already used'],
  ['INVITE_EXPIRED', 409, 'Code expired'],
  ['BUYER_CHANGE_FORBIDDEN', 409, 'Start a new settlement for a new buyer'],
  ['RATE_LIMITED', 429, 'Too many wrong codes. Try again in 15 minutes.'],
] as const)('shows %s beside the field', async (code, status, message) => {
  const { server } = await renderJoin()
  server.refuseNext('previewInvite', status, { code, message })

  await submitCode()

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen()
  expect(screen.queryByText(/such as K7M4XP/)).not.toBeOnTheScreen()
})

it.each([
  ['INVITE_EXPIRED', true],
  ['BUYER_EXISTS', false],
] as const)('suggests a new code only if one would help: %s', async (code, isSuggested) => {
  const { server } = await renderJoin()
  server.refuseNext('previewInvite', 409, { code, message: 'Refused' })

  await submitCode()

  await screen.findByRole('alert', { name: 'Refused' })
  expect(screen.queryByText(/can send a new one/) !== null).toBe(isSuggested)
})

it('returns to the field when the code is used after its preview', async () => {
  const { server } = await renderJoin()
  await submitCode()
  server.refuseNext('joinSettlement', 409, { code: 'INVITE_USED', message: 'Code already used' })

  await pressButton('Join settlement')

  expect(await screen.findByRole('alert', { name: 'Code already used' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen()
})

it('cannot look up a code offline', async () => {
  const { setOnline } = await renderJoin()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
})
