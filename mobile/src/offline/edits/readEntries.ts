import type { UserStorage } from '@/offline/UserStorage'

interface Entries<Value> {
  valuesByName: Map<string, Value>
  /** Entries that exist but could not be read or decrypted. */
  unreadableNames: string[]
}

export const readEntries = async <Value>(
  storage: UserStorage,
  namePrefix: string,
): Promise<Entries<Value>> => {
  const entries: Entries<Value> = { valuesByName: new Map(), unreadableNames: [] }
  for (const name of await storage.listNames(namePrefix)) {
    const result = await storage.read<Value>(name)
    if (result) entries.valuesByName.set(name, result.value)
    else entries.unreadableNames.push(name)
  }
  return entries
}
