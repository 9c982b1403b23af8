import { compareAsc } from 'date-fns/compareAsc'
import { isAfter } from 'date-fns/isAfter'

import type { Edit } from '@/offline/edits/types'
import type { ScheduledAlert, ScheduledDeadline, Threshold } from '@/types/api'
import { getAlertTime, THRESHOLDS } from '@/utils/thresholds'

/** The server's limit, below the 64 pending notifications that iOS holds. */
const MAX_SEND_TIME_COUNT = 60

/** Also drops each alert that is left without a deadline. */
export const filterAlertDeadlines = (
  alerts: ScheduledAlert[],
  isRetained: (deadline: ScheduledDeadline, sendAt: string) => boolean,
): ScheduledAlert[] =>
  alerts
    .map(({ sendAt, deadlines }) => ({
      sendAt,
      deadlines: deadlines.filter((deadline) => isRetained(deadline, sendAt)),
    }))
    .filter(({ deadlines }) => deadlines.length > 0)

/** The thresholds at which the server will alert the user once it has accepted `edit`. */
const listThresholds = (serverAlerts: ScheduledAlert[], edit: Edit): readonly Threshold[] => {
  if (edit.involvement === 'Responsible') return THRESHOLDS
  if (edit.involvement === 'Waiting') {
    return edit.deadline?.taskKind === 'Inspection' ? THRESHOLDS : ['Overdue']
  }
  if (edit.kind !== 'updateStage') return []

  // The Buyer and the owner get alerts for other roles' stages, and no edit changes which.
  return serverAlerts
    .flatMap(({ deadlines }) => deadlines)
    .filter(({ id }) => id === edit.recordId)
    .map(({ threshold }) => threshold)
}

const buildAlerts = ({ deadline }: Edit, thresholds: readonly Threshold[]): ScheduledAlert[] => {
  if (!deadline) return []
  const { id, kind, settlementId, title, dueAt } = deadline

  return [...new Set(thresholds)].map((threshold) => ({
    sendAt: getAlertTime(dueAt, threshold).toISOString(),
    deadlines: [{ id, kind, settlementId, title, dueAt, threshold }],
  }))
}

/** A threshold that had passed at `edit.createdAt` is left to the server, which sends it on sync. */
const replaceUpcomingAlerts = (
  alerts: ScheduledAlert[],
  edit: Edit,
  thresholds: readonly Threshold[],
): ScheduledAlert[] => {
  const isAfterEdit = (sendAt: string): boolean => isAfter(sendAt, edit.createdAt)

  return [
    ...filterAlertDeadlines(
      alerts,
      ({ id }, sendAt) => id !== edit.recordId || !isAfterEdit(sendAt),
    ),
    ...buildAlerts(edit, thresholds).filter(({ sendAt }) => isAfterEdit(sendAt)),
  ]
}

const mergeBySendTime = (alerts: ScheduledAlert[]): ScheduledAlert[] => {
  const deadlinesBySendTime = new Map<string, ScheduledDeadline[]>()
  for (const { sendAt, deadlines } of alerts) {
    deadlinesBySendTime.set(sendAt, [...(deadlinesBySendTime.get(sendAt) ?? []), ...deadlines])
  }

  return [...deadlinesBySendTime].map(([sendAt, deadlines]) => ({ sendAt, deadlines }))
}

/** Replaces the upcoming alerts of each edited deadline, so that they need not wait for a sync. */
export const applyEditsToAlerts = (
  serverAlerts: ScheduledAlert[],
  edits: Edit[],
): ScheduledAlert[] => {
  let alerts = serverAlerts
  for (const edit of edits) {
    alerts = replaceUpcomingAlerts(alerts, edit, listThresholds(serverAlerts, edit))
  }

  return mergeBySendTime(alerts)
    .sort((first, second) => compareAsc(first.sendAt, second.sendAt))
    .slice(0, MAX_SEND_TIME_COUNT)
}
