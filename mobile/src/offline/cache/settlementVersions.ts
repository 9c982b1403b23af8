import type { Query, QueryClient } from '@tanstack/react-query'

import { getScopeSettlementId, queryKeys } from '@/offline/cache/queryKeys'
import { listSavedSettlementIds } from '@/offline/cache/settlementCache'
import type { SettlementVersion } from '@/types/api'

/** Writes only a version that differs, so its `dataUpdatedAt` is when the device first saw it. */
export const saveSettlementVersions = (
  queryClient: QueryClient,
  versions: SettlementVersion[],
): void => {
  const savedIds = new Set(listSavedSettlementIds(queryClient))

  for (const { id, version } of versions) {
    const queryKey = queryKeys.settlementVersion(id)
    if (savedIds.has(id) && queryClient.getQueryData(queryKey) !== version) {
      queryClient.setQueryData(queryKey, version)
    }
  }
}

/** Whether the query was last fetched before its settlement's current version was first seen. */
export const predatesSettlementVersion = (
  queryClient: QueryClient,
  { queryKey, state }: Query,
): boolean => {
  const settlementId = getScopeSettlementId(queryKey)
  if (!settlementId) return false

  const versionState = queryClient.getQueryState(queryKeys.settlementVersion(settlementId))
  return versionState !== undefined && state.dataUpdatedAt <= versionState.dataUpdatedAt
}
