import validator from 'validator'
import { z } from 'zod'

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../config/limits.js'
import { removeInvisibleCharacters } from '../utils/invisibleCharacters.js'
import {
  createLineSchema,
  dateInputSchema,
  idSchema,
  limitLength,
  timestampSchema,
} from './common.js'
import { passwordSubmissionSchema } from './submissions.js'

export const emailSchema = limitLength(
  z.string().overwrite(removeInvisibleCharacters).trim().toLowerCase(),
  1,
  254,
).refine(
  (email) => validator.isEmail(email),
  // `isEmail` throws on an unpaired surrogate, which an earlier check reports.
  { message: 'must be an email address', when: ({ issues }) => issues.length === 0 },
)
export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH)

/** NFC makes a password with accents match whichever keyboard typed it. */
const normalizedPassword = z.string().normalize('NFC')
export const newPasswordSchema = limitLength(
  normalizedPassword,
  MIN_PASSWORD_LENGTH,
  MAX_PASSWORD_LENGTH,
)
export const currentPasswordSchema = limitLength(normalizedPassword, 1, MAX_PASSWORD_LENGTH)

/** A later version sorts after an earlier one. */
export const legalVersionSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}(\.[2-9])?$/, 'must be a version such as 2027-01-08 or 2027-01-08.2')
  .refine(
    (version) => dateInputSchema.safeParse(version.slice(0, 10)).success,
    'must start with a valid date',
  )

const notificationPreferencesSchema = z
  .object({
    Deadline: z.boolean(),
    TaskUpdate: z.boolean(),
    DocumentRequest: z.boolean(),
    Approval: z.boolean(),
    StageChange: z.boolean(),
    Query: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' })

export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    pendingEmail: z.string().nullable().describe('Replaces email once it is confirmed.'),
    createdAt: timestampSchema,
    pushOptIn: z.boolean(),
    emailOptIn: z.boolean(),
    notifPrefs: notificationPreferencesSchema,
    acceptedLegalVersion: z
      .string()
      .nullable()
      .describe('The newest version of the terms and privacy notice that the user has accepted.'),
  })
  .meta({ id: 'User' })
export type User = z.output<typeof userSchema>

export const updateUserSchema = z
  .strictObject({
    displayName: displayNameSchema,
    pushOptIn: z.boolean().describe('Gives or withdraws the consent to device alerts.'),
    emailOptIn: z.boolean(),
    notifPrefs: z.strictObject(notificationPreferencesSchema.shape).partial(),
  })
  .partial()
  .meta({ id: 'UpdateUserBody' })
export type UpdateUserBody = z.output<typeof updateUserSchema>

export const changePasswordSchema = z
  .object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
    ...passwordSubmissionSchema.shape,
  })
  .meta({ id: 'ChangePasswordBody' })
export type ChangePasswordBody = z.output<typeof changePasswordSchema>

export const changeEmailSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'ChangeEmailBody' })
export type ChangeEmailBody = z.output<typeof changeEmailSchema>

const removeNonDigits = (text: string): string => text.replace(/\D/g, '')

export const confirmEmailSchema = z
  .object({
    code: limitLength(z.string(), 1, 32)
      .overwrite(removeNonDigits)
      .describe('Only its digits count.'),
  })
  .meta({ id: 'ConfirmEmailBody' })
