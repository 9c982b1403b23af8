import type { QueryClient } from '@tanstack/react-query'

import { correctPendingItems, removePendingItems } from '@/offline/cache/copies/pendingItemCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  removeCachedRecords,
  updateCachedRecords,
  updateCachedRows,
  upsertRows,
} from '@/offline/cache/rows'
import type { DocumentView } from '@/offline/cache/types'
import { needsReview } from '@/offline/predictions/pendingPredictions'
import type { Document } from '@/types/api'

/** An upload or a review outdates the saved `versions` and `reviews`. */
const mergeDocument = (saved: DocumentView, document: Document): DocumentView =>
  saved.version === document.version && saved.status === document.status
    ? { ...saved, ...document }
    : document

const correctPendingReviews = (queryClient: QueryClient, documents: Document[]): void =>
  correctPendingItems(queryClient, 'Document', documents, (document) =>
    needsReview(document) ? { title: document.title } : null,
  )

export const saveDocument = (
  queryClient: QueryClient,
  { versions, reviews, ...document }: DocumentView,
): void => {
  updateCachedRows<Document>(queryClient, queryKeys.documents(document.settlementId), (rows) =>
    upsertRows(rows, [document]),
  )
  correctPendingReviews(queryClient, [document])
}

/** `documents` are all that the user can see in the settlement, so any other is deleted or hidden. */
export const saveDocuments = (
  queryClient: QueryClient,
  settlementId: string,
  documents: Document[],
): void => {
  const queryKey = queryKeys.document(settlementId)
  const visibleIds = new Set(documents.map(({ id }) => id))

  updateCachedRecords<DocumentView>(queryClient, queryKey, documents, mergeDocument)
  removeCachedRecords<Document>(queryClient, queryKey, ({ id }) => !visibleIds.has(id))
  correctPendingReviews(queryClient, documents)
  removePendingItems(
    queryClient,
    'Document',
    (item) => item.settlementId === settlementId && !visibleIds.has(item.id),
  )
}
