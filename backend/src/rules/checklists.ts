import type { StageRow } from '../models/stages.js'
import type { ChecklistExclusion, ChecklistItem } from '../schemas/checklists.js'
import { isSupportedYear } from '../schemas/common.js'
import { createInputError } from '../utils/ApiError.js'
import type { Access } from './access.js'
import { countDueDate, type CountedDate } from './dueRules.js'
import { getStagePermissions } from './stages.js'
import { canCreateTask } from './tasks.js'

/** Only records that the user can see, so that no exclusion reveals a private task. */
export interface ExistingRecords {
  taskTitles: string[]
  stages: StageRow[]
}

export interface PlannedItem extends CountedDate {
  item: ChecklistItem
  anchorDate: string
  /** The stage of a StageDate. */
  stage?: StageRow
  exclusion: ChecklistExclusion | null
}

/** Phone keyboards type either kind of apostrophe. */
const normalizeTitle = (title: string): string =>
  title.normalize().toLowerCase().replaceAll('’', "'")

const getItemKey = ({ stageKey, role, title }: ChecklistItem): string =>
  stageKey ?? `${role} ${normalizeTitle(title)}`

const findStageExclusion = (access: Access, stage?: StageRow): ChecklistExclusion | null => {
  if (stage?.status === 'Complete') return 'StageComplete'
  if (stage?.dueDate) return 'StageDated'
  return stage && getStagePermissions(access, stage).canSetDueDate ? null : 'NotPermitted'
}

/** Counts each item's due date, and decides whether the user can add it. */
export const planItems = (
  access: Access,
  { contractDate, items }: { contractDate: string; items: ChecklistItem[] },
  { taskTitles, stages }: ExistingRecords,
): PlannedItem[] => {
  const existingTitles = new Set(taskTitles.map(normalizeTitle))
  const itemKeys = items.map(getItemKey)

  const findExclusion = (item: ChecklistItem, stage?: StageRow): ChecklistExclusion | null => {
    if (item.kind === 'StageDate') return findStageExclusion(access, stage)
    if (existingTitles.has(normalizeTitle(item.title))) return 'TaskExists'
    return canCreateTask(access, item.kind) ? null : 'NotPermitted'
  }

  return items.map((item, index) => {
    const anchorDate = item.anchor === 'ContractDate' ? contractDate : access.settlement.targetDate
    const { dueDate, dueAt } = countDueDate(anchorDate, item, access.settlement)
    if (!isSupportedYear(dueAt)) {
      throw createInputError({
        field: `items.${index}.offset`,
        message: 'must give a date in the years 2000 to 2099',
      })
    }

    const stage = stages.find(({ key }) => key === item.stageKey)
    const isRepeated = itemKeys.indexOf(getItemKey(item)) < index
    const exclusion = findExclusion(item, stage) ?? (isRepeated ? 'Repeated' : null)
    return { item, anchorDate, dueDate, dueAt, stage, exclusion }
  })
}
