import { z } from 'zod'

import { CURRENT_LEGAL_VERSION } from '../config/legal.js'
import { MAX_ADDRESS_LENGTH } from '../config/limits.js'
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  legalVersionSchema,
  newPasswordSchema,
  userSchema,
} from './account.js'
import { createLineSchema, createTextSchema } from './common.js'
import { passwordSubmissionSchema } from './submissions.js'

const tokenSchema = createTextSchema(200)

export const registerSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    legalVersion: legalVersionSchema
      .default(CURRENT_LEGAL_VERSION)
      .describe('The version of the terms and privacy notice that the user accepted.'),
    ...passwordSubmissionSchema.shape,
  })
  .meta({ id: 'RegisterBody' })
export type RegisterBody = z.output<typeof registerSchema>

export const loginSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'LoginBody' })
export type LoginBody = z.output<typeof loginSchema>

export const refreshSchema = z.object({ refreshToken: tokenSchema }).meta({ id: 'RefreshBody' })

export const resetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'ResetRequestBody' })

export const resetConfirmSchema = z
  .object({
    token: tokenSchema.toLowerCase(),
    password: newPasswordSchema,
    propertyAddress: createLineSchema(MAX_ADDRESS_LENGTH)
      .optional()
      .describe(
        "The first line of the address of one of the user's settlements. Required while their email is unconfirmed.",
      ),
    ...passwordSubmissionSchema.shape,
  })
  .meta({ id: 'ResetConfirmBody' })
export type ResetConfirmBody = z.output<typeof resetConfirmSchema>

export const sessionSchema = z
  .object({ user: userSchema, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' })
export type Session = z.output<typeof sessionSchema>
