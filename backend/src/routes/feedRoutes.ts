import { listActivity } from '../controllers/activity.js'
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from '../controllers/notifications.js'
import { activityListQuerySchema, activityPageSchema } from '../schemas/activity.js'
import {
  markReadSchema,
  notificationListQuerySchema,
  notificationPageSchema,
  unreadCountSchema,
} from '../schemas/notifications.js'
import { defineRoute, type Route } from './defineRoute.js'

export const feedRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/activity',
    operationId: 'listActivity',
    summary: "List a settlement's events, newest first",
    query: activityListQuerySchema,
    response: activityPageSchema,
    handle: (context, { query }) => listActivity(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List notifications, newest first',
    query: notificationListQuerySchema,
    response: notificationPageSchema,
    handle: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: 'Count unread notifications',
    response: unreadCountSchema,
    handle: getUnreadCount,
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications read',
    body: markReadSchema,
    handle: (context, { body }) => markNotificationsRead(context, body),
  }),
]
