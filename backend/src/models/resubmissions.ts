import type { Queryable } from '../database/queryable.js'

/** Whether a member has done anything in the settlement since it was created. */
export const hasMemberActivity = async (
  client: Queryable,
  settlementId: string,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `SELECT FROM activity_events
     WHERE settlement_id = $1 AND actor_id IS NOT NULL AND type <> 'SettlementCreated' LIMIT 1`,
    [settlementId],
  )
  return rowCount > 0
}

export const selectOpeningMessage = (
  client: Queryable,
  queryId: string,
): Promise<{ id: string; body: string }> =>
  client.queryRow(
    'SELECT id, body FROM query_messages WHERE query_id = $1 ORDER BY sequence_id LIMIT 1',
    [queryId],
  )

export const saveQueryTitle = async (
  client: Queryable,
  queryId: string,
  title: string,
): Promise<void> => {
  await client.execute('UPDATE property_queries SET title = $2 WHERE id = $1', [queryId, title])
}

export const saveMessageBody = async (
  client: Queryable,
  { queryId, id, body }: { queryId: string; id: string; body: string },
): Promise<void> => {
  await client.execute('UPDATE query_messages SET body = $3 WHERE query_id = $1 AND id = $2', [
    queryId,
    id,
    body,
  ])
}
