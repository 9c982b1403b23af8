import type {
  ActivityEvent,
  ChecklistItem,
  Consent,
  Deadline,
  DeletionPreview,
  DocumentDetail,
  DocumentTypeRule,
  Holiday,
  FormerUpload,
  Invite,
  Notification,
  PendingItem,
  PropertyQuery,
  QueryMessage,
  ReschedulePreview,
  SavedChecklist,
  ScheduledAlert,
  Settlement,
  TaskComment,
  TaskDetail,
  User,
} from '@/types/api'

import { documentTypeRules } from './builders/documents'
import { buildSettlement } from './builders/settlements'
import { adviser, agent, buyer, lawyer } from './builders/users'
import type { ServerRequest } from './types'

export interface SessionRecord {
  userId: string
  refreshToken: string
  accessTokens: string[]
}

/** Feeds, documents, queries and messages are returned in array order, so put the newest first. */
export interface Records {
  users: User[]
  sessions: SessionRecord[]
  consents: Consent[]
  deletionPreview: DeletionPreview
  formerUploads: FormerUpload[]
  settlements: Settlement[]
  reschedulePreview: ReschedulePreview
  invites: Invite[]
  tasks: TaskDetail[]
  /** The starter checklist of every role. */
  starterItems: ChecklistItem[]
  savedChecklists: SavedChecklist[]
  /** Stage and settlement-date deadlines. Those of tasks are derived from `tasks`. */
  deadlines: Deadline[]
  scheduledAlerts: ScheduledAlert[]
  /** Oldest first. */
  pendingItems: PendingItem[]
  /** The holidays of every region and year. */
  holidays: Holiday[]
  activity: ActivityEvent[]
  notifications: Notification[]
  documentTypes: DocumentTypeRule[]
  documents: DocumentDetail[]
  propertyQueries: PropertyQuery[]
  queryMessages: QueryMessage[]
  /** Oldest first. */
  taskComments: TaskComment[]
  /** The task and stage writes that took effect, oldest first. A repeated request is absent. */
  appliedEdits: ServerRequest[]
}

/** Defaults to four users who share one settlement. Returns a deep copy, which handlers mutate. */
export const buildRecords = (overrides: Partial<Records>): Records => {
  const records: Records = {
    users: [buyer, adviser, lawyer, agent],
    sessions: [],
    consents: [],
    deletionPreview: { settlements: [], personalDocumentCount: 0 },
    formerUploads: [],
    settlements: [buildSettlement()],
    reschedulePreview: { dayOffset: 0, items: [] },
    invites: [],
    tasks: [],
    starterItems: [],
    savedChecklists: [],
    deadlines: [],
    scheduledAlerts: [],
    pendingItems: [],
    holidays: [],
    activity: [],
    notifications: [],
    documentTypes: documentTypeRules,
    documents: [],
    propertyQueries: [],
    queryMessages: [],
    taskComments: [],
    appliedEdits: [],
    ...overrides,
  }
  return JSON.parse(JSON.stringify(records))
}
