import { screen, userEvent } from '@testing-library/react-native'

import { adviser, buyer, lawyer, toMember } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { NON_OWNER_PERMISSIONS, renderSettlementRoute } from '../settlements/renderSettlementRoute'

/** Priya and Tom are both Lawyers, and Erin owns the settlement. */
const renderWithColleague = () =>
  renderSettlementRoute(
    'Members',
    {
      role: 'Lawyer',
      permissions: NON_OWNER_PERMISSIONS,
      members: [toMember(buyer, 'Buyer'), toMember(lawyer, 'Lawyer'), toMember(adviser, 'Lawyer')],
    },
    { user: lawyer },
  )

const confirmLeaving = async () => {
  await pressButton('Leave')
  await screen.findByRole('heading', { name: 'No settlements yet' })
}

it('takes over from a colleague after confirmation', async () => {
  const { server } = await renderWithColleague()
  await pressButton('Options for Tom Keane')
  await pressButton(/^Take over tasks/)

  await pressButton('Take over tasks')

  await screen.findByText('You’ve taken over from Tom Keane')
  expect(server.listRequests('takeOverTasks')).toMatchObject([{ params: { userId: adviser.id } }])
})

it('confirms a take-over that succeeds on Retry', async () => {
  const { server } = await renderWithColleague()
  server.loseNextResponse('takeOverTasks')
  await pressButton('Options for Tom Keane')
  await pressButton(/^Take over tasks/)
  await pressButton('Take over tasks')

  await pressButton('Retry')

  expect(await screen.findByText('You’ve taken over from Tom Keane')).toBeOnTheScreen()
})

it('makes the colleague the successor by default', async () => {
  const { server } = await renderWithColleague()
  await pressButton('Leave settlement')

  await confirmLeaving()

  expect(server.listRequests('removeMember')[0].query.successorId).toBe(adviser.id)
})

it('says that requests are deleted once the owner is chosen instead', async () => {
  await renderWithColleague()
  await pressButton('Leave settlement')

  await userEvent.press(await screen.findByRole('radio', { name: /^Erin Byrne/ }))

  expect(screen.getByText(/^Document requests made of you are deleted/)).toBeOnTheScreen()
})

it('names no colleague to the server once the owner is chosen instead', async () => {
  const { server } = await renderWithColleague()
  await pressButton('Leave settlement')
  await userEvent.press(await screen.findByRole('radio', { name: /^Erin Byrne/ }))

  await confirmLeaving()

  expect(server.listRequests('removeMember')[0].query.successorId).toBeUndefined()
})
