import { act, render, screen } from '@testing-library/react-native'

import { runBackgroundSync } from '@/alerts/runBackgroundSync'
import { App } from '@/App'

import {
  buildNotification,
  buildTask,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { advanceClock, setAppState } from '../support/deviceState'
import { failOperation } from '../support/failOperation'
import { renderDataHook } from '../support/renderDataHook'
import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from './builders'
import { flushAlerts } from './liveApp'

// Jest's timers stand still during each run, so a run that waited on one would never finish.

const task = buildTask()

/** A signed-in device whose app has been closed, after completing `task` offline if `hasEdit`. */
const createClosedApp = async ({ hasEdit = false } = {}) => {
  const app = await renderDataHook(() => null, {
    ...buildConsentOptions('granted', true),
    tasks: [{ ...task }],
  })
  await app.setOnline(false)
  if (hasEdit) await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  await advanceClock(0)
  await setAppState('background')
  screen.unmount()
  await app.setOnline(true)

  const { server, gateways, createSessionManager } = app
  const runTask = (manager = createSessionManager()) => runBackgroundSync(manager, gateways.push)
  const mountApp = async (manager = createSessionManager()) => {
    render(<App gateways={gateways} sessionManager={manager} />)
    await advanceClock(0)
    await flushAlerts()
    return manager
  }
  return { server, push: gateways.push, createSessionManager, runTask, mountApp }
}

describe('the edit queue', () => {
  it('is sent once', async () => {
    const { server, runTask } = await createClosedApp({ hasEdit: true })

    await runTask()
    await runTask()

    expect(server.listRequests('updateTask')).toMatchObject([{ body: { done: true } }])
  })

  it('is sent without the notification permission', async () => {
    const { server, push, runTask } = await createClosedApp({ hasEdit: true })
    push.permission = 'denied'

    await runTask()

    expect(server.listRequests('updateTask')).toHaveLength(1)
  })

  it('is kept for the next run when the server is unreachable', async () => {
    const { server, runTask } = await createClosedApp({ hasEdit: true })
    server.setReachable(false)
    await expect(runTask()).rejects.toMatchObject({ kind: 'network' })
    server.setReachable(true)

    await runTask()

    expect(server.listRequests('updateTask')).toHaveLength(1)
  })

  it('is sent once when the user opens the app during a run', async () => {
    const app = await createClosedApp({ hasEdit: true })
    const manager = app.createSessionManager()
    const response = app.server.deferNext('updateTask')
    const run = app.runTask(manager)
    await advanceClock(0)

    await setAppState('active')
    await app.mountApp(manager)
    response.release()
    await act(() => run)

    expect(app.server.listRequests('updateTask')).toHaveLength(1)
  })

  it('leaves the notice of lost access to the next launch', async () => {
    const { server, runTask, mountApp } = await createClosedApp({ hasEdit: true })
    Object.assign(server.records, { settlements: [], tasks: [] })
    await runTask()

    await setAppState('active')
    await mountApp()

    expect(screen.getByText(/^1 .*change/)).toBeOnTheScreen()
  })
})

describe('the schedule', () => {
  const alert = toScheduledAlert([buildDeadlineAlert({ refId: task.id, dueAt: task.dueAt })])

  it('gains a deadline that was added while the app was closed', async () => {
    const { server, push, runTask } = await createClosedApp()
    server.records.scheduledAlerts.push(alert)

    await runTask()

    expect(push.scheduledAlerts).toMatchObject([{ sendAt: new Date(alert.sendAt) }])
  })

  it('keeps that deadline when the app is next opened offline', async () => {
    const { server, push, runTask, mountApp } = await createClosedApp()
    await runTask()
    server.records.scheduledAlerts.push(alert)
    await runTask()
    server.setReachable(false)

    await mountApp()

    expect(push.scheduledAlerts).toHaveLength(1)
  })

  it('leaves out a task whose completion is still queued', async () => {
    const { server, push, runTask } = await createClosedApp({ hasEdit: true })
    server.records.scheduledAlerts.push(alert)
    failOperation(server, 'updateTask')

    await runTask()

    expect(push.scheduledAlerts).toEqual([])
  })

  it('is emptied when the session has ended', async () => {
    const { server, push, runTask } = await createClosedApp()
    server.records.scheduledAlerts.push(alert)
    await runTask()
    server.endSessions()

    await expect(runTask()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' })

    expect(push.scheduledAlerts).toEqual([])
  })
})

it('says that alerts have stopped when it finds the session ended', async () => {
  const { server, push, runTask } = await createClosedApp()
  server.endSessions()

  await expect(runTask()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' })

  expect(push.deliveredAlerts).toMatchObject([
    { title: 'Please sign in again', body: 'This phone gets no deadline alerts until you do.' },
  ])
})

describe('a new notification', () => {
  it('is presented by one run only', async () => {
    const { server, push, runTask } = await createClosedApp()
    server.records.notifications.push(buildNotification())

    await runTask()
    await runTask()

    expect(push.deliveredAlerts).toHaveLength(1)
  })

  it('is not presented after its scheduled alert was delivered', async () => {
    const { server, push, runTask } = await createClosedApp()
    const notification = buildDeadlineAlert()
    server.records.scheduledAlerts.push(toScheduledAlert([notification]))
    await runTask()
    push.fireAlert(push.scheduledAlerts[0].id)
    Object.assign(server.records, { scheduledAlerts: [], notifications: [notification] })

    await runTask()

    expect(push.deliveredAlerts).toMatchObject([{ title: 'Check your deadline' }])
  })

  it('is not presented after the user opted out on another device', async () => {
    const { server, push, runTask } = await createClosedApp()
    server.records.users[0].pushOptIn = false
    server.records.notifications.push(buildNotification())

    await runTask()

    expect(push.deliveredAlerts).toEqual([])
  })

  it('is presented once when the mounted app receives it too', async () => {
    const { server, push, runTask, mountApp } = await createClosedApp()
    const manager = await mountApp()
    server.records.notifications.push(buildNotification())
    server.emitChange('Settlement', { id: SETTLEMENT_ID })

    await act(() => runTask(manager))
    await flushAlerts()

    expect(push.deliveredAlerts).toHaveLength(1)
  })

  it('is presented when the system mounts the app in the background', async () => {
    const { server, push, mountApp } = await createClosedApp()
    server.records.notifications.push(buildNotification({ createdAt: getTimeInHours(-1) }))

    await mountApp()

    expect(push.deliveredAlerts).toHaveLength(1)
  })
})

it('sets no timer while it refreshes the token, sends an edit and alerts', async () => {
  const { server, push, runTask } = await createClosedApp({ hasEdit: true })
  server.expireAccessTokens()
  server.records.notifications.push(buildNotification())
  jest.clearAllTimers()

  await runTask()

  expect(push.deliveredAlerts).toHaveLength(1)
  expect(jest.getTimerCount()).toBe(0)
})

it('runs in a process whose screens have been unmounted', async () => {
  const { server, push, runTask, mountApp } = await createClosedApp()
  const manager = await mountApp()
  screen.unmount()
  server.records.notifications.push(buildNotification())

  await runTask(manager)

  expect(push.deliveredAlerts).toHaveLength(1)
})
