import { addHours } from 'date-fns'
import type { Request } from 'express'
import type { z } from 'zod'

import { STALL_TIMEOUT_MS } from '../config/transfers.js'
import type { UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { deleteFileRemoval, scheduleFileRemoval } from '../models/fileRemovals.js'
import type { UploadVersionFields } from '../schemas/documents.js'
import { parseInput } from '../schemas/parseInput.js'
import { createStoragePath, type FileStore, type StoredFile } from '../storage/fileStore.js'
import { detectMimeType, FILE_HEAD_BYTES } from '../storage/fileType.js'
import { readMultipartForm } from '../storage/multipart.js'
import { removeUnreferencedFile } from './fileRemoval.js'
import { runInUploadSlot } from './uploadSlots.js'

interface UploadedFile extends StoredFile {
  fileName: string
  sizeBytes: number
  mimeType: string
}

export interface Upload<Fields> {
  fields: Fields
  file: UploadedFile
}

/** Longer than the server's request timeout, so that cleanup never takes an upload in progress. */
const ABANDONED_UPLOAD_HOURS = 1

const storeFile = async (
  fileStore: FileStore,
  storagePath: string,
  content: AsyncIterable<Buffer>,
): Promise<Omit<UploadedFile, 'fileName'>> => {
  const headChunks: Buffer[] = []
  let sizeBytes = 0

  async function* measureContent(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      if (sizeBytes < FILE_HEAD_BYTES) headChunks.push(chunk)
      sizeBytes += chunk.length
      yield chunk
    }
  }

  const storedFile = await fileStore.writeFile(storagePath, measureContent())
  const head = Buffer.concat(headChunks).subarray(0, FILE_HEAD_BYTES)
  return { ...storedFile, sizeBytes, mimeType: await detectMimeType(head) }
}

/**
 * Streams the request's file to disk with no transaction open, then calls `saveRecord`. The file's
 * removal is scheduled first, so it survives only if `saveRecord` commits `cancelFileRemoval`.
 */
export const receiveUpload = <Fields extends UploadVersionFields, Result>(
  context: UserContext,
  request: Request,
  fieldsSchema: z.ZodType<Fields>,
  saveRecord: (upload: Upload<Fields>) => Promise<Result>,
): Promise<Result> =>
  runInUploadSlot(context.userId, async () => {
    const { database, fileStore, getNow } = context
    const storagePath = createStoragePath()
    await scheduleFileRemoval(
      database.system,
      storagePath,
      addHours(getNow(), ABANDONED_UPLOAD_HOURS),
    )

    try {
      // Node destroys a socket that stays idle this long, which fails the read of the form.
      request.setTimeout(STALL_TIMEOUT_MS)
      const form = await readMultipartForm(request, (content) =>
        storeFile(fileStore, storagePath, content),
      )
      const fields = parseInput(fieldsSchema, { fileName: form.fileName, ...form.fields })
      const { fileName = form.fileName } = fields
      return await saveRecord({ fields, file: { ...form.file, fileName } })
    } finally {
      await removeUnreferencedFile(context, storagePath)
    }
  })

export const cancelFileRemoval = async (
  transaction: Transaction,
  { storagePath }: UploadedFile,
): Promise<void> => {
  if (!(await transaction.bypassRowSecurity(() => deleteFileRemoval(transaction, storagePath)))) {
    throw new Error(`The file at storagePath ${storagePath} was removed before its upload ended`)
  }
}
