import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { Columns } from '@/components/layout/Columns'
import { translate } from '@/lang/i18n'
import { validateDayCount, type ItemValues } from '@/screens/checklists/itemValues'
import { PERIODS } from '@/screens/checklists/periods'
import type { DayUnit } from '@/types/api'

const DAY_UNITS: DayUnit[] = ['WorkingDays', 'CalendarDays']

/** Edits `dayCount`, `unit` and `period` of the enclosing form. */
export const DueRuleFields = (): ReactElement => {
  const { control } = useFormContext<ItemValues>()

  return (
    <>
      <Columns>
        <TextField
          control={control}
          name="dayCount"
          label={translate('checklists.item.dayCount')}
          rules={{ validate: validateDayCount }}
          inputMode="numeric"
        />
        <SelectField
          control={control}
          name="unit"
          label={translate('checklists.item.unit')}
          options={DAY_UNITS.map((value) => ({
            value,
            label: translate(`checklists.item.units.${value}`),
          }))}
        />
      </Columns>
      <SelectField
        control={control}
        name="period"
        label={translate('checklists.item.period')}
        options={PERIODS.map((value) => ({
          value,
          label: translate(`checklists.item.periods.${value}`),
        }))}
      />
    </>
  )
}
