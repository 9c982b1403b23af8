import fc from 'fast-check'

import { ROLES } from '../../src/schemas/common.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { revokeMember } from '../support/members.js'
import { cancelSettlement, reactivateSettlement } from '../support/settlements.js'
import { createTask, updateTask } from '../support/tasks.js'
import type { Team } from '../support/team.js'
import type { AlertModel } from './AlertModel.js'

/** Each command reads the parameters that it needs. Multiples of 6 hours often hit a threshold. */
const parametersArbitrary = fc.record({
  taskIndex: fc.nat(9),
  role: fc.constantFrom(...ROLES),
  assignee: fc.constantFrom(...ROLES),
  dueInHours: fc.constantFrom(-6, 6, 24, 30, 48, 54, 72),
  elapsedHours: fc.constantFrom(0, 6, 18, 24, 30),
})
type CommandParameters =
  typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Applies one change to both the server and `model`, or to neither if the rules forbid it. */
type Command = (model: AlertModel, team: Team, parameters: CommandParameters) => Promise<void>

const findWritableTask = ({ isCancelled, tasks }: AlertModel, taskIndex: number) =>
  isCancelled ? undefined : tasks[taskIndex % tasks.length]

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
    model.tasks.push({
      id,
      creator,
      assignee,
      isInspection,
      dueHour,
      isDone: false,
      sentKeys: new Set(),
    })
  },

  moveTask: async (model, { owner }, { taskIndex, dueInHours }) => {
    const task = findWritableTask(model, taskIndex)
    if (!task) return
    model.moveTask(task, model.currentHour + dueInHours)
    await updateTask(owner, task, { dueAt: getTimeInHours(task.dueHour) })
  },

  reassignTask: async (model, { owner, members }, { taskIndex, assignee }) => {
    const task = findWritableTask(model, taskIndex)
    if (!task || !model.members.has(assignee)) return
    task.assignee = assignee
    await updateTask(owner, task, { assigneeId: members[assignee].id })
  },

  toggleCompletion: async (model, { owner }, { taskIndex }) => {
    const task = findWritableTask(model, taskIndex)
    if (!task) return
    if (task.isDone) model.reopenTask(task)
    else task.isDone = true
    await updateTask(owner, task, { done: task.isDone })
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
  ['advanceClock', 8],
  ['createTask', 4],
  ['toggleCompletion', 5],
  ['reassignTask', 4],
  ['moveTask', 3],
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
