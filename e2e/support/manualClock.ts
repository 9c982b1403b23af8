import { startApi } from '../setup/startApi'
import { sendRequest } from './api'
import { test as baseTest } from './fixtures'
import { getApiUrl } from './serverUrls'

export interface SentMail {
  to: string
  subject: string
  text: string
}

/** A test with its own server and database, whose time passes only through `setServerTime`. */
export const test = baseTest.extend<{ manualClockApi: void }>({
  manualClockApi: [
    async ({ browserName: _browserName }, use, testInfo) => {
      const sharedApiUrl = getApiUrl()
      const api = await startApi(testInfo.outputPath('storage'), {
        entryPath: 'dev/manualClockEntry.ts',
        databaseSuffix: `_${testInfo.workerIndex}`,
      })
      process.env.E2E_API_URL = api.url
      await use()
      process.env.E2E_API_URL = sharedApiUrl
      await api.stop()
    },
    { auto: true },
  ],
})

/** Runs the server's alert and digest jobs at `time`, and resolves with the mail that they sent. */
export const setServerTime = (time: Date): Promise<SentMail[]> =>
  sendRequest(null, 'POST', `/dev/clock/${time.toISOString()}`)
