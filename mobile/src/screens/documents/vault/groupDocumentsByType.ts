import type { CardSection } from '@/components/list/CardSectionList'
import { translate } from '@/lang/i18n'
import { DOCUMENT_TYPES } from '@/screens/documents/documentTypes'
import type { Document } from '@/types/api'

export const groupDocumentsByType = (documents: readonly Document[]): CardSection<Document>[] =>
  DOCUMENT_TYPES.map((type) => ({
    key: type,
    title: translate(`documents.types.${type}`),
    data: documents.filter((document) => document.type === type),
  }))
