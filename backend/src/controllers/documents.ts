import type { UserContext } from '../context.js'
import {
  findDocument,
  markDocumentDeleted,
  saveDocument,
  selectDocuments,
} from '../models/documents.js'
import { publishLiveMessage } from '../models/events.js'
import { presentDocument } from '../presenters/documents.js'
import { assertWritePermitted, getMemberIds, toVisibleRoles } from '../rules/access.js'
import {
  DOCUMENT_TYPE_RULES,
  getDocumentPermissions,
  isAwaitingReview,
} from '../rules/documents.js'
import type { Role } from '../schemas/common.js'
import {
  documentTypeSchema,
  type Document,
  type DocumentDetail,
  type DocumentListQuery,
  type DocumentTypeRule,
  type UpdateDocumentBody,
} from '../schemas/documents.js'
import { createPage, createSinglePage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import { loadDocumentDetail, recordDocumentEvent } from '../services/documentRecords.js'
import { changeLinkedRequests } from '../services/documentRequests.js'
import { removeUnreferencedFile } from '../services/fileRemoval.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { requireRecord } from '../utils/ApiError.js'

/** Makes the apps of `excludedRoles` drop the document that they could see until now. */
const publishAccessLoss = (
  scope: SettlementScope,
  documentId: string,
  excludedRoles: Role[],
): Promise<void> =>
  publishLiveMessage(scope.transaction, getMemberIds(scope, excludedRoles), {
    type: 'RecordChanged',
    settlementId: scope.settlement.id,
    refKind: 'Document',
    refId: documentId,
  })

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
    assertWritePermitted(scope, getDocumentPermissions(scope, document).canEdit)

    const { title = document.title, visibleRoles: chosenRoles = document.visibleRoles } = body
    const visibleRoles = toVisibleRoles([...chosenRoles, document.uploaderRole, scope.role])

    if (title !== document.title || visibleRoles.join() !== document.visibleRoles.join()) {
      const changedDocument = { ...document, title, visibleRoles }
      const excludedRoles = document.visibleRoles.filter((role) => !visibleRoles.includes(role))
      await saveDocument(scope.transaction, changedDocument, scope.now)
      await recordDocumentEvent(scope, changedDocument, { type: 'DocumentEdited' })
      await publishAccessLoss(scope, id, excludedRoles)
    }
    return loadDocumentDetail(scope, id)
  })

export const deleteDocument = async (context: UserContext, id: string): Promise<void> => {
  const files = await writeSettlement(context, { kind: 'Document', id }, async (scope) => {
    const document = await findDocument(scope.transaction, id)
    // The scope exists, so a missing document is one that is already deleted.
    if (!document) return []

    assertWritePermitted(scope, getDocumentPermissions(scope, document).canDelete)
    await recordDocumentEvent(scope, document, { type: 'DocumentDeleted' })
    if (isAwaitingReview(scope, document)) await changeLinkedRequests(scope, id, { done: false })
    return markDocumentDeleted(scope.transaction, id, scope.now)
  })

  for (const { storagePath } of files) {
    await removeUnreferencedFile(context, storagePath)
  }
}
