import { z } from 'zod'

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../config/limits.js'
import {
  booleanQuerySchema,
  createLineSchema,
  createTextSchema,
  idInputSchema,
  idSchema,
  personSchema,
  timestampSchema,
} from './common.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'
import { revisionSchema } from './submissions.js'

export const queryMessageSchema = z
  .object({
    id: idSchema,
    queryId: idSchema,
    authorId: idSchema,
    author: personSchema,
    body: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'QueryMessage' })
export type QueryMessage = z.output<typeof queryMessageSchema>
export const queryMessagePageSchema = createPageSchema(queryMessageSchema, 'QueryMessagePage')

export const propertyQuerySchema = z
  .object({
    id: idSchema,
    settlementId: idSchema,
    title: z.string(),
    authorId: idSchema,
    author: personSchema,
    resolved: z.boolean(),
    createdAt: timestampSchema,
    lastMessage: queryMessageSchema,
    hasUnread: z.boolean(),
    permissions: z.object({ canReply: z.boolean(), canResolve: z.boolean() }),
  })
  .meta({ id: 'PropertyQuery' })
export type PropertyQuery = z.output<typeof propertyQuerySchema>
export const propertyQueryPageSchema = createPageSchema(propertyQuerySchema, 'PropertyQueryPage')

export const propertyQueryListQuerySchema = timePageQuerySchema.extend({
  settlementId: idInputSchema,
  resolved: booleanQuerySchema.optional(),
})
export type PropertyQueryListQuery = z.output<typeof propertyQueryListQuerySchema>

export const createPropertyQuerySchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing query.'),
    revision: revisionSchema,
    settlementId: idInputSchema,
    title: createLineSchema(MAX_TITLE_LENGTH),
    body: createTextSchema(MAX_NOTE_LENGTH),
  })
  .meta({ id: 'CreatePropertyQueryBody' })
export type CreatePropertyQueryBody = z.output<typeof createPropertyQuerySchema>

export const updatePropertyQuerySchema = z
  .strictObject({ resolved: z.boolean() })
  .meta({ id: 'UpdatePropertyQueryBody' })

export const createQueryMessageSchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing message.'),
    body: createTextSchema(MAX_NOTE_LENGTH),
  })
  .meta({ id: 'CreateQueryMessageBody' })
export type CreateQueryMessageBody = z.output<typeof createQueryMessageSchema>
