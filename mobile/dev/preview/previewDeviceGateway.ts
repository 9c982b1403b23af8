import { deviceGateway } from '@/gateways/deviceGateway'
import type { DeviceGateway } from '@/gateways/types'

export const previewDeviceGateway: DeviceGateway = {
  ...deviceGateway,
  playCompletionHaptic: async () => undefined,
  shareText: async (text) => window.alert(`On a phone, the share sheet opens with:\n\n${text}`),
  openSettings: async () => window.alert('On a phone, the device settings open.'),
}
