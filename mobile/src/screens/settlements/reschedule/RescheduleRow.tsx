import { memo, type ReactElement } from 'react'

import { DateFlags } from '@/components/DateFlags'
import { FootNote } from '@/components/FootNote'
import { CheckboxRow } from '@/components/list/CheckboxRow'
import { useNow } from '@/context/ClockContext'
import { useDateFlags, type DateCalendar } from '@/hooks/useDateFlags'
import { translate } from '@/lang/i18n'
import { describeSettlementRule } from '@/screens/checklists/describeItem'
import type { DeadlineSelection } from '@/screens/settlements/reschedule/useDeadlineSelection'
import type { RescheduleItem } from '@/types/api'
import { formatDate, formatDateAndTime } from '@/utils/dateFormat'
import { joinLabels } from '@/utils/text'
import { isOverdue } from '@/utils/urgency'

interface RescheduleRowProps extends DateCalendar {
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
  ({ deadline, isSelected, onChange, ...calendar }: RescheduleRowProps): ReactElement => {
    const now = useNow()
    const dates = formatDates(deadline, now)
    const flags = useDateFlags(isSelected ? deadline.newDueDate : deadline.dueDate, calendar)
    const keptText = !isSelected && translate('settlements.reschedule.dateKept', dates)
    const ruleText = isSelected && describeSettlementRule(deadline.dueRule)
    const pastWarning =
      isSelected && isOverdue(deadline.newDueAt, now) && translate('settlements.reschedule.inPast')

    return (
      <CheckboxRow
        title={deadline.title}
        subtitle={[keptText || translate('settlements.reschedule.dateChange', dates), ruleText]}
        aria-label={joinLabels(
          deadline.title,
          keptText || translate('settlements.reschedule.dateChangeLabel', dates),
          ruleText,
          ...flags,
          pastWarning,
        )}
        value={isSelected}
        onChange={(value) => onChange([deadline], value)}
      >
        <DateFlags flags={flags} />
        {pastWarning && <FootNote icon="error" tone="danger" text={pastWarning} />}
      </CheckboxRow>
    )
  },
)
