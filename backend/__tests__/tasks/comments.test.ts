import { randomUUID } from 'node:crypto'

import { MAX_COMMENTS_PER_AUTHOR } from '../../src/config/limits.js'
import { collectNotificationKinds, listEvents } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { cancelSettlement } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { getTask } from '../support/tasks.js'
import { createBuyerTask, postComment } from '../support/taskUpdates.js'
import { database } from '../support/testServer.js'

it('lists comments newest first, and puts the newest on the task', async () => {
  const { buyer, lawyer, agent, task } = await createBuyerTask()

  await postComment(buyer, task, { body: 'Can my neighbour sign?' }).expect(201)
  const { body: answer } = await postComment(lawyer, task, { body: 'Yes' }).expect(201)

  expect(await listItems(agent, `/tasks/${task.id}/comments`)).toMatchObject([
    { body: 'Yes', author: { shortName: 'Priya' } },
    { body: 'Can my neighbour sign?', author: { shortName: 'Erin' } },
  ])
  expect((await getTask(agent, task)).lastComment).toEqual(answer)
})

it('notifies the assignee, the creator and earlier commenters', async () => {
  const team = await createBuyerTask()
  await postComment(team.adviser, team.task).expect(201)

  const kinds = await collectNotificationKinds(team, () => postComment(team.agent, team.task))

  expect(kinds).toEqual({ Buyer: ['TaskUpdate'], Adviser: ['TaskUpdate'], Lawyer: ['TaskUpdate'] })
})

it('sends a member who is not involved a live message, and no notification', async () => {
  const { buyer, agent, task } = await createBuyerTask()

  const messages = await collectLiveMessages(agent, () => postComment(buyer, task))

  expect(messages).toMatchObject([{ type: 'RecordChanged', refId: task.id }])
  expect(await listItems(agent, '/notifications', { unread: true })).toEqual([])
})

it('saves a repeated id once', async () => {
  const { buyer, settlement, task } = await createBuyerTask()
  const id = randomUUID()

  await Promise.all([1, 2].map(() => postComment(buyer, task, { id }).expect(201)))

  expect(await listItems(buyer, `/tasks/${task.id}/comments`)).toMatchObject([{ id }])
  expect(await listEvents(buyer, settlement, { refId: task.id })).toHaveLength(2)
})

it('refuses a comment in a cancelled settlement', async () => {
  const { buyer, owner, settlement, task } = await createBuyerTask()
  await cancelSettlement(owner, settlement)

  const { body } = await postComment(buyer, task).expect(409)

  expect(body.code).toBe('SETTLEMENT_CANCELLED')
})

it('neither lists nor takes comments on a deleted task', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await postComment(buyer, task).expect(201)

  await lawyer.delete(`/tasks/${task.id}`).expect(204)

  await buyer.get(`/tasks/${task.id}/comments`).expect(403)
  await postComment(buyer, task).expect(403)
})

it('limits each author separately', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await database.system.execute(
    `INSERT INTO task_comments (id, task_id, author_id, body, created_at)
     SELECT gen_random_uuid(), $1, $2, 'Noted.', now() FROM generate_series(1, $3)`,
    [task.id, buyer.id, MAX_COMMENTS_PER_AUTHOR],
  )

  const { body } = await postComment(buyer, task).expect(409)

  expect(body.code).toBe('COMMENT_LIMIT_REACHED')
  await postComment(lawyer, task).expect(201)
})
