import { screen } from '@testing-library/react-native'

import {
  agent,
  buildPropertyQuery,
  buildSettlement,
  SETTLEMENT_ID,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const openQuery = buildPropertyQuery({ author: toPerson(agent), hasUnread: true })
const resolvedQuery = buildPropertyQuery({ title: 'How old is the boiler?', resolved: true })

const renderList = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({
    propertyQueries: [openQuery, resolvedQuery],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'PropertyQueries' }],
    ...options,
  })

it('shows an open query with its unread mark and last message', async () => {
  await renderList()

  expect(
    await screen.findByRole('button', {
      name: /^Is the garden shed included\?, Unread, .*Jack: The shed was/,
    }),
  ).toBeOnTheScreen()
})

it('lists only resolved queries under Resolved', async () => {
  await renderList()

  await selectRadio('Resolved')

  expect(await screen.findByText(resolvedQuery.title)).toBeOnTheScreen()
  expect(screen.queryByText(openQuery.title)).not.toBeOnTheScreen()
})

it('opens the thread of a query', async () => {
  await renderList()

  await pressButton(/^Is the garden shed included/)

  await screen.findByLabelText('Write a reply')
  expect(getCurrentRoute()?.params).toMatchObject({ queryId: openQuery.id })
})

it('leads from the empty state to the form', async () => {
  await renderList({ propertyQueries: [] })

  await pressButton('New query')

  expect(getCurrentRoute()?.name).toBe('NewPropertyQuery')
})

it('says why a query cannot be opened offline', async () => {
  const { setOnline } = await renderList()
  await screen.findByRole('button', { name: 'New query' })
  await setOnline(false)

  await pressButton('New query')

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
})

it('offers no new query in a cancelled settlement', async () => {
  await renderList({
    settlements: [buildSettlement({ status: 'Cancelled', permissions: { canOpenQuery: false } })],
  })

  expect(await screen.findByText(/its queries are read-only/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'New query' })).not.toBeOnTheScreen()
})
