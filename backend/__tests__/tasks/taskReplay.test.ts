import { randomUUID } from 'node:crypto'

import type { Account } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { listEvents } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { cancelSettlement, createSettlement, reactivateSettlement } from '../support/settlements.js'
import { createTask, getTask, postTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const sendCompletion = (member: Account, task: { id: string }) =>
  member
    .patch(`/tasks/${task.id}`, { done: true, expected: { done: false } })
    .set('Idempotency-Key', 'edit-1')

describe('a repeated create', () => {
  it('leaves one done task and one event for each edit after lost responses', async () => {
    const { buyer, settlement } = await createTeam()
    const task = { id: randomUUID() }

    await createTask(buyer, settlement, task)
    await createTask(buyer, settlement, task)
    await sendCompletion(buyer, task).expect(200)
    await sendCompletion(buyer, task).expect(200)

    expect(await listItems(buyer, '/tasks', { settlementId: settlement.id })).toMatchObject([
      { id: task.id, done: true },
    ])
    expect(await listEvents(buyer, settlement, { kind: 'Task' })).toMatchObject([
      { type: 'TaskCompleted' },
      { type: 'TaskCreated' },
    ])
  })

  it('writes one event when both requests are in flight at once', async () => {
    const { buyer, settlement } = await createTeam()
    const task = { id: randomUUID() }

    await Promise.all([createTask(buyer, settlement, task), createTask(buyer, settlement, task)])

    expect(await listEvents(buyer, settlement, { kind: 'Task' })).toHaveLength(1)
  })

  it('does not restore a deleted task', async () => {
    const { buyer, settlement } = await createTeam()
    const { id } = await createTask(buyer, settlement)
    await buyer.delete(`/tasks/${id}`).expect(204)

    const { body } = await postTask(buyer, settlement, { id }).expect(403)

    expect(body.code).toBe('RECORD_UNAVAILABLE')
  })

  it('refuses the id of a task in another settlement', async () => {
    const { buyer, settlement } = await createTeam()
    const { id } = await createTask(buyer, await createSettlement(buyer))

    const { body } = await postTask(buyer, settlement, { id }).expect(403)

    expect(body.code).toBe('RECORD_UNAVAILABLE')
  })
})

describe('a repeated Idempotency-Key', () => {
  it('leaves open a task that another member reopened meanwhile', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await sendCompletion(buyer, task).expect(200)
    await updateTask(lawyer, task, { done: false })

    await sendCompletion(buyer, task).expect(200)

    expect((await getTask(buyer, task)).done).toBe(false)
  })

  it('is recognized although its first request changed nothing', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await updateTask(lawyer, task, { done: true })
    await sendCompletion(buyer, task).expect(200)
    await updateTask(lawyer, task, { done: false })

    const { body } = await sendCompletion(buyer, task)

    expect(body.done).toBe(false)
  })

  it('applies the edit if its first request was refused', async () => {
    const { buyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await cancelSettlement(buyer, settlement)
    await sendCompletion(buyer, task).expect(409)
    await reactivateSettlement(buyer, settlement)

    const { body } = await sendCompletion(buyer, task)

    expect(body.done).toBe(true)
  })

  it('applies the edit if another member sent the first request', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    await sendCompletion(buyer, task).expect(200)
    await updateTask(buyer, task, { done: false })

    const { body } = await sendCompletion(lawyer, task)

    expect(body.done).toBe(true)
  })
})

it('accepts a repeated delete without a second event', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  await buyer.delete(`/tasks/${task.id}`).expect(204)

  await buyer.delete(`/tasks/${task.id}`).expect(204)

  expect(await listEvents(buyer, settlement, { kind: 'Task' })).toMatchObject([
    { type: 'TaskDeleted' },
    { type: 'TaskCreated' },
  ])
})

describe('an edit of a task that another member moved meanwhile', () => {
  const SERVER_DUE_AT = getTimeInHours(100).toISOString()

  const createMovedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.lawyer, team.settlement, { location: 'Side gate' })
    await updateTask(team.buyer, task, { dueAt: SERVER_DUE_AT })
    return { ...team, task }
  }

  it('gets the current record back if it moves the task elsewhere', async () => {
    const { lawyer, task } = await createMovedTask()
    const edit = { dueAt: getTimeInHours(200), expected: { dueAt: task.dueAt } }

    const { body } = await lawyer.patch(`/tasks/${task.id}`, edit).expect(409)

    expect(body).toMatchObject({ code: 'EDIT_CONFLICT', currentRecord: { dueAt: SERVER_DUE_AT } })
  })

  it('writes no event if it moves the task to the same time', async () => {
    const { lawyer, settlement, task } = await createMovedTask()

    await updateTask(lawyer, task, { dueAt: SERVER_DUE_AT, expected: { dueAt: task.dueAt } })

    expect(await listEvents(lawyer, settlement, { kind: 'Task' })).toMatchObject([
      { type: 'TaskMoved' },
      { type: 'TaskCreated' },
    ])
  })

  it('changes only its own field', async () => {
    const { lawyer, task } = await createMovedTask()

    const editedTask = await updateTask(lawyer, task, {
      title: 'Compare insurers',
      expected: { title: task.title },
    })

    expect(editedTask).toEqual({
      ...task,
      title: 'Compare insurers',
      dueAt: SERVER_DUE_AT,
      lastWorkingDayAlertAt: null,
      seenAt: null,
    })
  })
})
