import type { Dependencies } from '../context.js'
import type { Database } from '../database/database.js'
import { insertDueAlerts, lockSettlementsWithDueAlerts } from '../models/deadlineAlerts.js'

/** Small enough that a request waits only briefly for a locked settlement. */
const ALERTS_PER_BATCH = 500

const dispatchBatches = async (database: Database, now: Date): Promise<number> => {
  let sentCount = 0

  while (true) {
    const batchCount = await database.runSystemTransaction(async (transaction) => {
      const settlementIds = await lockSettlementsWithDueAlerts(transaction, now, ALERTS_PER_BATCH)
      return settlementIds.length > 0 ? insertDueAlerts(transaction, settlementIds, now) : undefined
    })
    if (batchCount === undefined) return sentCount
    sentCount += batchCount
  }
}

/** Sends every alert due at `now`, exactly once however many processes run it. Returns their count. */
export const dispatchDueAlerts = async ({ database }: Dependencies, now: Date): Promise<number> => {
  // A connection uses one database core, so two of them share a large burst.
  const [firstCount, secondCount] = await Promise.all([
    dispatchBatches(database, now),
    dispatchBatches(database, now),
  ])
  return firstCount + secondCount
}
