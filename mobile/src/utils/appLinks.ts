import type { RecordKind } from '@/types/api'
import { Store } from '@/utils/Store'

/** A screen that an email or an invite links to. The server's `AppLink` has the same names. */
export type AppLink =
  | { path: 'record'; refKind: RecordKind; settlementId: string; refId: string }
  | { path: 'deadlines' | 'notifications' | 'notification-settings' }
  | { path: 'join' | 'confirm-email'; code: string }
  | { path: 'reset-password'; token?: string }

/** A link that waits for sign-in or registration. */
export const pendingLink = new Store<AppLink | null>(null)

/** The last path segment, and the parameters of the query or fragment after it. */
const LINK_PATTERN = /\/([a-z-]+)\/?(?:[?#]([^/]*))?$/
const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/
const RECORD_KINDS: RecordKind[] = ['Stage', 'Task', 'Document', 'Query', 'Member', 'Settlement']

/** A link that was cut off leads to Notifications, which lists the same item. */
const parseRecordLink = (params: URLSearchParams): AppLink => {
  const refKind = RECORD_KINDS.find((kind) => kind === params.get('refKind'))
  const settlementId = params.get('settlementId') ?? ''
  const refId = params.get('refId') ?? ''

  return refKind && ID_PATTERN.test(settlementId) && ID_PATTERN.test(refId)
    ? { path: 'record', refKind, settlementId, refId }
    : { path: 'notifications' }
}

/**
 * Reads a verified link (`https://host/open/join#code=…`), or what the server's link page passes on
 * (`keyday://join?code=…`). Returns `null` for any other `url`.
 */
export const parseAppLink = (url: string): AppLink | null => {
  const [, path, paramText = ''] = LINK_PATTERN.exec(url) ?? []
  const params = new URLSearchParams(paramText.replace('#', '&'))

  switch (path) {
    case 'record':
      return parseRecordLink(params)
    case 'deadlines':
    case 'notifications':
    case 'notification-settings':
      return { path }
    case 'join':
    case 'confirm-email':
      return { path, code: params.get('code') ?? '' }
    case 'reset-password':
      return { path, token: params.get('token') ?? undefined }
    default:
      return null
  }
}
