import { fileTypeFromBuffer } from 'file-type'

import { translate } from '../lang/i18n.js'
import { ApiError } from '../utils/ApiError.js'

/** The sample size that file-type documents as sufficient. */
export const FILE_HEAD_BYTES = 4100

const PDF_MIME_TYPE = 'application/pdf'
const ACCEPTED_MIME_TYPES = [PDF_MIME_TYPE, 'image/jpeg', 'image/png']

/** PDF readers accept a header anywhere in the first 1,024 bytes. file-type does not. */
const hasPdfHeader = (head: Buffer): boolean => head.subarray(0, 1024).includes('%PDF-')

/** Decides the type from the first bytes of the content, and throws unless it is accepted. */
export const detectMimeType = async (head: Buffer): Promise<string> => {
  if (head.length === 0) throw new ApiError('FILE_EMPTY')

  // A rejection means that the content ends inside a structure that it announced.
  const fileType = await fileTypeFromBuffer(head).catch(() => undefined)
  if (fileType && ACCEPTED_MIME_TYPES.includes(fileType.mime)) return fileType.mime
  if (!fileType && hasPdfHeader(head)) return PDF_MIME_TYPE

  throw new ApiError('FILE_TYPE_UNSUPPORTED', {
    detail:
      fileType &&
      translate('errorDetails.detectedFileType', { extension: fileType.ext.toUpperCase() }),
  })
}
