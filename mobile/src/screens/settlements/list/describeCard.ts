import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { settlementTones } from '@/screens/settlements/settlementStatus'
import { STAGE_COUNT } from '@/screens/stages/stageOrder'
import type { Deadline, SettlementSummary } from '@/types/api'
import type { IconName } from '@/types/ui'
import { formatDate, formatDay, formatDayAndTime } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'
import { getUrgency, urgencyIcons, urgencyTones, type Urgency } from '@/utils/urgency'

interface Chip {
  label: string
  tone: Tone
  icon?: IconName
}

export interface CardDescription {
  /** Blocked, Settled or Cancelled. */
  statusChip?: Chip
  stageText: string
  dateText?: string
  deadline?: { title: string; chip: Chip }
}

export interface CardContentProps extends CardDescription {
  settlement: SettlementSummary
}

const formatDue = ({ dueAt, dueDate }: Deadline, urgency: Urgency, now: Date): string => {
  if (urgency === 'overdue') return translate('time.urgency.overdue')
  // `dueAt` of a date-only deadline can fall on another day in the device's time zone.
  if (dueDate) return formatDay(dueDate, now)

  return urgency === 'dueSoon' ? formatDayAndTime(dueAt, now) : formatDay(dueAt, now)
}

const getDueChip = (deadline: Deadline, now: Date): Chip => {
  const urgency = getUrgency(deadline, now)
  const label = formatDue(deadline, urgency, now)
  return { label, tone: urgencyTones[urgency], icon: urgencyIcons[urgency] }
}

const describeActiveCard = (
  { hasBlockedStage, currentStage, targetDate, nextDeadline }: SettlementSummary,
  now: Date,
): CardDescription => {
  const dateKey = countDaysUntil(targetDate, now) < 0 ? 'overdue' : 'upcoming'

  return {
    statusChip: hasBlockedStage
      ? { label: translate('settlements.card.blocked'), tone: 'danger' }
      : undefined,
    stageText: currentStage
      ? translate('settlements.card.currentStage', { ...currentStage, stageCount: STAGE_COUNT })
      : translate('settlements.card.outcomes.Active'),
    dateText: translate(`settlements.card.dates.${dateKey}`, { date: formatDate(targetDate, now) }),
    deadline: nextDeadline
      ? { title: nextDeadline.title, chip: getDueChip(nextDeadline, now) }
      : undefined,
  }
}

/** Names no stage, since a settled purchase can have unfinished ones. Only its tasks stay open. */
const describeClosedCard = (
  { status, settledDate, nextDeadline }: SettlementSummary,
  now: Date,
): CardDescription => ({
  statusChip: { label: translate(`settlements.statuses.${status}`), tone: settlementTones[status] },
  stageText: translate(`settlements.card.outcomes.${status}`),
  dateText: settledDate
    ? translate('settlements.card.dates.settled', { date: formatDate(settledDate, now) })
    : undefined,
  deadline:
    status === 'Settled' && nextDeadline?.kind === 'Task'
      ? {
          title: translate('settlements.card.remainingTask', { title: nextDeadline.title }),
          chip: getDueChip(nextDeadline, now),
        }
      : undefined,
})

export const describeCard = (card: SettlementSummary, now: Date): CardDescription =>
  card.status === 'Active' ? describeActiveCard(card, now) : describeClosedCard(card, now)
