import { getSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'

const BLOCKED = { status: 'Blocked', blockedReason: 'Payslips are missing' }

describe('stage order', () => {
  it('refuses to complete TitleSearch while PreApproval is Pending', async () => {
    const { lawyer, settlement } = await createTeam()

    const { body } = await patchStage(lawyer, settlement, 'TitleSearch', {
      status: 'Complete',
    }).expect(409)

    expect(body).toEqual({
      code: 'STAGE_ORDER_VIOLATION',
      message: 'Complete earlier stages first',
      detail: 'Pre-approval has not started. Tom or Erin can complete it.',
    })
  })

  it('names the caller first among those who can complete the Pending stage', async () => {
    const { buyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 1)

    const { body } = await patchStage(buyer, settlement, 'DepositPaid', {
      status: 'Complete',
    }).expect(409)

    expect(body.detail).toBe('Offer acceptance has not started. You or Jack can complete it.')
  })

  it.each([{ status: 'InProgress' }, BLOCKED])(
    'completes a stage after one that is $status',
    async (changes) => {
      const { buyer, settlement } = await createTeam()
      await patchStage(buyer, settlement, 'PreApproval', changes).expect(200)

      const { body } = await patchStage(buyer, settlement, 'OfferAccepted', { status: 'Complete' })

      expect(body.status).toBe('Complete')
    },
  )

  it.each([{ status: 'InProgress' }, BLOCKED])(
    'returns from $status to Pending',
    async (changes) => {
      const { buyer, settlement } = await createTeam()
      await patchStage(buyer, settlement, 'PreApproval', changes).expect(200)

      const { body } = await patchStage(buyer, settlement, 'PreApproval', { status: 'Pending' })

      expect(body).toMatchObject({ status: 'Pending', blockedReason: null })
    },
  )

  it('tells the other members of a return to Pending', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await patchStage(lawyer, settlement, 'TitleSearch', { status: 'InProgress' }).expect(200)

    await patchStage(lawyer, settlement, 'TitleSearch', { status: 'Pending' }).expect(200)

    const { body } = await buyer.get('/notifications')
    expect(body.items[0].summary).toBe('Title search is back to Pending')
  })

  it('refuses a return to Pending once a later stage is Complete', async () => {
    const { buyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 2)

    const { body } = await patchStage(buyer, settlement, 'PreApproval', {
      status: 'Pending',
    }).expect(409)

    expect(body.code).toBe('LATER_STAGE_COMPLETE')
  })
})

describe('Blocked', () => {
  it.each([undefined, null, 'Late', '  Late  '])('refuses the reason %j', async (blockedReason) => {
    const { adviser, settlement } = await createTeam()

    const { body } = await patchStage(adviser, settlement, 'PreApproval', {
      status: 'Blocked',
      blockedReason,
    }).expect(400)

    expect(body.fieldErrors).toMatchObject([{ field: 'blockedReason' }])
  })

  it('accepts a reason of 5 characters', async () => {
    const { adviser, settlement } = await createTeam()
    const changes = { status: 'Blocked', blockedReason: 'No ID' }

    const { body } = await patchStage(adviser, settlement, 'PreApproval', changes)

    expect(body).toMatchObject(changes)
  })

  it('refuses a reason for a stage that is not Blocked', async () => {
    const { adviser, settlement } = await createTeam()

    const { body } = await patchStage(adviser, settlement, 'PreApproval', {
      blockedReason: 'No ID',
    }).expect(400)

    expect(body.fieldErrors).toMatchObject([{ field: 'blockedReason' }])
  })

  it('clears the reason when the stage resumes', async () => {
    const { adviser, settlement } = await createTeam()
    await patchStage(adviser, settlement, 'PreApproval', BLOCKED).expect(200)

    const { body } = await patchStage(adviser, settlement, 'PreApproval', { status: 'InProgress' })

    expect(body).toMatchObject({ status: 'InProgress', blockedReason: null })
  })
})

describe('Complete', () => {
  it('records who completed the stage, when, and their note', async () => {
    const { buyer, settlement } = await createTeam()

    const { body } = await patchStage(buyer, settlement, 'PreApproval', {
      status: 'Complete',
      note: 'No mortgage needed',
    })

    expect(body).toMatchObject({
      completedBy: buyer.id,
      completedAt: expect.stringMatching(/^2027-01-08T09:00/),
      note: 'No mortgage needed',
    })
  })

  it('keeps the completion when another member edits the note', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    await completeStages(buyer, settlement, 1)

    const { body } = await patchStage(adviser, settlement, 'PreApproval', {
      status: 'Complete',
      note: 'Valid until June',
    })

    expect(body.completedBy).toBe(buyer.id)
  })

  it('clears the completion when the stage is reopened', async () => {
    const { buyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 1)

    const { body } = await patchStage(buyer, settlement, 'PreApproval', { status: 'InProgress' })

    expect(body).toMatchObject({ completedBy: null, completedAt: null })
  })
})

describe('progress', () => {
  it.each([
    [3, 33, 'Active'],
    [5, 55, 'Active'],
    [8, 88, 'Active'],
    [9, 100, 'Settled'],
  ])('of %i Complete stages is %i, with the status %s', async (stageCount, progress, status) => {
    const { buyer, settlement } = await createTeam()

    await completeStages(buyer, settlement, stageCount)

    expect(await getSettlement(buyer, settlement)).toMatchObject({ progress, status })
  })

  it.each([
    ['FundsReleased', 'Active'],
    ['Inspection', 'Settled'],
  ] as const)('falls when %s is reopened, with the status %s', async (key, status) => {
    const { buyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 9)

    await patchStage(buyer, settlement, key, { status: 'InProgress' }).expect(200)

    expect(await getSettlement(buyer, settlement)).toMatchObject({ progress: 88, status })
  })

  it('counts two stages that are completed at once', async () => {
    const { adviser, agent, settlement } = await createTeam()
    await patchStage(adviser, settlement, 'PreApproval', { status: 'InProgress' }).expect(200)

    await Promise.all([
      patchStage(adviser, settlement, 'PreApproval', { status: 'Complete' }).expect(200),
      patchStage(agent, settlement, 'OfferAccepted', { status: 'Complete' }).expect(200),
    ])

    expect((await getSettlement(agent, settlement)).progress).toBe(22)
  })
})
