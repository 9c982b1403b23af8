import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import { SECURE_KEYS } from '@/config/secureKeys'
import { createSecureStorageGateway } from '@/gateways/secureStorageGateway'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-secure-store', () => {
  const entries = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void entries.set(key, value)),
    deleteItemAsync: async (key) => void entries.delete(key),
  }
})

const secureStorageGateway = createSecureStorageGateway()

beforeEach(() => secureStorageGateway.setItem('session', 'token'))

it('restricts an entry to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

it('reads a stored entry', async () => {
  expect(await secureStorageGateway.getItem('session')).toBe('token')
})

it('reads null after an entry is removed', async () => {
  await secureStorageGateway.removeItem('session')

  expect(await secureStorageGateway.getItem('session')).toBeNull()
})

describe.each(Object.values(SECURE_KEYS))('the entry %s', (key) => {
  beforeEach(() => createSecureStorageGateway().setItem(key, 'secret'))

  it('survives a restart with no saved data', async () => {
    expect(await createSecureStorageGateway().getItem(key)).toBe('secret')
  })

  it('is erased after a reinstall', async () => {
    await AsyncStorage.clear()

    expect(await createSecureStorageGateway().getItem(key)).toBeNull()
  })

  it('survives an upgrade from 1.0.0', async () => {
    await AsyncStorage.clear()
    await AsyncStorage.setItem('keyday:user:user-1:queue.v1:edit-1', 'ciphertext')

    expect(await createSecureStorageGateway().getItem(key)).toBe('secret')
  })

  it('survives a launch at which AsyncStorage fails', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Disk is full'))

    expect(await createSecureStorageGateway().getItem(key)).toBe('secret')
  })
})
