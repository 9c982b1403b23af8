import { screen } from '@testing-library/react-native'

import { buildScheduledAlert } from '@/alerts/buildDeviceAlerts'

import { buildTask, lawyer, SETTLEMENT_ID, toPerson } from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { actAndFlush } from '../support/actAndFlush'
import { getCurrentRoute } from '../support/renderApp'
import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from './builders'
import { flushAlerts, renderLiveApp } from './liveApp'

const TASK_ID = 'task-with-alert'
const notification = buildDeadlineAlert({ refId: TASK_ID })
const alert = buildScheduledAlert(toScheduledAlert([notification]))

const renderTask = async (overrides = {}) => {
  const app = await renderLiveApp({
    ...buildConsentOptions('granted', true),
    tasks: [buildTask({ id: TASK_ID, ...overrides })],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Tasks' }],
  })
  const pressMarkDone = async () => {
    await actAndFlush(() => app.push.openAlert(alert, 'markedDone'))
    await flushAlerts()
  }
  const listSentValues = () => app.server.listRequests('updateTask').map(({ body }) => body.done)

  return { ...app, pressMarkDone, listSentValues }
}

it('opens and completes the task from a cold start, with Undo', async () => {
  const options = buildConsentOptions('granted', true)
  options.gateways.push.openAlert(alert, 'markedDone')

  const { server } = await renderLiveApp({
    ...options,
    tasks: [buildTask({ id: TASK_ID })],
    notifications: [notification, buildDeadlineAlert()],
  })

  expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: TASK_ID } })
  expect(server.records.tasks).toMatchObject([{ done: true }])
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
})

it('reopens the task on Undo', async () => {
  const { pressMarkDone, listSentValues } = await renderTask()
  await pressMarkDone()

  await pressButton('Undo')
  await flushAlerts()

  expect(listSentValues()).toEqual([true, false])
})

it('queues the completion of a saved task while offline', async () => {
  const { pressMarkDone, listSentValues, setOnline } = await renderTask()
  await setOnline(false)
  await pressMarkDone()

  await setOnline(true)
  await flushAlerts()

  expect(listSentValues()).toEqual([true])
})

it.each([
  ['already done', { done: true }, 'Already done'],
  ['now someone else’s', { assignee: toPerson(lawyer) }, /^This task is now assigned to/],
  ['deleted', { id: 'another-task' }, 'Not marked as done'],
])('sends nothing, and says so, for a task that is %s', async (_state, overrides, expectedText) => {
  const { pressMarkDone, listSentValues } = await renderTask(overrides)

  await pressMarkDone()

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(listSentValues()).toEqual([])
})
