import type { DocumentReview, DocumentVersion } from '@/types/api'

export type HistoryEntry = DocumentReview | DocumentVersion

/** Takes and returns entries newest first: each version's reviews precede its upload. */
export const buildHistory = (
  versions: readonly DocumentVersion[],
  reviews: readonly DocumentReview[],
): HistoryEntry[] =>
  versions.flatMap((upload) => [
    ...reviews.filter(({ version }) => version === upload.version),
    upload,
  ])
