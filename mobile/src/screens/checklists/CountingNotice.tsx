import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useHolidayRegions } from '@/hooks/useHolidays'
import { translate } from '@/lang/i18n'
import type { Holiday } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'

interface CountingNoticeProps {
  holidayRegion: string | null
  skippedHolidays: Holiday[]
}

const describeSkippedDays = (
  { holidayRegion, skippedHolidays }: CountingNoticeProps,
  now: Date,
): string => {
  if (!holidayRegion) return translate('checklists.counting.noRegion')
  if (skippedHolidays.length === 0) return translate('checklists.counting.noHolidays')

  const holidays = skippedHolidays.map(({ date, name }) =>
    translate('checklists.counting.holiday', { date: formatDate(date, now), name }),
  )
  return translate('checklists.counting.holidays', { holidays: holidays.join('; ') })
}

export const CountingNotice = (props: CountingNoticeProps): ReactElement => {
  const skipped = describeSkippedDays(props, useNow())
  const region = useHolidayRegions().data?.regions.find(({ code }) => code === props.holidayRegion)

  return (
    <Notice
      tone="primary"
      icon="event-available"
      title={translate(`checklists.counting.${region ? 'regionTitle' : 'title'}`, {
        region: region?.name,
      })}
      body={translate('checklists.counting.body', { skipped })}
    />
  )
}
