import { act, screen } from '@testing-library/react-native'

import {
  agent,
  buildDocument,
  buildSettlement,
  buyer,
  lawyer,
  SETTLEMENT_ID,
  toMember,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const QUESTION = 'Is Priya Nair your lawyer?'

const members = [
  toMember(buyer, 'Buyer'),
  toMember(agent, 'Agent'),
  { ...toMember(lawyer, 'Lawyer'), invitedBy: agent.id, isApproved: false },
]

const buildWithheldDocument = () => buildDocument({ withheldFromIds: [lawyer.id] })

const renderPrompt = (routeName: 'Settlement' | 'Members' = 'Settlement') =>
  renderApp({
    settlements: [buildSettlement({ members })],
    documents: [buildWithheldDocument(), buildWithheldDocument(), buildDocument()],
    route: [routeName, { settlementId: SETTLEMENT_ID }],
  })

it('names the inviter and counts the withheld documents', async () => {
  await renderPrompt()

  expect(
    await screen.findByText(
      'Invited by Jack. Your 2 earlier personal documents stay hidden from Priya until you say so.',
    ),
  ).toBeOnTheScreen()
})

it('says that nobody is waiting only after the approval', async () => {
  await renderPrompt()
  await screen.findByText(QUESTION)
  await screen.findByText('No open tasks')
  expect(screen.queryByText('Nobody is waiting on you')).not.toBeOnTheScreen()

  await pressButton('Yes, share them')

  expect(await screen.findByText('Nobody is waiting on you')).toBeOnTheScreen()
})

it.each(['Settlement', 'Members'] as const)('approves the member from %s', async (routeName) => {
  const { server } = await renderPrompt(routeName)

  await pressButton('Yes, share them')

  await screen.findByText('Shared with Priya')
  expect(server.listRequests('approveMember')).toMatchObject([{ params: { userId: lawyer.id } }])
})

it('hides the prompt after Not now, until another document is withheld', async () => {
  const { server } = await renderPrompt()
  await screen.findByText(QUESTION)
  await pressButton('Not now, keep them hidden from Priya')
  await screen.findByText('You can approve Priya later, in Members')
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen()

  const document = buildWithheldDocument()
  server.records.documents.push(document)
  act(() => server.emitChange('Document', document))

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen()
})
