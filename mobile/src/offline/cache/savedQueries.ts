import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { matchQueryKey, queryKeys } from '@/offline/cache/queryKeys'
import type { ActivityFilter, NotificationFilter } from '@/offline/cache/types'
import type { CountedDeadlinePage } from '@/offline/predictions/deadlinePredictions'
import { listActivity } from '@/services/activityService'
import { getDeadlineCounts, listDeadlines, listPendingItems } from '@/services/deadlineService'
import { listDocuments } from '@/services/documentService'
import { MAX_PAGE_SIZE, readAllPages, type Page } from '@/services/http/requests'
import { listInvites } from '@/services/inviteService'
import { listNotifications } from '@/services/notificationService'
import { listPropertyQueries, listQueryMessages } from '@/services/propertyQueryService'
import {
  getSettlement,
  listSettlements,
  type SettlementListStatus,
} from '@/services/settlementService'
import { listTasks } from '@/services/taskService'
import { listTaskComments } from '@/services/taskUpdateService'
import type { Involvement, PendingKind } from '@/types/api'

interface SingleQuery<Data> {
  queryKey: QueryKey
  queryFn: () => Promise<Data>
}

interface PagedQuery<Data> {
  queryKey: QueryKey
  queryFn: (context: { pageParam: string | undefined }) => Promise<Data>
  initialPageParam: string | undefined
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => string | null
}

type QueryFactory = (
  http: AxiosInstance,
  ...keyParts: never[]
) => SingleQuery<unknown> | PagedQuery<Page<unknown>>

const defineQuery = <Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): SingleQuery<Data> => ({ queryKey, queryFn })

export const definePagedQuery = <Data extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Data>,
): PagedQuery<Data> => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
})

const fetchDeadlinePage = async (
  http: AxiosInstance,
  involvement: Involvement,
  cursor?: string,
): Promise<CountedDeadlinePage> => {
  const page = await listDeadlines(http, { involvement, cursor, limit: MAX_PAGE_SIZE })
  const isFirstOfSeveral = !cursor && page.nextCursor !== null

  return isFirstOfSeveral ? { ...page, counts: await getDeadlineCounts(http, involvement) } : page
}

/**
 * The queries that are kept current while no screen shows them. Each takes the arguments of its
 * entry in `queryKeys`, so a query restored from storage can be refetched from its key alone.
 */
export const savedQueries = {
  settlements: (http, status: SettlementListStatus, search: string) =>
    definePagedQuery(queryKeys.settlements(status, search), (cursor) =>
      listSettlements(http, { status, search, cursor, limit: MAX_PAGE_SIZE }),
    ),
  deadlines: (http, involvement: Involvement) =>
    definePagedQuery(queryKeys.deadlines(involvement), (cursor) =>
      fetchDeadlinePage(http, involvement, cursor),
    ),
  pendingItems: (http, kind: PendingKind) =>
    definePagedQuery(queryKeys.pendingItems(kind), (cursor) =>
      listPendingItems(http, { kind, cursor }),
    ),
  notifications: (http, filter: NotificationFilter) =>
    definePagedQuery(queryKeys.notifications(filter), (cursor) =>
      listNotifications(http, { ...filter, cursor }),
    ),

  settlement: (http, settlementId: string) =>
    defineQuery(queryKeys.settlement(settlementId), () => getSettlement(http, settlementId)),
  invites: (http, settlementId: string) =>
    defineQuery(queryKeys.invites(settlementId), () => listInvites(http, settlementId)),
  activity: (http, settlementId: string, filter: ActivityFilter) =>
    definePagedQuery(queryKeys.activity(settlementId, filter), (cursor) =>
      listActivity(http, { settlementId, ...filter, cursor }),
    ),
  openTasks: (http, settlementId: string) =>
    defineQuery(queryKeys.openTasks(settlementId), () =>
      readAllPages((paging) => listTasks(http, { settlementId, done: 'false', ...paging })),
    ),
  doneTasks: (http, settlementId: string) =>
    definePagedQuery(queryKeys.doneTasks(settlementId), (cursor) =>
      listTasks(http, { settlementId, done: 'true', cursor }),
    ),
  taskComments: (http, settlementId: string, taskId: string) =>
    definePagedQuery(queryKeys.taskComments(settlementId, taskId), (cursor) =>
      listTaskComments(http, taskId, { cursor }),
    ),
  documents: (http, settlementId: string) =>
    defineQuery(queryKeys.documents(settlementId), () =>
      readAllPages((paging) => listDocuments(http, { settlementId, ...paging })),
    ),
  propertyQueries: (http, settlementId: string, resolved: boolean) =>
    definePagedQuery(queryKeys.propertyQueries(settlementId, resolved), (cursor) =>
      listPropertyQueries(http, { settlementId, resolved: `${resolved}`, cursor }),
    ),
  queryMessages: (http, settlementId: string, queryId: string) =>
    definePagedQuery(queryKeys.queryMessages(settlementId, queryId), (cursor) =>
      listQueryMessages(http, queryId, { cursor }),
    ),
} satisfies Record<string, QueryFactory>

export const isSavedQuery = (queryKey: QueryKey): boolean =>
  matchQueryKey<QueryFactory>(savedQueries, queryKey) !== undefined

/** Does nothing unless `queryKey` is in `savedQueries`. */
export const refetchSavedQuery = async (
  queryClient: QueryClient,
  http: AxiosInstance,
  queryKey: QueryKey,
): Promise<void> => {
  const match = matchQueryKey<QueryFactory>(savedQueries, queryKey)
  if (!match) return

  const options = { ...match.entry(http, ...(match.keyParts as never[])), staleTime: 0 }
  if ('initialPageParam' in options) await queryClient.infiniteQuery(options)
  else await queryClient.query(options)
}
