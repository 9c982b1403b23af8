import type { ChecklistItem } from '@/types/api'

export const buildChecklistItem = (overrides: Partial<ChecklistItem> = {}): ChecklistItem => ({
  title: 'Book a survey',
  kind: 'General',
  role: 'Buyer',
  anchor: 'ContractDate',
  offset: 7,
  unit: 'WorkingDays',
  ...overrides,
})
