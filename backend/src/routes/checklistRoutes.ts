import { addChecklist, previewChecklist } from '../controllers/checklists.js'
import { deleteChecklist, listChecklists, saveChecklist } from '../controllers/savedChecklists.js'
import {
  addChecklistSchema,
  checklistListQuerySchema,
  checklistListSchema,
  checklistPreviewSchema,
  checklistResultSchema,
  previewChecklistSchema,
  saveChecklistSchema,
  savedChecklistSchema,
} from '../schemas/checklists.js'
import { idParamsSchema } from '../schemas/common.js'
import { defineRoute, type Route } from './defineRoute.js'

export const checklistRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/checklists',
    operationId: 'listChecklists',
    summary: "Get a role's starter checklist and the caller's saved checklists",
    query: checklistListQuerySchema,
    response: checklistListSchema,
    handle: (context, { query }) => listChecklists(context, query.role),
  }),
  defineRoute({
    method: 'post',
    path: '/me/checklists',
    operationId: 'saveChecklist',
    summary: 'Create or replace a saved checklist',
    body: saveChecklistSchema,
    response: savedChecklistSchema,
    handle: (context, { body }) => saveChecklist(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/checklists/{id}',
    operationId: 'deleteChecklist',
    summary: 'Delete a saved checklist',
    params: idParamsSchema,
    handle: (context, { params }) => deleteChecklist(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/checklist-preview',
    operationId: 'previewChecklist',
    summary: "Count a checklist's dates, and find the items that would be left out",
    params: idParamsSchema,
    body: previewChecklistSchema,
    response: checklistPreviewSchema,
    handle: (context, { params, body }) => previewChecklist(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/settlements/{id}/checklist',
    operationId: 'addChecklist',
    summary: "Add a checklist's tasks, document requests and stage dates",
    params: idParamsSchema,
    body: addChecklistSchema,
    response: checklistResultSchema,
    status: 201,
    handle: (context, { params, body }) => addChecklist(context, params.id, body),
  }),
]
