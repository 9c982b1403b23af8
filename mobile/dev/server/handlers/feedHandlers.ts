import type { UnreadCount } from '@/types/api'

import { getTimeInHours } from '../builders'
import type { Records } from '../records'
import type { Handlers } from '../types'
import { listSettlementRows, matchesFilter, paginateRows } from './lookups'

export const countUnreadNotifications = ({ notifications }: Records): UnreadCount => ({
  count: notifications.filter(({ readAt }) => !readAt).length,
})

/** Every user gets the same notifications. */
export const feedHandlers = {
  listActivity: ({ query }, context) => {
    const events = listSettlementRows(context, context.records.activity, query.settlementId).filter(
      ({ kind, refId }) => matchesFilter(kind, query.kind) && matchesFilter(refId, query.refId),
    )
    return paginateRows(events, query)
  },
  listNotifications: ({ query }, { records }) => {
    const notifications = records.notifications.filter(
      ({ kind, readAt }) => matchesFilter(kind, query.kind) && (query.unread !== 'true' || !readAt),
    )
    return paginateRows(notifications, query)
  },
  getUnreadCount: (_request, { records }) => countUnreadNotifications(records),
  markNotificationsRead: ({ body }, { records }) => {
    for (const notification of records.notifications) {
      if (body.all || body.refId === notification.refId || body.ids?.includes(notification.id)) {
        notification.readAt ??= getTimeInHours(0)
      }
    }
  },
} satisfies Partial<Handlers>
