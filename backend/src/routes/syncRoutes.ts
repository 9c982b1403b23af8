import { getRecordSnapshot, listSettlementVersions } from '../controllers/sync.js'
import {
  recordParamsSchema,
  recordSnapshotSchema,
  settlementVersionPageSchema,
  settlementVersionQuerySchema,
} from '../schemas/sync.js'
import { defineRoute, type Route } from './defineRoute.js'

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/settlements/{id}/records/{refId}',
    operationId: 'getRecordSnapshot',
    summary: 'Get what a change to one task, stage, document or query affects',
    params: recordParamsSchema,
    response: recordSnapshotSchema,
    handle: (context, { params }) => getRecordSnapshot(context, params.id, params.refId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/settlement-versions',
    operationId: 'listSettlementVersions',
    summary: 'List the versions of those settlements in `ids` of which the caller is a member',
    query: settlementVersionQuerySchema,
    response: settlementVersionPageSchema,
    handle: (context, { query }) => listSettlementVersions(context, query.ids),
  }),
]
