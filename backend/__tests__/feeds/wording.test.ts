import type { Account } from '../support/accounts.js'
import {
  DATE_DUE_AT_HOUR_80,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
} from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import {
  createInvite,
  joinSettlement,
  leaveSettlement,
  revokeMember,
  transferOwnership,
} from '../support/members.js'
import { cancelSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

/** Oldest first. */
const listSummaries = async (viewer: Account, settlement: { id: string }, kind: string) =>
  (await listEvents(viewer, settlement, { kind })).map(({ summary }) => summary).reverse()

describe('the feed', () => {
  it('words each settlement event', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const path = `/settlements/${settlement.id}`
    await buyer.patch(path, { price: 38_500_000 })
    await buyer.post(`${path}/reschedule`, { targetDate: '2027-10-07', reason: 'Lender delay' })
    await cancelSettlement(buyer, settlement)
    await buyer.post(`${path}/reactivate`)
    await completeStages(buyer, settlement, 9)

    expect(await listSummaries(lawyer, settlement, 'Settlement')).toEqual([
      'Erin created the settlement',
      'Erin edited the property details',
      'Erin moved the settlement date',
      'Erin cancelled the settlement',
      'Erin reactivated the settlement',
      'The purchase is settled',
    ])
  })

  it('words each member event', async () => {
    const { buyer, adviser, lawyer, agent, settlement } = await createTeam()
    const { code } = await createInvite(buyer, settlement, 'Lawyer')
    await buyer.delete(`/invites/${code}`)
    await leaveSettlement(agent, settlement)
    await revokeMember(buyer, settlement, adviser)
    await transferOwnership(buyer, settlement, lawyer)

    expect((await listSummaries(buyer, settlement, 'Member')).slice(-6)).toEqual([
      'Jack joined as Agent',
      'You invited someone as Lawyer',
      'You cancelled the Lawyer invite',
      'Jack left the settlement',
      'You removed Tom from the settlement',
      'You made Priya the owner',
    ])
  })

  it('words each task event', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })
    await updateTask(lawyer, task, { title: 'Compare insurers' })
    await updateTask(lawyer, task, { dueAt: getTimeInHours(100) })
    await updateTask(lawyer, task, { assigneeId: adviser.id })
    await updateTask(adviser, task, { done: true })
    await updateTask(buyer, task, { done: false })
    await lawyer.delete(`/tasks/${task.id}`)

    expect(await listSummaries(buyer, settlement, 'Task')).toEqual([
      'Priya created a task for you',
      'Priya edited a task',
      'Priya moved the due date',
      'Priya reassigned a task to Tom',
      'Tom completed a task',
      'You reopened a task',
      'Priya deleted a task',
    ])
  })

  it('words each stage event', async () => {
    const { buyer, adviser, agent, settlement } = await createTeam()
    await patchStage(agent, settlement, 'PreApproval', { dueDate: '2027-03-01' })
    for (const changes of [
      { note: 'Chased by phone' },
      { status: 'InProgress' },
      { status: 'Blocked', blockedReason: 'Payslips are missing' },
      { status: 'Complete' },
      { status: 'InProgress' },
    ]) {
      await patchStage(adviser, settlement, 'PreApproval', changes)
    }

    expect(await listSummaries(buyer, settlement, 'Stage')).toEqual([
      'Jack changed the due date',
      'Tom updated the note',
      'Tom started a stage',
      'Tom marked a stage as blocked',
      'Tom completed a stage',
      'Tom reopened a stage',
    ])
  })
})

describe('people', () => {
  it.each([
    ['Lawyer', 'You created a task for yourself'],
    ['Buyer', 'Priya created a task for themselves'],
  ] as const)("words the Lawyer's own task for the %s as %j", async (role, summary) => {
    const { members, lawyer, settlement } = await createTeam()

    await createTask(lawyer, settlement)

    expect(await listSummaries(members[role], settlement, 'Task')).toEqual([summary])
  })

  it.each([
    ['Buyer', 'A departed member’s task passed to you'],
    ['Agent', 'A departed member’s task passed to Erin'],
  ] as const)("words a revoked member's task for the %s as %j", async (role, summary) => {
    const { members, buyer, lawyer, settlement } = await createTeam()
    await createTask(lawyer, settlement)

    await revokeMember(buyer, settlement, lawyer)

    expect(await listSummaries(members[role], settlement, 'Task')).toContain(summary)
  })

  it('tells a returning member that their departure deleted a request', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    await requestDocument(adviser, settlement, lawyer)
    await leaveSettlement(lawyer, settlement)

    await joinSettlement(buyer, settlement, 'Lawyer', lawyer)

    expect(await listSummaries(lawyer, settlement, 'Task')).toContain(
      'A document request was deleted because you left',
    )
  })

  it.each([
    ['Aoife Byrne', 'Aoife'],
    ['Dr Okafor', 'Dr Okafor'],
    ['J. Byrne', 'J. Byrne'],
    ['Byrne, Erin', 'Byrne, Erin'],
    ['%{subject}', '%{subject}'],
  ])('calls a member who is now named %j %j', async (displayName, shortName) => {
    const { buyer, lawyer, settlement } = await createTeam()

    await buyer.patch('/me', { displayName }).expect(200)

    expect(await listSummaries(lawyer, settlement, 'Settlement')).toEqual([
      `${shortName} created the settlement`,
    ])
  })
})

describe('the inbox', () => {
  it('words a new task and each of its alerts', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const { title } = await createTask(lawyer, settlement, { assigneeId: buyer.id })

    await dispatchAlertsAtHours(24, 48, 72)

    expect(await listUnreadNotifications(buyer)).toMatchObject([
      { title, summary: 'Overdue' },
      { title, summary: '24-hour reminder' },
      { title, summary: '48-hour reminder' },
      { title, summary: 'New task from Priya' },
    ])
  })

  it('asks whether an overdue inspection took place', async () => {
    const { agent, settlement } = await createTeam()
    await createTask(agent, settlement, { kind: 'Inspection' })

    await dispatchAlertsAtHour(72)

    expect(await listUnreadNotifications(agent)).toMatchObject([
      { summary: 'Did the inspection take place?' },
    ])
  })

  it('titles an alert about the settlement date', async () => {
    const { buyer } = await createTeam('Buyer', { targetDate: DATE_DUE_AT_HOUR_80 })

    await dispatchAlertsAtHour(32)

    expect(await listUnreadNotifications(buyer)).toMatchObject([{ title: 'Settlement date' }])
  })

  it('names a Blocked stage and gives the reason', async () => {
    const { buyer, lawyer, settlement } = await createTeam()

    await patchStage(lawyer, settlement, 'TitleSearch', {
      status: 'Blocked',
      blockedReason: 'Boundary dispute',
    })

    expect(await listUnreadNotifications(buyer)).toMatchObject([
      { summary: 'Title search is blocked', note: 'Boundary dispute' },
    ])
  })
})
