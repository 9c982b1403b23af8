import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { FootNote } from '@/components/FootNote'
import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import type { Transfer } from '@/hooks/useTransferControls'
import { translate } from '@/lang/i18n'
import { UploadProgress } from '@/screens/documents/upload/UploadProgress'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { estimateUploadBytes } from '@/utils/chosenFile'

interface UploadLayoutProps {
  upload: Omit<Transfer<unknown>, 'submit'>
  submitLabel: string
  onSubmit: () => Promise<unknown>
  children: ReactNode
}

/** The progress is in the footer, where it stays visible at any scroll position. */
export const UploadLayout = ({
  upload,
  submitLabel,
  onSubmit,
  children,
}: UploadLayoutProps): ReactElement => {
  const file = useWatch<UploadValues, 'file'>({ name: 'file' })

  const footer =
    file && upload.isPending ? (
      <UploadProgress
        sizeBytes={estimateUploadBytes(file)}
        progress={upload.progress}
        onCancel={upload.cancel}
      />
    ) : (
      <OnlineButton
        icon="upload"
        label={submitLabel}
        offlineReason={translate('documents.upload.offline')}
        onPress={onSubmit}
      />
    )

  return (
    <FormScreen footer={footer}>
      {children}
      <FootNote icon="lock" text={translate('documents.upload.encrypted')} isCentered />
    </FormScreen>
  )
}
