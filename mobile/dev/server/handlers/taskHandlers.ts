import { buildStagePatch } from '@/offline/edits/stageEdits'
import { getInvolvement, toDeadline } from '@/offline/edits/taskEdits'
import { compareByDueTime, countDeadlines } from '@/offline/predictions/deadlinePredictions'
import { summarizeStages } from '@/offline/predictions/settlementPredictions'
import type { Involvement } from '@/services/deadlineService'
import type { Deadline } from '@/types/api'

import { buildTask, createId, getTimeInHours, toPerson } from '../builders'
import type { Records } from '../records'
import type { HandlerContext, Handlers, ServerRequest } from '../types'
import {
  getOwnSettlement,
  getRow,
  getSettlementRow,
  listOwnSettlements,
  listSettlementRows,
  matchesFilter,
  paginateRows,
  toSinglePage,
} from './lookups'

export const listDeadlines = (
  context: HandlerContext,
  involvement: Involvement = 'Responsible',
): Deadline[] => {
  const { records, getUser } = context
  const addresses = new Map(listOwnSettlements(context).map(({ id, address }) => [id, address]))
  const taskDeadlines = records.tasks
    .filter((task) => !task.done && getInvolvement(task, getUser().id) === involvement)
    .map((task) => toDeadline(task, addresses.get(task.settlementId) ?? ''))

  return [...taskDeadlines, ...(involvement === 'Responsible' ? records.deadlines : [])]
    .filter(({ settlementId }) => addresses.has(settlementId))
    .sort(compareByDueTime)
}

/** Skips `write` for a repeated idempotency key. */
const applyOnce = ({ appliedEdits }: Records, request: ServerRequest, write: () => void): void => {
  const { idempotencyKey } = request
  if (idempotencyKey && appliedEdits.some((edit) => edit.idempotencyKey === idempotencyKey)) return
  write()
  appliedEdits.push(request)
}

/** `expected` is ignored: a test scripts a conflict. */
export const taskHandlers = {
  listTasks: ({ query }, context) => {
    const tasks = listSettlementRows(context, context.records.tasks, query.settlementId)
    return paginateRows(
      tasks.filter(({ done }) => matchesFilter(done, query.done)).sort(compareByDueTime),
      query,
    )
  },
  getTask: ({ params }, context) => getSettlementRow(context, context.records.tasks, params.id),
  createTask: (request, context) => {
    const { records, getUser } = context
    const { id = createId(), ...fields } = request.body
    if (
      !listSettlementRows(context, records.tasks, fields.settlementId).some(
        (task) => task.id === id,
      )
    ) {
      const assignee = toPerson(getRow(records.users, fields.assigneeId))
      records.tasks.push(buildTask({ ...fields, id, assignee, creator: toPerson(getUser()) }))
      records.appliedEdits.push(request)
    }
    return getRow(records.tasks, id)
  },
  updateTask: (request, context) => {
    const { records } = context
    const { expected, ...changes } = request.body
    const task = getSettlementRow(context, records.tasks, request.params.id)
    applyOnce(records, request, () => {
      Object.assign(task, changes)
      if (changes.assigneeId) task.assignee = toPerson(getRow(records.users, changes.assigneeId))
      if (changes.done !== undefined) task.doneAt = changes.done ? getTimeInHours(0) : null
    })
    return task
  },
  deleteTask: (request, { records }) => {
    if (records.tasks.some(({ id }) => id === request.params.id)) records.appliedEdits.push(request)
    records.tasks = records.tasks.filter(({ id }) => id !== request.params.id)
  },

  updateStage: (request, context) => {
    const { expected, ...changes } = request.body
    const stage = getRow(
      listOwnSettlements(context).flatMap(({ stages }) => stages),
      request.params.id,
    )
    const settlement = getOwnSettlement(context, stage.settlementId)
    applyOnce(context.records, request, () => {
      Object.assign(
        stage,
        buildStagePatch({ now: new Date(), userId: context.getUser().id }, changes),
      )
      const { progress, status } = summarizeStages(settlement.stages, settlement.status)
      Object.assign(settlement, { progress, status })
    })
    return stage
  },

  listDeadlines: ({ query }, context) =>
    paginateRows(listDeadlines(context, query.involvement), query),
  getDeadlineCounts: ({ query }, context) =>
    countDeadlines(listDeadlines(context, query.involvement), new Date()),
  listScheduledAlerts: (_request, { records }) => toSinglePage(records.scheduledAlerts),
} satisfies Partial<Handlers>
