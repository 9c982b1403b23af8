import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { Settlement } from '@/types/api'
import { formatDayTitle } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'

interface Countdown {
  label: string
  value: string
  tone?: Tone
}

/** Returns a phrase in two parts: "Settlement in" and "35 days". */
export const describeCountdown = (
  { status, targetDate }: Pick<Settlement, 'status' | 'targetDate'>,
  now: Date,
): Countdown => {
  if (status !== 'Active') {
    const value = translate(`settlements.statuses.${status}`)
    return { label: translate('settlements.countdown.closed'), value }
  }

  const dayCount = countDaysUntil(targetDate, now)
  if (dayCount === 0 || dayCount === 1) {
    const value = formatDayTitle(targetDate, now)
    return { label: translate('settlements.countdown.imminent'), value }
  }

  const value = translate('time.days', { count: Math.abs(dayCount) })
  return dayCount < 0
    ? { label: translate('settlements.countdown.overdue'), value, tone: 'danger' }
    : { label: translate('settlements.countdown.upcoming'), value }
}
