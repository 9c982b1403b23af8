import { pickChangedFields } from '@/offline/edits/changedFields'
import type { RoleChoices } from '@/screens/documents/visibility/useVisibility'
import { ROLES } from '@/screens/members/roles'
import type { Document, DocumentType, Role, UpdateDocumentBody } from '@/types/api'

export interface EditValues {
  title: string
  type: DocumentType
  roleChoices: RoleChoices
}

/** Holds only what the user changed, so that it cannot undo another member's edit. */
export const toUpdateBody = (
  document: Document,
  { title, type, roleChoices }: EditValues,
  addedRoles: Role[],
): UpdateDocumentBody => {
  // Also a role that `document` lacks, which an attempt with a lost response may have added.
  const removedRoles = ROLES.filter((role) => roleChoices[role] === 'Off')

  return {
    ...pickChangedFields(document, { title: title.trim(), type }),
    ...(addedRoles.length > 0 && { addedRoles }),
    ...(removedRoles.length > 0 && { removedRoles }),
  }
}
