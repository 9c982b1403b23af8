import type { Queryable } from '../database/queryable.js'

/** A request that a personal document completes is hidden from unapproved members who join later. */
export const saveFulfillment = async (
  client: Queryable,
  taskId: string,
  documentId: string,
): Promise<void> => {
  await client.execute(
    `WITH fulfillment AS (
       INSERT INTO request_fulfillments (task_id, document_id) VALUES ($1, $2)
       ON CONFLICT (task_id) DO UPDATE SET document_id = $2
     )
     UPDATE tasks
     SET approval_cutoff = get_last_membership_id(settlement_id)
     WHERE id = $1 AND approval_cutoff IS NULL AND (SELECT is_personal FROM documents WHERE id = $2)`,
    [taskId, documentId],
  )
}

export const selectFulfilledTaskIds = async (
  client: Queryable,
  documentId: string,
): Promise<string[]> => {
  const rows = await client.queryRows<{ taskId: string }>(
    'SELECT task_id FROM request_fulfillments WHERE document_id = $1',
    [documentId],
  )
  return rows.map(({ taskId }) => taskId)
}

/** The requests that a review of the document created or reopened, including deleted ones. */
export const selectUpdateRequestIds = async (
  client: Queryable,
  documentId: string,
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    'SELECT id FROM tasks WHERE reviewed_document_id = $1',
    [documentId],
  )
  return rows.map(({ id }) => id)
}

/**
 * Marks the task as an update request, and hides it from whoever cannot see the document. Its
 * creator's role regains the task when it regains the document.
 */
export const restrictTaskToDocument = async (
  client: Queryable,
  taskId: string,
  documentId: string,
): Promise<void> => {
  await client.execute(
    `UPDATE tasks
     SET reviewed_document_id = documents.id,
       approval_cutoff = least(tasks.approval_cutoff, documents.approval_cutoff),
       visible_roles = ARRAY(
         SELECT document_role FROM unnest(documents.visible_roles) AS document_role
         WHERE document_role = ANY (tasks.visible_roles) OR document_role = (
           SELECT role FROM memberships
           WHERE user_id = creator_id AND settlement_id = tasks.settlement_id AND active
         )
       )
     FROM documents WHERE tasks.id = $1 AND documents.id = $2`,
    [taskId, documentId],
  )
}
