import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import type { StageProps } from '@/screens/stages/types'
import type { StageKey } from '@/types/api'

const PAYMENT_STAGE_KEYS: StageKey[] = ['DepositPaid', 'StatementIssued', 'FundsReleased']

/** Warns the Buyer about payment fraud on the stages that involve a transfer. */
export const BankDetailsWarning = ({ settlement, stage }: StageProps): ReactElement | null =>
  settlement.role === 'Buyer' && PAYMENT_STAGE_KEYS.includes(stage.key) ? (
    <Notice
      tone="warning"
      icon="phone-in-talk"
      title={translate('stages.bankWarning.title')}
      body={translate('stages.bankWarning.body')}
    />
  ) : null
