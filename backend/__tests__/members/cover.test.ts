import type { Account } from '../support/accounts.js'
import { createAccount } from '../support/accounts.js'
import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { postReview, UPDATE_REQUIRED, uploadDocument } from '../support/documents.js'
import { listEvents, listUnreadNotifications, markRead } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { joinSettlement, leaveSettlement } from '../support/members.js'
import { readMemberView } from '../support/memberView.js'
import { createTask, getTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

/** A settlement that the Agent owns, with a second Lawyer. */
const createTeamWithColleague = async () => {
  const team = await createTeam('Agent')
  const colleague = await createAccount('Nora Walsh')
  await joinSettlement(team.owner, team.settlement, 'Lawyer', colleague)
  return { ...team, colleague }
}

type CoveredTeam = Awaited<ReturnType<typeof createTeamWithColleague>>

const postTakeOver = (caller: Account, settlement: { id: string }, member: Account) =>
  caller.post(`/settlements/${settlement.id}/members/${member.id}/take-over`)

const removeLawyer = (caller: Account, { settlement, lawyer }: CoveredTeam, successor: Account) =>
  caller
    .delete(`/settlements/${settlement.id}/members/${lawyer.id}`)
    .query({ successorId: successor.id })

describe.each([
  [
    'takes over',
    ({ colleague, settlement, lawyer }: CoveredTeam) => postTakeOver(colleague, settlement, lawyer),
  ],
  [
    'succeeds a Lawyer who leaves',
    (team: CoveredTeam) => removeLawyer(team.lawyer, team, team.colleague),
  ],
  [
    'succeeds a revoked Lawyer',
    (team: CoveredTeam) => removeLawyer(team.owner, team, team.colleague),
  ],
])('a colleague who %s', (_description, handOver) => {
  it('holds their open task', async () => {
    const team = await createTeamWithColleague()
    const task = await createTask(team.buyer, team.settlement, { assigneeId: team.lawyer.id })

    await handOver(team).expect(204)

    expect(await getTask(team.buyer, task)).toMatchObject({
      assigneeId: team.colleague.id,
      creator: { id: team.buyer.id },
    })
  })

  it('holds a document request made of them', async () => {
    const team = await createTeamWithColleague()
    const request = await requestDocument(team.adviser, team.settlement, team.lawyer)

    await handOver(team).expect(204)

    expect((await getTask(team.adviser, request)).assigneeId).toBe(team.colleague.id)
  })

  it('gets the overdue alert of a request that they made', async () => {
    const team = await createTeamWithColleague()
    const request = await requestDocument(team.lawyer, team.settlement, team.buyer)

    await handOver(team).expect(204)
    await dispatchAlertsAtHour(72)

    expect(await listAlertThresholds(team.colleague, request)).toEqual(['Overdue'])
  })

  it('is named to the assignee of a request that they made', async () => {
    const team = await createTeamWithColleague()
    await requestDocument(team.lawyer, team.settlement, team.buyer)

    await handOver(team).expect(204)

    const [newestNotification] = await listUnreadNotifications(team.buyer)
    expect(newestNotification?.summary).toContain('Nora')
  })

  it('causes one task notification for a member with several tasks', async () => {
    const team = await createTeamWithColleague()
    const { buyer, lawyer, settlement } = team
    await requestDocument(lawyer, settlement, buyer)
    await createTask(lawyer, settlement, { assigneeId: buyer.id })
    await createTask(buyer, settlement, { assigneeId: lawyer.id })
    await markRead(buyer)

    await handOver(team).expect(204)

    const notifications = await listUnreadNotifications(buyer)
    expect(notifications.filter(({ kind }) => kind !== 'Critical')).toMatchObject([
      { type: 'TasksHandedOver' },
    ])
  })

  it('reveals no private task to the owner', async () => {
    const team = await createTeamWithColleague()
    await requestDocument(team.lawyer, team.settlement, team.buyer)

    await handOver(team).expect(204)

    const view = await readMemberView(team.owner, team.settlement)
    expect(JSON.stringify(view)).not.toContain('TasksHandedOver')
  })

  it('leaves their done task with them', async () => {
    const team = await createTeamWithColleague()
    const { lawyer, settlement } = team
    const task = await updateTask(lawyer, await createTask(lawyer, settlement), { done: true })

    await handOver(team).expect(204)

    expect((await getTask(team.buyer, task)).assigneeId).toBe(lawyer.id)
  })

  it('causes no second event when the request is repeated', async () => {
    const team = await createTeamWithColleague()
    await createTask(team.lawyer, team.settlement)
    await handOver(team).expect(204)
    const events = await listEvents(team.buyer, team.settlement)

    await handOver(team).expect(204)

    expect(await listEvents(team.buyer, team.settlement)).toEqual(events)
  })
})

it('tells the covered member once who took over', async () => {
  const { colleague, lawyer, settlement } = await createTeamWithColleague()
  await createTask(lawyer, settlement)
  await createTask(lawyer, settlement)
  await markRead(lawyer)

  await postTakeOver(colleague, settlement, lawyer).expect(204)

  expect(await listUnreadNotifications(lawyer)).toMatchObject([
    { summary: 'Nora took over open tasks from you' },
  ])
})

it('refuses a take-over by a member in another role', async () => {
  const { owner, settlement, lawyer } = await createTeam('Agent')

  expect((await postTakeOver(owner, settlement, lawyer)).body.code).toBe('ACTION_FORBIDDEN')
})

it('refuses a successor in another role', async () => {
  const team = await createTeamWithColleague()

  expect((await removeLawyer(team.owner, team, team.owner)).body.code).toBe('ACTION_FORBIDDEN')
})

it('keeps the membership when the chosen successor has just left', async () => {
  const team = await createTeamWithColleague()
  await leaveSettlement(team.colleague, team.settlement).expect(204)

  await removeLawyer(team.lawyer, team, team.colleague).expect(409)

  expect(await listItems(team.lawyer, '/settlements')).toHaveLength(1)
})

it('leaves a request that is hidden from an unapproved colleague with its creator', async () => {
  const { owner, buyer, adviser, settlement } = await createTeam('Agent')
  await postReview(adviser, await uploadDocument(buyer, settlement), UPDATE_REQUIRED)
  const colleague = await createAccount('Nora Walsh')
  await joinSettlement(owner, settlement, 'Adviser', colleague)

  await postTakeOver(colleague, settlement, adviser).expect(204)

  expect(await listItems(buyer, '/tasks', { settlementId: settlement.id })).toMatchObject([
    { creator: { id: adviser.id } },
  ])
})
