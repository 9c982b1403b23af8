import { previewReschedule, rescheduleSettlement } from '../controllers/reschedule.js'
import {
  cancelSettlement,
  createSettlement,
  getSettlement,
  listSettlements,
  reactivateSettlement,
  updateSettlement,
} from '../controllers/settlements.js'
import { idParamsSchema } from '../schemas/common.js'
import {
  reschedulePreviewQuerySchema,
  reschedulePreviewSchema,
  rescheduleSchema,
} from '../schemas/reschedule.js'
import {
  cancelSettlementSchema,
  createSettlementSchema,
  settlementListQuerySchema,
  settlementPageSchema,
  settlementSchema,
  updateSettlementSchema,
} from '../schemas/settlements.js'
import { defineRoute, type Route } from './defineRoute.js'

export const settlementRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/settlements',
    operationId: 'listSettlements',
    summary: "List the caller's settlements",
    query: settlementListQuerySchema,
    response: settlementPageSchema,
    handle: (context, { query }) => listSettlements(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements',
    operationId: 'createSettlement',
    summary: 'Create a settlement with nine Pending stages',
    body: createSettlementSchema,
    response: settlementSchema,
    status: 201,
    handle: (context, { body }) => createSettlement(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/settlements/{id}',
    operationId: 'getSettlement',
    summary: 'Get a settlement with its stages and members',
    params: idParamsSchema,
    response: settlementSchema,
    handle: (context, { params }) => getSettlement(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/settlements/{id}',
    operationId: 'updateSettlement',
    summary: 'Change the property details, or correct the day on which it settled',
    params: idParamsSchema,
    body: updateSettlementSchema,
    response: settlementSchema,
    handle: (context, { params, body }) => updateSettlement(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/cancel',
    operationId: 'cancelSettlement',
    summary: 'Make a settlement read-only and stop its alerts',
    params: idParamsSchema,
    body: cancelSettlementSchema,
    response: settlementSchema,
    handle: (context, { params, body }) => cancelSettlement(context, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/reactivate',
    operationId: 'reactivateSettlement',
    summary: 'Make a Cancelled settlement Active',
    params: idParamsSchema,
    response: settlementSchema,
    handle: (context, { params }) => reactivateSettlement(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/settlements/{id}/reschedule-preview',
    operationId: 'previewReschedule',
    summary: 'List open deadlines with their dates after a move',
    params: idParamsSchema,
    query: reschedulePreviewQuerySchema,
    response: reschedulePreviewSchema,
    handle: (context, { params, query }) => previewReschedule(context, params.id, query.targetDate),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/reschedule',
    operationId: 'rescheduleSettlement',
    summary: 'Move the settlement date and chosen deadlines',
    params: idParamsSchema,
    body: rescheduleSchema,
    response: settlementSchema,
    handle: (context, { params, body }) => rescheduleSettlement(context, params.id, body),
  }),
]
