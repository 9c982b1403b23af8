import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'winston'

import { MAX_JSON_BYTES } from '../config/limits.js'
import { errorBodySchema } from '../schemas/errors.js'
import { ApiError, createInputError } from '../utils/ApiError.js'
import { describeError } from '../utils/logger.js'

/** Express and its body parser mark a client's fault with a 4xx `status`. */
type HttpError = Error & { status?: number }

const toApiError = (error: HttpError): ApiError => {
  if (error instanceof ApiError) return error
  if (error.status === 413) {
    return new ApiError('BODY_TOO_LARGE', { values: { limit: MAX_JSON_BYTES / 1024 } })
  }
  if (error.status && error.status < 500) {
    return error.name === 'URIError'
      ? createInputError({ field: 'path', message: 'must be valid percent-encoded UTF-8' })
      : createInputError({ field: 'body', message: 'must be a JSON object in UTF-8' })
  }
  return new ApiError('INTERNAL_ERROR')
}

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: HttpError, request, response, _next) => {
    const apiError = toApiError(error)
    if (apiError.status >= 500) {
      // The route's pattern, because a URL can hold an invite code or a searched address.
      const route = `${request.method} ${request.route?.path}`
      logger.error('Request failed', { route, error: describeError(error) })
    }

    if (response.headersSent) {
      response.destroy()
    } else {
      response.status(apiError.status).json(errorBodySchema.parse(apiError.body))
    }
  }
