import type {
  Holiday,
  HolidayListQuery,
  HolidayRegionList,
  HolidayRegionListQuery,
} from '../schemas/holidays.js'
import { createSinglePage, type Page } from '../schemas/pagination.js'
import { HOLIDAY_REGIONS, suggestHolidayRegion } from '../utils/holidayRegions.js'
import { getHolidayNames } from '../utils/holidays.js'

export const listHolidayRegions = async ({
  timeZone,
  country,
}: HolidayRegionListQuery): Promise<HolidayRegionList> => ({
  regions: HOLIDAY_REGIONS,
  suggestedCode: suggestHolidayRegion(timeZone, country),
})

export const listHolidays = async ({ region, year }: HolidayListQuery): Promise<Page<Holiday>> =>
  createSinglePage([...getHolidayNames(region, year)].map(([date, name]) => ({ date, name })))
