import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import { toPagedQueryState, type PagedQueryState } from '@/hooks/queryState'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useServerMutation, type ServerMutation } from '@/hooks/useServerMutation'
import { useStore } from '@/hooks/useStore'
import { compareNewestFirst } from '@/offline/cache/copies/feedCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listUniqueRows, upsertRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import { MAX_PAGE_SIZE } from '@/services/http/requests'
import { getUnreadCount, markNotificationsRead } from '@/services/notificationService'
import type { MarkReadBody, Notification, NotificationKind } from '@/types/api'
import { logRejection } from '@/utils/logger'

interface NotificationFilter {
  kind?: NotificationKind
  isUnread?: boolean
}

/** Notifications that arrive together are counted in the first page of the unread list. */
export const UNREAD_FILTER = { unread: 'true', limit: MAX_PAGE_SIZE } as const

/** Returns notifications, newest first. */
export const useNotifications = ({
  kind,
  isUnread,
}: NotificationFilter = {}): PagedQueryState<Notification> => {
  const http = useHttp()
  const params = isUnread ? { kind, ...UNREAD_FILTER } : { kind }

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.notifications(http, params),
      select: listUniqueRows<Notification>,
    }),
  )
}

/** Joins All with the unread list, which is always saved and can reach further back. */
export const useLoadedNotifications = (): Notification[] => {
  const { data: allRows = [] } = useNotifications()
  const { data: unreadRows = [] } = useNotifications({ isUnread: true })

  return upsertRows(allRows, unreadRows).sort(compareNewestFirst)
}

/** Returns 0 until the count has loaded. */
export const useUnreadCount = (): number => {
  const http = useHttp()
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount(),
    queryFn: () => getUnreadCount(http),
  })
  return data?.count ?? 0
}

const useMarkReadRequest = (): ((body: MarkReadBody) => Promise<void>) => {
  const http = useHttp()
  const engine = useSyncEngine()

  return useCallback(
    async (body) => {
      await markNotificationsRead(http, body)
      engine.refetchReadState(body.refId)
    },
    [http, engine],
  )
}

export const useMarkNotificationsRead = (): ServerMutation<MarkReadBody> =>
  useServerMutation(useMarkReadRequest())

/** Marks the notifications about `refId` read while its screen is visible, new ones included. */
export const useMarkReadOnOpen = (refId: string): void => {
  const markRead = useMarkReadRequest()
  const isFocused = useIsFocused()
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const isOnline = useIsOnline()
  const { data: unreadNotifications = [], hasMore } = useNotifications({ isUnread: true })
  const newestUnreadId = unreadNotifications.find(
    (notification) => notification.refId === refId,
  )?.id
  const shouldMark =
    isFocused && isForeground && isOnline && (newestUnreadId !== undefined || hasMore)

  useEffect(() => {
    // After a failure they stay unread, and the next visit marks them.
    if (shouldMark) markRead({ refId }).catch(logRejection('Marking notifications read failed'))
  }, [shouldMark, markRead, refId, newestUnreadId])
}
