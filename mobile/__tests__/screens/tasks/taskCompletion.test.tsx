import { screen, waitFor } from '@testing-library/react-native'
import { Animated } from 'react-native'

import { buildTask, getTimeInHours } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { pressCheckbox, selectRadio } from '../../components/selectionControls'
import { actAndFlush } from '../../support/actAndFlush'
import { failOperation } from '../../support/failOperation'
import { getCurrentRoute } from '../../support/renderApp'
import { buildRequest } from '../documents/fixtures'
import { renderTasks } from './fixtures'

const task = buildTask()
const request = buildRequest()

it('completes a ticked task with one haptic', async () => {
  const { server, gateways } = await renderTasks({ tasks: [task] })

  await pressCheckbox(task.title)

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: true }]))
  expect(gateways.device.hapticCount).toBe(1)
})

it('keeps a ticked task under Just done', async () => {
  await renderTasks({ tasks: [task] })

  await pressCheckbox(task.title)

  expect(await screen.findByRole('heading', { name: 'Just done' })).toBeVisible()
  expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked()
})

it('completes once on a double tap', async () => {
  const { gateways } = await renderTasks({ tasks: [task] })
  await screen.findByRole('checkbox')
  const start = jest.fn()
  jest.spyOn(Animated, 'timing').mockReturnValueOnce({ start, stop: jest.fn(), reset: jest.fn() })

  await pressCheckbox(task.title)
  await pressCheckbox(task.title)
  await actAndFlush(() => start.mock.lastCall[0]({ finished: true }))

  expect(gateways.device.hapticCount).toBe(1)
})

it('reopens the task on Undo', async () => {
  const { server } = await renderTasks({ tasks: [task] })
  await pressCheckbox(task.title)

  await pressButton('Undo')

  await waitFor(() => expect(server.records.appliedEdits).toHaveLength(2))
  expect(server.records.tasks).toMatchObject([{ done: false }])
})

it('withdraws Undo when the completion is refused', async () => {
  const { server } = await renderTasks({ tasks: [task] })
  const message = 'This settlement is cancelled.'
  server.refuseNext('updateTask', 409, { code: 'SETTLEMENT_CANCELLED', message })

  await pressCheckbox(task.title)

  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

it('reopens a done task from its checkbox', async () => {
  const { server } = await renderTasks({
    tasks: [{ ...task, done: true, doneAt: getTimeInHours(-30) }],
  })
  await selectRadio('Done')

  await pressCheckbox(task.title)

  await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: false }]))
})

it('marks a task completed offline as waiting to sync', async () => {
  const { setOnline } = await renderTasks({ tasks: [task] })
  await screen.findByRole('checkbox')
  await setOnline(false)

  await pressCheckbox(task.title)

  expect(await screen.findByText('Done · will sync when you’re online')).toBeVisible()
})

it('marks a task as waiting to sync while the server fails', async () => {
  const { server } = await renderTasks({ tasks: [task] })
  failOperation(server, 'updateTask')

  await pressCheckbox(task.title)

  expect(await screen.findByText('Waiting to sync')).toBeVisible()
})

it('unticks a task whose completion the server refuses', async () => {
  const { server } = await renderTasks({ tasks: [task] })
  server.refuseNext('updateTask', 409, {
    code: 'SETTLEMENT_CANCELLED',
    message: 'It is cancelled.',
  })

  await pressCheckbox(task.title)

  expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen()
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked())
})

describe('ticking a document request', () => {
  it('opens the upload form for that request on Upload', async () => {
    await renderTasks({ tasks: [request] })
    await pressCheckbox(request.title)

    await pressButton(/^Upload/)

    expect(getCurrentRoute()).toMatchObject({
      name: 'UploadDocument',
      params: { requestId: request.id },
    })
  })

  it('completes it on Sent another way', async () => {
    const { server } = await renderTasks({ tasks: [request] })
    await pressCheckbox(request.title)

    await pressButton(/^Sent another way/)

    await waitFor(() => expect(server.records.tasks).toMatchObject([{ done: true }]))
  })

  it('disables Upload offline and says why', async () => {
    const { setOnline } = await renderTasks({ tasks: [request] })
    await pressCheckbox(request.title)

    await setOnline(false)

    expect(screen.getByRole('button', { name: /^Upload, .*back online/ })).toBeDisabled()
  })
})
