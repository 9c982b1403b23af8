import { useInfiniteQuery, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useHttp } from '@/context/SessionContext'
import {
  toPagedQueryState,
  toQueryState,
  type PagedQueryState,
  type QueryState,
} from '@/hooks/queryState'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { usePendingEdits } from '@/hooks/useEdits'
import { useIsOnline } from '@/hooks/useIsOnline'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows, listUniqueRows, type PagedRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { Syncable } from '@/offline/edits/types'
import { markWaitingRows } from '@/offline/predictions/markWaitingRows'
import {
  applyEditsToCards,
  applyEditsToSettlement,
  sortByUrgency,
} from '@/offline/predictions/settlementPredictions'
import { previewReschedule, type SettlementListStatus } from '@/services/settlementService'
import type { Deadline, ReschedulePreview, Settlement, SettlementSummary, Stage } from '@/types/api'
import { searchCards } from '@/utils/search'

export type SettlementView = Omit<Settlement, 'stages'> & { stages: Syncable<Stage>[] }

const SEARCH_DEBOUNCE_MS = 200

/** Returns `undefined` when no saved card matches but the server may yet find one. */
const searchCachedCards = (
  queryClient: QueryClient,
  status: SettlementListStatus,
  search: string,
  isOnline: boolean,
): PagedRows<SettlementSummary> | undefined => {
  const list = queryClient.getQueryData<PagedRows<SettlementSummary>>(
    queryKeys.settlements(status, ''),
  )
  if (!list) return undefined

  const cards = listUniqueRows(list)
  const items = searchCards(status === 'Active' ? sortByUrgency(cards) : cards, search)
  if (items.length === 0 && isOnline && list.pages.at(-1)?.nextCursor) return undefined
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] }
}

/** `searchText` is debounced. Saved cards answer a search until the server does, and offline. */
export const useSettlements = (
  status: SettlementListStatus,
  searchText = '',
): PagedQueryState<SettlementSummary> => {
  const http = useHttp()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const edits = usePendingEdits()
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS)

  const select = useCallback(
    (list: PagedRows<SettlementSummary>) => {
      const deadlines = listCachedRows<Deadline>(queryClient, queryKeys.deadlines())
      const cards = applyEditsToCards(listUniqueRows(list), edits, deadlines)
      return status === 'Active' && !search ? sortByUrgency(cards) : cards
    },
    [queryClient, edits, status, search],
  )

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.settlements(http, status, search),
      ...(search ? transientQueryOptions : {}),
      placeholderData: search
        ? searchCachedCards(queryClient, status, search, isOnline)
        : undefined,
      select,
    }),
  )
}

export const useSettlement = (settlementId: string): QueryState<SettlementView> => {
  const http = useHttp()
  const edits = usePendingEdits(settlementId)

  const select = useCallback(
    (savedSettlement: Settlement): SettlementView => {
      const settlement = applyEditsToSettlement(savedSettlement, edits)
      return { ...settlement, stages: markWaitingRows(settlement.stages, edits) }
    },
    [edits],
  )

  return toQueryState(useQuery({ ...savedQueries.settlement(http, settlementId), select }))
}

/** Stays `loading`, without a request, while `targetDate` is empty. */
export const useReschedulePreview = (
  settlementId: string,
  targetDate: string,
): QueryState<ReschedulePreview> => {
  const http = useHttp()

  return toQueryState(
    useQuery({
      ...transientQueryOptions,
      queryKey: queryKeys.reschedulePreview(settlementId, targetDate),
      queryFn: () => previewReschedule(http, settlementId, targetDate),
      enabled: targetDate !== '',
    }),
  )
}
