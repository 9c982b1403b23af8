import { z } from 'zod'

import { thresholdSchema } from './activity.js'
import { dateSchema, idSchema, personSchema, timestampSchema } from './common.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'
import { taskKindSchema } from './tasks.js'

const deadlineKindSchema = z.enum(['Task', 'Stage', 'Settlement']).meta({ id: 'DeadlineKind' })
export type DeadlineKind = z.output<typeof deadlineKindSchema>

export const deadlineSchema = z
  .object({
    id: idSchema.describe('The id of the task, stage or settlement.'),
    kind: deadlineKindSchema,
    settlementId: idSchema,
    settlementAddress: z.string(),
    title: z.string(),
    dueAt: timestampSchema,
    dueDate: dateSchema.nullable().describe('The calendar date of a stage or settlement.'),
    stageOrder: z.int().nullable(),
    taskKind: z.union([taskKindSchema, z.null()]),
    assignee: z.union([personSchema, z.null()]),
  })
  .meta({ id: 'Deadline' })
export type Deadline = z.output<typeof deadlineSchema>
export const deadlinePageSchema = createPageSchema(deadlineSchema, 'DeadlinePage')

const involvementSchema = z
  .enum(['Responsible', 'Waiting'])
  .default('Responsible')
  .describe(
    'Waiting selects open tasks that the caller created for someone else, and dated stages that others lead in settlements that the caller owns.',
  )
export type Involvement = z.output<typeof involvementSchema>

export const deadlineListQuerySchema = timePageQuerySchema.extend({
  involvement: involvementSchema,
})
export type DeadlineListQuery = z.output<typeof deadlineListQuerySchema>

export const deadlineCountsQuerySchema = z.object({ involvement: involvementSchema })

export const deadlineCountsSchema = z
  .object({ overdue: z.int(), dueSoon: z.int(), later: z.int() })
  .meta({ id: 'DeadlineCounts' })
export type DeadlineCounts = z.output<typeof deadlineCountsSchema>

const scheduledDeadlineSchema = z
  .object({
    id: idSchema,
    kind: deadlineKindSchema,
    settlementId: idSchema,
    title: z.string(),
    dueAt: timestampSchema,
    threshold: thresholdSchema,
  })
  .meta({ id: 'ScheduledDeadline' })

const scheduledAlertSchema = z
  .object({ sendAt: timestampSchema, deadlines: z.array(scheduledDeadlineSchema) })
  .meta({ id: 'ScheduledAlert' })
export type ScheduledAlert = z.output<typeof scheduledAlertSchema>
export const scheduledAlertPageSchema = createPageSchema(scheduledAlertSchema, 'ScheduledAlertPage')
