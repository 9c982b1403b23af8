import type { KeyValueStorage } from '@/gateways/types'

const KEY_PREFIX = 'secure/'

/** A browser has no keychain, so these entries are readable in localStorage. */
export const previewSecureStorageGateway: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
}
