import type { UserContext } from '../context.js'
import {
  countUnreadNotifications,
  saveNotificationsRead,
  selectNotifications,
} from '../models/notifications.js'
import { presentNotification } from '../presenters/events.js'
import type {
  MarkReadBody,
  Notification,
  NotificationListQuery,
  UnreadCount,
} from '../schemas/notifications.js'
import { createPage, type Page } from '../schemas/pagination.js'

export const listNotifications = async (
  { database, userId }: UserContext,
  query: NotificationListQuery,
): Promise<Page<Notification>> => {
  const rows = await selectNotifications(database.asUser(userId), userId, query)
  return createPage(
    rows,
    query.limit,
    ({ id }) => id,
    (row) => presentNotification(row, userId),
  )
}

export const getUnreadCount = ({ database, userId }: UserContext): Promise<UnreadCount> =>
  countUnreadNotifications(database.asUser(userId), userId)

export const markNotificationsRead = (
  { database, userId, getNow }: UserContext,
  body: MarkReadBody,
): Promise<void> => saveNotificationsRead(database.asUser(userId), userId, body, getNow())
