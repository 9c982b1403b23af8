import { millisecondsInDay } from 'date-fns/constants'
import Holidays, { type HolidaysTypes } from 'date-holidays'
import { LRUCache } from 'lru-cache'

import { addCalendarDays } from './calendarDates.js'

type HolidayNames = ReadonlyMap<string, string>

/** Computing one year of one region takes 5 to 60 ms. */
const namesByRegionAndYear = new LRUCache<string, HolidayNames>({ max: 2000 })

/** A holiday that starts after midnight, such as at 14:00 on Christmas Eve, has no full day. */
const listFullDays = ({ date, start, end }: HolidaysTypes.Holiday): string[] => {
  if (!date.includes(' 00:00:00')) return []

  const dayCount = Math.round((end.getTime() - start.getTime()) / millisecondsInDay)
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(date.slice(0, 10), index))
}

export const createHolidayCalendar = (region: string): Holidays => {
  const [country = region, state] = region.split('-')
  return new Holidays({ country, state }, { languages: 'en', types: ['public', 'bank'] })
}

const computeHolidayNames = (region: string, year: number): HolidayNames => {
  const calendar = createHolidayCalendar(region)

  // A holiday of several days can start in the year before.
  const entries = [year - 1, year]
    .flatMap((startYear) => calendar.getHolidays(startYear))
    .flatMap((holiday) => listFullDays(holiday).map((date) => [date, holiday.name] as const))
  return new Map(entries.filter(([date]) => date.startsWith(String(year))))
}

/** The name of each public and bank holiday of `region` in `year`, by date (`YYYY-MM-DD`). */
export const getHolidayNames = (region: string, year: number): HolidayNames => {
  const cacheKey = `${region}:${year}`
  const names = namesByRegionAndYear.get(cacheKey) ?? computeHolidayNames(region, year)
  namesByRegionAndYear.set(cacheKey, names)
  return names
}

/** A null `region` has no holidays. */
export const findHolidayName = (date: string, region: string | null): string | undefined =>
  region === null ? undefined : getHolidayNames(region, Number(date.slice(0, 4))).get(date)
