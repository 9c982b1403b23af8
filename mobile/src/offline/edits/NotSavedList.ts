import { compareDesc } from 'date-fns/compareDesc'

import { readEntries } from '@/offline/edits/readEntries'
import type { Refusal } from '@/offline/edits/types'
import type { UserStorage } from '@/offline/UserStorage'
import { logRejection } from '@/utils/logger'
import { Store } from '@/utils/Store'

/** A refusal contains its edit, so this version follows the queue's. */
const ENTRY_PREFIX = 'notSaved.v2:'

const sortNewestFirst = (refusals: Refusal[]): Refusal[] =>
  refusals.sort((first, second) => compareDesc(first.edit.createdAt, second.edit.createdAt))

/** The changes that did not reach the server. Each stays on the device until the user decides. */
export class NotSavedList {
  readonly refusals = new Store<Refusal[]>([])
  /** The names of the stored edits and refusals that could not be read at launch. */
  readonly unreadableNames = new Store<string[]>([])

  constructor(private readonly storage: UserStorage) {}

  async restore(unreadableEditNames: string[]): Promise<void> {
    const { valuesByName, unreadableNames } = await readEntries<Refusal>(this.storage, ENTRY_PREFIX)
    this.refusals.setState(sortNewestFirst([...valuesByName.values()]))
    this.unreadableNames.setState([...unreadableEditNames, ...unreadableNames])
  }

  /** Replaces a refusal with the same id, which a replay after a restart produces. */
  async add(refusal: Refusal): Promise<void> {
    const otherRefusals = this.refusals.getState().filter(({ id }) => id !== refusal.id)
    this.refusals.setState(sortNewestFirst([refusal, ...otherRefusals]))
    await this.storage.write(ENTRY_PREFIX + refusal.id, refusal)
  }

  remove(refusalIds: string[]): void {
    this.refusals.setState(this.refusals.getState().filter(({ id }) => !refusalIds.includes(id)))
    this.removeEntries(refusalIds.map((id) => ENTRY_PREFIX + id))
  }

  removeUnreadableEntries(): void {
    this.removeEntries(this.unreadableNames.getState())
    this.unreadableNames.setState([])
  }

  private removeEntries(names: string[]): void {
    this.storage.remove(names).catch(logRejection('Removing Not saved entries failed'))
  }
}
