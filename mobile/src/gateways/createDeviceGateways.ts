import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Env } from '@/config/env'
import { cameraGateway } from '@/gateways/cameraGateway'
import { createConnectivityGateway } from '@/gateways/connectivityGateway'
import { cryptoGateway } from '@/gateways/cryptoGateway'
import { datePickerGateway } from '@/gateways/datePickerGateway'
import { deviceGateway } from '@/gateways/deviceGateway'
import { filesGateway } from '@/gateways/filesGateway'
import { pdfViewerGateway } from '@/gateways/pdfViewerGateway'
import { createPushGateway } from '@/gateways/pushGateway'
import { createSecureStorageGateway } from '@/gateways/secureStorageGateway'
import { createServerGateway } from '@/gateways/serverGateway'
import type { Gateways } from '@/gateways/types'

/** Call once, before the first render: it configures NetInfo and expo-notifications globally. */
export const createDeviceGateways = ({ apiUrl, operator }: Env): Gateways => {
  const secureStorage = createSecureStorageGateway()

  return {
    push: createPushGateway(secureStorage),
    secureStorage,
    storage: AsyncStorage,
    crypto: cryptoGateway,
    files: filesGateway,
    camera: cameraGateway,
    pdfViewer: pdfViewerGateway,
    datePicker: datePickerGateway,
    connectivity: createConnectivityGateway(),
    device: deviceGateway,
    server: createServerGateway(apiUrl),
    operator,
  }
}
