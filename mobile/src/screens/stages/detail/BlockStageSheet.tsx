import { useState, type ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import { StageTextSheet, type StageSheetProps } from '@/screens/stages/detail/StageTextSheet'

const MIN_BLOCKED_REASON_LENGTH = 5

export const BlockStageSheet = ({ refusedText, ...sheetProps }: StageSheetProps): ReactElement => {
  const [initialReason] = useState(sheetProps.stage.blockedReason)

  return (
    <StageTextSheet
      {...sheetProps}
      title={translate('stages.block.title')}
      label={translate('stages.block.reason')}
      helperText={translate('stages.block.reasonHelp')}
      submitLabel={translate(initialReason ? 'common.save' : 'stages.actions.block')}
      defaultValue={refusedText ?? initialReason ?? ''}
      minLength={MIN_BLOCKED_REASON_LENGTH}
      toChanges={(blockedReason) => ({ status: 'Blocked', blockedReason })}
    />
  )
}
