import type { RoleChoices } from '@/screens/documents/visibility/useVisibility'
import type { Document, DocumentType, Task } from '@/types/api'
import type { ChosenFile } from '@/utils/chosenFile'
import { characterLimits } from '@/utils/validation'

/** A new version uses only `file` and `request`. */
export interface UploadValues {
  file: ChosenFile | null
  /** A copy, because an upload whose response is lost takes the request off the open list. */
  request: Task | null
  type: DocumentType | null
  title: string
  roleChoices: RoleChoices
}

/** The document whose next version `request` asks for. Undefined if it asks for a new document. */
export const findDocumentToUpdate = (
  request: Task,
  documents: readonly Document[],
): Document | undefined =>
  documents.find(
    ({ id, status, permissions }) =>
      id === request.documentId && status === 'RequiresUpdate' && permissions.canUploadVersion,
  )

/** "Savings_statement.pdf" gives "Savings statement". */
export const suggestTitle = (fileName: string): string => {
  const title = fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[_\s]+/g, ' ')

  return [...title].slice(0, characterLimits.title).join('').trim()
}
