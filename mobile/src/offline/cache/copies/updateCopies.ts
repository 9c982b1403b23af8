import type { QueryClient, QueryKey } from '@tanstack/react-query'

import type { Unsubscribe } from '@/gateways/types'
import { saveDocument, saveDocuments } from '@/offline/cache/copies/documentCopies'
import { saveEvents, saveNotifications } from '@/offline/cache/copies/feedCopies'
import { savePropertyQueries } from '@/offline/cache/copies/propertyQueryCopies'
import { saveCards, saveDeadlines, saveSettlement } from '@/offline/cache/copies/settlementCopies'
import {
  saveAlertedTasks,
  saveDoneTasks,
  saveOpenTasks,
  saveTasks,
} from '@/offline/cache/copies/taskCopies'
import { getScopeSettlementId, matchQueryKey, type QueryTable } from '@/offline/cache/queryKeys'
import { listRows, type PagedRows } from '@/offline/cache/rows'
import type {
  ActivityEvent,
  Deadline,
  Document,
  Notification,
  PropertyQuery,
  SettlementSummary,
  Task,
} from '@/types/api'

type CopyWriter = (queryClient: QueryClient, data: never, settlementId: string) => void

/** Every query whose records another query can also hold. */
const copyWriters: QueryTable<CopyWriter> = {
  settlements: (client, list: PagedRows<SettlementSummary>) => saveCards(client, listRows(list)),
  deadlines: (client, list: PagedRows<Deadline>) => saveDeadlines(client, listRows(list)),
  scheduledAlerts: saveAlertedTasks,
  notifications: (client, list: PagedRows<Notification>) =>
    saveNotifications(client, listRows(list)),
  settlement: saveSettlement,
  activity: (client, list: PagedRows<ActivityEvent>, id) => saveEvents(client, id, listRows(list)),
  openTasks: (client, tasks: Task[], id) => saveOpenTasks(client, id, tasks),
  doneTasks: (client, list: PagedRows<Task>, id) => saveDoneTasks(client, id, list),
  task: (client, task: Task, id) => saveTasks(client, id, [task]),
  documents: (client, documents: Document[], id) => saveDocuments(client, id, documents),
  document: saveDocument,
  propertyQueries: (client, list: PagedRows<PropertyQuery>, id) =>
    savePropertyQueries(client, id, listRows(list)),
  propertyQuery: (client, query: PropertyQuery, id) => savePropertyQueries(client, id, [query]),
}

/** Writes the records in `data`, the result of `queryKey`, over their copies in other queries. */
export const updateCopies = (queryClient: QueryClient, queryKey: QueryKey, data: unknown): void => {
  const writeCopies = matchQueryKey(copyWriters, queryKey)?.entry
  writeCopies?.(queryClient, data as never, getScopeSettlementId(queryKey) ?? '')
}

/** Runs `updateCopies` after every fetch and `setQueryData`, so a record has one value in the cache. */
export const watchResponses = (queryClient: QueryClient): Unsubscribe =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      updateCopies(queryClient, event.query.queryKey, event.query.state.data)
    }
  })
