import { REMINDER_INTERVAL_HOURS } from '../config/durations.js'
import {
  acceptExtension,
  declineExtension,
  requestExtension,
} from '../controllers/extensionRequests.js'
import { createTaskComment, listTaskComments } from '../controllers/taskComments.js'
import { markTaskSeen, remindTask } from '../controllers/taskFollowUps.js'
import { idParamsSchema, idempotencyHeadersSchema } from '../schemas/common.js'
import { sequencePageQuerySchema } from '../schemas/pagination.js'
import { remindResultSchema, taskSchema } from '../schemas/tasks.js'
import {
  acceptExtensionSchema,
  createTaskCommentSchema,
  declineExtensionSchema,
  markTaskSeenSchema,
  requestExtensionSchema,
  taskCommentPageSchema,
  taskCommentSchema,
} from '../schemas/taskUpdates.js'
import { defineRoute, type Route } from './defineRoute.js'

export const taskUpdateRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tasks/{id}/comments',
    operationId: 'listTaskComments',
    summary: "List a task's comments, newest first",
    params: idParamsSchema,
    query: sequencePageQuerySchema,
    response: taskCommentPageSchema,
    handle: (context, { params, query }) => listTaskComments(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/comments',
    operationId: 'createTaskComment',
    summary: 'Comment on a task',
    params: idParamsSchema,
    body: createTaskCommentSchema,
    response: taskCommentSchema,
    status: 201,
    handle: (context, { params, body }) => createTaskComment(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/seen',
    operationId: 'markTaskSeen',
    summary: 'Record that the assignee has opened a task',
    params: idParamsSchema,
    body: markTaskSeenSchema,
    response: taskSchema,
    handle: (context, { params, body }) => markTaskSeen(context, params.id, body.dueAt),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/remind',
    operationId: 'remindTask',
    summary: `Remind a task's assignee, at most once in ${REMINDER_INTERVAL_HOURS} hours`,
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    response: remindResultSchema,
    handle: (context, { params, headers }) =>
      remindTask(context, params.id, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/extension-request',
    operationId: 'requestExtension',
    summary: 'Ask for a later due time, replacing an open request',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: requestExtensionSchema,
    response: taskSchema,
    handle: (context, { params, headers, body }) =>
      requestExtension(context, params.id, body, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/extension-request/accept',
    operationId: 'acceptExtension',
    summary: 'Move a task to the requested due time',
    params: idParamsSchema,
    body: acceptExtensionSchema,
    response: taskSchema,
    handle: (context, { params, body }) => acceptExtension(context, params.id, body.dueAt),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/{id}/extension-request/decline',
    operationId: 'declineExtension',
    summary: 'Close the extension request and keep the due time',
    params: idParamsSchema,
    body: declineExtensionSchema.optional(),
    response: taskSchema,
    handle: (context, { params, body }) => declineExtension(context, params.id, body?.dueAt),
  }),
]
