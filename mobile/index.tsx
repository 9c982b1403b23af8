import { readEnv } from '@/config/env'
import { backgroundTaskGateway } from '@/gateways/backgroundTaskGateway'
import { createDeviceGateways } from '@/gateways/createDeviceGateways'
import { registerApp } from '@/registerApp'

registerApp(createDeviceGateways(readEnv()), backgroundTaskGateway)
