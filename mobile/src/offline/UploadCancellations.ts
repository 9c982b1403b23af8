import type { AxiosInstance } from 'axios'

import { translate } from '@/lang/i18n'
import type { UserStorage } from '@/offline/UserStorage'
import { cancelUpload, type UploadRef } from '@/services/documentFileService'
import { hasErrorCode, hasErrorKind } from '@/services/http/ApiError'
import { logRejection } from '@/utils/logger'
import { showToast } from '@/utils/toast'

type Outcome = 'cancelled' | 'pending' | 'refused'

const STORAGE_NAME = 'uploadCancellations'
const RETRY_DELAY_MS = 30_000

const showOutcome = (outcome: Outcome): void =>
  showToast({
    title: translate(`files.cancellation.${outcome}.title`),
    body: translate(`files.cancellation.${outcome}.body`),
    tone: outcome === 'cancelled' ? 'neutral' : 'warning',
    icon: outcome === 'cancelled' ? 'cancel' : 'sync-problem',
  })

/** The uploads that the server must refuse or remove. Each stays saved until the server answers. */
export class UploadCancellations {
  private uploads: UploadRef[] = []
  private retryTimer?: ReturnType<typeof setTimeout>
  private isStopped = false

  constructor(
    private readonly http: AxiosInstance,
    private readonly storage: UserStorage,
  ) {}

  async restore(): Promise<void> {
    this.uploads = (await this.storage.read<UploadRef[]>(STORAGE_NAME))?.value ?? []
  }

  stop(): void {
    this.isStopped = true
    clearTimeout(this.retryTimer)
  }

  countPending(): number {
    return this.uploads.length
  }

  /** Saves the cancellation without sending it. */
  add(upload: UploadRef): Promise<void> {
    return this.save([...this.uploads, upload])
  }

  /** Cancels `upload` and tells the user what happened. */
  async cancel(upload: UploadRef): Promise<void> {
    await this.add(upload)
    await this.flush()
    if (this.uploads.includes(upload) && !this.isStopped) showOutcome('pending')
  }

  /** Sends what is saved and shows the server's answer. After a failure it retries by itself. */
  async flush(): Promise<void> {
    if (this.uploads.length === 0 || this.isStopped) return

    try {
      showOutcome(await this.sendAll())
    } catch {
      clearTimeout(this.retryTimer)
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS)
    }
  }

  /** Rejects with the error of the first cancellation that has to be sent again. */
  async sendAll(): Promise<Outcome> {
    let outcome: Outcome = 'cancelled'
    for (const upload of this.uploads) {
      try {
        await cancelUpload(this.http, upload)
      } catch (error) {
        if (!hasErrorKind(error, 'refusal') || hasErrorCode(error, 'UNAUTHENTICATED')) throw error
        outcome = 'refused'
      }
      await this.save(this.uploads.filter((other) => other !== upload))
    }
    return outcome
  }

  private async save(uploads: UploadRef[]): Promise<void> {
    this.uploads = uploads
    await this.storage
      .write(STORAGE_NAME, uploads)
      .catch(logRejection('Saving the upload cancellations failed'))
  }
}
