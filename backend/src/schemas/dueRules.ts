import { z } from 'zod'

import { MAX_DAY_OFFSET } from '../config/limits.js'

export const dueRuleSchema = z
  .object({
    anchor: z.enum(['ContractDate', 'SettlementDate']).meta({ id: 'DateAnchor' }),
    offset: z
      .int()
      .min(-MAX_DAY_OFFSET)
      .max(MAX_DAY_OFFSET)
      .describe('Days after the anchor, which is day 0. Negative for days before it.'),
    unit: z.enum(['WorkingDays', 'CalendarDays']).meta({ id: 'DayUnit' }),
  })
  .meta({ id: 'DueRule' })
export type DueRule = z.output<typeof dueRuleSchema>
