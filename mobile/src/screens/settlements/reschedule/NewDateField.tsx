import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'

import { DateField } from '@/components/form/DateField'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { TargetDateNotice } from '@/screens/settlements/TargetDateNotice'
import { validateTargetDate } from '@/screens/settlements/validateTargetDate'
import { formatDate } from '@/utils/dateFormat'
import { countDaysUntil, parseDate } from '@/utils/dates'

interface NewDateFieldProps {
  control: Control<{ targetDate: string }>
  currentDate: string
  holidayRegion: string | null
}

const describeOffset = (newDate: string, currentDate: string, now: Date): string => {
  const date = formatDate(currentDate, now)
  const dayOffset = newDate ? countDaysUntil(newDate, parseDate(currentDate)) : 0
  if (dayOffset === 0) return translate('settlements.reschedule.currentDate', { date })

  const direction = dayOffset > 0 ? 'daysLater' : 'daysEarlier'
  return translate(`settlements.reschedule.${direction}`, { count: Math.abs(dayOffset), date })
}

export const NewDateField = ({
  control,
  currentDate,
  holidayRegion,
}: NewDateFieldProps): ReactElement => {
  const now = useNow()
  const newDate = useWatch({ control, name: 'targetDate' })

  const validateNewDate = (date: string): string | true =>
    date === currentDate ? translate('settlements.reschedule.sameDate') : validateTargetDate(date)

  return (
    <>
      <DateField
        control={control}
        name="targetDate"
        label={translate('settlements.reschedule.newDate')}
        helperText={describeOffset(newDate, currentDate, now)}
        initialDate={currentDate}
        minimumDate={now}
        rules={{ validate: validateNewDate }}
      />
      <TargetDateNotice date={newDate} holidayRegion={holidayRegion} />
    </>
  )
}
