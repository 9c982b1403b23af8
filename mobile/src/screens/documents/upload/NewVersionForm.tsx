import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { FieldMessage } from '@/components/form/FieldMessage'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useUploadDocumentVersion } from '@/hooks/useDocumentFiles'
import { useDocument } from '@/hooks/useDocuments'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentSummary } from '@/screens/documents/DocumentSummary'
import { ReviewCommentNotice } from '@/screens/documents/ReviewCommentNotice'
import { FileField } from '@/screens/documents/upload/FileField'
import { RequestField } from '@/screens/documents/upload/RequestField'
import { UploadLayout } from '@/screens/documents/upload/UploadLayout'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { useUploadCallbacks } from '@/screens/documents/upload/useUploadCallbacks'
import type { Settlement, Task } from '@/types/api'

interface NewVersionFormProps {
  settlement: Settlement
  documentId: string
  /** The open requests that the upload may complete, of every type. */
  requests: readonly Task[]
}

export const NewVersionForm = ({
  settlement,
  documentId,
  requests,
}: NewVersionFormProps): ReactElement => {
  const form = useFormContext<UploadValues>()
  const documentQuery = useDocument(settlement.id, documentId)
  const upload = useUploadDocumentVersion(settlement.id, documentId, useUploadCallbacks())
  const matchingRequests = requests.filter(
    ({ linkedDocType }) => linkedDocType === documentQuery.data?.type,
  )

  const submitForm = useFormSubmit(form, async ({ file, requestId }, reportFailure) => {
    if (!file) return

    const request = matchingRequests.find(({ id }) => id === requestId)
    await upload.submit({ file, requestId: request?.id }, reportFailure)
  })

  return (
    <QueryScreen query={documentQuery}>
      {(document) => (
        <UploadLayout
          upload={upload}
          submitLabel={translate('documents.upload.submitVersion', {
            version: document.version + 1,
          })}
          onSubmit={submitForm}
        >
          <DocumentSummary document={document} />
          <ReviewCommentNotice document={document} />
          <FileField disabled={upload.isPending} />
          <FieldMessage helperText={translate('documents.upload.versionHint')} />
          <RequestField
            requests={matchingRequests}
            members={settlement.members}
            visibleRoles={document.visibleRoles}
            helperText={
              document.status === 'RequiresUpdate'
                ? translate('documents.upload.reopenedRequest')
                : undefined
            }
            disabled={upload.isPending}
          />
        </UploadLayout>
      )}
    </QueryScreen>
  )
}
