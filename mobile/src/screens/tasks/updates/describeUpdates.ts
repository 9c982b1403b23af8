import { daysInWeek } from 'date-fns/constants'

import { translate } from '@/lang/i18n'
import type { ExtensionRequest, Task } from '@/types/api'
import {
  formatDate,
  formatDateAndTime,
  formatDay,
  formatDayAndTime,
  formatTime,
} from '@/utils/dateFormat'
import { countDaysUntil, toTimeOnly } from '@/utils/dates'
import { formatTimeAgo } from '@/utils/relativeTime'

/** "Seen 2 hours ago" or "Not seen yet". */
export const describeSeenState = ({ seenAt }: Pick<Task, 'seenAt'>, now: Date): string =>
  seenAt
    ? translate('taskUpdates.seen', { time: formatTimeAgo(seenAt, now).toLowerCase() })
    : translate('taskUpdates.notSeen')

/** Gives the requested time of day only if it differs from the task's. */
export const describeExtensionRequest = (
  task: Task,
  { dueAt, reason }: ExtensionRequest,
  now: Date,
): string => {
  const keepsTime = toTimeOnly(dueAt) === toTimeOnly(task.dueAt)
  const time = keepsTime ? formatDate(dueAt, now) : formatDateAndTime(dueAt, now)
  const request = translate('taskUpdates.extension.request', { time, reason })

  return task.permissions.canMove
    ? request
    : `${request}\n${translate('taskUpdates.extension.waiting')}`
}

/** "Keep Monday" where a weekday identifies `dueAt`, and otherwise "Keep the date". */
export const getKeepLabel = (dueAt: string, now: Date): string => {
  const dayCount = countDaysUntil(dueAt, now)
  return dayCount > 1 && dayCount < daysInWeek
    ? translate('taskUpdates.extension.keepDay', { day: formatDay(dueAt, now) })
    : translate('taskUpdates.extension.keepDate')
}

/** "08:12" for today, and otherwise "Yesterday, 08:12". */
export const formatUpdateTime = (createdAt: string, now: Date): string =>
  countDaysUntil(createdAt, now) === 0 ? formatTime(createdAt) : formatDayAndTime(createdAt, now)
