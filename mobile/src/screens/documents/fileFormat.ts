import { translate } from '@/lang/i18n'
import type { Document } from '@/types/api'
import { getLocaleTag } from '@/utils/locale'
import { preventLineBreaks } from '@/utils/text'

const BYTES_PER_KILOBYTE = 1024
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE

let megabyteFormatter: Intl.NumberFormat | undefined

/** "310 KB" or "2.0 MB". It rounds up, so a file over a limit never reads as equal to it. */
export const formatFileSize = (sizeBytes: number): string => {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)
  if (kilobytes < 1000) return translate('documents.kilobytes', { size: kilobytes })

  const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10
  megabyteFormatter ??= new Intl.NumberFormat(getLocaleTag(), { minimumFractionDigits: 1 })
  return translate('documents.megabytes', { size: megabyteFormatter.format(megabytes) })
}

export const isImage = ({ mimeType }: Pick<Document, 'mimeType'>): boolean =>
  mimeType.startsWith('image/')

type FileFacts = Pick<Document, 'mimeType' | 'sizeBytes'> & { version?: number }

/** "PDF · 2.0 MB · Version 2". The first version is not named. */
export const describeFile = ({ mimeType, sizeBytes, version = 1 }: FileFacts): string =>
  [
    mimeType.replace(/^.*\//, '').toUpperCase(),
    formatFileSize(sizeBytes),
    ...(version > 1 ? [translate('documents.version', { version })] : []),
  ]
    .map(preventLineBreaks)
    .join(' · ')
