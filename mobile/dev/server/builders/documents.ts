import type { DocumentDetail, DocumentTypeRule } from '@/types/api'

import { createId } from './ids'
import { SETTLEMENT_ID } from './settlements'
import { getTimeInHours } from './times'
import { adviser, buyer, toPerson } from './users'

/** The content of every download. */
export const FILE_CONTENT = '%PDF-1.4\n'

const financeRule: Omit<DocumentTypeRule, 'type'> = {
  defaultVisibleRoles: ['Buyer', 'Adviser'],
  verifierRoles: ['Adviser'],
  personalUploaderRoles: ['Buyer', 'Adviser', 'Lawyer', 'Agent'],
}

const legalRule: Omit<DocumentTypeRule, 'type'> = {
  defaultVisibleRoles: ['Buyer', 'Lawyer', 'Agent'],
  verifierRoles: ['Lawyer'],
  personalUploaderRoles: [],
}

export const documentTypeRules: DocumentTypeRule[] = [
  { type: 'DepositProof', ...financeRule },
  { type: 'Identity', ...financeRule, defaultVisibleRoles: ['Buyer', 'Adviser', 'Lawyer'] },
  { type: 'LoanOffer', ...financeRule },
  { type: 'TitleDeed', ...legalRule },
  { type: 'Contract', ...legalRule },
  { type: 'SettlementStatement', ...legalRule },
  {
    type: 'Other',
    defaultVisibleRoles: ['Buyer'],
    verifierRoles: ['Adviser', 'Lawyer'],
    personalUploaderRoles: ['Buyer'],
  },
]

/** Defaults to the Buyer's proof of deposit, with the uploader's permissions. */
export const buildDocument = ({
  version = 1,
  fileName = 'Savings statement.pdf',
  sizeBytes = 2 * 1024 * 1024,
  mimeType = 'application/pdf',
  createdAt = getTimeInHours(-24),
  ...overrides
}: Partial<DocumentDetail> = {}): DocumentDetail => {
  const versionFields = { version, fileName, sizeBytes, mimeType, createdAt }

  return {
    id: createId(),
    settlementId: SETTLEMENT_ID,
    type: 'DepositProof',
    title: 'Savings statement',
    uploaderId: buyer.id,
    uploaderRole: 'Buyer',
    visibleRoles: ['Buyer', 'Adviser'],
    isPersonal: true,
    withheldFromIds: [],
    status: 'UnderReview',
    ...versionFields,
    reviewComment: null,
    verifierIds: [adviser.id],
    updatedAt: createdAt,
    permissions: {
      canReview: false,
      canUploadVersion: true,
      canEdit: true,
      canChangeType: true,
      canChangeVisibility: true,
      canDelete: true,
    },
    versions: [{ ...versionFields, uploader: toPerson(buyer) }],
    reviews: [],
    ...overrides,
  }
}
