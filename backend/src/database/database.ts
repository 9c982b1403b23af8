import pg from 'pg'
import { RateLimiterPostgres, type IRateLimiterOptions } from 'rate-limiter-flexible'
import type { Logger } from 'winston'

import { createKeyedLimiter } from '../utils/keyedLimiter.js'
import { startListener, type Listener, type ListenerOptions } from './listener.js'
import { createPool, type PoolOptions } from './pool.js'
import { createQueryable, throwDriverError, type Queryable } from './queryable.js'

export interface Transaction extends Queryable {
  /** For an authorized step that must reach rows that the user cannot see. */
  bypassRowSecurity: <Result>(callback: () => Promise<Result>) => Promise<Result>
}

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>

export interface Database {
  /**
   * Row-level security limits every statement to what `userId` may see. `lockKey` names a row that
   * the transaction locks: a process runs the transactions of one key one at a time, so that
   * those that wait for the lock hold no connection.
   */
  runUserTransaction: <Result>(
    userId: string,
    callback: TransactionCallback<Result>,
    lockKey?: string,
  ) => Promise<Result>
  /** Without row-level security: for accounts, jobs, and creating or joining a settlement. */
  runSystemTransaction: <Result>(callback: TransactionCallback<Result>) => Promise<Result>
  /** Like `runSystemTransaction`, for single statements. */
  system: Queryable
  /** The same database, limited to one caller's share of the pool. */
  limitToCaller: (callerKey: string) => Database
  /** The same database with connections of its own, which the caller closes. */
  createSeparatePool: (options: PoolOptions) => Database
  listen: (options: ListenerOptions) => Promise<Listener>
  createRateLimitCounter: (options: IRateLimiterOptions) => RateLimiterPostgres
  close: () => Promise<void>
}

type Limiter = <Result>(task: () => Promise<Result>) => Promise<Result>

/** The fraction of the pool that one user or IP address can hold. */
const CALLER_POOL_SHARE = 0.3
const ASSUME_APP_ROLE = 'SET LOCAL ROLE keyday_app'

const runTransaction = async <Result>(
  pool: pg.Pool,
  beginSql: string,
  callback: (queryable: Queryable) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect().catch(throwDriverError)
  try {
    // BEGIN shares a round trip with the first statement, and that statement reports its failure.
    const begin = client.query(beginSql)
    begin.catch(() => {})
    const result = await callback(createQueryable((query) => client.query(query), begin))
    await client.query('COMMIT').catch(throwDriverError)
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

const runUserTransaction = <Result>(
  pool: pg.Pool,
  userId: string,
  callback: TransactionCallback<Result>,
): Promise<Result> =>
  runTransaction(
    pool,
    `BEGIN; ${ASSUME_APP_ROLE}; SET LOCAL keyday.user_id = ${pg.escapeLiteral(userId)}`,
    (queryable) =>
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

const runSystemTransaction = <Result>(
  pool: pg.Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> =>
  runTransaction(pool, 'BEGIN', (queryable) =>
    callback({ ...queryable, bypassRowSecurity: (step) => step() }),
  )

export const createDatabase = (
  databaseUrl: string,
  poolOptions: PoolOptions,
  logger: Logger,
): Database => {
  const pool = createPool(databaseUrl, poolOptions, logger)
  const limitByCaller = createKeyedLimiter(Math.ceil(poolOptions.size * CALLER_POOL_SHARE))
  const limitByLock = createKeyedLimiter(1)

  const createLimitedDatabase = (limit: Limiter): Database => ({
    runUserTransaction: (userId, callback, lockKey) => {
      const run = (): ReturnType<typeof callback> => runUserTransaction(pool, userId, callback)
      return limit(() => (lockKey ? limitByLock(lockKey, run) : run()))
    },
    runSystemTransaction: (callback) => limit(() => runSystemTransaction(pool, callback)),
    system: createQueryable((query) => limit(() => pool.query(query))),
    limitToCaller: (callerKey) => createLimitedDatabase((task) => limitByCaller(callerKey, task)),
    createSeparatePool: (options) => createDatabase(databaseUrl, options, logger),
    listen: (options) => startListener(databaseUrl, logger, options),
    createRateLimitCounter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    close: () => pool.end(),
  })

  return createLimitedDatabase((task) => task())
}
