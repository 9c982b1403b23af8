import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { PassThrough } from 'node:stream'

import supertest from 'supertest'
import winston from 'winston'

import { dropDatabase } from '../../dev/databaseAdmin.js'
import { DEV_SECRETS } from '../../dev/devSettings.js'
import { createApp } from '../../src/app.js'
import { migrateDatabase } from '../../src/database/migrate.js'
import { createDependencies } from '../../src/dependencies.js'
import { startLiveUpdates } from '../../src/realtime/liveUpdates.js'
import { readClock } from './clock.js'
import { smtpServer } from './mailbox.js'
import { createTestDatabase } from './testDatabase.js'

// Each test file that imports this module gets its own database, storage directory and server.
// No background job runs: a test calls the job with the time that it needs.

export const settings = {
  ...DEV_SECRETS,
  DATABASE_URL: await createTestDatabase(),
  DATABASE_POOL_SIZE: 4,
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'keyday-test-')),
  SMTP_URL: smtpServer.url,
  PUBLIC_URL: 'https://keyday.test',
}
await migrateDatabase(settings.DATABASE_URL)

export const logLines: string[] = []
const logStream = new PassThrough().on('data', (line) => logLines.push(String(line)))
const logger = winston.createLogger({
  transports: [new winston.transports.Stream({ stream: logStream })],
})

export const dependencies = { ...(await createDependencies(settings, logger)), getNow: readClock }
export const { database } = dependencies

const httpServer = createServer(createApp(dependencies, 1))
const liveUpdates = await startLiveUpdates(dependencies, httpServer)
await once(httpServer.listen(0, '127.0.0.1'), 'listening')

export const serverUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`

/** Sends requests without a token. The header X-Forwarded-For sets their IP address. */
export const anonymous = supertest(serverUrl)

afterAll(async () => {
  await liveUpdates.closeServer()
  await database.close()
  await dropDatabase(settings.DATABASE_URL)
  await rm(settings.STORAGE_DIRECTORY, { recursive: true })
})
