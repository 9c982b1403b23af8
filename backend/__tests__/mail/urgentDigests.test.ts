import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listSubjects, sendDigestsAtMinutes } from '../support/digests.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'
import { database } from '../support/testServer.js'

let team: Team
let task: Awaited<ReturnType<typeof createTask>>

const moveTask = (hourCount: number) =>
  updateTask(team.lawyer, task, { dueAt: getTimeInHours(hourCount) })

const moveDeposit = (dueDate: string) =>
  team.agent.patch(`/stages/${team.settlement.stages[2]!.id}`, { dueDate }).expect(200)

const moveSettlementDate = (targetDate: string) =>
  team.lawyer
    .post(`/settlements/${team.settlement.id}/reschedule`, {
      targetDate,
      reason: 'Agreed',
      deadlineIds: [],
    })
    .expect(200)

const alertBuyer = async (hourCount: number) => {
  const ownTask = await createTask(team.buyer, team.settlement, {
    dueAt: getTimeInHours(hourCount),
  })
  await dispatchAlertsAtHour(0)
  return ownTask
}

const listLaterSubjects = () => listSubjects(team.buyer).slice(1)

// The Buyer's first email goes at minute 1, and starts the hourly limit.
beforeEach(async () => {
  team = await createTeam('Lawyer')
  const fields = { assigneeId: team.buyer.id, dueAt: getTimeInHours(300) }
  task = await createTask(team.lawyer, team.settlement, fields)
  await moveDeposit('2027-02-08')
  await sendDigestsAtMinutes([0, 1])
})

it.each([
  ['A task is due Fri 8 Jan, 17:00 GMT', () => alertBuyer(8)],
  ['A task is overdue', () => alertBuyer(-1)],
  ['A task moved earlier', () => moveTask(200)],
  ['A stage moved earlier', () => moveDeposit('2027-01-20')],
  ['A settlement moved earlier', () => moveSettlementDate('2027-01-22')],
])('sends "%s" after a minute, within the hourly limit', async (subject, notifyBuyer) => {
  await notifyBuyer()

  await sendDigestsAtMinutes([10, 11])

  expect(listLaterSubjects()).toEqual([subject])
})

it.each([
  ['a 48 h alert', () => alertBuyer(30)],
  ['a move to a later time', () => moveTask(400)],
  ['a move to an earlier time that was undone', () => moveTask(200).then(() => moveTask(300))],
])('holds %s for the hourly limit', async (_description, notifyBuyer) => {
  await notifyBuyer()

  await sendDigestsAtMinutes([10, 11, 59])
  expect(listLaterSubjects()).toEqual([])

  await sendDigestsAtMinutes([61])
  expect(listLaterSubjects()).toHaveLength(1)
})

it('sends at most one email in 5 minutes', async () => {
  await alertBuyer(-1)

  await sendDigestsAtMinutes([2, 3, 5])
  expect(listLaterSubjects()).toEqual([])

  await sendDigestsAtMinutes([6])
  expect(listLaterSubjects()).toEqual(['A task is overdue'])
})

it('includes what was waiting for the hourly limit', async () => {
  await moveTask(400)
  await sendDigestsAtMinutes([5])
  await alertBuyer(-1)

  await sendDigestsAtMinutes([10, 11])

  expect(listLaterSubjects()).toEqual(['1 deadline is overdue, and there’s 1 other update'])
})

it('returns to the hourly limit once the urgent alert is resolved', async () => {
  await moveTask(400)
  const overdueTask = await alertBuyer(-1)
  await sendDigestsAtMinutes([10])
  await updateTask(team.buyer, overdueTask, { done: true })

  await sendDigestsAtMinutes([11, 12, 59])
  expect(listLaterSubjects()).toEqual([])

  await sendDigestsAtMinutes([61])
  expect(listLaterSubjects()).toEqual(['A task moved'])
})

it('sends a digest about a settlement whose time zone is unknown', async () => {
  await moveDeposit('2027-01-20')
  await database.system.execute("UPDATE settlements SET time_zone = 'Area/Unknown' WHERE id = $1", [
    team.settlement.id,
  ])

  await sendDigestsAtMinutes([10, 11])

  expect(listLaterSubjects()).toEqual(['A stage moved earlier'])
})
