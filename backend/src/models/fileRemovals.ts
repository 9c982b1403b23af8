import type { Queryable } from '../database/queryable.js'

export const scheduleFileRemoval = async (
  client: Queryable,
  storagePath: string,
  removeAt: Date,
): Promise<void> => {
  await client.execute('INSERT INTO file_removals (storage_path, remove_at) VALUES ($1, $2)', [
    storagePath,
    removeAt,
  ])
}

/** Returns false if no removal is scheduled: a version refers to the file, or the file is gone. */
export const deleteFileRemoval = async (client: Queryable, storagePath: string): Promise<boolean> =>
  (await client.execute('DELETE FROM file_removals WHERE storage_path = $1', [storagePath])) > 0

export const selectDueFileRemovals = (
  client: Queryable,
  now: Date,
): Promise<{ storagePath: string }[]> =>
  client.queryRows('SELECT storage_path FROM file_removals WHERE remove_at <= $1', [now])
