import AsyncStorage from '@react-native-async-storage/async-storage'

import { cryptoGateway } from '@/gateways/cryptoGateway'
import { createServerGateway } from '@/gateways/serverGateway'
import { registerApp } from '@/registerApp'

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

registerApp({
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
})
