import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { useUploadDocument } from '@/hooks/useDocumentFiles'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { ExcludedRequesterNotice } from '@/screens/documents/upload/ExcludedRequesterNotice'
import { FileField } from '@/screens/documents/upload/FileField'
import { RequestBanner } from '@/screens/documents/upload/RequestBanner'
import { RequestField } from '@/screens/documents/upload/RequestField'
import { UpdateSuggestions } from '@/screens/documents/upload/UpdateSuggestions'
import { UploadLayout } from '@/screens/documents/upload/UploadLayout'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { useUploadCallbacks } from '@/screens/documents/upload/useUploadCallbacks'
import { describeRecipients } from '@/screens/documents/visibility/describeVisibility'
import { useVisibility } from '@/screens/documents/visibility/useVisibility'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { DocumentTypeRule, Settlement, Task } from '@/types/api'

interface NewDocumentFormProps {
  settlement: Settlement
  typeRules: readonly DocumentTypeRule[]
  /** The open requests that the upload may complete, of every type. */
  requests: readonly Task[]
  /** The request that opened the form. It fixes the type and cannot be deselected. */
  openedRequestId?: string
  hasStartedUpload: boolean
  onUploadStart: () => void
}

export const NewDocumentForm = ({
  settlement,
  typeRules,
  requests,
  openedRequestId,
  hasStartedUpload,
  onUploadStart,
}: NewDocumentFormProps): ReactElement => {
  const user = useUser()
  const form = useFormContext<UploadValues>()
  const [type, request] = useWatch({ control: form.control, name: ['type', 'request'] })
  const upload = useUploadDocument(settlement.id, useUploadCallbacks())
  const disabled = upload.isPending

  const typeRule = typeRules.find((rule) => rule.type === type)
  const requester = settlement.members.find(({ userId }) => userId === request?.creator.id)
  // An Agent's request alone never shares a document with the Agent.
  const requesterRoles = requester && requester.role !== 'Agent' ? [requester.role] : []
  const visibility = useVisibility({
    userRole: settlement.role,
    uploaderRole: settlement.role,
    baseRoles: [...(typeRule?.defaultVisibleRoles ?? []), ...requesterRoles],
    isPersonal: typeRule?.personalUploaderRoles.includes(settlement.role) ?? false,
  })
  const { visibleRoles, canSwitchRole, switchRole } = visibility
  const recipients = settlement.members.filter(
    ({ userId, role }) => userId !== user.id && visibleRoles.includes(role),
  )

  const fillEmptyTitle = ({ title }: Task): void => {
    if (!form.getValues('title')) form.setValue('title', title, { shouldValidate: true })
  }

  const getTypeHint = (): string | undefined => {
    if (request) return translate('documents.upload.typeFromRequest')
    return type ? undefined : translate('documents.upload.typeHint')
  }

  const submitForm = useFormSubmit(form, async ({ file, title }, reportFailure) => {
    if (!file || !type) return

    onUploadStart()
    await upload.submit(
      { file, type, title: title.trim(), visibleRoles, requestId: request?.id },
      reportFailure,
    )
  })

  const hasFixedRequest = request !== null && request.id === openedRequestId

  return (
    <UploadLayout
      upload={upload}
      submitLabel={
        request
          ? describeRecipients(recipients, request.creator.id)
          : translate('documents.upload.submit')
      }
      onSubmit={submitForm}
    >
      {hasFixedRequest && <RequestBanner request={request} />}
      <FileField disabled={disabled} />
      {!hasFixedRequest && (
        <DocumentTypeField helperText={getTypeHint()} disabled={disabled || request !== null} />
      )}
      {!request && !hasStartedUpload && (
        <UpdateSuggestions settlementId={settlement.id} type={type} disabled={disabled} />
      )}
      <DocumentTitleField disabled={disabled} />
      {!hasFixedRequest && (
        <RequestField
          requests={requests.filter(({ linkedDocType }) => linkedDocType === type)}
          disabled={disabled}
          onSelect={fillEmptyTitle}
        />
      )}
      {typeRule && (
        <VisibilityField
          settlement={settlement}
          visibility={visibility}
          verifierRoles={typeRule.verifierRoles}
          requester={requester}
          disabled={disabled}
        />
      )}
      {requester && !visibleRoles.includes(requester.role) && (
        <ExcludedRequesterNotice
          requester={requester}
          disabled={disabled}
          onShare={
            canSwitchRole(requester.role) ? () => void switchRole(requester.role, true) : undefined
          }
        />
      )}
    </UploadLayout>
  )
}
