import type { QueryClient } from '@tanstack/react-query'

import { getScopeSettlementId, queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows, updateCachedRows } from '@/offline/cache/rows'
import { filterAlertDeadlines } from '@/offline/predictions/alertPredictions'
import type {
  Deadline,
  Notification,
  PendingItem,
  ScheduledAlert,
  Settlement,
  SettlementSummary,
} from '@/types/api'

type SettlementRow = Deadline | Notification | PendingItem

const SETTLEMENT_ROW_KEYS = [
  queryKeys.deadlines(),
  queryKeys.notifications(),
  queryKeys.pendingItems(),
]

/** Maps the id of each settlement that a cached list mentions to its address. */
const getListedAddresses = (queryClient: QueryClient): Map<string, string> => {
  const cards = listCachedRows<SettlementSummary>(queryClient, queryKeys.settlements())
  const rows = SETTLEMENT_ROW_KEYS.flatMap((key) => listCachedRows<SettlementRow>(queryClient, key))

  return new Map([
    ...rows.map((row) => [row.settlementId, row.settlementAddress] as const),
    ...cards.map((card) => [card.id, card.address] as const),
  ])
}

export const findCachedSettlement = (
  queryClient: QueryClient,
  settlementId: string,
): Settlement | undefined => queryClient.getQueryData(queryKeys.settlement(settlementId))

export const findCachedAddress = (
  queryClient: QueryClient,
  settlementId: string,
): string | undefined =>
  findCachedSettlement(queryClient, settlementId)?.address ??
  getListedAddresses(queryClient).get(settlementId)

/** Lists the settlements that have a loaded query of their own. */
export const listSavedSettlementIds = (queryClient: QueryClient): string[] => [
  ...new Set(
    queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.data !== undefined })
      .flatMap(({ queryKey }) => getScopeSettlementId(queryKey) ?? []),
  ),
]

/** Returns the id of every settlement that the cache holds any data about. */
export const getCachedSettlementIds = (queryClient: QueryClient): Set<string> =>
  new Set([...listSavedSettlementIds(queryClient), ...getListedAddresses(queryClient).keys()])

/** Removes the settlement's own queries, and its rows from lists that span settlements. */
export const removeCachedSettlement = (queryClient: QueryClient, settlementId: string): void => {
  const isRetained = (row: { settlementId: string }): boolean => row.settlementId !== settlementId

  queryClient.removeQueries({ queryKey: queryKeys.settlementScope(settlementId) })
  updateCachedRows<SettlementSummary>(queryClient, queryKeys.settlements(), (cards) =>
    cards.filter((card) => card.id !== settlementId),
  )
  updateCachedRows<ScheduledAlert>(queryClient, queryKeys.scheduledAlerts(), (alerts) =>
    filterAlertDeadlines(alerts, isRetained),
  )
  for (const queryKey of SETTLEMENT_ROW_KEYS) {
    updateCachedRows<SettlementRow>(queryClient, queryKey, (rows) => rows.filter(isRetained))
  }
}
