import type { DocumentType, DocumentTypeRule, Role } from '@/types/api'
import type { ChosenFile } from '@/utils/chosenFile'
import { characterLimits } from '@/utils/validation'

/** A new version uses only `file` and `requestId`. */
export interface UploadValues {
  file: ChosenFile | null
  requestId: string | null
  type: DocumentType | null
  title: string
  visibleRoles: Role[]
}

export const getDefaultVisibleRoles = (
  typeRules: readonly DocumentTypeRule[],
  type: DocumentType,
  uploaderRole: Role,
): Role[] => {
  const typeRoles = typeRules.find((rule) => rule.type === type)?.defaultVisibleRoles ?? []

  return [...new Set([...typeRoles, uploaderRole])]
}

/** "Savings_statement.pdf" gives "Savings statement". */
export const suggestTitle = (fileName: string): string => {
  const title = fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[_\s]+/g, ' ')

  return [...title].slice(0, characterLimits.title).join('').trim()
}
