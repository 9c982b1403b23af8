import type { DueRule } from '../schemas/dueRules.js'
import type { Holiday } from '../schemas/holidays.js'
import { addCalendarDays, isWeekend } from '../utils/calendarDates.js'
import { findHolidayName } from '../utils/holidays.js'
import { addWorkingDays, type WorkingCalendar } from '../utils/workingDays.js'
import { getZonedInstant } from '../utils/zonedTime.js'

export interface CountedDate {
  dueDate: string
  dueAt: Date
}

/** The SQL function `get_due_time` uses the same hour. */
const DUE_HOUR = 17

export const countDueDate = (
  anchorDate: string,
  { offset, unit }: Pick<DueRule, 'offset' | 'unit'>,
  { holidayRegion, timeZone }: WorkingCalendar,
): CountedDate => {
  const dueDate =
    unit === 'WorkingDays'
      ? addWorkingDays(anchorDate, offset, holidayRegion)
      : addCalendarDays(anchorDate, offset)
  return { dueDate, dueAt: getZonedInstant(dueDate, DUE_HOUR, timeZone) }
}

/** The weekday holidays that counting working days from `anchorDate` to each of `dueDates` passes. */
export const listSkippedHolidays = (
  anchorDate: string,
  dueDates: string[],
  region: string | null,
): Holiday[] => {
  const dates = [anchorDate, ...dueDates].sort()
  const lastDate = dates.at(-1) ?? anchorDate
  const holidays: Holiday[] = []

  for (let date = dates[0] ?? anchorDate; date < lastDate; date = addCalendarDays(date, 1)) {
    const name = findHolidayName(date, region)
    if (name && date !== anchorDate && !isWeekend(date)) holidays.push({ date, name })
  }
  return holidays
}
