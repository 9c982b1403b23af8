import { act, screen, waitFor } from '@testing-library/react-native'

import { useDeadlineCounts, useDeadlines, useScheduledAlerts } from '@/hooks/useDeadlines'
import { useSettlements } from '@/hooks/useSettlements'
import { useDoneTasks, useOpenTasks } from '@/hooks/useTasks'

import { buildTask, buyer, getTimeInHours, SETTLEMENT_ID } from '../../dev/server/builders'
import { renderDataHook } from '../support/renderDataHook'

const task = buildTask({ title: 'Book the surveyor', dueAt: getTimeInHours(30) })
const laterTask = buildTask({ title: 'Read the draft contract', dueAt: getTimeInHours(100) })
const newTaskFields = {
  settlementId: SETTLEMENT_ID,
  title: 'Collect the keys',
  assigneeId: buyer.id,
  dueAt: getTimeInHours(200),
}

const useTaskViews = () => ({
  openTasks: useOpenTasks(SETTLEMENT_ID).data,
  doneTasks: useDoneTasks(SETTLEMENT_ID).data,
  deadlines: useDeadlines('Responsible').data,
  counts: useDeadlineCounts('Responsible'),
  cards: useSettlements('Active').data,
  alerts: useScheduledAlerts().data,
})

const renderTasks = async () => {
  const app = await renderDataHook(useTaskViews, {
    tasks: [task, laterTask],
    scheduledAlerts: [
      {
        sendAt: task.dueAt,
        deadlineCount: 1,
        deadlines: [{ ...task, kind: 'Task', threshold: 'Overdue' }],
      },
    ],
  })
  await app.waitForSync()
  await waitFor(() => expect(Object.values(app.getResult())).not.toContain(undefined))
  return app
}

const completeTaskOffline = async () => {
  const app = await renderTasks()
  await app.setOnline(false)
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  return app
}

describe('a task completed offline', () => {
  it('moves to the done list, marked as waiting', async () => {
    const app = await completeTaskOffline()

    expect(app.getResult().openTasks).toMatchObject([{ id: laterTask.id }])
    expect(app.getResult().doneTasks).toMatchObject([{ id: task.id, isWaitingToSync: true }])
  })

  it('is counted in the offline banner', async () => {
    await completeTaskOffline()

    expect(screen.getByText('1 to sync')).toBeVisible()
  })

  it('leaves My deadlines and its counts', async () => {
    const app = await completeTaskOffline()

    expect(app.getResult().deadlines).toMatchObject([{ id: laterTask.id }])
    expect(app.getResult().counts).toEqual({ overdue: 0, dueSoon: 0, later: 1 })
  })

  it("is replaced as its settlement card's next deadline", async () => {
    const app = await completeTaskOffline()

    expect(app.getResult().cards).toMatchObject([{ nextDeadline: { id: laterTask.id } }])
  })

  it('loses its scheduled alerts', async () => {
    const app = await completeTaskOffline()

    expect(app.getResult().alerts).toEqual([])
  })

  it('regains its scheduled alerts after Undo', async () => {
    const app = await completeTaskOffline()

    await app.makeEdits(({ setTaskDone }) => setTaskDone(task, false))

    expect(app.getResult().alerts).toMatchObject([{ deadlines: [{ threshold: 'Overdue' }] }])
  })

  it('shows as done in every render through a restart and a reconnect, then syncs', async () => {
    const app = await completeTaskOffline()
    const renderCount = app.results.length

    await app.restartApp()
    await app.setOnline(true)
    await app.waitForSync()

    const doneIdsByRender = app.results
      .slice(renderCount)
      .map(({ doneTasks }) => doneTasks?.[0]?.id)
    expect(new Set(doneIdsByRender)).toEqual(new Set([task.id]))
    expect(app.getResult().doneTasks?.[0]).not.toHaveProperty('isWaitingToSync')
    expect(app.server.records.tasks[0].done).toBe(true)
  })
})

it('creates one done task when the first response of the replay is lost', async () => {
  const app = await renderTasks()
  await app.setOnline(false)
  await app.makeEdits(({ createTask, setTaskDone }) => setTaskDone(createTask(newTaskFields), true))
  app.server.loseNextResponse('createTask')

  await app.setOnline(true)
  await app.setOnline(false)
  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.listRequests('createTask').length).toBeGreaterThan(1)
  expect(app.server.records.tasks.slice(2)).toMatchObject([
    { title: 'Collect the keys', done: true },
  ])
  expect(app.server.records.appliedEdits).toMatchObject([
    { operationId: 'createTask' },
    { operationId: 'updateTask' },
  ])
})

it('keeps a task open that was reopened after the response to its completion was lost', async () => {
  const app = await renderTasks()
  app.server.loseNextResponse('updateTask')
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  await app.setOnline(false)
  Object.assign(app.server.records.tasks[0], { done: false, doneAt: null })

  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.listRequests('updateTask')).toHaveLength(2)
  expect(app.server.records.tasks[0].done).toBe(false)
  expect(app.getResult().openTasks).toMatchObject([{ id: task.id }, { id: laterTask.id }])
})

it('reverts no row when a refetch arrives while an edit is waiting', async () => {
  const app = await renderTasks()
  app.server.deferNext('updateTask')
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  const renderCount = app.results.length

  app.server.records.tasks[1].title = 'Sign the contract'
  act(() => app.server.emitChange('Task', laterTask))

  await waitFor(() =>
    expect(app.getResult().openTasks).toMatchObject([{ title: 'Sign the contract' }]),
  )
  const renderedOpenTasks = app.results.slice(renderCount).flatMap(({ openTasks }) => openTasks)
  expect(renderedOpenTasks).not.toContainEqual(expect.objectContaining({ id: task.id }))
})

it('keeps the identity of an unchanged row through an edit and its refetch', async () => {
  const app = await renderTasks()
  const unchangedRow = app.getResult().openTasks![1]

  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  await app.waitForSync()

  expect(app.getResult().openTasks![0]).toBe(unchangedRow)
})

it('sends only the changed fields, with the values that the user saw', async () => {
  const app = await renderTasks()

  await app.makeEdits(({ updateTask }) =>
    updateTask(task, { title: ' Call the  surveyor ', dueAt: task.dueAt }),
  )
  await app.waitForSync()

  expect(app.server.listRequests('updateTask')[0].body).toEqual({
    title: 'Call the surveyor',
    expected: { title: 'Book the surveyor' },
  })
})

it('hides a task that was deleted offline', async () => {
  const app = await renderTasks()
  await app.setOnline(false)

  await app.makeEdits(({ deleteTask }) => deleteTask(task))

  expect(app.getResult().openTasks).toMatchObject([{ id: laterTask.id }])
  expect(app.getResult().deadlines).toMatchObject([{ id: laterTask.id }])
})

it('completes a task from My deadlines when its settlement was never opened', async () => {
  const app = await renderDataHook(() => useDeadlines('Responsible').data, { tasks: [task] })
  await waitFor(() => expect(app.getResult()).toHaveLength(1))

  await app.makeEdits(({ setTaskDone }) => setTaskDone(app.getResult()![0], true))
  await app.waitForSync()

  expect(app.server.records.tasks[0].done).toBe(true)
})
