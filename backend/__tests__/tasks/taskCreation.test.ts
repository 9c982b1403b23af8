import { createAccount } from '../support/accounts.js'
import { createTask, getTask, postTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

it('creates an open General task that every member can read', async () => {
  const { buyer, lawyer, agent, settlement } = await createTeam()

  const task = await createTask(lawyer, settlement, {
    title: 'Sign the contract',
    assigneeId: buyer.id,
  })

  expect(await getTask(agent, task)).toMatchObject({
    title: 'Sign the contract',
    kind: 'General',
    assignee: { id: buyer.id, displayName: 'Erin Byrne' },
    creator: { id: lawyer.id, displayName: 'Priya Nair' },
    done: false,
    doneAt: null,
  })
})

it.each([
  [{ title: '  Call the\n bank ' }, { title: 'Call the bank' }],
  [{ title: '🏠'.repeat(200) }, { title: '🏠'.repeat(200) }],
  [{ dueAt: '2027-03-01T09:30:00+11:00' }, { dueAt: '2027-02-28T22:30:00.000Z' }],
  [{ kind: 'Inspection', location: ' Side gate ' }, { location: 'Side gate' }],
  [{ kind: 'Inspection', location: ' ' }, { location: null }],
])('normalizes input %#', async (fields, expected) => {
  const { agent, settlement } = await createTeam()

  expect(await createTask(agent, settlement, fields)).toMatchObject(expected)
})

it.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'title'],
  ['a due time without an offset', { dueAt: '2027-03-01T09:30:00' }, 'dueAt'],
  ['30 February', { dueAt: '2027-02-30T09:30:00Z' }, 'dueAt'],
  ['a document request without a type', { kind: 'DocumentRequest' }, 'linkedDocType'],
])('refuses %s, naming the field', async (_description, fields, field) => {
  const { agent, settlement } = await createTeam()

  const { body } = await postTask(agent, settlement, fields).expect(400)

  expect(body.fieldErrors).toMatchObject([{ field }])
})

it('refuses an assignee who is not a member', async () => {
  const { buyer, settlement } = await createTeam()
  const nonMember = await createAccount()

  const { body } = await postTask(buyer, settlement, { assigneeId: nonMember.id }).expect(409)

  expect(body.code).toBe('MEMBER_INACTIVE')
})

describe('the limit of 500 open tasks', () => {
  const createTeamWithOpenTasks = async (taskCount: number) => {
    const team = await createTeam()
    const task = await createTask(team.buyer, team.settlement)
    const columns =
      'settlement_id, title, kind, assignee_id, creator_id, due_at, visible_roles, created_at'
    await database.system.execute(
      `INSERT INTO tasks (id, ${columns})
       SELECT gen_random_uuid(), ${columns} FROM tasks, generate_series(2, $2) WHERE id = $1`,
      [task.id, taskCount],
    )
    return { ...team, task }
  }

  it('is named in the refusal', async () => {
    const { buyer, settlement } = await createTeamWithOpenTasks(500)

    const { body } = await postTask(buyer, settlement).expect(409)

    expect(body.message).toBe('A settlement can have up to 500 open tasks.')
  })

  it('admits one of two concurrent tasks when 499 are open', async () => {
    const { buyer, lawyer, settlement } = await createTeamWithOpenTasks(499)

    const responses = await Promise.all([postTask(buyer, settlement), postTask(lawyer, settlement)])

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409])
  })

  it('applies to reopening', async () => {
    const { buyer, settlement, task } = await createTeamWithOpenTasks(500)
    await updateTask(buyer, task, { done: true })
    await createTask(buyer, settlement)

    const { body } = await buyer.patch(`/tasks/${task.id}`, { done: false }).expect(409)

    expect(body.code).toBe('TASK_LIMIT_REACHED')
  })

  it('does not apply to a repeated create', async () => {
    const { buyer, settlement, task } = await createTeamWithOpenTasks(500)

    expect(await createTask(buyer, settlement, { id: task.id })).toEqual(task)
  })
})
