import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { FieldMessage } from '@/components/form/FieldMessage'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useUser } from '@/context/SessionContext'
import { useUploadDocumentVersion } from '@/hooks/useDocumentFiles'
import { useDocument } from '@/hooks/useDocuments'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentSummary } from '@/screens/documents/DocumentSummary'
import { ReviewCommentNotice } from '@/screens/documents/ReviewCommentNotice'
import { ExcludedRequesterNotice } from '@/screens/documents/upload/ExcludedRequesterNotice'
import { FileField } from '@/screens/documents/upload/FileField'
import { RequestField } from '@/screens/documents/upload/RequestField'
import { UploadLayout } from '@/screens/documents/upload/UploadLayout'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { useUploadCallbacks } from '@/screens/documents/upload/useUploadCallbacks'
import { describeRecipients } from '@/screens/documents/visibility/describeVisibility'
import type { Document, Settlement, Task } from '@/types/api'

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
  const user = useUser()
  const form = useFormContext<UploadValues>()
  const request = useWatch({ control: form.control, name: 'request' })
  const documentQuery = useDocument(settlement.id, documentId)
  const upload = useUploadDocumentVersion(settlement.id, documentId, useUploadCallbacks())
  const requester = settlement.members.find(({ userId }) => userId === request?.creator.id)

  const submitForm = useFormSubmit(form, async ({ file }, reportFailure) => {
    if (file) await upload.submit({ file, requestId: request?.id }, reportFailure)
  })

  const renderForm = (document: Document): ReactElement => {
    const { type, version, visibleRoles, withheldFromIds } = document
    const viewers = settlement.members.filter(
      ({ userId, role }) => visibleRoles.includes(role) && !withheldFromIds.includes(userId),
    )
    const recipients = viewers.filter(({ userId }) => userId !== user.id)

    return (
      <UploadLayout
        upload={upload}
        submitLabel={
          request
            ? describeRecipients(recipients, request.creator.id)
            : translate('documents.upload.submitVersion', { version: version + 1 })
        }
        onSubmit={submitForm}
      >
        <DocumentSummary document={document} />
        <ReviewCommentNotice document={document} />
        <FileField disabled={upload.isPending} />
        <FieldMessage helperText={translate('documents.upload.versionHint')} />
        {/* Every version completes the document's own requests, so they are not a choice. */}
        {request?.documentId !== documentId && (
          <RequestField
            requests={requests.filter(
              (task) => task.linkedDocType === type && task.documentId !== documentId,
            )}
            disabled={upload.isPending}
          />
        )}
        {requester && !viewers.includes(requester) && (
          <ExcludedRequesterNotice requester={requester} />
        )}
      </UploadLayout>
    )
  }

  return <QueryScreen query={documentQuery}>{renderForm}</QueryScreen>
}
