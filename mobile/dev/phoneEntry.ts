import Constants from 'expo-constants'

import { createDeviceGateways } from '@/gateways/createDeviceGateways'
import { registerApp } from '@/registerApp'

import { devBackgroundTaskGateway } from './devBackgroundTaskGateway'
import { devOperator } from './devOperator'
import { FakePushGateway } from './FakePushGateway'
import { getDevApiUrl } from './getDevApiUrl'

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`)
const gateways = createDeviceGateways({ apiUrl: getDevApiUrl(hostname), operator: devOperator })

if (process.env.EXPO_PUBLIC_DEV_FAKE_PUSH === 'true') {
  globalThis.keydayPush = new FakePushGateway()
  gateways.push = globalThis.keydayPush
}

registerApp(gateways, devBackgroundTaskGateway)
