import { listEvents } from '../support/feeds.js'
import { patchStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'

const QUEUED_COMPLETION = { status: 'Complete', expected: { status: 'Pending' } }

it.each([
  ['America/New_York', '2027-07-20T21:00:00.000Z'],
  ['America/Los_Angeles', '2027-07-21T00:00:00.000Z'],
  ['Australia/Sydney', '2027-07-20T07:00:00.000Z'],
])('keeps the calendar date, due at 17:00 in %s', async (timeZone, dueAt) => {
  const { agent, settlement } = await createTeam('Buyer', { timeZone })

  const { body } = await patchStage(agent, settlement, 'Inspection', { dueDate: '2027-07-20' })

  expect(body).toMatchObject({ dueDate: '2027-07-20', dueAt })
})

it('refuses a note of 2,001 characters, naming the limit', async () => {
  const { buyer, settlement } = await createTeam()

  const { body } = await patchStage(buyer, settlement, 'PreApproval', {
    note: 'a'.repeat(2001),
  }).expect(400)

  expect(body.message).toBe('note: must have at most 2000 characters')
})

describe('a completion queued offline', () => {
  it('gets the Blocked stage back if another member blocked it meanwhile', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const blocked = { status: 'Blocked', blockedReason: 'Payslips are missing' }
    await patchStage(adviser, settlement, 'PreApproval', blocked).expect(200)

    const { body } = await patchStage(buyer, settlement, 'PreApproval', QUEUED_COMPLETION).expect(
      409,
    )

    expect(body).toMatchObject({ code: 'EDIT_CONFLICT', currentRecord: blocked })
  })

  it('holds together with a date that the Agent moved meanwhile', async () => {
    const { adviser, agent, settlement } = await createTeam()
    await patchStage(agent, settlement, 'PreApproval', { dueDate: '2027-03-01' }).expect(200)

    const { body } = await patchStage(adviser, settlement, 'PreApproval', QUEUED_COMPLETION)

    expect(body).toMatchObject({ status: 'Complete', dueDate: '2027-03-01' })
  })

  it('succeeds without a second event if another member completed the stage meanwhile', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    await patchStage(adviser, settlement, 'PreApproval', { status: 'Complete' }).expect(200)

    await patchStage(buyer, settlement, 'PreApproval', QUEUED_COMPLETION).expect(200)

    expect(await listEvents(buyer, settlement, { kind: 'Stage' })).toMatchObject([
      { actorId: adviser.id },
    ])
  })

  it('leaves a reopened stage open when it replays with the same key', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const sendCompletion = () =>
      patchStage(adviser, settlement, 'PreApproval', QUEUED_COMPLETION)
        .set('Idempotency-Key', 'edit-1')
        .expect(200)
    await sendCompletion()
    await patchStage(buyer, settlement, 'PreApproval', { status: 'InProgress' }).expect(200)

    const { body } = await sendCompletion()

    expect(body.status).toBe('InProgress')
  })
})
