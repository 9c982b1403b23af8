import { max } from 'date-fns/max'

import type { Notification } from '@/types/api'
import { listEventExcerpts } from '@/utils/describeEvent'
import { getEventSymbol, type EventSymbol } from '@/utils/eventSymbols'
import { formatDueStatus } from '@/utils/relativeTime'
import { getAlertTime, isFixedThreshold, isSuperseded } from '@/utils/thresholds'

interface NotificationDescription {
  headline: string
  details: string[]
  symbol: EventSymbol
}

const listDetails = (notification: Notification, now: Date): string[] =>
  listEventExcerpts(
    notification.isTitleInSummary ? { ...notification, title: null } : notification,
    now,
  )

/**
 * An open deadline's alert carries the real time left: as the headline of its latest reminder, and
 * as a detail otherwise. A resolved or superseded alert loses its colour.
 */
export const describeNotification = (
  notification: Notification,
  now: Date,
): NotificationDescription => {
  const { summary, threshold, dueAt, resolution, createdAt } = notification
  const details = listDetails(notification, now)
  const symbol = getEventSymbol(notification)
  const mutedSymbol: EventSymbol = { ...symbol, tone: 'neutral' }

  if (resolution) return { headline: summary, details, symbol: mutedSymbol }
  if (!threshold || !dueAt) return { headline: summary, details, symbol }

  // `now` advances once a minute, so it can precede an alert that has just arrived.
  const alertTime = isFixedThreshold(threshold) ? getAlertTime(dueAt, threshold) : createdAt
  const lastWorkingDayAlertAt = isFixedThreshold(threshold) ? null : createdAt
  const dueStatus = formatDueStatus({ dueAt, lastWorkingDayAlertAt }, max([now, alertTime]))
  if (isSuperseded(threshold, dueAt, now)) {
    return { headline: summary, details: [...details, dueStatus], symbol: mutedSymbol }
  }

  // An inspection's overdue alert asks a question, which the due status must not replace.
  return threshold === 'Overdue' && notification.taskKind === 'Inspection'
    ? { headline: summary, details: [...details, dueStatus], symbol }
    : { headline: dueStatus, details, symbol }
}
