import type { Transaction } from '../../src/database/database.js'
import { pollUntil } from './polling.js'
import { database } from './testServer.js'

export const countWaitingConnections = () =>
  database.system.execute(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  )

const hasWaitingConnection = async () => (await countWaitingConnections()) > 0

/** Runs `action` while `request` waits for the settlement's write lock. Returns the response. */
export const runDuringWrite = async <Response>(
  settlement: { id: string },
  request: PromiseLike<Response>,
  action: (transaction: Transaction) => Promise<unknown>,
) => {
  const { response } = await database.runSystemTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM settlements WHERE id = $1 FOR UPDATE', [settlement.id])
    const response = Promise.resolve(request)
    await Promise.race([response, pollUntil(hasWaitingConnection)])
    await action(transaction)
    return { response }
  })
  return response
}
