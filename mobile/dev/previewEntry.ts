import AsyncStorage from '@react-native-async-storage/async-storage'

import { runBackgroundSync } from '@/alerts/runBackgroundSync'
import { cryptoGateway } from '@/gateways/cryptoGateway'
import { createServerGateway } from '@/gateways/serverGateway'
import type { Gateways } from '@/gateways/types'
import { closeSettlementRoutes } from '@/navigation/rootNavigation'
import { SessionManager } from '@/offline/SessionManager'
import { registerApp } from '@/registerApp'

import { devBackgroundTaskGateway } from './devBackgroundTaskGateway'
import { devOperator } from './devOperator'
import { FakePushGateway } from './FakePushGateway'
import { getDevApiUrl } from './getDevApiUrl'
import { installFontScaling } from './preview/installFontScaling'
import { previewCameraGateway } from './preview/previewCameraGateway'
import { previewConnectivityGateway } from './preview/previewConnectivityGateway'
import { PreviewDatePicker } from './preview/PreviewDatePicker'
import { previewDeviceGateway } from './preview/previewDeviceGateway'
import { previewFilesGateway } from './preview/previewFilesGateway'
import { PreviewPdfView } from './preview/PreviewPdfView'
import { previewSecureStorageGateway } from './preview/previewSecureStorageGateway'

// Unlike a phone, the browser draws a focus ring inside a field, and a teal thumb on a switch.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    input, textarea { outline: none }
    div:has(+ input[role='switch']) { background-color: white !important }
  </style>`,
)
if (globalThis.keydayPreview?.hasFontScaling) installFontScaling()

globalThis.keydayPush = new FakePushGateway()
globalThis.keydayPush.permission = globalThis.keydayPreview?.permissions.push ?? 'undetermined'

const gateways: Gateways = {
  push: globalThis.keydayPush,
  secureStorage: previewSecureStorageGateway,
  // In a browser, AsyncStorage runs on localStorage and expo-crypto on WebCrypto.
  storage: AsyncStorage,
  crypto: cryptoGateway,
  files: previewFilesGateway,
  camera: previewCameraGateway,
  pdfViewer: { PdfView: PreviewPdfView },
  datePicker: { Picker: PreviewDatePicker },
  connectivity: previewConnectivityGateway,
  device: previewDeviceGateway,
  server: createServerGateway(globalThis.keydayPreview?.apiUrl ?? getDevApiUrl(location.hostname)),
  operator: devOperator,
}

if (new URLSearchParams(location.search).has('closed')) {
  // As in a closed app, no screen is mounted and each run starts from storage alone.
  void devBackgroundTaskGateway.registerTask(() =>
    runBackgroundSync(new SessionManager(gateways, closeSettlementRoutes), gateways.push),
  )
} else {
  registerApp(gateways, devBackgroundTaskGateway)
}
