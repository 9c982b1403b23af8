import { SECURE_KEYS } from '@/config/secureKeys'
import type { Gateways } from '@/gateways/types'
import { logRejection } from '@/utils/logger'

type StorageGateways = Pick<Gateways, 'storage' | 'secureStorage' | 'crypto'>

const ENTRY_PREFIX = 'keyday:user:'

const listKeys = async ({ storage }: StorageGateways, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))

/** Deleting the encryption key first makes the entries unreadable even if their removal fails. */
const eraseUserData = async (gateways: StorageGateways): Promise<void> => {
  await gateways.secureStorage.removeItem(SECURE_KEYS.encryptionKey)
  const keys = await listKeys(gateways, ENTRY_PREFIX)
  if (keys.length > 0) await gateways.storage.multiRemove(keys)
}

/** A key that is missing or belongs to another user is replaced, and every entry is erased. */
const loadEncryptionKey = async (gateways: StorageGateways, userId: string): Promise<string> => {
  const savedValue = await gateways.secureStorage.getItem(SECURE_KEYS.encryptionKey)
  const [ownerId, savedKey] = savedValue?.split(':') ?? []
  if (ownerId === userId && savedKey) return savedKey

  await eraseUserData(gateways)
  const key = await gateways.crypto.generateKey()
  await gateways.secureStorage.setItem(SECURE_KEYS.encryptionKey, `${userId}:${key}`)
  return key
}

/**
 * One user's encrypted JSON entries in AsyncStorage. Writes take effect in call order. Entry names
 * are not encrypted, so they may contain ids but no user text.
 */
export class UserStorage {
  private readonly prefix: string
  private readonly encryptionKey: Promise<string>
  private lastWrite: Promise<unknown>
  private isClosed = false

  constructor(
    private readonly gateways: StorageGateways,
    userId: string,
  ) {
    this.prefix = `${ENTRY_PREFIX}${userId}:`
    this.encryptionKey = loadEncryptionKey(gateways, userId)
    this.lastWrite = this.encryptionKey.catch(logRejection('Loading the encryption key failed'))
  }

  async listNames(namePrefix: string): Promise<string[]> {
    await this.lastWrite
    const keys = await listKeys(this.gateways, this.prefix + namePrefix)
    return keys.map((key) => key.slice(this.prefix.length))
  }

  /** Resolves with `null` for an entry that is missing or corrupt. */
  async read<Value>(name: string): Promise<{ value: Value; sizeBytes: number } | null> {
    await this.lastWrite
    try {
      const ciphertext = await this.gateways.storage.getItem(this.prefix + name)
      if (ciphertext === null) return null
      const json = await this.gateways.crypto.decrypt(await this.encryptionKey, ciphertext)
      return { value: JSON.parse(json), sizeBytes: this.measureEntry(name, ciphertext) }
    } catch {
      return null
    }
  }

  /** Resolves with the entry's size in bytes. Rejects, writing nothing, above `maxBytes`. */
  write(name: string, value: unknown, maxBytes = Infinity): Promise<number> {
    return this.enqueueWrite(async () => {
      const { crypto, storage } = this.gateways
      const ciphertext = await crypto.encrypt(await this.encryptionKey, JSON.stringify(value))
      const sizeBytes = this.measureEntry(name, ciphertext)
      if (sizeBytes > maxBytes) {
        throw new Error(`Entry "${name}" has ${sizeBytes} bytes; maxBytes is ${maxBytes}`)
      }
      await storage.setItem(this.prefix + name, ciphertext)
      return sizeBytes
    })
  }

  async remove(names: string[]): Promise<void> {
    if (names.length === 0) return
    const keys = names.map((name) => this.prefix + name)
    await this.enqueueWrite(() => this.gateways.storage.multiRemove(keys))
  }

  /** Deletes every entry and the encryption key. Later writes reject. */
  async erase(): Promise<void> {
    if (this.isClosed) return
    const erasure = this.enqueueWrite(() => eraseUserData(this.gateways))
    this.isClosed = true
    await erasure
  }

  private measureEntry(name: string, ciphertext: string): number {
    return this.prefix.length + name.length + ciphertext.length
  }

  private async enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error('UserStorage cannot be written after erase()')
    const result = this.lastWrite.then(write)
    this.lastWrite = result.catch(logRejection('A storage write failed'))
    return result
  }
}
