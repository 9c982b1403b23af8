import { findUndoneEdit, isUpdate } from '@/offline/edits/changedFields'
import { removeDrafts } from '@/offline/edits/drafts'
import { NotSavedList } from '@/offline/edits/NotSavedList'
import { QueueStorage } from '@/offline/edits/QueueStorage'
import { rebaseEdits, resolveRefusal } from '@/offline/edits/resolveRefusal'
import type { EditListener, EditResult, QueuedEdit, UpdateEdit } from '@/offline/edits/types'
import type { UserStorage } from '@/offline/UserStorage'
import { ApiError } from '@/services/http/ApiError'
import type { ErrorBody } from '@/types/api'
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 60_000

interface EditQueueOptions {
  storage: UserStorage
  isOnline: () => boolean
  /** The edit leaves the queue when this resolves. It may be called again for the same edit. */
  sendEdit: (edit: QueuedEdit) => Promise<EditResult>
  /** Awaited before the refused edit leaves the queue. */
  onRefusal: (edit: QueuedEdit, error: ErrorBody) => Promise<void>
  /** Called the first time that an edit fails and is kept. */
  onFailure: (error: unknown) => void
  onStorageFailure: () => void
}

/** Returns `undefined` if a retry can succeed. An ended session refuses the token, not the edit. */
const getRefusalBody = (error: unknown): ErrorBody | undefined =>
  error instanceof ApiError && error.kind === 'refusal' && error.code !== 'UNAUTHENTICATED'
    ? error.body
    : undefined

const addUndoneKey = <Update extends UpdateEdit>(edit: Update, undoneKey: string): Update => ({
  ...edit,
  body: { ...edit.body, undoneKey },
})

/** A persisted FIFO queue. Each edit is saved before it is sent, and one is in flight at a time. */
export class EditQueue {
  readonly edits = new Store<QueuedEdit[]>([])
  /** The number of consecutive failed attempts at the first edit. */
  readonly failureCount = new Store(0)
  readonly notSaved: NotSavedList

  private readonly queueStorage: QueueStorage
  private readonly listenersByEditId = new Map<string, EditListener>()
  /** The only edit that can have reached the server and still be queued. */
  private attemptedEditId?: string
  private lastSave: Promise<unknown> = Promise.resolve()
  private currentFlush = Promise.resolve()
  private isSending = false
  private isStopped = false
  private retryTimer?: ReturnType<typeof setTimeout>

  constructor(private readonly options: EditQueueOptions) {
    this.queueStorage = new QueueStorage(options.storage)
    this.notSaved = new NotSavedList(options.storage)
  }

  async restore(): Promise<void> {
    const { edits, unreadableNames } = await this.queueStorage.load()
    this.edits.setState(edits)
    this.attemptedEditId = edits[0]?.id
    // A version 1 queue holds both an edit and its undo.
    this.setEdits(edits.reduce<QueuedEdit[]>((queue, edit) => this.appendEdit(queue, edit), []))
    await this.notSaved.restore(unreadableNames)
  }

  enqueue(edit: QueuedEdit, listener: EditListener = {}): void {
    if (this.isStopped) return
    const edits = this.appendEdit(this.edits.getState(), edit)
    this.setEdits(edits)

    if (edits.at(-1)?.id !== edit.id) return listener.onAccepted?.({ isSaved: true })
    if (!this.options.isOnline()) return listener.onAccepted?.({ isSaved: false })
    this.listenersByEditId.set(edit.id, listener)
    void this.flush()
  }

  /**
   * Sends edits until the queue is empty or one fails, and skips a retry delay in progress.
   * Concurrent callers share one run. It waits on no timer, and never rejects.
   */
  flush(): Promise<void> {
    if (!this.isSending) this.currentFlush = this.sendEdits()
    return this.currentFlush
  }

  discard(edit: QueuedEdit): void {
    const edits = this.edits.getState()
    const index = edits.findIndex(({ id }) => id === edit.id)
    if (index === -1) return

    this.setEdits([...edits.slice(0, index), ...rebaseEdits(edits.slice(index + 1), edit)])
  }

  /** Counts the queued and the refused edits: those of one settlement, or all of them. */
  countUnsavedEdits(settlementId?: string): number {
    const refusedEdits = this.notSaved.refusals.getState().map(({ edit }) => edit)
    return [...this.edits.getState(), ...refusedEdits].filter(
      (edit) => !settlementId || edit.settlementId === settlementId,
    ).length
  }

