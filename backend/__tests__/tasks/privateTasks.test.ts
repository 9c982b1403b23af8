import { dispatchAlertsAtHour, getThresholdsByRole } from '../support/alerts.js'
import { listItems } from '../support/lists.js'
import { addMember, revokeMember } from '../support/members.js'
import { readListResponses, readMemberView } from '../support/memberView.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { postComment, postExtensionRequest, postRemind } from '../support/taskUpdates.js'
import { createTeam, type Team } from '../support/team.js'

/** The Lawyer's private task for the Adviser. */
const addPrivateTask = async (team: Team) => {
  const fields = { title: 'AML check', assigneeId: team.adviser.id, isPrivate: true }
  return { ...team, task: await createTask(team.lawyer, team.settlement, fields) }
}

it('is visible to the Buyer and the roles of its creator and assignee', async () => {
  const { buyer, task } = await addPrivateTask(await createTeam('Agent'))

  expect(await getTask(buyer, task)).toMatchObject({
    isPrivate: true,
    visibleRoles: ['Buyer', 'Adviser', 'Lawyer'],
  })
})

it('shows an owner in another role nothing of the task or its updates', async () => {
  const team = await createTeam('Agent')
  const viewBefore = await readMemberView(team.agent, team.settlement)

  const messages = await collectLiveMessages(team.agent, async () => {
    const { adviser, lawyer, task } = await addPrivateTask(team)
    await adviser.post(`/tasks/${task.id}/seen`, { dueAt: task.dueAt }).expect(200)
    await postComment(adviser, task).expect(201)
    await postRemind(lawyer, task).expect(200)
    await postExtensionRequest(adviser, task).expect(200)
    await dispatchAlertsAtHour(72)
  })

  expect(messages).toEqual([])
  expect(await readMemberView(team.agent, team.settlement)).toEqual(viewBefore)
})

describe('reassigning to another role', () => {
  it('shows the task to the new assignee, who gets its alerts', async () => {
    const team = await addPrivateTask(await createTeam('Lawyer'))

    const task = await updateTask(team.lawyer, team.task, { assigneeId: team.agent.id })
    await dispatchAlertsAtHour(50)

    expect(task.visibleRoles).toEqual(['Buyer', 'Lawyer', 'Agent'])
    expect(await getThresholdsByRole(team, task)).toEqual({ Agent: ['Due24h'] })
  })

  it('removes it from every list of the previous assignee', async () => {
    const { adviser, agent, lawyer, settlement, task } = await addPrivateTask(await createTeam())
    await dispatchAlertsAtHour(50)

    const messages = await collectLiveMessages(adviser, () =>
      updateTask(lawyer, task, { assigneeId: agent.id }),
    )

    expect(messages).toMatchObject([{ type: 'RecordChanged', refId: task.id }])
    expect(JSON.stringify(await readListResponses(adviser, settlement))).not.toContain(task.id)
  })

  it('succeeds for an owner who thereby loses the task', async () => {
    const { adviser, agent, task } = await addPrivateTask(await createTeam('Adviser'))

    await updateTask(adviser, task, { assigneeId: agent.id })

    await adviser.get(`/tasks/${task.id}`).expect(403)
    expect(await listItems(agent, '/me/deadlines')).toContainEqual(
      expect.objectContaining({ id: task.id }),
    )
  })

  it('is refused to the assignee', async () => {
    const { adviser, agent, task } = await addPrivateTask(await createTeam())

    await adviser.patch(`/tasks/${task.id}`, { assigneeId: agent.id }).expect(403)
  })
})

describe('after its assignee is revoked by an owner who cannot see it', () => {
  it("passes to its creator, and is hidden from the assignee's role", async () => {
    const { owner, adviser, lawyer, settlement, task } = await addPrivateTask(
      await createTeam('Agent'),
    )

    await revokeMember(owner, settlement, adviser)

    expect(await getTask(lawyer, task)).toMatchObject({
      assigneeId: lawyer.id,
      visibleRoles: ['Buyer', 'Lawyer'],
    })
  })

  it('passes to the Buyer if the assignee also created it', async () => {
    const { owner, buyer, lawyer, settlement } = await createTeam('Agent')
    const task = await createTask(lawyer, settlement, { isPrivate: true })

    await revokeMember(owner, settlement, lawyer)

    expect((await getTask(buyer, task)).assigneeId).toBe(buyer.id)
  })

  it('passes to whoever reopens it', async () => {
    const { owner, adviser, buyer, settlement, task } = await addPrivateTask(
      await createTeam('Agent'),
    )
    await updateTask(adviser, task, { done: true })
    await revokeMember(owner, settlement, adviser)

    expect((await updateTask(buyer, task, { done: false })).assigneeId).toBe(buyer.id)
  })
})

it('keeps its visibility and closes its extension request when a colleague takes over', async () => {
  const { owner, adviser, settlement, task } = await addPrivateTask(await createTeam('Agent'))
  const colleague = await addMember(owner, settlement, 'Adviser')
  await postExtensionRequest(adviser, task).expect(200)

  await colleague.post(`/settlements/${settlement.id}/members/${adviser.id}/take-over`).expect(204)

  expect(await getTask(colleague, task)).toMatchObject({
    assigneeId: colleague.id,
    visibleRoles: task.visibleRoles,
    extensionRequest: null,
  })
})
