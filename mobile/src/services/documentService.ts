import type { AxiosInstance } from 'axios'

import { readBody, readItems, type QueryParams } from '@/services/http/requests'
import type {
  DocumentDetail,
  DocumentPage,
  DocumentTypeRule,
  ReviewDocumentBody,
  UpdateDocumentBody,
} from '@/types/api'

export const listDocumentTypes = (http: AxiosInstance): Promise<DocumentTypeRule[]> =>
  readItems(http.get('/document-types'))

export const listDocuments = (
  http: AxiosInstance,
  params: QueryParams<'listDocuments'>,
): Promise<DocumentPage> => readBody(http.get('/documents', { params }))

export const getDocument = (http: AxiosInstance, id: string): Promise<DocumentDetail> =>
  readBody(http.get(`/documents/${id}`))

export const updateDocument = (
  http: AxiosInstance,
  id: string,
  body: UpdateDocumentBody,
): Promise<DocumentDetail> => readBody(http.patch(`/documents/${id}`, body))

export const deleteDocument = (http: AxiosInstance, id: string): Promise<void> =>
  readBody(http.delete(`/documents/${id}`))

export const reviewDocument = (
  http: AxiosInstance,
  id: string,
  body: ReviewDocumentBody,
): Promise<DocumentDetail> => readBody(http.post(`/documents/${id}/reviews`, body))
