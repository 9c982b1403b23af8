import type { Settlement, Stage, StageFields } from '@/types/api'

import { buildTask, createId, getTimeInHours, toPerson } from '../builders'
import type { Records } from '../records'
import type { Handlers, ServerRequest } from '../types'
import {
  getOwnSettlement,
  getRow,
  getSettlementRow,
  listOwnSettlements,
  listSettlementRows,
  matchesFilter,
  paginateRows,
  sortByDueTime,
} from './lookups'

const changeStage = (stage: Stage, changes: StageFields, userId: string): void => {
  const { status, blockedReason = null, dueDate } = changes
  const wasComplete = stage.status === 'Complete'
  Object.assign(stage, changes)
  if (dueDate !== undefined) stage.dueAt = dueDate && new Date(`${dueDate}T17:00`).toISOString()
  if (status && !(wasComplete && status === 'Complete')) {
    stage.blockedReason = blockedReason
    stage.completedAt = status === 'Complete' ? getTimeInHours(0) : null
    stage.completedBy = status === 'Complete' ? userId : null
  }
}

const updateProgress = (settlement: Settlement): void => {
  const { stages } = settlement
  const completeStages = stages.filter(({ status }) => status === 'Complete')
  settlement.progress = Math.floor((completeStages.length / stages.length) * 100)
  settlement.status = stages.at(-1)?.status === 'Complete' ? 'Settled' : 'Active'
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
    const listedTasks = tasks
      .filter(({ done }) => matchesFilter(done, query.done))
      .map(({ reminders, ...task }) => task)
    return paginateRows(sortByDueTime(listedTasks), query)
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
      changeStage(stage, changes, context.getUser().id)
      updateProgress(settlement)
    })
    return stage
  },
} satisfies Partial<Handlers>
