import type { Queryable } from '../database/queryable.js'
import type { ExportItem } from '../schemas/dataExport.js'
import { createExportSelect, type ExportRow } from './exportPaging.js'

// The export runs these without row-level security, also in settlements that the user has left.
// So each selects only values that user `$1` wrote.

const getChangedByOthersSql = (recordId: string, eventType: string): string => `EXISTS (
  SELECT FROM activity_events AS changes
  WHERE changes.ref_id = ${recordId} AND changes.type = '${eventType}' AND changes.actor_id <> $1
  OFFSET 0
)`

/** Every settlement that the user is or was in, in the order of joining. */
export const selectExportSettlements = (
  client: Queryable,
  userId: string,
): Promise<{ id: string; isCurrent: boolean }[]> =>
  client.queryRows(
    `SELECT settlement_id AS id, bool_or(active) AS is_current FROM (
       SELECT * FROM memberships WHERE user_id = $1 AND active
       UNION ALL
       SELECT * FROM memberships WHERE user_id = $1 AND NOT active
     ) AS memberships
     GROUP BY settlement_id ORDER BY min(memberships.id)`,
    [userId],
  )

export const selectExportMemberships = createExportSelect<ExportItem<'memberships'> & ExportRow>(
  `SELECT memberships.id, joined_at AS created_at, settlement_id, role, joined_at, active,
     CASE WHEN active THEN address END AS address
   FROM memberships JOIN settlements ON settlements.id = settlement_id
   WHERE user_id = $1 AND settlement_id = ANY ($2)`,
)

export const selectCreatedSettlements = createExportSelect<ExportItem<'settlements'>>(
  `SELECT id, created_at, time_zone,
     CASE WHEN shows_details THEN address END AS address,
     CASE WHEN shows_details THEN price::float8 END AS price,
     CASE WHEN shows_details THEN currency END AS currency,
     CASE WHEN shows_date THEN target_date END AS target_date
   FROM settlements, LATERAL (
     SELECT bool_or(active) OR NOT ${getChangedByOthersSql('settlements.id', 'SettlementEdited')}
         AS shows_details,
       bool_or(active) OR NOT ${getChangedByOthersSql('settlements.id', 'SettlementRescheduled')}
         AS shows_date
     FROM memberships WHERE settlement_id = settlements.id AND user_id = $1
   ) AS access
   WHERE id = ANY ($2) AND EXISTS (
     SELECT FROM activity_events
     WHERE ref_id = settlements.id AND type = 'SettlementCreated' AND actor_id = $1 OFFSET 0
   )`,
)

export const selectAuthoredVersions = createExportSelect<
  ExportItem<'documentVersions'> & ExportRow
>(
  `SELECT storage_path AS id, settlement_id, document_id, versions.version, file_name, size_bytes,
     mime_type, versions.created_at
   FROM documents JOIN document_versions AS versions ON document_id = documents.id
   WHERE versions.uploader_id = $1 AND settlement_id = ANY ($2)`,
)

export const selectAuthoredReviews = createExportSelect<ExportItem<'reviews'> & ExportRow>(
  `SELECT reviews.id, settlement_id, document_id, reviews.version, reviews.status, comment,
     reviews.created_at
   FROM documents JOIN document_reviews AS reviews ON document_id = documents.id
   WHERE reviewer_id = $1 AND settlement_id = ANY ($2)`,
)

export const selectAuthoredQueries = createExportSelect<ExportItem<'queries'>>(
  `SELECT id, settlement_id, title, created_at FROM property_queries
   WHERE author_id = $1 AND settlement_id = ANY ($2)`,
)

export const selectAuthoredExtensionRequests = createExportSelect<
  ExportItem<'extensionRequests'> & ExportRow
>(
  `SELECT id, ref_id AS task_id, (details #>> '{dueChange, to}')::timestamptz AS due_at,
     details ->> 'note' AS reason, created_at
   FROM activity_events
   WHERE type = 'ExtensionRequested' AND actor_id = $1 AND settlement_id = ANY ($2)`,
)

/** A text of the task that the row `events` created, unless another member may have changed it. */
const getCreatedTaskTextSql = (column: 'description' | 'location'): string =>
  `CASE WHEN type IN ('TaskCreated', 'DocumentRequested') THEN (
     SELECT ${column} FROM tasks
     WHERE tasks.id = events.ref_id AND NOT ${getChangedByOthersSql('tasks.id', 'TaskEdited')}
   ) END AS ${column}`

/** Later events and requests repeat a title, so its author is the actor of its first event. */
export const selectAuthoredTexts = createExportSelect<ExportItem<'formerSettlementTexts'>>(
  `SELECT * FROM (
     SELECT id, settlement_id, kind, ref_id, type, actor_id, created_at,
       nullif(details ->> 'note', '') AS note,
       CASE WHEN id = min(id) OVER (PARTITION BY settlement_id, details ->> 'title')
         THEN details ->> 'title'
       END AS title,
       ${getCreatedTaskTextSql('description')}, ${getCreatedTaskTextSql('location')}
     FROM activity_events AS events WHERE settlement_id = ANY ($2)
   ) AS texts
   WHERE actor_id = $1 AND num_nonnulls(title, note, description, location) > 0
     AND type NOT IN ('TaskCommented', 'ExtensionRequested')`,
)
