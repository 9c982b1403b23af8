import { z } from 'zod'

import { isHolidayRegion } from '../utils/holidayRegions.js'
import { createTextSchema, dateSchema } from './common.js'
import { createPageSchema } from './pagination.js'

const MAX_CODE_LENGTH = 64

export const holidayRegionInputSchema = z
  .string()
  .trim()
  .max(MAX_CODE_LENGTH)
  .toUpperCase()
  .refine(isHolidayRegion, 'must be a code from GET /holiday-regions, such as IE or GB-SCT')

export const holidayRegionListQuerySchema = z.object({
  timeZone: createTextSchema(MAX_CODE_LENGTH, 0)
    .optional()
    .describe("The device's IANA time zone."),
  country: createTextSchema(MAX_CODE_LENGTH, 0)
    .toUpperCase()
    .optional()
    .describe("The device's ISO 3166-1 country code."),
})
export type HolidayRegionListQuery = z.output<typeof holidayRegionListQuerySchema>

const holidayRegionSchema = z
  .object({ code: z.string(), name: z.string() })
  .meta({ id: 'HolidayRegion' })

export const holidayRegionListSchema = z
  .object({
    regions: z.array(holidayRegionSchema),
    suggestedCode: z.string().nullable().describe('The likeliest region of the device.'),
  })
  .meta({ id: 'HolidayRegionList' })
export type HolidayRegionList = z.output<typeof holidayRegionListSchema>

export const holidayListQuerySchema = z.object({
  region: holidayRegionInputSchema,
  year: z.coerce.number().int().min(2000).max(2099),
})
export type HolidayListQuery = z.output<typeof holidayListQuerySchema>

export const holidaySchema = z
  .object({ date: dateSchema, name: z.string() })
  .meta({ id: 'Holiday' })
export type Holiday = z.output<typeof holidaySchema>
export const holidayPageSchema = createPageSchema(holidaySchema, 'HolidayPage')
