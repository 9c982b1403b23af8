import { hashKey, type QueryCacheNotifyEvent, type QueryClient } from '@tanstack/react-query'

import type { Unsubscribe } from '@/gateways/types'
import { updateCopies } from '@/offline/cache/copies/updateCopies'
import { getScopeSettlementId } from '@/offline/cache/queryKeys'
import { isPaged } from '@/offline/cache/rows'
import type { CacheEntry } from '@/offline/cache/types'
import type { UserStorage } from '@/offline/UserStorage'
import { migrateCacheEntry } from '@/offline/version1/migrateCacheEntry'
import { logRejection } from '@/utils/logger'

/** A release that changes a query key or the shape of cached data needs a new version. */
const ENTRY_PREFIX = 'cache.v2:'
const VERSION_1_PREFIX = 'cache.v1:'
const ANY_VERSION_PREFIX = 'cache.'

/** Android allows about 2 MB an entry and 6 MB in all. The rest is for the queue and SQLite. */
const MAX_ENTRY_BYTES = 1_500_000
const MAX_TOTAL_BYTES = 3_500_000
const MAX_SAVED_PAGE_COUNT = 5

interface EntryStats {
  sizeBytes: number
  updatedAt: number
  /** Lists that span settlements are evicted last, since the first screen needs them. */
  spansSettlements: boolean
}

const limitPages = (data: unknown): unknown =>
  isPaged(data)
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
      }
    : data

const compareEvictionOrder = (first: EntryStats, second: EntryStats): number =>
  Number(first.spansSettlements) - Number(second.spansSettlements) ||
  first.updatedAt - second.updatedAt

/** Mirrors the query cache in storage, with one entry for each query. */
export class CachePersister {
  private readonly statsByName = new Map<string, EntryStats>()
  private readonly changedHashes = new Set<string>()
  private lastFlush: Promise<void> = Promise.resolve()
  private unsubscribe?: Unsubscribe

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: UserStorage,
  ) {}

  /** Loads the saved queries as stale data, and deletes entries that it cannot use. */
  async restore(): Promise<void> {
    const names = await this.storage.listNames(ANY_VERSION_PREFIX)
    const version1Names = names.filter((name) => name.startsWith(VERSION_1_PREFIX))
    const currentNames = names.filter((name) => name.startsWith(ENTRY_PREFIX))
    await Promise.all(currentNames.map((name) => this.restoreEntry(name)))
    await this.migrateEntries(version1Names)
    await this.queryClient.invalidateQueries({ refetchType: 'none' })
    await this.storage.remove(names.filter((name) => !this.statsByName.has(name)))
  }

  start(): void {
    this.unsubscribe = this.queryClient
      .getQueryCache()
      .subscribe((event) => this.handleCacheEvent(event))
  }

  stop(): void {
    this.unsubscribe?.()
    this.changedHashes.clear()
  }

  /** Resolves when every change so far is in storage. A storage failure costs only saved data. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush
      .then(() => this.saveChangedQueries())
      .catch(logRejection('Saving the cache failed'))
    return this.lastFlush
  }

  async clear(): Promise<void> {
    await this.lastFlush
    await this.removeEntries([...this.statsByName.keys()])
  }

  private async restoreEntry(name: string): Promise<void> {
    const entry = await this.storage.read<CacheEntry>(name)
    if (!entry) return
    const { queryKey, data, updatedAt } = entry.value
    this.queryClient.setQueryData(queryKey, data, { updatedAt })
    this.recordStats(name, entry.value, entry.sizeBytes)
  }

  private async migrateEntries(names: string[]): Promise<void> {
    const savedEntries = await Promise.all(names.map((name) => this.storage.read<CacheEntry>(name)))
    const entries = savedEntries.flatMap((entry) => (entry && migrateCacheEntry(entry.value)) ?? [])

    // Version 1 can hold differing copies of a record. In this order, the newest is written last.
    entries.sort((first, second) => first.updatedAt - second.updatedAt)
    for (const { queryKey, data, updatedAt } of entries) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt })
      updateCopies(this.queryClient, queryKey, data)
    }

    // One entry at a time, because storage has no room for two copies of the cache.
    for (const queryHash of entries.map(({ queryKey }) => hashKey(queryKey))) {
      await this.saveQuery(queryHash)
      await this.storage.remove([VERSION_1_PREFIX + queryHash])
    }
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type))
    if (!hasDataChanged || event.query.meta?.isTransient) return

    this.changedHashes.add(event.query.queryHash)
    void this.flush()
  }

  private async saveChangedQueries(): Promise<void> {
    for (const queryHash of this.changedHashes) {
      this.changedHashes.delete(queryHash)
      await this.saveQuery(queryHash)
      await this.evictOldestEntries()
    }
  }

  private async saveQuery(queryHash: string): Promise<void> {
    const name = ENTRY_PREFIX + queryHash
    const query = this.queryClient.getQueryCache().get(queryHash)
    if (query?.state.data === undefined) return this.removeEntries([name])

    const { data, dataUpdatedAt } = query.state
    const entry = { queryKey: query.queryKey, updatedAt: dataUpdatedAt, data: limitPages(data) }
    try {
      this.recordStats(name, entry, await this.storage.write(name, entry, MAX_ENTRY_BYTES))
    } catch {
      // The entry is oversized or storage is full. Its previous value is out of date.
      await this.removeEntries([name])
    }
  }

  private async evictOldestEntries(): Promise<void> {
    const entries = [...this.statsByName]
    let totalBytes = entries.reduce((sum, [, { sizeBytes }]) => sum + sizeBytes, 0)
    if (totalBytes <= MAX_TOTAL_BYTES) return

    entries.sort(([, first], [, second]) => compareEvictionOrder(first, second))
    const evictedNames: string[] = []
    for (const [name, { sizeBytes }] of entries) {
      if (totalBytes <= MAX_TOTAL_BYTES) break
      evictedNames.push(name)
      totalBytes -= sizeBytes
    }
    await this.removeEntries(evictedNames)
  }

  private recordStats(name: string, { queryKey, updatedAt }: CacheEntry, sizeBytes: number): void {
    const spansSettlements = getScopeSettlementId(queryKey) === undefined
    this.statsByName.set(name, { sizeBytes, updatedAt, spansSettlements })
  }

  private async removeEntries(names: string[]): Promise<void> {
    await this.storage.remove(names)
    names.forEach((name) => this.statsByName.delete(name))
  }
}
