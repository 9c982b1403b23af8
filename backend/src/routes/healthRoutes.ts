import { checkHealth, checkJobHealth } from '../controllers/health.js'
import { healthSchema } from '../schemas/common.js'
import { definePublicRoute, type Route } from './defineRoute.js'

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Check that the server reaches its database',
    response: healthSchema,
    handle: checkHealth,
  }),
  definePublicRoute({
    method: 'get',
    path: '/health/jobs',
    operationId: 'checkJobHealth',
    summary: 'Check that alerts and mail are on time, and that files can be stored',
    response: healthSchema,
    handle: checkJobHealth,
  }),
]
