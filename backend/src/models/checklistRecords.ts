import type { Queryable } from '../database/queryable.js'
import type { DueRule } from '../schemas/dueRules.js'
import type { StageKey } from '../schemas/stages.js'
import type { NewTask } from './tasks.js'

// The tasks and stage dates that a checklist adds. One statement covers any number of them.

type SharedTaskFields = Pick<NewTask, 'settlementId' | 'creatorId' | 'createdAt'>

export interface ChecklistTask extends Omit<NewTask, keyof SharedTaskFields | 'location'> {
  dueRule: DueRule
}

export interface StageDate {
  id: string
  key: StageKey
  dueDate: string
  dueRule: DueRule
}

/** Includes done tasks. */
export const selectTaskTitles = (
  client: Queryable,
  settlementId: string,
): Promise<{ id: string; title: string }[]> =>
  client.queryRows('SELECT id, title FROM tasks WHERE settlement_id = $1 AND deleted_at IS NULL', [
    settlementId,
  ])

/** A task that its creator holds starts as seen. */
export const insertChecklistTasks = async (
  client: Queryable,
  { settlementId, creatorId, createdAt }: SharedTaskFields,
  tasks: ChecklistTask[],
): Promise<void> => {
  await client.execute(
    `INSERT INTO tasks (
       settlement_id, creator_id, created_at, seen_at, id, title, description, kind, is_private,
       assignee_id, vacant_role, due_at, due_rule, linked_doc_type, visible_roles
     )
     SELECT $1, $2, $3::timestamptz, CASE WHEN "assigneeId" = $2 THEN $3::timestamptz END, items.*
     FROM jsonb_to_recordset($4) AS items (
       id uuid, title text, description text, kind text, "isPrivate" boolean, "assigneeId" uuid,
       "vacantRole" text, "dueAt" timestamptz, "dueRule" jsonb, "linkedDocType" text,
       "visibleRoles" text[]
     )`,
    [settlementId, creatorId, createdAt, JSON.stringify(tasks)],
  )
}

export const saveStageDates = async (
  client: Queryable,
  settlementId: string,
  stageDates: StageDate[],
): Promise<void> => {
  await client.execute(
    `UPDATE stages SET due_date = "dueDate", due_rule = "dueRule"
     FROM jsonb_to_recordset($2) AS dates (id uuid, "dueDate" date, "dueRule" jsonb)
     WHERE settlement_id = $1 AND stages.id = dates.id`,
    [settlementId, JSON.stringify(stageDates)],
  )
}

/**
 * Deletes the tasks among `recordIds`, and clears the dates of the stages. A task's id can equal a
 * stage's, so `due_rule` limits the deletion to a checklist's tasks.
 */
export const revertChecklistRecords = async (
  client: Queryable,
  settlementId: string,
  recordIds: string[],
  now: Date,
): Promise<void> => {
  await client.execute(
    `WITH cleared_stages AS (
       UPDATE stages SET due_date = NULL, due_rule = NULL WHERE settlement_id = $1 AND id = ANY ($2)
     )
     UPDATE tasks SET deleted_at = $3
     WHERE settlement_id = $1 AND id = ANY ($2) AND due_rule IS NOT NULL`,
    [settlementId, recordIds, now],
  )
}
