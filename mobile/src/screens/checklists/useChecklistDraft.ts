import { useCallback, useState } from 'react'

import type { ChecklistItem, ChecklistList } from '@/types/api'

export const STARTER_ID = 'starter'

/** An item keeps its index: it can be replaced or unticked, but not removed. */
export interface ChecklistDraft {
  checklistId: string
  items: ChecklistItem[]
  /** What the user has ticked or unticked, by index. */
  selection: Record<number, boolean | undefined>
  hasUnsavedChanges: boolean
}

interface DraftControls {
  draft: ChecklistDraft
  loadChecklist: (checklistId: string) => void
  /** An `index` of `items.length` appends the item. */
  setItem: (index: number, item: ChecklistItem) => void
  /** Keeps its identity between renders. */
  setSelected: (index: number, isSelected: boolean) => void
  markSaved: (checklistId: string) => void
}

/** Starts from the user's last saved checklist, or else from the starter. */
export const useChecklistDraft = ({
  starterItems,
  savedChecklists,
}: ChecklistList): DraftControls => {
  const createDraft = (checklistId: string): ChecklistDraft => ({
    checklistId,
    items: savedChecklists.find(({ id }) => id === checklistId)?.items ?? starterItems,
    selection: {},
    hasUnsavedChanges: false,
  })
  const [draft, setDraft] = useState(() => createDraft(savedChecklists[0]?.id ?? STARTER_ID))

  const setItem = (index: number, item: ChecklistItem): void =>
    setDraft((previous) => ({
      ...previous,
      items: [...previous.items.slice(0, index), item, ...previous.items.slice(index + 1)],
      hasUnsavedChanges: true,
    }))

  const setSelected = useCallback(
    (index: number, isSelected: boolean) =>
      setDraft((previous) => ({
        ...previous,
        selection: { ...previous.selection, [index]: isSelected },
        hasUnsavedChanges: true,
      })),
    [],
  )

  return {
    draft,
    loadChecklist: (checklistId) => setDraft(createDraft(checklistId)),
    setItem,
    setSelected,
    markSaved: (checklistId) =>
      setDraft((previous) => ({ ...previous, checklistId, hasUnsavedChanges: false })),
  }
}
