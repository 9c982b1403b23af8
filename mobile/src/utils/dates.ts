import { millisecondsInDay } from 'date-fns/constants'
import { parseISO } from 'date-fns/parseISO'

import { getUtcOffsetMs } from '@/utils/timeZone'

/** A `Date`, an ISO timestamp, or a date-only `YYYY-MM-DD` string. */
export type DateInput = Date | string

const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/

/**
 * Returns the instant of `dateOnly` (`YYYY-MM-DD`) at `timeOnly` (`HH:mm`) in the device's zone.
 * A time that a clock change skips or repeats takes the offset from before the change.
 */
export const combineDateAndTime = (dateOnly: string, timeOnly: string): Date => {
  const localTimeMs = Date.parse(`${dateOnly}T${timeOnly}Z`)
  const previousOffsetMs = getUtcOffsetMs(localTimeMs - millisecondsInDay)
  const offsetMs = [previousOffsetMs, getUtcOffsetMs(localTimeMs + millisecondsInDay)].find(
    (candidateMs) => getUtcOffsetMs(localTimeMs - candidateMs) === candidateMs,
  )

  return new Date(localTimeMs - (offsetMs ?? previousOffsetMs))
}

/** A date-only value becomes local midnight, so it is the same calendar day in every time zone. */
export const parseDate = (value: DateInput): Date => {
  if (typeof value !== 'string') return value

  return DATE_ONLY_PATTERN.test(value) ? combineDateAndTime(value, '00:00') : parseISO(value)
}

/** Returns `YYYY-MM-DDTHH:mm` in the device's time zone. */
const toLocalDateTime = (value: DateInput): string => {
  const timeMs = parseDate(value).getTime()

  return new Date(timeMs + getUtcOffsetMs(timeMs)).toISOString().slice(0, 16)
}

/** Returns `YYYY-MM-DD` in the device's time zone. */
export const toDateOnly = (value: DateInput): string => toLocalDateTime(value).slice(0, 10)

/** Returns `HH:mm` in the device's time zone. */
export const toTimeOnly = (value: DateInput): string => toLocalDateTime(value).slice(11)

/** Returns `YYYY-MM-DD HH.mm` in the device's time zone. A file name cannot have a colon. */
export const toFileTimestamp = (value: DateInput): string =>
  `${toDateOnly(value)} ${toTimeOnly(value).replace(':', '.')}`

export const getYear = (value: DateInput): number => Number(toDateOnly(value).slice(0, 4))

export const getStartOfDay = (value: DateInput): Date => parseDate(toDateOnly(value))

/** Returns the `YYYY-MM-DD` that is `dayCount` days after the day of `value`. */
export const addCalendarDays = (value: DateInput, dayCount: number): string =>
  new Date(Date.parse(toDateOnly(value)) + dayCount * millisecondsInDay).toISOString().slice(0, 10)

/** Counts calendar days: 0 for today, 1 for tomorrow, and negative for the past. */
export const countDaysUntil = (value: DateInput, now: Date): number =>
  (Date.parse(toDateOnly(value)) - Date.parse(toDateOnly(now))) / millisecondsInDay
