import type { ChecklistItem } from '../../../schemas/checklists.js'
import type { Role } from '../../../schemas/common.js'
import type { DocumentType } from '../../../schemas/documents.js'
import type { DueRule } from '../../../schemas/dueRules.js'
import type { StageKey } from '../../../schemas/stages.js'
import { labels } from '../labels.js'

export const countFromContract = (offset: number): DueRule => ({
  anchor: 'ContractDate',
  offset,
  unit: 'WorkingDays',
})

export const countFromSettlement = (offset: number): DueRule => ({
  anchor: 'SettlementDate',
  offset,
  unit: 'WorkingDays',
})

export const defineTask = (
  role: Role,
  rule: DueRule,
  title: string,
  description: string,
): ChecklistItem => ({ kind: 'General', role, title, description, ...rule })

/** The Buyer is asked for the document. */
export const defineRequest = (
  linkedDocType: DocumentType,
  rule: DueRule,
  title: string,
  description: string,
): ChecklistItem => ({
  kind: 'DocumentRequest',
  role: 'Buyer',
  linkedDocType,
  title,
  description,
  ...rule,
})

export const defineStageDate = (role: Role, rule: DueRule, stageKey: StageKey): ChecklistItem => ({
  kind: 'StageDate',
  role,
  stageKey,
  title: labels.stages[stageKey],
  ...rule,
})

export const markPrivate = (item: ChecklistItem): ChecklistItem => ({ ...item, isPrivate: true })

export const markInspection = (item: ChecklistItem): ChecklistItem => ({
  ...item,
  kind: 'Inspection',
})
