import type { ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { useGateways } from '@/context/GatewaysContext'
import { useViewedFile } from '@/hooks/useDocumentFiles'
import { isImage } from '@/screens/documents/fileFormat'
import { FileFallback } from '@/screens/documents/viewer/FileFallback'
import { ZoomableImage } from '@/screens/documents/viewer/ZoomableImage'
import type { VersionRef } from '@/services/documentFileService'

interface FileViewProps extends VersionRef {
  title: string
}

export const FileView = ({ title, ...versionRef }: FileViewProps): ReactElement => {
  const { PdfView } = useGateways().pdfViewer
  const fileQuery = useViewedFile(versionRef)
  const file = fileQuery.data

  if (file && isImage(file)) return <ZoomableImage file={file} title={title} />

  return (
    <Screen>
      {file && PdfView ? <PdfView file={file} /> : <FileFallback query={fileQuery} />}
    </Screen>
  )
}
