import type { Account } from '../support/accounts.js'
import {
  DATE_DUE_AT_HOUR_80,
  dispatchAlertsAtHour,
  listAlertThresholds,
} from '../support/alerts.js'
import { collectNotificationKinds, listEvents } from '../support/feeds.js'
import { getSettlement } from '../support/settlements.js'
import { getStage, patchStage } from '../support/stages.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

/** By default it moves the settlement date by 7 days, from 30 September. */
const postReschedule = (member: Account, settlement: { id: string }, fields = {}) =>
  member.post(`/settlements/${settlement.id}/reschedule`, {
    targetDate: '2027-10-07',
    reason: 'Lender delay',
    ...fields,
  })

const getPreview = (member: Account, settlement: { id: string }, targetDate: string) =>
  member.get(`/settlements/${settlement.id}/reschedule-preview`).query({ targetDate })

const createTeamWithDeadlines = async () => {
  const team = await createTeam()
  const { lawyer, agent, settlement } = team
  const task = await createTask(lawyer, settlement, { dueAt: '2027-03-26T17:00:00Z' })
  await patchStage(agent, settlement, 'TitleSearch', { dueDate: '2027-05-04' }).expect(200)
  return { ...team, task, stage: getStage(settlement, 'TitleSearch') }
}

describe('the preview', () => {
  it('lists open deadlines with old and new dates, and flags weekends', async () => {
    const { agent, settlement, task } = await createTeamWithDeadlines()

    const { body } = await getPreview(agent, settlement, '2027-10-01').expect(200)

    expect(body).toMatchObject({
      dayOffset: 1,
      items: [
        { title: task.title, dueDate: '2027-03-26', newDueDate: '2027-03-27', isWeekend: true },
        {
          title: 'Title search',
          dueDate: '2027-05-04',
          newDueDate: '2027-05-05',
          isWeekend: false,
        },
      ],
    })
  })

  it('omits a done task', async () => {
    const { agent, settlement, task, stage } = await createTeamWithDeadlines()
    await updateTask(agent, task, { done: true })

    const { body } = await getPreview(agent, settlement, '2027-10-01').expect(200)

    expect(body.items).toMatchObject([{ id: stage.id }])
  })

  it("takes dates and weekends from the settlement's time zone", async () => {
    const { agent, settlement } = await createTeam('Buyer', { timeZone: 'Australia/Sydney' })
    await createTask(agent, settlement, { dueAt: '2027-06-04T08:00:00+10:00' })

    const { body } = await getPreview(agent, settlement, '2027-10-01').expect(200)

    expect(body.items).toMatchObject([{ newDueDate: '2027-06-05', isWeekend: true }])
  })
})

it.each([
  ['Buyer', 403],
  ['Adviser', 403],
  ['Lawyer', 200],
  ['Agent', 200],
] as const)('answers the %s with %i when the Lawyer is the owner', async (role, status) => {
  const { members, settlement } = await createTeam('Lawyer')

  expect((await getPreview(members[role], settlement, '2027-10-07')).status).toBe(status)
  expect((await postReschedule(members[role], settlement)).status).toBe(status)
})

it('moves 26 March 17:00 in London by 7 days to 2 April 16:00 UTC', async () => {
  const { agent, settlement, task } = await createTeamWithDeadlines()

  await postReschedule(agent, settlement, { deadlineIds: [task.id] }).expect(200)

  expect((await getTask(agent, task)).dueAt).toBe('2027-04-02T16:00:00.000Z')
})

it('moves only the selected deadlines', async () => {
  const { agent, settlement, task, stage } = await createTeamWithDeadlines()

  const { body } = await postReschedule(agent, settlement, { deadlineIds: [stage.id] }).expect(200)

  expect(body.targetDate).toBe('2027-10-07')
  expect(getStage(body, 'TitleSearch').dueDate).toBe('2027-05-11')
  expect((await getTask(agent, task)).dueAt).toBe(task.dueAt)
})

it('moves deadlines to earlier dates', async () => {
  const { agent, settlement, stage } = await createTeamWithDeadlines()

  const { body } = await postReschedule(agent, settlement, {
    targetDate: '2027-09-25',
    deadlineIds: [stage.id],
  })

  expect(getStage(body, 'TitleSearch').dueDate).toBe('2027-04-29')
})

