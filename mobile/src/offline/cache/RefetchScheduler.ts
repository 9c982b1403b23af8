import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Unsubscribe } from '@/gateways/types'
import {
  getKeyRecordId,
  getScopeSettlementId,
  hasKeyPrefix,
  listAffectedKeys,
  listSnapshotKeys,
} from '@/offline/cache/queryKeys'
import { isSavedQuery, refetchSavedQuery } from '@/offline/cache/savedQueries'
import { SnapshotQueue } from '@/offline/cache/SnapshotQueue'
import type { RecordKind } from '@/types/api'
import { logRejection } from '@/utils/logger'

const FIRST_DELAY_MS = 100
const MAX_DELAY_MS = 1000

/** A query that no screen shows waits while this many requests are in flight. */
const MAX_REQUEST_COUNT = 12

type QueryPredicate = (query: Query) => boolean

const isFetching: QueryPredicate = ({ state }) => state.fetchStatus === 'fetching'

/** Coalesces refetches. The delay between batches doubles for as long as more keep arriving. */
export class RefetchScheduler {
  private readonly staleQueries = new Set<Query>()
  private readonly snapshots: SnapshotQueue
  private isStarted = false
  private timer?: ReturnType<typeof setTimeout>
  private unsubscribe?: Unsubscribe

  constructor(
    private readonly queryClient: QueryClient,
    private readonly http: AxiosInstance,
    userId: string,
  ) {
    this.snapshots = new SnapshotQueue(queryClient, http, userId, (keyPrefixes) =>
      this.schedule(keyPrefixes),
    )
  }

  start(): void {
    this.unsubscribe = this.queryClient
      .getQueryCache()
      .subscribe((event) => this.handleCacheEvent(event))
    this.isStarted = true
    this.scheduleBatch()
  }

  stop(): void {
    clearTimeout(this.timer)
    this.unsubscribe?.()
    this.staleQueries.clear()
    this.snapshots.clear()
  }

  isIdle(): boolean {
    return this.staleQueries.size === 0 && this.snapshots.isEmpty()
  }

  /** Refetches the mounted and saved queries under `keyPrefixes` soon, and others when mounted. */
  schedule(keyPrefixes: QueryKey[]): void {
    this.scheduleMatching(({ queryKey }) => hasKeyPrefix(queryKey, keyPrefixes))
  }

  /** Leaves out the settlements that no screen shows, because their versions tell which changed. */
  scheduleAll({ includesFetching = true } = {}): void {
    this.scheduleMatching((query) =>
      isFetching(query)
        ? includesFetching
        : query.isActive() || !getScopeSettlementId(query.queryKey),
    )
  }

  scheduleMatching(predicate: QueryPredicate): void {
    for (const query of this.queryClient.getQueryCache().findAll({ predicate })) {
      query.invalidate()
      const isSaved = query.state.data !== undefined && isSavedQuery(query.queryKey)
      if (isSaved || query.isActive() || isFetching(query)) this.staleQueries.add(query)
    }
    this.scheduleBatch()
  }

  /** With `refId`, one snapshot of that record replaces the refetch of each list that holds it. */
  scheduleChange(settlementId: string, refKind: RecordKind, refId?: string): void {
    const affectedKeys = listAffectedKeys(settlementId, refKind)
    const snapshotKeys = listSnapshotKeys(settlementId, refKind)
    if (!refId || snapshotKeys.length === 0) return this.schedule(affectedKeys)

    this.snapshots.add({ settlementId, refKind, refId })
    this.scheduleMatching(({ queryKey, state }) => {
      const isInSnapshot = state.status === 'success' && hasKeyPrefix(queryKey, snapshotKeys)
      const isOtherRecord = (getKeyRecordId(queryKey) ?? refId) !== refId
      return hasKeyPrefix(queryKey, affectedKeys) && !isInSnapshot && !isOtherRecord
    })
  }

  /** Discards the responses in flight that could undo a write to the cache, and repeats them. */
  restartRequests(keyPrefixes: QueryKey[]): void {
    const predicate: QueryPredicate = (query) =>
      isFetching(query) && hasKeyPrefix(query.queryKey, keyPrefixes)

    this.snapshots.restartRequests()
    this.scheduleMatching(predicate)
    void this.queryClient.cancelQueries({ predicate })
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    if (event.type === 'removed') this.staleQueries.delete(event.query)
    if (event.type !== 'updated' || event.action.type !== 'fetch') return

    // A screen that mounts can start the refetch before its batch does.
    if (!event.action.meta?.fetchMore) this.staleQueries.delete(event.query)
    this.snapshots.restartRequests(event.query.queryKey)
  }

  private scheduleBatch(): void {
    if (this.isStarted && this.timer === undefined && !this.isIdle())
      this.startTimer(FIRST_DELAY_MS)
  }

  private startTimer(delayMs: number): void {
    this.timer = setTimeout(() => {
      if (this.isIdle()) {
        this.timer = undefined
        return
      }
      this.snapshots.replaceBurstWithLists()
      this.refetchQueries()
      this.snapshots.sendRequests()
      this.startTimer(Math.min(delayMs * 2, MAX_DELAY_MS))
    }, delayMs)
  }

  /**
   * A response in flight may predate the change, so its query waits for a later batch. Cancelling it
   * instead would starve a slow connection during a steady stream of changes.
   */
  private refetchQueries(): void {
    const { queryClient, http, staleQueries } = this
    const idleQueries = [...staleQueries].filter((query) => !isFetching(query))

    const mountedQueries = new Set(idleQueries.filter((query) => query.isActive()))
    mountedQueries.forEach((query) => staleQueries.delete(query))
    void queryClient.invalidateQueries({ predicate: (query) => mountedQueries.has(query) })

    for (const query of idleQueries.filter((candidate) => !mountedQueries.has(candidate))) {
      if (queryClient.isFetching() >= MAX_REQUEST_COUNT) break
      staleQueries.delete(query)
      query.invalidate()
      refetchSavedQuery(queryClient, http, query.queryKey).catch(
        logRejection('Refetching saved data failed'),
      )
    }
  }
}
