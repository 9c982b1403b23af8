import { useInfiniteQuery } from '@tanstack/react-query'

import { useHttp } from '@/context/SessionContext'
import { toPagedQueryState, type PagedQueryState } from '@/hooks/queryState'
import { listUniqueRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { ActivityFilter } from '@/offline/cache/types'
import type { ActivityEvent } from '@/types/api'

/** Returns a settlement's events, newest first. */
export const useActivity = (
  settlementId: string,
  filter: ActivityFilter = {},
): PagedQueryState<ActivityEvent> => {
  const http = useHttp()

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.activity(http, settlementId, filter),
      select: listUniqueRows<ActivityEvent>,
    }),
  )
}
