import type { AxiosInstance } from 'axios'

import { readAllPages, readBody, readItems, type QueryParams } from '@/services/http/requests'
import type {
  DeadlineCounts,
  DeadlinePage,
  Involvement,
  PendingItemPage,
  ReminderAttempt,
  ReminderPreview,
  ScheduledAlert,
} from '@/types/api'

export const listDeadlines = (
  http: AxiosInstance,
  params: QueryParams<'listDeadlines'>,
): Promise<DeadlinePage> => readBody(http.get('/me/deadlines', { params }))

export const getDeadlineCounts = (
  http: AxiosInstance,
  involvement: Involvement,
): Promise<DeadlineCounts> => readBody(http.get('/me/deadline-counts', { params: { involvement } }))

export const listPendingItems = (
  http: AxiosInstance,
  params: QueryParams<'listPendingItems'>,
): Promise<PendingItemPage> => readBody(http.get('/me/pending-items', { params }))

/** Covers every overdue deadline that the user waits on, with one request for each page. */
export const remindOverdueTasks = (
  http: AxiosInstance,
  idempotencyKey: string,
): Promise<ReminderAttempt[]> => {
  const headers = { 'Idempotency-Key': idempotencyKey }
  return readAllPages((params) =>
    readBody(http.post('/me/overdue-reminders', undefined, { params, headers })),
  )
}

export const listScheduledAlerts = (http: AxiosInstance): Promise<ScheduledAlert[]> =>
  readItems(http.get('/me/scheduled-alerts'))

export const previewReminders = (
  http: AxiosInstance,
  settlementId: string,
  params: QueryParams<'previewReminders'>,
): Promise<ReminderPreview> =>
  readBody(http.get(`/settlements/${settlementId}/reminder-preview`, { params }))
