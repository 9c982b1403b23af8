import { once } from 'node:events'
import type { Server } from 'node:http'

import type { Dependencies } from './context.js'
import { startJobs } from './jobs/index.js'
import { startLiveUpdates } from './realtime/liveUpdates.js'
import { prepareConnectionDraining } from './utils/connectionDraining.js'
import { runOrExit } from './utils/runOrExit.js'

/** Enough for a 20 MB upload at 12 KB/s. Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000
/** Above a proxy's usual 60 s, so that it never reuses a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000
/** Docker sends SIGKILL 10 seconds after SIGTERM. */
const EXIT_TIMEOUT_MS = 8000

/** A second SIGINT ends the process at once. A second SIGTERM, as npm forwards it, does not. */
const waitForStopSignal = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGTERM', resolve).once('SIGINT', resolve))

/**
 * Starts `httpServer` with live updates and the background jobs. On SIGTERM or SIGINT, it accepts
 * no more connections and gives the requests and jobs in progress a few seconds to finish.
 */
export const startServer = async (
  dependencies: Dependencies,
  httpServer: Server,
  port: number,
  listenAddress?: string,
): Promise<void> => {
  const liveUpdates = await startLiveUpdates(dependencies, httpServer)
  const drainConnections = prepareConnectionDraining(httpServer)
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  await runOrExit(`Cannot listen on PORT ${port}`, () =>
    once(httpServer.listen(port, listenAddress), 'listening'),
  )
  const stopJobs = startJobs(dependencies)

  // PostgreSQL rolls back the open transactions, so this loses no acknowledged write.
  const forceExit = (): void => {
    dependencies.logger.warn('Exiting with work in progress')
    process.exit()
  }

  const stopServer = async (): Promise<void> => {
    dependencies.logger.info('Shutting down')
    setTimeout(forceExit, EXIT_TIMEOUT_MS).unref()
    drainConnections()
    await Promise.all([liveUpdates.closeServer(), stopJobs()])
    await dependencies.database.close()
  }
  void waitForStopSignal().then(stopServer)
}
