import {
  createPropertyQuery,
  getPropertyQuery,
  listPropertyQueries,
  setPropertyQueryResolved,
} from '../controllers/propertyQueries.js'
import { createQueryMessage, listQueryMessages } from '../controllers/queryMessages.js'
import { idParamsSchema } from '../schemas/common.js'
import { sequencePageQuerySchema } from '../schemas/pagination.js'
import {
  createPropertyQuerySchema,
  createQueryMessageSchema,
  propertyQueryListQuerySchema,
  propertyQueryPageSchema,
  propertyQuerySchema,
  queryMessagePageSchema,
  queryMessageSchema,
  updatePropertyQuerySchema,
} from '../schemas/propertyQueries.js'
import { defineRoute, type Route } from './defineRoute.js'

export const propertyQueryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/queries',
    operationId: 'listPropertyQueries',
    summary: "List a settlement's queries, latest message first",
    query: propertyQueryListQuerySchema,
    response: propertyQueryPageSchema,
    handle: (context, { query }) => listPropertyQueries(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/queries',
    operationId: 'createPropertyQuery',
    summary: 'Open a query with its first message',
    body: createPropertyQuerySchema,
    response: propertyQuerySchema,
    status: 201,
    handle: (context, { body }) => createPropertyQuery(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/queries/{id}',
    operationId: 'getPropertyQuery',
    summary: 'Get a query',
    params: idParamsSchema,
    response: propertyQuerySchema,
    handle: (context, { params }) => getPropertyQuery(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/queries/{id}',
    operationId: 'setPropertyQueryResolved',
    summary: 'Resolve or reopen a query',
    params: idParamsSchema,
    body: updatePropertyQuerySchema,
    response: propertyQuerySchema,
    handle: (context, { params, body }) =>
      setPropertyQueryResolved(context, params.id, body.resolved),
  }),
  defineRoute({
    method: 'get',
    path: '/queries/{id}/messages',
    operationId: 'listQueryMessages',
    summary: 'List messages, newest first',
    params: idParamsSchema,
    query: sequencePageQuerySchema,
    response: queryMessagePageSchema,
    handle: (context, { params, query }) => listQueryMessages(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/queries/{id}/messages',
    operationId: 'createQueryMessage',
    summary: 'Reply to a query',
    params: idParamsSchema,
    body: createQueryMessageSchema,
    response: queryMessageSchema,
    status: 201,
    handle: (context, { params, body }) => createQueryMessage(context, params.id, body),
  }),
]
