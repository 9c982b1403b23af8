import { screen, waitFor } from '@testing-library/react-native'

import { useMarkReadOnOpen, useUnreadCount } from '@/hooks/useNotifications'
import { useSettlements } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'

import { buildNotification, buildTask, SETTLEMENT_ID } from '../../dev/server/builders'
import { advanceClock, setAppState } from '../support/deviceState'
import { renderDataHook } from '../support/renderDataHook'

const OFFLINE_MESSAGE = 'Offline – showing saved data'

const task = buildTask()

const renderLists = async () => {
  const app = await renderDataHook(() => ({
    tasks: useOpenTasks(SETTLEMENT_ID).data,
    cards: useSettlements('Active').data,
    unreadCount: useUnreadCount(),
  }))
  await advanceClock(5000)
  return app
}

it('refetches the record and the unread count after a live message', async () => {
  const app = await renderLists()
  app.server.records.tasks.push(task)
  app.server.records.notifications.push(buildNotification({ refId: task.id }))

  app.server.emitChange('Task', task)
  await advanceClock(200)

  expect(app.getResult()).toMatchObject({ tasks: [{ id: task.id }], unreadCount: 1 })
})

it.each([
  { intervalMs: 0, maxRequestCount: 1 },
  { intervalMs: 10, maxRequestCount: 4 },
])(
  'refetches each query at most $maxRequestCount times for 100 messages $intervalMs ms apart',
  async ({ intervalMs, maxRequestCount }) => {
    const app = await renderLists()
    const queryCount = Object.keys(app.getResult()).length
    app.server.requests.length = 0

    for (const newTask of Array.from({ length: 100 }, () => buildTask())) {
      app.server.records.tasks.push(newTask)
      app.server.emitChange('Task', newTask)
      await advanceClock(intervalMs)
    }
    await advanceClock(2000)

    expect(app.getResult().tasks).toHaveLength(100)
    expect(app.server.requests.length).toBeLessThanOrEqual(queryCount * maxRequestCount)
  },
)

it('refetches again when a message arrives while an older response is in flight', async () => {
  const app = await renderLists()
  const staleResponse = app.server.deferNextResponse('listTasks')
  app.server.emitChange('Member', { id: SETTLEMENT_ID })
  await advanceClock(200)
  app.server.records.tasks.push(task)
  app.server.emitChange('Task', task)
  await advanceClock(2000)

  staleResponse.release()
  await advanceClock(2000)

  expect(app.getResult().tasks).toHaveLength(1)
})

it('refetches on returning to the foreground', async () => {
  const app = await renderLists()
  await setAppState('background')
  app.server.records.tasks.push(task)

  await setAppState('active')
  await advanceClock(200)

  expect(app.getResult().tasks).toHaveLength(1)
})

it('refetches what changed while it was offline', async () => {
  const app = await renderLists()
  await app.setOnline(false)
  app.server.records.tasks.push(task)

  await app.setOnline(true)
  await advanceClock(200)

  expect(app.getResult().tasks).toHaveLength(1)
})

it('receives live messages again after reconnecting with an expired token', async () => {
  const app = await renderLists()
  await app.setOnline(false)
  app.server.expireAccessTokens()
  await app.setOnline(true)
  await advanceClock(1000)

  app.server.records.tasks.push(task)
  app.server.emitChange('Task', task)
  await advanceClock(1000)

  expect(app.getResult().tasks).toHaveLength(1)
})

it('shows the offline banner when the device has a network but the server is unreachable', async () => {
  const app = await renderLists()

  app.server.setReachable(false)
  await advanceClock(200)

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible()
})

it('goes back online by itself after a network failure', async () => {
  const app = await renderLists()
  app.server.loseNextResponse('deleteTask')
  await app.makeEdits(({ deleteTask }) => deleteTask(task))
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible()

  await advanceClock(3000)

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull()
})

describe('useMarkReadOnOpen', () => {
  const useOpenRecord = () => {
    useMarkReadOnOpen(task.id)
    return useUnreadCount()
  }

  it("marks only that record's notifications read", async () => {
    const notifications = [buildNotification({ refId: task.id }), buildNotification()]

    const app = await renderDataHook(useOpenRecord, { notifications })

    await waitFor(() => expect(app.getResult()).toBe(1))
  })

  it.each([
    ['active', 0],
    ['background', 1],
  ] as const)(
    'in app state %s, leaves %i unread when a notification arrives',
    async (appState, expectedCount) => {
      const app = await renderDataHook(useOpenRecord)
      await setAppState(appState)

      app.server.records.notifications.push(buildNotification({ refId: task.id }))
      app.server.emitChange('Task', task)
      await advanceClock(2000)
      await advanceClock(2000)

      expect(app.getResult()).toBe(expectedCount)
    },
  )
})
