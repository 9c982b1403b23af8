import type { Queryable } from '../database/queryable.js'
import type { ActivityListQuery, DueChange, EventType, Threshold } from '../schemas/activity.js'
import type { RecordKind, Role } from '../schemas/common.js'
import type { DocumentType } from '../schemas/documents.js'
import type { LiveMessage } from '../schemas/liveMessages.js'
import type { NotificationKind } from '../schemas/notifications.js'
import type { StageKey } from '../schemas/stages.js'
import type { TaskKind } from '../schemas/tasks.js'
import { getSequenceBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'

/** Stored as JSON. It never holds a person's name. */
export interface EventDetails {
  title?: string
  note?: string | null
  dueChange?: DueChange
  role?: Role
  stageKey?: StageKey
  taskKind?: TaskKind
  documentType?: DocumentType
  version?: number
  /** Set on TaskEdited. */
  editedFields?: string[]
  isCausedByDeparture?: boolean
  /** A request was completed with a document that its requester cannot see. */
  isUnshared?: boolean
  /** An alert that is already in the feed, sent to a recipient who was added later. */
  isRedelivery?: boolean
  /** Listed in its record's history and not in the feed. It publishes no live message. */
  isHistoryOnly?: true
  /** The task was created for this role while nobody held it. */
  vacantRole?: Role
  /** Only these roles can read a ChecklistAdded. */
  visibleRoles?: Role[]
  /** Only these users can read a TasksHandedOver. */
  viewerIds?: string[]
  /** A ChecklistAdded that replaced an earlier revision. */
  isCorrection?: boolean
}

export interface EventRow {
  id: string
  settlementId: string
  refKind: RecordKind
  refId: string
  type: EventType
  actorId: string | null
  actorName: string | null
  subjectId: string | null
  subjectName: string | null
  namesakeIds: string[]
  details: EventDetails
  threshold: Threshold | null
  dueAt: Date | null
  createdAt: Date
}

export interface NewEvent {
  settlementId: string
  refKind: RecordKind
  refId: string
  type: EventType
  actorId: string | null
  subjectId?: string
  details?: EventDetails
  createdAt: Date
  notification?: { kind: NotificationKind; recipientIds: string[] }
}

export type HistoryEvent = Pick<NewEvent, 'refKind' | 'refId' | 'type' | 'subjectId' | 'details'>

export const EVENT_COLUMNS = `events.id, events.settlement_id, events.kind AS ref_kind,
  events.ref_id, type, actor_id, get_display_name(actor_id) AS actor_name,
  subject_id, get_display_name(subject_id) AS subject_name,
  details, threshold, events.due_at, events.created_at,
  coalesce((SELECT namesake_ids FROM settlements WHERE id = events.settlement_id), '{}')
    AS namesake_ids`

/**
 * Inserts the event, and a notification for each recipient who can see its record. A trigger
 * publishes the live message.
 */
export const insertEvent = async (client: Queryable, event: NewEvent): Promise<void> => {
  await client.execute(
    `WITH event AS (
       INSERT INTO activity_events
         (settlement_id, kind, ref_id, type, actor_id, subject_id, details, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id
     )
     INSERT INTO notifications (event_id, settlement_id, ref_id, kind, user_id)
     SELECT id, $1, $3, $9, user_id FROM event, unnest(get_viewer_ids($1, $2, $3)) AS user_id
     WHERE user_id = ANY ($10)`,
    [
      event.settlementId,
      event.refKind,
      event.refId,
      event.type,
      event.actorId,
      event.subjectId,
      event.details ?? {},
      event.createdAt,
      event.notification?.kind,
      event.notification?.recipientIds,
    ],
  )
}

/** Inserts `events` in one statement, each with `isHistoryOnly`. */
export const insertHistoryEvents = async (
  client: Queryable,
  { settlementId, actorId, createdAt }: Pick<NewEvent, 'settlementId' | 'actorId' | 'createdAt'>,
  events: HistoryEvent[],
): Promise<void> => {
  await client.execute(
    `INSERT INTO activity_events
       (settlement_id, actor_id, created_at, kind, ref_id, type, subject_id, details)
     SELECT $1, $2, $3, "refKind", "refId", type, "subjectId",
       coalesce(details, '{}') || '{"isHistoryOnly": true}'
     FROM jsonb_to_recordset($4)
       AS events ("refKind" text, "refId" uuid, type text, "subjectId" uuid, details jsonb)`,
    [settlementId, actorId, createdAt, JSON.stringify(events)],
  )
}

export const selectEvents = (
  client: Queryable,
  { settlementId, kind, refId, cursor, limit }: ActivityListQuery,
): Promise<EventRow[]> =>
  client.queryRows(
    `SELECT ${EVENT_COLUMNS} FROM activity_events AS events
     WHERE settlement_id = $1 AND id < $2 AND ($3::text IS NULL OR kind = $3)
       AND ${refId ? 'ref_id = $4' : `$4::uuid IS NULL AND NOT details ? 'isHistoryOnly'`}
       AND NOT details @> '{"isRedelivery": true}'
     ORDER BY id DESC LIMIT $5`,
    [settlementId, getSequenceBound(cursor), kind, refId, limit + 1],
  )

/** The MemberApprovalRequested events about the member `userId`. */
export const selectApprovalRequests = (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<{ id: string }[]> =>
  client.queryRows(
    `SELECT id FROM activity_events
     WHERE settlement_id = $1 AND type = 'MemberApprovalRequested' AND subject_id = $2`,
    [settlementId, userId],
  )

/** The user's own actions. */
export const selectUserEvents = createExportSelect<EventRow>(
  `SELECT ${EVENT_COLUMNS} FROM activity_events AS events
   WHERE actor_id = $1 AND settlement_id = ANY ($2)`,
)

/** For a change that has no event, or whose event `userIds` cannot see. */
export const publishLiveMessage = async (
  client: Queryable,
  userIds: string[],
  message: LiveMessage,
): Promise<void> => {
  await client.execute('SELECT publish_live_message($1, $2)', [userIds, message])
}
