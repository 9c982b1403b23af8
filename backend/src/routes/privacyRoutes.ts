import { acceptLegalTexts, listConsents } from '../controllers/account.js'
import { deleteAccount, previewAccountDeletion } from '../controllers/accountDeletion.js'
import { exportUserData, sendExport } from '../controllers/dataExport.js'
import { dataExportSchema } from '../schemas/dataExport.js'
import { deleteFormerUpload, listFormerUploads } from '../controllers/formerUploads.js'
import { userSchema } from '../schemas/account.js'
import { idParamsSchema } from '../schemas/common.js'
import { timePageQuerySchema } from '../schemas/pagination.js'
import {
  acceptLegalTextsSchema,
  consentPageSchema,
  deleteAccountSchema,
  deletionPreviewSchema,
  formerUploadPageSchema,
} from '../schemas/privacy.js'
import { defineRoute, type Route } from './defineRoute.js'

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/consents',
    operationId: 'listConsents',
    summary: 'List consents, newest first',
    response: consentPageSchema,
    handle: listConsents,
  }),
  defineRoute({
    method: 'post',
    path: '/me/consents',
    operationId: 'acceptLegalTexts',
    summary: 'Accept a version of the terms and privacy notice',
    body: acceptLegalTextsSchema,
    response: userSchema,
    handle: (context, { body }) => acceptLegalTexts(context, body.legalVersion),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportUserData',
    summary: "Export the caller's data",
    streamedResponse: dataExportSchema,
    sendFile: sendExport,
    handle: exportUserData,
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-preview',
    operationId: 'previewAccountDeletion',
    summary: 'Show what deletion does to each settlement',
    response: deletionPreviewSchema,
    handle: previewAccountDeletion,
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account',
    body: deleteAccountSchema,
    handle: (context, { body }) => deleteAccount(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/former-uploads',
    operationId: 'listFormerUploads',
    summary: "List the caller's uploads in settlements that they left or were removed from",
    query: timePageQuerySchema,
    response: formerUploadPageSchema,
    handle: (context, { query }) => listFormerUploads(context, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/former-uploads/{id}',
    operationId: 'deleteFormerUpload',
    summary: 'Delete the versions of a document that the caller uploaded',
    params: idParamsSchema,
    handle: (context, { params }) => deleteFormerUpload(context, params.id),
  }),
]
