import { AxiosError, isCancel } from 'axios'

import type { ErrorBody, ErrorCode } from '@/types/api'

/**
 * - `refusal`: a 4xx other than 429. The same request would be refused again.
 * - `server`: 429 or 5xx. The same request may succeed later.
 * - `network`: no response from the API, which includes a proxy's own error page.
 */
export type ApiErrorKind = 'refusal' | 'server' | 'network' | 'timeout' | 'cancelled'

/** The only error that the HTTP client rejects with. */
export class ApiError extends Error {
  readonly name = 'ApiError'

  constructor(
    readonly kind: ApiErrorKind,
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? `Request failed with kind "${kind}"`)
  }

  get code(): ErrorCode | undefined {
    return this.body?.code
  }
}

export const hasErrorKind = (error: unknown, kind: ApiErrorKind): boolean =>
  error instanceof ApiError && error.kind === kind

export const hasErrorCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiError && error.code === code

export const toApiError = (error: AxiosError<ErrorBody | undefined>): ApiError => {
  const { code, response } = error
  if (isCancel(error)) return new ApiError('cancelled')
  if (code === AxiosError.ETIMEDOUT) return new ApiError('timeout')
  if (!response?.data?.code) return new ApiError('network')

  const isTransient = response.status === 429 || response.status >= 500
  return new ApiError(isTransient ? 'server' : 'refusal', response.data)
}
