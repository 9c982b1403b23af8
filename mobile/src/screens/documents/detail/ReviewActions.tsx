import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { Columns } from '@/components/layout/Columns'
import { Notice } from '@/components/Notice'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { useNow } from '@/context/ClockContext'
import { useGateways } from '@/context/GatewaysContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useReviewDocument } from '@/hooks/useDocuments'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { DocumentView } from '@/offline/cache/types'
import { UpdateRequestSheet } from '@/screens/documents/detail/UpdateRequestSheet'
import { getDefaultUpdateRequest, getDueAt } from '@/screens/documents/detail/updateRequestValues'
import { useOpenedVersion } from '@/screens/documents/detail/useOpenedVersion'
import { hasErrorCode } from '@/services/http/ApiError'
import { showSuccessToast } from '@/utils/toast'

interface ReviewActionsProps {
  document: DocumentView
  isFetchingOnMount: boolean
  /** Called when the server refuses a review because a newer version or review exists. */
  onOutdated: () => unknown
}

export const ReviewActions = ({
  document,
  isFetchingOnMount,
  onOutdated,
}: ReviewActionsProps): ReactElement => {
  const { device } = useGateways()
  const now = useNow()
  const isOnline = useIsOnline()
  const { version, openNewestVersion } = useOpenedVersion(document, isFetchingOnMount)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  // The form outlives the sheet, so a comment survives closing it or a refused review.
  const form = useForm({ defaultValues: getDefaultUpdateRequest(now) })
  useDiscardGuard(form.formState.isDirty)

  const review = useReviewDocument(document.id, {
    onSuccess: ({ title }, { status }) => {
      if (status === 'Verified') void device.playCompletionHaptic()
      showSuccessToast(translate(`documents.review.saved.${status}`), title)
      setIsSheetVisible(false)
      form.reset()
    },
    onError: (error) => {
      if (
        hasErrorCode(error, 'DOCUMENT_VERSION_OUTDATED') ||
        hasErrorCode(error, 'EDIT_CONFLICT')
      ) {
        setIsSheetVisible(false)
        onOutdated()
      }
      return false
    },
  })

  const requestUpdate = useFormSubmit(form, ({ comment, dueDate }, reportFailure) =>
    review.submit(
      {
        version,
        status: 'RequiresUpdate',
        expectedStatus: document.status,
        comment: comment.trim(),
        dueAt: getDueAt(dueDate).toISOString(),
      },
      reportFailure,
    ),
  )

  return (
    <>
      <OfflineNote text={translate('documents.review.offline')} />
      {version < document.version ? (
        <Notice
          tone="warning"
          icon="update"
          title={translate('documents.review.newerVersion', { version: document.version })}
          body={translate('documents.review.newerVersionBody')}
          actionPosition="below"
          action={{
            label: translate('documents.review.reviewNewerVersion', { version: document.version }),
            onPress: openNewestVersion,
          }}
        />
      ) : (
        <Columns>
          {document.status !== 'RequiresUpdate' && (
            <Button
              variant="outlined"
              label={translate('documents.statuses.RequiresUpdate')}
              disabled={!isOnline || review.isPending}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
          {document.status !== 'Verified' && (
            <Button
              icon="verified"
              label={translate('documents.review.verify')}
              isLoading={review.isPending && !isSheetVisible}
              disabled={!isOnline}
              onPress={() =>
                review.submit({ version, status: 'Verified', expectedStatus: document.status })
              }
            />
          )}
        </Columns>
      )}
      <UpdateRequestSheet
        settlementId={document.settlementId}
        isVisible={isSheetVisible}
        control={form.control}
        isSubmitting={review.isPending}
        onSubmit={requestUpdate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
