import type { PagedQueryState } from '@/hooks/queryState'
import { useIsOnline } from '@/hooks/useIsOnline'

/** Offline, gives `query` the `savedRows` that other queries hold, unless there are none. */
export const useOfflineRows = <Row>(
  query: PagedQueryState<Row>,
  savedRows: Row[] = [],
): PagedQueryState<Row> =>
  !useIsOnline() && savedRows.length > 0 ? { ...query, status: 'ready', data: savedRows } : query
