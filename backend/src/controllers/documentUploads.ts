import { randomUUID } from 'node:crypto'

import type { Request } from 'express'

import { MAX_DOCUMENT_COUNT } from '../config/limits.js'
import type { UserContext } from '../context.js'
import {
  countDocuments,
  findDocument,
  saveDocument,
  type DocumentRow,
} from '../models/documents.js'
import { selectVersions } from '../models/documentVersions.js'
import { assertWritePermitted } from '../rules/access.js'
import { getDocumentPermissions } from '../rules/documents.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import {
  uploadDocumentFieldsSchema,
  uploadVersionFieldsSchema,
  type DocumentDetail,
  type UploadDocumentFields,
} from '../schemas/documents.js'
import { createDocument, recordUpload } from '../services/documentChanges.js'
import { loadDocumentDetail } from '../services/documentRecords.js'
import { getNextVersion, saveVersion } from '../services/documentVersions.js'
import { receiveUpload, type Upload } from '../services/fileUpload.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

// Each upload is authorized twice: before the file streams, and again under the write lock.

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

  await createDocument(scope, id, upload.fields)
  await saveVersion(scope, id, 1, upload)
  await recordUpload(scope, id, upload.fields.requestId)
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
        await saveVersion(scope, id, version, upload)
        await recordUpload(scope, id, upload.fields.requestId)
      }
      return loadDocumentDetail(scope, id)
    }),
  )
}