it('moves nothing twice when the request is repeated', async () => {
  const { agent, settlement, stage } = await createTeamWithDeadlines()
  const fields = { deadlineIds: [stage.id], expectedTargetDate: settlement.targetDate }
  await postReschedule(agent, settlement, fields).expect(200)

  const { body } = await postReschedule(agent, settlement, fields).expect(200)

  expect(getStage(body, 'TitleSearch').dueDate).toBe('2027-05-11')
})

it('says that the first reason was saved when a repeat has another', async () => {
  const { agent, settlement } = await createTeam()
  const fields = { expectedTargetDate: settlement.targetDate }
  await postReschedule(agent, settlement, fields).expect(200)

  const { body } = await postReschedule(agent, settlement, { ...fields, reason: 'Seller delay' })

  expect(body.code).toBe('ALREADY_SAVED')
})

it('refuses a move whose preview is outdated', async () => {
  const { buyer, agent, settlement } = await createTeam()
  await postReschedule(buyer, settlement, { targetDate: '2027-10-01' }).expect(200)

  const { body } = await postReschedule(agent, settlement, { expectedTargetDate: '2027-09-30' })

  expect(body.code).toBe('EDIT_CONFLICT')
})

it('does not report deadlines as moved when another member chose the same date first', async () => {
  const { buyer, agent, settlement, stage } = await createTeamWithDeadlines()
  const fields = { deadlineIds: [stage.id], expectedTargetDate: settlement.targetDate }
  await postReschedule(buyer, settlement).expect(200)

  const { body } = await postReschedule(agent, settlement, fields)

  expect(body.code).toBe('EDIT_CONFLICT')
})

it('needs a reason', async () => {
  const { agent, settlement } = await createTeam()

  const { body } = await postReschedule(agent, settlement, { reason: ' ' }).expect(400)

  expect(body.fieldErrors).toMatchObject([{ field: 'reason' }])
})

it('moves nothing if one deadline cannot move', async () => {
  const { agent, settlement, task } = await createTeamWithDeadlines()
  const lastTask = await createTask(agent, settlement, { dueAt: '2099-12-30T12:00:00Z' })

  await postReschedule(agent, settlement, { deadlineIds: [task.id, lastTask.id] }).expect(400)

  expect((await getTask(agent, task)).dueAt).toBe(task.dueAt)
  expect((await getSettlement(agent, settlement)).targetDate).toBe(settlement.targetDate)
})

it('sends each other member one notification for the whole move', async () => {
  const team = await createTeamWithDeadlines()
  const { agent, settlement, task, stage } = team

  const kinds = await collectNotificationKinds(team, () =>
    postReschedule(agent, settlement, { deadlineIds: [task.id, stage.id] }),
  )

  expect(kinds).toEqual({ Buyer: ['Critical'], Adviser: ['Critical'], Lawyer: ['Critical'] })
})

it('records the reason and each old and new date', async () => {
  const { agent, settlement, task, stage } = await createTeamWithDeadlines()

  await postReschedule(agent, settlement, { deadlineIds: [task.id, stage.id] }).expect(200)

  expect(await listEvents(agent, settlement, { limit: 3 })).toMatchObject([
    { note: 'Lender delay', dueChange: { from: '2027-09-30', to: '2027-10-07' } },
    { refId: stage.id, dueChange: { from: '2027-05-04', to: '2027-05-11' } },
    { refId: task.id, dueChange: { from: task.dueAt, to: '2027-04-02T16:00:00.000Z' } },
  ])
})

it('starts a new set of alerts for the settlement date and the selected deadlines', async () => {
  const { buyer, settlement } = await createTeam('Buyer', { targetDate: DATE_DUE_AT_HOUR_80 })
  const task = await createTask(buyer, settlement)
  await dispatchAlertsAtHour(80)

  await postReschedule(buyer, settlement, { targetDate: '2027-01-13', deadlineIds: [task.id] })
  await dispatchAlertsAtHour(81)

  expect(await listAlertThresholds(buyer, settlement)).toEqual(['Overdue', 'Due48h'])
  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue', 'Due48h'])
})

it('refuses the whole move when a reviewed deadline has another due time', async () => {
  const { agent, lawyer, settlement, task } = await createTeamWithDeadlines()
  await updateTask(lawyer, task, { dueAt: '2027-02-01T17:00:00Z' })

  const { body } = await postReschedule(agent, settlement, {
    deadlineIds: [task.id],
    expectedDeadlines: [{ id: task.id, dueAt: task.dueAt }],
  })

  expect(body.code).toBe('EDIT_CONFLICT')
  expect((await getSettlement(agent, settlement)).targetDate).toBe(settlement.targetDate)
})
