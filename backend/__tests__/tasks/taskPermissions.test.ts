import { getTimeInHours } from '../support/clock.js'
import { addMember } from '../support/members.js'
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

const CREATOR_PERMISSIONS = {
  canComplete: true,
  canEdit: true,
  canMove: true,
  canReassign: true,
  canDelete: true,
  canComment: true,
  canRemind: true,
  canRequestExtension: false,
}
const EDITOR_PERMISSIONS = { ...CREATOR_PERMISSIONS, canMove: false, canDelete: false }

describe.each([
  ['the owner', 'Buyer', false, CREATOR_PERMISSIONS],
  ['the creator', 'Lawyer', false, CREATOR_PERMISSIONS],
  ["the creator's colleague", 'Lawyer', true, { ...CREATOR_PERMISSIONS, canDelete: false }],
  [
    'the assignee',
    'Adviser',
    false,
    { ...EDITOR_PERMISSIONS, canRemind: false, canRequestExtension: true },
  ],
  ["the assignee's colleague", 'Adviser', true, EDITOR_PERMISSIONS],
  ['another member', 'Agent', false, { ...EDITOR_PERMISSIONS, canEdit: false, canReassign: false }],
] as const)('%s', (_relation, role, isColleague, expectedPermissions) => {
  const { canEdit, canMove, canReassign, canDelete } = expectedPermissions

  const createAssignedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.lawyer, team.settlement, { assigneeId: team.adviser.id })
    const member = isColleague
      ? await addMember(team.owner, team.settlement, role)
      : team.members[role]
    return { ...team, task, member }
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

  it.each([
    ['title', canEdit],
    ['description', canEdit],
    ['location', canEdit],
    ['dueAt', canMove],
    ['assigneeId', canReassign],
  ] as const)('can change %s: %s', async (field, isPermitted) => {
    const { member, agent, task } = await createAssignedTask()
    const values = {
      title: 'Compare insurers',
      description: 'Get three quotes',
      location: 'Side gate',
      dueAt: getTimeInHours(100).toISOString(),
      assigneeId: agent.id,
    }

    await member
      .patch(`/tasks/${task.id}`, { [field]: values[field] })
      .expect(isPermitted ? 200 : 403)

    expect((await getTask(member, task))[field]).toBe(isPermitted ? values[field] : task[field])
  })

  it(`${canDelete ? 'can' : 'cannot'} delete a task`, async () => {
    const { member, task } = await createAssignedTask()

    await member.delete(`/tasks/${task.id}`).expect(canDelete ? 204 : 403)

    expect((await member.get(`/tasks/${task.id}`)).status).toBe(canDelete ? 403 : 200)
  })

  it('gets permissions that say so', async () => {
    const { member, task } = await createAssignedTask()

    const { permissions } = await getTask(member, task)

    expect(permissions).toEqual(expectedPermissions)
  })
})
