import type { AxiosInstance } from 'axios'

import { readBody } from '@/services/http/requests'
import type { Health } from '@/types/api'

export const checkHealth = (http: AxiosInstance, timeoutMs?: number): Promise<Health> =>
  readBody(http.get('/health', { skipsSession: true, timeout: timeoutMs }))
