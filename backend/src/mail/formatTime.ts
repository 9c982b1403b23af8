import { LRUCache } from 'lru-cache'

/** Creating a formatter is slow, and a digest can have thousands of times. */
const formatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 200,
  memoMethod: (optionsJson) => new Intl.DateTimeFormat('en-GB', JSON.parse(optionsJson)),
})

const formatInZone = (time: Date, timeZone: string, options: Intl.DateTimeFormatOptions): string =>
  formatters.memo(JSON.stringify({ timeZone, ...options })).format(time)

/** "Monday" */
export const formatWeekday = (time: Date, timeZone: string): string =>
  formatInZone(time, timeZone, { weekday: 'long' })

/** "Mon 11 Jan" */
export const formatDay = (time: Date, timeZone: string): string => {
  const weekday = formatInZone(time, timeZone, { weekday: 'short' })
  return `${weekday} ${formatInZone(time, timeZone, { day: 'numeric', month: 'short' })}`
}

/** "Mon 11 Jan, 17:00 GMT". It names the zone, because the reader may be in another. */
export const formatDueTime = (time: Date, timeZone: string): string => {
  const options = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const
  return `${formatDay(time, timeZone)}, ${formatInZone(time, timeZone, options)}`
}
