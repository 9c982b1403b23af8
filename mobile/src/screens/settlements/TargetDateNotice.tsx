import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useDateFlags } from '@/hooks/useDateFlags'
import { translate } from '@/lang/i18n'

interface TargetDateNoticeProps {
  /** Empty until a date is chosen. */
  date: string
  holidayRegion: string | null
}

/** Warns of a settlement date on a weekend or a holiday. */
export const TargetDateNotice = ({
  date,
  holidayRegion,
}: TargetDateNoticeProps): ReactElement | null => {
  const [flag] = useDateFlags(date, { holidayRegion })
  useAnnouncement(flag)
  if (!flag) return null

  return (
    <Notice
      tone="warning"
      icon="warning"
      title={flag}
      body={translate('workingDays.banksClosed')}
    />
  )
}
