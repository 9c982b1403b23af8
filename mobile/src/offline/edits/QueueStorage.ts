import { readEntries } from '@/offline/edits/readEntries'
import type { QueuedEdit } from '@/offline/edits/types'
import type { UserStorage } from '@/offline/UserStorage'
import { migrateEdit, type Version1Edit } from '@/offline/version1/migrateEdit'
import { logRejection } from '@/utils/logger'

/** A change to the shape of an existing edit kind needs a new version and a migration. */
const ENTRY_PREFIX = 'queue.v2:'
const VERSION_1_PREFIX = 'queue.v1:'

interface QueueEntry<Edit = QueuedEdit> {
  sequenceNumber: number
  edit: Edit
}

/** Stores each queued edit as its own entry, with its position in the queue. */
export class QueueStorage {
  private readonly sequenceNumbersById = new Map<string, number>()
  private nextSequenceNumber = 0

  constructor(private readonly storage: UserStorage) {}

  /** An unreadable entry stays in storage, so that a later launch tries it again. */
  async load(): Promise<{ edits: QueuedEdit[]; unreadableNames: string[] }> {
    const unmigratedNames = await this.migrateVersion1()
    const { valuesByName, unreadableNames } = await readEntries<QueueEntry>(
      this.storage,
      ENTRY_PREFIX,
    )
    const entries = [...valuesByName.values()].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    )

    for (const { edit, sequenceNumber } of entries) {
      this.sequenceNumbersById.set(edit.id, sequenceNumber)
      this.nextSequenceNumber = sequenceNumber + 1
    }
    return {
      edits: entries.map(({ edit }) => edit),
      unreadableNames: [...unmigratedNames, ...unreadableNames],
    }
  }

  /** Writes the new and changed `edits`, then removes those that are gone. Rejects if a write fails. */
  async save(edits: QueuedEdit[], previousEdits: QueuedEdit[]): Promise<void> {
    const changedEdits = edits.filter((edit) => !previousEdits.includes(edit))
    const removedEdits = previousEdits.filter(({ id }) => !edits.some((edit) => edit.id === id))

    await Promise.all([
      ...changedEdits.map((edit) => this.writeEdit(edit)),
      // An entry that stays in storage is replayed at the next launch.
      this.removeEdits(removedEdits).catch(logRejection('Removing queue entries failed')),
    ])
  }

  private writeEdit(edit: QueuedEdit): Promise<unknown> {
    const sequenceNumber = this.sequenceNumbersById.get(edit.id) ?? this.nextSequenceNumber++
    this.sequenceNumbersById.set(edit.id, sequenceNumber)
    return this.writeEntry({ sequenceNumber, edit })
  }

  private writeEntry(entry: QueueEntry): Promise<unknown> {
    return this.storage.write(ENTRY_PREFIX + entry.edit.id, entry)
  }

  private removeEdits(edits: QueuedEdit[]): Promise<void> {
    edits.forEach(({ id }) => this.sequenceNumbersById.delete(id))
    return this.storage.remove(edits.map(({ id }) => ENTRY_PREFIX + id))
  }

  /** Resolves with the names of the version 1 entries that are unreadable. */
  private async migrateVersion1(): Promise<string[]> {
    const { valuesByName, unreadableNames } = await readEntries<QueueEntry<Version1Edit>>(
      this.storage,
      VERSION_1_PREFIX,
    )
    for (const { sequenceNumber, edit } of valuesByName.values()) {
      await this.writeEntry({ sequenceNumber, edit: migrateEdit(edit) })
    }
    await this.storage.remove([...valuesByName.keys()])
    return unreadableNames
  }
}
