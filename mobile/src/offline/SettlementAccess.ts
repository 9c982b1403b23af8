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
import { MAX_PAGE_SIZE } from '@/services/http/requests'
import { removeMember } from '@/services/memberService'
import { getSettlement, listSettlements } from '@/services/settlementService'
import { showToast, type ToastContent } from '@/utils/toast'

interface SettlementAccessOptions {
  http: AxiosInstance
  queryClient: QueryClient
  queue: EditQueue
  closeRoutes: (settlementId: string) => void
  addNotice: (notice: ToastContent) => void
  /** Runs `write` so that no response in flight can undo it. */
  updateCache: (settlementId: string, write: () => void) => void
}

/** Detects that the user is no longer a member of a settlement, and removes it from the device. */
export class SettlementAccess {
  private readonly verifications = new Map<string, Promise<boolean>>()
  private readonly leavingIds = new Set<string>()
  private isVerifyingCache = false

  constructor(private readonly options: SettlementAccessOptions) {}

  watchQueries(): Unsubscribe {
    return this.options.queryClient.getQueryCache().subscribe((event) => {
      const error = event.type === 'updated' && event.action.type === 'error' && event.action.error
      if (hasErrorCode(error, 'RECORD_UNAVAILABLE')) void this.handleUnavailableQuery(event.query)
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

  /** Finds cached settlements whose `AccessEnded` message was missed. */
  async verifyCachedSettlements(): Promise<void> {
    if (this.isVerifyingCache) return
    this.isVerifyingCache = true
    try {
      // A list can skip a row that moves between two pages, so absence alone proves nothing.
      for (const settlementId of await this.findUnlistedIds()) await this.verifyAccess(settlementId)
    } finally {
      this.isVerifyingCache = false
    }
  }

  async leaveSettlement(settlementId: string, userId: string): Promise<void> {
    // The `AccessEnded` message can arrive before the response.
    this.leavingIds.add(settlementId)
    try {
      await removeMember(this.options.http, settlementId, userId)
      this.dropSettlement(settlementId)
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
      this.options.addNotice({ title, body, caption, tone: 'warning', icon: 'lock' })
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

  private async findUnlistedIds(): Promise<Set<string>> {
    const unlistedIds = getCachedSettlementIds(this.options.queryClient)

    for (const status of ['Active', 'Closed'] as const) {
      let cursor: string | null | undefined
      while (cursor !== null && unlistedIds.size > 0) {
        const page = await listSettlements(this.options.http, {
          status,
          cursor,
          limit: MAX_PAGE_SIZE,
        })
        page.items.forEach(({ id }) => unlistedIds.delete(id))
        cursor = page.nextCursor
      }
    }
    return unlistedIds
  }
}
