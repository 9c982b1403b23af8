import { verifyPassword } from '../auth/secrets.js'
import type { UserContext } from '../context.js'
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

/** Limits wrong attempts, so that a stolen session cannot guess the password. */
export const assertCurrentPassword = (
  { database, rateLimiter, userId }: UserContext,
  password: string,
): Promise<void> =>
  rateLimiter.limitFailures({ wrongPasswordsPerUser: userId }, 'WRONG_PASSWORD', async () => {
    const { passwordHash } = await loadAccount(database.system, userId)
    if (!(await verifyPassword(passwordHash, password))) throw new ApiError('WRONG_PASSWORD')
  })
