import { translate } from '../lang/i18n.js'
import type { UpcomingAlertRow } from '../models/deadlineAlerts.js'
import type { DeadlineRow } from '../models/deadlines.js'
import type { Deadline, ScheduledAlert } from '../schemas/deadlines.js'
import { STAGE_KEYS } from '../schemas/stages.js'
import { presentPerson } from './people.js'
import { getStageLabel } from './stages.js'

export const getDeadlineTitle = ({
  taskTitle,
  stageKey,
}: Pick<DeadlineRow, 'taskTitle' | 'stageKey'>): string =>
  taskTitle ?? (stageKey ? getStageLabel(stageKey) : translate('labels.settlementDate'))

export const presentDeadline = (deadline: DeadlineRow): Deadline => ({
  id: deadline.deadlineId,
  kind: deadline.kind,
  settlementId: deadline.settlementId,
  settlementAddress: deadline.settlementAddress,
  dueAt: deadline.dueAt,
  dueDate: deadline.dueDate,
  taskKind: deadline.taskKind,
  title: getDeadlineTitle(deadline),
  stageOrder: deadline.stageKey && STAGE_KEYS.indexOf(deadline.stageKey) + 1,
  assignee: deadline.assigneeId ? presentPerson(deadline.assigneeId, deadline.assigneeName) : null,
})

/** Groups `rows`, which are in send time order, into one alert for each send time. */
export const presentScheduledAlerts = (rows: UpcomingAlertRow[]): ScheduledAlert[] => {
  const alertsByTime = new Map<number, ScheduledAlert>()
  for (const row of rows) {
    const alert = alertsByTime.get(row.sendAt.getTime()) ?? { sendAt: row.sendAt, deadlines: [] }
    alert.deadlines.push({ threshold: row.threshold, ...presentDeadline(row) })
    alertsByTime.set(row.sendAt.getTime(), alert)
  }
  return [...alertsByTime.values()]
}
