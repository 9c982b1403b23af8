import type { NewDocument } from '../models/documents.js'
import { saveFulfillment, selectFulfilledTaskIds } from '../models/requestFulfillments.js'
import { findTask } from '../models/tasks.js'
import { hasActiveAssignee } from '../rules/tasks.js'
import { createInputError } from '../utils/ApiError.js'
import type { SettlementScope } from './settlementScope.js'
import { changeTask } from './taskChanges.js'

// A member may see a request but not its document, so a request's events never mention it.

/** Records that `document` was uploaded for the request `requestId`. */
export const linkRequest = async (
  { transaction }: SettlementScope,
  document: NewDocument,
  requestId: string,
): Promise<void> => {
  const request = await findTask(transaction, requestId)
  // A request deleted during the upload must not cost the user their file.
  if (!request) return

  if (request.settlementId !== document.settlementId || request.linkedDocType !== document.type) {
    throw createInputError({
      field: 'requestId',
      message: `must be a request for a ${document.type} in this settlement`,
    })
  }
  await transaction.bypassRowSecurity(() => saveFulfillment(transaction, request.id, document.id))
}

/** Completes or reopens the requests linked to the document, including those hidden from the actor. */
export const changeLinkedRequests = (
  scope: SettlementScope,
  documentId: string,
  changes: { done: boolean; dueAt?: Date },
): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    for (const requestId of await selectFulfilledTaskIds(scope.transaction, documentId)) {
      const request = await findTask(scope.transaction, requestId)
      if (request && hasActiveAssignee(scope, request)) {
        await changeTask(scope, request, changes)
      }
    }
  })
