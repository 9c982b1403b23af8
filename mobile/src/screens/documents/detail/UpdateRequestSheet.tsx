import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'

import { DateField } from '@/components/form/DateField'
import { DueDateFlags } from '@/components/form/DueDateFlags'
import { TextField } from '@/components/form/TextField'
import { BottomSheet, type SheetProps } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import {
  getDueAt,
  validateDueDate,
  type UpdateRequestValues,
} from '@/screens/documents/detail/updateRequestValues'
import { formatTime } from '@/utils/dateFormat'
import { buildTextRules, characterLimits } from '@/utils/validation'

interface UpdateRequestSheetProps extends Omit<SheetProps, 'title'> {
  settlementId: string
  control: Control<UpdateRequestValues>
  isSubmitting: boolean
  onSubmit: () => Promise<unknown>
}

export const UpdateRequestSheet = ({
  settlementId,
  control,
  isSubmitting,
  onSubmit,
  ...sheetProps
}: UpdateRequestSheetProps): ReactElement => {
  const now = useNow()
  const dueDate = useWatch({ control, name: 'dueDate' })

  return (
    <BottomSheet
      {...sheetProps}
      title={translate('documents.review.sheetTitle')}
      footer={
        <OnlineButton
          label={translate('documents.review.submit')}
          offlineReason={translate('documents.review.offline')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <TextField
        control={control}
        name="comment"
        label={translate('documents.review.comment')}
        rules={buildTextRules({
          requiredMessage: translate('documents.review.commentRequired'),
          maxCharacters: characterLimits.note,
        })}
        maxCharacters={characterLimits.note}
        multiline
      />
      <DateField
        control={control}
        name="dueDate"
        label={translate('documents.review.dueDate')}
        helperText={translate('documents.review.dueDateHint', {
          time: formatTime(getDueAt(dueDate)),
        })}
        rules={{ validate: validateDueDate }}
        minimumDate={now}
      />
      <DueDateFlags settlementId={settlementId} date={dueDate} />
    </BottomSheet>
  )
}
