import { listAlerts } from '../support/alerts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { listSubjects, sendDigestsAtMinutes } from '../support/digests.js'
import { updateTask } from '../support/tasks.js'
import {
  createBuyerTask,
  postComment,
  postRemind,
  REQUESTED_DUE_AT,
  type BuyerTask,
} from '../support/taskUpdates.js'

it('lets any member who can see the task remind its assignee', async () => {
  const { agent, buyer, task } = await createBuyerTask()

  const { body } = await postRemind(agent, task).expect(200)

  expect(body).toMatchObject({
    hasAlertsOn: true,
    task: { lastReminder: { sender: { id: agent.id } } },
  })
  expect(await listAlerts(buyer)).toMatchObject([{ refId: task.id, summary: 'Reminder from Jack' }])
})

it('is emailed without waiting for the hourly limit', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await postComment(lawyer, task).expect(201)
  await sendDigestsAtMinutes([0, 1])

  await postRemind(lawyer, task).expect(200)
  await sendDigestsAtMinutes([2, 6])

  expect(listSubjects(buyer)).toEqual([
    expect.any(String),
    expect.stringContaining('sent you a reminder'),
  ])
})

describe.each([
  ['Done', () => ({ done: true })],
  ['Moved', () => ({ dueAt: REQUESTED_DUE_AT })],
  ['Reassigned', ({ agent }: BuyerTask) => ({ assigneeId: agent.id })],
])('a reminder whose task is then %s', (resolution, getChanges) => {
  const remindAndChangeTask = async () => {
    const team = await createBuyerTask()
    await postRemind(team.lawyer, team.task).expect(200)
    await updateTask(team.lawyer, team.task, getChanges(team))
    return team
  }

  it('is resolved in the inbox', async () => {
    const { buyer } = await remindAndChangeTask()

    expect(await listAlerts(buyer)).toMatchObject([{ type: 'TaskReminded', resolution }])
  })

  it('is not emailed', async () => {
    const { buyer } = await remindAndChangeTask()
    await buyer.patch('/me', { notifPrefs: { TaskUpdate: false } }).expect(200)

    await sendDigestsAtMinutes([0, 1])

    expect(listSubjects(buyer)).toEqual([])
  })
})

it('allows the next reminder after 12 hours', async () => {
  const { lawyer, task } = await createBuyerTask()
  const { sentAt, nextAllowedAt } = (await postRemind(lawyer, task)).body.task.lastReminder

  setClock(getTimeInHours(12))
  await postRemind(lawyer, task).expect(409)
  setClock(new Date(nextAllowedAt))
  await postRemind(lawyer, task).expect(200)

  expect(Date.parse(nextAllowedAt) - Date.parse(sentAt)).toBe(12 * 3_600_000)
})

it('sends one of two simultaneous reminders, and tells the other member who sent it', async () => {
  const { agent, buyer, lawyer, task } = await createBuyerTask()

  const responses = await Promise.all([postRemind(lawyer, task), postRemind(agent, task)])

  const [sent, refused] = responses.sort((first, second) => first.status - second.status)
  expect(refused!.body).toMatchObject({
    code: 'ALREADY_REMINDED',
    currentRecord: { lastReminder: sent!.body.task.lastReminder },
  })
  expect(await listAlerts(buyer)).toHaveLength(1)
})

it('answers a repeated Idempotency-Key as a success, and sends nothing more', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  const { body } = await postRemind(lawyer, task).set('Idempotency-Key', 'first').expect(200)

  await postRemind(lawyer, task).set('Idempotency-Key', 'first').expect(200, body)

  expect(await listAlerts(buyer)).toHaveLength(1)
})

it('says when the assignee has deadline alerts off, and reaches only their inbox', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await buyer.patch('/me', { notifPrefs: { Deadline: false } }).expect(200)

  const { body } = await postRemind(lawyer, task).expect(200)
  await sendDigestsAtMinutes([0, 1])

  expect(body.hasAlertsOn).toBe(false)
  expect(await listAlerts(buyer)).toHaveLength(1)
  expect(listSubjects(buyer)).toEqual([])
})

it('is refused for a done task', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await updateTask(buyer, task, { done: true })

  const { body } = await postRemind(lawyer, task).expect(409)

  expect(body).toMatchObject({ code: 'TASK_DONE', currentRecord: { done: true } })
})

it('is refused to the assignee', async () => {
  const { buyer, task } = await createBuyerTask()

  await postRemind(buyer, task).expect(403)
})
