import { subMilliseconds } from 'date-fns'

import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import {
  ALL_THRESHOLDS,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  getThresholdsByRole,
  listAlertThresholds,
} from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { dependencies } from '../support/testServer.js'

describe('thresholds', () => {
  it('sends the assignee the 48 h, 24 h and overdue alerts', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })

    await dispatchAlertsAtHours(24, 48, 72, 500)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h', 'Due24h', 'Overdue'])
  })

  it('sends nothing 1 ms before the 48 h threshold', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(120) })

    await dispatchDueAlerts(dependencies, subMilliseconds(getTimeInHours(72), 1))

    expect(await listAlertThresholds(buyer, task)).toEqual([])
  })

  it.each([
    [47, 'Due48h'],
    [2, 'Due24h'],
    [-1, 'Overdue'],
  ])('sends a new task that is due in %i h the %s alert alone', async (hourCount, threshold) => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(hourCount) })

    await dispatchAlertsAtHours(0, 1)

    expect(await listAlertThresholds(buyer, task)).toEqual([threshold])
  })

  it('sends the 24 h alert alone after downtime from 50 h to 20 h before the due time', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(120) })

    await dispatchAlertsAtHours(70, 100, 101)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due24h'])
  })
})

describe('recipients', () => {
  it('sends the creator and the owner the overdue alert only', async () => {
    const team = await createTeam()
    const task = await createTask(team.lawyer, team.settlement, { assigneeId: team.adviser.id })

    await dispatchAlertsAtHours(24, 48, 72)

    expect(await getThresholdsByRole(team, task)).toEqual({
      Adviser: ALL_THRESHOLDS,
      Lawyer: ['Overdue'],
      Buyer: ['Overdue'],
    })
  })

  it("sends the owner only the overdue alert of a professional's own inspection", async () => {
    const team = await createTeam()
    const inspection = await createTask(team.agent, team.settlement, { kind: 'Inspection' })

    await dispatchAlertsAtHours(24, 48, 72)

    expect(await getThresholdsByRole(team, inspection)).toEqual({
      Agent: ALL_THRESHOLDS,
      Buyer: ['Overdue'],
    })
  })

  it('sends the owner nothing about a request that they cannot see', async () => {
    const { owner, buyer, lawyer, settlement } = await createTeam('Agent')
    const request = await requestDocument(lawyer, settlement, buyer)

    await dispatchAlertsAtHour(72)

    expect(await listAlertThresholds(owner, request)).toEqual([])
  })

  it('sends the creator of an inspection its reminders too', async () => {
    const team = await createTeam()
    const inspection = await createTask(team.agent, team.settlement, {
      kind: 'Inspection',
      assigneeId: team.buyer.id,
    })

    await dispatchAlertsAtHours(24, 48, 72)

    expect(await getThresholdsByRole(team, inspection)).toEqual({
      Buyer: ALL_THRESHOLDS,
      Agent: ALL_THRESHOLDS,
    })
  })

  it('sends a new assignee the most urgent crossed threshold, and the previous one no more', async () => {
    const team = await createTeam()
    const task = await createTask(team.buyer, team.settlement, { assigneeId: team.adviser.id })
    await dispatchAlertsAtHours(24, 50)

    await updateTask(team.buyer, task, { assigneeId: team.lawyer.id })
    await dispatchAlertsAtHours(50, 72)

    expect(await getThresholdsByRole(team, task)).toEqual({
      Adviser: ['Due48h', 'Due24h'],
      Lawyer: ['Due24h', 'Overdue'],
      Buyer: ['Overdue'],
    })
  })

  it('repeats nothing when a task returns to its previous assignee', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { assigneeId: adviser.id })
    await dispatchAlertsAtHour(24)
    await updateTask(buyer, task, { assigneeId: lawyer.id })

    await updateTask(buyer, task, { assigneeId: adviser.id })
    await dispatchAlertsAtHour(25)

    expect(await listAlertThresholds(adviser, task)).toEqual(['Due48h'])
  })
})

describe('changes to the task', () => {
  it('sends no later alert for a task completed 30 h before it is due', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })
    await dispatchAlertsAtHour(42)
    await updateTask(buyer, task, { done: true })

    await dispatchAlertsAtHours(48, 80)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
  })

  it('sends no alert for a deleted task', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await buyer.delete(`/tasks/${task.id}`).expect(204)

    await dispatchAlertsAtHour(80)

    expect(await listAlertThresholds(buyer, task)).toEqual([])
  })

  it('resumes after a reopening without repeating an alert', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })
    await dispatchAlertsAtHour(24)
    await updateTask(buyer, task, { done: true })

    await updateTask(buyer, task, { done: false })
    await dispatchAlertsAtHours(25, 48)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h', 'Due24h'])
  })

  it('repeats nothing after a change of title', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(72) })
    await dispatchAlertsAtHour(24)

    await updateTask(buyer, task, { title: 'Compare insurers', dueAt: task.dueAt })
    await dispatchAlertsAtHour(25)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
  })

  it('sends all three alerts again, each at its time, once an overdue task moves 120 h ahead', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(-1) })
    await dispatchAlertsAtHour(0)

    await updateTask(buyer, task, { dueAt: getTimeInHours(120) })
    await dispatchAlertsAtHours(71, 72, 95, 96, 119, 120)

    expect(await listUnreadNotifications(buyer)).toMatchObject([
      { threshold: 'Overdue', createdAt: getTimeInHours(120).toISOString() },
      { threshold: 'Due24h', createdAt: getTimeInHours(96).toISOString() },
      { threshold: 'Due48h', createdAt: getTimeInHours(72).toISOString() },
      { threshold: 'Overdue', createdAt: getTimeInHours(0).toISOString() },
    ])
  })
})
