import { compareAsc } from 'date-fns/compareAsc'
import { isAfter } from 'date-fns/isAfter'

import type { Edit } from '@/offline/edits/types'
import type { ScheduledAlert, ScheduledDeadline } from '@/types/api'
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

/** A stage edit does not change who is involved, so the server's alerts for the stage tell. */
const findInvolvement = (serverAlerts: ScheduledAlert[], edit: Edit): Edit['involvement'] => {
  if (edit.involvement || edit.kind !== 'updateStage') return edit.involvement

  const deadlines = serverAlerts.flatMap((alert) => alert.deadlines)
  return deadlines.find(({ id }) => id === edit.recordId)?.involvement ?? null
}

const buildAlerts = ({ deadline }: Edit, involvement: Edit['involvement']): ScheduledAlert[] => {
  if (!deadline || !involvement) return []
  const { id, kind, settlementId, title, dueAt, taskKind } = deadline
  const receivesReminders = involvement === 'Responsible' || taskKind === 'Inspection'

  return listAlertTimes(deadline)
    .filter(({ threshold }) => receivesReminders || threshold === 'Overdue')
    .map(({ threshold, sendAt }) => ({
      sendAt: sendAt.toISOString(),
      deadlineCount: 1,
      deadlines: [{ id, kind, settlementId, title, dueAt, threshold, involvement }],
    }))
}

/** A threshold that had passed at `edit.createdAt` is left to the server, which sends it on sync. */
const replaceUpcomingAlerts = (
  alerts: ScheduledAlert[],
  edit: Edit,
  involvement: Edit['involvement'],
): ScheduledAlert[] => {
  const isAfterEdit = (sendAt: string): boolean => isAfter(sendAt, edit.createdAt)

  return [
    ...filterAlertDeadlines(
      alerts,
      ({ id }, sendAt) => id !== edit.recordId || !isAfterEdit(sendAt),
    ),
    ...buildAlerts(edit, involvement).filter(({ sendAt }) => isAfterEdit(sendAt)),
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
  edits: Edit[],
): ScheduledAlert[] => {
  let alerts = serverAlerts
  for (const edit of edits) {
    alerts = replaceUpcomingAlerts(alerts, edit, findInvolvement(serverAlerts, edit))
  }

  return mergeBySendTime(alerts)
    .sort((first, second) => compareAsc(first.sendAt, second.sendAt))
    .slice(0, MAX_SEND_TIME_COUNT)
}
