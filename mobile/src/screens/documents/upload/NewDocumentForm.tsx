import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { useUploadDocument } from '@/hooks/useDocumentFiles'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { FileField } from '@/screens/documents/upload/FileField'
import { RequestField } from '@/screens/documents/upload/RequestField'
import { UpdateSuggestions } from '@/screens/documents/upload/UpdateSuggestions'
import { UploadLayout } from '@/screens/documents/upload/UploadLayout'
import { getDefaultVisibleRoles, type UploadValues } from '@/screens/documents/upload/uploadValues'
import { useUploadCallbacks } from '@/screens/documents/upload/useUploadCallbacks'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { DocumentType, DocumentTypeRule, Settlement, Task } from '@/types/api'

interface NewDocumentFormProps {
  settlement: Settlement
  typeRules: readonly DocumentTypeRule[]
  /** The open requests that the upload may complete, of every type. */
  requests: readonly Task[]
}

export const NewDocumentForm = ({
  settlement,
  typeRules,
  requests,
}: NewDocumentFormProps): ReactElement => {
  const form = useFormContext<UploadValues>()
  const { control, setValue } = form
  const [selectedType, selectedRoles] = useWatch({ control, name: ['type', 'visibleRoles'] })
  const upload = useUploadDocument(settlement.id, useUploadCallbacks())
  const typeRule = typeRules.find((rule) => rule.type === selectedType)

  const listRequests = (requestedType: DocumentType | null): Task[] =>
    requests.filter(({ linkedDocType }) => linkedDocType === requestedType)

  // Choosing the current type again must not share with a role that the user has switched off.
  const applyDefaultVisibility = (newType: DocumentType): void => {
    if (newType === selectedType) return

    setValue('visibleRoles', getDefaultVisibleRoles(typeRules, newType, settlement.role))
  }

  const submitForm = useFormSubmit(form, async (values, reportFailure) => {
    const { file, type, title, visibleRoles, requestId } = values
    if (!file || !type) return

    const request = listRequests(type).find(({ id }) => id === requestId)
    await upload.submit(
      { file, type, title: title.trim(), visibleRoles, requestId: request?.id },
      reportFailure,
    )
  })

  return (
    <UploadLayout
      upload={upload}
      submitLabel={translate('documents.upload.submit')}
      onSubmit={submitForm}
    >
      <FileField disabled={upload.isPending} />
      <DocumentTypeField
        helperText={selectedType ? undefined : translate('documents.upload.typeHint')}
        disabled={upload.isPending}
        onChange={applyDefaultVisibility}
      />
      <UpdateSuggestions
        settlementId={settlement.id}
        type={selectedType}
        disabled={upload.isPending}
      />
      <DocumentTitleField disabled={upload.isPending} />
      <RequestField
        requests={listRequests(selectedType)}
        members={settlement.members}
        visibleRoles={selectedRoles}
        disabled={upload.isPending}
        onShare={(role) => setValue('visibleRoles', [...selectedRoles, role])}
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
