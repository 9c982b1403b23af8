import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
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
    <RowGroup>
      <ListRow
        title={translate('stages.noMortgage.action')}
        titleTone="primary"
        subtitle={translate('stages.noMortgage.help')}
        leading={<IconTile icon="savings" />}
        onPress={() => completeStage(appendLineOnce(note, translate('stages.noMortgage.note')))}
      />
    </RowGroup>
  )
}
