import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import { SECURE_KEYS } from '@/config/secureKeys'
import type { KeyValueStorage } from '@/gateways/types'
import { logRejection } from '@/utils/logger'

const INSTALLATION_MARKER_KEY = 'keyday:installed'

/**
 * Entries never migrate to another device. They stay writable after the screen locks, so a token
 * refresh that finishes in the background is not lost.
 */
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

/**
 * Deleting an iOS app empties its AsyncStorage but not its Keychain entries. The marker is missing
 * after an upgrade from 1.0.0 too, but then a signed-in user's saved data is there.
 */
const erasePreviousInstallation = async (): Promise<void> => {
  const storageKeys = await AsyncStorage.getAllKeys()
  if (storageKeys.includes(INSTALLATION_MARKER_KEY)) return

  if (storageKeys.length === 0) {
    for (const key of Object.values(SECURE_KEYS)) await SecureStore.deleteItemAsync(key, options)
  }
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true')
}

export const createSecureStorageGateway = (): KeyValueStorage => {
  const erasure = erasePreviousInstallation().catch(
    logRejection('Checking for a previous installation failed'),
  )

  return {
    getItem: (key) => erasure.then(() => SecureStore.getItemAsync(key, options)),
    setItem: (key, value) => erasure.then(() => SecureStore.setItemAsync(key, value, options)),
    removeItem: (key) => erasure.then(() => SecureStore.deleteItemAsync(key, options)),
  }
}
