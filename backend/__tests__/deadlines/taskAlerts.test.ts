import { getTimeInHours } from '../support/clock.js'
import { dispatchAlertsAtHour, listAlertThresholds } from '../support/feeds.js'
import { createTeam } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask, updateTask } from '../support/tasks.js'

it('sends the assignee the 48 h, 24 h and overdue alerts', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })

  await dispatchAlertsAtHour(24)
  await dispatchAlertsAtHour(48)
  await dispatchAlertsAtHour(72)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h', 'Due24h', 'Overdue'])
})

it('sends no later alert for a task completed 30 h before it is due', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })
  await dispatchAlertsAtHour(42)
  await updateTask(buyer, task, { done: true })

  await dispatchAlertsAtHour(80)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
})

it('tells an open app about an alert', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(47) })

  const messages = await collectLiveMessages(buyer, () => dispatchAlertsAtHour(0))

  expect(messages).toEqual([
    { type: 'RecordChanged', settlementId: settlement.id, refKind: 'Task', refId: task.id },
  ])
})
