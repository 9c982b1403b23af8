import type { AxiosInstance } from 'axios'

import { readBody, readItems } from '@/services/http/requests'
import type { CreateInviteBody, Invite, InvitePreview, Settlement } from '@/types/api'

const getInvitePath = (code: string): string => `/invites/${encodeURIComponent(code)}`

export const listInvites = (http: AxiosInstance, settlementId: string): Promise<Invite[]> =>
  readItems(http.get('/invites', { params: { settlementId } }))

export const createInvite = (http: AxiosInstance, body: CreateInviteBody): Promise<Invite> =>
  readBody(http.post('/invites', body))

export const previewInvite = (http: AxiosInstance, code: string): Promise<InvitePreview> =>
  readBody(http.get(getInvitePath(code)))

export const cancelInvite = (http: AxiosInstance, code: string): Promise<void> =>
  readBody(http.delete(getInvitePath(code)))

export const joinSettlement = (
  http: AxiosInstance,
  code: string,
  idempotencyKey: string,
): Promise<Settlement> =>
  readBody(
    http.post(`${getInvitePath(code)}/join`, undefined, {
      headers: { 'Idempotency-Key': idempotencyKey },
    }),
  )
