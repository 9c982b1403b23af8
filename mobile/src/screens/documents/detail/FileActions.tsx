import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { Columns } from '@/components/layout/Columns'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { useGateways } from '@/context/GatewaysContext'
import { useDownloadDocument, useFileDownload } from '@/hooks/useDocumentFiles'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { Transfer } from '@/hooks/useTransferControls'
import { translate } from '@/lang/i18n'
import { isImage } from '@/screens/documents/fileFormat'
import { useOpenViewer } from '@/screens/documents/viewer/useOpenViewer'
import type { Document } from '@/types/api'
import { logError } from '@/utils/logger'
import { showToast } from '@/utils/toast'

interface FileActionsProps {
  document: Document
}

const reportViewerFailure = (error: unknown): void => {
  logError('Opening the system PDF viewer failed', error)
  showToast({
    title: translate('files.viewer.noViewer'),
    body: translate('files.viewer.noViewerBody'),
    tone: 'warning',
    icon: 'picture-as-pdf',
  })
}

export const FileActions = ({ document }: FileActionsProps): ReactElement => {
  const isOnline = useIsOnline()
  const { openInSystemViewer } = useGateways().pdfViewer
  const openViewer = useOpenViewer(document)
  const download = useDownloadDocument()
  const systemView = useFileDownload('View', async (file) =>
    openInSystemViewer?.(file).catch(reportViewerFailure),
  )

  const openFile = (): unknown =>
    openInSystemViewer && !isImage(document) ? systemView.submit(document) : openViewer()

  const renderButton = (
    label: string,
    { isPending, progress }: Transfer<Document>,
    onPress: () => unknown,
  ): ReactElement => (
    <Button
      variant="outlined"
      label={
        isPending
          ? translate('files.viewer.percent', { percent: Math.floor(progress * 100) })
          : label
      }
      aria-label={label}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={onPress}
    />
  )

  return (
    <>
      <Columns minColumnWidth={104}>
        {renderButton(translate('files.viewer.open'), systemView, openFile)}
        {renderButton(translate('documents.detail.download'), download, () =>
          download.submit(document),
        )}
      </Columns>
      <OfflineNote text={translate('documents.detail.offline')} />
    </>
  )
}
