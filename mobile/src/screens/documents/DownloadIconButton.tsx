import type { ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { useDownloadDocument } from '@/hooks/useDocumentFiles'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { VersionRef } from '@/services/documentFileService'

interface DownloadIconButtonProps {
  label: string
  file: VersionRef
}

export const DownloadIconButton = ({ label, file }: DownloadIconButtonProps): ReactElement => {
  const isOnline = useIsOnline()
  const download = useDownloadDocument()

  return (
    <IconButton
      icon={isOnline ? 'download' : 'cloud-off'}
      tone={isOnline ? 'primary' : 'neutral'}
      label={label}
      isEndAligned
      isLoading={download.isPending}
      disabled={!isOnline}
      onPress={() => download.submit(file)}
    />
  )
}
