import type { DocumentRow, NewDocument } from '../models/documents.js'
import type { Role } from '../schemas/common.js'
import type { Document, DocumentType, DocumentTypeRule } from '../schemas/documents.js'
import { getMemberIds, isWritable, type Access } from './access.js'

const FINANCE_ROLES: Role[] = ['Buyer', 'Adviser']
const LEGAL_ROLES: Role[] = ['Buyer', 'Lawyer', 'Agent']

export const DOCUMENT_TYPE_RULES: Record<DocumentType, Omit<DocumentTypeRule, 'type'>> = {
  DepositProof: { defaultVisibleRoles: FINANCE_ROLES, verifierRoles: ['Adviser'] },
  Identity: { defaultVisibleRoles: ['Buyer', 'Adviser', 'Lawyer'], verifierRoles: ['Adviser'] },
  LoanOffer: { defaultVisibleRoles: FINANCE_ROLES, verifierRoles: ['Adviser'] },
  TitleDeed: { defaultVisibleRoles: LEGAL_ROLES, verifierRoles: ['Lawyer'] },
  Contract: { defaultVisibleRoles: LEGAL_ROLES, verifierRoles: ['Lawyer'] },
  SettlementStatement: { defaultVisibleRoles: LEGAL_ROLES, verifierRoles: ['Lawyer'] },
  Other: { defaultVisibleRoles: ['Buyer'], verifierRoles: ['Adviser', 'Lawyer'] },
}

/** The types that are about the Buyer, whoever uploads them. */
export const PERSONAL_DOCUMENT_TYPES: DocumentType[] = ['DepositProof', 'Identity', 'LoanOffer']

/** The owner never stands in for a verifier. */
export const getVerifierIds = (access: Access, { type, visibleRoles }: NewDocument): string[] =>
  getMemberIds(
    access,
    DOCUMENT_TYPE_RULES[type].verifierRoles.filter((role) => visibleRoles.includes(role)),
  )

export const getDocumentPermissions = (
  access: Access,
  document: DocumentRow,
): Document['permissions'] => {
  const { userId, role } = access
  const canWrite = isWritable(access)
  const isUploader = document.uploaderId === userId

  return {
    canReview: canWrite && getVerifierIds(access, document).includes(userId),
    canUploadVersion:
      canWrite && (isUploader || role === 'Buyer' || role === document.uploaderRole),
    canEdit: canWrite && isUploader,
    canDelete: canWrite && isUploader,
  }
}

/** False once the purchase is Settled, when no review is expected. */
export const isAwaitingReview = ({ settlement }: Access, document: DocumentRow): boolean =>
  settlement.status === 'Active' && document.status === 'UnderReview'
