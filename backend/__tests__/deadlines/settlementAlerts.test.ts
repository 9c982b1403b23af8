import {
  ALL_THRESHOLDS,
  DATE_DUE_AT_HOUR_80,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  getThresholdsByRole,
  listAlerts,
  listAlertThresholds,
} from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { markRead } from '../support/feeds.js'
import { joinSettlement, revokeMember } from '../support/members.js'
import { cancelSettlement, reactivateSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

/** The Buyer has a task, a stage and the settlement date, all due at hour 80. */
const createTeamWithDeadlines = async () => {
  const team = await createTeam('Buyer', { targetDate: DATE_DUE_AT_HOUR_80 })
  const { buyer, agent, settlement } = team
  await patchStage(agent, settlement, 'Inspection', { dueDate: DATE_DUE_AT_HOUR_80 }).expect(200)
  return { ...team, task: await createTask(buyer, settlement, { dueAt: getTimeInHours(80) }) }
}

it('alerts every member about the settlement date', async () => {
  const team = await createTeamWithDeadlines()

  await dispatchAlertsAtHours(32, 56, 80)

  expect(await getThresholdsByRole(team, team.settlement)).toEqual({
    Buyer: ALL_THRESHOLDS,
    Adviser: ALL_THRESHOLDS,
    Lawyer: ALL_THRESHOLDS,
    Agent: ALL_THRESHOLDS,
  })
})

describe('a Cancelled settlement', () => {
  it('sends no alerts', async () => {
    const { buyer, settlement } = await createTeamWithDeadlines()
    await cancelSettlement(buyer, settlement)

    await dispatchAlertsAtHours(32, 56, 80)

    expect(await listAlerts(buyer)).toEqual([])
  })

  it('sends the most urgent crossed threshold of each deadline once reactivated', async () => {
    const { buyer, settlement } = await createTeamWithDeadlines()
    await cancelSettlement(buyer, settlement)
    await dispatchAlertsAtHour(60)

    await reactivateSettlement(buyer, settlement)
    await dispatchAlertsAtHour(60)

    expect(await listAlerts(buyer)).toMatchObject(Array(3).fill({ threshold: 'Due24h' }))
  })

  it('repeats no alert once reactivated', async () => {
    const { buyer, settlement, task } = await createTeamWithDeadlines()
    await dispatchAlertsAtHour(32)
    await cancelSettlement(buyer, settlement)

    await reactivateSettlement(buyer, settlement)
    await dispatchAlertsAtHour(40)

    expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
  })
})

describe('a Settled settlement', () => {
  it('sends only the alerts of its tasks', async () => {
    const { buyer, settlement, task } = await createTeamWithDeadlines()
    await completeStages(buyer, settlement, 9)
    await patchStage(buyer, settlement, 'Inspection', { status: 'InProgress' }).expect(200)

    await dispatchAlertsAtHour(80)

    expect(await listAlerts(buyer)).toMatchObject([{ refId: task.id }])
  })

  it('alerts about the settlement date once FundsReleased is reopened', async () => {
    const { buyer, settlement } = await createTeamWithDeadlines()
    await completeStages(buyer, settlement, 9)

    await patchStage(buyer, settlement, 'FundsReleased', { status: 'InProgress' }).expect(200)
    await dispatchAlertsAtHour(80)

    expect(await listAlertThresholds(buyer, settlement)).toEqual(['Overdue'])
  })
})

describe('a member who is revoked and returns in another role', () => {
  const changeLawyerRole = async ({ owner, lawyer, settlement }: Team) => {
    await revokeMember(owner, settlement, lawyer)
    await joinSettlement(owner, settlement, 'Adviser', lawyer)
  }

  it('gets the alert that the revocation deleted unread', async () => {
    const team = await createTeamWithDeadlines()
    await dispatchAlertsAtHour(80)
    await changeLawyerRole(team)

    await dispatchAlertsAtHour(81)

    expect(await listAlertThresholds(team.lawyer, team.settlement)).toEqual(['Overdue'])
  })

  it('does not get an alert that they had read', async () => {
    const team = await createTeamWithDeadlines()
    await dispatchAlertsAtHour(32)
    await markRead(team.lawyer)
    await changeLawyerRole(team)

    await dispatchAlertsAtHours(33, 56)

    expect(await listAlertThresholds(team.lawyer, team.settlement)).toEqual(['Due24h'])
  })
})
