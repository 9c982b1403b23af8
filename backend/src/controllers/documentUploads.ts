import { randomUUID } from 'node:crypto'

import type { Request } from 'express'

import { MAX_DOCUMENT_COUNT } from '../config/limits.js'
import type { UserContext } from '../context.js'
import {
  countDocuments,
  findDocument,
  insertDocument,
  saveDocument,
  type DocumentRow,
  type NewDocument,
} from '../models/documents.js'
import { selectVersions } from '../models/documentVersions.js'
import { assertWritePermitted, toVisibleRoles } from '../rules/access.js'
import { DOCUMENT_TYPE_RULES, getDocumentPermissions, getVerifierIds } from '../rules/documents.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import {
  uploadDocumentFieldsSchema,
  uploadVersionFieldsSchema,
  type DocumentDetail,
  type UploadDocumentFields,
  type UploadVersionFields,
} from '../schemas/documents.js'
import { loadDocumentDetail, recordDocumentEvent } from '../services/documentRecords.js'
import { changeLinkedRequests, linkRequest } from '../services/documentRequests.js'
import { getNextVersion, saveVersion } from '../services/documentVersions.js'
import { receiveUpload, type Upload } from '../services/fileUpload.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

// Each upload is authorized twice: before the file streams, and again under the write lock.

const addVersion = async (
  scope: SettlementScope,
  document: NewDocument,
  version: number,
  { fields, file }: Upload<UploadVersionFields>,
): Promise<void> => {
  await saveVersion(scope, document.id, version, { fields, file })
  await recordDocumentEvent(scope, document, {
    type: version === 1 ? 'DocumentUploaded' : 'DocumentVersionUploaded',
    details: { version },
    notify: { kind: 'Approval', recipientIds: getVerifierIds(scope, document) },
  })
  if (fields.requestId) await linkRequest(scope, document, fields.requestId)
  await changeLinkedRequests(scope, document.id, { done: true })
}

const authorizeUpload = async (scope: SettlementScope): Promise<void> =>
  assertWritePermitted(scope, getSettlementPermissions(scope).canUploadDocument)

const addDocument = async (
  scope: SettlementScope,
  id: string,
  upload: Upload<UploadDocumentFields>,
): Promise<void> => {
  const settlementId = scope.settlement.id
  // Counts the documents that the user can see, so that the refusal reveals no hidden one.
  if ((await countDocuments(scope.transaction, settlementId)) >= MAX_DOCUMENT_COUNT) {
    throw new ApiError('DOCUMENT_LIMIT_REACHED', { values: { limit: MAX_DOCUMENT_COUNT } })
  }

  const {
    type,
    title,
    visibleRoles = DOCUMENT_TYPE_RULES[type].defaultVisibleRoles,
  } = upload.fields
  const document = {
    id,
    settlementId,
    type,
    title,
    uploaderId: scope.userId,
    uploaderRole: scope.role,
    visibleRoles: toVisibleRoles([...visibleRoles, scope.role]),
  }
  const isInserted = await insertDocument(scope.transaction, document, scope.now)
  if (!isInserted) throw new ApiError('RECORD_UNAVAILABLE')
  await addVersion(scope, document, 1, upload)
}

export const uploadDocument = async (
  context: UserContext,
  settlementId: string,
  request: Request,
): Promise<DocumentDetail> => {
  const ref = { kind: 'Settlement', id: settlementId } as const
  await readSettlement(context, ref, authorizeUpload)

  return receiveUpload(context, request, uploadDocumentFieldsSchema, (upload) =>
    writeSettlement(context, ref, async (scope) => {
      await authorizeUpload(scope)
      const id = upload.fields.id ?? randomUUID()
      const isRepeated = (await findDocument(scope.transaction, id))?.settlementId === settlementId

      if (!isRepeated) await addDocument(scope, id, upload)
      return loadDocumentDetail(scope, id)
    }),
  )
}

const authorizeNewVersion = async (scope: SettlementScope, id: string): Promise<DocumentRow> => {
  const document = requireRecord(await findDocument(scope.transaction, id))
  assertWritePermitted(scope, getDocumentPermissions(scope, document).canUploadVersion)
  return document
}

export const uploadDocumentVersion = async (
  context: UserContext,
  id: string,
  request: Request,
): Promise<DocumentDetail> => {
  const ref = { kind: 'Document', id } as const
  await readSettlement(context, ref, (scope) => authorizeNewVersion(scope, id))

  return receiveUpload(context, request, uploadVersionFieldsSchema, (upload) =>
    writeSettlement(context, ref, async (scope) => {
      const document = await authorizeNewVersion(scope, id)
      const versions = await selectVersions(scope.transaction, id)
      const isRepeated = versions.some(({ uploadId }) => uploadId === upload.fields.id)

      if (!isRepeated) {
        const version = await getNextVersion(scope, document)
        const changes = { version, status: 'UnderReview', reviewComment: null } as const
        await saveDocument(scope.transaction, { ...document, ...changes }, scope.now)
        await addVersion(scope, document, version, upload)
      }
      return loadDocumentDetail(scope, id)
    }),
  )
}
