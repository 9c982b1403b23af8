import { useInfiniteQuery } from '@tanstack/react-query'

import { useHttp } from '@/context/SessionContext'
import { cursorPaging, toPagedQueryState, type PagedQueryState } from '@/hooks/queryState'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listUniqueRows } from '@/offline/cache/rows'
import { listActivity } from '@/services/activityService'
import type { ActivityEvent, RecordKind } from '@/types/api'

interface ActivityFilter {
  kind?: RecordKind
  /** Selects one record's history. */
  refId?: string
}

/** Returns a settlement's events, newest first. */
export const useActivity = (
  settlementId: string,
  filter: ActivityFilter = {},
): PagedQueryState<ActivityEvent> => {
  const http = useHttp()

  return toPagedQueryState(
    useInfiniteQuery({
      queryKey: queryKeys.activity(settlementId, filter),
      queryFn: ({ pageParam }) =>
        listActivity(http, { settlementId, ...filter, cursor: pageParam }),
      ...cursorPaging,
      select: listUniqueRows<ActivityEvent>,
    }),
  )
}
