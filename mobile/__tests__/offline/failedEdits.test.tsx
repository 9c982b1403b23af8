import { screen, waitFor } from '@testing-library/react-native'

import { useTask } from '@/hooks/useTasks'

import { buildTask, SETTLEMENT_ID } from '../../dev/server/builders'
import { HttpError } from '../../dev/server/types'
import { pressButton } from '../components/pressButton'
import { renderDataHook } from '../support/renderDataHook'

const task = buildTask({ title: 'Book the surveyor' })

const renderTask = async () => {
  const app = await renderDataHook(() => useTask(SETTLEMENT_ID, task.id).data, { tasks: [task] })
  await app.waitForSync()
  return app
}

const completeTaskOnFailingServer = async () => {
  const app = await renderTask()
  app.server.handlers.updateTask = () => {
    throw new HttpError(500, { code: 'INTERNAL_ERROR', message: 'Something went wrong' })
  }
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))
  return app
}

it.each([
  [429, 'RATE_LIMITED'],
  [500, 'INTERNAL_ERROR'],
  [503, 'SERVICE_UNAVAILABLE'],
] as const)('keeps an edit after status %i, and sends it on Retry', async (status, code) => {
  const app = await renderTask()
  app.server.refuseNext('updateTask', status, { code, message: 'Try again later' })
  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))

  await pressButton('Retry syncing')

  expect(app.server.records.tasks[0].done).toBe(true)
})

it('names the failed edit, and offers no Discard after one failure', async () => {
  await completeTaskOnFailingServer()

  expect(screen.getByText('Couldn’t sync “Book the surveyor”')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull()
})

it('reverts an edit that is discarded after three failures', async () => {
  const app = await completeTaskOnFailingServer()
  await pressButton('Retry syncing')
  await pressButton('Retry syncing')

  await pressButton('Discard')
  await pressButton('Discard change')

  await waitFor(() => expect(app.getResult()?.done).toBe(false))
  expect(screen.queryByText('Couldn’t sync “Book the surveyor”')).toBeNull()
})

it('warns, and still sends the edit, when storage is full', async () => {
  const app = await renderTask()
  jest.spyOn(app.gateways.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))

  await app.makeEdits(({ setTaskDone }) => setTaskDone(task, true))

  expect(await screen.findByText('We couldn’t save this change on your phone')).toBeOnTheScreen()
  expect(app.server.records.tasks[0].done).toBe(true)
})
