import { fileTypeFromBuffer } from 'file-type'

import { translate } from '../lang/i18n.js'
import { ApiError } from '../utils/ApiError.js'

/** The sample size that file-type documents as sufficient. */
export const FILE_HEAD_BYTES = 4100

const PDF_MIME_TYPE = 'application/pdf'
/** The stored type for each detected type that is accepted. */
const ACCEPTED_MIME_TYPES: Partial<Record<string, string>> = {
  [PDF_MIME_TYPE]: PDF_MIME_TYPE,
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/apng': 'image/png',
}

/** PDF readers accept a header anywhere in the first 1,024 bytes. file-type does not. */
const PDF_HEADER_RANGE_BYTES = 1024
/**
 * The range when another type is detected. A few bytes before the header can match a signature by
 * chance, while an archive that holds a PDF has at least 30 bytes of its own first.
 */
const SHORT_PDF_HEADER_RANGE_BYTES = 30

/** Decides the type from the first bytes of the content, and throws unless it is accepted. */
export const detectMimeType = async (head: Buffer): Promise<string> => {
  if (head.length === 0) throw new ApiError('FILE_EMPTY')

  // A rejection means that the content ends inside a structure that it announced.
  const fileType = await fileTypeFromBuffer(head).catch(() => undefined)
  const mimeType = fileType && ACCEPTED_MIME_TYPES[fileType.mime]
  if (mimeType) return mimeType

  const rangeBytes = fileType ? SHORT_PDF_HEADER_RANGE_BYTES : PDF_HEADER_RANGE_BYTES
  if (head.subarray(0, rangeBytes).includes('%PDF-')) return PDF_MIME_TYPE

  throw new ApiError('FILE_TYPE_UNSUPPORTED', {
    detail:
      fileType &&
      translate('errorDetails.detectedFileType', { extension: fileType.ext.toUpperCase() }),
  })
}
