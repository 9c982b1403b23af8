import type { UserContext } from '../context.js'
import { selectSentAlerts } from '../models/deadlineAlerts.js'
import { selectMutedUserIds } from '../models/notifications.js'
import { findTask, type TaskRow } from '../models/tasks.js'
import { presentPerson } from '../presenters/people.js'
import { assertWritePermitted, requireMember } from '../rules/access.js'
import { listAlertTimes } from '../rules/alertTimes.js'
import { canCreateTask } from '../rules/tasks.js'
import type { ReminderPreview, ReminderPreviewQuery } from '../schemas/reminderPreview.js'
import { readSettlement, type SettlementScope } from '../services/settlementScope.js'

/** Matches `receives_reminders` of the view `open_deadlines`. */
const listRecipientIds = (
  { userId }: SettlementScope,
  { assigneeId, kind }: ReminderPreviewQuery,
  task: TaskRow | undefined,
): string[] => {
  if (task?.done) return []

  const isInspection = (task?.kind ?? kind) === 'Inspection'
  return isInspection ? [assigneeId, task?.creatorId ?? userId] : [assigneeId]
}

/** What saving a task with this assignee and due time would send. */
export const previewReminders = (
  context: UserContext,
  settlementId: string,
  query: ReminderPreviewQuery,
): Promise<ReminderPreview> =>
  readSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    const { transaction, members, now } = scope
    const { taskId, assigneeId, dueAt } = query
    assertWritePermitted(scope, canCreateTask(scope, 'General'))
    requireMember(scope, assigneeId)

    const task = taskId ? await findTask(transaction, taskId) : undefined
    const recipientIds = listRecipientIds(scope, query, task)
    const keepsDueTime = task && task.dueAt.getTime() === dueAt?.getTime()
    const [mutedIds, sentAlerts] = await Promise.all([
      selectMutedUserIds(transaction, recipientIds, 'Deadline'),
      keepsDueTime ? selectSentAlerts(transaction, task.id) : [],
    ])

    const alertTimes = dueAt ? listAlertTimes(dueAt, scope.settlement) : []
    const passedThreshold = alertTimes.findLast(({ scheduledAt }) => scheduledAt <= now)?.threshold
    const alertedIds = sentAlerts
      .filter(({ threshold }) => threshold === passedThreshold)
      .map(({ recipientId }) => recipientId)

    return {
      recipients: members
        .filter(({ userId }) => recipientIds.includes(userId))
        .map(({ userId, displayName }) => ({
          ...presentPerson(userId, displayName, scope.settlement.namesakeIds),
          hasAlertsOn: !mutedIds.includes(userId),
          isRemindedNow: passedThreshold !== undefined && !alertedIds.includes(userId),
        })),
      upcomingAlerts: dueAt ? alertTimes.filter(({ scheduledAt }) => scheduledAt > now) : null,
    }
  })
