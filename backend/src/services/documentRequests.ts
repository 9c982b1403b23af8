import { syncDeadlineAlerts } from '../models/deadlineAlerts.js'
import type { NewDocument } from '../models/documents.js'
import { saveFulfillment, selectFulfilledTaskIds } from '../models/requestFulfillments.js'
import { findTask } from '../models/tasks.js'
import { hasActiveAssignee } from '../rules/tasks.js'
import { createInputError } from '../utils/ApiError.js'
import type { SettlementScope } from './settlementScope.js'
import { changeTask } from './taskChanges.js'

// A member may see a request but not its document, so a request's events never mention it.

const fulfillRequest = async (
  scope: SettlementScope,
  document: NewDocument,
  requestId: string,
): Promise<void> => {
  const { transaction } = scope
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
  await changeTask(scope, request, { done: true })
  await syncDeadlineAlerts(transaction, request.settlementId)
}

/** Completes `requestId`, and any request that a review of `document` reopened. */
export const fulfillRequests = async (
  scope: SettlementScope,
  document: NewDocument,
  requestId: string | undefined,
): Promise<void> => {
  const { transaction } = scope
  const requestIds = new Set(
    await transaction.bypassRowSecurity(() => selectFulfilledTaskIds(transaction, document.id)),
  )
  if (requestId) requestIds.add(requestId)

  for (const id of requestIds) {
    await fulfillRequest(scope, document, id)
  }
}

/** Reopens the requests that the document completed, including those hidden from the reviewer. */
export const reopenRequests = (
  scope: SettlementScope,
  documentId: string,
  dueAt: Date,
): Promise<void> =>
  scope.transaction.bypassRowSecurity(async () => {
    for (const requestId of await selectFulfilledTaskIds(scope.transaction, documentId)) {
      const request = await findTask(scope.transaction, requestId)
      if (request?.done && hasActiveAssignee(scope, request)) {
        await changeTask(scope, request, { done: false, dueAt })
        await syncDeadlineAlerts(scope.transaction, request.settlementId)
      }
    }
  })
