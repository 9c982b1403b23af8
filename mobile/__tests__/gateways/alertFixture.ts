import type { DeviceAlert } from '@/gateways/types'

export const alert: DeviceAlert = {
  id: 'alert-1',
  title: 'Check your deadline',
  body: 'Arrange home insurance',
  sendAt: new Date('2027-02-10T09:00:00Z'),
  target: { kind: 'Record', settlementId: 'settlement-1', refKind: 'Task', refId: 'task-1' },
  isSilent: false,
  canMarkDone: true,
}
