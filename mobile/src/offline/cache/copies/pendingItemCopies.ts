import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { updateCachedRows } from '@/offline/cache/rows'
import type { PendingItem, PendingKind } from '@/types/api'

export const removePendingItems = (
  queryClient: QueryClient,
  kind: PendingKind,
  isRemoved: (item: PendingItem) => boolean,
): void =>
  updateCachedRows<PendingItem>(queryClient, queryKeys.pendingItems(kind), (items) =>
    items.filter((item) => !isRemoved(item)),
  )

/** Corrects the listed items of `records`. `getFields` returns null for one that is not pending. */
export const correctPendingItems = <Row extends { id: string }>(
  queryClient: QueryClient,
  kind: PendingKind,
  records: Row[],
  getFields: (record: Row) => Partial<PendingItem> | null,
): void => {
  const fieldsById = new Map(records.map((record) => [record.id, getFields(record)]))

  updateCachedRows<PendingItem>(queryClient, queryKeys.pendingItems(kind), (items) =>
    items
      .filter(({ id }) => fieldsById.get(id) !== null)
      .map((item) => ({ ...item, ...fieldsById.get(item.id) })),
  )
}
