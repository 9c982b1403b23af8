import type { Account } from './accounts.js'
import { getTimeInHours } from './clock.js'

/** By default the task is the creator's own, and due in 72 hours. */
export const postTask = (creator: Account, settlement: { id: string }, fields = {}) =>
  creator.post('/tasks', {
    settlementId: settlement.id,
    title: 'Arrange home insurance',
    assigneeId: creator.id,
    dueAt: getTimeInHours(72),
    ...fields,
  })

export const createTask = async (creator: Account, settlement: { id: string }, fields = {}) =>
  (await postTask(creator, settlement, fields).expect(201)).body

export const updateTask = async (member: Account, task: { id: string }, fields: object) =>
  (await member.patch(`/tasks/${task.id}`, fields).expect(200)).body

export const getTask = async (member: Account, task: { id: string }) =>
  (await member.get(`/tasks/${task.id}`).expect(200)).body

export const requestDocument = (
  requester: Account,
  settlement: { id: string },
  assignee: Account,
  fields = {},
) =>
  createTask(requester, settlement, {
    kind: 'DocumentRequest',
    linkedDocType: 'DepositProof',
    title: 'Send the gift letter',
    assigneeId: assignee.id,
    ...fields,
  })
