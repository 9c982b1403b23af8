import { selectReviews } from '../models/documentReviews.js'
import { findDocument, type DocumentRow } from '../models/documents.js'
import { selectVersions } from '../models/documentVersions.js'
import { presentDocumentDetail } from '../presenters/documents.js'
import type { DocumentDetail } from '../schemas/documents.js'
import { requireRecord } from '../utils/ApiError.js'
import { recordEvent, type RecordEventInput } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'

export const loadDocumentDetail = async (
  scope: SettlementScope,
  documentId: string,
): Promise<DocumentDetail> => {
  const [document, versions, reviews] = await Promise.all([
    findDocument(scope.transaction, documentId),
    selectVersions(scope.transaction, documentId),
    selectReviews(scope.transaction, documentId),
  ])
  return presentDocumentDetail(scope, requireRecord(document), versions, reviews)
}

export const recordDocumentEvent = (
  scope: SettlementScope,
  document: Pick<DocumentRow, 'id' | 'title' | 'type'>,
  event: RecordEventInput,
): Promise<void> =>
  recordEvent(scope, {
    ...event,
    refKind: 'Document',
    refId: document.id,
    details: { ...event.details, title: document.title, documentType: document.type },
  })
