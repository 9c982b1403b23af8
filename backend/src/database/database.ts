import pLimit from 'p-limit'
import { RateLimiterPostgres, type IRateLimiterOptions } from 'rate-limiter-flexible'
import type { Logger } from 'winston'

import { createKeyedLimiter } from '../utils/keyedLimiter.js'
import { startListener, type Listener, type ListenerOptions } from './listener.js'
import { createPool, type PoolOptions } from './pool.js'
import { createQueryable, type Queryable } from './queryable.js'
import {
  runSystemTransaction,
  runUserStatement,
  runUserTransaction,
  type TransactionCallback,
} from './transactions.js'

export type { Transaction } from './transactions.js'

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
  /** Like `runUserTransaction`, for single statements. Each takes one round trip. */
  asUser: (userId: string) => Queryable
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

/** The fraction that transactions with a `lockKey` can hold, so that their waits never stop reads. */
const WRITE_POOL_SHARE = 0.8

export const createDatabase = (
  databaseUrl: string,
  poolOptions: PoolOptions,
  logger: Logger,
): Database => {
  const pool = createPool(databaseUrl, poolOptions, logger)
  const limitByCaller = createKeyedLimiter(Math.ceil(poolOptions.size * CALLER_POOL_SHARE))
  const limitByLock = createKeyedLimiter(1)
  const limitWrites = pLimit(Math.max(1, Math.floor(poolOptions.size * WRITE_POOL_SHARE)))

  const createLimitedDatabase = (limit: Limiter): Database => ({
    runUserTransaction: (userId, callback, lockKey) => {
      const run = (): ReturnType<typeof callback> => runUserTransaction(pool, userId, callback)
      return limit(() => (lockKey ? limitByLock(lockKey, () => limitWrites(run)) : run()))
    },
    asUser: (userId) =>
      createQueryable((query) => limit(() => runUserStatement(pool, userId, query))),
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
