import type {
  AddChecklistBody,
  ChecklistItem,
  ChecklistPreview,
  ChecklistResult,
} from '../../src/schemas/checklists.js'
import type { StageKey } from '../../src/schemas/stages.js'
import type { Account } from './accounts.js'

type RequestFields = Partial<Omit<AddChecklistBody, 'items'>>
type RequestParameters = [Account, { id: string }, ChecklistItem[], RequestFields?]

/** A Monday. */
export const CONTRACT_DATE = '2027-01-25'

export const buildItem = (overrides: Partial<ChecklistItem> = {}): ChecklistItem => ({
  title: 'Book a survey',
  kind: 'General',
  role: 'Buyer',
  anchor: 'ContractDate',
  offset: 5,
  unit: 'WorkingDays',
  ...overrides,
})

export const buildRequestItem = (overrides: Partial<ChecklistItem> = {}) =>
  buildItem({ title: 'Photo ID', kind: 'DocumentRequest', linkedDocType: 'Identity', ...overrides })

export const buildStageItem = (stageKey: StageKey, overrides: Partial<ChecklistItem> = {}) =>
  buildItem({ title: stageKey, kind: 'StageDate', stageKey, ...overrides })

export const previewChecklist = async (
  ...[user, { id }, items, fields]: RequestParameters
): Promise<ChecklistPreview> => {
  const body = { contractDate: CONTRACT_DATE, items, ...fields }
  return (await user.post(`/settlements/${id}/checklist-preview`, body).expect(200)).body
}

export const postChecklist = (...[user, { id }, items, fields]: RequestParameters) =>
  user.post(`/settlements/${id}/checklist`, {
    id: crypto.randomUUID(),
    contractDate: CONTRACT_DATE,
    items,
    ...fields,
  })

export const addChecklist = async (...parameters: RequestParameters): Promise<ChecklistResult> =>
  (await postChecklist(...parameters).expect(201)).body
