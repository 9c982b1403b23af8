import type { AxiosInstance } from 'axios'

import { readBody } from '@/services/http/requests'
import type { Stage, UpdateStageBody } from '@/types/api'

export const updateStage = (
  http: AxiosInstance,
  id: string,
  body: UpdateStageBody,
  idempotencyKey: string,
): Promise<Stage> =>
  readBody(http.patch(`/stages/${id}`, body, { headers: { 'Idempotency-Key': idempotencyKey } }))
