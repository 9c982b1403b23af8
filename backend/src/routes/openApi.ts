import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { errorBodySchema } from '../schemas/errors.js'
import { liveMessageSchema } from '../schemas/liveMessages.js'
import type { Route } from './defineRoute.js'

const binarySchema = z.string().meta({ format: 'binary' })

const describeRequestBody = ({ body, multipartFields }: Route): ZodRequestBody | undefined => {
  if (multipartFields) {
    const schema = multipartFields.extend({ file: binarySchema })
    return { required: true, content: { 'multipart/form-data': { schema } } }
  }
  if (!body) return undefined

  const required = !body.safeParse(undefined).success
  return { required, content: { 'application/json': { schema: body } } }
}

const describeSuccess = (route: Route): RouteConfig['responses'] => {
  const { status = 200, isDownload } = route
  const schema = route.response ?? route.streamedResponse
  if (schema) {
    return { [status]: { description: 'Success', content: { 'application/json': { schema } } } }
  }
  if (isDownload) {
    return { 200: { description: 'The file', content: { '*/*': { schema: binarySchema } } } }
  }
  return { 204: { description: 'Success' } }
}

const describeRoute = (route: Route): RouteConfig => ({
  method: route.method,
  path: route.path,
  operationId: route.operationId,
  summary: route.summary,
  security: route.isPublic ? [] : [{ bearerAuth: [] }],
  request: {
    params: route.params,
    query: route.query,
    headers: route.headers,
    body: describeRequestBody(route),
  },
  responses: {
    ...describeSuccess(route),
    default: { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
  },
})

/** Builds the OpenAPI document from the schemas that validate `routes` at run time. */
export const createOpenApiDocument = (routes: Route[]): object => {
  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' })
  for (const route of routes) {
    registry.registerPath(describeRoute(route))
  }

  return new OpenApiGeneratorV31([...registry.definitions, liveMessageSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Keyday API', version: '1.1.0' },
  })
}
