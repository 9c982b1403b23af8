import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type {
  CreatePropertyQueryBody,
  CreateQueryMessageBody,
  PropertyQuery,
  PropertyQueryPage,
  QueryMessage,
  QueryMessagePage,
} from '@/types/api'

export const listPropertyQueries = (
  http: AxiosInstance,
  params: QueryParams<'listPropertyQueries'>,
): Promise<PropertyQueryPage> => readBody(http.get('/queries', { params }))

export const getPropertyQuery = (http: AxiosInstance, id: string): Promise<PropertyQuery> =>
  readBody(http.get(`/queries/${id}`))

export const createPropertyQuery = (
  http: AxiosInstance,
  body: CreatePropertyQueryBody,
): Promise<PropertyQuery> => readBody(http.post('/queries', body))

export const setPropertyQueryResolved = (
  http: AxiosInstance,
  id: string,
  resolved: boolean,
): Promise<PropertyQuery> => readBody(http.patch(`/queries/${id}`, { resolved }))

export const listQueryMessages = (
  http: AxiosInstance,
  id: string,
  params: QueryParams<'listQueryMessages'>,
): Promise<QueryMessagePage> => readBody(http.get(`/queries/${id}/messages`, { params }))

/** A repeated `body.id` returns the existing message. */
export const createQueryMessage = (
  http: AxiosInstance,
  id: string,
  body: CreateQueryMessageBody,
): Promise<QueryMessage> => readBody(http.post(`/queries/${id}/messages`, body))
