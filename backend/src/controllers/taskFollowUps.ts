import { isEqual } from 'date-fns'

import type { UserContext } from '../context.js'
import { publishLiveMessage } from '../models/events.js'
import { saveTaskSeen } from '../models/tasks.js'
import { presentTask } from '../presenters/tasks.js'
import { getTaskViewerIds } from '../rules/tasks.js'
import type { RemindResult, Task } from '../schemas/tasks.js'
import { claimRequestKeys } from '../services/idempotency.js'
import { loadRemindResult, remindAssignee } from '../services/taskReminders.js'
import { writeTask } from '../services/taskScope.js'

export const remindTask = (
  context: UserContext,
  id: string,
  idempotencyKey?: string,
): Promise<RemindResult> =>
  writeTask(context, id, async (scope, task) => {
    const shouldApply = await claimRequestKeys(scope, id, { idempotencyKey })
    return loadRemindResult(scope, shouldApply ? await remindAssignee(scope, task) : task)
  })

/** Changes nothing unless the caller is the assignee. It records no event and notifies nobody. */
export const markTaskSeen = (context: UserContext, id: string, dueAt: Date): Promise<Task> =>
  writeTask(context, id, async (scope, task) => {
    const isFirstView = task.assigneeId === scope.userId && !task.seenAt
    if (!isFirstView || !isEqual(task.dueAt, dueAt)) return presentTask(scope, task)

    await publishLiveMessage(scope.transaction, getTaskViewerIds(scope, task), {
      type: 'RecordChanged',
      settlementId: task.settlementId,
      refKind: 'Task',
      refId: id,
    })
    return presentTask(scope, await saveTaskSeen(scope.transaction, id, scope.now))
  })
