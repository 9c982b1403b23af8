import Holidays from 'date-holidays'
import { LRUCache } from 'lru-cache'

import { createHolidayCalendar } from './holidays.js'

export interface HolidayRegion {
  /** A country, with an optional subdivision: `IE`, `GB-SCT`. */
  code: string
  name: string
}

const catalog = new Holidays()
const countryNames = catalog.getCountries('en')

const listSubdivisions = (country: string): HolidayRegion[] =>
  Object.entries(catalog.getStates(country, 'en') ?? {}).map(([state, stateName]) => ({
    code: `${country}-${state}`,
    name: `${stateName}, ${countryNames[country]}`,
  }))

const compareByName = (first: HolidayRegion, second: HolidayRegion): number =>
  first.name.localeCompare(second.name, 'en')

/** Countries by name, each followed by its subdivisions. */
export const HOLIDAY_REGIONS: HolidayRegion[] = Object.entries(countryNames)
  .map(([code, name]) => ({ code, name }))
  .sort(compareByName)
  .flatMap((country) => [country, ...listSubdivisions(country.code).sort(compareByName)])

export const isHolidayRegion = (code: string): boolean =>
  HOLIDAY_REGIONS.some((region) => region.code === code)

const timeZonesByRegion = new LRUCache<string, string[]>({
  max: HOLIDAY_REGIONS.length,
  memoMethod: (code) => createHolidayCalendar(code).getTimezones(),
})

/**
 * The likeliest region of a device. Its time zone outranks `deviceCountry`, which on Android comes
 * from the language setting. A subdivision is chosen if no other one has the time zone.
 */
export const suggestHolidayRegion = (timeZone?: string, deviceCountry?: string): string | null => {
  const hasTimeZone = (code: string): boolean =>
    timeZonesByRegion.memo(code).some((regionTimeZone) => regionTimeZone === timeZone)

  const countries = Object.keys(countryNames)
  const knownCountry = countries.find((code) => code === deviceCountry)
  const country =
    knownCountry && hasTimeZone(knownCountry)
      ? knownCountry
      : (countries.find(hasTimeZone) ?? knownCountry)
  if (!country) return null

  const [subdivision, ...others] = listSubdivisions(country).filter(({ code }) => hasTimeZone(code))
  return subdivision && others.length === 0 ? subdivision.code : country
}
