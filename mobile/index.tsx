import { readEnv } from '@/config/env'
import { createDeviceGateways } from '@/gateways/createDeviceGateways'
import { registerApp } from '@/gateways/registerApp'

registerApp(createDeviceGateways(readEnv()))
