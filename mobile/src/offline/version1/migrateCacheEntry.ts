import type { QueryKey } from '@tanstack/react-query'

import { mapPages, type RowList } from '@/offline/cache/rows'
import type { CacheEntry } from '@/offline/cache/types'
import * as records from '@/offline/version1/migrateRecords'

const createListMigration =
  <SavedRow, Row>(migrateRow: (row: SavedRow) => Row) =>
  (list: RowList<SavedRow>): RowList<Row> =>
    mapPages(list, (rows) => rows.map(migrateRow))

/** Every query that 1.0.0 saved, by the start of its key, less the settlement's id. */
const migrationsByPath: Record<string, (data: never) => unknown> = {
  settlements: createListMigration(records.migrateCard),
  deadlines: createListMigration(records.migrateDeadline),
  scheduledAlerts: createListMigration(records.migrateScheduledAlert),
  notifications: createListMigration(records.migrateNotification),
  unreadCount: records.migrateUnreadCount,
  documentTypes: createListMigration(records.migrateDocumentTypeRule),
  consents: createListMigration(records.migrateConsent),
  'settlement/detail': records.migrateSettlement,
  'settlement/invites': createListMigration(records.migrateInvite),
  'settlement/activity': createListMigration(records.migrateEvent),
  'settlement/tasks/open': createListMigration(records.migrateTask),
  'settlement/tasks/done': createListMigration(records.migrateTask),
  'settlement/tasks/detail': records.migrateTask,
  'settlement/documents/list': createListMigration(records.migrateDocument),
  'settlement/documents/detail': records.migrateDocument,
  'settlement/propertyQueries/list': createListMigration(records.migratePropertyQuery),
  'settlement/propertyQueries/detail': records.migratePropertyQuery,
  'settlement/propertyQueries/messages': createListMigration(records.migrateQueryMessage),
}

const getKeyPath = ([scope, ...parts]: QueryKey): string =>
  [scope, ...(scope === 'settlement' ? parts.slice(1) : [])].join('/')

/** Returns `undefined` for a `queryKey` that 1.0.0 did not save. */
export const migrateCacheEntry = (entry: CacheEntry): CacheEntry | undefined => {
  const keyPath = getKeyPath(entry.queryKey)
  const [, migrateData] =
    Object.entries(migrationsByPath).find(([path]) => keyPath.startsWith(path)) ?? []

  return migrateData && { ...entry, data: migrateData(entry.data as never) }
}
