import { z } from 'zod'

import { thresholdSchema } from './activity.js'
import { idInputSchema, personSchema, timestampInputSchema, timestampSchema } from './common.js'
import { taskKindSchema } from './tasks.js'

export const reminderPreviewQuerySchema = z.object({
  taskId: idInputSchema.optional().describe('The task that is being edited.'),
  kind: z.enum(taskKindSchema.options).default('General').describe('The kind of a new task.'),
  assigneeId: idInputSchema,
  dueAt: timestampInputSchema.optional(),
})
export type ReminderPreviewQuery = z.output<typeof reminderPreviewQuerySchema>

const reminderRecipientSchema = z
  .object({
    ...personSchema.shape,
    hasAlertsOn: z.boolean().describe('False if they have switched deadline alerts off.'),
    isRemindedNow: z
      .boolean()
      .describe('Whether a threshold has passed that they have not been sent.'),
  })
  .meta({ id: 'ReminderRecipient' })

export const reminderPreviewSchema = z
  .object({
    recipients: z
      .array(reminderRecipientSchema)
      .describe('The members who get every alert. Empty for a done task.'),
    upcomingAlerts: z
      .array(z.object({ threshold: thresholdSchema, scheduledAt: timestampSchema }))
      .nullable()
      .describe('Null without dueAt.'),
  })
  .meta({ id: 'ReminderPreview' })
export type ReminderPreview = z.output<typeof reminderPreviewSchema>
