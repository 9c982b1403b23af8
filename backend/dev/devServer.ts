import { createServer, type Server } from 'node:http'

import cors from 'cors'
import express, { type Router } from 'express'

import { createApp } from '../src/app.js'
import type { Dependencies } from '../src/context.js'
import { createDependencies } from '../src/dependencies.js'
import { createLogger } from '../src/utils/logger.js'
import { DEV_SECRETS } from './devSettings.js'
import { createInboxRouter, INBOX_PATH } from './inbox.js'
import { settings } from './prepareDatabase.js'
import { startSmtpServer, type ReceivedMail } from './smtpServer.js'

/** Trusting X-Forwarded-For lets each acceptance test have its own rate limits. */
const PROXY_COUNT = 1

export const serverUrl = `http://localhost:${settings.PORT}`

/** The server's mail goes to `onMail`, through a local SMTP server. */
export const createDevDependencies = async (
  onMail: (mail: ReceivedMail) => unknown,
): Promise<Dependencies> => {
  const smtpServer = await startSmtpServer(onMail)

  return createDependencies(
    { ...settings, ...DEV_SECRETS, SMTP_URL: smtpServer.url, PUBLIC_URL: serverUrl },
    createLogger(),
  )
}

export const createDevServer = (dependencies: Dependencies, ...devRouters: Router[]): Server =>
  createServer(
    express()
      // Only the browser preview needs CORS.
      .use(cors({ maxAge: 600 }), ...devRouters)
      .use(INBOX_PATH, createInboxRouter(dependencies))
      .use(createApp(dependencies, PROXY_COUNT)),
  )
