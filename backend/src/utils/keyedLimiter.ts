import { ApiError } from './ApiError.js'

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>

interface Queue {
  /** Counts the running tasks and the waiting ones. */
  taskCount: number
  /** Each starts one waiting task. */
  waiters: (() => void)[]
}

/** A task that has been queued for longer is refused, because its client has timed out. */
const QUEUE_TIMEOUT_MS = 30_000

/**
 * Runs up to `concurrency` tasks of one key at a time, and queues the rest in order. A p-limit
 * instance for each key would keep the tasks' results in memory until a full garbage collection.
 */
export const createKeyedLimiter = (concurrency: number): KeyedLimiter => {
  const queues = new Map<string, Queue>()

  return async (key, task) => {
    const queue = queues.get(key) ?? { taskCount: 0, waiters: [] }
    const expiryTime = performance.now() + QUEUE_TIMEOUT_MS
    queues.set(key, queue)
    queue.taskCount++
    try {
      if (queue.taskCount > concurrency) {
        await new Promise<void>((resolve) => queue.waiters.push(resolve))
      }
      if (performance.now() > expiryTime) throw new ApiError('SERVICE_UNAVAILABLE')
      return await task()
    } finally {
      queue.taskCount--
      queue.waiters.shift()?.()
      if (queue.taskCount === 0) queues.delete(key)
    }
  }
}
