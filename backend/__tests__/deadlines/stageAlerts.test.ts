import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import type { Role } from '../../src/schemas/common.js'
import type { StageKey } from '../../src/schemas/stages.js'
import { createAccount } from '../support/accounts.js'
import {
  ALL_THRESHOLDS,
  DATE_DUE_AT_HOUR_80,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  getThresholdsByRole,
  listAlertThresholds,
} from '../support/alerts.js'
import { listEvents } from '../support/feeds.js'
import { addMember, revokeMember, transferOwnership } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { completeStages, getStage, patchStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'
import { dependencies } from '../support/testServer.js'

const createTeamWithDatedStage = async (key: StageKey, ownerRole?: Role) => {
  const team = await createTeam(ownerRole)
  await patchStage(team.agent, team.settlement, key, { dueDate: DATE_DUE_AT_HOUR_80 }).expect(200)
  return { ...team, stage: getStage(team.settlement, key) }
}

it.each([
  ['PreApproval', { Adviser: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
  ['OfferAccepted', { Agent: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
  ['DepositPaid', { Adviser: ALL_THRESHOLDS, Buyer: ALL_THRESHOLDS }],
  ['FinanceCleared', { Adviser: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
  ['TitleSearch', { Lawyer: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
  ['ContractsSigned', { Lawyer: ALL_THRESHOLDS, Buyer: ALL_THRESHOLDS }],
  ['Inspection', { Agent: ALL_THRESHOLDS, Buyer: ALL_THRESHOLDS }],
  ['StatementIssued', { Lawyer: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
  ['FundsReleased', { Lawyer: ALL_THRESHOLDS, Buyer: ['Overdue'] }],
] as const)('alerts the owning role and the owning Buyer about %s', async (key, expected) => {
  const team = await createTeamWithDatedStage(key)

  await dispatchAlertsAtHours(32, 56, 80)

  expect(await getThresholdsByRole(team, team.stage)).toEqual(expected)
})

it('sends the overdue alert to a professional owner instead of the Buyer', async () => {
  const team = await createTeamWithDatedStage('TitleSearch', 'Agent')

  await dispatchAlertsAtHours(32, 56, 80)

  expect(await getThresholdsByRole(team, team.stage)).toEqual({
    Lawyer: ALL_THRESHOLDS,
    Agent: ['Overdue'],
  })
})

it('sends the overdue alert to the new owner after a transfer', async () => {
  const team = await createTeamWithDatedStage('TitleSearch')
  await transferOwnership(team.buyer, team.settlement, team.adviser).expect(200)

  await dispatchAlertsAtHour(80)

  expect(await getThresholdsByRole(team, team.stage)).toEqual({
    Lawyer: ['Overdue'],
    Adviser: ['Overdue'],
  })
})

it('alerts every member of the owning role', async () => {
  const { owner, lawyer, settlement, stage } = await createTeamWithDatedStage('TitleSearch')
  const secondLawyer = await addMember(owner, settlement, 'Lawyer')

  await dispatchAlertsAtHour(32)

  expect(await listAlertThresholds(lawyer, stage)).toEqual(['Due48h'])
  expect(await listAlertThresholds(secondLawyer, stage)).toEqual(['Due48h'])
})

it('alerts the owner once the owning role has no member', async () => {
  const team = await createTeamWithDatedStage('TitleSearch')
  await revokeMember(team.owner, team.settlement, team.lawyer)

  await dispatchAlertsAtHours(32, 56, 80)

  expect(await getThresholdsByRole(team, team.stage)).toEqual({ Buyer: ALL_THRESHOLDS })
})

it('passes the reminders from the owner to a Lawyer who joins 30 h before the due time', async () => {
  const owner = await createAccount()
  const settlement = await createSettlement(owner)
  const stage = getStage(settlement, 'TitleSearch')
  await patchStage(owner, settlement, 'TitleSearch', { dueDate: DATE_DUE_AT_HOUR_80 }).expect(200)
  await dispatchAlertsAtHours(32, 50)

  const lawyer = await addMember(owner, settlement, 'Lawyer')
  await dispatchAlertsAtHours(50, 56)

  expect(await listAlertThresholds(lawyer, stage)).toEqual(['Due48h', 'Due24h'])
  expect(await listAlertThresholds(owner, stage)).toEqual(['Due48h'])
})

it('keeps alerting about a Blocked stage', async () => {
  const { adviser, settlement, stage } = await createTeamWithDatedStage('PreApproval')
  await patchStage(adviser, settlement, 'PreApproval', {
    status: 'Blocked',
    blockedReason: 'Payslips are missing',
  }).expect(200)

  await dispatchAlertsAtHour(80)

  expect(await listAlertThresholds(adviser, stage)).toEqual(['Overdue'])
})

it.each([{ status: 'Complete' }, { dueDate: null }])('sends nothing after %j', async (changes) => {
  const team = await createTeamWithDatedStage('OfferAccepted')
  await completeStages(team.buyer, team.settlement, 1)
  await patchStage(team.agent, team.settlement, 'OfferAccepted', changes).expect(200)

  await dispatchAlertsAtHour(80)

  expect(await getThresholdsByRole(team, team.stage)).toEqual({})
})

it('starts a new set of alerts for a new due date', async () => {
  const { agent, lawyer, settlement, stage } = await createTeamWithDatedStage('TitleSearch')
  await dispatchAlertsAtHour(80)

  await patchStage(agent, settlement, 'TitleSearch', { dueDate: '2027-01-13' }).expect(200)
  await dispatchAlertsAtHour(81)

  expect(await listAlertThresholds(lawyer, stage)).toEqual(['Overdue', 'Due48h'])
})

it('makes a stage due on 20 July in New York overdue at 21:00 UTC', async () => {
  const { agent, settlement } = await createTeam('Buyer', { timeZone: 'America/New_York' })
  await patchStage(agent, settlement, 'Inspection', { dueDate: '2027-07-20' }).expect(200)

  await dispatchDueAlerts(dependencies, new Date('2027-07-20T20:59:59Z'))
  await dispatchDueAlerts(dependencies, new Date('2027-07-20T21:00:00Z'))

  const [newestEvent] = await listEvents(agent, settlement)
  expect(newestEvent).toMatchObject({ threshold: 'Overdue', createdAt: '2027-07-20T21:00:00.000Z' })
})
