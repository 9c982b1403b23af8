import { translate } from '@/lang/i18n'
import type { ActivityEvent } from '@/types/api'
import { formatDate, formatDateAndTime, formatTime } from '@/utils/dateFormat'
import { toDateOnly, toTimeOnly } from '@/utils/dates'
import { createExcerpt } from '@/utils/excerpt'

type DueChange = NonNullable<ActivityEvent['dueChange']>

const formatOptionalDate = (date: string | null, now: Date): string =>
  date ? formatDate(date, now) : translate('activity.noDate')

/** "Mon 11 Jan → Sat 9 Jan", with the times only when they differ. */
export const formatDueChange = ({ unit, from, to }: DueChange, now: Date): string => {
  if (unit === 'date' || toTimeOnly(from) === toTimeOnly(to)) {
    return translate('activity.dueChange', {
      from: formatOptionalDate(from, now),
      to: formatOptionalDate(to, now),
    })
  }

  return translate('activity.dueChange', {
    from: formatDateAndTime(from, now),
    to: toDateOnly(from) === toDateOnly(to) ? formatTime(to) : formatDateAndTime(to, now),
  })
}

/** Lists the moved date and the actor's note, where the event has them. */
export const listEventDetails = (
  { dueChange, note }: Pick<ActivityEvent, 'dueChange' | 'note'>,
  now: Date,
): string[] => [
  ...(dueChange ? [formatDueChange(dueChange, now)] : []),
  ...(note ? [translate('common.quotation', { text: note })] : []),
]

/** Lists the record's title and the event's details, shortened for a feed row or a toast. */
export const listEventExcerpts = (
  { title, dueChange, note }: Pick<ActivityEvent, 'title' | 'dueChange' | 'note'>,
  now: Date,
): string[] => [
  ...(title ? [createExcerpt(title)] : []),
  ...listEventDetails({ dueChange, note: note && createExcerpt(note) }, now),
]
