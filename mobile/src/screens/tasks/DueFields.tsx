import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { DateField } from '@/components/form/DateField'
import { DueDateFlags } from '@/components/form/DueDateFlags'
import { FilterChips } from '@/components/form/FilterChips'
import { TimeField } from '@/components/form/TimeField'
import { Columns } from '@/components/layout/Columns'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { findDueErrors, findExtensionError, type DueValues } from '@/screens/tasks/dueValues'
import { addCalendarDays } from '@/utils/dates'

interface DueFieldsProps {
  settlementId: string
  savedDueAt?: string
  /** The due time that an extension request must be later than. */
  extendedDueAt?: string
}

const presets = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'inThreeDays', dayCount: 3 },
  { name: 'nextWeek', dayCount: 7 },
] as const

/** Edits the `DueValues` of the enclosing `FormProvider`. */
export const DueFields = ({
  settlementId,
  savedDueAt,
  extendedDueAt,
}: DueFieldsProps): ReactElement => {
  const now = useNow()
  const { control, setValue, trigger } = useFormContext<DueValues>()
  const selectedDate = useWatch({ control, name: 'date' })
  const futureDueAt = extendedDueAt && new Date(extendedDueAt) > now ? extendedDueAt : undefined
  const startDate = futureDueAt ? new Date(futureDueAt) : now
  const presetKey = futureDueAt ? 'taskUpdates.extension.presets' : 'tasks.form.duePresets'

  const selectPreset = (date: string): void => {
    setValue('date', date, { shouldDirty: true })
    void trigger(['date', 'time'])
  }

  return (
    <>
      <FilterChips
        options={presets.map(({ name, dayCount }) => ({
          value: addCalendarDays(startDate, dayCount),
          label: translate(`${presetKey}.${name}`),
        }))}
        value={selectedDate}
        onChange={selectPreset}
      />
      <Columns>
        <DateField
          control={control}
          name="date"
          isNarrow
          label={translate('tasks.form.date')}
          minimumDate={startDate}
          rules={{
            deps: 'time',
            validate: (_date, values) =>
              findDueErrors(values, new Date(), savedDueAt).date ??
              findExtensionError(values, futureDueAt),
          }}
        />
        <TimeField
          control={control}
          name="time"
          label={translate('tasks.form.time')}
          rules={{
            deps: selectedDate ? 'date' : undefined,
            validate: (_time, values) => findDueErrors(values, new Date(), savedDueAt).time,
          }}
        />
      </Columns>
      <DueDateFlags settlementId={settlementId} date={selectedDate} />
    </>
  )
}
