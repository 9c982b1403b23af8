import { addDays, addHours, format, setHours, startOfDay, startOfHour } from 'date-fns'

/** On the hour. A negative count is in the past. */
export const getTimeInHours = (hourCount: number): Date =>
  startOfHour(addHours(new Date(), hourCount))

export const getTimeInDays = (dayCount: number, hour = 10): Date =>
  setHours(startOfDay(addDays(new Date(), dayCount)), hour)

export const getDateInDays = (dayCount: number): string =>
  format(addDays(new Date(), dayCount), 'yyyy-MM-dd')
