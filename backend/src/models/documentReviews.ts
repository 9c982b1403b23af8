import type { Queryable } from '../database/queryable.js'
import type { ReviewStatus } from '../schemas/documents.js'

export interface ReviewRow {
  documentId: string
  version: number
  reviewerId: string
  reviewerName: string | null
  status: ReviewStatus
  comment: string | null
  createdAt: Date
}

/** Newest first. */
export const selectReviews = (client: Queryable, documentId: string): Promise<ReviewRow[]> =>
  client.queryRows(
    `SELECT document_id, version, reviewer_id, get_display_name(reviewer_id) AS reviewer_name,
       status, comment, created_at
     FROM document_reviews WHERE document_id = $1 ORDER BY version DESC, id DESC`,
    [documentId],
  )

export const insertReview = async (
  client: Queryable,
  { documentId, version, reviewerId, status, comment, createdAt }: Omit<ReviewRow, 'reviewerName'>,
): Promise<void> => {
  await client.execute(
    `INSERT INTO document_reviews (document_id, version, reviewer_id, status, comment, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [documentId, version, reviewerId, status, comment, createdAt],
  )
}
