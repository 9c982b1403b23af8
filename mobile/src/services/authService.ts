import type { AxiosInstance } from 'axios'

import { readBody } from '@/services/http/requests'
import type {
  LoginBody,
  RegisterBody,
  ResetConfirmBody,
  ResetRequestBody,
  Session,
} from '@/types/api'

export const registerUser = (http: AxiosInstance, body: RegisterBody): Promise<Session> =>
  readBody(http.post('/auth/register', body, { skipsSession: true }))

export const logIn = (http: AxiosInstance, body: LoginBody): Promise<Session> =>
  readBody(http.post('/auth/login', body, { skipsSession: true }))

export const refreshSession = (http: AxiosInstance, refreshToken: string): Promise<Session> =>
  readBody(http.post('/auth/refresh', { refreshToken }, { skipsSession: true }))

/** Takes the refresh token, since the app has already forgotten the session's access token. */
export const logOut = async (http: AxiosInstance, refreshToken: string): Promise<void> => {
  const { accessToken } = await refreshSession(http, refreshToken)
  const headers = { Authorization: `Bearer ${accessToken}` }
  await http.post('/auth/logout', undefined, { skipsSession: true, headers })
}

export const requestPasswordReset = (http: AxiosInstance, body: ResetRequestBody): Promise<void> =>
  readBody(http.post('/auth/reset-request', body, { skipsSession: true }))

export const confirmPasswordReset = (http: AxiosInstance, body: ResetConfirmBody): Promise<void> =>
  readBody(http.post('/auth/reset-confirm', body, { skipsSession: true }))
