import { buildUpdateStageEdit } from '@/offline/edits/stageEdits'
import { buildCreateTaskEdit, buildUpdateTaskEdit } from '@/offline/edits/taskEdits'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import type { CreateTaskBody, ScheduledAlert } from '@/types/api'

import {
  adviser,
  buildSettlement,
  buildTask,
  buyer,
  createId,
  getDateInDays,
  getTimeInHours,
  lawyer,
  SETTLEMENT_ID,
  toPerson,
} from '../../dev/server/builders'
import { buildDeadlineAlert, toScheduledAlert } from './builders'

const context = {
  editId: 'edit-1',
  now: new Date(),
  user: buyer,
  settlementAddress: '',
  members: [],
}
const dueAt = getTimeInHours(100)

const buildCreation = (fields: Partial<CreateTaskBody> = {}) =>
  buildCreateTaskEdit(
    { ...context, editId: createId() },
    { settlementId: SETTLEMENT_ID, title: 'Book a survey', assigneeId: buyer.id, dueAt, ...fields },
  )

const buildOverdueAlert = (refId: string) =>
  toScheduledAlert([buildDeadlineAlert({ refId, dueAt, threshold: 'Overdue' })], dueAt)

const listThresholds = (alerts: ScheduledAlert[]) =>
  alerts.flatMap(({ deadlines }) => deadlines.map(({ threshold }) => threshold))

it.each([
  ['the user’s own task', {}, ['Due48h', 'Due24h', 'Overdue']],
  ['a task due in 47 hours', { dueAt: getTimeInHours(47) }, ['Due24h', 'Overdue']],
  ['another member’s task', { assigneeId: adviser.id }, ['Overdue']],
  [
    'another member’s inspection',
    { assigneeId: adviser.id, kind: 'Inspection' },
    ['Due48h', 'Due24h', 'Overdue'],
  ],
] as const)('schedules the creator’s alerts for %s', (_description, fields, expectedThresholds) => {
  expect(listThresholds(applyEditsToAlerts([], [buildCreation(fields)]))).toEqual(
    expectedThresholds,
  )
})

it('schedules only the overdue alert for an owner who moves the inspection of others', () => {
  const inspection = buildTask({ kind: 'Inspection', assignee: toPerson(adviser) })
  const move = buildUpdateTaskEdit({ ...context, ownerId: buyer.id }, inspection, { dueAt })!

  expect(listThresholds(applyEditsToAlerts([], [move]))).toEqual(['Overdue'])
})

it('keeps counting the deadlines that an alert does not list', () => {
  const task = buildTask({ dueAt })
  const completion = buildUpdateTaskEdit(context, task, { done: true })!
  const alert = { ...buildOverdueAlert(task.id), deadlineCount: 40 }

  expect(applyEditsToAlerts([alert], [completion])).toEqual([
    { sendAt: dueAt, deadlineCount: 39, deadlines: [] },
  ])
})

it('replaces the alerts of a moved task', () => {
  const task = buildTask({ dueAt })
  const newDueAt = getTimeInHours(10)
  const move = buildUpdateTaskEdit(context, task, { dueAt: newDueAt })!

  expect(applyEditsToAlerts([buildOverdueAlert(task.id)], [move])).toMatchObject([
    { sendAt: newDueAt },
  ])
})

it('keeps a newer due time when an older copy of the task is renamed', () => {
  const outdatedTask = buildTask({ dueAt: getTimeInHours(300) })
  const rename = buildUpdateTaskEdit(context, outdatedTask, { title: 'Call the insurer' })!

  expect(applyEditsToAlerts([buildOverdueAlert(outdatedTask.id)], [rename]).at(-1)).toMatchObject({
    sendAt: dueAt,
    deadlines: [{ title: 'Call the insurer' }],
  })
})

it('drops the alerts of a task that its assignee passes to another member', () => {
  const task = buildTask({ dueAt })
  const reassignment = buildUpdateTaskEdit(context, task, { assigneeId: lawyer.id })!

  expect(applyEditsToAlerts([buildOverdueAlert(task.id)], [reassignment])).toEqual([])
})

it('moves the owner’s overdue alert with another role’s stage', () => {
  const settlement = buildSettlement()
  const [stage] = settlement.stages
  const move = buildUpdateStageEdit({ ...context, userId: buyer.id, settlement }, stage, {
    dueDate: getDateInDays(20),
  })!

  expect(applyEditsToAlerts([buildOverdueAlert(stage.id)], [move])).toMatchObject([
    { sendAt: move.patch.dueAt },
  ])
})

it('adds a deadline to the alert that has its send time', () => {
  const alerts = applyEditsToAlerts([buildOverdueAlert(createId())], [buildCreation()])

  expect(alerts.map(({ deadlines }) => deadlines.length)).toEqual([1, 1, 2])
})

it('keeps the 60 earliest send times', () => {
  const laterAlerts = Array.from({ length: 60 }, (_, index) =>
    toScheduledAlert([buildDeadlineAlert()], getTimeInHours(200 + index)),
  )

  expect(applyEditsToAlerts(laterAlerts, [buildCreation()]).slice(3)).toEqual(
    laterAlerts.slice(0, 57),
  )
})
