import { translate } from '@/lang/i18n'
import type { ChecklistItem, ChecklistItemPreview, DueRule, Role } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { preventLineBreaks } from '@/utils/text'

const describeHolder = ({ kind, role }: ChecklistItem, ownRole: Role): string => {
  if (kind === 'StageDate') return translate('checklists.item.stage')
  return translate(role === ownRole ? 'common.you' : `common.roles.${role}`)
}

const describeOffset = ({ offset, unit }: DueRule): string =>
  translate(`checklists.offsets.${unit}`, { count: Math.abs(offset) })

/** "Buyer · 2 working days" */
export const describeItem = (item: ChecklistItem, ownRole: Role): string =>
  `${describeHolder(item, ownRole)} · ${preventLineBreaks(describeOffset(item))}`

/** "5 working days before settlement". Undefined unless `rule` counts from the settlement date. */
export const describeSettlementRule = (rule: DueRule | null): string | undefined => {
  if (rule?.anchor !== 'SettlementDate') return undefined
  if (rule.offset === 0) return translate('checklists.settlementRule.sameDay')

  const direction = rule.offset < 0 ? 'before' : 'after'
  return translate(`checklists.settlementRule.${direction}`, { offset: describeOffset(rule) })
}

/** Why an item that is not included is left out. */
export const describeOmission = (
  { kind }: ChecklistItem,
  preview: ChecklistItemPreview | undefined,
  now: Date,
): string => {
  if (preview?.exclusion === 'NotPermitted') return translate(`checklists.notPermitted.${kind}`)
  if (preview?.exclusion) return translate(`checklists.exclusions.${preview.exclusion}`)

  return preview?.isPast
    ? translate('checklists.row.untickedPast', { date: formatDate(preview.dueDate, now) })
    : translate('checklists.row.unticked')
}
