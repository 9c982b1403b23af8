import { useSettlement } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'

import { adviser, buildTask, SETTLEMENT_ID } from '../../dev/server/builders'
import { renderDataHook } from '../support/renderDataHook'

const task = buildTask()

const renderTask = async () => {
  const app = await renderDataHook(() => useOpenTasks(SETTLEMENT_ID), { tasks: [task] })
  await app.waitForSync()

  return {
    ...app,
    setDone: (done: boolean) => app.makeEdits(({ setTaskDone }) => setTaskDone(task, done)),
    syncUpdates: async () => {
      await app.setOnline(true)
      await app.waitForSync()
      return app.server.listRequests('updateTask')
    },
  }
}

const undoAfterLostResponse = async () => {
  const app = await renderTask()
  app.server.loseNextResponse('updateTask')
  await app.setDone(true)
  await app.setOnline(false)
  await app.setDone(false)
  return app
}

it('sends nothing for a completion that was undone offline', async () => {
  const app = await renderTask()
  await app.setOnline(false)

  await app.setDone(true)
  await app.setDone(false)

  expect(await app.syncUpdates()).toEqual([])
})

it('names the completion in an undo when the server may have received it', async () => {
  const app = await undoAfterLostResponse()

  const [completion, ...laterRequests] = await app.syncUpdates()

  expect(laterRequests).toMatchObject([
    { body: { done: false, undoneKey: completion.idempotencyKey } },
  ])
})

it('sends a completion that follows such an undo', async () => {
  const app = await undoAfterLostResponse()

  await app.setDone(true)

  expect((await app.syncUpdates()).map(({ body }) => body.done)).toEqual([true, false, true])
})

describe('a Pending stage that is completed and reopened offline', () => {
  /** Resolves with the status that the reopening expects, once the stage has `serverFields`. */
  const syncReopening = async (serverFields: object) => {
    const app = await renderDataHook(() => useSettlement(SETTLEMENT_ID))
    await app.waitForSync()
    await app.setOnline(false)
    const stage = app.getResult().data!.stages.find(({ status }) => status === 'Pending')!
    await app.makeEdits(({ updateStage }) => {
      updateStage(stage, { status: 'Complete' })
      updateStage({ ...stage, status: 'Complete' }, { status: 'InProgress' })
    })
    const { stages } = app.server.records.settlements[0]
    Object.assign(
      stages.find(({ id }) => id === stage.id)!,
      serverFields,
    )

    await app.setOnline(true)
    await app.waitForSync()
    return app.server.listRequests('updateStage')[1].body.expected?.status
  }

  it('reopens the user’s own completion', async () => {
    expect(await syncReopening({})).toBe('Complete')
  })

  it('conflicts with another member’s completion', async () => {
    expect(await syncReopening({ status: 'Complete', completedBy: adviser.id })).toBe('Pending')
  })
})
