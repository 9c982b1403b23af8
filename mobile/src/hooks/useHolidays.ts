import { skipToken, useQuery } from '@tanstack/react-query'
import { millisecondsInDay } from 'date-fns/constants'

import { useGateways } from '@/context/GatewaysContext'
import { useHttp } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listHolidayRegions, listHolidays } from '@/services/holidayService'
import type { Holiday, HolidayRegionList } from '@/types/api'
import { getYear, type DateInput } from '@/utils/dates'

/** Returns every holiday region, and the one that the server suggests for this device. */
export const useHolidayRegions = (): QueryState<HolidayRegionList> => {
  const http = useHttp()
  const { device } = useGateways()
  const params = { timeZone: device.getTimeZone(), country: device.getCountryCode() }

  return toQueryState(
    useQuery({
      queryKey: queryKeys.holidayRegions(params),
      queryFn: () => listHolidayRegions(http, params),
      staleTime: millisecondsInDay,
    }),
  )
}

/** Returns the holidays in the year of `date`, or `undefined` until they have loaded. */
export const useHolidays = (region: string | null, date: DateInput): Holiday[] | undefined => {
  const http = useHttp()
  const year = getYear(date)
  const { data } = useQuery({
    queryKey: queryKeys.holidays(region, year),
    queryFn: region === null ? skipToken : () => listHolidays(http, region, year),
    staleTime: millisecondsInDay,
  })

  return region === null ? [] : data
}
