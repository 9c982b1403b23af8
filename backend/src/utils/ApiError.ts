import { translate, type TranslationValues } from '../lang/i18n.js'
import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '../schemas/errors.js'

interface ApiErrorOptions extends Omit<ErrorBody, 'code' | 'message'> {
  /** Fills the placeholders in the message of the code. */
  values?: TranslationValues
  cause?: unknown
}

/** A refusal or failure that the error handler sends to the client as it is. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly code: ErrorCode
  readonly status: number
  readonly body: ErrorBody

  constructor(code: ErrorCode, { values, cause, ...bodyFields }: ApiErrorOptions = {}) {
    super(translate(`errors.${code}`, values), { cause })
    this.code = code
    this.status = ERROR_STATUSES[code]
    this.body = { code, message: this.message, ...bodyFields }
  }
}

export type FieldError = { field: string; message: string }

/** The message names `first`; `fieldErrors` lists all. */
export const createInputError = (first: FieldError, ...others: FieldError[]): ApiError =>
  new ApiError('INVALID_INPUT', { values: first, fieldErrors: [first, ...others] })

/** Gives one answer for a record that is missing and one that is hidden. */
export const requireRecord = <Row>(row: Row | undefined): Row => {
  if (!row) throw new ApiError('RECORD_UNAVAILABLE')
  return row
}
