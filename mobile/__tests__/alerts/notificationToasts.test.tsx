import { screen } from '@testing-library/react-native'

import {
  buildNotification,
  buildPropertyQuery,
  buildTask,
  buyer,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { advanceClock, setAppState } from '../support/deviceState'
import { getCurrentRoute } from '../support/renderApp'
import { buildConsentOptions, buildDeadlineAlert } from './builders'
import { expireToast, flushAlerts, renderLiveApp } from './liveApp'

const getToast = (name: string | RegExp) => screen.getByRole('button', { name })
const queryToastAction = () => screen.queryByRole('button', { name: 'View' })
const mutedBuyer = { ...buyer, notifPrefs: { ...buyer.notifPrefs, Deadline: false } }

it('shows a deadline alert with its real time left, title and address', async () => {
  const { receiveNotifications } = await renderLiveApp()

  await receiveNotifications(buildDeadlineAlert())

  expect(getToast('Due in 23 hours, Arrange home insurance, 14 Harbour View')).toBeOnTheScreen()
})

it('opens the item from its toast', async () => {
  const task = buildTask()
  const { receiveNotifications } = await renderLiveApp({ tasks: [task] })
  await receiveNotifications(buildNotification({ refId: task.id }))

  await pressButton('View')

  expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: task.id } })
})

it('summarizes what arrived while the app was closed, and opens Notifications', async () => {
  await renderLiveApp({
    notifications: [buildNotification(), buildNotification(), buildDeadlineAlert()],
  })

  await pressButton(/^3 new updates/)

  expect(getCurrentRoute()?.name).toBe('Notifications')
})

it('shows the count as a minimum when more than a page has arrived', async () => {
  await renderLiveApp({ notifications: Array.from({ length: 101 }, () => buildNotification()) })

  expect(getToast(/^100\+ new updates/)).toBeOnTheScreen()
})

it('hides the toast when the user opens another screen', async () => {
  const { receiveNotifications } = await renderLiveApp()
  await receiveNotifications(buildDeadlineAlert())

  await pressButton('Legal hub')

  expect(queryToastAction()).toBeNull()
})

it('shows 30 deadlines as one toast that opens My deadlines', async () => {
  const { receiveNotifications } = await renderLiveApp()
  await receiveNotifications(...Array.from({ length: 30 }, () => buildDeadlineAlert()))

  await pressButton(/^30 deadlines to check/)

  expect(getCurrentRoute()).toMatchObject({ name: 'Home', params: { tab: 'deadlines' } })
})

it('covers a burst that spans two responses with one toast', async () => {
  const { receiveNotifications } = await renderLiveApp()
  const [first, second] = [buildDeadlineAlert(), buildDeadlineAlert()]

  await receiveNotifications(first)
  await receiveNotifications(second)

  expect(getToast(/^2 deadlines to check/)).toBeOnTheScreen()
})

it('keeps a burst together across a notification that is turned off', async () => {
  const { publishNotifications, receiveNotifications } = await renderLiveApp({
    users: [mutedBuyer],
  })
  const [first, second] = [buildNotification(), buildNotification()]
  await receiveNotifications(first)
  publishNotifications(buildDeadlineAlert())
  await advanceClock(1000)

  await receiveNotifications(second)

  expect(getToast(/^2 new updates/)).toBeOnTheScreen()
})

it('covers what arrived before and after the app was suspended with one toast', async () => {
  const { server, receiveNotifications } = await renderLiveApp()
  await setAppState('background')
  await receiveNotifications(buildDeadlineAlert())
  server.records.notifications.unshift(buildNotification())
  await advanceClock(60_000)

  await setAppState('active')
  await flushAlerts()

  expect(getToast(/^2 new updates, Due in 23 hours/)).toBeOnTheScreen()
})

it('does not count the notifications of an expired toast again', async () => {
  const { receiveNotifications } = await renderLiveApp()
  const [first, second] = [buildDeadlineAlert(), buildDeadlineAlert({ title: 'Book a survey' })]
  await receiveNotifications(first)
  await expireToast()

  await receiveNotifications(second)

  expect(getToast(/^Due in 23 hours, Book a survey/)).toBeOnTheScreen()
})

it('shows the most urgent of several notifications about one item', async () => {
  const { receiveNotifications } = await renderLiveApp()
  const alert = buildDeadlineAlert()

  await receiveNotifications(buildNotification({ refId: alert.refId }), alert)

  expect(getToast(/^Due in 23 hours/)).toBeOnTheScreen()
})

it('shows a notification that commits after one with a higher id', async () => {
  const { receiveNotifications } = await renderLiveApp()
  await receiveNotifications(buildNotification({ id: '901' }))
  await expireToast()

  await receiveNotifications(buildNotification({ id: '900', summary: 'Tom moved the due date' }))

  expect(getToast(/^Tom moved the due date/)).toBeOnTheScreen()
})

it('does not repeat a toast after a restart', async () => {
  const { restartApp } = await renderLiveApp({ notifications: [buildNotification()] })

  await restartApp()
  await flushAlerts()

  expect(queryToastAction()).toBeNull()
})

it('holds a toast until the app returns to the foreground', async () => {
  const { receiveNotifications } = await renderLiveApp()
  await setAppState('background')
  await receiveNotifications(buildDeadlineAlert())
  await expireToast()

  await setAppState('active')

  expect(getToast(/^Due in 23 hours/)).toBeOnTheScreen()
})

it('counts a kind that is turned off on the bell, without a toast', async () => {
  const { receiveNotifications } = await renderLiveApp({ users: [mutedBuyer] })

  await receiveNotifications(buildDeadlineAlert())

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible()
  expect(queryToastAction()).toBeNull()
})

it('shows a critical change, which has no toggle', async () => {
  const { receiveNotifications } = await renderLiveApp()

  await receiveNotifications(buildNotification({ kind: 'Critical', summary: 'Tom left' }))

  expect(getToast(/^Tom left/)).toBeOnTheScreen()
})

it('shows no toast for an alert whose deadline is already done', async () => {
  await renderLiveApp({
    notifications: [buildDeadlineAlert({ resolution: 'Done', createdAt: getTimeInHours(-1) })],
  })

  expect(queryToastAction()).toBeNull()
})

it('shows no toast for a reply in the open thread', async () => {
  const query = buildPropertyQuery()
  const { receiveNotifications } = await renderLiveApp({
    propertyQueries: [query],
    route: ['PropertyQueryThread', { settlementId: SETTLEMENT_ID, queryId: query.id }],
  })

  await receiveNotifications(
    buildNotification({ kind: 'Query', refKind: 'Query', refId: query.id }),
  )

  expect(queryToastAction()).toBeNull()
})

it('shows toasts when the device permission is denied', async () => {
  const { receiveNotifications } = await renderLiveApp(buildConsentOptions('denied', false))

  await receiveNotifications(buildDeadlineAlert())

  expect(getToast(/^Due in 23 hours/)).toBeOnTheScreen()
})
