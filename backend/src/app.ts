import compression from 'compression'
import express, { type Express } from 'express'
import helmet from 'helmet'
import nocache from 'nocache'

import { MAX_JSON_BYTES } from './config/limits.js'
import type { Dependencies } from './context.js'
import { createErrorHandler } from './middlewares/errorHandler.js'
import { routes } from './routes/index.js'
import { createLinkRouter } from './routes/linkRouter.js'
import { ApiError } from './utils/ApiError.js'

const toExpressPath = (openApiPath: string): string => openApiPath.replace(/\{(\w+)\}/g, ':$1')

/** `proxyCount` is the number of proxies in front whose X-Forwarded-For entries are trusted. */
export const createApp = (dependencies: Dependencies, proxyCount: number): Express => {
  const app = express()
  app.set('trust proxy', proxyCount)
  app.disable('etag')

  app.use(helmet())
  app.use(nocache())
  app.use(compression())
  app.use(express.json({ limit: MAX_JSON_BYTES }))

  for (const route of routes) {
    app[route.method](toExpressPath(route.path), (request, response) =>
      route.serve(dependencies, request, response),
    )
  }

  app.use(createLinkRouter(dependencies))
  app.use(() => {
    throw new ApiError('ROUTE_NOT_FOUND')
  })
  app.use(createErrorHandler(dependencies.logger))
  return app
}
