import type { AxiosInstance } from 'axios'

import { readBody, readItems, type QueryParams } from '@/services/http/requests'
import type { Holiday, HolidayRegionList } from '@/types/api'

export const listHolidayRegions = (
  http: AxiosInstance,
  params: QueryParams<'listHolidayRegions'>,
): Promise<HolidayRegionList> => readBody(http.get('/holiday-regions', { params }))

export const listHolidays = (
  http: AxiosInstance,
  region: string,
  year: number,
): Promise<Holiday[]> => readItems(http.get('/holidays', { params: { region, year } }))
