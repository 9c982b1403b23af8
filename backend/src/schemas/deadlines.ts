import { z } from 'zod'

import { lastWorkingDayAlertAtSchema, thresholdSchema } from './activity.js'
import { dateSchema, idSchema, personSchema, roleSchema, timestampSchema } from './common.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'
import { taskKindSchema, taskSchema } from './tasks.js'

const deadlineKindSchema = z.enum(['Task', 'Stage', 'Settlement']).meta({ id: 'DeadlineKind' })
export type DeadlineKind = z.output<typeof deadlineKindSchema>

const followUpSchema = taskSchema
  .pick({ seenAt: true, lastReminder: true, extensionRequest: true, lastComment: true })
  .extend({ assigneeRole: z.union([roleSchema, z.null()]) })
  .meta({ id: 'FollowUp', description: 'Set on a task that the caller is waiting on.' })
export type FollowUp = z.output<typeof followUpSchema>

export const deadlineSchema = z
  .object({
    id: idSchema.describe('The id of the task, stage or settlement.'),
    kind: deadlineKindSchema,
    settlementId: idSchema,
    settlementAddress: z.string(),
    title: z.string(),
    dueAt: timestampSchema,
    lastWorkingDayAlertAt: lastWorkingDayAlertAtSchema,
    dueDate: dateSchema.nullable().describe('The calendar date of a stage or settlement.'),
    stageOrder: z.int().nullable(),
    taskKind: z.union([taskKindSchema, z.null()]),
    assignee: z.union([personSchema, z.null()]),
    vacantRole: z.enum(roleSchema.options).optional().describe('As on the task. A card omits it.'),
    followUp: followUpSchema.optional(),
  })
  .meta({ id: 'Deadline' })
export type Deadline = z.output<typeof deadlineSchema>
export const deadlinePageSchema = createPageSchema(deadlineSchema, 'DeadlinePage')

export const involvementSchema = z.enum(['Responsible', 'Waiting']).meta({ id: 'Involvement' })
export type Involvement = z.output<typeof involvementSchema>

const involvementQuerySchema = z
  .enum(involvementSchema.options)
  .default('Responsible')
  .describe(
    'Waiting selects open tasks that the caller created for someone else, and the open tasks and dated stages of others in settlements that the caller owns.',
  )

export const deadlineListQuerySchema = timePageQuerySchema.extend({
  involvement: involvementQuerySchema,
})
export type DeadlineListQuery = z.output<typeof deadlineListQuerySchema>

export const deadlineCountsQuerySchema = z.object({ involvement: involvementQuerySchema })

export const deadlineCountsSchema = z
  .object({ overdue: z.int(), dueSoon: z.int(), later: z.int() })
  .meta({ id: 'DeadlineCounts' })
export type DeadlineCounts = z.output<typeof deadlineCountsSchema>

const reminderOutcomeSchema = z
  .enum(['Reminded', 'AlertsOff', 'RecentlyReminded', 'NotATask'])
  .meta({
    id: 'ReminderOutcome',
    description:
      'AlertsOff: the reminder reached only the inbox. RecentlyReminded and NotATask: none was sent.',
  })
export type ReminderOutcome = z.output<typeof reminderOutcomeSchema>

export const reminderBatchSchema = createPageSchema(
  z
    .object({ id: idSchema, settlementId: idSchema, outcome: reminderOutcomeSchema })
    .meta({ id: 'ReminderAttempt' }),
  'ReminderBatch',
)
export type ReminderBatch = z.output<typeof reminderBatchSchema>

const scheduledDeadlineSchema = z
  .object({
    id: idSchema,
    kind: deadlineKindSchema,
    settlementId: idSchema,
    title: z.string(),
    dueAt: timestampSchema,
    taskKind: deadlineSchema.shape.taskKind,
    threshold: thresholdSchema,
    involvement: involvementSchema,
  })
  .meta({ id: 'ScheduledDeadline' })

const scheduledAlertSchema = z
  .object({
    sendAt: timestampSchema,
    deadlineCount: z.int(),
    deadlines: z
      .array(scheduledDeadlineSchema)
      .describe(
        'At least one. The earliest alerts list all of theirs, while the response fits in 100 KB.',
      ),
  })
  .meta({ id: 'ScheduledAlert' })
export type ScheduledAlert = z.output<typeof scheduledAlertSchema>
export const scheduledAlertPageSchema = createPageSchema(scheduledAlertSchema, 'ScheduledAlertPage')
