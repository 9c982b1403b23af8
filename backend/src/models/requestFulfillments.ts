import type { Queryable } from '../database/queryable.js'

export const saveFulfillment = async (
  client: Queryable,
  taskId: string,
  documentId: string,
): Promise<void> => {
  await client.execute(
    `INSERT INTO request_fulfillments (task_id, document_id) VALUES ($1, $2)
     ON CONFLICT (task_id) DO UPDATE SET document_id = $2`,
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
