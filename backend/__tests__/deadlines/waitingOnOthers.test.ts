import type { Account } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { patchStage } from '../support/stages.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const assignTask = ({ lawyer, settlement }: Team, assignee: Account, dueHour = -1) =>
  createTask(lawyer, settlement, { assigneeId: assignee.id, dueAt: getTimeInHours(dueHour) })

const remindOverdue = async (member: Account, key = crypto.randomUUID(), query = {}) => {
  const request = member.post('/me/overdue-reminders').query(query).set('Idempotency-Key', key)
  const { items, nextCursor } = (await request.expect(200)).body
  return { outcomes: items.map(({ outcome }: { outcome: string }) => outcome), nextCursor }
}

const countReminders = async (member: Account) =>
  (await listUnreadNotifications(member)).filter(({ type }) => type === 'TaskReminded').length

it("lists a task with its assignee's role, last comment and extension request", async () => {
  const team = await createTeam('Lawyer')
  const { id } = await assignTask(team, team.buyer, 72)
  const extensionRequest = { dueAt: getTimeInHours(96).toISOString(), reason: 'I am away' }
  await team.buyer.post(`/tasks/${id}/comments`, { body: 'On Friday?' }).expect(201)
  await team.buyer.post(`/tasks/${id}/extension-request`, extensionRequest).expect(200)

  const [deadline] = await listItems(team.lawyer, '/me/deadlines', { involvement: 'Waiting' })

  expect(deadline.followUp).toMatchObject({
    assigneeRole: 'Buyer',
    lastComment: { body: 'On Friday?' },
    lastReminder: null,
    extensionRequest,
  })
})

describe('POST /me/overdue-reminders', () => {
  it('reminds the assignees of overdue tasks only', async () => {
    const team = await createTeam('Lawyer')
    await assignTask(team, team.buyer)
    await assignTask(team, team.lawyer)
    await assignTask(team, team.agent, 1)

    expect((await remindOverdue(team.lawyer)).outcomes).toEqual(['Reminded'])
    expect([await countReminders(team.buyer), await countReminders(team.agent)]).toEqual([1, 0])
  })

  it('reports a task that another member reminded recently, and sends nothing', async () => {
    const team = await createTeam('Lawyer')
    const { id } = await assignTask(team, team.buyer)
    await team.agent.post(`/tasks/${id}/remind`).expect(200)

    expect((await remindOverdue(team.lawyer)).outcomes).toEqual(['RecentlyReminded'])
    expect(await countReminders(team.buyer)).toBe(1)
  })

  it('reports an assignee who has deadline alerts off', async () => {
    const team = await createTeam('Lawyer')
    await team.buyer.patch('/me', { notifPrefs: { Deadline: false } }).expect(200)
    await assignTask(team, team.buyer)

    expect((await remindOverdue(team.lawyer)).outcomes).toEqual(['AlertsOff'])
  })

  it('reports an overdue stage, which has no assignee', async () => {
    const { lawyer, agent, settlement } = await createTeam('Lawyer')
    await patchStage(agent, settlement, 'PreApproval', { dueDate: '2027-01-07' }).expect(200)

    expect((await remindOverdue(lawyer)).outcomes).toEqual(['NotATask'])
  })

  it('repeats its result for a repeated Idempotency-Key, and sends nothing twice', async () => {
    const team = await createTeam('Lawyer')
    await assignTask(team, team.buyer)
    const key = crypto.randomUUID()
    await remindOverdue(team.lawyer, key)

    expect((await remindOverdue(team.lawyer, key)).outcomes).toEqual(['Reminded'])
    expect(await countReminders(team.buyer)).toBe(1)
  })

  it('sends one reminder when two members remind at once', async () => {
    const team = await createTeam('Agent')
    await assignTask(team, team.buyer)

    const results = await Promise.all([remindOverdue(team.lawyer), remindOverdue(team.agent)])

    expect(results.flatMap(({ outcomes }) => outcomes).sort()).toEqual([
      'RecentlyReminded',
      'Reminded',
    ])
  })

  it('continues from nextCursor', async () => {
    const team = await createTeam('Lawyer')
    await assignTask(team, team.buyer, -2)
    await assignTask(team, team.agent, -1)
    const { nextCursor: cursor } = await remindOverdue(team.lawyer, undefined, { limit: 1 })

    const result = await remindOverdue(team.lawyer, undefined, { limit: 1, cursor })

    expect(result).toEqual({ outcomes: ['Reminded'], nextCursor: null })
    expect(await countReminders(team.agent)).toBe(1)
  })
})
