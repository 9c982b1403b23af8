import { readFile } from 'node:fs/promises'
import http from 'node:http'
import https from 'node:https'

import { createApp } from './app.js'
import { productionSettingsSchema, readSettings } from './config/env.js'
import { createDependencies } from './dependencies.js'
import { startServer } from './server.js'
import { createLogger } from './utils/logger.js'

const settings = readSettings(productionSettingsSchema)
const { PORT, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TLS_PROXY_COUNT } = settings

const dependencies = await createDependencies(settings, createLogger())
const app = createApp(dependencies, TLS_PROXY_COUNT)
const httpServer =
  TLS_CERTIFICATE_FILE && TLS_KEY_FILE
    ? https.createServer(
        { cert: await readFile(TLS_CERTIFICATE_FILE), key: await readFile(TLS_KEY_FILE) },
        app,
      )
    : http.createServer(app)

await startServer(dependencies, httpServer, PORT)
dependencies.logger.info('Listening', { address: httpServer.address() })
