import { millisecondsInDay } from 'date-fns/constants'

// A date is `YYYY-MM-DD`. It parses as UTC, so the time zone of the process has no effect.

const SUNDAY = 0
const SATURDAY = 6

export const addCalendarDays = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10)

export const isWeekend = (date: string): boolean =>
  [SATURDAY, SUNDAY].includes(new Date(date).getUTCDay())
