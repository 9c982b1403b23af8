import type { QueuedEdit, Refusal } from '@/offline/edits/types'

export interface RefusedEditProps<Edit extends QueuedEdit> {
  refusal: Refusal
  /** `refusal.edit`, narrowed to the kinds that the card shows. */
  edit: Edit
  /** Removes the card, once a new edit has taken the place of the refused one. */
  onReplaced: () => void
}
