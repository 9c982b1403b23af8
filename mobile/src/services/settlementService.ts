import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type {
  CancelSettlementBody,
  CreateSettlementBody,
  RescheduleBody,
  ReschedulePreview,
  Settlement,
  SettlementPage,
  UpdateSettlementBody,
} from '@/types/api'

export type SettlementListStatus = NonNullable<QueryParams<'listSettlements'>['status']>

export const listSettlements = (
  http: AxiosInstance,
  params: QueryParams<'listSettlements'>,
): Promise<SettlementPage> => readBody(http.get('/settlements', { params }))

export const getSettlement = (http: AxiosInstance, id: string): Promise<Settlement> =>
  readBody(http.get(`/settlements/${id}`))

export const createSettlement = (
  http: AxiosInstance,
  body: CreateSettlementBody,
): Promise<Settlement> => readBody(http.post('/settlements', body))

export const updateSettlement = (
  http: AxiosInstance,
  id: string,
  body: UpdateSettlementBody,
): Promise<Settlement> => readBody(http.patch(`/settlements/${id}`, body))

export const cancelSettlement = (
  http: AxiosInstance,
  id: string,
  body: CancelSettlementBody,
): Promise<Settlement> => readBody(http.post(`/settlements/${id}/cancel`, body))

export const reactivateSettlement = (http: AxiosInstance, id: string): Promise<Settlement> =>
  readBody(http.post(`/settlements/${id}/reactivate`))

export const previewReschedule = (
  http: AxiosInstance,
  id: string,
  targetDate: string,
): Promise<ReschedulePreview> =>
  readBody(http.get(`/settlements/${id}/reschedule-preview`, { params: { targetDate } }))

export const rescheduleSettlement = (
  http: AxiosInstance,
  id: string,
  body: RescheduleBody,
): Promise<Settlement> => readBody(http.post(`/settlements/${id}/reschedule`, body))
