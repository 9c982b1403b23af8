import { selectSentAlerts } from '../models/deadlineAlerts.js'
import type { TaskRow } from '../models/tasks.js'
import { listAlertTimes } from '../rules/alertTimes.js'
import type { Reminder } from '../schemas/tasks.js'
import type { SettlementScope } from './settlementScope.js'

/** Each alert of the task's current due time, and when its current assignee was sent it. */
export const loadReminders = async (scope: SettlementScope, task: TaskRow): Promise<Reminder[]> => {
  const assigneeAlerts = (await selectSentAlerts(scope.transaction, task.id)).filter(
    ({ recipientId }) => recipientId === task.assigneeId,
  )

  return listAlertTimes(task.dueAt, scope.settlement).map(({ threshold, scheduledAt }) => ({
    threshold,
    scheduledAt,
    sentAt: assigneeAlerts.find((alert) => alert.threshold === threshold)?.sentAt ?? null,
  }))
}
