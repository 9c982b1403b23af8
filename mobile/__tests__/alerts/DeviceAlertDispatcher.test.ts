import { getScheduledAlertId } from '@/alerts/buildDeviceAlerts'
import { DeviceAlertDispatcher } from '@/alerts/DeviceAlertDispatcher'
import { UserStorage } from '@/offline/UserStorage'

import { createFakeGateways } from '../../dev/createFakeGateways'
import { getTimeInHours } from '../../dev/server/builders'
import { buildDeadlineAlert, toScheduledAlert } from './builders'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const notification = buildDeadlineAlert()
const alert = toScheduledAlert([notification])

const options = { hasMore: false, shouldPresent: () => true }

/** Pass the `gateways` of an earlier dispatcher to simulate a restart. */
const createDispatcher = (gateways = createFakeGateways()) => {
  const { push } = gateways
  push.permission = 'granted'
  const session = { isSignedIn: true }
  const storage = new UserStorage(gateways, 'user-1')
  const dispatcher = new DeviceAlertDispatcher(push, storage, () => session.isSignedIn)
  return { gateways, push, session, dispatcher }
}

it('words a scheduled alert without claiming that its deadline is still open', async () => {
  const { push, dispatcher } = createDispatcher()
  const deadline = buildDeadlineAlert({ dueAt: '2099-01-10T09:00' })

  await dispatcher.syncSchedule([toScheduledAlert([deadline], '2099-01-09T09:00')])

  expect(push.scheduledAlerts).toMatchObject([
    { title: 'Check your deadline', body: 'Arrange home insurance · set for Sat 10 Jan, 09:00' },
  ])
})

it('replaces an alert when a second deadline shares its send time', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])

  await dispatcher.syncSchedule([
    toScheduledAlert([notification, buildDeadlineAlert()], alert.sendAt),
  ])

  expect(push.scheduledAlerts).toMatchObject([
    { title: '2 deadlines to check', target: { kind: 'MyDeadlines' } },
  ])
})

it('cancels an alert that an earlier launch scheduled and the server no longer lists', async () => {
  const { gateways, push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])

  await createDispatcher(gateways).dispatcher.syncSchedule([])

  expect(push.scheduledAlerts).toEqual([])
})

it('schedules its alerts again after a restart, in case the device lost them', async () => {
  const { gateways, push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])
  await push.cancelAll()

  await createDispatcher(gateways).dispatcher.syncSchedule([alert])

  expect(push.scheduledAlerts).toHaveLength(1)
})

it('does not schedule a saved alert whose time has passed', async () => {
  const { push, dispatcher } = createDispatcher()

  await dispatcher.syncSchedule([{ ...alert, sendAt: getTimeInHours(-1) }])

  expect(push.scheduledAlerts).toEqual([])
})

it('does not schedule a delivered alert again', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])
  push.fireAlert(getScheduledAlertId(alert))

  await dispatcher.syncSchedule([alert])

  expect(push.scheduledAlerts).toEqual([])
})

it('does not repeat a delivered alert after the server stops listing it', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])
  push.fireAlert(getScheduledAlertId(alert))
  await dispatcher.syncSchedule([])

  await dispatcher.presentNewNotifications([notification], options)

  expect(push.deliveredAlerts).toHaveLength(1)
})

it('presents the live notification in place of a late scheduled alert', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])

  await dispatcher.presentNewNotifications([notification], options)

  expect(push).toMatchObject({
    scheduledAlerts: [],
    deliveredAlerts: [{ title: 'Due in 23 hours' }],
  })
})

it('does not schedule a late alert again once the live notification has replaced it', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])
  await dispatcher.presentNewNotifications([notification], options)

  await dispatcher.syncSchedule([alert])

  expect(push.scheduledAlerts).toEqual([])
})

it('presents the live notification of an alert that was cancelled before delivery', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([alert])
  await dispatcher.syncSchedule([])

  await dispatcher.presentNewNotifications([notification], options)

  expect(push.deliveredAlerts).toHaveLength(1)
})

it('schedules an alert on the next sync after the device fails', async () => {
  const { push, dispatcher } = createDispatcher()
  jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'))
  await dispatcher.syncSchedule([alert])

  await dispatcher.syncSchedule([alert])

  expect(push.scheduledAlerts).toHaveLength(1)
})

it('leaves no alert when the user signs out during a sync', async () => {
  const { push, session, dispatcher } = createDispatcher()
  const sync = dispatcher.syncSchedule([alert])

  session.isSignedIn = false
  await sync

  expect(push.scheduledAlerts).toEqual([])
})

it('does not repeat a deadline that a delivered alert counted without listing it', async () => {
  const { push, dispatcher } = createDispatcher()
  await dispatcher.syncSchedule([{ ...alert, deadlineCount: 40 }])
  push.fireAlert(getScheduledAlertId(alert))

  await dispatcher.presentNewNotifications(
    [buildDeadlineAlert({ createdAt: alert.sendAt })],
    options,
  )

  expect(push.deliveredAlerts).toMatchObject([{ title: '40 deadlines to check' }])
})
