import { createHmac } from 'node:crypto'

import { RateLimiterRes, type RateLimiterPostgres } from 'rate-limiter-flexible'

import { RATE_LIMIT_WINDOW_MINUTES, RATE_LIMITS } from '../config/limits.js'
import type { Database } from '../database/database.js'
import { translate } from '../lang/i18n.js'
import type { ErrorCode } from '../schemas/errors.js'
import { ApiError } from '../utils/ApiError.js'

type RateLimitName = keyof typeof RATE_LIMITS

/** For each limit, the email, user id or IP address that it counts. */
type RateLimitKeys = Partial<Record<RateLimitName, string>>

export interface RateLimiter {
  /** Counts one attempt, and throws RATE_LIMITED past a limit. */
  countAttempt: (keys: RateLimitKeys) => Promise<void>
  /** Runs `attempt` within the limits. It stays counted only if it throws `failureCode`. */
  limitFailures: <Result>(
    keys: RateLimitKeys,
    failureCode: ErrorCode,
    attempt: () => Promise<Result>,
  ) => Promise<Result>
  resetCount: (name: RateLimitName, key: string) => Promise<void>
}

const listEntries = (keys: RateLimitKeys): [RateLimitName, string][] =>
  Object.entries(keys) as [RateLimitName, string][]

const createLimitError = (name: RateLimitName, { msBeforeNext }: RateLimiterRes): ApiError =>
  new ApiError('RATE_LIMITED', {
    values: {
      attempts: translate(`rateLimits.${name}`),
      count: Math.max(1, Math.ceil(msBeforeNext / 60_000)),
    },
    detail: translate('errorDetails.rateLimit', {
      limit: RATE_LIMITS[name],
      minutes: RATE_LIMIT_WINDOW_MINUTES,
    }),
  })

export const createRateLimiter = (database: Database, secret: string): RateLimiter => {
  // Keyed, because a plain hash of an IP address can be reversed by trying them all.
  const hashKey = (key: string): string =>
    createHmac('sha256', secret).update(`rate-limit:${key}`).digest('hex')

  const getCounter = (name: RateLimitName): RateLimiterPostgres =>
    database.createRateLimitCounter({
      keyPrefix: name,
      points: RATE_LIMITS[name],
      duration: RATE_LIMIT_WINDOW_MINUTES * 60,
    })

  const countAttempt: RateLimiter['countAttempt'] = async (keys) => {
    for (const [name, key] of listEntries(keys)) {
      try {
        await getCounter(name).consume(hashKey(key))
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? createLimitError(name, error)
          : new ApiError('SERVICE_UNAVAILABLE', { cause: error })
      }
    }
  }

  // Counting comes before the attempt, so that concurrent guesses cannot exceed a limit.
  const limitFailures: RateLimiter['limitFailures'] = async (keys, failureCode, attempt) => {
    let refundableEntries: [RateLimitName, string][] = []
    try {
      for (const [name, key] of listEntries(keys)) {
        refundableEntries.push([name, key])
        await countAttempt({ [name]: key })
      }
      return await attempt()
    } catch (error) {
      if (error instanceof ApiError && error.code === failureCode) refundableEntries = []
      throw error
    } finally {
      // A failed refund must not replace the attempt's result.
      await Promise.allSettled(
        refundableEntries.map(([name, key]) => getCounter(name).reward(hashKey(key))),
      )
    }
  }

  return {
    countAttempt,
    limitFailures,
    resetCount: async (name, key) => {
      await getCounter(name).delete(hashKey(key))
    },
  }
}
