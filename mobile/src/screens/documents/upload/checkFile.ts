import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/config/fileLimits'
import type { LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { formatFileSize } from '@/screens/documents/fileFormat'

/** PDF readers accept a header anywhere in this many leading bytes, and so does the server. */
export const FILE_HEADER_BYTES = 1024

/** The extension and the picker's MIME type are ignored, since renaming a file changes both. */
const ACCEPTED_SIGNATURES = [
  { pattern: /^\xFF\xD8\xFF/, mimeType: 'image/jpeg' },
  { pattern: /^\x89PNG/, mimeType: 'image/png' },
  { pattern: /%PDF-/, mimeType: 'application/pdf' },
]

/** The iPhone's photo format, which gets its own message. */
const HEIC_SIGNATURE = /^[\s\S]{4}ftyp(hei|hev|mif1|msf1)/

type FileErrorKind = 'empty' | 'tooLarge' | 'heic' | 'unsupported'
type FileCheck = { file: LocalFile } | { error: string }

const createFileError = (kind: FileErrorKind, { name, sizeBytes }: LocalFile): FileCheck => ({
  error: translate(`documents.upload.errors.${kind}`, {
    name,
    size: formatFileSize(sizeBytes),
    limit: MAX_FILE_MEGABYTES,
  }),
})

/** Returns `file` with the MIME type of its content, or the reason that the server would refuse it. */
export const checkFile = (file: LocalFile, leadingBytes: Uint8Array): FileCheck => {
  if (leadingBytes.length === 0) return createFileError('empty', file)
  if (file.sizeBytes > MAX_FILE_BYTES) return createFileError('tooLarge', file)

  const header = String.fromCharCode(...leadingBytes)
  if (HEIC_SIGNATURE.test(header)) return createFileError('heic', file)

  const mimeType = ACCEPTED_SIGNATURES.find(({ pattern }) => pattern.test(header))?.mimeType
  return mimeType ? { file: { ...file, mimeType } } : createFileError('unsupported', file)
}
