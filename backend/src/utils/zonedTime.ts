import { TZDate, tzOffset } from '@date-fns/tz'
import { addMinutes } from 'date-fns'

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export const getZonedDate = (instant: Date, timeZone: string): string =>
  addMinutes(instant, tzOffset(timeZone, instant)).toISOString().slice(0, 10)

/** The instant at which the clocks of `timeZone` show `hour`:00 on `date` (`YYYY-MM-DD`). */
export const getZonedInstant = (date: string, hour: number, timeZone: string): Date => {
  const day = new Date(date)
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour, timeZone).getTime(),
  )
}
