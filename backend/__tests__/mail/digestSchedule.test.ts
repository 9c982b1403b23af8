import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { deleteAccount } from '../support/auth.js'
import { getTimeInHours } from '../support/clock.js'
import { listSubjects, sendDigestsAtMinutes } from '../support/digests.js'
import { markRead } from '../support/feeds.js'
import { setSmtpAvailable } from '../support/mailbox.js'
import { revokeMember } from '../support/members.js'
import { cancelSettlement } from '../support/settlements.js'
import { completeStages } from '../support/stages.js'
import { createTask, requestDocument } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const NEW_TASK_SUBJECT = 'A task was added for you'

const assignTaskToLawyer = ({ buyer, lawyer, settlement }: Team) =>
  createTask(buyer, settlement, { assigneeId: lawyer.id })

const alertLawyer = async ({ lawyer, settlement }: Team) => {
  const task = await createTask(lawyer, settlement, { dueAt: getTimeInHours(30) })
  await dispatchAlertsAtHour(0)
  return task
}

let team: Team

beforeEach(async () => {
  team = await createTeam()
})

describe('frequency', () => {
  it('emails a notification once, however long it stays unread', async () => {
    await assignTaskToLawyer(team)

    await sendDigestsAtMinutes([0, 2, 70, 72, 1440, 1442])

    expect(listSubjects(team.lawyer)).toEqual([NEW_TASK_SUBJECT])
  })

  it('sends one email when two processes run the job', async () => {
    await assignTaskToLawyer(team)

    await Promise.all([sendDigestsAtMinutes([0, 2]), sendDigestsAtMinutes([0, 2])])

    expect(listSubjects(team.lawyer)).toEqual([NEW_TASK_SUBJECT])
  })

  it('sends no second email within an hour', async () => {
    await assignTaskToLawyer(team)
    await sendDigestsAtMinutes([0, 2])
    await assignTaskToLawyer(team)

    await sendDigestsAtMinutes([3, 61])

    expect(listSubjects(team.lawyer)).toEqual([NEW_TASK_SUBJECT])
  })

  it('gathers that hour’s notifications into the next email', async () => {
    await assignTaskToLawyer(team)
    await sendDigestsAtMinutes([0, 2])
    await assignTaskToLawyer(team)
    await sendDigestsAtMinutes([10])
    await assignTaskToLawyer(team)

    await sendDigestsAtMinutes([62])

    expect(listSubjects(team.lawyer)).toEqual([NEW_TASK_SUBJECT, 'You have 2 updates in Keyday'])
  })

  it('does not start the hour for a kind that is off', async () => {
    await team.lawyer.patch('/me', { notifPrefs: { StageChange: false } }).expect(200)
    await completeStages(team.buyer, team.settlement, 1)
    await sendDigestsAtMinutes([0, 2])
    await assignTaskToLawyer(team)

    await sendDigestsAtMinutes([3, 5])

    expect(listSubjects(team.lawyer)).toEqual([NEW_TASK_SUBJECT])
  })
})

describe('an enqueued digest', () => {
  beforeEach(async () => {
    await alertLawyer(team)
    await sendDigestsAtMinutes([0])
  })

  it.each([
    ['reads the alert', () => markRead(team.lawyer)],
    ['is revoked', () => revokeMember(team.buyer, team.settlement, team.lawyer)],
    ['turns email off', () => team.lawyer.patch('/me', { emailOptIn: false })],
    ['deletes the account', () => deleteAccount(team.lawyer)],
  ])('is not sent once the recipient %s', async (_description, sendRequest) => {
    await sendRequest()

    await sendDigestsAtMinutes([2])

    expect(listSubjects(team.lawyer)).toEqual([])
  })
})

describe('toggles', () => {
  it.each([
    ['Deadline', alertLawyer],
    ['TaskUpdate', assignTaskToLawyer],
    ['DocumentRequest', () => requestDocument(team.adviser, team.settlement, team.lawyer)],
  ])('sends no email for %s while it is off', async (kind, notifyLawyer) => {
    await team.lawyer.patch('/me', { notifPrefs: { [kind]: false } }).expect(200)
    await notifyLawyer(team)

    await sendDigestsAtMinutes([0, 2])

    expect(listSubjects(team.lawyer)).toEqual([])
  })

  it('emails a Critical notification while the other kinds are off', async () => {
    const notifPrefs = { Deadline: false, TaskUpdate: false, DocumentRequest: false }
    await team.lawyer.patch('/me', { notifPrefs }).expect(200)
    await assignTaskToLawyer(team)
    await cancelSettlement(team.buyer, team.settlement)

    await sendDigestsAtMinutes([0, 2])

    expect(listSubjects(team.lawyer)).toEqual(['A settlement was cancelled'])
  })

  it('sends no backlog when email is turned on again', async () => {
    await team.lawyer.patch('/me', { emailOptIn: false }).expect(200)
    await cancelSettlement(team.buyer, team.settlement)
    await sendDigestsAtMinutes([0, 2])

    await team.lawyer.patch('/me', { emailOptIn: true }).expect(200)
    await sendDigestsAtMinutes([70, 72])

    expect(listSubjects(team.lawyer)).toEqual([])
  })
})

describe('an SMTP outage', () => {
  beforeEach(() => setSmtpAvailable(false))

  it('does not delay in-app alerts', async () => {
    const task = await alertLawyer(team)
    await sendDigestsAtMinutes([0, 2])

    await dispatchAlertsAtHour(6)

    expect(await listAlertThresholds(team.lawyer, task)).toEqual(['Due48h', 'Due24h'])
  })

  it('is followed by one email', async () => {
    await alertLawyer(team)
    await sendDigestsAtMinutes([0, 2, 20, 40])

    setSmtpAvailable(true)
    await sendDigestsAtMinutes([60, 130, 132])

    expect(listSubjects(team.lawyer)).toEqual(['A task is due Sat 9 Jan, 15:00 GMT'])
  })
})
