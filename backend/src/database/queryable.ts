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

/** The SQLSTATE classes for a lost or refused connection, a rollback, a shortage and a shutdown. */
const TRANSIENT_CODE_PATTERN = /^(08|28|3D|40|53|55|57)/

/** Turns a failure that a retry can cure into SERVICE_UNAVAILABLE. */
export const throwDriverError = (error: unknown): never => {
  const isStatementError =
    error instanceof pg.DatabaseError && !TRANSIENT_CODE_PATTERN.test(error.code ?? '')
  throw isStatementError ? error : new ApiError('SERVICE_UNAVAILABLE', { cause: error })
}

const statementNames = new Map<string, string>()

/** A named statement is parsed and planned once for each connection. */
const getStatementName = (sql: string): string => {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`
  statementNames.set(sql, name)
  return name
}

const toCamelCase = (columnName: string): string =>
  columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase())

const toObjects = <Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] => {
  const keys = fields.map(({ name }) => toCamelCase(name))
  return rows.map((values) => {
    const row: Record<string, unknown> = {}
    keys.forEach((key, index) => (row[key] = values[index]))
    return row as Row
  })
}

export const createQueryable = (client: pg.Pool | pg.PoolClient): Queryable => {
  const runQuery = (sql: string, values?: unknown[]): Promise<pg.QueryArrayResult<unknown[]>> =>
    client
      .query({ name: getStatementName(sql), text: sql, values, rowMode: 'array' })
      .catch(throwDriverError)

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
