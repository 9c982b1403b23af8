import { memo, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { CheckboxRow } from '@/components/list/CheckboxRow'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import type { DeadlineSelection } from '@/screens/settlements/reschedule/useDeadlineSelection'
import type { RescheduleItem } from '@/types/api'
import { formatDate, formatDateAndTime } from '@/utils/dateFormat'
import { joinLabels } from '@/utils/text'
import { getUrgency } from '@/utils/urgency'

interface RescheduleRowProps {
  deadline: RescheduleItem
  isSelected: boolean
  onChange: DeadlineSelection['setSelected']
}

/** A stage has a calendar date. A task has an instant, shown in the device's time zone. */
const formatDates = (deadline: RescheduleItem, now: Date): { oldDate: string; newDate: string } =>
  deadline.kind === 'Stage'
    ? { oldDate: formatDate(deadline.dueDate, now), newDate: formatDate(deadline.newDueDate, now) }
    : {
        oldDate: formatDate(deadline.dueAt, now),
        newDate: formatDateAndTime(deadline.newDueAt, now),
      }

export const RescheduleRow = memo(
  ({ deadline, isSelected, onChange }: RescheduleRowProps): ReactElement => {
    const now = useNow()
    const dates = formatDates(deadline, now)
    const weekendWarning = deadline.isWeekend && translate('settlements.reschedule.weekend')
    const pastWarning =
      getUrgency(deadline.newDueAt, now) === 'overdue' && translate('settlements.reschedule.inPast')

    return (
      <CheckboxRow
        title={deadline.title}
        subtitle={translate('settlements.reschedule.dateChange', dates)}
        aria-label={joinLabels(
          deadline.title,
          translate('settlements.reschedule.dateChangeLabel', dates),
          weekendWarning,
          pastWarning,
        )}
        value={isSelected}
        onChange={(value) => onChange([deadline], value)}
      >
        {weekendWarning && <FootNote icon="warning" tone="warning" text={weekendWarning} />}
        {pastWarning && <FootNote icon="error" tone="danger" text={pastWarning} />}
      </CheckboxRow>
    )
  },
)
