import { updateStage } from '../controllers/stages.js'
import { idParamsSchema, idempotencyHeadersSchema } from '../schemas/common.js'
import { stageSchema, updateStageSchema } from '../schemas/stages.js'
import { defineRoute, type Route } from './defineRoute.js'

export const stageRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/stages/{id}',
    operationId: 'updateStage',
    summary: "Change a stage's status, due date or note",
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: updateStageSchema,
    response: stageSchema,
    handle: (context, { params, headers, body }) =>
      updateStage(context, params.id, body, headers['idempotency-key']),
  }),
]
