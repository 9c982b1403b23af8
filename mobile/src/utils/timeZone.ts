import { millisecondsInMinute } from 'date-fns/constants'

import { getClockSettings } from '@/utils/clockSettings'

// Hermes keeps the UTC offset that it first read, so the local methods of `Date` are wrong once the
// device changes zone. A new Intl formatter takes the device's current zone, and is used instead.

/** A zone changes its offset only at a multiple of this interval. */
const OFFSET_INTERVAL_MS = 15 * millisecondsInMinute

const formatters = new Map<string, Intl.DateTimeFormat>()
const offsets = new Map<string, number>()

/**
 * Caches the formatter `name` for each zone of the device, because constructing one is slow.
 * `createFormatter` must not pass the zone's name: Hermes on iOS can refuse one such as US/Pacific.
 */
export const getZonedFormatter = (
  name: string,
  createFormatter: () => Intl.DateTimeFormat,
): Intl.DateTimeFormat => {
  const cacheKey = `${name}:${getClockSettings().timeZone}`
  const formatter = formatters.get(cacheKey) ?? createFormatter()
  formatters.set(cacheKey, formatter)

  return formatter
}

/** Formats as "1/20/2027, 17:00". Midnight can be "24:00" of the day that it starts. */
const createNumericFormatter = (): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  })

const computeUtcOffsetMs = (timeMs: number): number => {
  const text = getZonedFormatter('numeric', createNumericFormatter).format(timeMs)
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number)

  return Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs
}

/** Returns how far the device's current zone is ahead of UTC at the instant `timeMs`. */
export const getUtcOffsetMs = (timeMs: number): number => {
  const intervalStartMs = Math.floor(timeMs / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS
  const cacheKey = `${intervalStartMs}:${getClockSettings().timeZone}`
  const offsetMs = offsets.get(cacheKey) ?? computeUtcOffsetMs(intervalStartMs)
  offsets.set(cacheKey, offsetMs)

  return offsetMs
}
