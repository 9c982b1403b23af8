import { dispatchAlertsAtHour, getThresholdsByRole } from '../support/alerts.js'
import { listEvents } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { addMember, joinSettlement, revokeMember } from '../support/members.js'
import { collectLiveMessages } from '../support/sockets.js'
import { getTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

/** The Adviser asks the Lawyer, in a settlement that the Agent owns. */
const createRequest = async () => {
  const team = await createTeam('Agent')
  const request = await requestDocument(team.adviser, team.settlement, team.lawyer)
  return { ...team, request }
}

it.each(['Buyer', 'Adviser', 'Lawyer'] as const)(
  'lists a document request for the %s',
  async (role) => {
    const { members, settlement, request } = await createRequest()

    expect(await listItems(members[role], '/tasks', { settlementId: settlement.id })).toMatchObject(
      [{ id: request.id }],
    )
  },
)

it("shows a document request to a later member of the assignee's role", async () => {
  const { owner, settlement, request } = await createRequest()

  const secondLawyer = await addMember(owner, settlement, 'Lawyer')

  expect((await getTask(secondLawyer, request)).id).toBe(request.id)
})

it('refuses to reassign a document request', async () => {
  const { buyer, adviser, request } = await createRequest()

  const { body } = await adviser.patch(`/tasks/${request.id}`, { assigneeId: buyer.id }).expect(403)

  expect(body.code).toBe('ACTION_FORBIDDEN')
})

it('sends no alert to a requester who returns in an excluded role', async () => {
  const team = await createRequest()
  const { owner, adviser, settlement } = team
  await revokeMember(owner, settlement, adviser)
  await joinSettlement(owner, settlement, 'Agent', adviser)

  await dispatchAlertsAtHour(72)

  expect(await getThresholdsByRole(team, team.request)).toEqual({ Lawyer: ['Overdue'] })
})

describe('an owner in an excluded role', () => {
  it('does not see the request in the task list', async () => {
    const { owner, settlement } = await createRequest()

    expect(await listItems(owner, '/tasks', { settlementId: settlement.id })).toEqual([])
  })

  it.each([
    ['get', undefined],
    ['patch', { done: true }],
    ['delete', undefined],
  ] as const)('cannot %s the request', async (method, changes) => {
    const { owner, request } = await createRequest()

    const { body } = await owner[method](`/tasks/${request.id}`, changes).expect(403)

    expect(body.code).toBe('RECORD_UNAVAILABLE')
  })

  it('sees neither its events nor its alerts in the feed', async () => {
    const { owner, settlement } = await createRequest()

    await dispatchAlertsAtHour(72)

    expect(await listEvents(owner, settlement, { kind: 'Task' })).toEqual([])
  })

  it('does not see it in the preview of a move', async () => {
    const { owner, settlement } = await createRequest()

    const path = `/settlements/${settlement.id}/reschedule-preview`

    expect(await listItems(owner, path, { targetDate: '2027-10-07' })).toEqual([])
  })

  it('cannot move it with the settlement date', async () => {
    const { owner, lawyer, settlement, request } = await createRequest()
    const move = { targetDate: '2027-10-07', reason: 'Lender delay', deadlineIds: [request.id] }

    await owner.post(`/settlements/${settlement.id}/reschedule`, move).expect(200)

    expect((await getTask(lawyer, request)).dueAt).toBe(request.dueAt)
  })

  it('gets no live message about it', async () => {
    const { owner, lawyer, request } = await createRequest()

    const messages = await collectLiveMessages(owner, async () => {
      await dispatchAlertsAtHour(72)
      await updateTask(lawyer, request, { done: true })
    })

    expect(messages).toEqual([])
  })
})
