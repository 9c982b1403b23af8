import fc from 'fast-check'

import { queryKeys } from '@/offline/cache/queryKeys'
import { SessionManager, type SignedInState } from '@/offline/SessionManager'
import type { Task } from '@/types/api'

import { buildSettlement, buyer, getTimeInHours, SETTLEMENT_ID } from '../../dev/server/builders'
import { createTestDevice } from '../support/testDevice'

const MAX_RETRY_DELAY_MS = 60_000

const settlement = buildSettlement()

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constant('edit'),
    fc.constantFrom(
      'loseResponse',
      'failRequest',
      'deferRequest',
      'goOffline',
      'goOnline',
      'restart',
      'advanceClock',
    ),
  ),
  operationId: fc.constantFrom('createTask', 'updateTask', 'deleteTask', 'updateStage'),
  recordIndex: fc.nat(8),
})
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

const createSimulation = async () => {
  const { server, gateways, setOnline } = await createTestDevice()
  const expectedEdits: object[] = []
  const deferredResponses: { release: () => void }[] = []
  let tasks: Task[] = []
  let manager: SessionManager

  const getEngine = () => (manager.state.getState() as SignedInState).engine
  const releaseResponses = () => deferredResponses.splice(0).forEach(({ release }) => release())

  const launchApp = async () => {
    manager = new SessionManager(gateways, jest.fn())
    await manager.start()
    manager.queryClient.setQueryData(queryKeys.settlement(SETTLEMENT_ID), settlement)
  }

  const makeEdit = ({ operationId, recordIndex }: Step) => {
    const { createTask, updateTask, deleteTask, updateStage } = getEngine().editActions
    const text = `Edit ${expectedEdits.length}`
    const task = tasks[recordIndex % tasks.length]

    if (operationId === 'updateStage') {
      updateStage(settlement.stages[recordIndex], { note: text })
      expectedEdits.push({ operationId, body: { note: text } })
    } else if (operationId === 'createTask' || !task) {
      tasks.push(
        createTask({
          settlementId: SETTLEMENT_ID,
          title: text,
          assigneeId: buyer.id,
          dueAt: getTimeInHours(72),
        }),
      )
      expectedEdits.push({ operationId: 'createTask', body: { title: text } })
    } else if (operationId === 'updateTask') {
      updateTask(task, { title: text })
      expectedEdits.push({ operationId, params: { id: task.id }, body: { title: text } })
    } else {
      deleteTask(task)
      tasks = tasks.filter(({ id }) => id !== task.id)
      expectedEdits.push({ operationId, params: { id: task.id } })
    }
  }

  const actions: Record<Step['action'], (step: Step) => unknown> = {
    edit: makeEdit,
    loseResponse: ({ operationId }) => server.loseNextResponse(operationId),
    failRequest: ({ operationId }) =>
      server.refuseNext(operationId, 503, { code: 'SERVICE_UNAVAILABLE', message: 'Unavailable' }),
    deferRequest: ({ operationId }) => deferredResponses.push(server.deferNext(operationId)),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    advanceClock: () => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS),
    // A request in flight reaches the server after the app has stopped.
    restart: () => {
      manager.stop()
      releaseResponses()
      return launchApp()
    },
  }

  const runSteps = async (steps: Step[]) => {
    await launchApp()
    for (const step of steps) {
      await actions[step.action](step)
      await jest.advanceTimersByTimeAsync(0)
    }
    releaseResponses()
    await setOnline(true)
    await jest.runAllTimersAsync()
    manager.stop()
  }

  return { server, gateways, expectedEdits, runSteps }
}

it('applies each edit once and in order, despite lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const { server, gateways, expectedEdits, runSteps } = await createSimulation()

      await runSteps(steps)

      expect(server.records.appliedEdits).toMatchObject(expectedEdits)
      expect(await gateways.storage.getAllKeys()).not.toContainEqual(
        expect.stringContaining('queue.'),
      )
    },
  )

  await fc.assert(property, { seed: 4, numRuns: 100 })
})
