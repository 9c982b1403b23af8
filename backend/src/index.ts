import { readFile } from 'node:fs/promises'
import http from 'node:http'
import https from 'node:https'

import { createApp } from './app.js'
import { productionSettingsSchema, readSettings } from './config/env.js'
import { assertDatabaseReady } from './database/readiness.js'
import { createDependencies } from './dependencies.js'
import { startServer } from './server.js'
import { createLogger } from './utils/logger.js'
import { runOrExit } from './utils/runOrExit.js'

const settings = readSettings(productionSettingsSchema)
const { PORT, LISTEN_ADDRESS, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TLS_PROXY_COUNT } = settings

const createHttpServer = async (app: http.RequestListener): Promise<http.Server> =>
  TLS_CERTIFICATE_FILE && TLS_KEY_FILE
    ? https.createServer(
        { cert: await readFile(TLS_CERTIFICATE_FILE), key: await readFile(TLS_KEY_FILE) },
        app,
      )
    : http.createServer(app)

await runOrExit('Cannot use the database at DATABASE_URL', () =>
  assertDatabaseReady(settings.DATABASE_URL, settings.MASTER_KEYS),
)
const dependencies = await runOrExit('Cannot use STORAGE_DIRECTORY or SMTP_URL', () =>
  createDependencies(settings, createLogger()),
)
const httpServer = await runOrExit('Cannot use TLS_CERTIFICATE_FILE and TLS_KEY_FILE', () =>
  createHttpServer(createApp(dependencies, TLS_PROXY_COUNT)),
)
await startServer(dependencies, httpServer, PORT, LISTEN_ADDRESS)
dependencies.logger.info('Listening', { address: httpServer.address() })
