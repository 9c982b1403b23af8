import { getTimeInHours } from '../support/clock.js'
import { createTask, getTask, postTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

it.each([
  [{ kind: 'General' }, { Buyer: 201, Adviser: 201, Lawyer: 201, Agent: 201 }],
  [{ kind: 'Inspection' }, { Buyer: 403, Adviser: 403, Lawyer: 403, Agent: 201 }],
  [
    { kind: 'DocumentRequest', linkedDocType: 'Identity' },
    { Buyer: 403, Adviser: 201, Lawyer: 201, Agent: 201 },
  ],
])('answers the creation of %j with %j', async (fields, expectedStatuses) => {
  const { members, buyer, settlement } = await createTeam()

  const statuses: Record<string, number> = {}
  for (const [role, member] of Object.entries(members)) {
    statuses[role] = (
      await postTask(member, settlement, { ...fields, assigneeId: buyer.id })
    ).status
  }

  expect(statuses).toEqual(expectedStatuses)
})

describe.each([
  { relation: 'the owner', role: 'Buyer', canEdit: true, canDelete: true },
  { relation: 'the creator', role: 'Lawyer', canEdit: true, canDelete: true },
  { relation: 'the assignee', role: 'Adviser', canEdit: true, canDelete: false },
  { relation: 'another member', role: 'Agent', canEdit: false, canDelete: false },
] as const)('$relation', ({ role, canEdit, canDelete }) => {
  const createAssignedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.lawyer, team.settlement, { assigneeId: team.adviser.id })
    return { ...team, task, member: team.members[role] }
  }

  it('can complete and reopen a task', async () => {
    const { member, task } = await createAssignedTask()

    expect(await updateTask(member, task, { done: true })).toMatchObject({
      done: true,
      doneAt: expect.any(String),
    })
    expect(await updateTask(member, task, { done: false })).toMatchObject({
      done: false,
      doneAt: null,
    })
  })

  it.each(['title', 'location', 'dueAt', 'assigneeId'] as const)(
    `${canEdit ? 'can' : 'cannot'} change %s`,
    async (field) => {
      const { member, agent, task } = await createAssignedTask()
      const values = {
        title: 'Compare insurers',
        location: 'Side gate',
        dueAt: getTimeInHours(100).toISOString(),
        assigneeId: agent.id,
      }

      await member
        .patch(`/tasks/${task.id}`, { [field]: values[field] })
        .expect(canEdit ? 200 : 403)

      expect((await getTask(member, task))[field]).toBe(canEdit ? values[field] : task[field])
    },
  )

  it(`${canDelete ? 'can' : 'cannot'} delete a task`, async () => {
    const { member, task } = await createAssignedTask()

    await member.delete(`/tasks/${task.id}`).expect(canDelete ? 204 : 403)

    expect((await member.get(`/tasks/${task.id}`)).status).toBe(canDelete ? 403 : 200)
  })

  it('gets permissions that say so', async () => {
    const { member, task } = await createAssignedTask()

    const { permissions } = await getTask(member, task)

    expect(permissions).toEqual({ canComplete: true, canEdit, canReassign: canEdit, canDelete })
  })
})
