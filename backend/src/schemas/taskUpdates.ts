import { z } from 'zod'

import { MAX_NOTE_LENGTH } from '../config/limits.js'
import {
  createTextSchema,
  idSchema,
  personSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js'
import { createPageSchema } from './pagination.js'
import { createQueryMessageSchema, queryMessageSchema } from './propertyQueries.js'

export const taskCommentSchema = queryMessageSchema
  .omit({ queryId: true })
  .extend({ taskId: idSchema })
  .meta({ id: 'TaskComment' })
export type TaskComment = z.output<typeof taskCommentSchema>
export const taskCommentPageSchema = createPageSchema(taskCommentSchema, 'TaskCommentPage')

export const createTaskCommentSchema = z
  .object(createQueryMessageSchema.shape)
  .meta({ id: 'CreateTaskCommentBody' })
export type CreateTaskCommentBody = z.output<typeof createTaskCommentSchema>

export const lastReminderSchema = z
  .object({ sender: personSchema, sentAt: timestampSchema, nextAllowedAt: timestampSchema })
  .meta({ id: 'LastReminder', description: 'The latest reminder that a member sent.' })

export const extensionRequestSchema = z
  .object({ dueAt: timestampSchema, reason: z.string() })
  .meta({ id: 'ExtensionRequest', description: "The assignee's request for a later due time." })
export type ExtensionRequest = z.output<typeof extensionRequestSchema>

export const requestExtensionSchema = z
  .object({ dueAt: timestampInputSchema, reason: createTextSchema(MAX_NOTE_LENGTH) })
  .meta({ id: 'RequestExtensionBody' })

const requestedDueAtSchema = timestampInputSchema.describe(
  'The requested due time that the caller saw. The answer is refused if the request has another.',
)
export const acceptExtensionSchema = z
  .object({ dueAt: requestedDueAtSchema })
  .meta({ id: 'AcceptExtensionBody' })
export const declineExtensionSchema = z
  .object({ dueAt: requestedDueAtSchema.optional() })
  .meta({ id: 'DeclineExtensionBody' })

export const markTaskSeenSchema = z
  .object({
    dueAt: timestampInputSchema.describe('The due time shown. An outdated one marks nothing.'),
  })
  .meta({ id: 'MarkTaskSeenBody' })
