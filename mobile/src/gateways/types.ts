import type { AxiosRequestConfig } from 'axios'
import type { ComponentType, ReactNode, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import type { Theme } from '@/config/theme'
import type { Involvement, LiveMessage } from '@/types/api'

export type Unsubscribe = () => void

export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

/** The screen that a tap on an alert opens. */
export type AlertTarget =
  | {
      kind: 'Record'
      settlementId: string
      refKind: 'Stage' | 'Task' | 'Document' | 'Query' | 'Member' | 'Settlement'
      refId: string
      tab?: 'Tasks'
    }
  | { kind: 'MyDeadlines'; involvement?: Involvement }
  | { kind: 'Notifications' }

export interface DeviceAlert {
  id: string
  title: string
  body: string
  /** `null` presents the alert immediately. */
  sendAt: Date | null
  target: AlertTarget
  /** It has no sound or vibration. */
  isSilent: boolean
  /** It has a "Mark as done" button for the task that is its `target`. */
  canMarkDone: boolean
}

export interface PushEvent {
  alert: DeviceAlert
  /**
   * `delivered`: it arrived while the app was in the foreground. `opened`: the user tapped it.
   * `markedDone`: the user pressed its "Mark as done" button.
   */
  interaction: 'delivered' | 'opened' | 'markedDone'
}

export interface PushGateway {
  /** Prompts for permission. Resolves with an installation token, or `null` when it is denied. */
  register(): Promise<string | null>
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>
  /** The tap that cold-started the app is delivered once, to the first subscriber. */
  onReceive(handler: (event: PushEvent) => void): Unsubscribe
  /** Replaces a scheduled alert that has the same `id`. */
  schedule(alert: DeviceAlert): Promise<void>
  listScheduledIds(): Promise<string[]>
  cancel(id: string): Promise<void>
  /** Also dismisses the alerts that were already delivered. */
  cancelAll(): Promise<void>
}

export interface BackgroundTaskGateway {
  /**
   * Asks the system to call `runTask` from time to time while the app is closed or in the
   * background. Call it while the bundle loads, because the system may start it with no screen.
   */
  registerTask(runTask: () => Promise<void>): Promise<void>
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface StorageGateway extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>
  multiRemove(keys: readonly string[]): Promise<void>
}

export interface CryptoGateway {
  /** Returns a random UUID. */
  createId(): string
  /** Resolves with a base64 AES-256 key. */
  generateKey(): Promise<string>
  /** Resolves with the base64 of the AES-GCM nonce, ciphertext and tag. */
  encrypt(key: string, plaintext: string): Promise<string>
  /** Rejects when `ciphertext` was modified or was encrypted under another key. */
  decrypt(key: string, ciphertext: string): Promise<string>
}

export interface LocalFile {
  uri: string
  name: string
  sizeBytes: number
  mimeType: string
}

export type PickFileResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' }

export interface SharedFile {
  name: string
  mimeType: string
  bytes: Uint8Array
}

export interface DownloadRequest extends Pick<LocalFile, 'name' | 'mimeType'> {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void
}

export interface FilesGateway {
  pickFile(): Promise<PickFileResult>
  /** Resolves with fewer than `byteCount` bytes when the file is shorter. */
  readLeadingBytes(file: LocalFile, byteCount: number): Promise<Uint8Array>
  /** React Native percent-encodes the part's file name, so send `file.name` in a text field too. */
  appendToForm(formData: FormData, fieldName: string, file: LocalFile): void
  /** Writes a PDF that has one page for each JPEG of `pages`. */
  createPdf(pages: readonly LocalFile[], name: string): Promise<LocalFile>
  /** Streams the response to a local copy. On an error status it rejects without the body. */
  download(request: DownloadRequest): Promise<LocalFile>
  /** Opens the share sheet. */
  share(file: LocalFile): Promise<void>
  /** Writes a local copy and opens the share sheet. `file.name` may contain any character. */
  saveAndShare(file: SharedFile): Promise<void>
  /** Deletes downloads, picked files, photos and PDFs. */
  clearLocalCopies(): Promise<void>
}

export interface Photo {
  uri: string
}

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>
  style?: StyleProp<ViewStyle>
  /** `takePhoto` rejects until this is called. */
  onReady?: () => void
  /** Called when the camera cannot start. */
  onError?: () => void
}

