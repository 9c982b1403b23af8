import type { ReactElement } from 'react'

import type { PdfViewProps } from '@/gateways/types'

export const PreviewPdfView = ({ file }: PdfViewProps): ReactElement => (
  <iframe title={file.name} src={file.uri} style={{ flex: 1, border: 0 }} />
)
