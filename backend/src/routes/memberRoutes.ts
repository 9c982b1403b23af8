import {
  approveMember,
  removeMember,
  takeOverTasks,
  transferOwnership,
} from '../controllers/members.js'
import { idParamsSchema } from '../schemas/common.js'
import {
  departureQuerySchema,
  memberParamsSchema,
  settlementSchema,
  transferOwnershipSchema,
} from '../schemas/settlements.js'
import { defineRoute, type Route } from './defineRoute.js'

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/settlements/{id}/members/{userId}',
    operationId: 'removeMember',
    summary: "Revoke a member, or leave with the caller's own id",
    params: memberParamsSchema,
    query: departureQuerySchema,
    handle: (context, { params, query }) =>
      removeMember(context, params.id, { userId: params.userId, ...query }),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/members/{userId}/take-over',
    operationId: 'takeOverTasks',
    summary: 'Take over the open tasks that a member in the same role holds or set',
    params: memberParamsSchema,
    handle: (context, { params }) => takeOverTasks(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/members/{userId}/approve',
    operationId: 'approveMember',
    summary: 'As the Buyer, let a member see the personal documents from before they joined',
    params: memberParamsSchema,
    response: settlementSchema,
    handle: (context, { params }) => approveMember(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/transfer-ownership',
    operationId: 'transferOwnership',
    summary: 'Make another member the owner',
    params: idParamsSchema,
    body: transferOwnershipSchema,
    response: settlementSchema,
    handle: (context, { params, body }) => transferOwnership(context, params.id, body.userId),
  }),
]
