import { act } from '@testing-library/react-native'

import { buildScheduledAlert, getScheduledAlertId } from '@/alerts/buildDeviceAlerts'

import {
  buildNotification,
  buildTask,
  buyer,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { pressCheckbox, selectRadio } from '../components/selectionControls'
import { advanceClock, setAppState } from '../support/deviceState'
import { getCurrentRoute } from '../support/renderApp'
import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from './builders'
import { flushAlerts, renderLiveApp } from './liveApp'

const renderWithAlerts: typeof renderLiveApp = (options) =>
  renderLiveApp({ ...buildConsentOptions('granted', true), ...options })

describe('the schedule', () => {
  it('holds one device alert for each of 60 send times', async () => {
    const scheduledAlerts = Array.from({ length: 60 }, (_, index) =>
      toScheduledAlert([buildDeadlineAlert()], getTimeInHours(index + 1)),
    )

    const { push } = await renderWithAlerts({ scheduledAlerts })

    expect(push.scheduledAlerts.map(({ sendAt }) => sendAt?.toISOString())).toEqual(
      scheduledAlerts.map(({ sendAt }) => sendAt),
    )
  })

  it('loses the alerts of a task that is completed offline', async () => {
    const task = buildTask()
    const { push, setOnline } = await renderWithAlerts({
      tasks: [task],
      scheduledAlerts: [
        toScheduledAlert([buildDeadlineAlert({ refId: task.id, dueAt: task.dueAt })]),
      ],
      route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Tasks' }],
    })
    await setOnline(false)
    expect(push.scheduledAlerts).toHaveLength(1)

    await pressCheckbox(task.title)
    await flushAlerts()

    expect(push.scheduledAlerts).toEqual([])
  })

  it('survives a restart offline', async () => {
    const { push, setOnline, restartApp } = await renderWithAlerts({
      scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    })
    await setOnline(false)

    await restartApp()
    await flushAlerts()

    expect(push.scheduledAlerts).toHaveLength(1)
  })

  it('is repaired after a device failure when the user leaves the app', async () => {
    const options = buildConsentOptions('granted', true)
    const scheduleSpy = jest
      .spyOn(options.gateways.push, 'schedule')
      .mockRejectedValue(new Error('Scheduling failed'))
    const { push } = await renderLiveApp({
      ...options,
      scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    })
    scheduleSpy.mockRestore()

    await setAppState('background')
    await flushAlerts()

    expect(push.scheduledAlerts).toHaveLength(1)
  })

  it('stays empty without the account’s opt-in', async () => {
    const { push } = await renderLiveApp({
      ...buildConsentOptions('granted', false),
      scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    })

    expect(push.scheduledAlerts).toEqual([])
  })

  it('fills when the user returns from allowing notifications in device settings', async () => {
    const { push } = await renderLiveApp({
      ...buildConsentOptions('denied', true),
      scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    })
    await setAppState('background')
    push.permission = 'granted'

    await setAppState('active')
    await flushAlerts()

    expect(push.scheduledAlerts).toHaveLength(1)
  })
})

describe('a task created offline', () => {
  const createTaskOffline = async () => {
    const app = await renderWithAlerts({ route: ['TaskForm', { settlementId: SETTLEMENT_ID }] })
    await app.setOnline(false)
    await selectRadio('Book a survey')
    await selectRadio('In 3 days')
    await pressButton('Create task')
    await flushAlerts()
    return app
  }

  it('has its three device alerts before it syncs', async () => {
    const { push } = await createTaskOffline()

    expect(push.scheduledAlerts.map(({ sendAt }) => sendAt)).toEqual([
      new Date('2027-01-09T17:00'),
      new Date('2027-01-10T17:00'),
      new Date('2027-01-11T17:00'),
    ])
  })

  it('does not repeat a delivered alert when it syncs at the next launch', async () => {
    const { push, server, restartApp, setOnline, receiveNotifications } = await createTaskOffline()
    jest.setSystemTime(new Date('2027-01-09T18:00'))
    push.fireAlert(push.scheduledAlerts[0].id)
    await restartApp()
    await flushAlerts()
    await setOnline(true)
    await flushAlerts()
    const [{ id: refId, dueAt }] = server.records.tasks

    await receiveNotifications(buildDeadlineAlert({ refId, dueAt, threshold: 'Due48h' }))

    expect(push.deliveredAlerts).toHaveLength(1)
  })
})

describe('a live notification', () => {
  it('reaches the device once, across a restart too', async () => {
    const { push, receiveNotifications, restartApp } = await renderWithAlerts()
    await receiveNotifications(buildDeadlineAlert())

    await restartApp()
    await flushAlerts()

    expect(push.deliveredAlerts).toMatchObject([
      { title: 'Due in 23 hours', body: 'Arrange home insurance\n14 Harbour View' },
    ])
  })

  it('shares one device alert with the reminder that follows it', async () => {
    const { push, publishNotifications, receiveNotifications } = await renderWithAlerts()
    const assignment = buildNotification()
    publishNotifications(assignment)
    await advanceClock(1000)

    await receiveNotifications(buildDeadlineAlert({ refId: assignment.refId }))

    expect(push.deliveredAlerts).toMatchObject([{ title: 'Due in 23 hours' }])
  })

  it('adds nothing to the scheduled alert of 30 deadlines', async () => {
    const sendAt = getTimeInHours(1)
    const notifications = Array.from({ length: 30 }, () =>
      buildDeadlineAlert({ createdAt: sendAt }),
    )
    const scheduledAlert = toScheduledAlert(notifications, sendAt)
    const { push, receiveNotifications } = await renderWithAlerts({
      scheduledAlerts: [scheduledAlert],
    })

    push.fireAlert(getScheduledAlertId(scheduledAlert))
    await receiveNotifications(...notifications)

    expect(push.deliveredAlerts).toMatchObject([{ title: '30 deadlines to check' }])
  })

  it('stays off the device when its kind is turned off', async () => {
    const notifPrefs = { ...buyer.notifPrefs, Deadline: false }
    const { push, receiveNotifications } = await renderWithAlerts({
      users: [{ ...buyer, pushOptIn: true, notifPrefs }],
    })

    await receiveNotifications(buildDeadlineAlert())

    expect(push.deliveredAlerts).toEqual([])
  })

  it('stays off the device without the account’s opt-in', async () => {
    const { push, receiveNotifications } = await renderLiveApp(
      buildConsentOptions('granted', false),
    )

    await receiveNotifications(buildDeadlineAlert())

    expect(push.deliveredAlerts).toEqual([])
  })
})

it('sends no device alert at launch for what arrived while the app was closed', async () => {
  const { push } = await renderWithAlerts({
    notifications: [buildDeadlineAlert({ createdAt: getTimeInHours(-1) })],
  })

  expect(push.deliveredAlerts).toEqual([])
})

describe('a tap on a device alert', () => {
  const task = buildTask()
  const alert = buildScheduledAlert(toScheduledAlert([buildDeadlineAlert({ refId: task.id })]))
  const expectedRoute = { name: 'TaskDetail', params: { taskId: task.id } }

  it('opens the item', async () => {
    const { push } = await renderWithAlerts({ tasks: [task] })

    await act(async () => push.openAlert(alert))

    expect(getCurrentRoute()).toMatchObject(expectedRoute)
  })

  it('opens the item from a cold start', async () => {
    const options = buildConsentOptions('granted', true)
    options.gateways.push.openAlert(alert)

    await renderLiveApp({ ...options, tasks: [task] })

    expect(getCurrentRoute()).toMatchObject(expectedRoute)
  })
})
