import { z } from 'zod'

import { trimText } from '../utils/invisibleCharacters.js'

export const ROLES = ['Buyer', 'Adviser', 'Lawyer', 'Agent'] as const
export const roleSchema = z.enum(ROLES).meta({ id: 'Role' })
export type Role = z.output<typeof roleSchema>

export const recordKindSchema = z
  .enum(['Stage', 'Task', 'Document', 'Query', 'Member', 'Settlement'])
  .meta({ id: 'RecordKind' })
export type RecordKind = z.output<typeof recordKindSchema>

/** An id in a response. */
export const idSchema = z.string().meta({ format: 'uuid' })
/** An id in a request, lowercased so that it compares equal to ids from PostgreSQL. */
export const idInputSchema = z.uuid().toLowerCase()
export const idParamsSchema = z.object({ id: idInputSchema })

/** An instant in a response: a `Date` in code, ISO 8601 in JSON. */
export const timestampSchema = z.date()

/** A calendar date, `YYYY-MM-DD` in JSON and in code. */
export const dateSchema = z.iso.date()

const YEAR_RANGE_MESSAGE = 'must be in the years 2000 to 2099'
export const isSupportedYear = (date: Date): boolean =>
  date.getUTCFullYear() >= 2000 && date.getUTCFullYear() <= 2099

export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE)
export const dateInputSchema = z.iso
  .date({ abort: true })
  .refine((date) => isSupportedYear(new Date(date)), YEAR_RANGE_MESSAGE)

export const booleanQuerySchema = z.enum(['true', 'false']).transform((text) => text === 'true')

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const isStorableText = (text: string): boolean => !text.includes('\0') && !/\p{Cs}/u.test(text)

/** Bounds the length of `schema` in code points, so that an emoji counts as one character. */
export const limitLength = (
  schema: z.ZodString,
  minLength: number,
  maxLength: number,
): z.ZodString =>
  schema
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate')
    .refine(
      (text) => [...text].length >= minLength,
      minLength === 1 ? 'must not be empty' : `must have at least ${minLength} characters`,
    )
    .refine((text) => [...text].length <= maxLength, `must have at most ${maxLength} characters`)
    .meta({ minLength, maxLength })

/** Trimmed text that keeps its line breaks. */
export const createTextSchema = (maxLength: number, minLength = 1): z.ZodString =>
  limitLength(z.string().overwrite(trimText), minLength, maxLength)

/** Trimmed text in which each run of white space, line breaks included, becomes one space. */
export const createLineSchema = (maxLength: number, minLength = 1): z.ZodString =>
  limitLength(
    z.string().overwrite((text) => trimText(text).replace(/\s+/g, ' ')),
    minLength,
    maxLength,
  )

export const personSchema = z
  .object({
    id: idSchema,
    displayName: z.string().describe('"Former member" once the account is deleted.'),
    shortName: z.string().describe('The name to use inside a sentence.'),
  })
  .meta({ id: 'Person' })
export type Person = z.output<typeof personSchema>

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(100)
    .optional()
    .describe('A repeated key changes nothing and returns the current record.'),
})

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' })
