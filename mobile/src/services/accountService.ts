import type { AxiosInstance } from 'axios'

import { readBody, readItems } from '@/services/http/requests'
import type {
  ChangeEmailBody,
  ChangePasswordBody,
  ConfirmEmailBody,
  Consent,
  DataExport,
  DeleteAccountBody,
  DeletionPreview,
  UpdateUserBody,
  User,
} from '@/types/api'

/** A professional's export can be tens of megabytes. */
const EXPORT_TIMEOUT_MS = 5 * 60_000

export const getUser = (http: AxiosInstance): Promise<User> => readBody(http.get('/me'))

export const updateUser = (http: AxiosInstance, body: UpdateUserBody): Promise<User> =>
  readBody(http.patch('/me', body))

/** Ends the user's other sessions. */
export const changePassword = (http: AxiosInstance, body: ChangePasswordBody): Promise<void> =>
  readBody(http.post('/me/password', body))

/** Replaces an unconfirmed address at once, and otherwise sets `pendingEmail`. */
export const changeEmail = (http: AxiosInstance, body: ChangeEmailBody): Promise<User> =>
  readBody(http.post('/me/email', body))

export const cancelEmailChange = (http: AxiosInstance): Promise<User> =>
  readBody(http.delete('/me/email/pending'))

export const resendEmailConfirmation = (http: AxiosInstance): Promise<void> =>
  readBody(http.post('/me/email/resend'))

export const confirmEmail = (http: AxiosInstance, body: ConfirmEmailBody): Promise<User> =>
  readBody(http.post('/me/email/confirm', body))

export const listConsents = (http: AxiosInstance): Promise<Consent[]> =>
  readItems(http.get('/me/consents'))

export const acceptLegalTexts = (http: AxiosInstance, legalVersion: string): Promise<User> =>
  readBody(http.post('/me/consents', { legalVersion }))

export const exportUserData = (http: AxiosInstance): Promise<DataExport> =>
  readBody(http.get('/me/export', { timeout: EXPORT_TIMEOUT_MS }))

export const previewAccountDeletion = (http: AxiosInstance): Promise<DeletionPreview> =>
  readBody(http.get('/me/deletion-preview'))

export const deleteAccount = (http: AxiosInstance, body: DeleteAccountBody): Promise<void> =>
  readBody(http.delete('/me', { data: body, endsSession: true }))
