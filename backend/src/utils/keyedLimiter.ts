import pLimit, { type LimitFunction } from 'p-limit'

import { ApiError } from './ApiError.js'

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>

/** A task that has been queued for longer is refused, because its client has timed out. */
const QUEUE_TIMEOUT_MS = 30_000

/** Runs up to `concurrency` tasks of one key at a time, and queues the rest in order. */
export const createKeyedLimiter = (concurrency: number): KeyedLimiter => {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>()

  return async (key, task) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 }
    const expiryTime = performance.now() + QUEUE_TIMEOUT_MS
    queues.set(key, queue)
    queue.taskCount++
    try {
      // The result bypasses the queue. A dequeued node still links to the later ones, so while the
      // queue is never empty, only a full garbage collection would free the results.
      return await new Promise((resolve, reject) => {
        queue
          .limit(async () => {
            if (performance.now() > expiryTime) throw new ApiError('SERVICE_UNAVAILABLE')
            resolve(await task())
          })
          .catch(reject)
      })
    } finally {
      queue.taskCount--
      if (queue.taskCount === 0) queues.delete(key)
    }
  }
}
