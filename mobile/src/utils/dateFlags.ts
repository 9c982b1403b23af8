import { isWeekend } from 'date-fns/isWeekend'
import { parseISO } from 'date-fns/parseISO'

import { translate } from '@/lang/i18n'
import type { ChecklistItemPreview, Holiday } from '@/types/api'
import { addCalendarDays, toDateOnly, type DateInput } from '@/utils/dates'

type DateTraits = Pick<ChecklistItemPreview, 'holidayName' | 'isWeekend' | 'isAfterSettlement'>

/** Lists the reasons to check a date. None of them makes it invalid. */
export const describeDateFlags = (traits: DateTraits): string[] => {
  const flags: string[] = []
  if (traits.holidayName) {
    flags.push(translate('workingDays.flags.holiday', { name: traits.holidayName }))
  } else if (traits.isWeekend) {
    flags.push(translate('workingDays.flags.weekend'))
  }
  if (traits.isAfterSettlement) flags.push(translate('workingDays.flags.afterSettlement'))
  return flags
}

/** `describeDateFlags` for a date that the server has not described. */
export const listDateFlags = (
  date: DateInput,
  { holidays = [], targetDate }: { holidays?: Holiday[]; targetDate?: string },
): string[] => {
  const dateOnly = toDateOnly(date)
  return describeDateFlags({
    holidayName: holidays.find((holiday) => holiday.date === dateOnly)?.name ?? null,
    isWeekend: isWeekend(parseISO(dateOnly)),
    isAfterSettlement: Boolean(targetDate && dateOnly > targetDate),
  })
}

/** Whether `date` is the first day after today that is neither a weekend nor one of `holidays`. */
export const isNextWorkingDay = (date: DateInput, holidays: Holiday[], now: Date): boolean => {
  let day = addCalendarDays(now, 1)
  while (listDateFlags(day, { holidays }).length > 0) day = addCalendarDays(day, 1)

  return toDateOnly(day) === toDateOnly(date)
}
