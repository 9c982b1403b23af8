import { randomUUID } from 'node:crypto'

import type { DocumentRow } from '../models/documents.js'
import {
  restrictTaskToDocument,
  saveFulfillment,
  selectFulfilledTaskIds,
  selectUpdateRequestIds,
} from '../models/requestFulfillments.js'
import { findTask, insertTask, type TaskRow } from '../models/tasks.js'
import { getMemberIds, requireMember, toVisibleRoles } from '../rules/access.js'
import { chooseUpdaterId, getUpdaterIds } from '../rules/documents.js'
import { getTaskViewerIds } from '../rules/tasks.js'
import { createInputError, requireRecord } from '../utils/ApiError.js'
import { changeRecordAccess } from './recordAccess.js'
import type { SettlementScope } from './settlementScope.js'
import { changeTask, recordTaskEvent } from './taskChanges.js'

// A member may see a request but not its document, so a request's events never mention it. The
// actor may see the document but not its requests, so these steps bypass row-level security.

/** The requests linked to the document, except those whose assignee can no longer see them. */
const loadLinkedRequests = async (
  scope: SettlementScope,
  documentId: string,
): Promise<TaskRow[]> => {
  const requests: TaskRow[] = []
  for (const id of await selectFulfilledTaskIds(scope.transaction, documentId)) {
    const request = await findTask(scope.transaction, id)
    if (request && getTaskViewerIds(scope, request).includes(request.assigneeId)) {
      requests.push(request)
    }
  }
  return requests
}

/** Records that `document` was uploaded for the request `requestId`. */
export const linkRequest = async (
  { transaction }: SettlementScope,
  document: DocumentRow,
  requestId: string,
): Promise<void> => {
  const request = await findTask(transaction, requestId)
  // A request deleted during the upload must not cost the user their file.
  if (!request || request.documentId === document.id) return

  if (request.settlementId !== document.settlementId || request.linkedDocType !== document.type) {
    throw createInputError({
      field: 'requestId',
      message: `must be a request for a ${document.type} in this settlement`,
    })
  }
  await transaction.bypassRowSecurity(() => saveFulfillment(transaction, request.id, document.id))
}

/** After an upload. A requester who cannot see the document is told that it was not shared. */
export const completeLinkedRequests = (
  scope: SettlementScope,
  document: DocumentRow,
): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    const excludedIds = getMemberIds(scope).filter((id) => !document.viewerIds.includes(id))
    for (const request of await loadLinkedRequests(scope, document.id)) {
      const isUnshared = excludedIds.includes(request.creatorId)
      await changeTask(scope, request, { done: true }, { isUnshared })
    }
  })

/** After an upload is removed. With `uploadedAt`, only the requests that this upload completed. */
export const reopenLinkedRequests = (
  scope: SettlementScope,
  documentId: string,
  uploadedAt?: Date,
): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    for (const request of await loadLinkedRequests(scope, documentId)) {
      const isSelected = !uploadedAt || request.doneAt?.getTime() === uploadedAt.getTime()
      if (isSelected) await changeTask(scope, request, { done: false })
    }
  })

const createUpdateRequest = async (
  scope: SettlementScope,
  document: DocumentRow,
  dueAt: Date,
): Promise<TaskRow> => {
  const { transaction } = scope
  const assignee = requireMember(scope, chooseUpdaterId(scope, document))
  const request = requireRecord(
    await insertTask(transaction, {
      id: randomUUID(),
      settlementId: document.settlementId,
      title: document.title,
      description: null,
      kind: 'DocumentRequest',
      isPrivate: true,
      assigneeId: assignee.userId,
      vacantRole: null,
      creatorId: scope.userId,
      dueAt,
      location: null,
      linkedDocType: document.type,
      visibleRoles: toVisibleRoles([scope.role, assignee.role]),
      createdAt: scope.now,
    }),
  )
  await saveFulfillment(transaction, request.id, document.id)
  await restrictTaskToDocument(transaction, request.id, document.id)
  await recordTaskEvent(scope, request, { type: 'DocumentRequested' })
  return request
}

/**
 * Reopens each linked request that only viewers of the document can see and whose assignee may
 * upload a version. If there is none, creates one. Returns the ids of the assignees.
 */
export const requestDocumentUpdate = (
  scope: SettlementScope,
  document: DocumentRow,
  dueAt: Date,
): Promise<string[]> =>
  scope.transaction.bypassRowSecurity(async () => {
    const updaterIds = getUpdaterIds(scope, document)
    const requests = (await loadLinkedRequests(scope, document.id)).filter(
      (request) =>
        updaterIds.includes(request.assigneeId) &&
        getTaskViewerIds(scope, request).every((id) => document.viewerIds.includes(id)),
    )
    if (requests.length === 0) {
      const { assigneeId } = await createUpdateRequest(scope, document, dueAt)
      return [assigneeId]
    }

    for (const request of requests) {
      await restrictTaskToDocument(scope.transaction, request.id, document.id)
      await changeTask(scope, request, { done: false, dueAt })
    }
    return requests.map(({ assigneeId }) => assigneeId)
  })

/** After a verifier accepts the version for which an update was requested. */
export const completeUpdateRequests = (scope: SettlementScope, documentId: string): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    for (const id of await selectUpdateRequestIds(scope.transaction, documentId)) {
      const request = await findTask(scope.transaction, id)
      if (request) await changeTask(scope, request, { done: true })
    }
  })

/** Applies a change of the document's visibility to its update requests. */
export const syncUpdateRequestAccess = (
  scope: SettlementScope,
  documentId: string,
): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    for (const id of await selectUpdateRequestIds(scope.transaction, documentId)) {
      await changeRecordAccess(scope, { kind: 'Task', id }, () =>
        restrictTaskToDocument(scope.transaction, id, documentId),
      )
    }
  })
