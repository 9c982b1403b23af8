import type { Queryable } from '../database/queryable.js'

/**
 * Clears `vacant_role` on the tasks that waited for the role of the new member `userId`. Assigns
 * to that member, and returns, those that are open and that the member can see.
 */
export const assignVacantRoleTasks = (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<{ id: string; title: string }[]> =>
  client.queryRows(
    `WITH changed_tasks AS (
       UPDATE tasks
       SET vacant_role = NULL, assignee_id = CASE
         WHEN done_at IS NULL
           AND can_see_record(role, is_approved, memberships.id, visible_roles, approval_cutoff)
         THEN user_id ELSE assignee_id
       END
       FROM memberships
       WHERE (memberships.settlement_id, user_id) = ($1, $2) AND active
         AND tasks.settlement_id = $1 AND vacant_role = role AND deleted_at IS NULL
       RETURNING tasks.id, title, assignee_id
     )
     SELECT id, title FROM changed_tasks WHERE assignee_id = $2`,
    [settlementId, userId],
  )
