import { screen, waitFor } from '@testing-library/react-native'

import { buildInvite, getTimeInHours } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderSettlementRoute } from '../settlements/renderSettlementRoute'

const renderInvites = (invites = [buildInvite()]) =>
  renderSettlementRoute('Members', {}, { invites })

it('copies the code, offline too', async () => {
  const { gateways, setOnline } = await renderInvites()
  await screen.findByText('For the lawyer')
  await setOnline(false)

  await pressButton('Copy the lawyer’s code')

  expect(gateways.device.copiedTexts).toEqual(['K7M4XP'])
})

it('shares a message with the role, the address, the link and the code', async () => {
  const { gateways } = await renderInvites()

  await pressButton('Share the lawyer’s code')

  expect(gateways.device.sharedTexts).toEqual([
    expect.stringMatching(/lawyer for 14 Harbour View:\nhttps:\S+#code=K7M4XP\n\n.* K7M4XP/),
  ])
})

it('cancels an invite after confirmation', async () => {
  const { server } = await renderInvites()
  await pressButton('Cancel the lawyer’s invite')

  await pressButton('Cancel invite')

  await waitFor(() => expect(screen.queryByText('For the lawyer')).not.toBeOnTheScreen())
  expect(server.records.invites).toEqual([])
})

it('omits an invite that has expired', async () => {
  await renderInvites([
    buildInvite(),
    buildInvite({ code: 'W3RT9A', role: 'Agent', expiresAt: getTimeInHours(-1) }),
  ])

  await screen.findByText('For the lawyer')
  expect(screen.queryByText('For the agent')).not.toBeOnTheScreen()
})
