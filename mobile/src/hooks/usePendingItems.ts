import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useHttp } from '@/context/SessionContext'
import { toPagedQueryState, type PagedQueryState } from '@/hooks/queryState'
import { useRepliedQueryIds } from '@/hooks/useEdits'
import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow, listUniqueRows, type PagedRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { PendingItem, PendingKind } from '@/types/api'

export interface PendingItemsState extends PagedQueryState<PendingItem> {
  /** Includes the pages that are not loaded. */
  totalCount: number
}

/** Returns the documents to review or the queries to answer across settlements, oldest first. */
export const usePendingItems = (kind: PendingKind): PendingItemsState => {
  const options = savedQueries.pendingItems(useHttp(), kind)
  const repliedIds = useRepliedQueryIds()
  const select = useCallback(
    (list: PagedRows<PendingItem>) => listUniqueRows(list).filter(({ id }) => !repliedIds.has(id)),
    [repliedIds],
  )

  const state = toPagedQueryState(useInfiniteQuery({ ...options, select }))
  const serverCount = useInfiniteQuery({ ...options, select: ({ pages }) => pages[0]?.totalCount })
  return { ...state, totalCount: (state.hasMore ? serverCount.data : state.data?.length) ?? 0 }
}

/** Reads the saved lists, and makes no request. */
export const useSavedPendingItem = (id: string): PendingItem | undefined =>
  findCachedRow(useQueryClient(), queryKeys.pendingItems(), id)
