import { translate } from '@/lang/i18n'
import type { Role, TaskKind } from '@/types/api'

const suggestionKeys = {
  Buyer: ['homeInsurance', 'survey', 'movers'],
  Adviser: ['financeConditions', 'offerExpiry', 'valuation'],
  Lawyer: ['titleSearch', 'planningSearch', 'draftContract'],
  Agent: ['depositReceived', 'keyHandover'],
  Inspection: ['buildingInspection', 'finalInspection'],
} as const

export const listTitleSuggestions = (role: Role, kind: TaskKind): string[] =>
  suggestionKeys[kind === 'Inspection' ? kind : role].map((key) =>
    translate(`tasks.suggestions.${key}`),
  )
