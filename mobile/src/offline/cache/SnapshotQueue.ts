import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { hasKeyPrefix, listAffectedKeys, listSnapshotKeys } from '@/offline/cache/queryKeys'
import { fetchSnapshot, saveSnapshot } from '@/offline/cache/snapshots'
import type { ChangedRecord } from '@/offline/cache/types'

/** For more records than this, refetching the lists takes fewer requests. */
const MAX_BATCH_SIZE = 5

const isWrittenBy = ({ settlementId, refKind }: ChangedRecord, queryKey: QueryKey): boolean =>
  hasKeyPrefix(queryKey, listSnapshotKeys(settlementId, refKind))

/**
 * Fetches and saves a snapshot of each changed record. A request never overlaps an earlier batch or
 * the fetch of a list that it writes to, so an older response cannot replace a newer one.
 */
export class SnapshotQueue {
  private readonly waitingRecords = new Map<string, ChangedRecord>()
  private readonly requestedRecords = new Set<ChangedRecord>()

  constructor(
    private readonly queryClient: QueryClient,
    private readonly http: AxiosInstance,
    private readonly userId: string,
    private readonly refetchLists: (keyPrefixes: QueryKey[]) => void,
  ) {}

  /** Copies `record`, so that each request has its own entry in `requestedRecords`. */
  add(record: ChangedRecord): void {
    this.waitingRecords.set(record.refId, { ...record })
  }

  isEmpty(): boolean {
    return this.waitingRecords.size === 0 && this.requestedRecords.size === 0
  }

  clear(): void {
    this.waitingRecords.clear()
    this.requestedRecords.clear()
  }

  /** Repeats the requests in flight that write to `queryKey`, or all of them without it. */
  restartRequests(queryKey?: QueryKey): void {
    for (const record of this.requestedRecords) {
      if (queryKey && !isWrittenBy(record, queryKey)) continue
      this.requestedRecords.delete(record)
      this.add(record)
    }
  }

  replaceBurstWithLists(): void {
    if (this.waitingRecords.size <= MAX_BATCH_SIZE) return
    this.refetchAffectedLists([...this.waitingRecords.values()])
    this.waitingRecords.clear()
  }

  sendRequests(): void {
    if (this.requestedRecords.size > 0) return
    const fetchingQueries = this.queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })

    for (const record of this.waitingRecords.values()) {
      if (fetchingQueries.some(({ queryKey }) => isWrittenBy(record, queryKey))) continue
      this.waitingRecords.delete(record.refId)
      void this.refetchRecord(record)
    }
  }

  private async refetchRecord(record: ChangedRecord): Promise<void> {
    const { queryClient, http, requestedRecords } = this
    requestedRecords.add(record)
    try {
      const snapshot = await fetchSnapshot(queryClient, http, record)
      if (requestedRecords.has(record))
        this.refetchLists(saveSnapshot(queryClient, this.userId, record, snapshot))
    } catch {
      // Unlike this request, a list retries on reconnecting and reports its failure.
      if (requestedRecords.has(record)) this.refetchAffectedLists([record])
    } finally {
      requestedRecords.delete(record)
    }
  }

  private refetchAffectedLists(records: ChangedRecord[]): void {
    this.refetchLists(
      records.flatMap(({ settlementId, refKind }) => listAffectedKeys(settlementId, refKind)),
    )
  }
}
