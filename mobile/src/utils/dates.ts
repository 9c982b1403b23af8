import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A `Date`, an ISO timestamp, or a date-only `YYYY-MM-DD` string. */
export type DateInput = Date | string

/** A date-only value becomes local midnight, so it is the same calendar day in every time zone. */
export const parseDate = (value: DateInput): Date =>
  typeof value === 'string' ? parseISO(value) : value

/** Returns `YYYY-MM-DD` in the device's time zone. */
export const toDateOnly = (value: DateInput): string => lightFormat(parseDate(value), 'yyyy-MM-dd')

/** Returns `HH:mm` in the device's time zone. */
export const toTimeOnly = (value: DateInput): string => lightFormat(parseDate(value), 'HH:mm')

/** Returns the instant of `dateOnly` (`YYYY-MM-DD`) at `timeOnly` (`HH:mm`) in the device's zone. */
export const combineDateAndTime = (dateOnly: string, timeOnly: string): Date =>
  parseISO(`${dateOnly}T${timeOnly}`)

/** Counts calendar days: 0 for today, 1 for tomorrow, and negative for the past. */
export const countDaysUntil = (value: DateInput, now: Date): number =>
  differenceInCalendarDays(parseDate(value), now)
