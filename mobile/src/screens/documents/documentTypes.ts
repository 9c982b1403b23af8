import type { DocumentType } from '@/types/api'
import type { IconName } from '@/types/ui'
import { listKeys } from '@/utils/listKeys'

export const documentTypeIcons: Record<DocumentType, IconName> = {
  DepositProof: 'savings',
  Identity: 'badge',
  LoanOffer: 'account-balance',
  TitleDeed: 'history-edu',
  Contract: 'description',
  SettlementStatement: 'receipt-long',
  Other: 'attach-file',
}

/** In display order. */
export const DOCUMENT_TYPES = listKeys(documentTypeIcons)
