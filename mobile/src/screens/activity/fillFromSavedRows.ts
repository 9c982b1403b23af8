import type { PagedQueryState } from '@/hooks/queryState'

/** Offline, a filter that was never loaded shows the matching rows of the saved, unfiltered list. */
export const fillFromSavedRows = <Row>(
  query: PagedQueryState<Row>,
  matchingRows: Row[] = [],
): PagedQueryState<Row> =>
  query.status === 'offline' && matchingRows.length > 0
    ? { ...query, status: 'ready', data: matchingRows }
    : query
