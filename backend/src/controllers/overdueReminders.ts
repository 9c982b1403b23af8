import type { UserContext } from '../context.js'
import { selectOverdueWaitingDeadlines, type DeadlineKeyRow } from '../models/deadlines.js'
import { isRecentlyReminded, getTaskPermissions } from '../rules/tasks.js'
import type { ReminderBatch, ReminderOutcome } from '../schemas/deadlines.js'
import { createPage, encodeTimeCursor, type TimePageQuery } from '../schemas/pagination.js'
import { claimRequestKeys, isRequestKeyClaimed } from '../services/idempotency.js'
import { loadRemindResult, remindAssignee } from '../services/taskReminders.js'
import { writeTask } from '../services/taskScope.js'
import { ApiError } from '../utils/ApiError.js'

const ignoreUnavailableTask = (error: unknown): null => {
  if (error instanceof ApiError && error.code === 'RECORD_UNAVAILABLE') return null
  throw error
}

/** Resolves with null for a task that was completed, moved or removed after it was selected. */
const remindIfOverdue = async (
  context: UserContext,
  { deadlineId: id, kind }: DeadlineKeyRow,
  idempotencyKey?: string,
): Promise<ReminderOutcome | null> => {
  if (kind !== 'Task') return 'NotATask'

  return writeTask(context, id, async (scope, task): Promise<ReminderOutcome | null> => {
    if (task.dueAt > scope.now || !getTaskPermissions(scope, task).canRemind) return null

    if (isRecentlyReminded(task, scope.now)) {
      if (!(await isRequestKeyClaimed(scope, id, idempotencyKey))) return 'RecentlyReminded'
    } else {
      await claimRequestKeys(scope, id, { idempotencyKey })
      await remindAssignee(scope, task)
    }
    const { hasAlertsOn } = await loadRemindResult(scope, task)
    return hasAlertsOn ? 'Reminded' : 'AlertsOff'
  }).catch(ignoreUnavailableTask)
}

/** Each task has its own transaction, so the request never holds two settlements' locks. */
export const remindOverdueTasks = async (
  context: UserContext,
  query: TimePageQuery,
  idempotencyKey?: string,
): Promise<ReminderBatch> => {
  const { database, userId, getNow } = context
  const rows = await selectOverdueWaitingDeadlines(database.asUser(userId), userId, query, getNow())
  const page = createPage(
    rows,
    query.limit,
    ({ dueAt, deadlineId }) => encodeTimeCursor(dueAt, deadlineId),
    (row) => row,
  )

  const items: ReminderBatch['items'] = []
  for (const deadline of page.items) {
    const outcome = await remindIfOverdue(context, deadline, idempotencyKey)
    if (outcome)
      items.push({ id: deadline.deadlineId, settlementId: deadline.settlementId, outcome })
  }
  return { items, nextCursor: page.nextCursor }
}
