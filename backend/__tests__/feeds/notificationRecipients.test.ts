import { getTimeInHours } from '../support/clock.js'
import { collectNotificationKinds } from '../support/feeds.js'
import { addMember, leaveSettlement, revokeMember, transferOwnership } from '../support/members.js'
import { cancelSettlement, reactivateSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('TaskUpdate', () => {
  /** The Lawyer creates the task for the Adviser. */
  const createAssignedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.lawyer, team.settlement, { assigneeId: team.adviser.id })
    return { team, task }
  }
  const ASSIGNEE_AND_CREATOR = { Adviser: ['TaskUpdate'], Lawyer: ['TaskUpdate'] }

  it('tells the assignee of a new task', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () =>
      createTask(team.lawyer, team.settlement, { assigneeId: team.adviser.id }),
    )

    expect(kinds).toEqual({ Adviser: ['TaskUpdate'] })
  })

  it('tells both assignees and the creator of a reassignment', async () => {
    const { team, task } = await createAssignedTask()

    const kinds = await collectNotificationKinds(team, () =>
      updateTask(team.owner, task, { assigneeId: team.agent.id }),
    )

    expect(kinds).toEqual({ ...ASSIGNEE_AND_CREATOR, Agent: ['TaskUpdate'] })
  })

  it.each([
    { dueAt: getTimeInHours(100) },
    { done: true },
    { title: 'Compare insurers' },
    { location: 'Side gate' },
  ])('tells the assignee and the creator of %j', async (changes) => {
    const { team, task } = await createAssignedTask()

    const kinds = await collectNotificationKinds(team, () => updateTask(team.owner, task, changes))

    expect(kinds).toEqual(ASSIGNEE_AND_CREATOR)
  })

  it('tells the assignee and the creator of a reopening', async () => {
    const { team, task } = await createAssignedTask()
    await updateTask(team.adviser, task, { done: true })

    const kinds = await collectNotificationKinds(team, () =>
      updateTask(team.agent, task, { done: false }),
    )

    expect(kinds).toEqual(ASSIGNEE_AND_CREATOR)
  })

  it('tells the assignee and the creator of a deletion', async () => {
    const { team, task } = await createAssignedTask()

    const kinds = await collectNotificationKinds(team, () => team.owner.delete(`/tasks/${task.id}`))

    expect(kinds).toEqual(ASSIGNEE_AND_CREATOR)
  })

  it('never tells the actor', async () => {
    const { team, task } = await createAssignedTask()

    const kinds = await collectNotificationKinds(team, () =>
      updateTask(team.adviser, task, { done: true }),
    )

    expect(kinds).toEqual({ Lawyer: ['TaskUpdate'] })
  })
})

describe('DocumentRequest', () => {
  const requestIdentity = ({ buyer, lawyer, settlement }) =>
    requestDocument(lawyer, settlement, buyer)

  it('tells the assignee of a request', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () => requestIdentity(team))

    expect(kinds).toEqual({ Buyer: ['DocumentRequest'] })
  })

  it('tells the requester of its fulfilment', async () => {
    const team = await createTeam()
    const request = await requestIdentity(team)

    const kinds = await collectNotificationKinds(team, () =>
      updateTask(team.buyer, request, { done: true }),
    )

    expect(kinds).toEqual({ Lawyer: ['DocumentRequest'] })
  })
})

describe('StageChange', () => {
  it.each([
    { status: 'InProgress' },
    { status: 'Complete' },
    { status: 'Blocked', blockedReason: 'The seller is away' },
    { dueDate: '2027-03-01' },
  ])('tells every other member of %j', async (changes) => {
    const team = await createTeam()
    await completeStages(team.buyer, team.settlement, 1)

    const kinds = await collectNotificationKinds(team, () =>
      patchStage(team.agent, team.settlement, 'OfferAccepted', changes),
    )

    expect(kinds).toEqual({
      Buyer: ['StageChange'],
      Adviser: ['StageChange'],
      Lawyer: ['StageChange'],
    })
  })

  it('tells nobody of a note', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () =>
      patchStage(team.agent, team.settlement, 'OfferAccepted', { note: 'Chased' }).expect(200),
    )

    expect(kinds).toEqual({})
  })
})

describe('Critical', () => {
  it.each([
    [
      'a change of owner',
      ({ owner, lawyer, settlement }) => transferOwnership(owner, settlement, lawyer),
    ],
    ['a cancellation', ({ owner, settlement }) => cancelSettlement(owner, settlement)],
  ])('tells every other member of %s', async (_description, applyChange) => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () => applyChange(team))

    expect(kinds).toEqual({ Adviser: ['Critical'], Lawyer: ['Critical'], Agent: ['Critical'] })
  })

  it('tells every other member of a reactivation', async () => {
    const team = await createTeam()
    await cancelSettlement(team.owner, team.settlement)

    const kinds = await collectNotificationKinds(team, () =>
      reactivateSettlement(team.owner, team.settlement),
    )

    expect(kinds).toEqual({ Adviser: ['Critical'], Lawyer: ['Critical'], Agent: ['Critical'] })
  })

  it('tells every member that someone joined', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () =>
      addMember(team.owner, team.settlement, 'Lawyer'),
    )

    expect(kinds).toEqual({
      Buyer: ['Critical'],
      Adviser: ['Critical'],
      Lawyer: ['Critical'],
      Agent: ['Critical'],
    })
  })

  it('tells the remaining members that someone left', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () =>
      leaveSettlement(team.agent, team.settlement),
    )

    expect(kinds).toEqual({ Buyer: ['Critical'], Adviser: ['Critical'], Lawyer: ['Critical'] })
  })

  it('tells the remaining members, but not the owner, of a revocation', async () => {
    const team = await createTeam()

    const kinds = await collectNotificationKinds(team, () =>
      revokeMember(team.owner, team.settlement, team.agent),
    )

    expect(kinds).toEqual({ Adviser: ['Critical'], Lawyer: ['Critical'] })
  })

  it('tells every other member that the purchase is settled', async () => {
    const team = await createTeam()
    await completeStages(team.buyer, team.settlement, 8)

    const kinds = await collectNotificationKinds(team, () =>
      patchStage(team.lawyer, team.settlement, 'FundsReleased', { status: 'Complete' }),
    )

    const expected = ['StageChange', 'Critical']
    expect(kinds).toEqual({ Buyer: expected, Adviser: expected, Agent: expected })
  })
})
