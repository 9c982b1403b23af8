import { z } from 'zod'

import { currentPasswordSchema, legalVersionSchema, userSchema } from './account.js'
import { activityEventSchema } from './activity.js'
import { idSchema, personSchema, roleSchema, timestampSchema } from './common.js'
import { documentSchema } from './documents.js'
import { createPageSchema } from './pagination.js'
import { queryMessageSchema } from './propertyQueries.js'
import { taskSchema } from './tasks.js'

const consentSchema = z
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

export const dataExportSchema = z
  .object({
    exportedAt: timestampSchema,
    user: userSchema,
    consents: z.array(consentSchema),
    memberships: z.array(
      z.object({
        settlementId: idSchema,
        address: z.string().nullable().describe('Null once the membership has ended.'),
        role: roleSchema,
        joinedAt: timestampSchema,
        active: z.boolean(),
      }),
    ),
    documents: z.array(
      documentSchema.omit({ permissions: true, verifierIds: true, withheldFromIds: true }),
    ),
    tasks: z.array(taskSchema.omit({ lastWorkingDayAlertAt: true, permissions: true })),
    messages: z.array(queryMessageSchema),
    events: z.array(activityEventSchema),
  })
  .meta({ id: 'DataExport' })
export type DataExport = z.output<typeof dataExportSchema>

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
  })
  .meta({ id: 'DeletionPreview' })
export type DeletionPreview = z.output<typeof deletionPreviewSchema>

export const deleteAccountSchema = z
  .object({ password: currentPasswordSchema })
  .meta({ id: 'DeleteAccountBody' })
