import type { ServerMutation } from '@/hooks/useServerMutation'
import { getCurrentTask, useRemindTask, type RemindTarget } from '@/hooks/useTaskUpdates'
import { translate } from '@/lang/i18n'
import { hasErrorCode } from '@/services/http/ApiError'
import type { RemindResult } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'
import { formatTimeAgo } from '@/utils/relativeTime'
import { showSuccessToast, showToast } from '@/utils/toast'

export const isRecentlyReminded = ({ lastReminder }: RemindTarget, now: Date): boolean =>
  lastReminder !== null && now < new Date(lastReminder.nextAllowedAt)

const showResultToast = ({ task, hasAlertsOn }: RemindResult): void => {
  const name = task.assignee.shortName
  if (hasAlertsOn)
    return showSuccessToast(translate('taskUpdates.remind.sent', { name }), task.title)

  showToast({
    title: translate('taskUpdates.remind.alertsOff.title', { name }),
    body: translate('taskUpdates.remind.alertsOff.body'),
    tone: 'warning',
    icon: 'notifications-off',
  })
}

/** Returns false unless `error` says that a reminder was sent too recently. */
const showTooSoonToast = (error: unknown): boolean => {
  const lastReminder = getCurrentTask(error)?.lastReminder
  if (!lastReminder || !hasErrorCode(error, 'ALREADY_REMINDED')) return false

  const now = new Date()
  const sentTime = formatTimeAgo(lastReminder.sentAt, now).toLowerCase()
  const nextTime = formatDateAndTime(lastReminder.nextAllowedAt, now)
  showToast({
    title: translate('taskUpdates.remind.tooSoon.title', { time: sentTime }),
    body: translate('taskUpdates.remind.tooSoon.body', { time: nextTime }),
    tone: 'neutral',
    icon: 'notifications-active',
  })
  return true
}

/** Reminds a task's assignee, and says in a toast what reached them. */
export const useRemind = (): ServerMutation<RemindTarget> =>
  useRemindTask({ onSuccess: showResultToast, onError: showTooSoonToast })
