import { createHash } from 'node:crypto'

import { LRUCache } from 'lru-cache'
import pg from 'pg'

import { ApiError } from '../utils/ApiError.js'

/** Runs parameterized SQL. Rows come back with camelCase keys. */
export interface Queryable {
  queryRows: <Row>(sql: string, values?: unknown[]) => Promise<Row[]>
  queryOptionalRow: <Row>(sql: string, values?: unknown[]) => Promise<Row | undefined>
  /** For a statement that always returns a row. */
  queryRow: <Row>(sql: string, values?: unknown[]) => Promise<Row>
  /** Returns the number of affected rows. */
  execute: (sql: string, values?: unknown[]) => Promise<number>
}

/** The SQLSTATEs of a lost or refused connection, a rollback, a shortage, a timeout and a shutdown. */
const TRANSIENT_CODE_PATTERN = /^(08|25P03|28|3D|40|53|55|57)/

/** Turns a failure that a retry can cure into SERVICE_UNAVAILABLE. */
export const throwDriverError = (error: unknown): never => {
  const isStatementError =
    error instanceof pg.DatabaseError && !TRANSIENT_CODE_PATTERN.test(error.code ?? '')
  throw isStatementError ? error : new ApiError('SERVICE_UNAVAILABLE', { cause: error })
}

const memoize = (compute: (key: string) => string): ((key: string) => string) => {
  const cache = new LRUCache<string, string>({ max: 1000, memoMethod: compute })
  return (key) => cache.memo(key)
}

/** A named statement is parsed and planned once for each connection. */
const getStatementName = memoize((sql) => createHash('sha256').update(sql).digest('base64url'))

const toCamelCase = memoize((columnName) =>
  columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
)

const toObjects = <Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] => {
  const keys = fields.map(({ name }) => toCamelCase(name))
  // Copying a complete object is faster than adding keys to an empty one.
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]))
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...emptyRow }
    keys.forEach((key, index) => (row[key] = values[index]))
    return row as Row
  })
}

/** No statement yields a result unless `precondition`, sent ahead of it, has succeeded. */
export const createQueryable = (
  sendQuery: (query: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult<unknown[]>>,
  precondition?: Promise<unknown>,
): Queryable => {
  const runQuery = async (
    sql: string,
    values?: unknown[],
  ): Promise<pg.QueryArrayResult<unknown[]>> => {
    const query = sendQuery({ name: getStatementName(sql), text: sql, values, rowMode: 'array' })
    const [, result] = await Promise.all([precondition, query]).catch(throwDriverError)
    return result
  }

  const queryRows = async <Row>(sql: string, values?: unknown[]): Promise<Row[]> =>
    toObjects<Row>(await runQuery(sql, values))

  return {
    queryRows,
    queryOptionalRow: async <Row>(sql: string, values?: unknown[]) =>
      (await queryRows<Row>(sql, values))[0],
    queryRow: async <Row>(sql: string, values?: unknown[]) => {
      const [row] = await queryRows<Row>(sql, values)
      if (!row) throw new Error(`Expected a row from: ${sql}`)
      return row
    },
    execute: async (sql, values) => (await runQuery(sql, values)).rowCount ?? 0,
  }
}
