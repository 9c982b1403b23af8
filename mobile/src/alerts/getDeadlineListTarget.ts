import type { AlertTarget } from '@/gateways/types'
import type { Notification } from '@/types/api'

/**
 * The screen that lists all `deadlineCount` deadlines of one alert: their list in My deadlines if
 * `deadlines` shows that they share one, and otherwise the inbox.
 */
export const getDeadlineListTarget = (
  deadlines: Pick<Notification, 'involvement'>[],
  deadlineCount = deadlines.length,
): AlertTarget => {
  const involvement = deadlines[0]?.involvement
  const listedCount = deadlines.filter((deadline) => deadline.involvement === involvement).length

  return involvement && listedCount === deadlineCount
    ? { kind: 'MyDeadlines', involvement }
    : { kind: 'Notifications' }
}
