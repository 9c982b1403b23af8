import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import type { Deadline, SettlementSummary } from '@/types/api'
import type { IconName } from '@/types/ui'
import { formatDay, formatDayAndTime } from '@/utils/dateFormat'
import { getUrgency, urgencyIcons, urgencyTones, type Urgency } from '@/utils/urgency'

interface CardStatus {
  title: string
  chip: { label: string; tone: Tone; icon?: IconName }
}

const formatDue = ({ dueAt, dueDate }: Deadline, urgency: Urgency, now: Date): string => {
  if (urgency === 'overdue') return translate('time.urgency.overdue')
  // `dueAt` of a date-only deadline can fall on another day in the device's time zone.
  if (dueDate) return formatDay(dueDate, now)

  return urgency === 'dueSoon' ? formatDayAndTime(dueAt, now) : formatDay(dueAt, now)
}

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

  const urgency = getUrgency(nextDeadline, now)
  const label = formatDue(nextDeadline, urgency, now)

  return {
    title: nextDeadline.title,
    chip: { label, tone: urgencyTones[urgency], icon: urgencyIcons[urgency] },
  }
}
