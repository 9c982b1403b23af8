import type { z } from 'zod'

import { createInputError, type FieldError } from '../utils/ApiError.js'

const MAX_FIELD_ERROR_COUNT = 20

const toFieldError = ({ path, message }: z.core.$ZodIssue): FieldError => ({
  field: path.join('.') || 'body',
  message,
})

/** Returns the parsed `input`, or throws INVALID_INPUT with each invalid field. */
export const parseInput = <Value>(schema: z.ZodType<Value>, input: unknown): Value => {
  const result = schema.safeParse(input)
  if (result.success) return result.data

  const fieldErrors = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map(toFieldError)
  throw createInputError(...(fieldErrors as [FieldError, ...FieldError[]]))
}
