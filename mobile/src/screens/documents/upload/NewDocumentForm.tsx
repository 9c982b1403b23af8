import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { useUploadDocument } from '@/hooks/useDocumentFiles'
import type { DocumentCallbacks } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { FileField } from '@/screens/documents/upload/FileField'
import { RequestField } from '@/screens/documents/upload/RequestField'
import { UpdateSuggestions } from '@/screens/documents/upload/UpdateSuggestions'
import { UploadLayout } from '@/screens/documents/upload/UploadLayout'
import { getDefaultVisibleRoles, type UploadValues } from '@/screens/documents/upload/uploadValues'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { DocumentType, DocumentTypeRule, Settlement, Task } from '@/types/api'

interface NewDocumentFormProps {
  settlement: Settlement
  typeRules: readonly DocumentTypeRule[]
  /** The open requests that the upload may complete, of every type. */
  requests: readonly Task[]
  callbacks: DocumentCallbacks<unknown>
}

export const NewDocumentForm = ({
  settlement,
  typeRules,
  requests,
  callbacks,
}: NewDocumentFormProps): ReactElement => {
  const { control, handleSubmit, setValue } = useFormContext<UploadValues>()
  const [type, visibleRoles] = useWatch({ control, name: ['type', 'visibleRoles'] })
  const upload = useUploadDocument(settlement.id, callbacks)
  const typeRule = typeRules.find((rule) => rule.type === type)
  const matchingRequests = requests.filter(({ linkedDocType }) => linkedDocType === type)

  // Choosing the current type again must not share with a role that the user has switched off.
  const applyDefaultVisibility = (newType: DocumentType): void => {
    if (newType === type) return

    setValue('visibleRoles', getDefaultVisibleRoles(typeRules, newType, settlement.role))
  }

  const submitForm = handleSubmit(async ({ file, title, requestId }) => {
    if (!file || !type) return

    const request = matchingRequests.find(({ id }) => id === requestId)
    await upload.submit({ file, type, title: title.trim(), visibleRoles, requestId: request?.id })
  })

  return (
    <UploadLayout
      upload={upload}
      submitLabel={translate('documents.upload.submit')}
      onSubmit={submitForm}
    >
      <FileField disabled={upload.isPending} />
      <DocumentTypeField
        helperText={type ? undefined : translate('documents.upload.typeHint')}
        disabled={upload.isPending}
        onChange={applyDefaultVisibility}
      />
      <UpdateSuggestions settlementId={settlement.id} type={type} disabled={upload.isPending} />
      <DocumentTitleField disabled={upload.isPending} />
      <RequestField
        requests={matchingRequests}
        members={settlement.members}
        visibleRoles={visibleRoles}
        disabled={upload.isPending}
      />
      {typeRule && (
        <VisibilityField
          members={settlement.members}
          ownRoles={[settlement.role]}
          verifierRoles={typeRule.verifierRoles}
          disabled={upload.isPending}
        />
      )}
    </UploadLayout>
  )
}
