import { pollUntil } from './polling.js'
import { CHILD_APPLICATION_NAME } from './serverProcess.js'
import { database } from './testServer.js'

/** The connections of child processes to this test file's database, and no others. */
const CHILD_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${CHILD_APPLICATION_NAME}'`

export const terminateChildConnections = () =>
  database.system.execute(`SELECT pg_terminate_backend(pid) FROM ${CHILD_CONNECTIONS}`)

const isChildWaitingForLock = async () =>
  (await database.system.execute(`SELECT FROM ${CHILD_CONNECTIONS} AND wait_event_type = 'Lock'`)) >
  0

/** Runs `action` while `request` waits for the settlement's write lock. Returns the response. */
export const runDuringWrite = async <Response>(
  settlement: { id: string },
  request: PromiseLike<Response>,
  action: () => Promise<unknown>,
) => {
  const { response } = await database.runSystemTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM settlements WHERE id = $1 FOR UPDATE', [settlement.id])
    const response = Promise.resolve(request)
    await Promise.race([response, pollUntil(isChildWaitingForLock)])
    await action()
    return { response }
  })
  return response
}
