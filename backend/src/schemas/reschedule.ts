import { z } from 'zod'

import { MAX_NOTE_LENGTH, MAX_OPEN_TASK_COUNT } from '../config/limits.js'
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js'
import { dueRuleSchema } from './dueRules.js'
import { STAGE_KEYS } from './stages.js'

const MAX_DEADLINE_COUNT = MAX_OPEN_TASK_COUNT + STAGE_KEYS.length

export const reschedulePreviewQuerySchema = z.object({ targetDate: dateInputSchema })

const rescheduleItemSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['Task', 'Stage']),
    title: z.string(),
    dueAt: timestampSchema,
    newDueAt: timestampSchema,
    dueDate: dateSchema.describe("In the settlement's time zone, as are newDueDate and isWeekend."),
    newDueDate: dateSchema,
    isWeekend: z.boolean().describe('Whether newDueDate is a Saturday or Sunday.'),
    dueRule: z
      .union([dueRuleSchema, z.null()])
      .describe('How a checklist counted the date, unless it has since been moved by hand.'),
  })
  .meta({ id: 'RescheduleItem' })
export type RescheduleItem = z.output<typeof rescheduleItemSchema>

export const reschedulePreviewSchema = z
  .object({
    dayOffset: z.int().describe('Calendar days from the current date to the new one.'),
    items: z.array(rescheduleItemSchema),
  })
  .meta({ id: 'ReschedulePreview' })
export type ReschedulePreview = z.output<typeof reschedulePreviewSchema>

export const rescheduleSchema = z
  .strictObject({
    targetDate: dateInputSchema,
    reason: createTextSchema(MAX_NOTE_LENGTH),
    deadlineIds: z
      .array(idInputSchema)
      .max(MAX_DEADLINE_COUNT)
      .default([])
      .describe(
        'The open tasks and stages that move: by their dueRule if its anchor is SettlementDate, and otherwise by the same number of days.',
      ),
    expectedTargetDate: dateInputSchema
      .optional()
      .describe('The date that the preview was based on. A different current date is a conflict.'),
    expectedDeadlines: z
      .array(z.strictObject({ id: idInputSchema, dueAt: timestampInputSchema }))
      .max(MAX_DEADLINE_COUNT)
      .default([])
      .describe('The due times in the preview. An open deadline with another one is a conflict.'),
  })
  .meta({ id: 'RescheduleBody' })
export type RescheduleBody = z.output<typeof rescheduleSchema>
