import type { Account } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { listEvents } from '../support/feeds.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { createBuyerTask, rescheduleWithTask, type BuyerTask } from '../support/taskUpdates.js'

const markSeen = async (member: Account, { id, dueAt }: { id: string; dueAt: string }) =>
  (await member.post(`/tasks/${id}/seen`, { dueAt }).expect(200)).body

const moveTask = ({ lawyer, task }: BuyerTask) =>
  updateTask(lawyer, task, { dueAt: getTimeInHours(100) })

it('shows the creator, live and without an event, that the assignee opened the task', async () => {
  const { buyer, lawyer, settlement, task } = await createBuyerTask()

  const messages = await collectLiveMessages(lawyer, () => markSeen(buyer, task))

  expect(messages).toMatchObject([{ type: 'RecordChanged', refId: task.id }])
  expect((await getTask(lawyer, task)).seenAt).toEqual(expect.any(String))
  expect(await listEvents(lawyer, settlement, { refId: task.id })).toHaveLength(1)
})

it('counts neither a fetch by the assignee nor a visit by another member', async () => {
  const { buyer, agent, task } = await createBuyerTask()

  await getTask(buyer, task)

  expect((await markSeen(agent, task)).seenAt).toBeNull()
})

it('does not count a visit that showed an outdated due time', async () => {
  const team = await createBuyerTask()
  await moveTask(team)

  expect((await markSeen(team.buyer, team.task)).seenAt).toBeNull()
})

it.each([
  ['a move', moveTask],
  ['a move of the settlement date', rescheduleWithTask],
  [
    'a reassignment',
    ({ lawyer, agent, task }: BuyerTask) => updateTask(lawyer, task, { assigneeId: agent.id }),
  ],
])('is reset by %s', async (_description, changeTask) => {
  const team = await createBuyerTask()
  await markSeen(team.buyer, team.task)

  await changeTask(team)

  expect((await getTask(team.lawyer, team.task)).seenAt).toBeNull()
})

it('counts a task as seen by an assignee who created or moved it', async () => {
  const { lawyer, settlement } = await createBuyerTask()

  const task = await createTask(lawyer, settlement)
  const movedTask = await updateTask(lawyer, task, { dueAt: getTimeInHours(100) })

  expect([task.seenAt, movedTask.seenAt]).not.toContain(null)
})
