import type { AxiosInstance } from 'axios'

import { readAllPages, readBody } from '@/services/http/requests'
import type { FormerUpload } from '@/types/api'

export const listFormerUploads = (http: AxiosInstance): Promise<FormerUpload[]> =>
  readAllPages((params) => readBody(http.get('/me/former-uploads', { params })))

export const deleteFormerUpload = (http: AxiosInstance, id: string): Promise<void> =>
  readBody(http.delete(`/me/former-uploads/${id}`))
