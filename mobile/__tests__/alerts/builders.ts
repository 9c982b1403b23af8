import type { PermissionStatus } from '@/gateways/types'
import type { Notification, ScheduledAlert } from '@/types/api'

import { createFakeGateways } from '../../dev/createFakeGateways'
import { buildNotification, buyer, getTimeInHours } from '../../dev/server/builders'

export const buildDeadlineAlert = (overrides: Partial<Notification> = {}) =>
  buildNotification({
    kind: 'Deadline',
    type: 'DeadlineAlert',
    summary: '24-hour reminder',
    taskKind: 'General',
    threshold: 'Due24h',
    involvement: 'Responsible',
    dueAt: getTimeInHours(23),
    ...overrides,
  })

/** The scheduled form of the deadline alerts in `notifications`. */
export const toScheduledAlert = (
  notifications: Notification[],
  sendAt = getTimeInHours(1),
): ScheduledAlert => ({
  sendAt,
  deadlineCount: notifications.length,
  deadlines: notifications.map(
    ({ refId, settlementId, title, dueAt, taskKind, threshold, involvement }) => ({
      id: refId,
      kind: 'Task',
      settlementId,
      title: title!,
      dueAt: dueAt!,
      taskKind,
      threshold: threshold!,
      involvement: involvement!,
    }),
  ),
})

/** The `renderApp` options of a device with this system permission and account opt-in. */
export const buildConsentOptions = (permission: PermissionStatus, pushOptIn: boolean) => {
  const gateways = createFakeGateways()
  gateways.push.permission = permission
  return { gateways, users: [{ ...buyer, pushOptIn }] }
}
