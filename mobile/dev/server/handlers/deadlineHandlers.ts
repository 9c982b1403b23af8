import type { Deadline, Involvement, Task } from '@/types/api'

import { getTimeInHours } from '../builders'
import type { HandlerContext, Handlers } from '../types'
import { listOwnSettlements, paginateRows, sortByDueTime, toSinglePage } from './lookups'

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
    .map((task) => toDeadline(task, addresses.get(task.settlementId) ?? ''))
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
  listScheduledAlerts: (_request, { records }) => toSinglePage(records.scheduledAlerts),
} satisfies Partial<Handlers>
