import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { PdfViewProps } from '@/gateways/types'

export const FakePdfView = ({ file }: PdfViewProps): ReactElement => (
  <View aria-label={`PDF ${file.name}`} />
)
