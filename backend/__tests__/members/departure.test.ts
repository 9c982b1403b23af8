import {
  ALL_THRESHOLDS,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  getThresholdsByRole,
} from '../support/alerts.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { joinSettlement, leaveSettlement, revokeMember } from '../support/members.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask, getTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const requestDocumentFromLawyer = ({ adviser, lawyer, settlement }: Team) =>
  requestDocument(adviser, settlement, lawyer)

describe.each([
  ['is revoked', ({ owner, lawyer, settlement }: Team) => revokeMember(owner, settlement, lawyer)],
  ['leaves', ({ lawyer, settlement }: Team) => leaveSettlement(lawyer, settlement).expect(204)],
])('when the Lawyer %s', (_description, removeLawyer) => {
  it('hides the settlement and its notifications from them', async () => {
    const team = await createTeam()
    const { buyer, lawyer, settlement } = team
    await createTask(buyer, settlement, { assigneeId: lawyer.id })

    await removeLawyer(team)

    await lawyer.get(`/settlements/${settlement.id}`).expect(403)
    expect(await listItems(lawyer, '/settlements')).toEqual([])
    expect((await lawyer.get('/notifications/unread-count')).body).toEqual({ count: 0 })
  })

  it('tells their open app, and sends it nothing more', async () => {
    const team = await createTeam()
    await createTask(team.lawyer, team.settlement)

    const messages = await collectLiveMessages(team.lawyer, async () => {
      await removeLawyer(team)
      await createTask(team.buyer, team.settlement)
      await dispatchAlertsAtHour(72)
    })

    expect(messages).toEqual([{ type: 'AccessEnded', settlementId: team.settlement.id }])
  })

  it('gives the owner their task and its alerts, 30 h before the due time', async () => {
    const team = await createTeam('Agent')
    const task = await createTask(team.lawyer, team.settlement)
    await dispatchAlertsAtHour(42)

    await removeLawyer(team)
    await dispatchAlertsAtHours(42, 48, 72)

    expect((await getTask(team.owner, task)).assigneeId).toBe(team.owner.id)
    expect(await getThresholdsByRole(team, task)).toEqual({ Agent: ALL_THRESHOLDS })
  })

  it('keeps their name on their done tasks and past events', async () => {
    const team = await createTeam()
    const { buyer, lawyer, settlement } = team
    const task = await updateTask(lawyer, await createTask(lawyer, settlement), { done: true })

    await removeLawyer(team)

    const [newestEvent] = await listEvents(buyer, settlement, { kind: 'Task' })
    expect(newestEvent).toMatchObject({ summary: 'Priya completed a task' })
    expect((await getTask(buyer, task)).assignee.displayName).toBe('Priya Nair')
  })

  it('deletes a document request made of them, and tells the requester', async () => {
    const team = await createTeam('Agent')
    const request = await requestDocumentFromLawyer(team)

    await removeLawyer(team)

    await team.adviser.get(`/tasks/${request.id}`).expect(403)
    const [newestNotification] = await listUnreadNotifications(team.adviser)
    expect(newestNotification).toMatchObject({
      refId: request.id,
      summary: 'A document request was deleted because Priya left',
    })
  })

  it('writes no second event for a repeated request', async () => {
    const team = await createTeam()
    await removeLawyer(team)
    const events = await listEvents(team.owner, team.settlement)

    await removeLawyer(team)

    expect(await listEvents(team.owner, team.settlement)).toEqual(events)
  })
})

it('refuses a revocation by a member who is not the owner', async () => {
  const { buyer, lawyer, settlement } = await createTeam('Agent')

  const { body } = await buyer.delete(`/settlements/${settlement.id}/members/${lawyer.id}`)

  expect(body.code).toBe('ACTION_FORBIDDEN')
})

describe('a former member', () => {
  it('cannot be assigned a task', async () => {
    const { owner, lawyer, settlement } = await createTeam()
    const task = await createTask(owner, settlement)
    await revokeMember(owner, settlement, lawyer)

    const { body } = await owner.patch(`/tasks/${task.id}`, { assigneeId: lawyer.id }).expect(409)

    expect(body.code).toBe('MEMBER_INACTIVE')
  })

  it('loses a done task to the owner when it is reopened', async () => {
    const { owner, lawyer, agent, settlement } = await createTeam()
    const task = await updateTask(lawyer, await createTask(lawyer, settlement), { done: true })
    await revokeMember(owner, settlement, lawyer)

    expect((await updateTask(agent, task, { done: false })).assigneeId).toBe(owner.id)
  })

  it('cannot have a document request reopened', async () => {
    const team = await createTeam()
    const { owner, adviser, lawyer, settlement } = team
    const request = await updateTask(lawyer, await requestDocumentFromLawyer(team), { done: true })
    await revokeMember(owner, settlement, lawyer)

    const { body } = await adviser.patch(`/tasks/${request.id}`, { done: false }).expect(409)

    expect(body.code).toBe('MEMBER_INACTIVE')
  })

  it('can return in another role with a new invite', async () => {
    const { owner, lawyer, settlement } = await createTeam()
    await revokeMember(owner, settlement, lawyer)

    await joinSettlement(owner, settlement, 'Adviser', lawyer)

    expect(await listItems(lawyer, '/settlements')).toMatchObject([{ role: 'Adviser' }])
  })
})
