import { addSeconds } from 'date-fns'

import type { Dependencies } from '../context.js'
import {
  insertDueAlerts,
  postponeAlerts,
  selectDueSettlementIds,
} from '../models/deadlineAlerts.js'
import { ApiError } from '../utils/ApiError.js'
import { describeError } from '../utils/logger.js'

/** Small enough that a request waits only briefly for a locked settlement. */
const ALERTS_PER_BATCH = 500
const RETRY_DELAY_SECONDS = 60

interface BatchResult {
  /** Empty if no alert was due. */
  settlementIds: string[]
  sentCount: number
  /** Set if the data of a settlement caused an error. The whole batch was rolled back. */
  error?: unknown
}

/**
 * It opens no transaction, so a process that freezes here holds no lock. Throws if the database is
 * unavailable, because the next run retries that.
 */
const dispatchBatch = async (
  { database }: Dependencies,
  now: Date,
  alertCount: number,
): Promise<BatchResult> => {
  const settlementIds = await selectDueSettlementIds(database.system, now, alertCount)
  if (settlementIds.length === 0) return { settlementIds, sentCount: 0 }

  try {
    return { settlementIds, sentCount: await insertDueAlerts(database.system, settlementIds, now) }
  } catch (error) {
    if (error instanceof ApiError) throw error
    return { settlementIds, sentCount: 0, error }
  }
}

/** A failed batch is repeated at half its size, until it holds only the settlement that fails. */
const dispatchBatches = async (dependencies: Dependencies, now: Date): Promise<number> => {
  const { database, logger } = dependencies
  let totalSentCount = 0
  let alertCount = ALERTS_PER_BATCH

  while (true) {
    const { settlementIds, sentCount, error } = await dispatchBatch(dependencies, now, alertCount)
    const [settlementId] = settlementIds
    if (!settlementId) return totalSentCount
    totalSentCount += sentCount

    alertCount = error ? Math.ceil(alertCount / 2) : Math.min(alertCount * 2, ALERTS_PER_BATCH)
    if (error && settlementIds.length === 1) {
      logger.error('Sending the alerts of a settlement failed', {
        settlementId,
        error: describeError(error),
      })
      await postponeAlerts(database.system, settlementId, addSeconds(now, RETRY_DELAY_SECONDS))
    }
  }
}

/** Sends every alert due at `now`, exactly once however many processes run it. Returns their count. */
export const dispatchDueAlerts = async (dependencies: Dependencies, now: Date): Promise<number> => {
  // A connection uses one database core, so two of them share a large burst.
  const [firstCount, secondCount] = await Promise.all([
    dispatchBatches(dependencies, now),
    dispatchBatches(dependencies, now),
  ])
  return firstCount + secondCount
}
