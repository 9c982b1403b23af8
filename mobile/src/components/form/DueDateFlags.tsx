import type { ReactElement } from 'react'

import { DateFlags } from '@/components/DateFlags'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useDateFlags } from '@/hooks/useDateFlags'
import { useSettlement } from '@/hooks/useSettlements'
import { joinLabels } from '@/utils/text'

interface DueDateFlagsProps {
  settlementId: string
  /** Empty until a date is chosen. */
  date: string
}

/** The flags below a due date's field. They are announced to screen readers. */
export const DueDateFlags = ({ settlementId, date }: DueDateFlagsProps): ReactElement => {
  const flags = useDateFlags(date, useSettlement(settlementId).data)
  useAnnouncement(joinLabels(...flags))

  return <DateFlags flags={flags} />
}
