import { REMINDER_INTERVAL_HOURS } from '../config/durations.js'
import { selectMutedUserIds } from '../models/notifications.js'
import { saveTaskReminder, type TaskRow } from '../models/tasks.js'
import { presentTask } from '../presenters/tasks.js'
import { assertWritePermitted } from '../rules/access.js'
import { getTaskPermissions, isRecentlyReminded } from '../rules/tasks.js'
import type { RemindResult } from '../schemas/tasks.js'
import { ApiError } from '../utils/ApiError.js'
import type { SettlementScope } from './settlementScope.js'
import { recordTaskEvent } from './taskChanges.js'
import { assertTaskOpen } from './taskScope.js'

/** Notifies the assignee as an overdue alert does. Throws unless `canRemind` and the limit allow it. */
export const remindAssignee = async (scope: SettlementScope, task: TaskRow): Promise<TaskRow> => {
  assertTaskOpen(scope, task)
  assertWritePermitted(scope, getTaskPermissions(scope, task).canRemind)
  if (isRecentlyReminded(task, scope.now)) {
    throw new ApiError('ALREADY_REMINDED', {
      values: { hours: REMINDER_INTERVAL_HOURS },
      currentRecord: presentTask(scope, task),
    })
  }

  await recordTaskEvent(scope, task, {
    type: 'TaskReminded',
    details: { taskKind: task.kind },
    notify: { kind: 'Deadline', recipientIds: [task.assigneeId] },
  })
  return saveTaskReminder(scope.transaction, task.id, scope.userId, scope.now)
}

export const loadRemindResult = async (
  scope: SettlementScope,
  task: TaskRow,
): Promise<RemindResult> => {
  const mutedIds = await selectMutedUserIds(scope.transaction, [task.assigneeId], 'Deadline')
  return { task: presentTask(scope, task), hasAlertsOn: mutedIds.length === 0 }
}
