import type { StageRow } from '../models/stages.js'
import type { Role } from '../schemas/common.js'
import type { DocumentType } from '../schemas/documents.js'
import { STAGE_KEYS, type Stage, type StageFields, type StageKey } from '../schemas/stages.js'
import { getMemberIds, isWritable, type Access } from './access.js'

interface StageRule {
  ownerRole: Role
  linkedDocType: DocumentType | null
}

export const STAGE_RULES: Record<StageKey, StageRule> = {
  PreApproval: { ownerRole: 'Adviser', linkedDocType: 'Identity' },
  OfferAccepted: { ownerRole: 'Agent', linkedDocType: null },
  DepositPaid: { ownerRole: 'Adviser', linkedDocType: 'DepositProof' },
  FinanceCleared: { ownerRole: 'Adviser', linkedDocType: 'LoanOffer' },
  TitleSearch: { ownerRole: 'Lawyer', linkedDocType: 'TitleDeed' },
  ContractsSigned: { ownerRole: 'Lawyer', linkedDocType: 'Contract' },
  Inspection: { ownerRole: 'Agent', linkedDocType: null },
  StatementIssued: { ownerRole: 'Lawyer', linkedDocType: 'SettlementStatement' },
  FundsReleased: { ownerRole: 'Lawyer', linkedDocType: null },
}

/** The members in `role`, or the owner while the role has none. */
const getActingMemberIds = (access: Access, role: Role): string[] => {
  const memberIds = getMemberIds(access, [role])
  return memberIds.length > 0 ? memberIds : [access.settlement.ownerId]
}

/** A Buyer who owns the settlement can change any stage. */
export const getStageEditorIds = (access: Access, stage: StageRow): string[] => {
  const owningBuyerIds = getMemberIds(access, ['Buyer']).filter(
    (buyerId) => buyerId === access.settlement.ownerId,
  )
  return [...new Set([...getActingMemberIds(access, stage.ownerRole), ...owningBuyerIds])]
}

export const getStageSchedulerIds = (access: Access): string[] =>
  getActingMemberIds(access, 'Agent')

export const getStagePermissions = (access: Access, stage: StageRow): Stage['permissions'] => ({
  canEdit: isWritable(access) && getStageEditorIds(access, stage).includes(access.userId),
  canSetDueDate: isWritable(access) && getStageSchedulerIds(access).includes(access.userId),
})

export const canChangeStage = (access: Access, stage: StageRow, changes: StageFields): boolean => {
  const { canEdit, canSetDueDate } = getStagePermissions(access, stage)
  return Object.keys(changes).every((field) => (field === 'dueDate' ? canSetDueDate : canEdit))
}

/** The first stage that prevents completing `stage`. In Progress and Blocked stages do not. */
export const findEarlierPendingStage = (
  stages: StageRow[],
  stage: StageRow,
): StageRow | undefined =>
  stages.find(({ order, status }) => order < stage.order && status === 'Pending')

/** Whether a later stage prevents `stage` from going back to Pending. */
export const hasLaterCompleteStage = (stages: StageRow[], stage: StageRow): boolean =>
  stages.some(({ order, status }) => order > stage.order && status === 'Complete')

export const calculateProgress = (stages: StageRow[]): number => {
  const completeCount = stages.filter(({ status }) => status === 'Complete').length
  return Math.floor((completeCount * 100) / STAGE_KEYS.length)
}

export const areFundsReleased = (stages: StageRow[]): boolean =>
  stages.some(({ key, status }) => key === 'FundsReleased' && status === 'Complete')
