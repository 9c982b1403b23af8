import {
  onlineManager,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import { hasErrorCode } from '@/services/http/ApiError'
import { showErrorToast } from '@/utils/errorToast'

/** `offline`: it was never loaded on this device. `unavailable`: it is deleted or hidden. */
export type QueryStatus = 'ready' | 'loading' | 'error' | 'offline' | 'unavailable'

export interface QueryState<Data> {
  status: QueryStatus
  /** Defined exactly when `status` is `ready`, which it stays after a failed refetch. */
  data: Data | undefined
  /** For Retry and pull to refresh. It never rejects, and does not wait for a network. */
  refetch: () => Promise<void>
}

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  hasMore: boolean
  isLoadingMore: boolean
  /** Does nothing at the end of the list. */
  loadMore: () => void
}

type QueryResult<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<Pick<UseQueryResult, 'error' | 'isRefetchError'>>
}

const getStatus = (result: QueryResult<unknown>): QueryStatus => {
  if (hasErrorCode(result.error, 'RECORD_UNAVAILABLE')) return 'unavailable'
  if (result.data !== undefined) return 'ready'
  if (result.isPaused) return 'offline'
  return result.error ? 'error' : 'loading'
}

/** A fetch is paused while the app is offline, so this also resolves on going offline. */
const waitWhileOnline = (fetch: Promise<unknown>): Promise<void> =>
  new Promise((resolve) => {
    const stopWaiting = (): void => {
      unsubscribe()
      resolve()
    }
    const unsubscribe = onlineManager.subscribe(stopWaiting)
    if (onlineManager.isOnline()) void fetch.then(stopWaiting)
    else stopWaiting()
  })

export const toQueryState = <Data>(result: QueryResult<Data>): QueryState<Data> => {
  const status = getStatus(result)
  const refetch = (): Promise<void> =>
    waitWhileOnline(
      result.refetch().then(({ isRefetchError, error }) => {
        if (isRefetchError) showErrorToast(error, refetch)
      }),
    )

  return { status, data: status === 'ready' ? result.data : undefined, refetch }
}

export const toPagedQueryState = <Row>(
  result: UseInfiniteQueryResult<Row[]>,
): PagedQueryState<Row> => {
  const fetchNextPage = async (): Promise<void> => {
    // Cancelling a refetch in flight would leave the loaded pages stale, so this call joins it.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false })

    const { isFetchNextPageError, error } = await result.fetchNextPage({ cancelRefetch: false })
    if (isFetchNextPageError) showErrorToast(error, fetchNextPage)
  }

  // A list calls this again when its spinner disappears, which would repeat a failure in a loop.
  const loadMore = (): void => {
    if (result.hasNextPage && !result.isFetchNextPageError) void fetchNextPage()
  }

  return {
    ...toQueryState(result),
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore,
  }
}
