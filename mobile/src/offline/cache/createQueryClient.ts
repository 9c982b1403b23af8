import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'

import { shareRowsById } from '@/offline/cache/rows'
import { hasErrorKind } from '@/services/http/ApiError'
import { showErrorToast } from '@/utils/errorToast'
import { isUndoOrRetryOffered } from '@/utils/toast'

/** Live messages invalidate what changes, so this only bounds the effect of a lost message. */
const STALE_TIME_MS = 60_000

/** Options of a query that is neither saved nor reused. Required when its key has user text. */
export const transientQueryOptions = { staleTime: 0, gcTime: 0, meta: { isTransient: true } }

export const createQueryClient = (): QueryClient => {
  const refetchFailedQueries = (): void =>
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    })

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (isUndoOrRetryOffered()) return
        if (hasErrorKind(error, 'timeout') && query.isActive())
          showErrorToast(error, refetchFailedQueries)
      },
    }),
    // A settled mutation is removed at once, because its variables can hold a password. With
    // `gcTime: 0`, a pending mutation would restart its timer continuously.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _onMutateResult, mutation) =>
        queryClient.getMutationCache().remove(mutation),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        structuralSharing: shareRowsById,
        // A network failure puts the app offline, which pauses the retry until it reconnects.
        retry: (_failureCount, error) => hasErrorKind(error, 'network'),
        retryDelay: 0,
        // ConnectionManager reports both events, and their refetches are coalesced.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // Only the edit queue defers writes. Any other write fails at once while offline.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  })

  return queryClient
}
