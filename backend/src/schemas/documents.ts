import { z } from 'zod'

import { MAX_FILE_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../config/limits.js'
import {
  createLineSchema,
  createTextSchema,
  idInputSchema,
  idSchema,
  personSchema,
  roleSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js'
import { createPageSchema, timePageQuerySchema } from './pagination.js'

export const documentTypeSchema = z
  .enum([
    'DepositProof',
    'Identity',
    'LoanOffer',
    'TitleDeed',
    'Contract',
    'SettlementStatement',
    'Other',
  ])
  .meta({ id: 'DocumentType' })
export type DocumentType = z.output<typeof documentTypeSchema>

const documentStatusSchema = z
  .enum(['UnderReview', 'Verified', 'RequiresUpdate'])
  .meta({ id: 'DocumentStatus' })

const reviewStatusSchema = z.enum(['Verified', 'RequiresUpdate']).meta({ id: 'ReviewStatus' })
export type ReviewStatus = z.output<typeof reviewStatusSchema>

const documentTypeRuleSchema = z
  .object({
    type: documentTypeSchema,
    defaultVisibleRoles: z.array(roleSchema).describe("The uploader's role is added to these."),
    verifierRoles: z.array(roleSchema),
    personalUploaderRoles: z
      .array(roleSchema)
      .describe('An upload by one of these roles is a personal document.'),
  })
  .meta({ id: 'DocumentTypeRule' })
export type DocumentTypeRule = z.output<typeof documentTypeRuleSchema>
export const documentTypeRulePageSchema = createPageSchema(
  documentTypeRuleSchema,
  'DocumentTypeRulePage',
)

const fileFields = { fileName: z.string(), sizeBytes: z.int(), mimeType: z.string() }

export const documentSchema = z
  .object({
    id: idSchema,
    settlementId: idSchema,
    type: documentTypeSchema,
    title: z.string(),
    uploaderId: idSchema,
    uploaderRole: roleSchema,
    visibleRoles: z.array(roleSchema),
    isPersonal: z.boolean().describe('Only the Buyer can add the Agent to a personal document.'),
    withheldFromIds: z
      .array(idSchema)
      .describe("The members of visibleRoles who cannot see it without the Buyer's approval."),
    status: documentStatusSchema,
    version: z.int(),
    ...fileFields,
    reviewComment: z.string().nullable(),
    verifierIds: z.array(idSchema).describe('The members who can see and verify the document.'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    permissions: z.object({
      canReview: z.boolean(),
      canUploadVersion: z.boolean(),
      canEdit: z.boolean(),
      canChangeType: z.boolean(),
      canChangeVisibility: z.boolean(),
      canDelete: z.boolean(),
    }),
  })
  .meta({ id: 'Document' })
export type Document = z.output<typeof documentSchema>
export const documentPageSchema = createPageSchema(documentSchema, 'DocumentPage')

const documentVersionSchema = z
  .object({ version: z.int(), ...fileFields, uploader: personSchema, createdAt: timestampSchema })
  .meta({ id: 'DocumentVersion' })

const documentReviewSchema = z
  .object({
    version: z.int(),
    status: reviewStatusSchema,
    comment: z.string().nullable(),
    reviewer: personSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'DocumentReview' })

export const documentDetailSchema = z
  .object({
    ...documentSchema.shape,
    versions: z.array(documentVersionSchema).describe('Newest first.'),
    reviews: z.array(documentReviewSchema).describe('Newest first.'),
  })
  .meta({ id: 'DocumentDetail' })
export type DocumentDetail = z.output<typeof documentDetailSchema>

export const documentListQuerySchema = timePageQuerySchema.extend({ settlementId: idInputSchema })
export type DocumentListQuery = z.output<typeof documentListQuerySchema>

export const uploadVersionFieldsSchema = z.object({
  id: idInputSchema.optional().describe('A repeated id stores nothing and returns the document.'),
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH)
    .optional()
    .describe("Replaces the file part's name, which some clients percent-encode."),
  requestId: idInputSchema.optional().describe('The document request that the upload completes.'),
})
export type UploadVersionFields = z.output<typeof uploadVersionFieldsSchema>

/** Multipart has no array type, and clients encode a list in several ways. */
const splitRoleList = (value: unknown): unknown =>
  typeof value === 'string' ? value.split(/[\s,"[\]]+/).filter(Boolean) : value

export const uploadDocumentFieldsSchema = uploadVersionFieldsSchema.extend({
  type: documentTypeSchema,
  title: createLineSchema(MAX_TITLE_LENGTH),
  visibleRoles: z
    .preprocess(splitRoleList, z.array(roleSchema))
    .optional()
    .describe("Repeated, comma-separated or a JSON array. Defaults to the type's visibility."),
})
export type UploadDocumentFields = z.output<typeof uploadDocumentFieldsSchema>

export const updateDocumentSchema = z
  .strictObject({
    title: createLineSchema(MAX_TITLE_LENGTH),
    type: documentTypeSchema,
    visibleRoles: z.array(roleSchema).describe('Replaces the whole list.'),
    addedRoles: z
      .array(roleSchema)
      .describe('Adds these roles, and leaves the others as they are.'),
    removedRoles: z.array(roleSchema).describe('Removes these roles, after addedRoles is applied.'),
  })
  .partial()
  .meta({ id: 'UpdateDocumentBody' })
export type UpdateDocumentBody = z.output<typeof updateDocumentSchema>

export const reviewDocumentSchema = z
  .object({
    version: z.int32().min(1),
    status: reviewStatusSchema,
    expectedStatus: documentStatusSchema
      .optional()
      .describe('The status that the reviewer saw. Reversing a review made since is a conflict.'),
    comment: createTextSchema(MAX_NOTE_LENGTH, 0).nullish(),
    dueAt: timestampInputSchema
      .optional()
      .describe('The due time of the request that RequiresUpdate opens. Defaults to 3 days ahead.'),
  })
  .refine(({ status, comment }) => status !== 'RequiresUpdate' || Boolean(comment), {
    path: ['comment'],
    message: 'is required when status is RequiresUpdate',
  })
  .meta({ id: 'ReviewDocumentBody' })
export type ReviewDocumentBody = z.output<typeof reviewDocumentSchema>
