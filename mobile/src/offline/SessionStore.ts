import { replaceEqualDeep } from '@tanstack/react-query'

import { SECURE_KEYS } from '@/config/secureKeys'
import type { KeyValueStorage } from '@/gateways/types'
import { migrateUser } from '@/offline/version1/migrateRecords'
import type { Session, User } from '@/types/api'
import { Store } from '@/utils/Store'

/** The tokens and their user, mirrored in secure storage so that a cold start needs no network. */
export class SessionStore extends Store<Session | null> {
  constructor(private readonly secureStorage: KeyValueStorage) {
    super(null)
  }

  /** An unreadable entry counts as signed out. */
  async restore(): Promise<void> {
    try {
      const session: Session | null = JSON.parse(
        (await this.secureStorage.getItem(SECURE_KEYS.session)) ?? 'null',
      )
      this.setState(session && { ...session, user: migrateUser(session.user) })
    } catch {
      this.setState(null)
    }
  }

  async save(session: Session): Promise<void> {
    this.setState(replaceEqualDeep(this.getState(), session))
    await this.secureStorage.setItem(SECURE_KEYS.session, JSON.stringify(session))
  }

  /** Does nothing unless `user` is the signed-in user. */
  async saveUser(user: User): Promise<void> {
    const session = this.getState()
    if (session?.user.id === user.id) await this.save({ ...session, user })
  }

  async clear(): Promise<void> {
    this.setState(null)
    await this.secureStorage.removeItem(SECURE_KEYS.session)
  }
}
