import pg from 'pg'

import { createQueryable, throwDriverError, type Queryable } from './queryable.js'

export interface Transaction extends Queryable {
  /** For an authorized step that must reach rows that the user cannot see. */
  bypassRowSecurity: <Result>(callback: () => Promise<Result>) => Promise<Result>
}

export type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>

const ASSUME_APP_ROLE = 'SET LOCAL ROLE keyday_app'

const getUserBeginSql = (userId: string): string =>
  `BEGIN; ${ASSUME_APP_ROLE}; SET LOCAL keyday.user_id = ${pg.escapeLiteral(userId)}`

/** Sends the statements of the current tick in one system call, which costs more than a lookup. */
const batchWrites = ({ connection: { stream } }: pg.PoolClient): void => {
  stream.cork()
  process.nextTick(() => stream.uncork())
}

/** Rolls back the transaction of `callback` if it throws. */
const runWithConnection = async <Result>(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect().catch(throwDriverError)
  try {
    batchWrites(client)
    const result = await callback(client)
    client.release()
    return result
  } catch (error) {
    // Releasing with an error discards a connection that cannot roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    )
    throw error
  }
}

const runTransaction = <Result>(
  pool: pg.Pool,
  beginSql: string,
  callback: (queryable: Queryable) => Promise<Result>,
): Promise<Result> =>
  runWithConnection(pool, async (client) => {
    // BEGIN shares a round trip with the first statement, and that statement reports its failure.
    const begin = client.query(beginSql)
    begin.catch(() => {})

    // After a failure, PostgreSQL refuses each later statement with an error that hides the cause.
    let firstError: unknown
    const queryable = createQueryable((query) => {
      batchWrites(client)
      return client.query(query).catch((error: unknown) => {
        firstError ??= error
        throw firstError
      })
    }, begin)

    const result = await callback(queryable)
    await client.query('COMMIT').catch(throwDriverError)
    return result
  })

export const runUserTransaction = <Result>(
  pool: pg.Pool,
  userId: string,
  callback: TransactionCallback<Result>,
): Promise<Result> =>
  runTransaction(pool, getUserBeginSql(userId), (queryable) =>
    callback({
      ...queryable,
      bypassRowSecurity: async (step) => {
        await queryable.execute('SET LOCAL ROLE NONE')
        const result = await step()
        await queryable.execute(ASSUME_APP_ROLE)
        return result
      },
    }),
  )

export const runSystemTransaction = <Result>(
  pool: pg.Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> =>
  runTransaction(pool, 'BEGIN', (queryable) =>
    callback({ ...queryable, bypassRowSecurity: (step) => step() }),
  )

/** A user transaction of one statement, in one round trip. After a failure, COMMIT rolls back. */
export const runUserStatement = (
  pool: pg.Pool,
  userId: string,
  query: pg.QueryArrayConfig,
): Promise<pg.QueryArrayResult<unknown[]>> =>
  runWithConnection(pool, async (client) => {
    const [, result] = await Promise.all([
      client.query(getUserBeginSql(userId)),
      client.query(query),
      client.query('COMMIT'),
    ])
    return result
  })
