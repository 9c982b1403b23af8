import { z } from 'zod'

import {
  idInputSchema,
  idSchema,
  limitLength,
  personSchema,
  roleSchema,
  timestampSchema,
} from './common.js'
import { createPageSchema } from './pagination.js'
import { revisionSchema } from './submissions.js'

export const inviteSchema = z
  .object({
    code: z.string(),
    url: z.string().describe('Opens the app with the code filled in.'),
    settlementId: idSchema,
    role: roleSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invite' })
export type Invite = z.output<typeof inviteSchema>
export const invitePageSchema = createPageSchema(inviteSchema, 'InvitePage')

export const invitePreviewSchema = z
  .object({
    code: z.string(),
    address: z.string(),
    role: roleSchema,
    inviter: personSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'InvitePreview' })
export type InvitePreview = z.output<typeof invitePreviewSchema>

export const inviteListQuerySchema = z.object({ settlementId: idInputSchema })

export const createInviteSchema = z
  .object({
    id: idInputSchema.optional().describe('A repeated id returns the existing invite.'),
    revision: revisionSchema,
    settlementId: idInputSchema,
    role: roleSchema,
  })
  .meta({ id: 'CreateInviteBody' })
export type CreateInviteBody = z.output<typeof createInviteSchema>

const normalizeCode = (code: string): string => code.replace(/[\s\p{Pd}]/gu, '').toUpperCase()

export const inviteParamsSchema = z.object({
  code: limitLength(z.string().overwrite(normalizeCode), 1, 32).describe(
    'Letter case, spaces and hyphens are ignored.',
  ),
})
