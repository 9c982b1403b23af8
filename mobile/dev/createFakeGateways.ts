import type { Gateways } from '@/gateways/types'

import { devOperator } from './devOperator'
import { FakePushGateway } from './FakePushGateway'
import { FakeCameraGateway } from './fakes/FakeCameraGateway'
import { FakeConnectivityGateway } from './fakes/FakeConnectivityGateway'
import {
  createFakeDatePickerGateway,
  type FakeDatePickerGateway,
} from './fakes/fakeDatePickerGateway'
import { FakeDeviceGateway } from './fakes/FakeDeviceGateway'
import { FakeFilesGateway } from './fakes/FakeFilesGateway'
import { FakePdfView } from './fakes/FakePdfView'
import { FakeSecureStorageGateway, FakeStorageGateway } from './fakes/FakeStorageGateway'
import { nodeCryptoGateway } from './fakes/nodeCryptoGateway'

export interface FakeGateways extends Omit<Gateways, 'server'> {
  push: FakePushGateway
  secureStorage: FakeSecureStorageGateway
  storage: FakeStorageGateway
  files: FakeFilesGateway
  camera: FakeCameraGateway
  datePicker: FakeDatePickerGateway
  connectivity: FakeConnectivityGateway
  device: FakeDeviceGateway
}

/** Returns one scriptable in-memory device. Render twice with it to simulate an app restart. */
export const createFakeGateways = (): FakeGateways => {
  const files = new FakeFilesGateway()

  return {
    push: new FakePushGateway(),
    secureStorage: new FakeSecureStorageGateway(),
    storage: new FakeStorageGateway(),
    crypto: nodeCryptoGateway,
    files,
    camera: new FakeCameraGateway(files),
    pdfViewer: { PdfView: FakePdfView },
    datePicker: createFakeDatePickerGateway(),
    connectivity: new FakeConnectivityGateway(),
    device: new FakeDeviceGateway(),
    operator: devOperator,
  }
}
