import type { Queryable } from '../database/queryable.js'
import type { SavedChecklist } from '../schemas/checklists.js'

export const selectSavedChecklists = (
  client: Queryable,
  userId: string,
): Promise<SavedChecklist[]> =>
  client.queryRows(
    `SELECT id, name, items, updated_at FROM saved_checklists WHERE user_id = $1
     ORDER BY updated_at DESC, id`,
    [userId],
  )

/** The names of the user's checklists, except that of `excludedId`. */
export const selectOtherChecklistNames = async (
  client: Queryable,
  userId: string,
  excludedId: string,
): Promise<string[]> => {
  const rows = await client.queryRows<{ name: string }>(
    'SELECT name FROM saved_checklists WHERE user_id = $1 AND id <> $2',
    [userId, excludedId],
  )
  return rows.map(({ name }) => name)
}

export const upsertSavedChecklist = async (
  client: Queryable,
  userId: string,
  { id, name, items, updatedAt }: SavedChecklist,
): Promise<void> => {
  await client.execute(
    `INSERT INTO saved_checklists (user_id, id, name, items, updated_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, id) DO UPDATE SET name = $3, items = $4, updated_at = $5`,
    [userId, id, name, JSON.stringify(items), updatedAt],
  )
}

export const deleteSavedChecklist = async (
  client: Queryable,
  userId: string,
  id: string,
): Promise<void> => {
  await client.execute('DELETE FROM saved_checklists WHERE user_id = $1 AND id = $2', [userId, id])
}
