import { selectReviews } from '../models/documentReviews.js'
import {
  findDocument,
  markDocumentDeleted,
  saveDocument,
  type DocumentRow,
} from '../models/documents.js'
import { deleteVersion, selectVersions } from '../models/documentVersions.js'
import { getMemberIds } from '../rules/access.js'
import { getVerifierIds, isAwaitingReview } from '../rules/documents.js'
import { recordDocumentEvent } from './documentRecords.js'
import { reopenLinkedRequests } from './documentRequests.js'
import type { SettlementScope } from './settlementScope.js'

/** Deletes the document with every version, and returns the files to remove after the commit. */
export const removeDocument = async (
  scope: SettlementScope,
  document: DocumentRow,
  recipientIds: string[],
): Promise<{ storagePath: string }[]> => {
  await recordDocumentEvent(scope, document, {
    type: 'DocumentDeleted',
    notify: { kind: 'Approval', recipientIds },
  })
  if (isAwaitingReview(scope, document)) await reopenLinkedRequests(scope, document.id)
  return markDocumentDeleted(scope.transaction, document.id, scope.now)
}

/** Makes `version` the newest again, with the status of its last review. */
export const restoreVersion = async (
  { transaction, now }: SettlementScope,
  document: DocumentRow,
  version: number,
): Promise<void> => {
  const reviews = await selectReviews(transaction, document.id)
  const review = reviews.find((row) => row.version === version)
  const status = review?.status ?? 'UnderReview'
  const reviewComment = review?.comment ?? null
  await saveDocument(transaction, { ...document, version, status, reviewComment }, now)
}

/**
 * For a user who is leaving or has left: deletes the versions that they uploaded and keeps those
 * of others. The Buyer and the verifiers are told. `scope` must bypass row-level security.
 */
export const removeOwnVersions = async (
  scope: SettlementScope,
  documentId: string,
): Promise<void> => {
  const { transaction, userId } = scope
  const [document, versions] = await Promise.all([
    findDocument(transaction, documentId),
    selectVersions(transaction, documentId),
  ])
  if (!document) return

  const recipientIds = [...getMemberIds(scope, ['Buyer']), ...getVerifierIds(scope, document)]
  const newestRetained = versions.find(({ uploaderId }) => uploaderId !== userId)
  if (!newestRetained) {
    await removeDocument(scope, document, recipientIds)
    return
  }

  for (const { version, createdAt } of versions.filter(({ uploaderId }) => uploaderId === userId)) {
    await deleteVersion(transaction, documentId, version)
    await recordDocumentEvent(scope, document, {
      type: 'DocumentVersionDeleted',
      details: { version },
      notify: { kind: 'Approval', recipientIds },
    })
    if (version > newestRetained.version) await reopenLinkedRequests(scope, documentId, createdAt)
  }
  if (newestRetained.version !== document.version) {
    await restoreVersion(scope, document, newestRetained.version)
  }
}
