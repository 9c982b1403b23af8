import type { QueryKey } from '@tanstack/react-query'

import type { Document, DocumentDetail, Task, TaskDetail } from '@/types/api'

/** `reminders` is absent until the server has sent them for the current due time and assignee. */
export type TaskView = Task & Partial<TaskDetail>

/** `versions` and `reviews` are absent until the server has sent them for the current state. */
export type DocumentView = Document & Partial<DocumentDetail>

/** One query, as it is saved. */
export interface CacheEntry {
  queryKey: QueryKey
  updatedAt: number
  data: unknown
}
