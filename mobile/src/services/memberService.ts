import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type { Settlement } from '@/types/api'

export interface Departure extends QueryParams<'removeMember'> {
  userId: string
}

/** Leaves the settlement when `userId` is the caller's own. */
export const removeMember = (
  http: AxiosInstance,
  settlementId: string,
  { userId, ...params }: Departure,
): Promise<void> =>
  readBody(http.delete(`/settlements/${settlementId}/members/${userId}`, { params }))

export const takeOverTasks = (
  http: AxiosInstance,
  settlementId: string,
  userId: string,
): Promise<void> => readBody(http.post(`/settlements/${settlementId}/members/${userId}/take-over`))

export const approveMember = (
  http: AxiosInstance,
  settlementId: string,
  userId: string,
): Promise<Settlement> =>
  readBody(http.post(`/settlements/${settlementId}/members/${userId}/approve`))

export const transferOwnership = (
  http: AxiosInstance,
  settlementId: string,
  userId: string,
): Promise<Settlement> =>
  readBody(http.post(`/settlements/${settlementId}/transfer-ownership`, { userId }))
