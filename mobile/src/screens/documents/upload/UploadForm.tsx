import { useNavigation } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import type { DocumentCallbacks } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { NewDocumentForm } from '@/screens/documents/upload/NewDocumentForm'
import { NewVersionForm } from '@/screens/documents/upload/NewVersionForm'
import { getDefaultVisibleRoles, type UploadValues } from '@/screens/documents/upload/uploadValues'
import { useHideToastOnEdit } from '@/screens/documents/useHideToastOnEdit'
import type { DocumentType, DocumentTypeRule, Settlement, Task } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showToast } from '@/utils/toast'

interface UploadFormProps {
  settlement: Settlement
  typeRules: readonly DocumentTypeRule[]
  openTasks: readonly Task[]
  documentId?: string
  requestId?: string
  initialType?: DocumentType
}

/** Holds the values of both upload forms, so that switching to a new version keeps the file. */
export const UploadForm = ({
  settlement,
  typeRules,
  openTasks,
  documentId,
  requestId,
  initialType,
}: UploadFormProps): ReactElement => {
  const navigation = useNavigation()
  const user = useUser()
  const requests = openTasks.filter(
    ({ id, kind, assigneeId }) =>
      kind === 'DocumentRequest' && (assigneeId === user.id || id === requestId),
  )
  const requestedType = requests.find(({ id }) => id === requestId)?.linkedDocType ?? initialType

  const form = useForm<UploadValues>({
    defaultValues: {
      file: null,
      requestId: requestId ?? null,
      type: null,
      title: '',
      visibleRoles: [],
    },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)
  useHideToastOnEdit(form)

  // Not a default value, because a new request may be missing from the saved list at first.
  const { getValues, reset } = form
  useEffect(() => {
    if (!requestedType || getValues('type')) return

    const visibleRoles = getDefaultVisibleRoles(typeRules, requestedType, settlement.role)
    reset({ ...getValues(), type: requestedType, visibleRoles })
  }, [requestedType, typeRules, settlement.role, getValues, reset])

  const callbacks: DocumentCallbacks<unknown> = {
    onSuccess: ({ title, version }) => {
      const titleKey =
        version === 1 ? 'documents.upload.uploaded' : 'documents.upload.versionUploaded'
      showToast({
        title: translate(titleKey, { version }),
        body: title,
        tone: 'success',
        icon: 'cloud-done',
      })
      releaseGuard()
      navigation.goBack()
    },
    onError: createFieldErrorHandler(form, {
      FILE_EMPTY: 'file',
      FILE_TOO_LARGE: 'file',
      FILE_TYPE_UNSUPPORTED: 'file',
    }),
  }
  const sharedProps = { settlement, requests, callbacks }

  return (
    <FormProvider {...form}>
      {documentId ? (
        <NewVersionForm {...sharedProps} documentId={documentId} />
      ) : (
        <NewDocumentForm {...sharedProps} typeRules={typeRules} />
      )}
    </FormProvider>
  )
}
