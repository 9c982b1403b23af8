import type { Account } from '../support/accounts.js'
import { uploadDocument } from '../support/documents.js'
import { markRead } from '../support/feeds.js'
import { revokeMember } from '../support/members.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const listVersions = async (member: Account, { id }: { id: string }) =>
  (await member.get(`/me/settlement-versions?ids=${id}`).expect(200)).body.items

const changesAgentVersion = async (
  { agent, settlement }: Team,
  action: () => PromiseLike<unknown>,
) => {
  const [before] = await listVersions(agent, settlement)
  await action()
  const [after] = await listVersions(agent, settlement)
  return before.version !== after.version
}

let team: Team
beforeEach(async () => {
  team = await createTeam()
})

it('changes with a new task', async () => {
  const { buyer, settlement } = team

  expect(await changesAgentVersion(team, () => createTask(buyer, settlement))).toBe(true)
})

it('changes when a member is renamed', async () => {
  const renameBuyer = () => team.buyer.patch('/me', { displayName: 'Erin Walsh' }).expect(200)

  expect(await changesAgentVersion(team, renameBuyer)).toBe(true)
})

it('changes when a notification is read', async () => {
  const { buyer, agent, settlement } = team
  await createTask(buyer, settlement, { assigneeId: agent.id })

  expect(await changesAgentVersion(team, () => markRead(agent))).toBe(true)
})

it('changes when a document older than the newest event is hidden', async () => {
  const { buyer, settlement } = team
  const document = await uploadDocument(buyer, settlement, { type: 'Contract' })
  await createTask(buyer, settlement)
  const hideDocument = () =>
    buyer.patch(`/documents/${document.id}`, { visibleRoles: ['Buyer'] }).expect(200)

  expect(await changesAgentVersion(team, hideDocument)).toBe(true)
})

it('changes when a private task older than the newest event is hidden', async () => {
  const { buyer, lawyer, agent, settlement } = team
  const task = await createTask(buyer, settlement, { assigneeId: agent.id, isPrivate: true })
  await createTask(buyer, settlement)
  await markRead(agent)
  const hideTask = () => updateTask(buyer, task, { assigneeId: lawyer.id })

  expect(await changesAgentVersion(team, hideTask)).toBe(true)
})

it('changes when an assignee first sees a task', async () => {
  const { buyer, agent, settlement } = team
  const { id, dueAt } = await createTask(agent, settlement, { assigneeId: buyer.id })
  const markSeen = () => buyer.post(`/tasks/${id}/seen`, { dueAt }).expect(200)

  expect(await changesAgentVersion(team, markSeen)).toBe(true)
})

it('does not change with a request that the caller cannot see', async () => {
  const { buyer, adviser, settlement } = team

  expect(await changesAgentVersion(team, () => requestDocument(adviser, settlement, buyer))).toBe(
    false,
  )
})

it('is absent for a revoked member', async () => {
  const { buyer, agent, settlement } = team
  await revokeMember(buyer, settlement, agent)

  expect(await listVersions(agent, settlement)).toEqual([])
})
