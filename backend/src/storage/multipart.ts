import { PassThrough } from 'node:stream'

import type { Request, Response } from 'express'
import multer, { MulterError, type StorageEngine } from 'multer'

import { MAX_FILE_BYTES } from '../config/limits.js'
import { ApiError, createInputError } from '../utils/ApiError.js'

export interface MultipartForm<File> {
  fields: Record<string, unknown>
  fileName: string
  file: File
}

const LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 1,
  fields: 20,
  fieldSize: 4096,
  fieldArrayIndexLimit: 10,
}

const toApiError = (error: Error): ApiError => {
  if (!(error instanceof MulterError)) {
    return createInputError({ field: 'body', message: 'must be complete multipart/form-data' })
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('FILE_TOO_LARGE', { values: { limit: MAX_FILE_BYTES / 1024 / 1024 } })
    : createInputError({ field: error.field ?? 'body', message: error.message })
}

/**
 * Reads the text fields of `request` and streams its `file` part into `saveFile`. It settles only
 * after `saveFile` has, so a caller can remove a partial file without racing the write.
 */
export const readMultipartForm = async <File>(
  request: Request,
  saveFile: (content: AsyncIterable<Buffer>) => Promise<File>,
): Promise<MultipartForm<File>> => {
  let upload: { fileName: string; content: PassThrough; saving: Promise<File> } | undefined

  const storage: StorageEngine = {
    _handleFile: (_request, { originalname, stream }, callback) => {
      const content = stream.pipe(new PassThrough())
      const saving = saveFile(content)
      upload = { fileName: originalname, content, saving }
      // If saving fails, the part is drained instead of destroyed, so parsing still ends normally.
      void saving.catch(() => stream.unpipe(content).resume()).then(() => callback())
    },
    _removeFile: (_request, _file, callback) => callback(null),
  }
  const parseForm = multer({ storage, limits: LIMITS, defParamCharset: 'utf8' }).single('file')

  const formError = await new Promise((resolve) => {
    parseForm(request, request.res as Response, resolve)
  })
  if (formError) {
    upload?.content.destroy()
    await Promise.allSettled([upload?.saving])
    throw toApiError(formError as Error)
  }

  if (!upload) throw createInputError({ field: 'file', message: 'is required as a multipart file' })
  return { fields: request.body, fileName: upload.fileName, file: await upload.saving }
}
