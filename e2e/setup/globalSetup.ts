import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import type { RunningServer } from './runningServer'
import { startApi } from './startApi'
import { startPreview } from './startPreview'

/**
 * Starts the preview unless E2E_APP_URL is set, and the API unless E2E_API_URL is set. Workers read
 * both addresses from those variables. Resolves with the teardown function.
 */
const startServers = async (): Promise<() => Promise<void>> => {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'keyday-e2e-'))
  let preview: RunningServer | undefined
  let api: RunningServer | undefined

  const stopServers = async (): Promise<void> => {
    await preview?.stop()
    await api?.stop()
    await rm(runDirectory, { recursive: true })
  }

  try {
    if (!process.env.E2E_APP_URL) {
      preview = await startPreview(path.join(runDirectory, 'preview'))
      process.env.E2E_APP_URL = preview.url
    }
    if (!process.env.E2E_API_URL) {
      api = await startApi(path.join(runDirectory, 'storage'))
      process.env.E2E_API_URL = api.url
    }
  } catch (error) {
    await stopServers()
    throw error
  }
  return stopServers
}

export default startServers
