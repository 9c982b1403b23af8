import { useState, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { PickerInput } from '@/components/form/PickerInput'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { useHolidayRegions } from '@/hooks/useHolidays'
import { translate } from '@/lang/i18n'
import { HolidayRegionList } from '@/screens/settlements/form/HolidayRegionList'
import type { SelectionProps } from '@/types/ui'

/** The value is a region's code, or `null` for weekends only. */
export const HolidayRegionField = ({
  value,
  onChange,
}: SelectionProps<string | null>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false)
  const query = useHolidayRegions()
  const label = translate('workingDays.region.label')
  const regionName = query.data?.regions.find(({ code }) => code === value)?.name

  const selectRegion = (code: string | null): void => {
    setIsOpen(false)
    onChange(code)
  }

  return (
    <>
      <PickerInput
        label={label}
        icon="expand-more"
        valueText={regionName ?? value ?? translate('workingDays.region.none')}
        helperText={translate('workingDays.region.help')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<FootNote icon="info" text={translate('workingDays.region.attribution')} />}
        isFullBleed
      >
        <HolidayRegionList query={query} value={value} onChange={selectRegion} />
      </BottomSheet>
    </>
  )
}
