import { compareAsc } from 'date-fns/compareAsc'
import { isAfter } from 'date-fns/isAfter'

import {
  applyEditToDeadline,
  isClosedBySettling,
  type DeadlineChange,
} from '@/offline/predictions/deadlinePredictions'
import type { Deadline, ScheduledAlert, ScheduledDeadline } from '@/types/api'
import { listAlertTimes } from '@/utils/thresholds'

/** The server's limit, below the 64 pending notifications that iOS holds. */
const MAX_SEND_TIME_COUNT = 60

/** Also drops each alert that is left without a deadline. */
export const filterAlertDeadlines = (
  alerts: ScheduledAlert[],
  isRetained: (deadline: ScheduledDeadline, sendAt: string) => boolean,
): ScheduledAlert[] =>
  alerts
    .map((alert) => {
      const deadlines = alert.deadlines.filter((deadline) => isRetained(deadline, alert.sendAt))
      const removedCount = alert.deadlines.length - deadlines.length
      return { ...alert, deadlines, deadlineCount: alert.deadlineCount - removedCount }
    })
    .filter(({ deadlineCount }) => deadlineCount > 0)

/** The deadline after `edit`, with what `alerts` know of the fields that `edit` does not change. */
const predictDeadline = (alerts: ScheduledAlert[], edit: DeadlineChange): Deadline | null => {
  const savedAlerts = alerts.flatMap(({ sendAt, deadlines }) =>
    deadlines.filter(({ id }) => id === edit.recordId).map((deadline) => ({ ...deadline, sendAt })),
  )
  const lastAlert = savedAlerts.filter(({ sendAt }) => isAfter(sendAt, edit.createdAt)).at(-1)
  const lastWorkingDayAlertAt =
    savedAlerts.find(
      ({ threshold, dueAt }) => threshold === 'LastWorkingDay' && dueAt === lastAlert?.dueAt,
    )?.sendAt ?? null

  return applyEditToDeadline(
    lastAlert && { ...lastAlert, dueDate: null, lastWorkingDayAlertAt },
    edit,
  )
}

/** An unknown `isCreator` counts as true, so that no reminder is dropped before the next refetch. */
const buildAlerts = (
  deadline: Deadline | null,
  { involvement, isCreator = true }: DeadlineChange,
): ScheduledAlert[] => {
  if (!deadline || !involvement) return []
  const { id, kind, settlementId, title, dueAt, taskKind } = deadline
  const receivesReminders =
    involvement === 'Responsible' || (taskKind === 'Inspection' && isCreator)

  return listAlertTimes(deadline)
    .filter(({ threshold }) => receivesReminders || threshold === 'Overdue')
    .map(({ threshold, sendAt }) => ({
      sendAt: sendAt.toISOString(),
      deadlineCount: 1,
      deadlines: [{ id, kind, settlementId, title, dueAt, taskKind, threshold, involvement }],
    }))
}

/** A threshold that had passed at `edit.createdAt` is left to the server, which sends it on sync. */
const replaceUpcomingAlerts = (
  alerts: ScheduledAlert[],
  edit: DeadlineChange,
): ScheduledAlert[] => {
  const isAfterEdit = (sendAt: string): boolean => isAfter(sendAt, edit.createdAt)

  return [
    ...filterAlertDeadlines(
      alerts,
      ({ id }, sendAt) => id !== edit.recordId || !isAfterEdit(sendAt),
    ),
    ...buildAlerts(predictDeadline(alerts, edit), edit).filter(({ sendAt }) => isAfterEdit(sendAt)),
  ]
}

const mergeBySendTime = (alerts: ScheduledAlert[]): ScheduledAlert[] => {
  const alertsBySendTime = new Map<string, ScheduledAlert>()
  for (const { sendAt, deadlineCount, deadlines } of alerts) {
    const merged = alertsBySendTime.get(sendAt) ?? { deadlineCount: 0, deadlines: [] }
    alertsBySendTime.set(sendAt, {
      sendAt,
      deadlineCount: merged.deadlineCount + deadlineCount,
      deadlines: [...merged.deadlines, ...deadlines],
    })
  }

  return [...alertsBySendTime.values()]
}

/** Replaces the upcoming alerts of each edited deadline, so that they need not wait for a sync. */
export const applyEditsToAlerts = (
  serverAlerts: ScheduledAlert[],
  edits: DeadlineChange[],
): ScheduledAlert[] => {
  const alerts = mergeBySendTime(edits.reduce(replaceUpcomingAlerts, serverAlerts))

  return filterAlertDeadlines(alerts, (deadline) => !isClosedBySettling(deadline, edits))
    .sort((first, second) => compareAsc(first.sendAt, second.sendAt))
    .slice(0, MAX_SEND_TIME_COUNT)
}
