import { useEffect, type ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { NewDocumentForm } from '@/screens/documents/upload/NewDocumentForm'
import { NewVersionForm } from '@/screens/documents/upload/NewVersionForm'
import { getDefaultVisibleRoles, type UploadValues } from '@/screens/documents/upload/uploadValues'
import type { DocumentType, DocumentTypeRule, Settlement, Task } from '@/types/api'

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

  // Not a default value, because a new request may be missing from the saved list at first.
  const { getValues, reset } = form
  useEffect(() => {
    if (!requestedType || getValues('type')) return

    const visibleRoles = getDefaultVisibleRoles(typeRules, requestedType, settlement.role)
    reset({ ...getValues(), type: requestedType, visibleRoles })
  }, [requestedType, typeRules, settlement.role, getValues, reset])

  return (
    <FormProvider {...form}>
      {documentId ? (
        <NewVersionForm settlement={settlement} requests={requests} documentId={documentId} />
      ) : (
        <NewDocumentForm settlement={settlement} requests={requests} typeRules={typeRules} />
      )}
    </FormProvider>
  )
}
