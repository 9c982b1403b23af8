import type { Deadline, FollowUp, Involvement, ReminderAttempt, Task } from '@/types/api'

import { getTimeInHours } from '../builders'
import type { HandlerContext, Handlers } from '../types'
import { getRow, listOwnSettlements, paginateRows, sortByDueTime, toSinglePage } from './lookups'
import { remindAssignee } from './taskUpdateHandlers'

const toDeadline = (
  { id, settlementId, title, dueAt, lastWorkingDayAlertAt, kind, assignee }: Task,
  settlementAddress: string,
): Deadline => ({
  id,
  kind: 'Task',
  settlementId,
  settlementAddress,
  title,
  dueAt,
  lastWorkingDayAlertAt,
  dueDate: null,
  stageOrder: null,
  taskKind: kind,
  assignee,
})

const toFollowUp = ({ seenAt, lastReminder, extensionRequest, lastComment }: Task): FollowUp => ({
  assigneeRole: null,
  seenAt,
  lastReminder,
  extensionRequest,
  lastComment,
})

/** Responsible: the user's tasks and `records.deadlines`. Waiting: the tasks that they gave others. */
export const listDeadlines = (
  context: HandlerContext,
  involvement: Involvement = 'Responsible',
): Deadline[] => {
  const { records, getUser } = context
  const userId = getUser().id
  const addresses = new Map(listOwnSettlements(context).map(({ id, address }) => [id, address]))
  const isListed = ({ assigneeId, creator }: Task): boolean =>
    involvement === 'Responsible'
      ? assigneeId === userId
      : assigneeId !== userId && creator.id === userId
  const taskDeadlines = records.tasks
    .filter((task) => !task.done && isListed(task))
    .map((task) => ({
      ...toDeadline(task, addresses.get(task.settlementId) ?? ''),
      followUp: involvement === 'Waiting' ? toFollowUp(task) : undefined,
    }))
  const deadlines = [...taskDeadlines, ...(involvement === 'Responsible' ? records.deadlines : [])]

  return sortByDueTime(deadlines.filter(({ settlementId }) => addresses.has(settlementId)))
}

export const deadlineHandlers = {
  listDeadlines: ({ query }, context) =>
    paginateRows(listDeadlines(context, query.involvement), query),
  getDeadlineCounts: ({ query }, context) => {
    const deadlines = listDeadlines(context, query.involvement)
    const countDueWithin = (hours: number): number =>
      deadlines.filter(({ dueAt }) => Date.parse(dueAt) <= Date.parse(getTimeInHours(hours))).length

    return {
      overdue: countDueWithin(0),
      dueSoon: countDueWithin(48) - countDueWithin(0),
      later: deadlines.length - countDueWithin(48),
    }
  },
  listPendingItems: ({ query }, { records }) => {
    const items = records.pendingItems.filter(({ kind }) => kind === query.kind)
    return { ...paginateRows(items, query), totalCount: items.length }
  },
  remindOverdueTasks: ({ query }, context) => {
    const { items, nextCursor } = paginateRows(
      listDeadlines(context, 'Waiting').filter(({ dueAt }) => dueAt <= getTimeInHours(0)),
      query,
    )
    const attempts = items.map(({ id, settlementId }): ReminderAttempt => {
      const task = getRow(context.records.tasks, id)
      if (task.lastReminder) return { id, settlementId, outcome: 'RecentlyReminded' }

      const { hasAlertsOn } = remindAssignee(context, task)
      return { id, settlementId, outcome: hasAlertsOn ? 'Reminded' : 'AlertsOff' }
    })
    return { items: attempts, nextCursor }
  },
  listScheduledAlerts: (_request, { records }) => toSinglePage(records.scheduledAlerts),
} satisfies Partial<Handlers>
