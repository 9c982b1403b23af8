import { randomUUID } from 'node:crypto'

import type { Account } from '../support/accounts.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { createSettlement } from '../support/settlements.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const getSnapshot = async (member: Account, settlement: { id: string }, record: { id: string }) =>
  (await member.get(`/settlements/${settlement.id}/records/${record.id}`).expect(200)).body

it("equals the task's rows in each of the assignee's lists", async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })

  expect(await getSnapshot(buyer, settlement, task)).toEqual({
    card: (await listItems(buyer, '/settlements'))[0],
    task: (await listItems(buyer, '/tasks', { settlementId: settlement.id }))[0],
    deadline: (await listItems(buyer, '/me/deadlines'))[0],
    involvement: 'Responsible',
    events: await listEvents(buyer, settlement, { refId: task.id }),
    notifications: await listUnreadNotifications(buyer),
    unreadCount: { count: 1 },
  })
})

it('has no task or deadline for a deleted task', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  await buyer.delete(`/tasks/${task.id}`).expect(204)

  expect(await getSnapshot(buyer, settlement, task)).toMatchObject({ task: null, deadline: null })
})

it('is the same for a hidden request as for an unknown id', async () => {
  const { buyer, adviser, agent, settlement } = await createTeam()
  const request = await requestDocument(adviser, settlement, buyer)

  expect(await getSnapshot(agent, settlement, request)).toEqual(
    await getSnapshot(agent, settlement, { id: randomUUID() }),
  )
})

it("has nothing of a task in another of the caller's settlements", async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, await createSettlement(buyer))

  expect(await getSnapshot(buyer, settlement, task)).toMatchObject({
    task: null,
    deadline: null,
    events: [],
  })
})

it('has null events for a record with more than 20', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)
  for (let index = 0; index < 10; index += 1) {
    await updateTask(buyer, task, { title: `Title ${index}`, done: index % 2 === 0 })
  }

  expect((await getSnapshot(buyer, settlement, task)).events).toBeNull()
})