export interface CameraGateway {
  requestPermission(): Promise<'granted' | 'denied'>
  Viewfinder: ComponentType<ViewfinderProps>
  /** Opens the photo library, which needs no permission. Cancelling gives no photos. */
  pickPhotos(maxCount: number): Promise<Photo[]>
  /** Re-encodes `photo` as an upright JPEG of at most `maxBytes`, without its location data. */
  preparePhoto(photo: Photo, maxBytes: number): Promise<LocalFile>
}

export interface PdfViewProps {
  file: LocalFile
}

/** A platform either draws a PDF inside the app, or hands it to another app. */
export type PdfViewerGateway =
  | { PdfView: ComponentType<PdfViewProps>; openInSystemViewer?: undefined }
  | {
      PdfView?: undefined
      /** Resolves when the user returns. Rejects if no installed app opens a PDF. */
      openInSystemViewer: (file: LocalFile) => Promise<void>
    }

export interface DatePickerProps {
  /** `date` keeps the time of `value`, and `time` keeps its date. */
  mode: 'date' | 'time'
  value: Date
  /** Applies in `date` mode only. */
  minimumDate?: Date
  /** For `date` mode only. `value` must not be later. */
  maximumDate?: Date
  label: string
  onConfirm: (date: Date) => void
  onDismiss: () => void
}

export interface DatePickerSheetProps {
  label: string
  onConfirm: () => void
  onDismiss: () => void
  children: ReactNode
}

export interface PlatformDatePickerProps extends DatePickerProps {
  theme: Theme
  /** Wraps a picker that has no system dialog. */
  Sheet: ComponentType<DatePickerSheetProps>
}

export interface DatePickerGateway {
  /** Open while it is mounted. Unmount it from `onConfirm` and `onDismiss`. */
  Picker: ComponentType<PlatformDatePickerProps>
}

export interface ConnectivityGateway {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

/** A value is `null` if the platform does not report it. */
export interface ClockSettings {
  timeZone: string | null
  uses24hourClock: boolean | null
}

export interface DeviceGateway {
  appVersion: string
  playCompletionHaptic(): Promise<void>
  copyText(text: string): Promise<void>
  shareText(text: string): Promise<void>
  openSettings(): Promise<void>
  /** Returns an IANA name, such as `Europe/Dublin`. */
  getTimeZone(): string
  getClockSettings(): ClockSettings
  /** Returns the ISO 4217 code of the device's region. */
  getCurrencyCode(): string
  /** ISO 3166-1, such as `IE`. */
  getCountryCode(): string | undefined
}

export interface LiveConnectionOptions {
  /** Called before every handshake. */
  getAccessToken: () => Promise<string>
  onConnect: () => void
  /** The transport dropped or could not be opened. The connection retries by itself. */
  onDisconnect: () => void
  /** The server refused the token or ended the session. Nothing is retried until `reconnect`. */
  onUnauthorized: () => void
  onMessage: (message: LiveMessage) => void
}

export interface LiveConnection {
  /** Starts a new handshake immediately. Does nothing while connected, or after `close`. */
  reconnect(): void
  /** No callback is called afterwards. */
  close(): void
}

export interface ServerGateway {
  apiUrl: string
  httpAdapter: AxiosRequestConfig['adapter']
  connectLive(options: LiveConnectionOptions): LiveConnection
}

/** The organisation that runs the server, as named in the legal texts. */
export interface Operator {
  name: string
  email: string
}

/** Everything that touches the device or the network. An entry point passes it to `<App>`. */
export interface Gateways {
  push: PushGateway
  /** Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage
  storage: StorageGateway
  crypto: CryptoGateway
  files: FilesGateway
  camera: CameraGateway
  pdfViewer: PdfViewerGateway
  datePicker: DatePickerGateway
  connectivity: ConnectivityGateway
  device: DeviceGateway
  server: ServerGateway
  operator: Operator
}
