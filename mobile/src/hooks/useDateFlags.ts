import { useNow } from '@/context/ClockContext'
import { useHolidays } from '@/hooks/useHolidays'
import { isNextWorkingDay, listDateFlags } from '@/utils/dateFlags'

/** A settlement is one. Omit `targetDate` to check the settlement date itself. */
export interface DateCalendar {
  holidayRegion: string | null
  targetDate?: string
}

/**
 * Flags a weekend, a holiday and a day after the settlement date. `date` is a timestamp or
 * `YYYY-MM-DD`. Until `calendar` and its holidays have loaded, the flags that need them are absent.
 */
export const useDateFlags = (date: string | null, calendar?: DateCalendar): string[] => {
  const now = useNow()
  const holidays = useHolidays(calendar?.holidayRegion ?? null, date || now)

  return date ? listDateFlags(date, { holidays, targetDate: calendar?.targetDate }) : []
}

/** Returns `false` until `calendar` and its holidays have loaded. */
export const useIsNextWorkingDay = (date: string, calendar?: DateCalendar): boolean => {
  const now = useNow()
  const region = calendar?.holidayRegion ?? null
  const currentYearHolidays = useHolidays(region, now)
  const dateYearHolidays = useHolidays(region, date)
  if (!calendar || !currentYearHolidays || !dateYearHolidays) return false

  return isNextWorkingDay(date, [...currentYearHolidays, ...dateYearHolidays], now)
}
