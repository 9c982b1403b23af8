import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHours, listAlertThresholds } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { collectNotificationKinds, listUnreadNotifications } from '../support/feeds.js'
import { addMember, revokeMember } from '../support/members.js'
import { getTask, updateTask } from '../support/tasks.js'
import {
  createBuyerTask,
  EXTENSION_REQUEST,
  postExtensionRequest,
  REQUESTED_DUE_AT,
  rescheduleWithTask,
  type BuyerTask,
} from '../support/taskUpdates.js'

const ANSWERS = ['accept', 'decline'] as const

const postAnswer = (member: Account, task: { id: string }, answer: (typeof ANSWERS)[number]) =>
  member.post(`/tasks/${task.id}/extension-request/${answer}`, { dueAt: REQUESTED_DUE_AT })

/** The Buyer has asked the Lawyer, in a settlement that the Agent owns. */
const createRequest = async (fields = {}) => {
  const team = await createBuyerTask(fields, 'Agent')
  await postExtensionRequest(team.buyer, team.task).expect(200)
  return team
}

it('names dueAt when it refuses a move by the assignee, and saves no other field', async () => {
  const { buyer, task } = await createBuyerTask()

  const changes = { title: 'Compare insurers', dueAt: REQUESTED_DUE_AT }
  const { body } = await buyer.patch(`/tasks/${task.id}`, changes).expect(403)

  expect(body).toMatchObject({ code: 'ACTION_FORBIDDEN', fieldErrors: [{ field: 'dueAt' }] })
  expect(await getTask(buyer, task)).toMatchObject({ title: task.title, dueAt: task.dueAt })
})

it('notifies those who can answer', async () => {
  const team = await createBuyerTask({}, 'Agent')

  const kinds = await collectNotificationKinds(team, () =>
    postExtensionRequest(team.buyer, team.task),
  )

  expect(kinds).toEqual({ Lawyer: ['TaskUpdate'], Agent: ['TaskUpdate'] })
})

it('keeps the due time and its alerts while the request is open', async () => {
  const { buyer, task } = await createRequest()

  await dispatchAlertsAtHours(73)

  expect(await getTask(buyer, task)).toMatchObject({
    dueAt: task.dueAt,
    extensionRequest: EXTENSION_REQUEST,
  })
  expect(await listAlertThresholds(buyer, task)).toEqual(['Overdue'])
})

it('refuses a time that is not later than the current one', async () => {
  const { buyer, task } = await createBuyerTask()

  const { body } = await postExtensionRequest(buyer, task, { dueAt: task.dueAt }).expect(400)

  expect(body.fieldErrors).toMatchObject([{ field: 'dueAt' }])
})

it('times the alerts by the new date once it is accepted', async () => {
  const { buyer, lawyer, task } = await createRequest()

  await postAnswer(lawyer, task, 'accept').expect(200)
  await dispatchAlertsAtHours(73, 97)

  expect(await listAlertThresholds(buyer, task)).toEqual(['Due48h'])
})

it.each([
  ['accept', REQUESTED_DUE_AT, 'Priya gave you more time'],
  ['decline', getTimeInHours(72).toISOString(), 'Priya kept the due date'],
] as const)('tells the assignee of a repeated %s once', async (answer, dueAt, summary) => {
  const { buyer, lawyer, task } = await createRequest()

  await postAnswer(lawyer, task, answer).expect(200)
  const { body } = await postAnswer(lawyer, task, answer).expect(200)

  expect(body).toMatchObject({ dueAt, extensionRequest: null })
  expect(await listUnreadNotifications(buyer)).toMatchObject([{ summary }])
})

it("lets the creator's colleague answer", async () => {
  const { owner, settlement, task } = await createRequest()
  const colleague = await addMember(owner, settlement, 'Lawyer')

  await postAnswer(colleague, task, 'accept').expect(200)
})

it.each(ANSWERS)('refuses %s to the assignee and to another member', async (answer) => {
  const { buyer, adviser, task } = await createRequest()

  await postAnswer(buyer, task, answer).expect(403)
  await postAnswer(adviser, task, answer).expect(403)
})

it.each(ANSWERS)('refuses to %s a request that was replaced meanwhile', async (answer) => {
  const { buyer, lawyer, task } = await createRequest()
  const dueAt = getTimeInHours(500).toISOString()
  await postExtensionRequest(buyer, task, { dueAt }).expect(200)

  const { body } = await postAnswer(lawyer, task, answer).expect(409)

  expect(body).toMatchObject({
    code: 'EXTENSION_REQUEST_CHANGED',
    currentRecord: { dueAt: task.dueAt, extensionRequest: { dueAt } },
  })
})

it.each([
  ['accept', 'decline'],
  ['decline', 'accept'],
] as const)("refuses to overturn another member's %s", async (firstAnswer, secondAnswer) => {
  const { owner, lawyer, task } = await createRequest()
  await postAnswer(owner, task, firstAnswer).expect(200)

  const { body } = await postAnswer(lawyer, task, secondAnswer).expect(409)

  expect(body.code).toBe('EXTENSION_REQUEST_CLOSED')
})

it('does not reopen a declined request for a repeated Idempotency-Key', async () => {
  const { buyer, lawyer, task } = await createBuyerTask()
  await postExtensionRequest(buyer, task).set('Idempotency-Key', 'first').expect(200)
  await postAnswer(lawyer, task, 'decline').expect(200)

  const { body } = await postExtensionRequest(buyer, task).set('Idempotency-Key', 'first')

  expect(body.extensionRequest).toBeNull()
})

it.each([
  ['completing', ({ buyer, task }: BuyerTask) => updateTask(buyer, task, { done: true })],
  [
    'moving',
    ({ lawyer, task }: BuyerTask) => updateTask(lawyer, task, { dueAt: getTimeInHours(96) }),
  ],
  ['moving the settlement date', rescheduleWithTask],
  [
    'reassigning',
    ({ lawyer, adviser, task }: BuyerTask) => updateTask(lawyer, task, { assigneeId: adviser.id }),
  ],
])('closes the request on %s', async (_description, changeTask) => {
  const team = await createRequest()

  await changeTask(team)

  expect((await getTask(team.buyer, team.task)).extensionRequest).toBeNull()
})

it('keeps the request when the instructions change', async () => {
  const { lawyer, task } = await createRequest()

  expect(await updateTask(lawyer, task, { description: 'Sign page 2' })).toMatchObject({
    description: 'Sign page 2',
    extensionRequest: EXTENSION_REQUEST,
  })
})

it('lets the assignee move a task that nobody is left to answer for', async () => {
  const { owner, buyer, lawyer, settlement, task } = await createRequest({ isPrivate: true })

  await revokeMember(owner, settlement, lawyer)

  expect((await updateTask(buyer, task, { dueAt: REQUESTED_DUE_AT })).dueAt).toBe(REQUESTED_DUE_AT)
})
