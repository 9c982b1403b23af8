import type { StorageGateway } from '@/gateways/types'

export class FakeStorageGateway implements StorageGateway {
  readonly entries = new Map<string, string>()

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value)
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key)
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()]
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.entries.delete(key))
  }
}

const SECURE_KEY_PATTERN = /^[\w.-]+$/

/** Rejects the keys that expo-secure-store rejects, which would otherwise fail only on a phone. */
export class FakeSecureStorageGateway extends FakeStorageGateway {
  async setItem(key: string, value: string): Promise<void> {
    if (!SECURE_KEY_PATTERN.test(key)) {
      throw new Error(`Secure storage key "${key}" must match ${SECURE_KEY_PATTERN}`)
    }
    this.entries.set(key, value)
  }
}
