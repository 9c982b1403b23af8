import { getDeadlineListTarget } from '@/alerts/getDeadlineListTarget'
import type { AlertTarget } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import type { Notification, NotificationKind, Threshold } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { describeNotification } from '@/utils/describeNotification'
import type { EventSymbol } from '@/utils/eventSymbols'
import { getEventTab } from '@/utils/getEventTab'

/** The content of one toast or one device alert. */
export interface AlertSummary extends EventSymbol {
  title: string
  body: string
  caption?: string
  target: AlertTarget
  isItemDeleted?: boolean
}

const URGENCY_ORDER: (Threshold | NotificationKind)[] = [
  // A member's reminder, which has no threshold.
  'Deadline',
  'Overdue',
  'Critical',
  'Due24h',
  'Due48h',
  'DocumentRequest',
  'Approval',
  // A request or review can raise this alert at once, and its own headline says more.
  'LastWorkingDay',
  'StageChange',
  'TaskUpdate',
  'Query',
]

const getUrgencyRank = ({ threshold, kind }: Notification): number =>
  URGENCY_ORDER.indexOf(threshold ?? kind)

export const isDeletion = ({ type }: Notification): boolean =>
  type === 'TaskDeleted' || type === 'DocumentDeleted'

/**
 * Keeps each record's deletion, or else its most urgent notification, most urgent first. The newer
 * of equals wins.
 */
const pickMostUrgentByRecord = (notifications: Notification[]): Notification[] => {
  const notificationsByRecord = new Map<string, Notification>()
  const deletedIds = notifications.filter(isDeletion).map(({ refId }) => refId)
  const sortedNotifications = notifications
    .filter((notification) => isDeletion(notification) || !deletedIds.includes(notification.refId))
    .sort(
      (first, second) =>
        getUrgencyRank(first) - getUrgencyRank(second) || Number(second.id) - Number(first.id),
    )
  for (const notification of sortedNotifications) {
    const recordKey = `${notification.refKind}:${notification.refId}`
    if (!notificationsByRecord.has(recordKey)) notificationsByRecord.set(recordKey, notification)
  }

  return [...notificationsByRecord.values()]
}

/** Returns `undefined` for an empty list. With `isTruncated`, each count is shown as a minimum. */
export const summarizeNotifications = (
  notifications: Notification[],
  now: Date,
  { isTruncated = false } = {},
): AlertSummary | undefined => {
  const items = pickMostUrgentByRecord(notifications)
  const [mostUrgent] = items
  if (!mostUrgent) return undefined

  const { settlementId, settlementAddress, refKind, refId, title, type } = mostUrgent
  const { headline, details, symbol } = describeNotification(mostUrgent, now)
  if (items.length === 1) {
    const isItemDeleted = isDeletion(mostUrgent)
    return {
      ...symbol,
      title: headline,
      body: details.join('\n'),
      caption: splitAddress(settlementAddress).firstLine,
      isItemDeleted,
      target: isItemDeleted
        ? { kind: 'Notifications' }
        : { kind: 'Record', settlementId, refKind, refId, tab: getEventTab(type) },
    }
  }

  const suffix = isTruncated ? '+' : ''
  const counts = {
    itemCount: `${items.length}${suffix}`,
    otherCount: `${items.length - 1}${suffix}`,
  }
  if (items.every(({ kind }) => kind === 'Deadline')) {
    return {
      ...symbol,
      title: translate('notifications.batch.deadlines', counts),
      body: translate('notifications.batch.titles', { ...counts, title }),
      target: getDeadlineListTarget(items),
    }
  }

  return {
    icon: 'notifications',
    tone: 'primary',
    title: translate('notifications.batch.updates', counts),
    body: [headline, ...details.slice(0, 1)].join(' · '),
    target: { kind: 'Notifications' },
  }
}
