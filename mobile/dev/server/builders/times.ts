import { addDays, addHours, format } from 'date-fns'

/** Returns the timestamp `hourCount` hours from now. */
export const getTimeInHours = (hourCount: number): string =>
  addHours(new Date(), hourCount).toISOString()

/** Returns the calendar date `dayCount` days from today. */
export const getDateInDays = (dayCount: number): string =>
  format(addDays(new Date(), dayCount), 'yyyy-MM-dd')
