import { randomUUID } from 'node:crypto'

import type { Account } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('a conflicting update', () => {
  const createMovedTask = async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement)
    await updateTask(buyer, task, { dueAt: getTimeInHours(100) })
    const sendEdit = (fields: object) =>
      lawyer
        .patch(`/tasks/${task.id}`, {
          ...fields,
          expected: { title: task.title, dueAt: task.dueAt },
        })
        .set('Idempotency-Key', 'edit-1')
    const { body } = await sendEdit({ title: 'Call Aviva', dueAt: getTimeInHours(200) }).expect(409)
    return { buyer, lawyer, task, sendEdit, conflicts: body.conflicts }
  }

  it('names only the conflicting field, and who changed it', async () => {
    const { buyer, conflicts } = await createMovedTask()

    expect(conflicts).toMatchObject([{ field: 'dueAt', changedBy: { id: buyer.id } }])
  })

  it('saves none of its fields', async () => {
    const { lawyer, task } = await createMovedTask()

    expect((await getTask(lawyer, task)).title).toBe(task.title)
  })

  it('leaves its key usable for the remaining fields', async () => {
    const { sendEdit } = await createMovedTask()

    const { body } = await sendEdit({ title: 'Call Aviva' }).expect(200)

    expect(body.title).toBe('Call Aviva')
  })

  it('does not credit a title to the member who later changed the location', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement)
    await updateTask(buyer, task, { title: 'Compare insurers' })
    await updateTask(lawyer, task, { location: 'Side gate' })

    const { body } = await lawyer
      .patch(`/tasks/${task.id}`, { title: 'Call Aviva', expected: { title: task.title } })
      .expect(409)

    expect(body.conflicts).toMatchObject([{ field: 'title', changedBy: { id: buyer.id } }])
  })

  it('names who wrote a stage’s note', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const path = `/stages/${settlement.stages[0].id}`
    await adviser.patch(path, { note: 'Approved' }).expect(200)

    const { body } = await buyer
      .patch(path, { note: 'Applied', expected: { note: '' } })
      .expect(409)

    expect(body.conflicts).toMatchObject([{ field: 'note', changedBy: { id: adviser.id } }])
  })
})

describe('a delete with expected values', () => {
  it('is a conflict if another member has changed the task', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement)
    await updateTask(buyer, task, { done: true })

    const { body } = await lawyer
      .delete(`/tasks/${task.id}`)
      .send({ expected: { title: task.title, done: false } })
      .expect(409)

    expect(body).toMatchObject({ currentRecord: { done: true }, conflicts: [{ field: 'done' }] })
  })

  it('deletes an unchanged task', async () => {
    const { lawyer, settlement } = await createTeam()
    const { id, title, dueAt, location } = await createTask(lawyer, settlement)

    await lawyer.delete(`/tasks/${id}`).send({ expected: { title, dueAt, location } }).expect(204)

    await lawyer.get(`/tasks/${id}`).expect(403)
  })
})

describe('an undo that names the key of its completion', () => {
  const createUndoScenario = async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)
    const undoneKey = randomUUID()
    const sendEdit = (member: Account, body: object, key: string) =>
      member.patch(`/tasks/${task.id}`, body).set('Idempotency-Key', key).expect(200)

    return {
      completeAsLawyer: () => updateTask(lawyer, task, { done: true }),
      sendCompletion: () => sendEdit(buyer, { done: true, expected: { done: false } }, undoneKey),
      sendUndo: () =>
        sendEdit(buyer, { done: false, expected: { done: true }, undoneKey }, randomUUID()),
    }
  }

  it('reopens the task if the completion arrived', async () => {
    const { sendCompletion, sendUndo } = await createUndoScenario()
    await sendCompletion()

    expect((await sendUndo()).body.done).toBe(false)
  })

  it('keeps another member’s completion if its own arrived second', async () => {
    const { completeAsLawyer, sendCompletion, sendUndo } = await createUndoScenario()
    await completeAsLawyer()
    await sendCompletion()

    expect((await sendUndo()).body.done).toBe(true)
  })

  it('keeps another member’s completion if its own never arrived', async () => {
    const { completeAsLawyer, sendUndo } = await createUndoScenario()
    await completeAsLawyer()

    expect((await sendUndo()).body.done).toBe(true)
  })

  it('makes the server ignore a completion that arrives after it', async () => {
    const { sendCompletion, sendUndo } = await createUndoScenario()
    await sendUndo()

    expect((await sendCompletion()).body.done).toBe(false)
  })
})
