import type { AxiosInstance } from 'axios'

import { readBody, type QueryParams } from '@/services/http/requests'
import type { MarkReadBody, NotificationPage, UnreadCount } from '@/types/api'

export const listNotifications = (
  http: AxiosInstance,
  params: QueryParams<'listNotifications'>,
): Promise<NotificationPage> => readBody(http.get('/notifications', { params }))

export const getUnreadCount = (http: AxiosInstance): Promise<UnreadCount> =>
  readBody(http.get('/notifications/unread-count'))

export const markNotificationsRead = (http: AxiosInstance, body: MarkReadBody): Promise<void> =>
  readBody(http.post('/notifications/read', body))
