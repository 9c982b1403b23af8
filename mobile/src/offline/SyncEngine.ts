import { onlineManager, type QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Gateways, Unsubscribe } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { CachePersister } from '@/offline/cache/CachePersister'
import { watchResponses } from '@/offline/cache/copies/updateCopies'
import { listAffectedKeys, queryKeys, USER_SETTING_KEYS } from '@/offline/cache/queryKeys'
import { RefetchScheduler } from '@/offline/cache/RefetchScheduler'
import { listCachedRows } from '@/offline/cache/rows'
import { listSavedSettlementIds } from '@/offline/cache/settlementCache'
import {
  predatesSettlementVersion,
  saveSettlementVersions,
} from '@/offline/cache/settlementVersions'
import { ConnectionManager } from '@/offline/ConnectionManager'
import { createEditActions, type EditActions } from '@/offline/edits/createEditActions'
import { getRecordKind, sendEdit } from '@/offline/edits/editKinds'
import { EditQueue } from '@/offline/edits/EditQueue'
import type { EditResult, QueuedEdit } from '@/offline/edits/types'
import { SettlementAccess } from '@/offline/SettlementAccess'
import { UploadCancellations } from '@/offline/UploadCancellations'
import { UserStorage } from '@/offline/UserStorage'
import { hasErrorKind } from '@/services/http/ApiError'
import type { SessionSource } from '@/services/http/createHttpClient'
import type { ErrorBody, LiveMessage, Notification, RecordKind, User } from '@/types/api'
import { isInBackground } from '@/utils/appState'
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

  private subscriptions: Unsubscribe[] = []

  constructor(private readonly options: SyncEngineOptions) {
    const { gateways, http, queryClient, sessionSource, user } = options

    this.storage = new UserStorage(gateways, user.id)
    this.persister = new CachePersister(queryClient, this.storage)
    this.scheduler = new RefetchScheduler(queryClient, http, user.id)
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
      removeNotice: (notice) => this.removeNotice(notice),
      updateCache: (settlementId, write) => this.applyChange(settlementId, 'Settlement', write),
    })
    this.connection = new ConnectionManager({
      gateways,
      http,
      sessionSource,
      onMessage: (message) => this.handleMessage(message),
      onLaunch: () => this.resynchronize({ includesFetching: false }),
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

  /** Starts saving the cache. This is all that the background task needs. */
  start(): void {
    this.persister.start()
    this.subscriptions = [watchResponses(this.options.queryClient), this.access.watchQueries()]
  }

  /** Starts the socket and the refetches, which use timers. */
  connect(): void {
    this.scheduler.start()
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
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe())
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
    this.scheduler.scheduleChange(edit.settlementId, getRecordKind(edit), edit.recordId)
    if (onlineManager.isOnline()) void this.queue.flush()
  }

  /**
   * Call after the server has accepted a change to a record of `kind`. It cancels the responses in
   * flight, which may predate the change, runs `writeToCache`, and refetches what is affected.
   * Pass `recordId` if only that record changed.
   */
  applyChange(
    settlementId: string,
    kind: RecordKind,
    writeToCache?: () => void,
    recordId?: string,
  ): void {
    this.scheduler.restartRequests(listAffectedKeys(settlementId, kind))
    writeToCache?.()
    this.scheduler.scheduleChange(settlementId, kind, recordId)
  }

  /** Refetches every unread marker, or with `refId` only that record's. */
  refetchReadState(refId?: string): void {
    const { queryClient } = this.options
    const notification = listCachedRows<Notification>(queryClient, queryKeys.notifications()).find(
      (row) => row.refId === refId,
    )
    if (notification) {
      return this.scheduler.scheduleChange(notification.settlementId, notification.refKind, refId)
    }

    this.scheduler.schedule([
      queryKeys.notifications(),
      queryKeys.unreadCount(),
      queryKeys.settlements(),
      ...listSavedSettlementIds(queryClient).map((id) => queryKeys.propertyQueries(id)),
    ])
  }

  private addNotice(notice: ToastContent): void {
    this.notices.setState([...this.notices.getState(), notice])
  }

  private removeNotice(notice: ToastContent): void {
    this.notices.setState(this.notices.getState().filter((candidate) => candidate !== notice))
  }

  private async syncEdit(edit: QueuedEdit): Promise<EditResult> {
    const { http, queryClient } = this.options
    const { writeToCache, isRedundant } = await sendEdit(http, edit)
    this.applyChange(
      edit.settlementId,
      getRecordKind(edit),
      () => writeToCache(queryClient),
      edit.recordId,
    )
    // The saved cache must hold the edit before the saved queue loses it.
    await this.persister.flush()
    return { isRedundant }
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
    // The notice of lost access is not saved, so the background task leaves that to the next launch.
    const shouldVerifyAccess = error.code === 'RECORD_UNAVAILABLE' && !isInBackground()
    if (shouldVerifyAccess && !(await this.access.verifyAccess(edit.settlementId))) return

    // Changed permissions or a cancellation can be the cause, so the whole settlement is refetched.
    this.scheduler.scheduleChange(edit.settlementId, 'Settlement')
  }

  private handleMessage(message: LiveMessage): void {
    switch (message.type) {
      case 'RecordChanged':
        return this.scheduler.scheduleChange(message.settlementId, message.refKind, message.refId)
      case 'AccessEnded':
        return this.access.dropSettlement(message.settlementId)
      case 'NotificationsRead':
        return this.refetchReadState(message.refId)
      case 'AccountChanged':
        this.scheduler.schedule(USER_SETTING_KEYS)
        return this.refetchUser()
      case 'MessagesMissed':
        return this.resynchronize()
    }
  }

  /** A step that fails is repeated by the next reconnect or foreground. */
  private resynchronize({ includesFetching = true } = {}): void {
    void this.uploadCancellations.flush()
    void this.queue.flush()
    this.scheduler.scheduleAll({ includesFetching })
    this.refetchChangedSettlements().catch(logRejection('Checking settlement versions failed'))
    this.refetchUser()
  }

  private async refetchChangedSettlements(): Promise<void> {
    const { queryClient } = this.options
    saveSettlementVersions(queryClient, await this.access.verifyCachedSettlements())
    this.scheduler.scheduleMatching(
      (query) => !query.isActive() && predatesSettlementVersion(queryClient, query),
    )
  }

  private refetchUser(): void {
    this.options.refetchUser().catch(logRejection('Refetching the user failed'))
  }
}
