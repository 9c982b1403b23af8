import { once } from 'node:events'
import type { Server } from 'node:http'

import type { Dependencies } from './context.js'
import { startJobs } from './jobs/index.js'
import { startLiveUpdates } from './realtime/liveUpdates.js'

/** Enough for a 20 MB upload at 12 KB/s. Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000
const IDLE_CHECK_INTERVAL_MS = 100

/**
 * Starts `httpServer` with live updates and the background jobs. On SIGTERM or SIGINT, it accepts
 * no more connections and lets the requests and jobs in progress finish.
 */
export const startServer = async (
  dependencies: Dependencies,
  httpServer: Server,
  port: number,
  listenAddress?: string,
): Promise<void> => {
  const liveUpdates = await startLiveUpdates(dependencies, httpServer)
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS
  await once(httpServer.listen(port, listenAddress), 'listening')
  const stopJobs = startJobs(dependencies)

  const stopServer = async (): Promise<void> => {
    dependencies.logger.info('Shutting down')
    // A keep-alive connection would otherwise outlast its request and accept more.
    httpServer.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close')
    })
    setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref()

    await Promise.all([liveUpdates.closeServer(), stopJobs()])
    await dependencies.database.close()
  }
  void Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(stopServer)
}
