import { z } from 'zod'

import { idSchema, personSchema, timestampSchema } from './common.js'
import { timePageQuerySchema } from './pagination.js'

const pendingKindSchema = z.enum(['Document', 'Query']).meta({ id: 'PendingKind' })
export type PendingKind = z.output<typeof pendingKindSchema>

const pendingItemSchema = z
  .object({
    id: idSchema.describe('The id of the document or query.'),
    kind: pendingKindSchema,
    settlementId: idSchema,
    settlementAddress: z.string(),
    title: z.string(),
    author: personSchema,
    lastMessageBody: z.string().nullable().describe('Null for a document.'),
    waitingSince: timestampSchema.describe(
      'The time of the newest version, or of the first unanswered message.',
    ),
  })
  .meta({
    id: 'PendingItem',
    description: 'author uploaded the newest version, or wrote the last message.',
  })
export type PendingItem = z.output<typeof pendingItemSchema>

export const pendingItemPageSchema = z
  .object({
    items: z.array(pendingItemSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int().describe('Of all pages.'),
  })
  .meta({ id: 'PendingItemPage' })
export type PendingItemPage = z.output<typeof pendingItemPageSchema>

export const pendingItemListQuerySchema = timePageQuerySchema.extend({
  kind: z
    .enum(pendingKindSchema.options)
    .describe(
      'Document selects those under review that the caller can verify, in active settlements. Query selects open queries: for a professional, those in which the Buyer wrote last, and for the Buyer, the others.',
    ),
})
export type PendingItemListQuery = z.output<typeof pendingItemListQuerySchema>
