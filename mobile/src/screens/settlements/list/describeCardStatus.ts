import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import type { Deadline, SettlementSummary } from '@/types/api'
import { formatDay, formatDayAndTime } from '@/utils/dateFormat'
import { getUrgency, urgencyIcons, urgencyTones } from '@/utils/urgency'

interface CardStatus {
  title: string
  chip: { label: string; tone: Tone; icon?: IconName }
}

/** A date-only deadline has the same calendar date on every device, so it shows no time. */
const formatDue = ({ dueAt, dueDate }: Deadline, now: Date): string =>
  dueDate ? formatDay(dueDate, now) : formatDayAndTime(dueAt, now)

/** Describes a card's last line: the next deadline, or the settlement's status if it has none. */
export const describeCardStatus = (
  { nextDeadline, status }: Pick<SettlementSummary, 'nextDeadline' | 'status'>,
  now: Date,
): CardStatus => {
  if (!nextDeadline) {
    return {
      title: translate(`settlements.card.outcomes.${status}`),
      chip: { label: translate(`settlements.statuses.${status}`), tone: settlementTones[status] },
    }
  }

  const urgency = getUrgency(nextDeadline.dueAt, now)
  const label =
    urgency === 'overdue' ? translate('time.urgency.overdue') : formatDue(nextDeadline, now)

  return {
    title: nextDeadline.title,
    chip: { label, tone: urgencyTones[urgency], icon: urgencyIcons[urgency] },
  }
}
