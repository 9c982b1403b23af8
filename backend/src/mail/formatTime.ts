import { LRUCache } from 'lru-cache'

import { isTimeZoneName } from '../utils/timeZones.js'

type Formatters = Record<'weekday' | 'shortWeekday' | 'date' | 'time', Intl.DateTimeFormat>

/** UTC replaces an unknown `timeZone`, so that one settlement cannot block its members' digests. */
const createFormatters = (timeZone: string): Formatters => {
  const zoneOptions = { timeZone: isTimeZoneName(timeZone) ? timeZone : 'UTC' }
  const createFormatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-GB', { ...zoneOptions, ...options })

  return {
    weekday: createFormatter({ weekday: 'long' }),
    shortWeekday: createFormatter({ weekday: 'short' }),
    date: createFormatter({ day: 'numeric', month: 'short' }),
    time: createFormatter({ hour: '2-digit', minute: '2-digit', timeZoneName: 'short' }),
  }
}

/** Creating a formatter is slow, and a digest can have thousands of times. */
const formattersByZone = new LRUCache<string, Formatters>({
  max: 100,
  memoMethod: createFormatters,
})

/** "Monday" */
export const formatWeekday = (instant: Date, timeZone: string): string =>
  formattersByZone.memo(timeZone).weekday.format(instant)

/** "Mon 11 Jan" */
export const formatDay = (instant: Date, timeZone: string): string => {
  const { shortWeekday, date } = formattersByZone.memo(timeZone)
  return `${shortWeekday.format(instant)} ${date.format(instant)}`
}

/** "Mon 11 Jan, 17:00 GMT". It names the zone, because the reader may be in another. */
export const formatDueTime = (instant: Date, timeZone: string): string =>
  `${formatDay(instant, timeZone)}, ${formattersByZone.memo(timeZone).time.format(instant)}`
