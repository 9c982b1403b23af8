import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'

import type { LocalFile, PdfViewerGateway, PdfViewProps } from '@/gateways/types'

const FLAG_GRANT_READ_URI_PERMISSION = 1

/** A link in the PDF is outside `originWhitelist`, so it opens in the browser. */
const PdfView = ({ file }: PdfViewProps): ReactElement => (
  <WebView
    source={{ uri: file.uri }}
    originWhitelist={['file://*']}
    javaScriptEnabled={false}
    incognito
  />
)

const openInSystemViewer = async ({ uri, mimeType }: LocalFile): Promise<void> => {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  })
}

/** Android's web view cannot draw a PDF. */
export const pdfViewerGateway: PdfViewerGateway =
  Platform.OS === 'ios' ? { PdfView } : { openInSystemViewer }
