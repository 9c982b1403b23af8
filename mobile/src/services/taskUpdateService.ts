import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type {
  CreateTaskCommentBody,
  RemindResult,
  RequestExtensionBody,
  Task,
  TaskComment,
  TaskCommentPage,
} from '@/types/api'

export type ExtensionAnswer = 'accept' | 'decline'

/** Newest first. */
export const listTaskComments = (
  http: AxiosInstance,
  taskId: string,
  params: QueryParams<'listTaskComments'>,
): Promise<TaskCommentPage> => readBody(http.get(`/tasks/${taskId}/comments`, { params }))

/** A repeated `body.id` returns the existing comment. */
export const createTaskComment = (
  http: AxiosInstance,
  taskId: string,
  body: CreateTaskCommentBody,
): Promise<TaskComment> => readBody(http.post(`/tasks/${taskId}/comments`, body))

/** Marks nothing if the task's due time is no longer `dueAt`. */
export const markTaskSeen = (http: AxiosInstance, taskId: string, dueAt: string): Promise<Task> =>
  readBody(http.post(`/tasks/${taskId}/seen`, { dueAt }))

/** A repeat within the reminder interval is refused with ALREADY_REMINDED. */
export const remindTask = (
  http: AxiosInstance,
  taskId: string,
  idempotencyKey: string,
): Promise<RemindResult> =>
  readBody(
    http.post(`/tasks/${taskId}/remind`, undefined, {
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  )

/** Replaces the task's open request, if it has one. */
export const requestExtension = (
  http: AxiosInstance,
  taskId: string,
  body: RequestExtensionBody,
  idempotencyKey: string,
): Promise<Task> =>
  readBody(
    http.post(`/tasks/${taskId}/extension-request`, body, {
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  )

/** `dueAt` is the requested time that the user saw. The server refuses an outdated one. */
export const answerExtension = (
  http: AxiosInstance,
  taskId: string,
  answer: ExtensionAnswer,
  dueAt: string,
): Promise<Task> => readBody(http.post(`/tasks/${taskId}/extension-request/${answer}`, { dueAt }))
