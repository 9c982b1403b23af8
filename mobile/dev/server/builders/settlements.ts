import type { DocumentType, Invite, Role, Settlement, Stage, StageKey } from '@/types/api'

import { createId } from './ids'
import { getDateInDays, getTimeInHours } from './times'
import { adviser, agent, buyer, lawyer, toMember } from './users'

/** The default settlement id of every builder. */
export const SETTLEMENT_ID = createId()

const stageDefinitions: [StageKey, string, Role, DocumentType | null][] = [
  ['PreApproval', 'Pre-approval', 'Adviser', 'Identity'],
  ['OfferAccepted', 'Offer acceptance', 'Agent', null],
  ['DepositPaid', 'Deposit payment', 'Adviser', 'DepositProof'],
  ['FinanceCleared', 'Finance clearance', 'Adviser', 'LoanOffer'],
  ['TitleSearch', 'Title search', 'Lawyer', 'TitleDeed'],
  ['ContractsSigned', 'Contract signing', 'Lawyer', 'Contract'],
  ['Inspection', 'Inspection', 'Agent', null],
  ['StatementIssued', 'Settlement statement', 'Lawyer', 'SettlementStatement'],
  ['FundsReleased', 'Release of funds', 'Lawyer', null],
]

type StageOverrides = Partial<Record<StageKey, Partial<Stage>>>

interface SettlementOverrides extends Partial<Omit<Settlement, 'stages' | 'permissions'>> {
  stages?: StageOverrides
  permissions?: Partial<Settlement['permissions']>
}

export const getStageId = (key: StageKey, settlementId = SETTLEMENT_ID): string =>
  `${settlementId}-${key}`

const buildStages = (settlementId: string, overrides: StageOverrides = {}): Stage[] =>
  stageDefinitions.map(([key, label, ownerRole, linkedDocType], index) => ({
    id: getStageId(key, settlementId),
    settlementId,
    order: index + 1,
    key,
    label,
    ownerRole,
    status: 'Pending',
    blockedReason: null,
    dueDate: null,
    dueAt: null,
    lastWorkingDayAlertAt: null,
    note: '',
    completedAt: null,
    completedBy: null,
    linkedDocType,
    involvement: 'Waiting',
    editorIds: [buyer.id],
    schedulerIds: [buyer.id],
    permissions: { canEdit: true, canSetDueDate: true },
    ...overrides[key],
  }))

/** Defaults to four members, with the Buyer as owner. Pass `id: createId()` for a second one. */
export const buildSettlement = ({
  id = SETTLEMENT_ID,
  stages,
  permissions,
  ...overrides
}: SettlementOverrides = {}): Settlement => ({
  id,
  ownerId: buyer.id,
  address: '14 Harbour View, Howth, Dublin 13',
  price: 38_500_000,
  currency: 'EUR',
  targetDate: getDateInDays(35),
  timeZone: 'Europe/Dublin',
  holidayRegion: null,
  settledDate: null,
  status: 'Active',
  progress: 0,
  createdAt: getTimeInHours(-240),
  role: 'Buyer',
  cancellationReason: null,
  stages: buildStages(id, stages),
  members: [
    toMember(buyer, 'Buyer'),
    toMember(adviser, 'Adviser'),
    toMember(lawyer, 'Lawyer'),
    toMember(agent, 'Agent'),
  ],
  permissions: {
    canEdit: true,
    canCancel: true,
    canReactivate: false,
    canCorrectSettledDate: false,
    canReschedule: true,
    canInvite: true,
    canRevoke: true,
    canTransferOwnership: true,
    canLeave: false,
    canCreateTask: true,
    canCreateInspection: false,
    canRequestDocument: false,
    canUploadDocument: true,
    canOpenQuery: true,
    ...permissions,
  },
  ...overrides,
})

export const buildInvite = (overrides: Partial<Invite> = {}): Invite => ({
  code: 'K7M4XP',
  url: 'https://keyday.test/open/join#code=K7M4XP',
  settlementId: SETTLEMENT_ID,
  role: 'Lawyer',
  expiresAt: getTimeInHours(7 * 24),
  ...overrides,
})
