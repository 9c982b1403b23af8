import { useState, type ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import { StageTextSheet, type StageSheetProps } from '@/screens/stages/detail/StageTextSheet'

export const StageNoteSheet = ({ refusedText, ...sheetProps }: StageSheetProps): ReactElement => {
  const [initialNote] = useState(sheetProps.stage.note)

  return (
    <StageTextSheet
      {...sheetProps}
      title={translate(initialNote ? 'stages.note.edit' : 'stages.note.add')}
      label={translate('stages.note.title')}
      helperText={translate('stages.note.visibility')}
      submitLabel={translate('stages.note.submit')}
      defaultValue={refusedText ?? initialNote}
      minLength={0}
      toChanges={(text) => ({ note: text })}
    />
  )
}
