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
  })
  .meta({ id: 'DeletionPreview' })
export type DeletionPreview = z.output<typeof deletionPreviewSchema>

export const deleteAccountSchema = z
  .object({ password: currentPasswordSchema })
  .meta({ id: 'DeleteAccountBody' })
