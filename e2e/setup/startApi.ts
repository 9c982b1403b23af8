import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { listenOnFreePort, LOOPBACK_ADDRESS, type RunningServer } from './runningServer'
import { createTemporaryDatabase } from './temporaryDatabase'

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend')
const STARTUP_TIMEOUT_MS = 180_000
const POLL_INTERVAL_MS = 200

const readDatabaseUrl = (): string => {
  const envPath = path.join(BACKEND_DIRECTORY, '.env')
  if (existsSync(envPath)) process.loadEnvFile(envPath)
  if (!process.env.DATABASE_URL)
    throw new Error('Set DATABASE_URL in the environment or in backend/.env')
  return process.env.DATABASE_URL
}

const findFreePort = async (): Promise<number> => {
  const server = createServer()
  const port = await listenOnFreePort(server)
  await once(server.close(), 'close')
  return port
}

const waitUntilHealthy = async (url: string, apiProcess: ChildProcess): Promise<void> => {
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS)

  while (!timeout.aborted) {
    const exitStatus = apiProcess.exitCode ?? apiProcess.signalCode
    if (exitStatus !== null) throw new Error(`The API exited at startup with status ${exitStatus}`)

    const response = await fetch(`${url}/health`, { signal: timeout }).catch(() => null)
    if (response?.ok) return
    await setTimeout(POLL_INTERVAL_MS)
  }
  throw new Error(`${url}/health did not succeed within ${STARTUP_TIMEOUT_MS} ms`)
}

/** Starts one of the server's dev entries on a new database, which `stop` drops. */
export const startApi = async (
  storageDirectory: string,
  { entryPath = 'dev/index.ts', databaseSuffix = '' } = {},
): Promise<RunningServer> => {
  const database = await createTemporaryDatabase(
    readDatabaseUrl(),
    `keyday_e2e_${process.env.E2E_RUN_ID}${databaseSuffix}`,
  )
  const port = await findFreePort()
  const url = `http://${LOOPBACK_ADDRESS}:${port}`

  const apiProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PORT: String(port),
      STORAGE_DIRECTORY: storageDirectory,
      APP_STORE_URL: 'https://app-store.example/keyday',
      PLAY_STORE_URL: 'https://play-store.example/keyday',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const exit = once(apiProcess, 'exit')

  const stop = async (): Promise<void> => {
    // Its data is discarded, so there is nothing for a graceful shutdown to finish.
    apiProcess.kill('SIGKILL')
    await exit
    await database.drop()
  }

  try {
    await waitUntilHealthy(url, apiProcess)
  } catch (error) {
    await stop()
    throw error
  }
  return { url, stop }
}
