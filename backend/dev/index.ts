import { createServer } from 'node:http'

import cors from 'cors'
import express from 'express'

import { createApp } from '../src/app.js'
import { readSettings } from '../src/config/env.js'
import { migrateDatabase } from '../src/database/migrate.js'
import { createDependencies } from '../src/dependencies.js'
import { startServer } from '../src/server.js'
import { createLogger } from '../src/utils/logger.js'
import { runOrExit } from '../src/utils/runOrExit.js'
import { createDatabaseIfMissing } from './databaseAdmin.js'
import { DEV_SECRETS, devSettingsSchema } from './devSettings.js'
import { createInboxRouter, INBOX_PATH, lastMailByAddress } from './inbox.js'
import { seedEmptyDatabase } from './seed/index.js'
import { startSmtpServer } from './smtpServer.js'
import { TEST_LOGINS } from './testLogins.js'

/** Trusting X-Forwarded-For lets each acceptance test have its own rate limits. */
const PROXY_COUNT = 1

const settings = readSettings(devSettingsSchema)
const serverUrl = `http://localhost:${settings.PORT}`
await runOrExit('Cannot start', () => createDatabaseIfMissing(settings.DATABASE_URL))
await migrateDatabase(settings.DATABASE_URL)

const smtpServer = await startSmtpServer((mail) => {
  const { to, subject, text } = mail
  lastMailByAddress.set(to, mail)
  console.log(`\nEmail to ${to}: ${subject}\n${serverUrl}${INBOX_PATH}/${to}\n\n${text}`)
})
const dependencies = await createDependencies(
  { ...settings, ...DEV_SECRETS, SMTP_URL: smtpServer.url, PUBLIC_URL: serverUrl },
  createLogger(),
)
await seedEmptyDatabase(dependencies)

// Only the browser preview needs CORS.
const app = express()
  .use(cors({ maxAge: 600 }))
  .use(INBOX_PATH, createInboxRouter(dependencies))
  .use(createApp(dependencies, PROXY_COUNT))
await startServer(dependencies, createServer(app), settings.PORT)

console.log(`Keyday API: ${serverUrl}\nTest logins:`)
console.table(TEST_LOGINS, ['email', 'password'])
