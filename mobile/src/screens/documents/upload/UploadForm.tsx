import { useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import type { RootScreenProps } from '@/navigation/types'
import { NewDocumentForm } from '@/screens/documents/upload/NewDocumentForm'
import { NewVersionForm } from '@/screens/documents/upload/NewVersionForm'
import { findDocumentToUpdate, type UploadValues } from '@/screens/documents/upload/uploadValues'
import type { Document, DocumentType, DocumentTypeRule, Settlement, Task } from '@/types/api'

interface UploadFormProps {
  settlement: Settlement
  typeRules: readonly DocumentTypeRule[]
  openTasks: readonly Task[]
  documents: readonly Document[]
  documentId?: string
  requestId?: string
  initialType?: DocumentType
}

/** Holds the values of both upload forms, so that switching to a new version keeps the file. */
export const UploadForm = ({
  settlement,
  typeRules,
  openTasks,
  documents,
  documentId,
  requestId,
  initialType,
}: UploadFormProps): ReactElement => {
  const navigation = useNavigation<RootScreenProps<'UploadDocument'>['navigation']>()
  const user = useUser()
  const openedRequest = openTasks.find(({ id }) => id === requestId)
  // Switching forms cancels an unconfirmed upload, which can be the document that a review concerns.
  const [hasStartedUpload, setHasStartedUpload] = useState(false)
  const requestedDocument =
    openedRequest && !hasStartedUpload ? findDocumentToUpdate(openedRequest, documents) : undefined
  const targetDocumentId = documentId ?? requestedDocument?.id
  // An update request is completed only by the next version of its own document.
  const requests = openTasks
    .filter(({ kind, assigneeId }) => kind === 'DocumentRequest' && assigneeId === user.id)
    .filter((request) => !findDocumentToUpdate(request, documents))

  const form = useForm<UploadValues>({
    defaultValues: {
      file: null,
      request: openedRequest ?? null,
      type: openedRequest?.linkedDocType ?? initialType ?? null,
      title: openedRequest?.title ?? '',
      roleChoices: {},
    },
  })

  // A new request may be missing from the saved list at first.
  const { getValues, setValue } = form
  useEffect(() => {
    if (!openedRequest || getValues('request') || getValues('type')) return

    setValue('request', openedRequest)
    setValue('type', openedRequest.linkedDocType)
    setValue('title', getValues('title') || openedRequest.title)
  }, [openedRequest, getValues, setValue])

  // The route keeps the document, so that a retry stays a version after the request has closed.
  useEffect(() => {
    if (targetDocumentId !== documentId) navigation.setParams({ documentId: targetDocumentId })
  }, [targetDocumentId, documentId, navigation])

  return (
    <FormProvider {...form}>
      {targetDocumentId ? (
        <NewVersionForm settlement={settlement} requests={requests} documentId={targetDocumentId} />
      ) : (
        <NewDocumentForm
          settlement={settlement}
          requests={requests}
          typeRules={typeRules}
          openedRequestId={requestId}
          hasStartedUpload={hasStartedUpload}
          onUploadStart={() => setHasStartedUpload(true)}
        />
      )}
    </FormProvider>
  )
}
