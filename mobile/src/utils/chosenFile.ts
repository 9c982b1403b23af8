import { MAX_FILE_BYTES } from '@/config/fileLimits'
import type { Gateways, LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { toFileTimestamp } from '@/utils/dates'

/** A picked file, or photographed pages in order. */
export type ChosenFile = LocalFile | LocalFile[]

/** An upper bound of what a PDF adds to each JPEG. */
export const PDF_PAGE_OVERHEAD_BYTES = 1024

const sumBytes = (files: LocalFile[]): number =>
  files.reduce((total, { sizeBytes }) => total + sizeBytes, 0)

export const estimateUploadBytes = (chosenFile: ChosenFile): number =>
  Math.min(sumBytes([chosenFile].flat()), MAX_FILE_BYTES)

/** One page stays a JPEG. Several become one PDF, and are shrunk only if it would be too large. */
export const createUploadFile = async (
  { camera, files }: Pick<Gateways, 'camera' | 'files'>,
  chosenFile: ChosenFile,
): Promise<LocalFile> => {
  const pages = [chosenFile].flat()
  const [firstPage] = pages
  if (firstPage && pages.length === 1) return firstPage

  const maxPageBytes = Math.floor(MAX_FILE_BYTES / pages.length) - PDF_PAGE_OVERHEAD_BYTES
  const isTooLarge = sumBytes(pages) > maxPageBytes * pages.length
  const fittedPages: LocalFile[] = []
  // One at a time, because each holds a decoded bitmap.
  for (const page of pages) {
    const mustShrink = isTooLarge && page.sizeBytes > maxPageBytes
    fittedPages.push(mustShrink ? await camera.preparePhoto(page, maxPageBytes) : page)
  }

  const takenAt = toFileTimestamp(new Date())
  return files.createPdf(fittedPages, `${translate('files.pages.fileName', { takenAt })}.pdf`)
}
