import { execFile } from 'node:child_process'
import { createServer } from 'node:http'
import path from 'node:path'
import { promisify } from 'node:util'

import sirv from 'sirv'

import { listenOnFreePort, LOOPBACK_ADDRESS, type RunningServer } from './runningServer'

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile')

/** Exports the app's dev entry for the browser into `outputDirectory`, and serves it. */
export const startPreview = async (outputDirectory: string): Promise<RunningServer> => {
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory]
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...exportOptions, 'dev'],
    { cwd: MOBILE_DIRECTORY },
  )

  const server = createServer(sirv(outputDirectory, { single: true }))
  const port = await listenOnFreePort(server)

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    stop: async () => server.close().closeAllConnections(),
  }
}
