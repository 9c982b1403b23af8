import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const listAlertEvents = async (member: Account, settlement: { id: string }) =>
  (await listEvents(member, settlement)).filter(({ type }) => type === 'DeadlineAlert')

it('records one event without an actor for an alert with two recipients', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })

  await dispatchAlertsAtHour(72)

  expect(await listEvents(buyer, settlement, { refId: task.id })).toMatchObject([
    { type: 'DeadlineAlert', actor: null, threshold: 'Overdue', dueAt: task.dueAt },
    { type: 'TaskCreated' },
  ])
})

it('keeps the alert in the inbox and the feed while deadlines are toggled off', async () => {
  const { buyer, settlement } = await createTeam()
  await buyer.patch('/me', { notifPrefs: { Deadline: false } }).expect(200)
  const task = await createTask(buyer, settlement)

  await dispatchAlertsAtHour(24)

  const [newestEvent] = await listEvents(buyer, settlement)
  expect(newestEvent).toMatchObject({ refId: task.id, threshold: 'Due48h' })
  expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
})

it('records a new event for a deadline that is moved away and back', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  await dispatchAlertsAtHour(24)
  await updateTask(buyer, task, { dueAt: getTimeInHours(200) })
  await updateTask(buyer, task, { dueAt: task.dueAt })

  await dispatchAlertsAtHour(25)

  expect(await listAlertEvents(buyer, settlement)).toHaveLength(2)
})

it('records no second event for a new assignee after an extension request', async () => {
  const { buyer, adviser, lawyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { assigneeId: adviser.id })
  await dispatchAlertsAtHour(24)
  const extension = { dueAt: getTimeInHours(200), reason: 'The lender is slow' }
  await adviser.post(`/tasks/${task.id}/extension-request`, extension).expect(200)
  await updateTask(buyer, task, { assigneeId: lawyer.id })

  await dispatchAlertsAtHour(25)

  expect(await listAlertEvents(buyer, settlement)).toHaveLength(1)
})

describe('an alert that a new assignee receives later', () => {
  const createReassignedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.buyer, team.settlement)
    await dispatchAlertsAtHour(24)
    await updateTask(team.buyer, task, { assigneeId: team.lawyer.id })
    await dispatchAlertsAtHour(25)
    return team
  }

  it('is in the feed once, at the time that it was first sent', async () => {
    const { buyer, settlement } = await createReassignedTask()

    expect(await listAlertEvents(buyer, settlement)).toMatchObject([
      { threshold: 'Due48h', createdAt: getTimeInHours(24).toISOString() },
    ])
  })

  it('is first in their inbox', async () => {
    const { lawyer } = await createReassignedTask()

    expect(await listUnreadNotifications(lawyer)).toMatchObject([
      { threshold: 'Due48h', createdAt: getTimeInHours(25).toISOString() },
      { type: 'TaskReassigned' },
    ])
  })

  it('is followed in the feed by the next threshold', async () => {
    const { buyer, settlement } = await createReassignedTask()

    await dispatchAlertsAtHour(48)

    expect(await listAlertEvents(buyer, settlement)).toMatchObject([
      { threshold: 'Due24h' },
      { threshold: 'Due48h' },
    ])
  })
})
