import { onlineManager, type QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Gateways, Unsubscribe } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { CachePersister } from '@/offline/cache/CachePersister'
import { listAffectedKeys } from '@/offline/cache/queryKeys'
import { RefetchScheduler } from '@/offline/cache/RefetchScheduler'
import { ConnectionManager } from '@/offline/ConnectionManager'
import { createEditActions, type EditActions } from '@/offline/edits/createEditActions'
import { getRecordKind, sendEdit } from '@/offline/edits/editKinds'
import { EditQueue } from '@/offline/edits/EditQueue'
import type { QueuedEdit } from '@/offline/edits/types'
import { SettlementAccess } from '@/offline/SettlementAccess'
import { UploadCancellations } from '@/offline/UploadCancellations'
import { UserStorage } from '@/offline/UserStorage'
import { hasErrorKind } from '@/services/http/ApiError'
import type { SessionSource } from '@/services/http/createHttpClient'
import type { ErrorBody, LiveMessage, RecordKind, User } from '@/types/api'
import { showErrorToast } from '@/utils/errorToast'
import { logError, logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'
import { showToast, type ToastContent } from '@/utils/toast'

interface SyncEngineOptions {
  gateways: Gateways
  http: AxiosInstance
  queryClient: QueryClient
  sessionSource: SessionSource
  user: User
  refetchUser: () => Promise<void>
  closeSettlementRoutes: (settlementId: string) => void
}

const showStorageFailureToast = (): void =>
  showToast({
    title: translate('sync.storageFailed.title'),
    body: translate('sync.storageFailed.body'),
    tone: 'warning',
    icon: 'sync-problem',
  })

/** Keeps one user's cache and edit queue in step with the server, from sign-in to sign-out. */
export class SyncEngine {
  /** Messages that stay until dismissed. On reconnecting, other toasts would replace a toast. */
  readonly notices = new Store<ToastContent[]>([])
  readonly storage: UserStorage
  readonly queue: EditQueue
  readonly editActions: EditActions
  readonly uploadCancellations: UploadCancellations
  readonly access: SettlementAccess
  readonly persister: CachePersister
  readonly scheduler: RefetchScheduler
  readonly connection: ConnectionManager

  private unwatchQueries?: Unsubscribe

  constructor(private readonly options: SyncEngineOptions) {
    const { gateways, http, queryClient, sessionSource, user } = options

    this.storage = new UserStorage(gateways, user.id)
    this.persister = new CachePersister(queryClient, this.storage)
    this.scheduler = new RefetchScheduler(queryClient)
    this.queue = new EditQueue({
      storage: this.storage,
      isOnline: () => onlineManager.isOnline(),
      sendEdit: (edit) => this.syncEdit(edit),
      onRefusal: (edit, error) => this.handleRefusal(edit, error),
      onFailure: (error) => {
        // The offline banner reports a network failure.
        if (!hasErrorKind(error, 'network')) showErrorToast(error, () => this.retryEdits())
      },
      onStorageFailure: showStorageFailureToast,
    })
    this.editActions = createEditActions({
      queryClient,
      queue: this.queue,
      user,
      createId: () => gateways.crypto.createId(),
    })
    this.uploadCancellations = new UploadCancellations(http, this.storage)
    this.access = new SettlementAccess({
      http,
      queryClient,
      queue: this.queue,
      closeRoutes: options.closeSettlementRoutes,
      addNotice: (notice) => this.addNotice(notice),
      updateCache: (settlementId, write) => this.applyChange(settlementId, 'Settlement', write),
    })
    this.connection = new ConnectionManager({
      gateways,
      http,
      sessionSource,
      onMessage: (message) => this.handleMessage(message),
      onResume: () => this.resynchronize(),
    })
  }

  /** Unreadable storage leaves the app working from the server alone. */
  async restore(): Promise<void> {
    await Promise.all([
      this.queue.restore().catch((error) => this.reportRestoreFailure(error)),
      this.uploadCancellations.restore(),
      this.persister.restore().catch(logRejection('Restoring the cache failed')),
    ])
  }

  start(): void {
    this.persister.start()
    this.unwatchQueries = this.access.watchQueries()
    this.connection.start()
    void this.uploadCancellations.flush()
    if (onlineManager.isOnline()) void this.queue.flush()
  }

  stop(): void {
    this.connection.stop()
    this.queue.stop()
    this.uploadCancellations.stop()
    this.scheduler.stop()
    this.persister.stop()
    this.unwatchQueries?.()
  }

  dismissFirstNotice(): void {
    this.notices.setState(this.notices.getState().slice(1))
  }

  retryEdits(): void {
    void this.connection.probeServer()
    void this.queue.flush()
  }

  discardEdit(edit: QueuedEdit): void {
    this.queue.discard(edit)
    // The server may have applied the edit and failed only to respond.
    this.scheduleRefetch(edit.settlementId, getRecordKind(edit))
    if (onlineManager.isOnline()) void this.queue.flush()
  }

  /**
   * Call after the server has accepted a change to a record of `kind`. It cancels the responses in
   * flight, which may predate the change, runs `writeToCache`, and refetches what is affected.
   */
  applyChange(settlementId: string, kind: RecordKind, writeToCache?: () => void): void {
    for (const queryKey of listAffectedKeys(settlementId, kind)) {
      void this.options.queryClient.cancelQueries({ queryKey, fetchStatus: 'fetching' })
    }
    writeToCache?.()
    this.scheduleRefetch(settlementId, kind)
  }

  private addNotice(notice: ToastContent): void {
    this.notices.setState([...this.notices.getState(), notice])
  }

  private scheduleRefetch(settlementId: string, kind: RecordKind): void {
    this.scheduler.schedule(listAffectedKeys(settlementId, kind))
  }

  private async syncEdit(edit: QueuedEdit): Promise<void> {
    const { http, queryClient } = this.options
    const writeToCache = await sendEdit(http, edit)
    this.applyChange(edit.settlementId, getRecordKind(edit), () => writeToCache(queryClient))
    // The saved cache must hold the edit before the saved queue loses it.
    await this.persister.flush()
  }

  private reportRestoreFailure(error: unknown): void {
    logError('Restoring the edit queue failed', error)
    this.addNotice({
      title: translate('sync.restoreFailed.title'),
      body: translate('sync.restoreFailed.body'),
      tone: 'warning',
      icon: 'sync-problem',
    })
  }

  private async handleRefusal(edit: QueuedEdit, error: ErrorBody): Promise<void> {
    const hasAccess =
      error.code !== 'RECORD_UNAVAILABLE' || (await this.access.verifyAccess(edit.settlementId))
    if (!hasAccess) return

    // Changed permissions or a cancellation can be the cause, so the whole settlement is refetched.
    this.scheduleRefetch(edit.settlementId, 'Settlement')
  }

  private handleMessage(message: LiveMessage): void {
    switch (message.type) {
      case 'RecordChanged':
        return this.scheduleRefetch(message.settlementId, message.refKind)
      case 'AccessEnded':
        return this.access.dropSettlement(message.settlementId)
      case 'MessagesMissed':
        return this.resynchronize()
    }
  }

  /** A step that fails is repeated by the next reconnect or foreground. */
  private resynchronize(): void {
    void this.uploadCancellations.flush()
    void this.queue.flush()
    this.scheduler.scheduleAll()
    this.access.verifyCachedSettlements().catch(logRejection('Verifying settlement access failed'))
    this.options.refetchUser().catch(logRejection('Refetching the user failed'))
  }
}
