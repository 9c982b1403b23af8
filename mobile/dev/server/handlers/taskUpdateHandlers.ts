import type { RemindResult, Task, TaskComment } from '@/types/api'

import { createId, getTimeInHours, toPerson } from '../builders'
import type { HandlerContext, Handlers } from '../types'
import { getRow, getSettlementRow, paginateRows } from './lookups'

export const remindAssignee = ({ records, getUser }: HandlerContext, task: Task): RemindResult => {
  task.lastReminder = {
    sender: toPerson(getUser()),
    sentAt: getTimeInHours(0),
    nextAllowedAt: getTimeInHours(12),
  }
  return { task, hasAlertsOn: getRow(records.users, task.assigneeId).notifPrefs.Deadline }
}

/** Permissions and the reminder limit are not checked: a test scripts a refusal. */
export const taskUpdateHandlers = {
  listTaskComments: ({ params, query }, context) => {
    const { id } = getSettlementRow(context, context.records.tasks, params.id)
    const comments = context.records.taskComments.filter(({ taskId }) => taskId === id)
    return paginateRows(comments.reverse(), query)
  },
  createTaskComment: ({ params, body: { id = createId(), body } }, context) => {
    const { tasks, taskComments } = context.records
    const task = getSettlementRow(context, tasks, params.id)
    if (!taskComments.some((comment) => comment.id === id)) {
      const author = toPerson(context.getUser())
      const comment: TaskComment = {
        id,
        taskId: task.id,
        authorId: author.id,
        author,
        body,
        createdAt: getTimeInHours(0),
      }
      taskComments.push(comment)
      task.lastComment = comment
    }
    return getRow(taskComments, id)
  },
  markTaskSeen: ({ params }, context) => {
    const task = getSettlementRow(context, context.records.tasks, params.id)
    task.seenAt ??= getTimeInHours(0)
    return task
  },
  remindTask: ({ params }, context) =>
    remindAssignee(context, getSettlementRow(context, context.records.tasks, params.id)),
  requestExtension: ({ params, body }, context) =>
    Object.assign(getSettlementRow(context, context.records.tasks, params.id), {
      extensionRequest: body,
    }),
  acceptExtension: ({ params, body: { dueAt } }, context) =>
    Object.assign(getSettlementRow(context, context.records.tasks, params.id), {
      dueAt,
      seenAt: null,
      extensionRequest: null,
    }),
  declineExtension: ({ params }, context) =>
    Object.assign(getSettlementRow(context, context.records.tasks, params.id), {
      extensionRequest: null,
    }),
} satisfies Partial<Handlers>
