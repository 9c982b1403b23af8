import { screen } from '@testing-library/react-native'

import type { Notification } from '@/types/api'

import { buildNotification, buildTask, getTimeInHours } from '../../../dev/server/builders'
import { buildDeadlineAlert } from '../../alerts/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { failOperation } from '../../support/failOperation'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const task = buildTask()
const readAt = getTimeInHours(0)
const unreadAlert = buildDeadlineAlert({ refId: task.id })
const readUpdate = buildNotification({ summary: 'New task from Priya', readAt })
const UNREAD_ROW_NAME = /^Arrange home insurance, Due in 23 hours, 14 Harbour View, .*Unread$/

const renderNotifications = (notifications: Notification[] = [unreadAlert, readUpdate]) =>
  renderApp({ tasks: [task], notifications, route: ['Notifications'] })

it('opens the item of a notification', async () => {
  await renderNotifications()

  await pressButton(UNREAD_ROW_NAME)

  expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: task.id } })
})

it.each([
  ['DeadlineCheckRequested', 'Tasks'],
  ['SettlementRescheduled', 'SettlementHome'],
] as const)('opens a %s notification on the tab %s', async (type, tabName) => {
  const reference = { refKind: 'Settlement', refId: task.settlementId } as const
  await renderNotifications([buildNotification({ ...reference, type, summary: type, readAt })])

  await pressButton(new RegExp(type))

  expect(getCurrentRoute()?.name).toBe(tabName)
})

it.each(['Unread', 'Deadlines'])('leaves a read task update out of %s', async (filter) => {
  await renderNotifications()
  await screen.findByText(readUpdate.summary)

  await selectRadio(filter)

  expect(await screen.findByRole('button', { name: UNREAD_ROW_NAME })).toBeVisible()
  expect(screen.queryByText(readUpdate.summary)).toBeNull()
})

it('names a stage once when its headline contains it', async () => {
  const summary = 'Title search is blocked'
  await renderNotifications([
    buildNotification({ title: 'Title search', summary, isTitleInSummary: true, readAt }),
  ])

  expect(await screen.findByRole('button', { name: /^Title search is blocked, 14/ })).toBeVisible()
})

it('marks a resolved alert', async () => {
  await renderNotifications([buildDeadlineAlert({ resolution: 'Done', readAt })])

  expect(await screen.findByRole('button', { name: /, 24-hour reminder.*Done$/ })).toBeVisible()
})

it('marks all notifications read', async () => {
  await renderNotifications()
  await selectRadio('Unread')

  await pressButton('Mark all read')

  expect(await screen.findByRole('heading', { name: 'You’re all caught up' })).toBeVisible()
})

it('offers Retry when marking all read fails', async () => {
  const { server } = await renderNotifications()
  failOperation(server, 'markNotificationsRead')

  await pressButton('Mark all read')

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

it('says why it cannot mark all read offline', async () => {
  const { setOnline } = await renderNotifications()
  await screen.findByRole('button', { name: 'Mark all read' })
  await setOnline(false)

  await pressButton('Mark all read')

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
})

it('opens the notification settings', async () => {
  await renderNotifications([])

  await pressButton('Notification settings')

  expect(getCurrentRoute()?.name).toBe('NotificationSettings')
})
