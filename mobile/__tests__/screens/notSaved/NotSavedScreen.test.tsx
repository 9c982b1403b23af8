import { screen, waitFor } from '@testing-library/react-native'

import { buildPropertyQuery, buyer, SETTLEMENT_ID } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const renderRefusedReply = async () => {
  const propertyQuery = buildPropertyQuery()
  const app = await renderApp({
    propertyQueries: [propertyQuery],
    queryMessages: [propertyQuery.lastMessage],
    route: ['PropertyQueryThread', { settlementId: SETTLEMENT_ID, queryId: propertyQuery.id }],
  })
  await screen.findByText(propertyQuery.lastMessage.body)
  app.server.refuseNext('createQueryMessage', 403, { code: 'ACTION_FORBIDDEN', message: 'No.' })
  await fillField('Write a reply', 'Thank you')
  await pressButton('Send')
  await pressButton(/^Review changes/)
  return app
}

it('sends a refused reply again from Edit and save', async () => {
  const { server } = await renderRefusedReply()

  await pressButton(/^Edit and save/)
  await pressButton('Send')

  await screen.findByText('Nothing left to decide')
  expect(server.records.queryMessages[0].body).toBe('Thank you')
})

it('removes a discarded change from storage', async () => {
  const { gateways } = await renderRefusedReply()

  await pressButton(/^Discard, Reply/)
  await pressButton('Discard change')

  await waitFor(() => expect([...gateways.storage.entries.keys()].join()).not.toContain('notSaved'))
})

it.each(['v1', 'v2'])('lists a %s queue entry that cannot be read', async (version) => {
  const { gateways, restartApp } = await renderApp({ route: ['NotSaved'] })
  await gateways.storage.setItem(`keyday:user:${buyer.id}:queue.${version}:edit-1`, 'corrupt')

  await restartApp()

  expect(await screen.findByText('1 change couldn’t be read')).toBeOnTheScreen()
})

it('says so when the queue cannot be restored at all', async () => {
  const { gateways, restartApp } = await renderApp()
  jest.spyOn(console, 'warn').mockImplementation()
  jest.spyOn(gateways.storage, 'getAllKeys').mockRejectedValue(new Error('Disk error'))

  await restartApp()

  expect(
    await screen.findByText('We couldn’t open the changes saved on this phone'),
  ).toBeOnTheScreen()
})
