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
  pendingItems: createUserKey('pendingItems'),
  scheduledAlerts: createUserKey('scheduledAlerts'),
  notifications: createUserKey('notifications'),
  unreadCount: createUserKey('unreadCount'),
  documentTypes: createUserKey('documentTypes'),
  holidayRegions: createUserKey('holidayRegions'),
  holidays: createUserKey('holidays'),
  checklists: createUserKey('checklists'),
  consents: createUserKey('consents'),
  formerUploads: createUserKey('formerUploads'),
  deletionPreview: createUserKey('deletionPreview'),
  pushPermission: createUserKey('pushPermission'),
  storedValue: createUserKey('storedValue'),
  viewedFile: createUserKey('viewedFile'),

  settlementScope: createScopedKey(),
  settlement: createScopedKey('detail'),
  settlementVersion: createScopedKey('version'),
  reschedulePreview: createScopedKey('reschedulePreview'),
  checklistPreview: createScopedKey('checklistPreview'),
  invites: createScopedKey('invites'),
  activity: createScopedKey('activity'),
  taskScope: createScopedKey('tasks'),
  openTasks: createScopedKey('tasks', 'open'),
  doneTasks: createScopedKey('tasks', 'done'),
  reminderPreview: createScopedKey('tasks', 'reminderPreview'),
  task: createScopedKey('tasks', 'detail'),
  taskComments: createScopedKey('tasks', 'comments'),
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

/** The id of the one record that a query such as `task` or `queryMessages` is about. */
export const getKeyRecordId = (queryKey: QueryKey): string | undefined => {
  const [, , , , recordId] = queryKey
  return typeof recordId === 'string' ? recordId : undefined
}

/** Every response scans the cache with this, and `partialMatchKey` is several times slower. */
export const startsWithKey = (queryKey: QueryKey, keyPrefix: QueryKey): boolean =>
  keyPrefix.every((part, index) => part === queryKey[index])

/** A prefix cannot hold an object, such as a feed's filter. */
export const hasKeyPrefix = (queryKey: QueryKey, keyPrefixes: QueryKey[]): boolean =>
  keyPrefixes.some((prefix) => startsWithKey(queryKey, prefix))

type QueryName = keyof typeof queryKeys
export type QueryTable<Entry> = Partial<Record<QueryName, Entry>>

/** Finds the entry of `table` for `queryKey`, and the arguments that the key was built from. */
export const matchQueryKey = <Entry>(
  table: QueryTable<Entry>,
  queryKey: QueryKey,
): { entry: Entry; keyParts: unknown[] } | undefined => {
  const settlementId = getScopeSettlementId(queryKey)
  const scopeParts = settlementId ? [settlementId] : []

  for (const [name, entry] of Object.entries(table)) {
    const createKey: (...parts: string[]) => QueryKey = queryKeys[name as QueryName]
    const prefix = createKey(...scopeParts)
    if (startsWithKey(queryKey, prefix)) {
      return { entry, keyParts: [...scopeParts, ...queryKey.slice(prefix.length)] }
    }
  }
  return undefined
}

/** The queries that depend on the user's settings. Unread counts omit a kind that is switched off. */
export const USER_SETTING_KEYS = [
  queryKeys.consents(),
  queryKeys.scheduledAlerts(),
  queryKeys.unreadCount(),
  queryKeys.settlements(),
]

/** Every event can change these queries. */
const listFeedKeys = (settlementId: string): QueryKey[] => [
  queryKeys.activity(settlementId),
  queryKeys.settlements(),
  queryKeys.notifications(),
  queryKeys.unreadCount(),
]

/** Lists the key prefixes of the queries that a change to a record of `kind` can make stale. */
export const listAffectedKeys = (settlementId: string, kind: RecordKind): QueryKey[] => {
  const deadlineKeys = [
    queryKeys.deadlines(),
    queryKeys.scheduledAlerts(),
    queryKeys.reschedulePreview(settlementId),
    queryKeys.checklistPreview(settlementId),
  ]
  const taskKeys = [queryKeys.taskScope(settlementId), ...deadlineKeys]
  const settlementKeys = [
    queryKeys.settlementScope(settlementId),
    queryKeys.deletionPreview(),
    queryKeys.pendingItems(),
    ...deadlineKeys,
  ]
  const keysByKind: Record<RecordKind, QueryKey[]> = {
    Task: taskKeys,
    // No review is expected once the last stage is complete.
    Stage: [
      queryKeys.settlement(settlementId),
      queryKeys.pendingItems('Document'),
      ...deadlineKeys,
    ],
    // An upload completes a document request, and a review can reopen it.
    Document: [
      queryKeys.documentScope(settlementId),
      queryKeys.pendingItems('Document'),
      ...taskKeys,
    ],
    Query: [queryKeys.propertyQueryScope(settlementId), queryKeys.pendingItems('Query')],
    Member: settlementKeys,
    Settlement: settlementKeys,
  }

  return [...keysByKind[kind], ...listFeedKeys(settlementId)]
}

/** Lists those of `listAffectedKeys` that the record's snapshot brings up to date. */
export const listSnapshotKeys = (settlementId: string, kind: RecordKind): QueryKey[] => {
  const feedKeys = listFeedKeys(settlementId)
  const deadlineKeys = [queryKeys.deadlines(), queryKeys.scheduledAlerts()]
  const keysByKind: Record<RecordKind, QueryKey[]> = {
    Task: [
      ...feedKeys,
      ...deadlineKeys,
      queryKeys.openTasks(settlementId),
      queryKeys.doneTasks(settlementId),
    ],
    // The last stage opens or closes the settlement's other deadlines.
    Stage: feedKeys,
    // A request that the document completes or reopens has a live message of its own.
    Document: [...feedKeys, ...deadlineKeys],
    Query: feedKeys,
    Member: [],
    Settlement: [],
  }
  return keysByKind[kind]
}
