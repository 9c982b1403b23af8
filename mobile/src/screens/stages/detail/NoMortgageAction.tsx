import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import { useStageCompletion } from '@/screens/stages/detail/useStageCompletion'
import type { StageProps } from '@/screens/stages/types'
import type { StageKey } from '@/types/api'

const LOAN_STAGE_KEYS: StageKey[] = ['PreApproval', 'FinanceCleared']

const appendLineOnce = (text: string, line: string): string =>
  text.includes(line) ? text : `${text}\n${line}`.trim()

/** Completes an open loan stage for a cash buyer. An existing note is kept. */
export const NoMortgageAction = ({ settlement, stage }: StageProps): ReactElement | null => {
  const completeStage = useStageCompletion(settlement, stage)
  const { key, status, note, permissions } = stage

  if (!LOAN_STAGE_KEYS.includes(key) || status === 'Complete' || !permissions.canEdit) return null

  return (
    <Notice
      tone="primary"
      icon="savings"
      title={translate('stages.noMortgage.title')}
      body={translate('stages.noMortgage.body')}
      action={{
        label: translate('stages.noMortgage.action'),
        onPress: () => completeStage(appendLineOnce(note, translate('stages.noMortgage.note'))),
      }}
      actionPosition="below"
    />
  )
}
