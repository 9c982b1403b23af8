import { listConsents } from '../controllers/account.js'
import { deleteAccount, previewAccountDeletion } from '../controllers/accountDeletion.js'
import { exportUserData } from '../controllers/dataExport.js'
import {
  consentPageSchema,
  dataExportSchema,
  deleteAccountSchema,
  deletionPreviewSchema,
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
    method: 'get',
    path: '/me/export',
    operationId: 'exportUserData',
    summary: "Export the caller's data",
    response: dataExportSchema,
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
    handle: (context, { body }) => deleteAccount(context, body.password),
  }),
]
