import type { DocumentRow } from '../models/documents.js'
import type { MemberRow } from '../models/memberships.js'
import { ROLES, type Role } from '../schemas/common.js'
import type {
  Document,
  DocumentType,
  DocumentTypeRule,
  UpdateDocumentBody,
} from '../schemas/documents.js'
import { ApiError } from '../utils/ApiError.js'
import { getMemberIds, isWritable, toVisibleRoles, type Access } from './access.js'

type TypeRule = Omit<DocumentTypeRule, 'type'>

const FINANCE_RULE: TypeRule = {
  defaultVisibleRoles: ['Buyer', 'Adviser'],
  verifierRoles: ['Adviser'],
  personalUploaderRoles: [...ROLES],
}

const LEGAL_RULE: TypeRule = {
  defaultVisibleRoles: ['Buyer', 'Lawyer', 'Agent'],
  verifierRoles: ['Lawyer'],
  personalUploaderRoles: [],
}

export const DOCUMENT_TYPE_RULES: Record<DocumentType, TypeRule> = {
  DepositProof: FINANCE_RULE,
  Identity: { ...FINANCE_RULE, defaultVisibleRoles: ['Buyer', 'Adviser', 'Lawyer'] },
  LoanOffer: FINANCE_RULE,
  TitleDeed: LEGAL_RULE,
  Contract: LEGAL_RULE,
  SettlementStatement: LEGAL_RULE,
  Other: {
    defaultVisibleRoles: ['Buyer'],
    verifierRoles: ['Adviser', 'Lawyer'],
    personalUploaderRoles: ['Buyer'],
  },
}

export const VERIFIER_ROLES_BY_TYPE: Record<string, Role[]> = Object.fromEntries(
  Object.entries(DOCUMENT_TYPE_RULES).map(([type, { verifierRoles }]) => [type, verifierRoles]),
)

export const isPersonalUpload = (type: DocumentType, uploaderRole: Role): boolean =>
  DOCUMENT_TYPE_RULES[type].personalUploaderRoles.includes(uploaderRole)

const listViewers = ({ members }: Access, document: DocumentRow): MemberRow[] =>
  members.filter(({ userId }) => document.viewerIds.includes(userId))

/** The members whose role can see the document, but whom the Buyer has yet to approve. */
export const getWithheldFromIds = (access: Access, document: DocumentRow): string[] =>
  getMemberIds(access, document.visibleRoles).filter((id) => !document.viewerIds.includes(id))

/** The owner never stands in for a verifier. */
export const getVerifierIds = (access: Access, document: DocumentRow): string[] =>
  listViewers(access, document)
    .filter(({ role }) => DOCUMENT_TYPE_RULES[document.type].verifierRoles.includes(role))
    .map(({ userId }) => userId)

/** Who may upload a version: the uploader, their role and the Buyer, or else the verifiers. */
export const getUpdaterIds = (access: Access, document: DocumentRow): string[] => {
  const updaters = listViewers(access, document).filter(
    ({ userId, role }) =>
      userId === document.uploaderId || role === document.uploaderRole || role === 'Buyer',
  )
  return updaters.length > 0
    ? updaters.map(({ userId }) => userId)
    : getVerifierIds(access, document)
}

/** The assignee of a new update request. The reviewer is the last resort. */
export const chooseUpdaterId = (access: Access, document: DocumentRow): string => {
  const updaterIds = getUpdaterIds(access, document)
  const preferredIds = [
    document.versionUploaderId,
    document.uploaderId,
    ...getMemberIds(access, [document.uploaderRole]),
    ...getMemberIds(access, ['Buyer']),
  ]
  return preferredIds.find((id) => updaterIds.includes(id)) ?? access.userId
}

export const getDocumentPermissions = (
  access: Access,
  document: DocumentRow,
): Document['permissions'] => {
  const { userId, role } = access
  const canWrite = isWritable(access)
  const isUploader = document.uploaderId === userId
  // A personal type would hide the document from an uploader who has rejoined without approval.
  const hasRejoinedUnapproved = access.members.some(
    (member) =>
      member.userId === userId && !member.isApproved && member.joinedAt > document.createdAt,
  )

  return {
    canReview: canWrite && getVerifierIds(access, document).includes(userId),
    canUploadVersion: canWrite && getUpdaterIds(access, document).includes(userId),
    canEdit: canWrite && isUploader,
    canChangeType: canWrite && isUploader && !document.isReviewed && !hasRejoinedUnapproved,
    canChangeVisibility: canWrite && (isUploader || (role === 'Buyer' && document.isPersonal)),
    // Also while Cancelled, so that nobody's papers stay in a purchase that fell through.
    canDelete: isUploader,
  }
}

/** `addedRoles` are the roles that the caller's upload or edit adds, other than the uploader's. */
export const assertSharingPermitted = (
  { role }: Access,
  { isPersonal }: Pick<DocumentRow, 'isPersonal'>,
  addedRoles: Role[],
): void => {
  if (isPersonal && role !== 'Buyer' && addedRoles.includes('Agent')) {
    throw new ApiError('AGENT_SHARING_FORBIDDEN')
  }
}

/**
 * Returns the document with `edit` applied. A document that becomes personal loses the Agent, and
 * only the Buyer's correction of the type makes a document stop being personal.
 */
export const applyDocumentEdit = (
  access: Access,
  document: DocumentRow,
  edit: UpdateDocumentBody,
): DocumentRow => {
  const { title = document.title, type = document.type, addedRoles = [], removedRoles = [] } = edit
  const isCorrectedByBuyer = type !== document.type && access.role === 'Buyer'
  const isPersonal =
    isPersonalUpload(type, document.uploaderRole) || (document.isPersonal && !isCorrectedByBuyer)
  const becomesPersonal = isPersonal && !document.isPersonal

  const fixedRoles = [document.uploaderRole, access.role]
  const baseRoles = document.visibleRoles.filter(
    (role) => fixedRoles.includes(role) || !(becomesPersonal && role === 'Agent'),
  )
  const chosenRoles = [...(edit.visibleRoles ?? baseRoles), ...addedRoles].filter(
    (role) => !removedRoles.includes(role),
  )
  const newRoles = chosenRoles.filter((role) => !baseRoles.includes(role))
  assertSharingPermitted(access, { isPersonal }, newRoles)

  const visibleRoles = toVisibleRoles([...chosenRoles, ...fixedRoles])
  return { ...document, title, type, isPersonal, visibleRoles }
}

/** False once the purchase is Settled, when no review is expected. */
export const isAwaitingReview = ({ settlement }: Access, document: DocumentRow): boolean =>
  settlement.status !== 'Settled' && document.status === 'UnderReview'
