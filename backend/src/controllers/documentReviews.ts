import { addDays } from 'date-fns'

import { REOPENED_REQUEST_DUE_DAYS } from '../config/durations.js'
import type { UserContext } from '../context.js'
import { insertReview } from '../models/documentReviews.js'
import { findDocument, saveDocument } from '../models/documents.js'
import { assertWritePermitted, getMemberIds } from '../rules/access.js'
import { getDocumentPermissions } from '../rules/documents.js'
import type { DocumentDetail, ReviewDocumentBody } from '../schemas/documents.js'
import { loadDocumentDetail, recordDocumentEvent } from '../services/documentRecords.js'
import { completeUpdateRequests, requestDocumentUpdate } from '../services/documentRequests.js'
import { writeSettlement } from '../services/settlementScope.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

export const reviewDocument = (
  context: UserContext,
  id: string,
  body: ReviewDocumentBody,
): Promise<DocumentDetail> =>
  writeSettlement(context, { kind: 'Document', id }, async (scope) => {
    const { transaction, userId, now } = scope
    const { version, status, dueAt = addDays(now, REOPENED_REQUEST_DUE_DAYS) } = body
    const comment = body.comment || null

    const document = requireRecord(await findDocument(transaction, id))
    assertWritePermitted(scope, getDocumentPermissions(scope, document).canReview)
    if (version !== document.version) {
      throw new ApiError('DOCUMENT_VERSION_OUTDATED', { values: { version: document.version } })
    }
    if (body.expectedStatus && ![body.expectedStatus, status].includes(document.status)) {
      throw new ApiError('EDIT_CONFLICT')
    }
    const isRepeated = status === document.status && comment === document.reviewComment
    if (isRepeated) {
      // A retry after a lost response may carry a corrected due time.
      if (status === 'RequiresUpdate' && body.dueAt)
        await requestDocumentUpdate(scope, document, dueAt)
      return loadDocumentDetail(scope, id)
    }

    const review = { documentId: id, version, reviewerId: userId, status, comment, createdAt: now }
    await insertReview(transaction, review)
    await saveDocument(transaction, { ...document, status, reviewComment: comment }, now)

    const assigneeIds =
      status === 'RequiresUpdate' ? await requestDocumentUpdate(scope, document, dueAt) : []
    if (status === 'Verified' && document.status === 'RequiresUpdate') {
      await completeUpdateRequests(scope, id)
    }

    const uploaderIds = [document.uploaderId, document.versionUploaderId]
    await recordDocumentEvent(scope, document, {
      type: status === 'Verified' ? 'DocumentVerified' : 'DocumentUpdateRequired',
      details: { version, note: comment },
      notify: {
        kind: 'Approval',
        recipientIds: [...uploaderIds, ...assigneeIds, ...getMemberIds(scope, ['Buyer'])],
      },
    })
    return loadDocumentDetail(scope, id)
  })
