import { isWeekend } from 'date-fns/isWeekend'
import { parseISO } from 'date-fns/parseISO'

import { translate } from '@/lang/i18n'
import type { Holiday } from '@/types/api'
import { addCalendarDays, toDateOnly, type DateInput } from '@/utils/dates'

/** Names the holiday or the weekend that `date` falls on. Returns `undefined` for a working day. */
const describeNonWorkingDay = (date: DateInput, holidays: Holiday[]): string | undefined => {
  const dateOnly = toDateOnly(date)
  const holiday = holidays.find((candidate) => candidate.date === dateOnly)
  if (holiday) return translate('workingDays.flags.holiday', { name: holiday.name })

  return isWeekend(parseISO(dateOnly)) ? translate('workingDays.flags.weekend') : undefined
}

/** Lists the reasons to check `date`. None of them makes it invalid. */
export const listDateFlags = (
  date: DateInput,
  { holidays = [], targetDate }: { holidays?: Holiday[]; targetDate?: string },
): string[] =>
  [
    describeNonWorkingDay(date, holidays),
    targetDate && toDateOnly(date) > targetDate
      ? translate('workingDays.flags.afterSettlement')
      : undefined,
  ].filter((flag) => flag !== undefined)

/** Whether `date` is the first day after today that is neither a weekend nor one of `holidays`. */
export const isNextWorkingDay = (date: DateInput, holidays: Holiday[], now: Date): boolean => {
  let day = addCalendarDays(now, 1)
  while (describeNonWorkingDay(day, holidays)) day = addCalendarDays(day, 1)

  return toDateOnly(day) === toDateOnly(date)
}
