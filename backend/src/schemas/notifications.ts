import { z } from 'zod'

import { MAX_PAGE_SIZE, MAX_UNREAD_COUNT } from '../config/limits.js'
import { activityEventSchema } from './activity.js'
import { booleanQuerySchema, idInputSchema, recordKindSchema, timestampSchema } from './common.js'
import { involvementSchema } from './deadlines.js'
import { createPageSchema, sequenceIdSchema, sequencePageQuerySchema } from './pagination.js'
import { taskKindSchema } from './tasks.js'

const notificationKindSchema = z
  .enum([
    'Deadline',
    'TaskUpdate',
    'DocumentRequest',
    'Approval',
    'StageChange',
    'Query',
    'Critical',
  ])
  .meta({ id: 'NotificationKind' })
export type NotificationKind = z.output<typeof notificationKindSchema>

const alertResolutionSchema = z.enum(['Done', 'Moved', 'Deleted', 'Reassigned', 'Cancelled']).meta({
  id: 'AlertResolution',
  description: 'Why a deadline alert or a reminder no longer applies.',
})
export type AlertResolution = z.output<typeof alertResolutionSchema>

export const notificationSchema = z
  .object({
    ...activityEventSchema.shape,
    kind: notificationKindSchema,
    refKind: recordKindSchema,
    settlementAddress: z.string(),
    isTitleInSummary: z.boolean(),
    taskKind: z.union([taskKindSchema, z.null()]).describe("Set in a task's deadline alert."),
    resolution: z.union([alertResolutionSchema, z.null()]),
    involvement: z
      .union([involvementSchema, z.null()])
      .describe("For a deadline alert, the caller's deadline list that holds its deadline."),
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' })
export type Notification = z.output<typeof notificationSchema>
export const notificationPageSchema = createPageSchema(notificationSchema, 'NotificationPage')

export const notificationListQuerySchema = sequencePageQuerySchema.extend({
  kind: notificationKindSchema.optional(),
  unread: booleanQuerySchema.optional().describe('true leaves out read notifications.'),
})
export type NotificationListQuery = z.output<typeof notificationListQuerySchema>

export const unreadCountSchema = z
  .object({ count: z.int().describe(`Exact up to ${MAX_UNREAD_COUNT}.`) })
  .meta({ id: 'UnreadCount' })
export type UnreadCount = z.output<typeof unreadCountSchema>

export const markReadSchema = z
  .strictObject({
    ids: z.array(sequenceIdSchema).max(MAX_PAGE_SIZE),
    refId: idInputSchema.describe('Marks every notification about this record.'),
    all: z.literal(true),
  })
  .partial()
  .refine((body) => Object.keys(body).length === 1, 'must have exactly one of ids, refId and all')
  .meta({ id: 'MarkReadBody' })
export type MarkReadBody = z.output<typeof markReadSchema>
