import {
  findDocument,
  insertDocument,
  saveDocument,
  type DocumentRow,
} from '../models/documents.js'
import {
  assertPermitted,
  assertWritePermitted,
  getMemberIds,
  toVisibleRoles,
} from '../rules/access.js'
import {
  applyDocumentEdit,
  assertSharingPermitted,
  DOCUMENT_TYPE_RULES,
  getDocumentPermissions,
  getVerifierIds,
  isPersonalUpload,
} from '../rules/documents.js'
import type { UpdateDocumentBody, UploadDocumentFields } from '../schemas/documents.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'
import { recordDocumentEvent } from './documentRecords.js'
import { completeLinkedRequests, linkRequest, syncUpdateRequestAccess } from './documentRequests.js'
import { changeRecordAccess } from './recordAccess.js'
import type { RecordEventInput } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'

/** Inserts the document's row. The caller then adds its first version. */
export const createDocument = async (
  scope: SettlementScope,
  id: string,
  {
    type,
    title,
    visibleRoles = DOCUMENT_TYPE_RULES[type].defaultVisibleRoles,
  }: UploadDocumentFields,
): Promise<void> => {
  const document = {
    id,
    settlementId: scope.settlement.id,
    type,
    title,
    uploaderId: scope.userId,
    uploaderRole: scope.role,
    visibleRoles: toVisibleRoles([...visibleRoles, scope.role]),
    isPersonal: isPersonalUpload(type, scope.role),
  }
  const addedRoles = visibleRoles.filter((role) => role !== scope.role)
  assertSharingPermitted(scope, document, addedRoles)

  const isInserted = await insertDocument(scope.transaction, document, scope.now)
  if (!isInserted) throw new ApiError('RECORD_UNAVAILABLE')
}

/** Notifies the verifiers and the Buyer of the newest version, and completes its requests. */
export const recordUpload = async (
  scope: SettlementScope,
  documentId: string,
  requestId: string | undefined,
): Promise<void> => {
  const document = requireRecord(await findDocument(scope.transaction, documentId))
  const { version } = document
  const buyerIds = getMemberIds(scope, ['Buyer'])

  await recordDocumentEvent(scope, document, {
    type: version === 1 ? 'DocumentUploaded' : 'DocumentVersionUploaded',
    subjectId: buyerIds[0],
    details: { version },
    notify: { kind: 'Approval', recipientIds: [...getVerifierIds(scope, document), ...buyerIds] },
  })
  if (requestId) await linkRequest(scope, document, requestId)
  await completeLinkedRequests(scope, document)
}

/** Like `saveDocument`, for a change of who can see the document. */
export const saveDocumentAccess = async (
  scope: SettlementScope,
  document: DocumentRow,
): Promise<void> => {
  const { transaction, now } = scope
  await transaction.bypassRowSecurity(() =>
    changeRecordAccess(scope, { kind: 'Document', id: document.id }, () =>
      saveDocument(transaction, document, now),
    ),
  )
  if (document.isReviewed) await syncUpdateRequestAccess(scope, document.id)
}

const listEditEvents = (
  scope: SettlementScope,
  before: DocumentRow,
  after: DocumentRow,
): RecordEventInput[] => {
  const addedRoles = after.visibleRoles.filter((role) => !before.visibleRoles.includes(role))
  const hasRemovedRole = before.visibleRoles.some((role) => !after.visibleRoles.includes(role))
  const events: RecordEventInput[] = []

  if (before.title !== after.title || hasRemovedRole) {
    events.push({ type: 'DocumentEdited' })
  }
  if (before.type !== after.type) {
    const notifiedRoles = [...DOCUMENT_TYPE_RULES[before.type].verifierRoles, ...addedRoles]
    const newVerifierRoles = DOCUMENT_TYPE_RULES[after.type].verifierRoles.filter(
      (role) => !notifiedRoles.includes(role),
    )
    const recipientIds = getMemberIds(scope, newVerifierRoles)
    events.push({ type: 'DocumentTypeChanged', notify: { kind: 'Approval', recipientIds } })
  }
  for (const role of addedRoles) {
    const recipientIds = getMemberIds(scope, after.isPersonal ? [role, 'Buyer'] : [role])
    events.push({
      type: 'DocumentShared',
      details: { role },
      notify: { kind: 'Approval', recipientIds },
    })
  }
  return events
}

/** Authorizes and saves an edit of the title, type or visibility, with an event for each change. */
export const changeDocument = async (
  scope: SettlementScope,
  document: DocumentRow,
  edit: UpdateDocumentBody,
): Promise<void> => {
  const { canEdit, canChangeType, canChangeVisibility } = getDocumentPermissions(scope, document)
  assertWritePermitted(scope, canChangeVisibility)

  const changedDocument = applyDocumentEdit(scope, document, edit)
  assertPermitted(canEdit || changedDocument.title === document.title)
  assertPermitted(canChangeType || changedDocument.type === document.type)

  const events = listEditEvents(scope, document, changedDocument)
  if (events.length === 0) return

  await saveDocumentAccess(scope, changedDocument)
  for (const event of events) {
    await recordDocumentEvent(scope, changedDocument, event)
  }
}
