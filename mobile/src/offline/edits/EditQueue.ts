import { dependsOnEdit } from '@/offline/edits/changedFields'
import type { Edit } from '@/offline/edits/types'
import type { UserStorage } from '@/offline/UserStorage'
import { ApiError } from '@/services/http/ApiError'
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'

/** A change to the shape of `Edit` needs a new version and a migration of the saved entries. */
const ENTRY_PREFIX = 'queue.v1:'
const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 60_000

interface QueueEntry {
  sequenceNumber: number
  edit: Edit
}

interface EditQueueOptions {
  storage: UserStorage
  isOnline: () => boolean
  /** The edit leaves the queue when this resolves. It may be called again for the same edit. */
  sendEdit: (edit: Edit) => Promise<void>
  /**
   * Awaited before the refused edit and those that depend on it are dropped. `isImmediate` means
   * that it is the user's latest edit, and has not waited for a network or a retry.
   */
  onRefusal: (edit: Edit, error: ApiError, isImmediate: boolean) => Promise<void>
  /** Called the first time that an edit fails and is kept. */
  onFailure: (error: unknown) => void
  onStorageFailure: () => void
}

const getEntryName = (edit: Edit): string => ENTRY_PREFIX + edit.id

/** An ended session refuses the token, not the edit. */
const isEditRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === 'refusal' && error.code !== 'UNAUTHENTICATED'

/** A persisted FIFO queue. Each edit is saved before it is sent, and one is in flight at a time. */
export class EditQueue {
  readonly edits = new Store<Edit[]>([])
  /** The number of consecutive failed attempts at the first edit. */
  readonly failureCount = new Store(0)

  private nextSequenceNumber = 0
  private lastSave: Promise<unknown> = Promise.resolve()
  private immediateEdit?: Edit
  private isSending = false
  private isStopped = false
  private retryTimer?: ReturnType<typeof setTimeout>

  constructor(private readonly options: EditQueueOptions) {}

  async restore(): Promise<void> {
    const { storage } = this.options
    const names = await storage.listNames(ENTRY_PREFIX)
    const results = await Promise.all(names.map((name) => storage.read<QueueEntry>(name)))
    const entries = results
      .flatMap((result) => result?.value ?? [])
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)

    this.nextSequenceNumber = (entries.at(-1)?.sequenceNumber ?? -1) + 1
    this.edits.setState(entries.map(({ edit }) => edit))
  }

  enqueue(edit: Edit): void {
    if (this.isStopped) return
    const { storage, isOnline, onStorageFailure } = this.options
    const entry: QueueEntry = { sequenceNumber: this.nextSequenceNumber++, edit }

    this.lastSave = storage.write(getEntryName(edit), entry).catch(onStorageFailure)
    this.edits.setState([...this.edits.getState(), edit])
    this.immediateEdit = isOnline() ? edit : undefined
    if (this.immediateEdit) void this.flush()
  }

  /** Sends edits until the queue is empty or one fails. It skips a retry delay in progress. */
  async flush(): Promise<void> {
    if (this.isSending) return
    clearTimeout(this.retryTimer)
    this.isSending = true
    try {
      for (let edit = this.getNextEdit(); edit; edit = this.getNextEdit()) {
        await this.processEdit(edit)
      }
    } catch (error) {
      this.handleFailure(error)
    } finally {
      this.isSending = false
    }
  }

  /** Drops `edit` and the later edits that depend on it. */
  discard(edit: Edit): Promise<void> {
    const edits = this.edits.getState()
    const index = edits.indexOf(edit)
    if (index === -1) return Promise.resolve()

    const dependents = edits.slice(index + 1).filter((laterEdit) => dependsOnEdit(laterEdit, edit))
    return this.remove([edit, ...dependents])
  }

  async remove(removedEdits: Edit[]): Promise<void> {
    const edits = this.edits.getState()
    const remainingEdits = edits.filter((edit) => !removedEdits.includes(edit))
    if (remainingEdits[0] !== edits[0]) this.failureCount.setState(0)
    this.edits.setState(remainingEdits)

    // An entry that stays in storage is replayed at the next launch, which the server ignores.
    await this.options.storage
      .remove(removedEdits.map(getEntryName))
      .catch(logRejection('Removing queue entries failed'))
  }

  /** Saved edits stay in storage, including one in flight. */
  stop(): void {
    this.isStopped = true
    clearTimeout(this.retryTimer)
  }

  private getNextEdit(): Edit | undefined {
    return this.isStopped ? undefined : this.edits.getState()[0]
  }

  private async processEdit(edit: Edit): Promise<void> {
    await this.lastSave
    try {
      await this.options.sendEdit(edit)
      if (!this.isStopped) await this.remove([edit])
    } catch (error) {
      // The queue was stopped or the edit was discarded while the request was in flight.
      if (this.getNextEdit() !== edit) return
      if (!isEditRefusal(error)) throw error
      await this.options.onRefusal(edit, error, edit === this.immediateEdit)
      await this.discard(edit)
    }
  }

  private handleFailure(error: unknown): void {
    this.immediateEdit = undefined
    const previousFailureCount = this.failureCount.getState()
    this.failureCount.setState(previousFailureCount + 1)
    if (previousFailureCount === 0) this.options.onFailure(error)

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS)
    this.retryTimer = setTimeout(() => {
      if (this.options.isOnline()) void this.flush()
    }, delayMs)
  }
}
