import { partialMatchKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query'

const FIRST_DELAY_MS = 100
const MAX_DELAY_MS = 1000

/** Coalesces invalidations. The delay between batches doubles for as long as more keep arriving. */
export class RefetchScheduler {
  private readonly staleQueries = new Set<Query>()
  private timer?: ReturnType<typeof setTimeout>

  constructor(private readonly queryClient: QueryClient) {}

  /** Refetches the mounted queries under `keyPrefixes` soon, and the others when next mounted. */
  schedule(keyPrefixes: QueryKey[]): void {
    for (const query of this.queryClient.getQueryCache().getAll()) {
      if (!keyPrefixes.some((prefix) => partialMatchKey(query.queryKey, prefix))) continue
      query.invalidate()
      if (query.isActive() || query.state.fetchStatus === 'fetching') this.staleQueries.add(query)
    }
    if (this.timer === undefined && this.staleQueries.size > 0) this.startTimer(FIRST_DELAY_MS)
  }

  scheduleAll(): void {
    this.schedule([[]])
  }

  stop(): void {
    clearTimeout(this.timer)
    this.staleQueries.clear()
  }

  private startTimer(delayMs: number): void {
    this.timer = setTimeout(() => {
      this.timer = undefined
      if (this.staleQueries.size === 0) return
      this.refetchBatch()
      this.startTimer(Math.min(delayMs * 2, MAX_DELAY_MS))
    }, delayMs)
  }

  /**
   * A response in flight may predate the change, so its query waits for a later batch. Cancelling it
   * instead would starve a slow connection during a steady stream of changes.
   */
  private refetchBatch(): void {
    const batch = new Set(
      [...this.staleQueries].filter(({ state }) => state.fetchStatus !== 'fetching'),
    )
    batch.forEach((query) => this.staleQueries.delete(query))
    void this.queryClient.invalidateQueries({ predicate: (query) => batch.has(query) })
  }
}
