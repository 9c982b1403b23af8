import { listHolidayRegions, listHolidays } from '../controllers/holidays.js'
import {
  holidayListQuerySchema,
  holidayPageSchema,
  holidayRegionListQuerySchema,
  holidayRegionListSchema,
} from '../schemas/holidays.js'
import { defineRoute, type Route } from './defineRoute.js'

export const holidayRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/holiday-regions',
    operationId: 'listHolidayRegions',
    summary: "List the holiday regions, and suggest the device's",
    query: holidayRegionListQuerySchema,
    response: holidayRegionListSchema,
    handle: (_context, { query }) => listHolidayRegions(query),
  }),
  defineRoute({
    method: 'get',
    path: '/holidays',
    operationId: 'listHolidays',
    summary: "List a region's public and bank holidays in one year (date-holidays, CC BY-SA)",
    query: holidayListQuerySchema,
    response: holidayPageSchema,
    handle: (_context, { query }) => listHolidays(query),
  }),
]
