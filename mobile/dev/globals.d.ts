import type { PermissionStatus } from '@/gateways/types'

import type { FakePushGateway } from './FakePushGateway'

export interface PreviewOptions {
  apiUrl: string
  /** By default `push` is undetermined, and `camera` and `files` are granted. */
  permissions: { push?: PermissionStatus; camera?: 'denied'; files?: 'denied' }
  /** Defines `keydaySetFontScale`, which adds work to the render of every text. */
  hasFontScaling?: boolean
}

declare global {
  /** The running app's `FakePushGateway`, for acceptance checks and the debugger console. */
  var keydayPush: FakePushGateway
  /** Runs the background task once, for acceptance checks and the debugger console. */
  var runKeydayBackgroundTask: () => Promise<void>
  /** Set by acceptance checks before the preview loads, so that one export serves every test. */
  var keydayPreview: PreviewOptions | undefined
  var keydaySetFontScale: ((fontScale: number) => void) | undefined
}
