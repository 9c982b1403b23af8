import type { CardSection } from '@/components/list/CardSectionList'
import { translate } from '@/lang/i18n'
import type { Deadline } from '@/types/api'
import type { Action } from '@/types/ui'
import { formatDate, formatTime } from '@/utils/dateFormat'
import { toDateOnly } from '@/utils/dates'
import { groupByDay } from '@/utils/daySections'
import { getUrgency, urgencyTones } from '@/utils/urgency'

/** Lists the overdue deadlines, then each day's. A date-only deadline keeps its calendar date. */
export const buildDeadlineSections = <Row extends Deadline>(
  deadlines: readonly Row[],
  now: Date,
  overdueAction?: Action,
): CardSection<Row>[] => {
  const isOverdue = (deadline: Row): boolean => getUrgency(deadline, now) === 'overdue'
  const upcomingDeadlines = deadlines.filter((deadline) => !isOverdue(deadline))
  const todayTitle = translate('deadlines.today', { date: formatDate(now, now) })

  const daySections = groupByDay(upcomingDeadlines, ({ dueDate, dueAt }) => dueDate ?? dueAt, now)
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map((section) =>
      section.key === toDateOnly(now) ? { ...section, title: todayTitle } : section,
    )

  return [
    {
      key: 'overdue',
      title: translate('time.urgency.overdue'),
      tone: urgencyTones.overdue,
      action: overdueAction,
      data: deadlines.filter(isOverdue),
    },
    ...daySections,
  ]
}

/** Returns `undefined` when, in the device's zone, a date-only deadline falls on another day. */
export const formatDeadlineTime = ({ dueDate, dueAt }: Deadline): string | undefined =>
  dueDate && dueDate !== toDateOnly(dueAt) ? undefined : formatTime(dueAt)
