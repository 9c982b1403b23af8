import type { QueryKey } from '@tanstack/react-query'

import type { QueryParams } from '@/services/http/requests'
import type { Document, DocumentDetail, RecordKind, Task, TaskDetail } from '@/types/api'

/** `reminders` is absent until the server has sent them for the current due time and assignee. */
export type TaskView = Task & Partial<TaskDetail>

/** `versions` and `reviews` are absent until the server has sent them for the current state. */
export type DocumentView = Document & Partial<DocumentDetail>

/** `refId` selects one record's history. */
export type ActivityFilter = Pick<QueryParams<'listActivity'>, 'kind' | 'refId'>

export type NotificationFilter = Omit<QueryParams<'listNotifications'>, 'cursor'>

export interface ChangedRecord {
  settlementId: string
  refKind: RecordKind
  refId: string
}

/** One query, as it is saved. */
export interface CacheEntry {
  queryKey: QueryKey
  updatedAt: number
  data: unknown
}
