import type { ReactElement } from 'react'

import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDownloadDocument } from '@/hooks/useDocumentFiles'
import { translate } from '@/lang/i18n'
import type { Document } from '@/types/api'

interface DownloadButtonProps {
  document: Document
}

export const DownloadButton = ({ document }: DownloadButtonProps): ReactElement => {
  const { submit, isPending, progress } = useDownloadDocument()
  const labelKey = isPending ? 'documents.detail.downloading' : 'documents.detail.download'

  return (
    <OnlineButton
      variant="outlined"
      icon="download"
      label={translate(labelKey, { percent: Math.floor(progress * 100) })}
      offlineReason={translate('documents.detail.offline')}
      isLoading={isPending}
      onPress={() => submit(document)}
    />
  )
}
