import type { ReactElement } from 'react'

import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { useDocuments } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { DocumentRow } from '@/screens/documents/DocumentRow'
import { ReviewCommentNotice } from '@/screens/documents/ReviewCommentNotice'

interface RequestDocumentSectionProps {
  settlementId: string
  documentId: string
}

/** The document that was uploaded for a request, with the change that its review asks for. */
export const RequestDocumentSection = ({
  settlementId,
  documentId,
}: RequestDocumentSectionProps): ReactElement | null => {
  const document = useDocuments(settlementId).data?.find(({ id }) => id === documentId)
  if (!document) return null

  return (
    <>
      <ReviewCommentNotice document={document} />
      <Section title={translate('documents.detail.title')}>
        <RowGroup>
          <DocumentRow document={document} />
        </RowGroup>
      </Section>
    </>
  )
}
