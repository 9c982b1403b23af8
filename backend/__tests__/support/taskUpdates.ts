import type { Role } from '../../src/schemas/common.js'
import type { Account } from './accounts.js'
import { getTimeInHours } from './clock.js'
import { markRead } from './feeds.js'
import { createTask } from './tasks.js'
import { createTeam } from './team.js'

/** A Thursday, three days after a default task is due. */
export const REQUESTED_DUE_AT = getTimeInHours(144).toISOString()
export const EXTENSION_REQUEST = { dueAt: REQUESTED_DUE_AT, reason: 'My witness is away' }

/** The Lawyer gives the Buyer a task, which the Buyer has been told about. */
export const createBuyerTask = async (fields = {}, ownerRole: Role = 'Lawyer') => {
  const team = await createTeam(ownerRole)
  const task = await createTask(team.lawyer, team.settlement, {
    assigneeId: team.buyer.id,
    ...fields,
  })
  await markRead(team.buyer)
  return { ...team, task }
}

export type BuyerTask = Awaited<ReturnType<typeof createBuyerTask>>

export const postComment = (author: Account, task: { id: string }, fields = {}) =>
  author.post(`/tasks/${task.id}/comments`, { body: 'Can my neighbour sign?', ...fields })

export const postRemind = (sender: Account, task: { id: string }) =>
  sender.post(`/tasks/${task.id}/remind`)

export const postExtensionRequest = (assignee: Account, task: { id: string }, fields = {}) =>
  assignee.post(`/tasks/${task.id}/extension-request`, { ...EXTENSION_REQUEST, ...fields })

/** Moves the task by a week, with the settlement date. */
export const rescheduleWithTask = ({ owner, settlement, task }: BuyerTask) =>
  owner
    .post(`/settlements/${settlement.id}/reschedule`, {
      targetDate: '2027-10-07',
      reason: 'Lender delay',
      deadlineIds: [task.id],
    })
    .expect(200)
