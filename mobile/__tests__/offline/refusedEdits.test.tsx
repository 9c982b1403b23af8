import { screen, waitFor } from '@testing-library/react-native'

import { useSettlement } from '@/hooks/useSettlements'

import { buildSettlement, buyer, getTimeInHours, SETTLEMENT_ID } from '../../dev/server/builders'
import { actAndFlush } from '../support/actAndFlush'
import { renderDataHook } from '../support/renderDataHook'

const [stage, secondStage] = buildSettlement().stages
const orderViolation = {
  code: 'STAGE_ORDER_VIOLATION',
  message: 'Complete earlier stages first',
} as const

const renderStages = async () => {
  const app = await renderDataHook(() => useSettlement(SETTLEMENT_ID).data?.stages ?? [])
  await app.waitForSync()
  return app
}

const listRefusedEdits = (app: Awaited<ReturnType<typeof renderStages>>) =>
  app
    .getEngine()
    .queue.notSaved.refusals.getState()
    .map(({ edit }) => edit)

const completeStageOfflineWhileBlocked = async () => {
  const app = await renderStages()
  await app.setOnline(false)
  await app.makeEdits(({ updateStage }) => updateStage(stage, { status: 'Complete' }))
  const currentRecord = app.server.records.settlements[0].stages[0]
  Object.assign(currentRecord, { status: 'Blocked', blockedReason: 'Payslips are missing' })
  app.server.refuseNext('updateStage', 409, {
    code: 'EDIT_CONFLICT',
    message: 'Conflict',
    currentRecord,
    conflicts: [{ field: 'status', changedBy: null }],
  })
  return app
}

describe('a stage completed offline while another member blocks it', () => {
  it('stays Blocked, and the completion is listed as not saved', async () => {
    const app = await completeStageOfflineWhileBlocked()

    await app.setOnline(true)

    await waitFor(() => expect(app.getResult()[0].status).toBe('Blocked'))
    expect(listRefusedEdits(app)).toMatchObject([{ body: { status: 'Complete' } }])
  })

  it('does not stop the later edits', async () => {
    const app = await completeStageOfflineWhileBlocked()
    await app.makeEdits(({ updateStage }) => {
      updateStage(app.getResult()[0], { note: 'Approved for 350,000' })
      updateStage(secondStage, { status: 'InProgress' })
    })

    await app.setOnline(true)
    await app.waitForSync()

    expect(app.server.records.settlements[0].stages.slice(0, 2)).toMatchObject([
      { status: 'Blocked', note: 'Approved for 350,000' },
      { status: 'InProgress' },
    ])
  })
})

it('keeps both a status changed offline and the date that the Agent moved', async () => {
  const app = await renderStages()
  await app.setOnline(false)
  await app.makeEdits(({ updateStage }) =>
    updateStage(stage, { status: 'InProgress', dueDate: stage.dueDate }),
  )
  app.server.records.settlements[0].stages[0].dueDate = '2030-03-01'

  await app.setOnline(true)
  await app.waitForSync()

  expect(app.server.listRequests('updateStage')[0].body.expected).toEqual({ status: 'Pending' })
  expect(app.getResult()[0]).toMatchObject({ status: 'InProgress', dueDate: '2030-03-01' })
})

it('reverts an edit that is refused at once, and gives the reason in a toast', async () => {
  const app = await renderStages()
  app.server.refuseNext('updateStage', 409, orderViolation)

  await app.makeEdits(({ updateStage }) => updateStage(secondStage, { status: 'Complete' }))

  expect(await screen.findByText('Complete earlier stages first')).toBeOnTheScreen()
  expect(listRefusedEdits(app)).toEqual([])
  expect(app.getResult()[1].status).toBe('Pending')
})

describe('a refused edit whose field the user has changed again', () => {
  const syncBothEdits = async () => {
    const app = await renderStages()
    await app.setOnline(false)
    await app.makeEdits(({ updateStage }) => {
      updateStage(secondStage, { status: 'Complete' })
      updateStage({ ...secondStage, status: 'Complete' }, { status: 'InProgress' })
    })
    app.server.refuseNext('updateStage', 409, orderViolation)
    await app.setOnline(true)
    await app.waitForSync()
    return app
  }

  it('passes its expected value to the later edit', async () => {
    const app = await syncBothEdits()

    expect(app.server.listRequests('updateStage')[1].body).toEqual({
      status: 'InProgress',
      expected: { status: 'Pending' },
    })
  })

  it('is not listed as not saved', async () => {
    expect(listRefusedEdits(await syncBothEdits())).toEqual([])
  })
})

describe('a refused new task that was renamed offline', () => {
  const syncRefusedTask = async () => {
    const app = await renderStages()
    const fields = {
      settlementId: SETTLEMENT_ID,
      title: 'Collect the keys',
      assigneeId: buyer.id,
      dueAt: getTimeInHours(72),
    }
    await app.setOnline(false)
    await app.makeEdits(({ createTask, updateTask }) =>
      updateTask(createTask(fields), { title: 'Collect both keys' }),
    )
    app.server.refuseNext('createTask', 409, { code: 'TASK_LIMIT_REACHED', message: 'Too many' })
    await app.setOnline(true)
    await app.waitForSync()
    return app
  }

  it('sends no update', async () => {
    expect((await syncRefusedTask()).server.listRequests('updateTask')).toEqual([])
  })

  it('is listed once, with its latest title', async () => {
    expect(listRefusedEdits(await syncRefusedTask())).toMatchObject([
      { kind: 'createTask', task: { title: 'Collect both keys' } },
    ])
  })

  it('is removed when access to its settlement ends', async () => {
    const app = await syncRefusedTask()

    await actAndFlush(() => app.getEngine().access.dropSettlement(SETTLEMENT_ID))
    await app.restartApp()

    expect(listRefusedEdits(app)).toEqual([])
  })
})
