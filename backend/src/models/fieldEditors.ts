import type { Queryable } from '../database/queryable.js'
import type { EventType } from '../schemas/activity.js'
import type { EditableField } from '../schemas/edits.js'

const EVENT_TYPES_BY_FIELD: Record<EditableField, EventType[]> = {
  title: ['TaskEdited'],
  description: ['TaskEdited'],
  location: ['TaskEdited'],
  assigneeId: ['TaskReassigned', 'TaskReceived'],
  dueAt: ['TaskMoved', 'ExtensionAccepted'],
  done: ['TaskCompleted', 'TaskReopened', 'DocumentRequestFulfilled'],
  status: ['StageStarted', 'StageCompleted', 'StageBlocked', 'StageReopened', 'StageReset'],
  blockedReason: ['StageStarted', 'StageCompleted', 'StageBlocked', 'StageReset'],
  dueDate: ['StageMoved'],
  note: ['StageNoteEdited'],
}

/** Finds the actor of the latest visible event that changed `field` of a task or stage. */
export const findFieldEditor = (
  client: Queryable,
  recordId: string,
  field: EditableField,
): Promise<{ id: string; displayName: string | null } | undefined> =>
  client.queryOptionalRow(
    `SELECT actor_id AS id, get_display_name(actor_id) AS display_name
     FROM activity_events AS events
     WHERE ref_id = $1 AND type = ANY ($2)
       AND (type <> 'TaskEdited' OR details -> 'editedFields' ? $3)
     ORDER BY events.id DESC LIMIT 1`,
    [recordId, EVENT_TYPES_BY_FIELD[field], field],
  )
