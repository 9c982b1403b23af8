import { readEnv } from '@/config/env'
import { createDeviceGateways } from '@/gateways/createDeviceGateways'
import { registerApp } from '@/registerApp'

registerApp(createDeviceGateways(readEnv()))
