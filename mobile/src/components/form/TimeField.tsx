import type { ReactElement } from 'react'
import { useController, type FieldPath, type FieldValues } from 'react-hook-form'

import { DateTimeInput } from '@/components/form/DateTimeInput'
import type { FieldProps } from '@/components/form/types'
import { useNow } from '@/context/ClockContext'
import { formatTime } from '@/utils/dateFormat'
import { combineDateAndTime, toDateOnly, toTimeOnly } from '@/utils/dates'

const DEFAULT_PICKER_TIME = '12:00'

/** The field's value is `HH:mm`, or an empty string until a time is chosen. */
export const TimeField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...inputProps
}: FieldProps<Values, Name>): ReactElement => {
  const today = toDateOnly(useNow())
  const { field, fieldState } = useController({ control, name, rules })
  const value = combineDateAndTime(today, field.value || DEFAULT_PICKER_TIME)

  return (
    <DateTimeInput
      {...inputProps}
      mode="time"
      value={value}
      valueText={field.value ? formatTime(value) : ''}
      error={fieldState.error?.message}
      onConfirm={(date) => field.onChange(toTimeOnly(date))}
    />
  )
}
