import { Router, type ErrorRequestHandler, type Response } from 'express'

import type { Dependencies } from '../context.js'
import { findSubscriber, unsubscribeUser } from '../controllers/unsubscribe.js'
import { pages } from '../lang/en/pages.js'
import { getAndroidAssociation, getIosAssociation } from '../links/appAssociations.js'
import { APP_LINK_PREFIX, UNSUBSCRIBE_PATH } from '../links/links.js'
import {
  PAGE_SECURITY_POLICY,
  renderAppLinkPage,
  renderMessagePage,
  renderUnsubscribePage,
} from '../links/renderPage.js'
import type { AppLink } from '../schemas/appLinks.js'
import { describeError } from '../utils/logger.js'

const sendPage = (response: Response, status: number, markup: string): void => {
  response.status(status).set('Content-Security-Policy', PAGE_SECURITY_POLICY).send(markup)
}

const isAppLinkPath = (path: string): path is AppLink['path'] => Object.hasOwn(pages.appLinks, path)

/** Serves what browsers, mail providers and phone systems request. None of it is in the JSON API. */
export const createLinkRouter = (dependencies: Dependencies): Router => {
  const { links, logger } = dependencies
  const router = Router()

  router.get(`${APP_LINK_PREFIX}{:path}`, ({ params: { path = '' } }, response) => {
    if (!isAppLinkPath(path)) return sendPage(response, 404, renderAppLinkPage(links.settings))
    sendPage(response, 200, renderAppLinkPage(links.settings, path))
  })

  // Mail scanners follow links, so a GET only asks.
  router.get(UNSUBSCRIBE_PATH, async (request, response) => {
    const user = await findSubscriber(dependencies, request.query.token)
    if (!user) return sendPage(response, 404, renderMessagePage('invalidUnsubscribe'))
    sendPage(response, 200, renderUnsubscribePage())
  })

  // Both the page's form and a mail provider's one-click request (RFC 8058).
  router.post(UNSUBSCRIBE_PATH, async (request, response) => {
    const user = await findSubscriber(dependencies, request.query.token)
    if (!user) return sendPage(response, 404, renderMessagePage('invalidUnsubscribe'))
    await unsubscribeUser(dependencies, user.id)
    sendPage(response, 200, renderMessagePage('unsubscribed'))
  })

  const associations = {
    'apple-app-site-association': getIosAssociation(links.settings),
    'assetlinks.json': getAndroidAssociation(links.settings),
  }
  for (const [fileName, content] of Object.entries(associations)) {
    if (content)
      router.get(`/.well-known/${fileName}`, (_request, response) => response.json(content))
  }

  const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
    if (error instanceof URIError) return sendPage(response, 404, renderAppLinkPage(links.settings))
    logger.error('Link page failed', { error: describeError(error) })
    sendPage(response, 503, renderMessagePage('failure'))
  }
  return router.use(handleError)
}
