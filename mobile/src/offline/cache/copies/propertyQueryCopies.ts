import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { updateCachedRecords, updateCachedRows, upsertRows } from '@/offline/cache/rows'
import type { PropertyQuery, QueryMessage } from '@/types/api'

export const savePropertyQueries = (
  queryClient: QueryClient,
  settlementId: string,
  propertyQueries: PropertyQuery[],
): void => {
  for (const resolved of [false, true]) {
    updateCachedRows<PropertyQuery>(
      queryClient,
      queryKeys.propertyQueries(settlementId, resolved),
      (rows) => upsertRows(rows, propertyQueries).filter((row) => row.resolved === resolved),
    )
  }
  updateCachedRecords(queryClient, queryKeys.propertyQuery(settlementId), propertyQueries)

  for (const { id, lastMessage } of propertyQueries) {
    updateCachedRows<QueryMessage>(queryClient, queryKeys.queryMessages(settlementId, id), (rows) =>
      upsertRows(rows, [lastMessage]),
    )
  }
}
