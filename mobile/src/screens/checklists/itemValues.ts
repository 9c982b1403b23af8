import { translate } from '@/lang/i18n'
import { getPeriod, toAnchorAndOffset, type Period } from '@/screens/checklists/periods'
import type { ChecklistItem, DocumentType, Role, Stage, StageKey } from '@/types/api'

/** The server's limits. */
export const checklistLimits = {
  itemCount: 100,
  dayCount: 365,
  nameLength: 80,
  descriptionLength: 500,
} as const

const DEFAULT_DAY_COUNT = 5

export interface ItemValues extends Pick<ChecklistItem, 'kind' | 'title' | 'role' | 'unit'> {
  description: string
  type: DocumentType | null
  stageKey: StageKey | null
  isPrivate: boolean
  dayCount: string
  period: Period
}

export const createBlankItem = (period: Period, role: Role): ChecklistItem => ({
  kind: 'General',
  title: '',
  role,
  unit: 'WorkingDays',
  ...toAnchorAndOffset(period, DEFAULT_DAY_COUNT),
})

export const toItemValues = (item: ChecklistItem): ItemValues => ({
  kind: item.kind,
  title: item.title,
  description: item.description ?? '',
  type: item.linkedDocType ?? null,
  stageKey: item.stageKey ?? null,
  isPrivate: item.isPrivate ?? false,
  role: item.role,
  dayCount: String(Math.abs(item.offset)),
  unit: item.unit,
  period: getPeriod(item),
})

/** Drops the values of fields that the chosen kind does not show. */
export const toChecklistItem = (values: ItemValues, stages: Stage[]): ChecklistItem => {
  const { kind, role, unit } = values
  const rule = { unit, ...toAnchorAndOffset(values.period, Number(values.dayCount)) }
  const stage = kind === 'StageDate' && stages.find(({ key }) => key === values.stageKey)
  if (stage)
    return { ...rule, kind, title: stage.label, stageKey: stage.key, role: stage.ownerRole }

  return {
    ...rule,
    kind,
    role,
    title: values.title.trim(),
    description: values.description.trim() || null,
    linkedDocType: kind === 'DocumentRequest' ? values.type : null,
    isPrivate: kind !== 'DocumentRequest' && values.isPrivate,
  }
}

export const validateDayCount = (text: string): string | true =>
  (/^\d+$/.test(text.trim()) && Number(text) <= checklistLimits.dayCount) ||
  translate('checklists.item.dayCountInvalid', { limit: checklistLimits.dayCount })
