import { z } from 'zod'

import { currentPasswordSchema, legalVersionSchema } from './account.js'
import { idSchema, personSchema, timestampSchema } from './common.js'
import { createPageSchema } from './pagination.js'

export const consentSchema = z
  .object({
    kind: z.enum(['Terms', 'PrivacyNotice', 'DeviceAlerts']),
    version: z.string(),
    acceptedAt: timestampSchema,
    withdrawnAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Consent' })
export type Consent = z.output<typeof consentSchema>
export const consentPageSchema = createPageSchema(consentSchema, 'ConsentPage')

export const acceptLegalTextsSchema = z
  .object({ legalVersion: legalVersionSchema })
  .meta({ id: 'AcceptLegalTextsBody' })

export const deletionPreviewSchema = z
  .object({
    settlements: z.array(
      z.object({
        id: idSchema,
        address: z.string(),
        outcome: z.enum(['Deleted', 'Transferred', 'Left']),
        newOwner: z.union([personSchema, z.null()]),
      }),
    ),
    personalDocumentCount: z
      .int()
      .describe('The personal documents that the caller uploaded to settlements that will remain.'),
  })
  .meta({ id: 'DeletionPreview' })
export type DeletionPreview = z.output<typeof deletionPreviewSchema>

export const deleteAccountSchema = z
  .object({
    password: currentPasswordSchema,
    removePersonalDocuments: z
      .boolean()
      .default(false)
      .describe('Also deletes the versions of personal documents that the caller uploaded.'),
  })
  .meta({ id: 'DeleteAccountBody' })
export type DeleteAccountBody = z.output<typeof deleteAccountSchema>

const formerUploadSchema = z
  .object({
    id: idSchema.describe("The document's id."),
    title: z.string().nullable().describe('Null if someone else created the document.'),
    fileName: z.string().describe("The name of the caller's newest version."),
    versionCount: z.int().describe('The versions that the caller uploaded.'),
    uploadedAt: timestampSchema,
  })
  .meta({ id: 'FormerUpload' })
export type FormerUpload = z.output<typeof formerUploadSchema>
export const formerUploadPageSchema = createPageSchema(formerUploadSchema, 'FormerUploadPage')
