import { act, screen, waitFor } from '@testing-library/react-native'

import { useSettlement } from '@/hooks/useSettlements'
import { showToast } from '@/utils/toast'

import { buildSettlement, buyer, getTimeInHours, SETTLEMENT_ID } from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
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
  })
  return app
}

describe('a stage completed offline while another member blocks it', () => {
  it('stays Blocked, and the user is told', async () => {
    const app = await completeStageOfflineWhileBlocked()

    await app.setOnline(true)

    await waitFor(() => expect(app.getResult()[0].status).toBe('Blocked'))
    expect(screen.getByText('It is now Blocked: Payslips are missing')).toBeVisible()
  })

  it('keeps its message on screen when a toast follows', async () => {
    const app = await completeStageOfflineWhileBlocked()
    await app.setOnline(true)
    await app.waitForSync()

    act(() => showToast({ title: '3 new updates', tone: 'primary', icon: 'notifications' }))

    expect(screen.getByText('Someone else changed “Pre-approval”')).toBeVisible()
  })

  it('drops later edits to the same field, and sends the others', async () => {
    const app = await completeStageOfflineWhileBlocked()
    await app.makeEdits(({ updateStage }) => {
      updateStage(app.getResult()[0], { status: 'InProgress' })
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
  expect(screen.queryByRole('button', { name: 'Dismiss message' })).toBeNull()
  expect(app.getResult()[1].status).toBe('Pending')
})

it('shows the reason for each of several refused edits in turn', async () => {
  const app = await completeStageOfflineWhileBlocked()
  await app.makeEdits(({ updateStage }) => updateStage(secondStage, { status: 'Complete' }))
  app.server.refuseNext('updateStage', 409, orderViolation)
  await app.setOnline(true)
  await app.waitForSync()

  await pressButton('Dismiss message')

  expect(screen.getByText('Your change to “Offer acceptance” wasn’t saved.')).toBeVisible()
})

it('drops the later edits of a task whose creation is refused', async () => {
  const app = await renderStages()
  const fields = {
    settlementId: SETTLEMENT_ID,
    title: 'Collect the keys',
    assigneeId: buyer.id,
    dueAt: getTimeInHours(72),
  }
  app.server.refuseNext('createTask', 409, {
    code: 'TASK_LIMIT_REACHED',
    message: 'Too many open tasks',
  })

  await app.makeEdits(({ createTask, setTaskDone }) => setTaskDone(createTask(fields), true))
  await app.waitForSync()

  expect(app.server.listRequests('updateTask')).toEqual([])
})
