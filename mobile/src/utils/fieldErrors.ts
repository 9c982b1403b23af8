import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'

import { ApiError } from '@/services/http/ApiError'
import type { ErrorCode } from '@/types/api'

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

/**
 * Creates a mutation's `onError`. It shows the server's `fieldErrors` beside the fields of the same
 * name, and the message of a code in `fieldsByCode` beside that field. Anything else gets the toast.
 */
export const createFieldErrorHandler =
  <Values extends FieldValues>(
    form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
    fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
  ) =>
  (error: unknown): boolean => {
    if (!(error instanceof ApiError) || !error.body) return false

    const { code, message, fieldErrors = [] } = error.body
    const codeField = fieldsByCode[code]
    const errors = codeField ? [{ field: codeField, message }] : fieldErrors
    const formErrors = errors.filter(({ field }) => field in form.getValues())

    formErrors.forEach(({ field, message }, index) =>
      form.setError(
        field as FieldPath<Values>,
        { type: 'server', message: capitalizeText(message) },
        { shouldFocus: index === 0 },
      ),
    )
    return formErrors.length > 0
  }
