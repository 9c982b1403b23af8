import type { Queryable } from '../database/queryable.js'

/** Returns false if the user has already sent `key` for this record. */
export const insertIdempotencyKey = async (
  client: Queryable,
  entry: { userId: string; recordId: string; key: string; createdAt: Date },
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO idempotency_keys (user_id, record_id, key, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [entry.userId, entry.recordId, entry.key, entry.createdAt],
  )
  return rowCount > 0
}

/** Inserts a key for each revision from 2 to `revision`. Returns false if none was new. */
export const insertRevisionKeys = async (
  client: Queryable,
  entry: { userId: string; recordId: string; revision: number; createdAt: Date },
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO idempotency_keys (user_id, record_id, key, created_at)
     SELECT $1, $2, 'revision:' || generate_series(2, $3::int), $4 ON CONFLICT DO NOTHING`,
    [entry.userId, entry.recordId, entry.revision, entry.createdAt],
  )
  return rowCount > 0
}

export const hasIdempotencyKey = async (
  client: Queryable,
  entry: { userId: string; recordId: string; key: string },
): Promise<boolean> => {
  const rowCount = await client.execute(
    'SELECT FROM idempotency_keys WHERE (user_id, record_id, key) = ($1, $2, $3)',
    [entry.userId, entry.recordId, entry.key],
  )
  return rowCount > 0
}
