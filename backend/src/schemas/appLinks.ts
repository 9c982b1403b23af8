import type { RecordKind } from './common.js'

/** A screen of the app, with its parameters. The app's `parseAppLink` reads the same names. */
export type AppLink =
  | { path: 'record'; refKind: RecordKind; settlementId: string; refId: string }
  | { path: 'deadlines' }
  | { path: 'notifications' }
  | { path: 'notification-settings' }
  | { path: 'join' | 'confirm-email'; code: string }
  | { path: 'reset-password'; token: string }
