import axios, { AxiosError, isAxiosError, type AxiosInstance } from 'axios'
import axiosRetry from 'axios-retry'

import type { ServerGateway } from '@/gateways/types'
import { ApiError, toApiError } from '@/services/http/ApiError'
import type { Session } from '@/types/api'
import { isInBackground } from '@/utils/appState'

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The client neither adds the session's token nor refreshes it after a 401. */
    skipsSession?: boolean
    /** The response is accepted even if the session has ended by the time it arrives. */
    endsSession?: boolean
    /** The user that the request was first sent for. */
    userId?: string
    isRepeatAfterRefresh?: boolean
  }
}

const REQUEST_TIMEOUT_MS = 15_000

export interface SessionSource {
  getSession(): Session | null
  refreshSession(): Promise<void>
}

const addSessionInterceptors = (http: AxiosInstance, source: SessionSource): void => {
  const getAuthorization = (): string => `Bearer ${source.getSession()?.accessToken}`

  /** Keeps one user's requests and responses out of the next user's session. */
  const assertSignedIn = (userId: string | undefined): void => {
    if (!userId || userId !== source.getSession()?.user.id) throw new ApiError('cancelled')
  }

  http.interceptors.request.use((config) => {
    if (config.skipsSession) return config

    config.userId ??= source.getSession()?.user.id
    assertSignedIn(config.userId)
    config.headers.Authorization = getAuthorization()
    return config
  })

  http.interceptors.response.use(
    (response) => {
      const { skipsSession, endsSession, userId } = response.config
      if (!skipsSession && !endsSession) assertSignedIn(userId)
      return response
    },
    async (error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error
      const { config } = error.response
      if (config.skipsSession || config.isRepeatAfterRefresh) throw error

      // A 401 that arrives after another request's refresh needs only the new token.
      if (config.headers.Authorization === getAuthorization()) await source.refreshSession()
      return http.request({ ...config, isRepeatAfterRefresh: true })
    },
  )
}

/** Creates the client that every service takes. It rejects with `ApiError`. */
export const createHttpClient = (server: ServerGateway, source: SessionSource): AxiosInstance => {
  const http = axios.create({
    baseURL: server.apiUrl,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  })

  // A change of network drops idle connections. Both attempts share one timeout.
  // axios-retry waits on a timer, so a request in the background is not retried.
  axiosRetry(http, {
    retries: 1,
    retryCondition: ({ code, config }) =>
      code === AxiosError.ERR_NETWORK && config?.method === 'get' && !isInBackground(),
  })
  addSessionInterceptors(http, source)
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toApiError(error) : error
  })

  return http
}
