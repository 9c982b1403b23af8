import { max } from 'date-fns/max'
import { useState, type ReactElement } from 'react'

import { DatePicker } from '@/components/form/DatePicker'
import { useNow } from '@/context/ClockContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Stage } from '@/types/api'
import { getStartOfDay, parseDate, toDateOnly } from '@/utils/dates'

interface StageDatePickerProps {
  stage: Stage
  onClose: () => void
}

/** Open while mounted. It saves the picked day as the stage's due date. */
export const StageDatePicker = ({ stage, onClose }: StageDatePickerProps): ReactElement => {
  const { updateStage } = useEditActions()
  const [baseStage] = useState(stage)
  const today = getStartOfDay(useNow())

  const saveDueDate = (date: Date): void => {
    updateStage(baseStage, { dueDate: toDateOnly(date) })
    onClose()
  }

  return (
    <DatePicker
      mode="date"
      label={translate('stages.dueDate.label')}
      value={max([today, parseDate(baseStage.dueDate ?? today)])}
      minimumDate={today}
      onConfirm={saveDueDate}
      onDismiss={onClose}
    />
  )
}
