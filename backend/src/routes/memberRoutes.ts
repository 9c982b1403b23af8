import { approveMember, removeMember, transferOwnership } from '../controllers/members.js'
import { idParamsSchema } from '../schemas/common.js'
import {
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
    handle: (context, { params }) => removeMember(context, params.id, params.userId),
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
