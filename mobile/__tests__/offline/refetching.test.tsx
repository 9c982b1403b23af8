import { act } from '@testing-library/react-native'
import { useState } from 'react'

import { useScheduledAlerts } from '@/hooks/useDeadlines'
import { useUnreadCount } from '@/hooks/useNotifications'
import { useSettlements } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'
import { queryKeys } from '@/offline/cache/queryKeys'

import {
  adviser,
  buildActivityEvent,
  buildNotification,
  buildSettlement,
  buildTask,
  createId,
  lawyer,
  SETTLEMENT_ID,
  toPerson,
} from '../../dev/server/builders'
import { buildDeadlineAlert, toScheduledAlert } from '../alerts/builders'
import { advanceClock, setAppState } from '../support/deviceState'
import { SERVER_ERROR } from '../support/failOperation'
import { renderDataHook } from '../support/renderDataHook'

const task = buildTask()
const savedSettlement = buildSettlement({ id: createId() })
const savedTask = buildTask({ settlementId: savedSettlement.id })

const useLists = () => {
  const [settlementId, openSettlement] = useState(SETTLEMENT_ID)
  useSettlements('Active')
  return { openSettlement, tasks: useOpenTasks(settlementId).data }
}

/** Opens and leaves `savedSettlement`, so that it is saved and off screen. */
const renderLists = async () => {
  const app = await renderDataHook(useLists, {
    settlements: [buildSettlement(), savedSettlement],
    tasks: [task],
  })
  for (const settlementId of [savedSettlement.id, SETTLEMENT_ID]) {
    await act(async () => app.getResult().openSettlement(settlementId))
    await advanceClock(2000)
  }
  app.server.requests.length = 0

  return {
    ...app,
    listOperations: () => app.server.requests.map(({ operationId }) => operationId),
    getSavedTasks: () =>
      app.getManager().queryClient.getQueryData(queryKeys.openTasks(savedSettlement.id)),
  }
}

it('follows a changed task with one request', async () => {
  const app = await renderLists()
  app.server.records.tasks[0].title = 'Call the insurer'

  app.server.emitChange('Task', task)
  await advanceClock(2000)

  expect(app.getResult().tasks).toMatchObject([{ title: 'Call the insurer' }])
  expect(app.listOperations()).toEqual(['getRecordSnapshot'])
})

it('refetches the lists when the snapshot fails', async () => {
  const app = await renderLists()
  app.server.records.tasks = []
  app.server.refuseNext('getRecordSnapshot', 500, SERVER_ERROR)

  app.server.emitChange('Task', task)
  await advanceClock(2000)

  expect(app.getResult().tasks).toEqual([])
})

it('never shows a snapshot that predates an accepted edit', async () => {
  const app = await renderLists()
  const staleResponse = app.server.deferNextResponse('getRecordSnapshot')
  app.server.emitChange('Task', task)
  await advanceClock(200)
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  await advanceClock(0)
  app.server.deferNext('getRecordSnapshot')

  staleResponse.release()
  await advanceClock(2000)

  expect(app.getResult().tasks).toEqual([])
})

it('keeps a saved settlement current while it is off screen', async () => {
  const app = await renderLists()
  app.server.records.tasks.push(savedTask)

  app.server.emitChange('Member', savedSettlement)
  await advanceClock(2000)

  expect(app.getSavedTasks()).toMatchObject([{ id: savedTask.id }])
})

it('refetches at launch a saved settlement that changed while the app was closed', async () => {
  const app = await renderLists()
  app.server.records.tasks.push(savedTask)

  await app.restartApp()
  await advanceClock(2000)

  expect(app.getSavedTasks()).toMatchObject([{ id: savedTask.id }])
})

it('requests at launch nothing twice, and nothing of an unchanged saved settlement', async () => {
  const app = await renderLists()
  await setAppState('active')
  await advanceClock(2000)
  app.server.requests.length = 0

  await app.restartApp()
  await advanceClock(5000)

  expect(app.listOperations().sort()).toEqual([
    'getUser',
    'listSettlementVersions',
    'listSettlements',
    'listTasks',
  ])
})

it('refetches the unread count when a setting changes on another device', async () => {
  const app = await renderDataHook(useUnreadCount, { notifications: [buildNotification()] })
  await app.waitForSync()
  app.server.handlers.getUnreadCount = () => ({ count: 0 })

  app.server.emitMessage({ type: 'AccountChanged' })
  await advanceClock(2000)

  expect(app.getResult()).toBe(0)
})

describe('truncated scheduled alerts, when a task that is not cached is completed', () => {
  const otherTask = buildTask({
    assignee: toPerson(adviser),
    creator: toPerson(adviser),
    done: true,
  })
  const scheduledAlerts = [{ ...toScheduledAlert([buildDeadlineAlert()]), deadlineCount: 500 }]

  const countRefetches = async (records: object) => {
    const app = await renderDataHook(useScheduledAlerts, {
      user: lawyer,
      scheduledAlerts,
      ...records,
    })
    await app.waitForSync()
    app.server.requests.length = 0

    app.server.emitChange('Task', otherTask)
    await advanceClock(2000)
    return app.server.listRequests('listScheduledAlerts').length
  }

  it('are not refetched if it never involved the user', async () => {
    expect(await countRefetches({ tasks: [otherTask] })).toBe(0)
  })

  it('are refetched if the user created it', async () => {
    expect(await countRefetches({ tasks: [{ ...otherTask, creator: toPerson(lawyer) }] })).toBe(1)
  })

  it('are refetched if it has been reassigned', async () => {
    const activity = [buildActivityEvent({ refId: otherTask.id, type: 'TaskReassigned' })]

    expect(await countRefetches({ tasks: [otherTask], activity })).toBe(1)
  })
})
