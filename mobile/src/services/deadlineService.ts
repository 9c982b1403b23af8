import type { AxiosInstance } from 'axios'

import { readBody, readItems, type QueryParams } from '@/services/http/requests'
import type { DeadlineCounts, DeadlinePage, ScheduledAlert } from '@/types/api'

/** `Waiting` selects open tasks that the user created for someone else. */
export type Involvement = NonNullable<QueryParams<'listDeadlines'>['involvement']>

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
