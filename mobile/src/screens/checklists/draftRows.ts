import { hashKey } from '@tanstack/react-query'

import type { PreviewWithRequest } from '@/hooks/useChecklists'
import type { ChecklistDraft } from '@/screens/checklists/useChecklistDraft'
import type { ChecklistItem, ChecklistItemPreview } from '@/types/api'

export interface DraftRow {
  index: number
  item: ChecklistItem
  /** Undefined while the server counts a new or edited item. */
  preview?: ChecklistItemPreview
  isIncluded: boolean
}

/** An item starts ticked unless its date has passed. An excluded one cannot be ticked. */
export const buildDraftRows = (
  { items, selection }: ChecklistDraft,
  response: PreviewWithRequest,
): DraftRow[] =>
  items.map((item, index) => {
    const isCounted = hashKey([item]) === hashKey([response.requestItems[index]])
    const preview = isCounted ? response.items[index] : undefined
    const isIncluded = !preview?.exclusion && (selection[index] ?? !preview?.isPast)
    return { index, item, preview, isIncluded }
  })

/** Omits only the items that the user unticked. A past or excluded one may suit another settlement. */
export const listItemsToSave = ({ items, selection }: ChecklistDraft): ChecklistItem[] =>
  items.filter((_item, index) => selection[index] !== false)

export const compareByDueDate = (first: DraftRow, second: DraftRow): number =>
  first.preview && second.preview
    ? Date.parse(first.preview.dueAt) - Date.parse(second.preview.dueAt)
    : first.item.offset - second.item.offset
