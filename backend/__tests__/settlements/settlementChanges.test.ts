import { listEvents } from '../support/feeds.js'
import { leaveSettlement, revokeMember } from '../support/members.js'
import { cancelSettlement, getSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask, postTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('editing', () => {
  it.each([{ address: '3 Mill Lane' }, { price: 39_000_000 }, { price: null }])(
    'lets the owner apply %j alone',
    async (changes) => {
      const { owner, settlement } = await createTeam('Agent', {
        price: 38_500_000,
        currency: 'GBP',
      })
      const before = await getSettlement(owner, settlement)

      await owner.patch(`/settlements/${settlement.id}`, changes).expect(200)

      expect(await getSettlement(owner, settlement)).toEqual({ ...before, ...changes })
    },
  )

  it('refuses a Buyer who is not the owner', async () => {
    const { buyer, settlement } = await createTeam('Agent')

    const { body } = await buyer.patch(`/settlements/${settlement.id}`, { price: 1 }).expect(403)

    expect(body.code).toBe('ACTION_FORBIDDEN')
  })

  it('writes no event if nothing changes', async () => {
    const { owner, settlement } = await createTeam()

    await owner.patch(`/settlements/${settlement.id}`, { address: settlement.address }).expect(200)

    expect(await listEvents(owner, settlement, { kind: 'Settlement' })).toMatchObject([
      { type: 'SettlementCreated' },
    ])
  })
})

describe('cancelling', () => {
  it('shows every member the reason', async () => {
    const { owner, lawyer, settlement } = await createTeam()

    await cancelSettlement(owner, settlement)

    expect(await getSettlement(lawyer, settlement)).toMatchObject({
      status: 'Cancelled',
      cancellationReason: 'The seller withdrew',
    })
  })

  it('needs a reason', async () => {
    const { owner, settlement } = await createTeam()

    const { body } = await owner.post(`/settlements/${settlement.id}/cancel`, { reason: ' ' })

    expect(body.fieldErrors).toMatchObject([{ field: 'reason' }])
  })

  it('refuses a member who is not the owner', async () => {
    const { agent, settlement } = await createTeam()

    const { body } = await agent.post(`/settlements/${settlement.id}/cancel`, { reason: 'Sold' })

    expect(body.code).toBe('ACTION_FORBIDDEN')
  })

  it('refuses a Settled settlement', async () => {
    const { owner, settlement } = await createTeam()
    await completeStages(owner, settlement, 9)

    const { body } = await owner.post(`/settlements/${settlement.id}/cancel`, { reason: 'Sold' })

    expect(body.code).toBe('ACTION_FORBIDDEN')
  })

  it('writes no second event when repeated', async () => {
    const { owner, settlement } = await createTeam()
    await cancelSettlement(owner, settlement)

    await cancelSettlement(owner, settlement)

    expect(await listEvents(owner, settlement, { kind: 'Settlement' })).toMatchObject([
      { type: 'SettlementCancelled' },
      { type: 'SettlementCreated' },
    ])
  })
})

describe('a Cancelled settlement', () => {
  const createCancelledTeam = async () => {
    const team = await createTeam()
    const task = await createTask(team.owner, team.settlement)
    await completeStages(team.owner, team.settlement, 1)
    await cancelSettlement(team.owner, team.settlement)
    return { ...team, task, path: `/settlements/${team.settlement.id}` }
  }

  it.each([
    ['an edit', ({ owner, path }) => owner.patch(path, { price: 1 })],
    [
      'a move',
      ({ owner, path }) =>
        owner.post(`${path}/reschedule`, { targetDate: '2027-10-07', reason: 'Lender delay' }),
    ],
    [
      'an invite',
      ({ owner, settlement }) =>
        owner.post('/invites', { settlementId: settlement.id, role: 'Lawyer' }),
    ],
    [
      'a stage change',
      ({ owner, settlement }) =>
        patchStage(owner, settlement, 'PreApproval', { status: 'InProgress' }),
    ],
    ['a new task', ({ owner, settlement }) => postTask(owner, settlement)],
    ['a task completion', ({ owner, task }) => owner.patch(`/tasks/${task.id}`, { done: true })],
    ['a task deletion', ({ owner, task }) => owner.delete(`/tasks/${task.id}`)],
  ])('refuses %s', async (_description, sendRequest) => {
    const team = await createCancelledTeam()

    const { body } = await sendRequest(team).expect(409)

    expect(body.code).toBe('SETTLEMENT_CANCELLED')
  })

  it('still allows revoking and leaving', async () => {
    const { owner, lawyer, agent, settlement } = await createCancelledTeam()

    await revokeMember(owner, settlement, lawyer)
    await leaveSettlement(agent, settlement).expect(204)

    expect((await getSettlement(owner, settlement)).members).toMatchObject([
      { role: 'Buyer' },
      { role: 'Adviser' },
    ])
  })

  it('permits the owner only to reactivate, revoke and transfer', async () => {
    const { owner, settlement } = await createCancelledTeam()

    const { permissions } = await getSettlement(owner, settlement)

    expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual([
      'canReactivate',
      'canRevoke',
      'canTransferOwnership',
    ])
  })

  it('becomes Active with its progress when the owner reactivates it', async () => {
    const { owner, path } = await createCancelledTeam()

    const { body } = await owner.post(`${path}/reactivate`).expect(200)

    expect(body).toMatchObject({ status: 'Active', progress: 11, cancellationReason: null })
  })

  it('cannot be reactivated by another member', async () => {
    const { agent, path } = await createCancelledTeam()

    const { body } = await agent.post(`${path}/reactivate`).expect(403)

    expect(body.code).toBe('ACTION_FORBIDDEN')
  })
})
