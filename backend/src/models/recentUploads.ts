import type { Queryable } from '../database/queryable.js'

interface UploadKey {
  userId: string
  uploadId: string
}

/** Returns false, and adds nothing, if the upload is cancelled. */
export const addUploadedBytes = async (
  client: Queryable,
  { userId, uploadId }: UploadKey,
  sizeBytes: number,
  now: Date,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO recent_uploads (user_id, upload_id, size_bytes, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, upload_id)
     DO UPDATE SET size_bytes = recent_uploads.size_bytes + $3, updated_at = $4
     WHERE NOT recent_uploads.is_cancelled`,
    [userId, uploadId, sizeBytes, now],
  )
  return rowCount > 0
}

export const markUploadCancelled = async (
  client: Queryable,
  { userId, uploadId }: UploadKey,
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO recent_uploads (user_id, upload_id, is_cancelled, updated_at)
     VALUES ($1, $2, true, $3)
     ON CONFLICT (user_id, upload_id) DO UPDATE SET is_cancelled = true, updated_at = $3`,
    [userId, uploadId, now],
  )
}

export const sumUploadedBytes = async (
  client: Queryable,
  userId: string,
  since: Date,
): Promise<number> => {
  const { totalBytes } = await client.queryRow<{ totalBytes: number }>(
    `SELECT coalesce(sum(size_bytes), 0)::float8 AS total_bytes FROM recent_uploads
     WHERE user_id = $1 AND updated_at > $2`,
    [userId, since],
  )
  return totalBytes
}
