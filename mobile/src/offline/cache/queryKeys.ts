import type { QueryKey } from '@tanstack/react-query'

import type { RecordKind } from '@/types/api'

const SETTLEMENT_SCOPE = 'settlement'

const createScopedKey =
  (...names: string[]) =>
  (settlementId: string, ...parts: unknown[]): QueryKey => [
    SETTLEMENT_SCOPE,
    settlementId,
    ...names,
    ...parts,
  ]

const createUserKey =
  (name: string) =>
  (...parts: unknown[]): QueryKey => [name, ...parts]

/**
 * Every query key. Omitting trailing arguments gives a prefix that matches all of their values.
 * A settlement's own data starts with its id, so `settlementScope` matches all of it.
 */
export const queryKeys = {
  settlements: createUserKey('settlements'),
  deadlines: createUserKey('deadlines'),
  scheduledAlerts: createUserKey('scheduledAlerts'),
  notifications: createUserKey('notifications'),
  unreadCount: createUserKey('unreadCount'),
  documentTypes: createUserKey('documentTypes'),
  consents: createUserKey('consents'),
  deletionPreview: createUserKey('deletionPreview'),
  pushPermission: createUserKey('pushPermission'),
  storedValue: createUserKey('storedValue'),
  viewedFile: createUserKey('viewedFile'),

  settlementScope: createScopedKey(),
  settlement: createScopedKey('detail'),
  reschedulePreview: createScopedKey('reschedulePreview'),
  invites: createScopedKey('invites'),
  activity: createScopedKey('activity'),
  taskScope: createScopedKey('tasks'),
  openTasks: createScopedKey('tasks', 'open'),
  doneTasks: createScopedKey('tasks', 'done'),
  task: createScopedKey('tasks', 'detail'),
  documentScope: createScopedKey('documents'),
  documents: createScopedKey('documents', 'list'),
  document: createScopedKey('documents', 'detail'),
  propertyQueryScope: createScopedKey('propertyQueries'),
  propertyQueries: createScopedKey('propertyQueries', 'list'),
  propertyQuery: createScopedKey('propertyQueries', 'detail'),
  queryMessages: createScopedKey('propertyQueries', 'messages'),
}

/** Returns `undefined` for a query that spans settlements. */
export const getScopeSettlementId = ([scope, settlementId]: QueryKey): string | undefined =>
  scope === SETTLEMENT_SCOPE ? String(settlementId) : undefined

/** Lists the key prefixes of the queries that a change to a record of `kind` can make stale. */
export const listAffectedKeys = (settlementId: string, kind: RecordKind): QueryKey[] => {
  const deadlineKeys = [
    queryKeys.deadlines(),
    queryKeys.scheduledAlerts(),
    queryKeys.reschedulePreview(settlementId),
  ]
  const taskKeys = [queryKeys.taskScope(settlementId), ...deadlineKeys]
  const settlementKeys = [
    queryKeys.settlementScope(settlementId),
    queryKeys.deletionPreview(),
    ...deadlineKeys,
  ]
  const keysByKind: Record<RecordKind, QueryKey[]> = {
    Task: taskKeys,
    Stage: [queryKeys.settlement(settlementId), ...deadlineKeys],
    // An upload completes a document request, and a review can reopen it.
    Document: [queryKeys.documentScope(settlementId), ...taskKeys],
    Query: [queryKeys.propertyQueryScope(settlementId)],
    Member: settlementKeys,
    Settlement: settlementKeys,
  }

  return [
    ...keysByKind[kind],
    queryKeys.activity(settlementId),
    queryKeys.settlements(),
    queryKeys.notifications(),
    queryKeys.unreadCount(),
  ]
}
