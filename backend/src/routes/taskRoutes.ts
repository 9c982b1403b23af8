import { createTask, deleteTask, getTask, listTasks, updateTask } from '../controllers/tasks.js'
import { idParamsSchema, idempotencyHeadersSchema } from '../schemas/common.js'
import {
  createTaskSchema,
  deleteTaskSchema,
  taskDetailSchema,
  taskListQuerySchema,
  taskPageSchema,
  taskSchema,
  updateTaskSchema,
} from '../schemas/tasks.js'
import { defineRoute, type Route } from './defineRoute.js'

export const taskRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tasks',
    operationId: 'listTasks',
    summary: "List a settlement's tasks",
    query: taskListQuerySchema,
    response: taskPageSchema,
    handle: (context, { query }) => listTasks(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    summary: 'Create a task, inspection or document request',
    body: createTaskSchema,
    response: taskSchema,
    status: 201,
    handle: (context, { body }) => createTask(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/tasks/{id}',
    operationId: 'getTask',
    summary: 'Get a task with its reminders',
    params: idParamsSchema,
    response: taskDetailSchema,
    handle: (context, { params }) => getTask(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/tasks/{id}',
    operationId: 'updateTask',
    summary: 'Edit, move, reassign, complete or reopen a task',
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: updateTaskSchema,
    response: taskSchema,
    handle: (context, { params, headers, body }) =>
      updateTask(context, params.id, body, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'delete',
    path: '/tasks/{id}',
    operationId: 'deleteTask',
    summary: 'Delete a task',
    params: idParamsSchema,
    body: deleteTaskSchema.optional(),
    handle: (context, { params, body }) => deleteTask(context, params.id, body?.expected),
  }),
]
