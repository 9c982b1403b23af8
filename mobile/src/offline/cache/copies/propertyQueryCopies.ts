import type { QueryClient } from '@tanstack/react-query'

import { correctPendingItems } from '@/offline/cache/copies/pendingItemCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import { updateCachedRecords, updateCachedRows, upsertRows } from '@/offline/cache/rows'
import { findCachedSettlement } from '@/offline/cache/settlementCache'
import { needsAnswer } from '@/offline/predictions/pendingPredictions'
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

  const settlement = findCachedSettlement(queryClient, settlementId)
  correctPendingItems(queryClient, 'Query', propertyQueries, (query) => {
    const { title, resolved, lastMessage } = query
    const isPending = settlement ? needsAnswer(query, settlement) : !resolved
    return isPending
      ? { title, author: lastMessage.author, lastMessageBody: lastMessage.body }
      : null
  })

  for (const { id, lastMessage } of propertyQueries) {
    updateCachedRows<QueryMessage>(queryClient, queryKeys.queryMessages(settlementId, id), (rows) =>
      upsertRows(rows, [lastMessage]),
    )
  }
}
