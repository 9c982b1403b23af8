import type { Response } from 'express'

import type { UserContext } from '../context.js'
import { findDocument } from '../models/documents.js'
import { selectVersions, type VersionRow } from '../models/documentVersions.js'
import { recordDocumentEvent } from '../services/documentRecords.js'
import { readSettlement, writeSettlement } from '../services/settlementScope.js'
import type { PlaintextWriter } from '../storage/fileStore.js'
import { requireRecord } from '../utils/ApiError.js'

interface Download {
  file: VersionRow
  writePlaintext: PlaintextWriter
}

/** Authorizes, verifies the file with no transaction open, then authorizes again and records it. */
export const downloadDocument = async (
  context: UserContext,
  id: string,
  version: number | undefined,
): Promise<Download> => {
  const ref = { kind: 'Document', id } as const
  const files = await readSettlement(context, ref, ({ transaction }) =>
    selectVersions(transaction, id),
  )
  const file = requireRecord(version ? files.find((row) => row.version === version) : files[0])
  const writePlaintext = await context.fileStore.openFile(file)

  await writeSettlement(context, ref, async (scope) => {
    const document = requireRecord(await findDocument(scope.transaction, id))
    await recordDocumentEvent(scope, document, {
      type: 'DocumentDownloaded',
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

  await writePlaintext(response).catch((error: NodeJS.ErrnoException) => {
    const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE'
    if (!isCancelledByClient) throw error
  })
}
