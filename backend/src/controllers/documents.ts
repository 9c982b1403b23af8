import type { UserContext } from '../context.js'
import { findDocument, selectDocuments } from '../models/documents.js'
import { presentDocument } from '../presenters/documents.js'
import { assertPermitted } from '../rules/access.js'
import { DOCUMENT_TYPE_RULES, getDocumentPermissions, getVerifierIds } from '../rules/documents.js'
import {
  documentTypeSchema,
  type Document,
  type DocumentDetail,
  type DocumentListQuery,
  type DocumentTypeRule,
  type UpdateDocumentBody,
} from '../schemas/documents.js'
import { createPage, createSinglePage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import { changeDocument } from '../services/documentChanges.js'
import { loadDocumentDetail } from '../services/documentRecords.js'
import { removeDocument } from '../services/documentRemoval.js'
import { removeUnreferencedFile } from '../services/fileRemoval.js'
import { readSettlement, writeSettlement } from '../services/settlementScope.js'
import { requireRecord } from '../utils/ApiError.js'

export const listDocumentTypes = async (): Promise<Page<DocumentTypeRule>> =>
  createSinglePage(
    documentTypeSchema.options.map((type) => ({ type, ...DOCUMENT_TYPE_RULES[type] })),
  )

export const listDocuments = (
  context: UserContext,
  query: DocumentListQuery,
): Promise<Page<Document>> =>
  readSettlement(context, { kind: 'Settlement', id: query.settlementId }, async (scope) =>
    createPage(
      await selectDocuments(scope.transaction, query),
      query.limit,
      ({ createdAt, id }) => encodeTimeCursor(createdAt, id),
      (document) => presentDocument(scope, document),
    ),
  )

export const getDocument = (context: UserContext, id: string): Promise<DocumentDetail> =>
  readSettlement(context, { kind: 'Document', id }, (scope) => loadDocumentDetail(scope, id))

export const updateDocument = (
  context: UserContext,
  id: string,
  body: UpdateDocumentBody,
): Promise<DocumentDetail> =>
  writeSettlement(context, { kind: 'Document', id }, async (scope) => {
    const document = requireRecord(await findDocument(scope.transaction, id))
    await changeDocument(scope, document, body)
    return loadDocumentDetail(scope, id)
  })

export const deleteDocument = async (context: UserContext, id: string): Promise<void> => {
  const files = await writeSettlement(context, { kind: 'Document', id }, async (scope) => {
    const document = await findDocument(scope.transaction, id)
    // The scope exists, so a missing document is one that is already deleted.
    if (!document) return []

    assertPermitted(getDocumentPermissions(scope, document).canDelete)
    const recipientIds = document.isReviewed ? getVerifierIds(scope, document) : []
    return removeDocument(scope, document, recipientIds)
  })

  for (const { storagePath } of files) {
    await removeUnreferencedFile(context, storagePath)
  }
}
