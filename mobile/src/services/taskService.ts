import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type {
  CreateTaskBody,
  DeleteTaskBody,
  Task,
  TaskDetail,
  TaskPage,
  UpdateTaskBody,
} from '@/types/api'

export const listTasks = (
  http: AxiosInstance,
  params: QueryParams<'listTasks'>,
): Promise<TaskPage> => readBody(http.get('/tasks', { params }))

export const getTask = (http: AxiosInstance, id: string): Promise<TaskDetail> =>
  readBody(http.get(`/tasks/${id}`))

/** A repeated `body.id` returns the existing task. */
export const createTask = (http: AxiosInstance, body: CreateTaskBody): Promise<Task> =>
  readBody(http.post('/tasks', body))

export const updateTask = (
  http: AxiosInstance,
  id: string,
  body: UpdateTaskBody,
  idempotencyKey: string,
): Promise<Task> =>
  readBody(http.patch(`/tasks/${id}`, body, { headers: { 'Idempotency-Key': idempotencyKey } }))

/** Succeeds for a task that is already deleted. */
export const deleteTask = (http: AxiosInstance, id: string, body: DeleteTaskBody): Promise<void> =>
  readBody(http.delete(`/tasks/${id}`, { data: body }))
