import fc from 'fast-check'

import { ROLES } from '../../src/schemas/common.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { revokeMember } from '../support/members.js'
import { cancelSettlement, reactivateSettlement } from '../support/settlements.js'
import { createTask, updateTask } from '../support/tasks.js'
import type { Team } from '../support/team.js'
import { createModelDeadline, type AlertModel } from './AlertModel.js'

/** Each command reads the parameters that it needs. Multiples of 6 hours often hit a threshold. */
const parametersArbitrary = fc.record({
  recordIndex: fc.nat(9),
  role: fc.constantFrom(...ROLES),
  assignee: fc.constantFrom(...ROLES),
  dueInHours: fc.constantFrom(-6, 6, 24, 30, 48, 54, 72),
  dueInDays: fc.nat(4),
  elapsedHours: fc.constantFrom(0, 6, 18, 24, 30),
})
type CommandParameters =
  typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Applies one change to both the server and `model`, or to neither if the rules forbid it. */
type Command = (model: AlertModel, team: Team, parameters: CommandParameters) => Promise<void>

const findWritableTask = ({ isCancelled, tasks }: AlertModel, recordIndex: number) =>
  isCancelled ? undefined : tasks[recordIndex % tasks.length]

const findWritableStage = ({ isCancelled, stages }: AlertModel, recordIndex: number) =>
  isCancelled ? undefined : stages[recordIndex % stages.length]

/** A date-only deadline is due at 17:00, which is 8 hours after the start's time of day. */
const getDueDate = ({ currentHour }: AlertModel, dayCount: number) => {
  const dueHour = (Math.floor(currentHour / 24) + dayCount) * 24 + 8
  return { dueHour, dueDate: getTimeInHours(dueHour).toISOString().slice(0, 10) }
}

const getScheduler = (model: AlertModel, { agent, owner }: Team) =>
  model.members.has('Agent') ? agent : owner

export const COMMANDS = {
  createTask: async (model, { members, settlement }, { role: creator, assignee, dueInHours }) => {
    if (model.isCancelled || !model.members.has(creator) || !model.members.has(assignee)) return
    const dueHour = model.currentHour + dueInHours
    const isInspection = creator === 'Agent'
    const { id } = await createTask(members[creator], settlement, {
      kind: isInspection ? 'Inspection' : 'General',
      assigneeId: members[assignee].id,
      dueAt: getTimeInHours(dueHour),
    })
    model.tasks.push({ ...createModelDeadline(id, dueHour), creator, assignee, isInspection })
  },

  moveTask: async (model, { owner }, { recordIndex, dueInHours }) => {
    const task = findWritableTask(model, recordIndex)
    if (!task) return
    model.moveDeadline(task, model.currentHour + dueInHours)
    await updateTask(owner, task, { dueAt: getTimeInHours(task.dueHour) })
  },

  reassignTask: async (model, { owner, members }, { recordIndex, assignee }) => {
    const task = findWritableTask(model, recordIndex)
    if (!task || !model.members.has(assignee)) return
    task.assignee = assignee
    await updateTask(owner, task, { assigneeId: members[assignee].id })
  },

  toggleCompletion: async (model, { owner }, { recordIndex }) => {
    const task = findWritableTask(model, recordIndex)
    if (!task) return
    if (task.isDone) model.reopenTask(task)
    else task.isDone = true
    await updateTask(owner, task, { done: task.isDone })
  },

  moveStage: async (model, team, { recordIndex, dueInDays }) => {
    const stage = findWritableStage(model, recordIndex)
    if (!stage) return
    const { dueHour, dueDate } = getDueDate(model, dueInDays)
    model.moveDeadline(stage, dueHour)
    await getScheduler(model, team).patch(`/stages/${stage.id}`, { dueDate }).expect(200)
  },

  clearStageDate: async (model, team, { recordIndex }) => {
    const stage = findWritableStage(model, recordIndex)
    if (!stage) return
    model.moveDeadline(stage, null)
    await getScheduler(model, team).patch(`/stages/${stage.id}`, { dueDate: null }).expect(200)
  },

  toggleStageCompletion: async (model, { owner }, { recordIndex }) => {
    const stage = findWritableStage(model, recordIndex)
    if (!stage) return
    stage.isDone = !stage.isDone
    const status = stage.isDone ? 'Complete' : 'InProgress'
    await owner.patch(`/stages/${stage.id}`, { status }).expect(200)
  },

  moveSettlementDate: async (model, { owner, settlement }, { dueInDays }) => {
    if (model.isCancelled) return
    const { dueHour, dueDate } = getDueDate(model, dueInDays)
    model.moveDeadline(model.settlementDate, dueHour)
    const body = { targetDate: dueDate, reason: 'Chain delay' }
    await owner.post(`/settlements/${settlement.id}/reschedule`, body).expect(200)
  },

  revokeMember: async (model, { owner, members, settlement }, { role }) => {
    if (role === 'Buyer') return
    model.revokeMember(role)
    await revokeMember(owner, settlement, members[role])
  },

  cancelSettlement: async (model, { owner, settlement }) => {
    model.isCancelled = true
    await cancelSettlement(owner, settlement)
  },

  reactivateSettlement: async (model, { owner, settlement }) => {
    model.isCancelled = false
    await reactivateSettlement(owner, settlement)
  },

  advanceClock: async (model, _team, { elapsedHours }) => {
    model.advanceClock(elapsedHours)
    await dispatchAlertsAtHour(model.currentHour)
  },
} satisfies Record<string, Command>

const COMMAND_WEIGHTS: [keyof typeof COMMANDS, number][] = [
  ['advanceClock', 10],
  ['createTask', 4],
  ['toggleCompletion', 5],
  ['reassignTask', 4],
  ['moveTask', 3],
  ['moveStage', 4],
  ['toggleStageCompletion', 2],
  ['moveSettlementDate', 2],
  ['clearStageDate', 1],
  ['reactivateSettlement', 3],
  ['cancelSettlement', 1],
  ['revokeMember', 1],
]

export const stepArbitrary = fc.record({
  commandName: fc.oneof(
    ...COMMAND_WEIGHTS.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  parameters: parametersArbitrary,
})
