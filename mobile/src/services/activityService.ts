import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type { ActivityPage } from '@/types/api'

export const listActivity = (
  http: AxiosInstance,
  params: QueryParams<'listActivity'>,
): Promise<ActivityPage> => readBody(http.get('/activity', { params }))
