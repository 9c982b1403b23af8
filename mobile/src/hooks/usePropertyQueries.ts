import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { useHttp, useSyncEngine } from '@/context/SessionContext'
import {
  toPagedQueryState,
  toQueryState,
  type PagedQueryState,
  type QueryState,
} from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSubmission, type AttemptStore } from '@/hooks/useSubmission'
import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow, listUniqueRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import {
  createPropertyQuery,
  getPropertyQuery,
  setPropertyQueryResolved,
} from '@/services/propertyQueryService'
import type { CreatePropertyQueryBody, PropertyQuery, QueryMessage } from '@/types/api'

/** Returns open or resolved queries, latest message first. */
export const usePropertyQueries = (
  settlementId: string,
  { resolved }: Pick<PropertyQuery, 'resolved'>,
): PagedQueryState<PropertyQuery> => {
  const http = useHttp()

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.propertyQueries(http, settlementId, resolved),
      select: listUniqueRows<PropertyQuery>,
    }),
  )
}

export const usePropertyQuery = (
  settlementId: string,
  queryId: string,
): QueryState<PropertyQuery> => {
  const http = useHttp()
  const queryClient = useQueryClient()

  return toQueryState(
    useQuery({
      queryKey: queryKeys.propertyQuery(settlementId, queryId),
      queryFn: () => getPropertyQuery(http, queryId),
      placeholderData: () =>
        findCachedRow<PropertyQuery>(queryClient, queryKeys.propertyQueries(settlementId), queryId),
    }),
  )
}

/** Returns a query's messages, newest first. */
export const useQueryMessages = (
  settlementId: string,
  queryId: string,
): PagedQueryState<QueryMessage> => {
  const http = useHttp()

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.queryMessages(http, settlementId, queryId),
      select: listUniqueRows<QueryMessage>,
    }),
  )
}

/** A write whose response is the whole query, which replaces the cached one. */
const usePropertyQueryMutation = <Variables>(
  sendRequest: (http: AxiosInstance, variables: Variables) => Promise<PropertyQuery>,
  callbacks?: MutationCallbacks<Variables, PropertyQuery>,
): ServerMutation<Variables> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  return useServerMutation(async (variables) => {
    const propertyQuery = await sendRequest(http, variables)
    const { settlementId, id } = propertyQuery
    engine.applyChange(settlementId, 'Query', () =>
      queryClient.setQueryData(queryKeys.propertyQuery(settlementId, id), propertyQuery),
    )
    return propertyQuery
  }, callbacks)
}

export const useCreatePropertyQuery = (
  attemptStore: AttemptStore,
  callbacks?: MutationCallbacks<CreatePropertyQueryBody, PropertyQuery>,
): ServerMutation<CreatePropertyQueryBody> => {
  const sendSubmission = useSubmission(attemptStore)
  return usePropertyQueryMutation(
    (http, body) =>
      sendSubmission(body, (submission) => createPropertyQuery(http, { ...body, ...submission })),
    callbacks,
  )
}

export const useSetPropertyQueryResolved = (
  queryId: string,
  callbacks?: MutationCallbacks<boolean, PropertyQuery>,
): ServerMutation<boolean> =>
  usePropertyQueryMutation(
    (http, resolved) => setPropertyQueryResolved(http, queryId, resolved),
    callbacks,
  )
