import type { AxiosInstance } from 'axios'

import { readBody, readItems, type QueryParams } from '@/services/http/requests'
import type {
  DeadlineCounts,
  DeadlinePage,
  Involvement,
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

export const listScheduledAlerts = (http: AxiosInstance): Promise<ScheduledAlert[]> =>
  readItems(http.get('/me/scheduled-alerts'))

export const previewReminders = (
  http: AxiosInstance,
  settlementId: string,
  params: QueryParams<'previewReminders'>,
): Promise<ReminderPreview> =>
  readBody(http.get(`/settlements/${settlementId}/reminder-preview`, { params }))
