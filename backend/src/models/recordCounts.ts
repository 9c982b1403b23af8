import type { Queryable } from '../database/queryable.js'

const countRows = async (client: Queryable, source: string, values: unknown[]): Promise<number> =>
  (await client.queryRow<{ count: number }>(`SELECT count(*)::int FROM ${source}`, values)).count

export const countActiveMemberships = (client: Queryable, userId: string): Promise<number> =>
  countRows(client, 'memberships WHERE user_id = $1 AND active', [userId])

export const countAuthorQueries = (
  client: Queryable,
  settlementId: string,
  authorId: string,
): Promise<number> =>
  countRows(client, 'property_queries WHERE settlement_id = $1 AND author_id = $2', [
    settlementId,
    authorId,
  ])

export const countAuthorMessages = (
  client: Queryable,
  queryId: string,
  authorId: string,
): Promise<number> =>
  countRows(client, 'query_messages WHERE query_id = $1 AND author_id = $2', [queryId, authorId])

export const countAuthorComments = (
  client: Queryable,
  taskId: string,
  authorId: string,
): Promise<number> =>
  countRows(client, 'task_comments WHERE task_id = $1 AND author_id = $2', [taskId, authorId])
