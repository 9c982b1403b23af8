import { max } from 'date-fns/max'
import type { ReactElement } from 'react'
import { useController, type FieldPath, type FieldValues } from 'react-hook-form'

import { DateTimeInput } from '@/components/form/DateTimeInput'
import type { FieldProps } from '@/components/form/types'
import { useNow } from '@/context/ClockContext'
import { formatDate, formatNarrowDate } from '@/utils/dateFormat'
import { parseDate, toDateOnly } from '@/utils/dates'

interface DateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  minimumDate?: Date
  /** The day at which the picker opens while the field is empty. Defaults to today. */
  initialDate?: string
  /** Set for a field in `Columns`, which has no room for both a weekday and a year. */
  isNarrow?: boolean
}

/** The field's value is `YYYY-MM-DD`, or an empty string until a date is chosen. */
export const DateField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  initialDate,
  isNarrow = false,
  ...inputProps
}: DateFieldProps<Values, Name>): ReactElement => {
  const now = useNow()
  const { field, fieldState } = useController({ control, name, rules })
  const defaultDate = toDateOnly(
    max([parseDate(initialDate ?? now), inputProps.minimumDate ?? now]),
  )
  const formatValue = isNarrow ? formatNarrowDate : formatDate

  return (
    <DateTimeInput
      {...inputProps}
      mode="date"
      value={parseDate(field.value || defaultDate)}
      valueText={field.value ? formatValue(field.value, now) : ''}
      error={fieldState.error?.message}
      onConfirm={(date) => field.onChange(toDateOnly(date))}
    />
  )
}
