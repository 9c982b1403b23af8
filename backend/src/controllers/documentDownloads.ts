import type { Response } from 'express'

import type { UserContext } from '../context.js'
import { findDocument } from '../models/documents.js'
import { selectVersions, type VersionRow } from '../models/documentVersions.js'
import { selectVersionAccesses } from '../models/versionEvents.js'
import type { DownloadQuery, FileInfo, FileQuery } from '../schemas/documentFiles.js'
import { recordDocumentEvent } from '../services/documentRecords.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { correctExtension } from '../storage/fileName.js'
import type { PlaintextWriter } from '../storage/fileStore.js'
import { requireRecord } from '../utils/ApiError.js'
import { describeError } from '../utils/logger.js'

interface Download {
  file: VersionRow
  writePlaintext: PlaintextWriter
}

/** Authorizes, then verifies the stored file with no transaction open. */
const openVersion = async (
  context: UserContext,
  id: string,
  { version }: FileQuery,
): Promise<Download> => {
  const files = await readSettlement(context, { kind: 'Document', id }, ({ transaction }) =>
    selectVersions(transaction, id),
  )
  const file = requireRecord(version ? files.find((row) => row.version === version) : files[0])

  const writePlaintext = await context.fileStore.openFile(file).catch((error: unknown) => {
    context.logger.error('Stored file is unreadable', {
      storagePath: file.storagePath,
      documentId: id,
      version: file.version,
      error: describeError(error),
    })
    throw error
  })
  const fileName = correctExtension(file.fileName, file.mimeType)
  return { file: { ...file, fileName }, writePlaintext }
}

const hasViewed = async (scope: SettlementScope, file: VersionRow): Promise<boolean> =>
  (await selectVersionAccesses(scope.transaction, file.documentId)).some(
    ({ type, actorId, version }) =>
      type === 'DocumentViewed' && actorId === scope.userId && version === file.version,
  )

export const getFileInfo = async (
  context: UserContext,
  id: string,
  query: FileQuery,
): Promise<FileInfo> => {
  const { fileName, sizeBytes, mimeType } = (await openVersion(context, id, query)).file
  return { fileName, sizeBytes, mimeType }
}

/** Authorizes a second time under the write lock, because verifying the file takes time. */
export const downloadDocument = async (
  context: UserContext,
  id: string,
  query: DownloadQuery,
): Promise<Download> => {
  const { file, writePlaintext } = await openVersion(context, id, query)
  const isView = query.purpose === 'View'

  await writeSettlement(context, { kind: 'Document', id }, async (scope) => {
    const [document, versions] = await Promise.all([
      findDocument(scope.transaction, id),
      selectVersions(scope.transaction, id),
    ])
    requireRecord(versions.find(({ storagePath }) => storagePath === file.storagePath))
    if (isView && (await hasViewed(scope, file))) return

    await recordDocumentEvent(scope, requireRecord(document), {
      type: isView ? 'DocumentViewed' : 'DocumentDownloaded',
      details: { version: file.version },
    })
  })
  return { file, writePlaintext }
}

export const sendDownload = async (
  response: Response,
  { file, writePlaintext }: Download,
): Promise<void> => {
  response.attachment(file.fileName).type(file.mimeType).setHeader('Content-Length', file.sizeBytes)
  await writePlaintext(response)
}
