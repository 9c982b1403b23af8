import { TIME_ZONE } from './deviceProfile'

const HOUR_MS = 60 * 60 * 1000

/** Returns an ISO timestamp. A negative `hourCount` is in the past. */
export const getTimestampInHours = (hourCount: number): string =>
  new Date(Date.now() + hourCount * HOUR_MS).toISOString()

/** Splits a timestamp into the 'YYYY-MM-DD' and 'HH:mm' that the emulated device shows for it. */
export const splitTimestamp = (timestamp: string): { date: string; time: string } => {
  // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
  const text = new Date(timestamp).toLocaleString('sv-SE', { timeZone: TIME_ZONE })
  return { date: text.slice(0, 10), time: text.slice(11, 16) }
}

/** Returns 'YYYY-MM-DD'. */
export const getDateInDays = (dayCount: number): string =>
  splitTimestamp(getTimestampInHours(dayCount * 24)).date

/**
 * About a week ahead, and never a Monday, which has a fourth alert. In a settlement without a
 * holiday region, a deadline with this due time has three future alerts on every day of the year.
 */
export const getDefaultDueAt = (): string => {
  const isMonday = new Date(getDateInDays(7)).getUTCDay() === 1
  return getTimestampInHours((isMonday ? 8 : 7) * 24)
}

export const NEXT_YEAR = new Date().getFullYear() + 1
