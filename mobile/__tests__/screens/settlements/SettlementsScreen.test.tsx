import { screen, waitFor } from '@testing-library/react-native'

import {
  buildNotification,
  buildSettlement,
  buildTask,
  createId,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../../dev/server/builders'
import { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'
import { selectRadio } from '../../components/selectionControls'
import { failOperation } from '../../support/failOperation'

const settlements = [
  buildSettlement(),
  buildSettlement({ id: createId(), address: '8 Mill Lane, Naas' }),
  buildSettlement({ id: createId(), address: '3 Quay Street, Kinsale', status: 'Settled' }),
]

it.each([
  ['Create settlement', 'CreateSettlement'],
  ['Enter invite code', 'JoinSettlement'],
])('offers "%s" to a user without settlements', async (label, routeName) => {
  await renderApp({ settlements: [] })
  await screen.findByRole('heading', { name: 'No settlements yet' })

  await pressButton(label)

  expect(getCurrentRoute()?.name).toBe(routeName)
})

it('shows the address, role, progress, next deadline and unread count on a card', async () => {
  await renderApp({
    tasks: [buildTask({ dueAt: getTimeInHours(-2) })],
    notifications: [buildNotification()],
  })

  const name =
    '14 Harbour View, Howth, Dublin 13, Buyer, Stage 1 of 9 · Pre-approval, 0%, Arrange home insurance, Overdue, 1 unread'
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

it('shows a professional the Buyer’s name, the settlement date and a blocked stage', async () => {
  const stages = { TitleSearch: { status: 'Blocked' as const } }
  await renderApp({ settlements: [buildSettlement({ role: 'Lawyer', stages })] })

  const name = /Lawyer, Blocked, Erin Byrne, Settles /
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

it('opens a settlement from its card', async () => {
  await renderApp()

  await pressButton(/^14 Harbour View/)

  expect(getCurrentRoute()).toMatchObject({
    name: 'SettlementHome',
    params: { settlementId: SETTLEMENT_ID },
  })
})

it('filters the cards by address', async () => {
  await renderApp({ settlements })

  await fillField('Search by address or buyer', 'mill')

  await waitFor(() => expect(screen.queryByText('14 Harbour View')).not.toBeOnTheScreen())
  expect(screen.getByText('8 Mill Lane')).toBeOnTheScreen()
})

it('offers to repeat a search without results among the closed settlements', async () => {
  await renderApp({ settlements })
  await fillField('Search by address or buyer', 'quay')

  await pressButton('Search closed settlements')

  expect(await screen.findByText('3 Quay Street')).toBeOnTheScreen()
})

it('lists only closed settlements under Closed', async () => {
  await renderApp({ settlements })

  await selectRadio('Closed')

  expect(await screen.findByText('3 Quay Street')).toBeOnTheScreen()
  expect(screen.queryByText('8 Mill Lane')).not.toBeOnTheScreen()
})

it('points to Closed when every settlement is closed', async () => {
  await renderApp({ settlements: [buildSettlement({ status: 'Cancelled' })] })

  expect(await screen.findByRole('heading', { name: 'No active settlements' })).toBeOnTheScreen()
})

it('loads the cards on Retry after a failure', async () => {
  const server = new InMemoryServer()
  const restoreOperation = failOperation(server, 'listSettlements')
  await renderApp({ server })
  await screen.findByText('We couldn’t load this')
  restoreOperation()

  await pressButton('Retry')

  expect(await screen.findByText('14 Harbour View')).toBeOnTheScreen()
})

it('searches the saved cards while offline', async () => {
  const { setOnline } = await renderApp({ settlements })
  await screen.findByText('14 Harbour View')
  await setOnline(false)

  await fillField('Search by address or buyer', 'naas')

  await waitFor(() => expect(screen.queryByText('14 Harbour View')).not.toBeOnTheScreen())
  expect(screen.getByText('8 Mill Lane')).toBeOnTheScreen()
})

it('mounts only the first screen of 300 settlements', async () => {
  const settlements = Array.from({ length: 300 }, (_, index) =>
    buildSettlement({ id: createId(), address: `${index + 1} Mill Lane` }),
  )

  await renderApp({ settlements })

  const mountedCards = await screen.findAllByText(/^\d+ Mill Lane$/)
  expect(mountedCards.length).toBeLessThan(10)
})
