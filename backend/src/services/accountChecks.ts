import { verifyPassword } from '../auth/secrets.js'
import type { UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import type { Queryable } from '../database/queryable.js'
import { findUser, lockUser, type UserRow } from '../models/users.js'
import { ApiError } from '../utils/ApiError.js'

/** An account can be deleted between a request's authentication and its work. */
const requireAccount = (user: UserRow | undefined): UserRow => {
  if (!user) throw new ApiError('UNAUTHENTICATED')
  return user
}

export const loadAccount = async (client: Queryable, userId: string): Promise<UserRow> =>
  requireAccount(await findUser(client, userId))

/** Take it before any settlement lock. */
export const lockAccount = async (client: Queryable, userId: string): Promise<UserRow> =>
  requireAccount(await lockUser(client, userId))

/**
 * Runs `callback` under the account's lock if `password` is the current one. Wrong attempts are
 * limited, so that a stolen session cannot guess the password.
 */
export const runPasswordTransaction = <Result>(
  { database, rateLimiter, userId }: UserContext,
  password: string,
  callback: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> =>
  rateLimiter.limitFailures({ wrongPasswordsPerUser: userId }, 'WRONG_PASSWORD', async () => {
    const { passwordHash } = await loadAccount(database.system, userId)
    if (!(await verifyPassword(passwordHash, password))) throw new ApiError('WRONG_PASSWORD')

    return database.runSystemTransaction(async (transaction) => {
      // The password may have been reset while it was being verified.
      const lockedUser = await lockAccount(transaction, userId)
      if (lockedUser.passwordHash !== passwordHash) throw new ApiError('WRONG_PASSWORD')
      return callback(transaction, lockedUser)
    })
  })
