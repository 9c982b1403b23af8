import type { Query, QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Unsubscribe } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { getScopeSettlementId } from '@/offline/cache/queryKeys'
import {
  findCachedAddress,
  getCachedSettlementIds,
  removeCachedSettlement,
} from '@/offline/cache/settlementCache'
import type { EditQueue } from '@/offline/edits/EditQueue'
import { hasErrorCode } from '@/services/http/ApiError'
import { removeMember, type Departure } from '@/services/memberService'
import { getSettlement } from '@/services/settlementService'
import { listSettlementVersions } from '@/services/syncService'
import type { SettlementVersion } from '@/types/api'
import { showToast, type ToastContent } from '@/utils/toast'

interface SettlementAccessOptions {
  http: AxiosInstance
  queryClient: QueryClient
  queue: EditQueue
  closeRoutes: (settlementId: string) => void
  addNotice: (notice: ToastContent) => void
  removeNotice: (notice: ToastContent) => void
  /** Runs `write` so that no response in flight can undo it. */
  updateCache: (settlementId: string, write: () => void) => void
}

/** Detects that the user is no longer a member of a settlement, and removes it from the device. */
export class SettlementAccess {
  private readonly verifications = new Map<string, Promise<boolean>>()
  private readonly leavingIds = new Set<string>()
  private readonly noticesBySettlementId = new Map<string, ToastContent>()

  constructor(private readonly options: SettlementAccessOptions) {}

  watchQueries(): Unsubscribe {
    return this.options.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return
      const { action, query } = event

      if (action.type === 'success') this.removeRejoinedNotices()
      if (action.type === 'error' && hasErrorCode(action.error, 'RECORD_UNAVAILABLE')) {
        void this.handleUnavailableQuery(query)
      }
    })
  }

  /** Resolves with `false`, after dropping the settlement, only if the server refuses it. */
  verifyAccess(settlementId: string): Promise<boolean> {
    const verification =
      this.verifications.get(settlementId) ??
      this.requestSettlement(settlementId).finally(() => this.verifications.delete(settlementId))
    this.verifications.set(settlementId, verification)
    return verification
  }

  /** Drops the settlements whose `AccessEnded` message was missed. Resolves with the others. */
  async verifyCachedSettlements(): Promise<SettlementVersion[]> {
    const { http, queryClient } = this.options
    const unconfirmedIds = getCachedSettlementIds(queryClient)
    const versions = await listSettlementVersions(http, [...unconfirmedIds])

    versions.forEach(({ id }) => unconfirmedIds.delete(id))
    unconfirmedIds.forEach((settlementId) => this.dropSettlement(settlementId))
    return versions
  }

  async leaveSettlement(settlementId: string, departure: Departure): Promise<void> {
    // The `AccessEnded` message can arrive before the response.
    this.leavingIds.add(settlementId)
    try {
      await removeMember(this.options.http, settlementId, departure)
      this.dropSettlement(settlementId)
    } catch (error) {
      // If that message has dropped the settlement, only the response was lost.
      if (getCachedSettlementIds(this.options.queryClient).has(settlementId)) throw error
    } finally {
      this.leavingIds.delete(settlementId)
    }
  }

  /** Does nothing when the device holds no data about the settlement. */
  dropSettlement(settlementId: string): void {
    const { queryClient, queue, closeRoutes, updateCache } = this.options
    const editCount = queue.countUnsavedEdits(settlementId)
    if (editCount === 0 && !getCachedSettlementIds(queryClient).has(settlementId)) return

    this.reportEndOfAccess(settlementId, editCount)
    closeRoutes(settlementId)
    queue.removeSettlement(settlementId)
    updateCache(settlementId, () => removeCachedSettlement(queryClient, settlementId))
  }

  private reportEndOfAccess(settlementId: string, editCount: number): void {
    const body = findCachedAddress(this.options.queryClient, settlementId)
    const caption =
      editCount > 0 ? translate('sync.accessEnded.discardedEdits', { count: editCount }) : undefined

    if (this.leavingIds.has(settlementId)) {
      const title = translate('sync.accessEnded.leftTitle')
      showToast({ title, body, caption, tone: 'success', icon: 'check-circle' })
    } else {
      const title = translate('sync.accessEnded.title')
      const notice: ToastContent = { title, body, caption, tone: 'warning', icon: 'lock' }
      this.noticesBySettlementId.set(settlementId, notice)
      this.options.addNotice(notice)
    }
  }

  /** A dropped settlement returns to the cache only if the user has joined it again. */
  private removeRejoinedNotices(): void {
    const { queryClient, removeNotice } = this.options

    for (const [settlementId, notice] of this.noticesBySettlementId) {
      if (findCachedAddress(queryClient, settlementId) === undefined) continue
      this.noticesBySettlementId.delete(settlementId)
      removeNotice(notice)
    }
  }

  private async requestSettlement(settlementId: string): Promise<boolean> {
    try {
      await getSettlement(this.options.http, settlementId)
      return true
    } catch (error) {
      if (!hasErrorCode(error, 'RECORD_UNAVAILABLE')) return true
      this.dropSettlement(settlementId)
      return false
    }
  }

  /** The server refuses a deleted record and a record of a lost settlement with the same code. */
  private async handleUnavailableQuery(query: Query): Promise<void> {
    const settlementId = getScopeSettlementId(query.queryKey)
    if (settlementId) await this.verifyAccess(settlementId)
    if (query.state.status === 'error') query.setState({ data: undefined })
  }
}
