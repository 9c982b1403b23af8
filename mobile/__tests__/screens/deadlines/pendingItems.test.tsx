import { screen } from '@testing-library/react-native'

import type { PendingItem } from '@/types/api'

import {
  buildSettlement,
  createId,
  getTimeInHours,
  lawyer,
  SETTLEMENT_ID,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const buildPendingQuery = (): PendingItem => ({
  id: createId(),
  kind: 'Query',
  settlementId: SETTLEMENT_ID,
  settlementAddress: buildSettlement().address,
  title: 'Any gifts?',
  author: toPerson(lawyer),
  lastMessageBody: 'Is any of the deposit a gift?',
  waitingSince: getTimeInHours(-72),
})

const openDeadlines = (pendingItems: PendingItem[]) =>
  renderApp({ pendingItems, route: ['Home', { tab: 'deadlines' }] })

it('counts the items of every page, and gives the wait of the oldest', async () => {
  await openDeadlines(Array.from({ length: 60 }, buildPendingQuery))

  const name = '60 queries to answer, The oldest has waited 3 days'
  expect(await screen.findByRole('button', { name })).toBeVisible()
})

it('has no row for a kind without items', async () => {
  await openDeadlines([buildPendingQuery()])

  await screen.findByText('1 query to answer')
  expect(screen.queryByText(/to review/)).not.toBeOnTheScreen()
})

it('opens a listed query offline, with its last message', async () => {
  const { setOnline } = await openDeadlines([buildPendingQuery()])
  await screen.findByText('1 query to answer')
  await setOnline(false)

  await pressButton(/^1 query to answer/)
  await pressButton(/^Any gifts\?, 14 Harbour View, Waiting 3 days/)

  expect(await screen.findByRole('heading', { name: 'Any gifts?' })).toBeVisible()
  expect(screen.getByText('Priya: “Is any of the deposit a gift?”')).toBeVisible()
})
