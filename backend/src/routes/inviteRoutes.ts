import { joinSettlement, previewInvite } from '../controllers/inviteRedemption.js'
import { cancelInvite, createInvite, listInvites } from '../controllers/invites.js'
import { idempotencyHeadersSchema } from '../schemas/common.js'
import {
  createInviteSchema,
  inviteListQuerySchema,
  invitePageSchema,
  inviteParamsSchema,
  invitePreviewSchema,
  inviteSchema,
} from '../schemas/invites.js'
import { settlementSchema } from '../schemas/settlements.js'
import { defineRoute, type Route } from './defineRoute.js'

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    summary: 'List open invites, which only the owner can see',
    query: inviteListQuerySchema,
    response: invitePageSchema,
    handle: (context, { query }) => listInvites(context, query.settlementId),
  }),
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    summary: 'Create a single-use code for a role',
    body: createInviteSchema,
    response: inviteSchema,
    status: 201,
    handle: (context, { body }) => createInvite(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/{code}',
    operationId: 'previewInvite',
    summary: 'Show the property and role of a code',
    params: inviteParamsSchema,
    response: invitePreviewSchema,
    handle: (context, { params }) => previewInvite(context, params.code),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/{code}',
    operationId: 'cancelInvite',
    summary: 'Cancel an open invite',
    params: inviteParamsSchema,
    handle: (context, { params }) => cancelInvite(context, params.code),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/{code}/join',
    operationId: 'joinSettlement',
    summary: 'Redeem a code',
    params: inviteParamsSchema,
    headers: idempotencyHeadersSchema,
    response: settlementSchema,
    handle: (context, { params, headers }) =>
      joinSettlement(context, params.code, headers['idempotency-key']),
  }),
]
