import { addCalendarDays, isWeekend } from './calendarDates.js'
import { findHolidayName } from './holidays.js'

/** Where a settlement's days are counted. A `SettlementRow` is one. */
export interface WorkingCalendar {
  timeZone: string
  /** Null if only weekends are non-working days. */
  holidayRegion: string | null
}

/** Whether `date` (`YYYY-MM-DD`) is neither a Saturday, a Sunday nor a holiday of `region`. */
export const isWorkingDay = (date: string, region: string | null): boolean =>
  !isWeekend(date) && findHolidayName(date, region) === undefined

/** Counts a signed number of working days. `date` is day 0, whether or not it is a working day. */
export const addWorkingDays = (date: string, dayCount: number, region: string | null): string => {
  let result = date
  let remainingCount = Math.abs(dayCount)
  while (remainingCount > 0) {
    result = addCalendarDays(result, Math.sign(dayCount))
    if (isWorkingDay(result, region)) remainingCount -= 1
  }
  return result
}
