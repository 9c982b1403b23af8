import type { QueryClient, QueryKey } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { replaceRows, updateCachedRows, type PagedRows } from '@/offline/cache/rows'
import type { ActivityFilter, NotificationFilter } from '@/offline/cache/types'
import type { ActivityEvent, Notification } from '@/types/api'

type FeedRow = ActivityEvent | Notification

/** Ids come from one ascending sequence. */
export const compareNewestFirst = (first: FeedRow, second: FeedRow): number =>
  Number(second.id) - Number(first.id)

/** The filter is the last part of a feed's key. */
const matchesFilter = (row: FeedRow, queryKey: QueryKey): boolean => {
  const filter = queryKey.at(-1) as ActivityFilter | NotificationFilter

  if (filter.kind && filter.kind !== row.kind) return false
  if ('refId' in filter && filter.refId) return filter.refId === row.refId
  if ('isHistoryOnly' in row && row.isHistoryOnly) return false
  return !('unread' in filter && 'readAt' in row && row.readAt)
}

/** A row older than the loaded pages is left for paging to load. */
const saveFeedRows = (
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  newRows: FeedRow[],
  replacedRefId?: string,
): void =>
  updateCachedRows<FeedRow>(queryClient, keyPrefix, (savedRows, queryKey) => {
    const hasMore = queryClient.getQueryData<PagedRows<FeedRow>>(queryKey)?.pages.at(-1)?.nextCursor
    const oldestId = hasMore ? Number(savedRows.at(-1)?.id ?? 0) : 0
    const savedIds = new Set(savedRows.map(({ id }) => id))
    const newIds = new Set(newRows.map(({ id }) => id))

    const addedRows = newRows.filter(
      (row) => !savedIds.has(row.id) && Number(row.id) > oldestId && matchesFilter(row, queryKey),
    )
    const keptRows = replaceRows(savedRows, newRows).filter(
      (row) => (newIds.has(row.id) || row.refId !== replacedRefId) && matchesFilter(row, queryKey),
    )
    return addedRows.length > 0 ? [...addedRows, ...keptRows].sort(compareNewestFirst) : keptRows
  })

/** With `replacedRefId`, `events` are all of that record's, and any other of its rows is removed. */
export const saveEvents = (
  queryClient: QueryClient,
  settlementId: string,
  events: ActivityEvent[],
  replacedRefId?: string,
): void => saveFeedRows(queryClient, queryKeys.activity(settlementId), events, replacedRefId)

/** `replacedRefId` is as in `saveEvents`. */
export const saveNotifications = (
  queryClient: QueryClient,
  notifications: Notification[],
  replacedRefId?: string,
): void => saveFeedRows(queryClient, queryKeys.notifications(), notifications, replacedRefId)
