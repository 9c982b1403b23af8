import { randomUUID } from 'node:crypto'

import {
  insertChecklistTasks,
  saveStageDates,
  selectTaskTitles,
  type ChecklistTask,
  type StageDate,
} from '../models/checklistRecords.js'
import type { HistoryEvent } from '../models/events.js'
import { selectStages } from '../models/stages.js'
import type { ExistingRecords, PlannedItem } from '../rules/checklists.js'
import { getRoleAssignment, getTaskVisibleRoles } from '../rules/tasks.js'
import { ROLES, type Role } from '../schemas/common.js'
import type { DueRule } from '../schemas/dueRules.js'
import { recordHistoryEvents } from './recordEvent.js'
import { assertTaskCapacity } from './recordLimits.js'
import type { SettlementScope } from './settlementScope.js'

/** The settlement's records as they would be without the tasks and stage dates of `ignoredIds`. */
export const loadExistingRecords = async (
  { transaction, settlement, userId }: SettlementScope,
  ignoredIds: string[] = [],
): Promise<ExistingRecords> => {
  const [tasks, stages] = await Promise.all([
    selectTaskTitles(transaction, settlement.id),
    selectStages(transaction, settlement, userId),
  ])
  return {
    taskTitles: tasks.flatMap(({ id, title }) => (ignoredIds.includes(id) ? [] : title)),
    stages: stages.map((stage) =>
      ignoredIds.includes(stage.id) ? { ...stage, dueDate: null } : stage,
    ),
  }
}

const getDueRule = ({ anchor, offset, unit }: DueRule): DueRule => ({ anchor, offset, unit })

const buildTasks = (scope: SettlementScope, plan: PlannedItem[]): ChecklistTask[] =>
  plan.flatMap(({ item, dueAt }) => {
    const { kind, title, role, isPrivate = false } = item
    if (kind === 'StageDate') return []

    return {
      id: randomUUID(),
      title,
      description: item.description || null,
      kind,
      isPrivate,
      linkedDocType: item.linkedDocType ?? null,
      dueAt,
      dueRule: getDueRule(item),
      visibleRoles: getTaskVisibleRoles({ kind, isPrivate }, scope.role, role),
      ...getRoleAssignment(scope, role),
    }
  })

const buildStageDates = (plan: PlannedItem[]): StageDate[] =>
  plan.flatMap(({ item, stage, dueDate }) =>
    stage ? { id: stage.id, key: stage.key, dueDate, dueRule: getDueRule(item) } : [],
  )

const buildTaskEvent = (task: ChecklistTask): HistoryEvent => ({
  refKind: 'Task',
  refId: task.id,
  type: task.kind === 'DocumentRequest' ? 'DocumentRequested' : 'TaskCreated',
  subjectId: task.assigneeId,
  details: { title: task.title, vacantRole: task.vacantRole ?? undefined },
})

const buildStageEvent = ({ id, key, dueDate }: StageDate): HistoryEvent => ({
  refKind: 'Stage',
  refId: id,
  type: 'StageMoved',
  details: { stageKey: key, dueChange: { unit: 'date', from: null, to: dueDate } },
})

/** Saves each item of `plan` that is not excluded. `visibleRoles` can see at least one of them. */
export const savePlannedItems = async (
  scope: SettlementScope,
  plan: PlannedItem[],
): Promise<{ recordIds: string[]; visibleRoles: Role[] }> => {
  const { transaction, userId: creatorId, now: createdAt } = scope
  const settlementId = scope.settlement.id
  const includedItems = plan.filter(({ exclusion }) => !exclusion)
  const tasks = buildTasks(scope, includedItems)
  const stageDates = buildStageDates(includedItems)
  if (tasks.length > 0) await assertTaskCapacity(scope, tasks.length)

  // The statements share a round trip and run in order.
  await Promise.all([
    insertChecklistTasks(transaction, { settlementId, creatorId, createdAt }, tasks),
    saveStageDates(transaction, settlementId, stageDates),
    recordHistoryEvents(scope, [...tasks.map(buildTaskEvent), ...stageDates.map(buildStageEvent)]),
  ])
  return {
    recordIds: [...tasks, ...stageDates].map(({ id }) => id),
    visibleRoles: ROLES.filter(
      (role) => stageDates.length > 0 || tasks.some((task) => task.visibleRoles.includes(role)),
    ),
  }
}
