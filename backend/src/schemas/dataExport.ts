import { z } from 'zod'

import { userSchema } from './account.js'
import { activityEventSchema } from './activity.js'
import { savedChecklistSchema } from './checklists.js'
import { dateSchema, idSchema, roleSchema, timestampSchema } from './common.js'
import { documentDetailSchema, documentSchema } from './documents.js'
import { notificationSchema } from './notifications.js'
import { consentSchema } from './privacy.js'
import { queryMessageSchema } from './propertyQueries.js'
import { taskSchema } from './tasks.js'
import { extensionRequestSchema, taskCommentSchema } from './taskUpdates.js'

const membershipSchema = z.object({
  settlementId: idSchema,
  address: z.string().nullable().describe('Null once the membership has ended.'),
  role: roleSchema,
  joinedAt: timestampSchema,
  active: z.boolean(),
})

const createdSettlementSchema = z
  .object({
    id: idSchema,
    address: z.string().nullable(),
    price: z.int().nullable(),
    currency: z.string().nullable(),
    targetDate: dateSchema.nullable(),
    timeZone: z.string(),
    createdAt: timestampSchema,
  })
  .describe('Once the membership has ended, a value that others may have changed is null.')

const documentIdFields = { settlementId: idSchema, documentId: idSchema }
const { versions, reviews } = documentDetailSchema.shape

const querySchema = z.object({
  id: idSchema,
  settlementId: idSchema,
  title: z.string(),
  createdAt: timestampSchema,
})

const formerSettlementTextSchema = activityEventSchema
  .pick({ id: true, settlementId: true, kind: true, refId: true, type: true, createdAt: true })
  .extend({
    title: z.string().nullable(),
    note: z.string().nullable(),
    description: z.string().nullable(),
    location: z.string().nullable(),
  })
  .describe('What the caller typed in one action, in a settlement that they are no longer in.')

export const exportHeaderSchema = z.object({ exportedAt: timestampSchema, user: userSchema })

/** Each list needs an entry in `EXPORT_SECTIONS`. */
export const EXPORT_LIST_SCHEMAS = {
  consents: z.array(consentSchema),
  checklists: z.array(savedChecklistSchema),
  memberships: z.array(membershipSchema),
  settlements: z.array(createdSettlementSchema).describe('Those that the caller created.'),
  documents: z
    .array(documentSchema.omit({ permissions: true, verifierIds: true, withheldFromIds: true }))
    .describe("The version and file are the caller's newest upload to the document."),
  documentVersions: z.array(versions.element.omit({ uploader: true }).extend(documentIdFields)),
  reviews: z.array(reviews.element.omit({ reviewer: true }).extend(documentIdFields)),
  tasks: z.array(
    taskSchema.omit({ lastWorkingDayAlertAt: true, lastComment: true, permissions: true }),
  ),
  taskComments: z.array(taskCommentSchema),
  extensionRequests: z
    .array(extensionRequestSchema.extend({ taskId: idSchema, createdAt: timestampSchema }))
    .describe('Those that the caller made, whether open or closed.'),
  queries: z.array(querySchema),
  messages: z.array(queryMessageSchema),
  events: z.array(activityEventSchema),
  notifications: z.array(notificationSchema),
  formerSettlementTexts: z.array(formerSettlementTextSchema),
}

export const dataExportSchema = exportHeaderSchema
  .extend(EXPORT_LIST_SCHEMAS)
  .meta({ id: 'DataExport' })
export type DataExport = z.output<typeof dataExportSchema>
export type ExportListName = keyof typeof EXPORT_LIST_SCHEMAS
export type ExportItem<Name extends ExportListName> = DataExport[Name][number]
