import { setTimeout } from 'node:timers/promises'

import type { Dependencies } from '../context.js'
import type { PoolOptions } from '../database/pool.js'
import { describeError } from '../utils/logger.js'
import { dispatchDueAlerts } from './dispatchDueAlerts.js'
import { enqueueOverdueSummaries } from './enqueueOverdueSummaries.js'
import { removeExpiredData } from './removeExpiredData.js'
import { scheduleDigests } from './scheduleDigests.js'
import { sendAccountMail } from './sendAccountMail.js'
import { sendDigests } from './sendDigests.js'

interface Job {
  /** `signal` aborts at shutdown, after which a run starts no further batch. */
  run: (dependencies: Dependencies, now: Date, signal: AbortSignal) => Promise<unknown>
  intervalMs: number
}

/** Each job has its own loop, so a mail outage never delays alerts. */
const JOBS: Job[] = [
  { run: dispatchDueAlerts, intervalMs: 500 },
  { run: sendAccountMail, intervalMs: 1000 },
  { run: scheduleDigests, intervalMs: 5000 },
  { run: sendDigests, intervalMs: 5000 },
  { run: enqueueOverdueSummaries, intervalMs: 30_000 },
  { run: removeExpiredData, intervalMs: 15 * 60_000 },
]

/** Requests cannot use up these connections. A job's statement may cover a whole table. */
const JOB_POOL_OPTIONS: PoolOptions = { size: 4, statementTimeoutMs: 60_000 }

const repeatJob = async (
  dependencies: Dependencies,
  { run, intervalMs }: Job,
  signal: AbortSignal,
): Promise<void> => {
  while (!signal.aborted) {
    await run(dependencies, dependencies.getNow(), signal).catch((error: unknown) => {
      dependencies.logger.error('Job failed', { job: run.name, error: describeError(error) })
    })
    // It rejects only on abort, which the loop condition handles.
    await setTimeout(intervalMs, undefined, { signal }).catch(() => {})
  }
}

/** Every process runs every job. The returned function waits for the runs in progress. */
export const startJobs = (dependencies: Dependencies): (() => Promise<void>) => {
  const controller = new AbortController()
  const database = dependencies.database.createSeparatePool(JOB_POOL_OPTIONS)
  const loops = JOBS.map((job) => repeatJob({ ...dependencies, database }, job, controller.signal))

  return async () => {
    controller.abort()
    await Promise.all(loops)
    await database.close()
  }
}
