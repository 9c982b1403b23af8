import { z } from 'zod'

import { MAX_PAGE_SIZE } from '../config/limits.js'
import { activityEventSchema } from './activity.js'
import { idInputSchema, idSchema } from './common.js'
import { deadlineSchema, involvementSchema } from './deadlines.js'
import { notificationSchema, unreadCountSchema } from './notifications.js'
import { createPageSchema } from './pagination.js'
import { settlementSummarySchema } from './settlements.js'
import { taskSchema } from './tasks.js'

export const recordParamsSchema = z.object({ id: idInputSchema, refId: idInputSchema })

export const MAX_SNAPSHOT_ROW_COUNT = 20
const FEED_DESCRIPTION = `Newest first. Null if there are more than ${MAX_SNAPSHOT_ROW_COUNT}.`

export const recordSnapshotSchema = z
  .object({
    card: settlementSummarySchema,
    task: z.union([taskSchema, z.null()]),
    deadline: z.union([deadlineSchema, z.null()]).describe('Set while it alerts the caller.'),
    involvement: z.union([involvementSchema, z.null()]),
    events: z.array(activityEventSchema).nullable().describe(FEED_DESCRIPTION),
    notifications: z.array(notificationSchema).nullable().describe(FEED_DESCRIPTION),
    unreadCount: unreadCountSchema,
  })
  .meta({
    id: 'RecordSnapshot',
    description: "One record's rows in the caller's lists. A hidden or unknown record has none.",
  })
export type RecordSnapshot = z.output<typeof recordSnapshotSchema>

export const settlementVersionQuerySchema = z.object({
  ids: z
    .string()
    .describe(`Up to ${MAX_PAGE_SIZE} settlement ids, separated by commas.`)
    .transform((text) => text.split(','))
    .pipe(z.array(idInputSchema).max(MAX_PAGE_SIZE)),
})

const settlementVersionSchema = z
  .object({
    id: idSchema,
    version: z
      .string()
      .describe('Opaque. It changes with what the caller can see of the settlement.'),
  })
  .meta({ id: 'SettlementVersion' })
export type SettlementVersion = z.output<typeof settlementVersionSchema>
export const settlementVersionPageSchema = createPageSchema(
  settlementVersionSchema,
  'SettlementVersionPage',
)
