import * as SecureStore from 'expo-secure-store'

import type { KeyValueStorage } from '@/gateways/types'

/**
 * Entries never migrate to another device. They stay writable after the screen locks, so a token
 * refresh that finishes in the background is not lost.
 */
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const secureStorageGateway: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
}