  /** Removes the settlement's queued edits, refused edits and drafts. */
  removeSettlement(settlementId: string): void {
    const isRemoved = (edit: QueuedEdit): boolean => edit.settlementId === settlementId
    const refusals = this.notSaved.refusals.getState().filter(({ edit }) => isRemoved(edit))

    this.setEdits(this.edits.getState().filter((edit) => !isRemoved(edit)))
    this.notSaved.remove(refusals.map(({ id }) => id))
    removeDrafts(this.options.storage, settlementId).catch(logRejection('Removing drafts failed'))
  }

  /** Saved edits stay in storage, including one in flight. */
  stop(): void {
    this.isStopped = true
    clearTimeout(this.retryTimer)
  }

  /**
   * An undo and the queued edit that it undoes cancel out. If that edit may have reached the
   * server, the undo is sent in its place, and the server applies it only if it has.
   */
  private appendEdit(edits: QueuedEdit[], edit: QueuedEdit): QueuedEdit[] {
    const undoneEdit = isUpdate(edit) && findUndoneEdit(edits, edit)
    if (!undoneEdit) return [...edits, edit]

    const otherEdits = edits.filter(({ id }) => id !== undoneEdit.id)
    return undoneEdit.id === this.attemptedEditId
      ? [...otherEdits, addUndoneKey(edit, undoneEdit.id)]
      : otherEdits
  }

  private setEdits(edits: QueuedEdit[]): void {
    const previousEdits = this.edits.getState()
    const save = this.queueStorage.save(edits, previousEdits).catch(this.options.onStorageFailure)
    this.lastSave = this.lastSave.then(() => save)

    if (edits[0]?.id !== previousEdits[0]?.id) this.failureCount.setState(0)
    this.edits.setState(edits)
  }

  private getNextEdit(): QueuedEdit | undefined {
    return this.isStopped ? undefined : this.edits.getState()[0]
  }

  /** Returns the listener of `editId`, and unregisters it. */
  private takeListener(editId: string): EditListener {
    const listener = this.listenersByEditId.get(editId) ?? {}
    this.listenersByEditId.delete(editId)
    return listener
  }

  private async sendEdits(): Promise<void> {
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
    await this.lastSave
  }

  private async processEdit(edit: QueuedEdit): Promise<void> {
    // False once the queue is stopped, or the edit is discarded or undone.
    const isStillFirst = (): boolean => this.getNextEdit() === edit

    this.attemptedEditId = edit.id
    await this.lastSave
    let result: EditResult
    try {
      result = await this.options.sendEdit(edit)
    } catch (error) {
      if (!isStillFirst()) return
      const refusalBody = getRefusalBody(error)
      if (!refusalBody) throw error

      await this.options.onRefusal(edit, refusalBody)
      if (isStillFirst()) this.handleRefusal(edit, refusalBody)
      return
    }
    if (isStillFirst()) {
      const laterEdits = this.edits.getState().slice(1)
      this.setEdits(result.isRedundant ? rebaseEdits(laterEdits, edit) : laterEdits)
    }
    this.takeListener(edit.id).onAccepted?.({ isSaved: true })
  }

  private handleRefusal(edit: QueuedEdit, error: ErrorBody): void {
    const laterEdits = this.edits.getState().slice(1)
    const { refusal, remainingEdits, currentValues } = resolveRefusal(edit, error, laterEdits)
    const { onRefused } = this.takeListener(edit.id)

    // Storage writes keep their order, so the refusal is stored before the queue entry changes.
    if (refusal && !onRefused?.(refusal, currentValues)) {
      this.notSaved.add(refusal).catch(this.options.onStorageFailure)
    }
    this.setEdits(remainingEdits)
  }

  private handleFailure(error: unknown): void {
    for (const editId of [...this.listenersByEditId.keys()]) {
      this.takeListener(editId).onAccepted?.({ isSaved: false })
    }

    const previousFailureCount = this.failureCount.getState()
    this.failureCount.setState(previousFailureCount + 1)
    if (previousFailureCount === 0) this.options.onFailure(error)

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS)
    this.retryTimer = setTimeout(() => {
      if (this.options.isOnline()) void this.flush()
    }, delayMs)
  }
}
