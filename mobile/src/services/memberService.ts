import type { AxiosInstance } from 'axios'

import { readBody } from '@/services/http/requests'
import type { Settlement } from '@/types/api'

/** Leaves the settlement when `userId` is the caller's own. */
export const removeMember = (
  http: AxiosInstance,
  settlementId: string,
  userId: string,
): Promise<void> => readBody(http.delete(`/settlements/${settlementId}/members/${userId}`))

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
